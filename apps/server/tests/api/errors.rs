use serde_json::json;
use sqlx::PgPool;

use crate::support::{College, ResponseExt, TestApp};

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn unknown_path_is_a_problem(pool: PgPool) {
    TestApp::new(pool).server.get("/unknown").await.assert_problem(404, "not_found");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn unsupported_method_is_a_problem(pool: PgPool) {
    TestApp::new(pool).server.delete("/health").await.assert_problem(405, "method_not_allowed");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn health_fails_without_the_database(pool: PgPool) {
    let app = TestApp::new(pool);
    app.pool.close().await;

    app.server.get("/health").await.assert_problem(503, "service_unavailable");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn invalid_json_is_a_problem(pool: PgPool) {
    let college = College::new(pool).await;

    let response =
        college.admin.post("/sections", json!({})).text("{").content_type("application/json").await;

    response.assert_problem(400, "malformed_request");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn oversized_body_is_a_problem(pool: PgPool) {
    let college = College::new(pool).await;

    let response = college.admin.post("/sections", json!({"name": "a".repeat(3_000_000), "year": 1})).await;

    response.assert_problem(413, "payload_too_large");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn invalid_value_names_its_field_in_words_for_users(pool: PgPool) {
    let college = College::new(pool).await;

    let response = college.admin.post("/sections", json!({"name": "  ", "year": 1})).await;

    let problem = response.assert_problem(422, "validation_failed");
    assert_eq!(problem["fieldErrors"], json!({"name": "This can't be empty."}));
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn nul_byte_in_text_is_refused(pool: PgPool) {
    let college = College::new(pool).await;

    let response = college.admin.post("/sections", json!({"name": "a\u{0}b", "year": 1})).await;

    response.assert_problem(422, "validation_failed");
}
