use serde_json::json;
use sqlx::PgPool;

use super::{count_rows, insert_route};
use crate::support::{College, ResponseExt};

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn duplicate_email_is_a_field_error(pool: PgPool) {
    let college = College::new(pool).await;
    let user = json!({"role": "faculty", "name": "Ben", "email": college.admin.email.to_uppercase()});

    let problem = college.admin.post("/users", user).await.assert_problem(422, "duplicate_email");

    assert!(problem["fieldErrors"]["email"].is_string());
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn two_tenants_can_share_an_email(pool: PgPool) {
    let college = College::new(pool).await;
    let other_college = college.app.create_college("HIT").await;

    assert_ne!(college.add_invited_student().await, other_college.add_invited_student().await);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn another_tenants_ids_are_not_found(pool: PgPool) {
    let college = College::new(pool).await;
    let own_class = college.create_class("CS301").await;
    let other_college = college.app.create_college("HIT").await;
    let other_class = other_college.create_class("CS301").await;

    for (user_id, changes) in [
        (other_class.student.id, json!({"name": "Ben"})),
        (own_class.student.id, json!({"sectionId": other_class.section_id})),
        (own_class.student.id, json!({"additionalSectionIds": [other_class.section_id]})),
        (own_class.student.id, json!({"routeId": insert_route(&other_college, false).await})),
        (own_class.faculty.id, json!({"courseIds": [other_class.course_id]})),
    ] {
        college.admin.patch(&format!("/users/{user_id}"), changes).await.assert_problem(404, "not_found");
    }
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn deleted_route_cannot_be_assigned(pool: PgPool) {
    let college = College::new(pool).await;
    let path = format!("/users/{}", college.add_invited_student().await);

    let response = college.admin.patch(&path, json!({"routeId": insert_route(&college, true).await})).await;

    response.assert_problem(404, "not_found");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn null_clears_a_field_and_absence_keeps_it(pool: PgPool) {
    let college = College::new(pool).await;
    let path = format!("/users/{}", college.add_invited_student().await);
    let route_id = insert_route(&college, false).await;
    college.admin.patch(&path, json!({"routeId": route_id, "rollNumber": "7"})).await.assert_status_ok();

    let user = college.admin.patch(&path, json!({"routeId": null})).await.get_body();

    assert_eq!((&user["routeId"], &user["rollNumber"]), (&json!(null), &json!("7")));
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn update_from_a_stale_version_conflicts(pool: PgPool) {
    let college = College::new(pool).await;
    let path = format!("/users/{}", college.add_invited_student().await);
    let version = college.admin.get(&path).await.get_body()["updatedAt"].clone();
    college.admin.patch(&path, json!({"baseUpdatedAt": version, "name": "A"})).await.assert_status_ok();

    let response = college.admin.patch(&path, json!({"baseUpdatedAt": version, "name": "B"})).await;

    response.assert_problem(409, "version_conflict");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn faculty_cannot_have_a_section(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;

    let response = college
        .admin
        .patch(&format!("/users/{}", class.faculty.id), json!({"sectionId": class.section_id}))
        .await;

    assert!(response.assert_problem(422, "validation_failed")["fieldErrors"]["sectionId"].is_string());
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn course_ids_replace_the_courses_taught(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;
    let course_id = college.create_course("CS401", &[], &[]).await;

    let user = college
        .admin
        .patch(&format!("/users/{}", class.faculty.id), json!({"courseIds": [course_id]}))
        .await
        .get_body();

    assert_eq!(user["courseIds"], json!([course_id]));
    assert_eq!(user["courses"][0]["code"], "CS401");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn student_who_becomes_faculty_loses_section_and_roll_number(pool: PgPool) {
    let college = College::new(pool).await;
    let path = format!("/users/{}", college.create_class("CS301").await.student.id);
    college.admin.patch(&path, json!({"rollNumber": "7"})).await.assert_status_ok();

    let user = college.admin.patch(&path, json!({"role": "faculty"})).await.get_body();

    assert_eq!((&user["sectionId"], &user["rollNumber"]), (&json!(null), &json!(null)));
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn demotion_applies_to_the_next_request(pool: PgPool) {
    let college = College::new(pool).await;
    let second_admin = college.create_user("admin", "Sam Taylor").await;

    college
        .admin
        .patch(&format!("/users/{}", second_admin.id), json!({"role": "faculty"}))
        .await
        .assert_status_ok();

    second_admin.get("/users").await.assert_problem(403, "forbidden");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn last_admin_cannot_be_disabled_demoted_or_deleted(pool: PgPool) {
    let College { admin, .. } = College::new(pool).await;
    let path = format!("/users/{}", admin.id);

    admin.patch(&path, json!({"disabled": true})).await.assert_problem(422, "last_admin_required");
    admin.patch(&path, json!({"role": "faculty"})).await.assert_problem(422, "last_admin_required");
    admin.delete(&path).await.assert_problem(422, "last_admin_required");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn two_admins_cannot_remove_each_other_concurrently(pool: PgPool) {
    let college = College::new(pool.clone()).await;
    let second_admin = college.create_user("admin", "Sam Taylor").await;

    tokio::join!(
        college.admin.patch(&format!("/users/{}", second_admin.id), json!({"disabled": true})),
        second_admin.delete(&format!("/users/{}", college.admin.id)),
    );

    assert_eq!(
        count_rows(&pool, "SELECT count(*) FROM users WHERE role = 'admin' AND NOT disabled").await,
        1
    );
}
