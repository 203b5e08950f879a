use serde_json::{Value, json};
use sqlx::PgPool;

use super::insert_route;
use crate::auth::PASSWORD;
use crate::support::{College, ResponseExt};

async fn list_names(college: &College, query: &str) -> Vec<Value> {
    let users = college.admin.get(&format!("/users?{query}")).await.get_items();
    users.iter().map(|user| user["name"].clone()).collect()
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn search_matches_name_email_and_roll_number(pool: PgPool) {
    let college = College::new(pool).await;
    let user = json!({"role": "student", "name": "Émile Zola", "email": "writer@college.example", "rollNumber": "23CS002"});
    college.admin.post("/users", user).await.assert_status_success();

    for search in ["%C3%A9mile", "WRITER@", "cs002"] {
        assert_eq!(list_names(&college, &format!("search={search}")).await, ["Émile Zola"], "{search}");
    }
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn search_treats_wildcards_as_text(pool: PgPool) {
    let college = College::new(pool).await;

    assert!(list_names(&college, "search=%25").await.is_empty());
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn each_filter_selects_its_users(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;
    let route_id = insert_route(&college, false).await;
    let rider = json!({"role": "student", "name": "Ben", "email": "ben@college.example", "routeId": route_id, "disabled": true});
    college.admin.post("/users", rider).await.assert_status_success();

    assert_eq!(list_names(&college, "role=faculty").await, ["Meera Nair"]);
    assert_eq!(list_names(&college, &format!("sectionId={}", class.section_id)).await, ["Asha Rao"]);
    assert_eq!(list_names(&college, &format!("routeId={route_id}")).await, ["Ben"]);
    assert_eq!(list_names(&college, "disabled=true").await, ["Ben"]);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn filter_finds_users_who_never_signed_in(pool: PgPool) {
    let college = College::new(pool).await;
    college.add_student_with_password().await;
    college.create_user("student", "Ben").await;

    assert_eq!(list_names(&college, "role=student&hasSignedIn=false").await, ["Ben"]);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn namesakes_are_split_across_pages_without_loss(pool: PgPool) {
    let college = College::new(pool).await;
    college.create_user("student", "Asha Rao").await;
    let second_student = college.create_user("student", "Asha Rao").await;
    let first_page = college.admin.get("/users?limit=1").await.get_body();

    let cursor = first_page["nextCursor"].as_str().unwrap();
    let second_page = college.admin.get(&format!("/users?limit=1&cursor={cursor}")).await.get_items();

    assert_eq!(second_page[0]["id"], json!(second_student.id));
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn list_excludes_other_tenants(pool: PgPool) {
    let college = College::new(pool).await;
    college.app.create_college("HIT").await.create_user("student", "Ben").await;

    assert_eq!(list_names(&college, "").await, ["Priya Desai"]);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn faculty_cannot_list_users(pool: PgPool) {
    let college = College::new(pool).await;
    let faculty = college.create_user("faculty", "Meera Nair").await;

    faculty.get("/users").await.assert_problem(403, "forbidden");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn exported_code_sets_a_password(pool: PgPool) {
    let college = College::new(pool).await;
    college.add_invited_student().await;

    let codes = college
        .admin
        .post("/users/setup-codes", json!({"delivery": "export", "role": "student"}))
        .await
        .get_items();

    college.set_password(codes[0]["setupCode"].as_str().unwrap(), PASSWORD).await.assert_status_ok();
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn bulk_codes_skip_disabled_users_and_those_who_signed_in(pool: PgPool) {
    let college = College::new(pool).await;
    college.add_student_with_password().await;
    college.set_disabled(college.create_user("student", "Ben").await.id, true).await;

    let response =
        college.admin.post("/users/setup-codes", json!({"delivery": "export", "role": "student"})).await;

    assert_eq!(response.get_body()["issuedCount"], 0);
}
