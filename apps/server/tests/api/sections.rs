use serde_json::json;
use sqlx::PgPool;

use crate::support::{College, ResponseExt};

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn sections_are_paged_in_natural_order(pool: PgPool) {
    let college = College::new(pool).await;
    for name in ["Batch 10", "Batch 2", "Batch 1"] {
        college.create_section(name).await;
    }
    let first_page = college.admin.get("/sections?limit=2").await.get_body();

    let cursor = first_page["nextCursor"].as_str().unwrap();
    let second_page = college.admin.get(&format!("/sections?limit=2&cursor={cursor}")).await.get_body();

    assert_eq!(second_page["items"][0]["name"], "Batch 10");
    assert_eq!(second_page["nextCursor"], json!(null));
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn search_treats_wildcards_as_text(pool: PgPool) {
    let college = College::new(pool).await;
    college.create_section("CSE 3A").await;

    let sections = college.admin.get("/sections?search=%25").await.get_items();

    assert!(sections.is_empty());
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn duplicate_name_is_a_field_error(pool: PgPool) {
    let college = College::new(pool).await;
    college.create_section("CSE 3A").await;

    let response = college.admin.post("/sections", json!({"name": " cse 3a ", "year": 1})).await;

    assert!(response.assert_problem(422, "duplicate_value")["fieldErrors"]["name"].is_string());
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn update_from_a_stale_version_conflicts(pool: PgPool) {
    let college = College::new(pool).await;
    let path = format!("/sections/{}", college.create_section("CSE 3A").await);
    let version = college.admin.get(&path).await.get_body()["updatedAt"].clone();
    college.admin.patch(&path, json!({"baseUpdatedAt": version, "year": 2})).await.assert_status_ok();

    let response = college.admin.patch(&path, json!({"baseUpdatedAt": version, "year": 3})).await;

    response.assert_problem(409, "version_conflict");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn section_with_members_cannot_be_deleted(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;

    let response = college.admin.delete(&format!("/sections/{}", class.section_id)).await;

    response.assert_problem(422, "record_in_use");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn deleted_section_leaves_the_list(pool: PgPool) {
    let college = College::new(pool).await;
    let section_id = college.create_section("CSE 3A").await;

    college.admin.delete(&format!("/sections/{section_id}")).await.assert_status_success();

    assert!(college.admin.get("/sections").await.get_items().is_empty());
}
