use axum_test::TestRequest;
use chrono::TimeDelta;
use serde_json::{Value, json};
use sqlx::PgPool;

use super::{EMAIL, PASSWORD};
use crate::support::{College, ResponseExt};

fn change_password(college: &College, tokens: &Value, current_password: &str) -> TestRequest {
    let body = json!({"currentPassword": current_password, "newPassword": "a new password"});
    college
        .app
        .server
        .post("/auth/change-password")
        .authorization_bearer(tokens["accessToken"].as_str().unwrap())
        .json(&body)
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn setup_code_ignores_case_spaces_and_hyphens(pool: PgPool) {
    let college = College::new(pool).await;
    let code = college.issue_setup_code(college.add_invited_student().await).await;

    let result = college.set_password(&code.to_lowercase().replace('-', " "), PASSWORD).await.get_body();

    assert_eq!(result["user"]["hasSignedIn"], true);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn setup_code_works_once(pool: PgPool) {
    let college = College::new(pool).await;
    let code = college.issue_setup_code(college.add_invited_student().await).await;
    college.set_password(&code, PASSWORD).await.assert_status_ok();

    college.set_password(&code, "another password").await.assert_problem(422, "invalid_setup_code");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn concurrent_uses_of_a_setup_code_succeed_once(pool: PgPool) {
    let college = College::new(pool).await;
    let code = college.issue_setup_code(college.add_invited_student().await).await;

    let (first, second) =
        tokio::join!(college.set_password(&code, PASSWORD), college.set_password(&code, PASSWORD));

    assert_ne!(first.status_code().is_success(), second.status_code().is_success());
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn setup_code_expires_after_14_days(pool: PgPool) {
    let college = College::new(pool).await;
    let code = college.issue_setup_code(college.add_invited_student().await).await;

    college.app.clock.advance_time(TimeDelta::days(14));

    college.set_password(&code, PASSWORD).await.assert_problem(422, "invalid_setup_code");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn new_setup_code_cancels_the_previous_one(pool: PgPool) {
    let college = College::new(pool).await;
    let id = college.add_invited_student().await;
    let previous_code = college.issue_setup_code(id).await;

    college.issue_setup_code(id).await;

    college.set_password(&previous_code, PASSWORD).await.assert_problem(422, "invalid_setup_code");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn another_users_setup_code_is_refused(pool: PgPool) {
    let college = College::new(pool).await;
    college.add_invited_student().await;
    let admin_code = college.issue_setup_code(college.admin.id).await;

    college.set_password(&admin_code, PASSWORD).await.assert_problem(422, "invalid_setup_code");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn short_password_is_a_field_error(pool: PgPool) {
    let college = College::new(pool).await;
    let code = college.issue_setup_code(college.add_invited_student().await).await;

    let problem = college.set_password(&code, "1234567").await.assert_problem(422, "validation_failed");

    assert_eq!(problem["fieldErrors"]["password"], "Use at least 8 characters.");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn setting_a_password_ends_other_sessions(pool: PgPool) {
    let college = College::new(pool).await;
    let (id, tokens) = college.add_student_with_password().await;

    college.set_password(&college.issue_setup_code(id).await, "a new password").await.assert_status_ok();

    college.get_me(&tokens).await.assert_problem(401, "unauthenticated");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn changed_password_replaces_the_old_one(pool: PgPool) {
    let college = College::new(pool).await;
    let (_, tokens) = college.add_student_with_password().await;

    change_password(&college, &tokens, PASSWORD).await.assert_status_success();

    college.sign_in(EMAIL, PASSWORD).await.assert_problem(401, "invalid_credentials");
    college.sign_in(EMAIL, "a new password").await.assert_status_ok();
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn changing_a_password_ends_only_other_sessions(pool: PgPool) {
    let college = College::new(pool).await;
    let (_, other_tokens) = college.add_student_with_password().await;
    let tokens = college.sign_in(EMAIL, PASSWORD).await.get_body();

    change_password(&college, &tokens, PASSWORD).await.assert_status_success();

    college.get_me(&tokens).await.assert_status_ok();
    college.get_me(&other_tokens).await.assert_problem(401, "unauthenticated");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn wrong_current_password_is_a_field_error(pool: PgPool) {
    let college = College::new(pool).await;
    let (_, tokens) = college.add_student_with_password().await;

    let problem = change_password(&college, &tokens, "wrong").await.assert_problem(422, "validation_failed");

    assert!(problem["fieldErrors"]["currentPassword"].is_string());
}
