use serde_json::json;
use sqlx::PgPool;

use super::{EMAIL, PASSWORD};
use crate::support::{College, ResponseExt};

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn email_is_trimmed_and_case_insensitive(pool: PgPool) {
    let college = College::new(pool).await;
    college.add_student_with_password().await;

    let tokens = college.sign_in(" Asha@College.Example ", PASSWORD).await.get_body();

    let me = college.get_me(&tokens).await.get_body();
    assert_eq!((&me["user"]["name"], &me["tenant"]["code"]), (&json!("Asha Rao"), &json!("RVC")));
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn wrong_password_is_refused(pool: PgPool) {
    let college = College::new(pool).await;
    college.add_student_with_password().await;

    college.sign_in(EMAIL, "wrong password").await.assert_problem(401, "invalid_credentials");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn user_without_a_password_cannot_sign_in(pool: PgPool) {
    let college = College::new(pool).await;
    college.add_invited_student().await;

    college.sign_in(EMAIL, "").await.assert_problem(401, "invalid_credentials");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn user_of_another_tenant_is_not_found(pool: PgPool) {
    let college = College::new(pool).await;
    college.add_student_with_password().await;
    let other_college = college.app.create_college("HIT").await;

    let problem = other_college.sign_in(EMAIL, PASSWORD).await.assert_problem(401, "account_not_found");

    assert_eq!(problem["title"], "Account not found at this institution.");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn disabled_is_revealed_only_after_the_correct_password(pool: PgPool) {
    let college = College::new(pool).await;
    let (id, _) = college.add_student_with_password().await;
    college.set_disabled(id, true).await;

    college.sign_in(EMAIL, "wrong password").await.assert_problem(401, "invalid_credentials");
    college.sign_in(EMAIL, PASSWORD).await.assert_problem(403, "account_disabled");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn password_is_stored_as_argon2id_with_owasp_parameters(pool: PgPool) {
    let college = College::new(pool.clone()).await;
    let (id, _) = college.add_student_with_password().await;

    let hash: String = sqlx::query_scalar("SELECT password_hash FROM users WHERE id = $1")
        .bind(id)
        .fetch_one(&pool)
        .await
        .unwrap();

    assert!(hash.starts_with("$argon2id$v=19$m=19456,t=2,p=1$"));
}
