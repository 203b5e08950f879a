use axum_test::TestResponse;
use serde_json::json;
use sqlx::PgPool;

use crate::support::{College, ResponseExt, TestUser};

async fn post_section(user: &TestUser, key: &str, name: &str, year: i32) -> TestResponse {
    user.post("/sections", json!({"name": name, "year": year})).add_header("idempotency-key", key).await
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn replay_returns_the_first_result(pool: PgPool) {
    let college = College::new(pool).await;
    let first = post_section(&college.admin, "key-1", "CSE 3A", 3).await;

    let replay = post_section(&college.admin, "key-1", "CSE 3A", 3).await;

    assert_eq!((replay.status_code(), replay.get_body()), (first.status_code(), first.get_body()));
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn replay_changes_nothing_even_if_the_write_would_succeed_again(pool: PgPool) {
    let college = College::new(pool).await;
    let id = post_section(&college.admin, "key-1", "CSE 3A", 3).await.get_id();
    college.admin.delete(&format!("/sections/{id}")).await.assert_status_success();

    post_section(&college.admin, "key-1", "CSE 3A", 3).await.assert_status_success();

    assert!(college.admin.get("/sections").await.get_items().is_empty());
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn concurrent_attempts_get_the_same_record(pool: PgPool) {
    let college = College::new(pool).await;

    let (first, second) = tokio::join!(
        post_section(&college.admin, "key-1", "CSE 3A", 3),
        post_section(&college.admin, "key-1", "CSE 3A", 3),
    );

    assert_eq!(first.get_id(), second.get_id());
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn same_key_with_another_body_is_refused(pool: PgPool) {
    let college = College::new(pool).await;
    post_section(&college.admin, "key-1", "CSE 3A", 3).await.assert_status_success();

    let response = post_section(&college.admin, "key-1", "CSE 3B", 3).await;

    response.assert_problem(422, "idempotency_key_reused");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn failure_does_not_use_up_the_key(pool: PgPool) {
    let college = College::new(pool).await;
    post_section(&college.admin, "key-1", "CSE 3A", 0).await.assert_problem(422, "validation_failed");

    post_section(&college.admin, "key-1", "CSE 3A", 3).await.assert_status_success();
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn keys_belong_to_one_user(pool: PgPool) {
    let college = College::new(pool).await;
    let other_admin = college.create_user("admin", "Sam Thomas").await;
    post_section(&college.admin, "key-1", "CSE 3A", 3).await.assert_status_success();

    let response = post_section(&other_admin, "key-1", "CSE 3B", 3).await;

    assert_eq!(response.get_body()["name"], "CSE 3B");
}
