use serde_json::json;
use sqlx::PgPool;

use super::fixtures::{create_autumn_term, create_scheduled_class, create_spring_term, create_term};
use crate::support::{College, ResponseExt};

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn terms_are_listed_latest_first_with_their_status(pool: PgPool) {
    let college = College::new(pool).await;
    create_term(&college, "Winter", "2026-12-01", "2027-01-10").await;
    create_term(&college, "Spring", "2027-01-12", "2027-05-28").await;
    create_term(&college, "Induction", "2027-01-11", "2027-01-11").await;

    let terms = college.admin.get("/terms").await.get_items();

    let statuses: Vec<_> = terms.iter().map(|term| &term["status"]).collect();
    assert_eq!(statuses, ["upcoming", "current", "past"]);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn term_cannot_end_before_it_starts(pool: PgPool) {
    let college = College::new(pool).await;
    let term_id = create_spring_term(&college).await;

    let response = college.admin.patch(&format!("/terms/{term_id}"), json!({"endsOn": "2027-01-03"})).await;

    assert!(response.assert_problem(422, "validation_failed")["fieldErrors"]["endsOn"].is_string());
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn duplicate_term_name_is_a_field_error(pool: PgPool) {
    let college = College::new(pool).await;
    create_spring_term(&college).await;
    let term = json!({"name": "spring 2027", "startsOn": "2028-01-03", "endsOn": "2028-05-26"});

    let response = college.admin.post("/terms", term).await;

    assert!(response.assert_problem(422, "duplicate_value")["fieldErrors"]["name"].is_string());
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn new_dates_apply_to_the_terms_courses(pool: PgPool) {
    let college = College::new(pool).await;
    let term_id = create_spring_term(&college).await;
    let class = create_scheduled_class(&college, "CS301", term_id).await;

    college
        .admin
        .patch(&format!("/terms/{term_id}"), json!({"endsOn": "2027-06-04"}))
        .await
        .assert_status_ok();

    let course = college.admin.get(&format!("/courses/{}", class.course_id)).await.get_body();
    assert_eq!(course["endsOn"], "2027-06-04");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn dates_that_make_slots_overlap_are_refused_with_the_clash(pool: PgPool) {
    let college = College::new(pool).await;
    let spring_id = create_spring_term(&college).await;
    create_scheduled_class(&college, "CS301", spring_id).await;
    create_scheduled_class(&college, "CS401", create_autumn_term(&college).await).await;

    let response = college.admin.patch(&format!("/terms/{spring_id}"), json!({"endsOn": "2027-07-30"})).await;

    let title = response.assert_problem(422, "slot_overlap")["title"].to_string();
    assert!(["CS401", "09:00", "B-204"].iter().all(|part| title.contains(part)), "{title}");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn term_with_courses_cannot_be_deleted(pool: PgPool) {
    let college = College::new(pool).await;
    let term_id = create_spring_term(&college).await;
    create_scheduled_class(&college, "CS301", term_id).await;

    college.admin.delete(&format!("/terms/{term_id}")).await.assert_problem(422, "record_in_use");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn term_whose_courses_were_deleted_can_be_deleted(pool: PgPool) {
    let college = College::new(pool).await;
    let term_id = create_spring_term(&college).await;
    let class = create_scheduled_class(&college, "CS301", term_id).await;
    college.admin.delete(&format!("/courses/{}", class.course_id)).await.assert_status_success();

    college.admin.delete(&format!("/terms/{term_id}")).await.assert_status_success();

    assert!(college.admin.get("/terms").await.get_items().is_empty());
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn another_tenants_term_is_not_found(pool: PgPool) {
    let college = College::new(pool).await;
    let term_id = create_spring_term(&college).await;
    let other_college = college.app.create_college("HIT").await;

    let response = other_college.admin.patch(&format!("/terms/{term_id}"), json!({"name": "Ours"})).await;

    response.assert_problem(404, "not_found");
}
