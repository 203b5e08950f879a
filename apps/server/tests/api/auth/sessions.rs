use chrono::TimeDelta;
use semestra_server::modules::auth::repository::delete_expired_credentials;
use serde_json::json;
use sqlx::PgPool;

use crate::support::{College, ResponseExt};

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn refresh_replaces_an_expired_access_token(pool: PgPool) {
    let college = College::new(pool).await;
    let (_, tokens) = college.add_student_with_password().await;
    college.app.clock.advance_time(TimeDelta::minutes(15));
    college.get_me(&tokens).await.assert_problem(401, "unauthenticated");

    let next_tokens = college.refresh_session(&tokens).await.get_body();

    college.get_me(&next_tokens).await.assert_status_ok();
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn refresh_with_a_lost_response_can_be_repeated(pool: PgPool) {
    let college = College::new(pool).await;
    let (_, tokens) = college.add_student_with_password().await;
    let lost_tokens = college.refresh_session(&tokens).await.get_body();
    college.app.clock.advance_time(TimeDelta::days(3));

    let next_tokens = college.refresh_session(&tokens).await.get_body();

    assert_eq!(next_tokens["refreshToken"], lost_tokens["refreshToken"]);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn refresh_token_ends_once_its_successor_is_used(pool: PgPool) {
    let college = College::new(pool).await;
    let (_, tokens) = college.add_student_with_password().await;
    let next_tokens = college.refresh_session(&tokens).await.get_body();

    college.refresh_session(&next_tokens).await.assert_status_ok();

    college.refresh_session(&tokens).await.assert_problem(401, "unauthenticated");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn refresh_token_is_not_an_access_token(pool: PgPool) {
    let college = College::new(pool).await;
    let (_, tokens) = college.add_student_with_password().await;

    let response = college.get_me(&json!({"accessToken": tokens["refreshToken"]})).await;

    response.assert_problem(401, "unauthenticated");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn session_ends_after_90_idle_days(pool: PgPool) {
    let college = College::new(pool).await;
    let (_, tokens) = college.add_student_with_password().await;

    college.app.clock.advance_time(TimeDelta::days(90));

    college.refresh_session(&tokens).await.assert_problem(401, "unauthenticated");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn sign_out_ends_both_tokens(pool: PgPool) {
    let college = College::new(pool).await;
    let (_, tokens) = college.add_student_with_password().await;

    college.app.server.post("/auth/logout").json(&tokens).await.assert_status_success();

    college.get_me(&tokens).await.assert_problem(401, "unauthenticated");
    college.refresh_session(&tokens).await.assert_problem(401, "unauthenticated");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn disabling_applies_to_the_next_request(pool: PgPool) {
    let college = College::new(pool).await;
    let (id, tokens) = college.add_student_with_password().await;

    college.set_disabled(id, true).await;

    college.get_me(&tokens).await.assert_problem(403, "account_disabled");
    college.refresh_session(&tokens).await.assert_problem(403, "account_disabled");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn enabling_does_not_restore_old_sessions(pool: PgPool) {
    let college = College::new(pool).await;
    let (id, tokens) = college.add_student_with_password().await;
    college.set_disabled(id, true).await;

    college.set_disabled(id, false).await;

    college.refresh_session(&tokens).await.assert_problem(401, "unauthenticated");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn cleanup_deletes_expired_codes_and_keeps_live_sessions(pool: PgPool) {
    let college = College::new(pool.clone()).await;
    let (id, tokens) = college.add_student_with_password().await;
    college.issue_setup_code(id).await;
    college.app.clock.advance_time(TimeDelta::days(14));

    delete_expired_credentials(&pool, college.app.state.clock.now()).await.unwrap();

    let code_count: i64 =
        sqlx::query_scalar("SELECT count(*) FROM setup_codes").fetch_one(&pool).await.unwrap();
    assert_eq!(code_count, 0);
    college.refresh_session(&tokens).await.assert_status_ok();
}
