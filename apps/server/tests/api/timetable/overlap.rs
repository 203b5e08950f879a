use serde_json::json;
use sqlx::PgPool;

use super::{MONDAY, NEXT_MONDAY, Timetable, build_slot, get_period_path};
use crate::support::{Class, ResponseExt};

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn room_overlap_names_course_time_and_room(pool: PgPool) {
    let timetable = Timetable::new(pool).await;

    let response =
        timetable.post_other_slot(json!({"start": "09:30", "end": "10:30", "room": " b-204 "})).await;

    assert_eq!(
        response.assert_problem(422, "slot_overlap")["title"],
        "CS302 would overlap CS301 course (CS301) on Monday, 09:00–10:00. Already booked: room B-204."
    );
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn faculty_overlap_names_the_faculty_member(pool: PgPool) {
    let timetable = Timetable::new(pool).await;
    let section_id = timetable.college.create_section("CSE 3B").await;
    let course_id =
        timetable.college.create_course("CS302", &[timetable.class.faculty.id], &[section_id]).await;

    let overrides = json!({"courseId": course_id, "sectionId": section_id, "room": "A-110"});
    let problem = timetable.post_slot(&timetable.class, overrides).await.assert_problem(422, "slot_overlap");

    assert!(problem["fieldErrors"]["facultyId"].as_str().unwrap().ends_with("booked: Meera Nair."));
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn overlap_covers_each_section_of_a_combined_lecture(pool: PgPool) {
    let timetable = Timetable::new(pool).await;
    let other = timetable.college.create_class("CS302").await;
    let section_ids = [other.section_id, timetable.class.section_id];
    let course_id = timetable.college.create_course("HS210", &[other.faculty.id], &section_ids).await;

    let overrides = json!({"additionalSectionIds": [timetable.class.section_id], "room": "A-110"});
    let response = timetable.post_slot(&Class { course_id, ..other }, overrides).await;

    let problem = response.assert_problem(422, "slot_overlap");
    assert!(problem["title"].as_str().unwrap().ends_with("booked: section CS301 section."));
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn adjacent_slots_do_not_overlap(pool: PgPool) {
    let timetable = Timetable::new(pool).await;

    let response = timetable.post_slot(&timetable.class, json!({"start": "10:00", "end": "11:00"})).await;

    response.assert_status_success();
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn edit_ignores_the_slot_itself(pool: PgPool) {
    let timetable = Timetable::new(pool).await;

    assert_eq!(timetable.patch_slot(json!({"end": "10:30"})).await.get_body()["end"], "10:30");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn tenants_do_not_share_rooms(pool: PgPool) {
    let timetable = Timetable::new(pool).await;
    let foreign = timetable.college.app.create_college("HIL").await;
    let class = foreign.create_class("CS301").await;

    foreign.admin.post("/timetable", build_slot(&class, json!({}))).await.assert_status_success();
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn slots_of_different_terms_do_not_overlap(pool: PgPool) {
    let timetable = Timetable::new(pool).await;
    let other = timetable.college.create_class("CS302").await;
    timetable.set_term(timetable.class.course_id, "[2027-01-01,2027-05-31]").await;
    timetable.set_term(other.course_id, "[2027-06-01,2027-11-30]").await;

    timetable.post_slot(&other, json!({})).await.assert_status_success();
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn database_refuses_an_overlap(pool: PgPool) {
    let timetable = Timetable::new(pool.clone()).await;
    timetable.post_other_slot(json!({"day": 2})).await.get_id();

    let error = sqlx::query("UPDATE slots SET day = 1").execute(&pool).await.unwrap_err();

    assert_eq!(error.as_database_error().unwrap().constraint(), Some("slots_room_overlap"));
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn only_one_of_two_concurrent_slots_is_saved(pool: PgPool) {
    let timetable = Timetable::new(pool).await;
    let other = timetable.college.create_class("CS302").await;

    let (first, second) = tokio::join!(
        timetable.post_slot(&timetable.class, json!({"day": 2})),
        timetable.post_slot(&other, json!({"day": 2})),
    );

    let mut statuses = [first.status_code().as_u16(), second.status_code().as_u16()];
    statuses.sort_unstable();
    assert_eq!(statuses, [201, 422]);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn only_one_of_a_concurrent_slot_and_change_is_saved(pool: PgPool) {
    let timetable = Timetable::new(pool).await;
    let other = timetable.college.create_class("CS302").await;

    let (slot, change) = tokio::join!(
        timetable.post_slot(&other, json!({"room": "A-110"})),
        timetable.change_period(NEXT_MONDAY, json!({"room": "A-110"})),
    );

    assert_ne!(slot.status_code().is_success(), change.status_code().is_success());
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn change_cannot_overlap_a_slot(pool: PgPool) {
    let timetable = Timetable::new(pool).await;
    timetable.post_other_slot(json!({"day": 3})).await.get_id();

    let response = timetable.change_period(MONDAY, json!({"date": "2027-01-13"})).await;

    assert_eq!(
        response.assert_problem(422, "slot_overlap")["title"],
        "CS301 would overlap CS302 course (CS302) on Wed 13 Jan, 09:00–10:00. Already booked: room B-204."
    );
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn class_cannot_move_onto_the_next_class_of_its_slot(pool: PgPool) {
    let timetable = Timetable::new(pool).await;

    timetable.change_period(MONDAY, json!({"date": NEXT_MONDAY})).await.assert_problem(422, "slot_overlap");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn new_slot_cannot_overlap_an_upcoming_change(pool: PgPool) {
    let timetable = Timetable::new(pool).await;
    timetable.change_period(NEXT_MONDAY, json!({"room": "A-110"})).await.get_body();

    timetable.post_other_slot(json!({"room": "A-110"})).await.assert_problem(422, "slot_overlap");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn past_change_does_not_block_a_new_slot(pool: PgPool) {
    let timetable = Timetable::new(pool).await;
    timetable.change_period("2027-01-04", json!({"room": "A-110"})).await.get_body();

    timetable.post_other_slot(json!({"room": "A-110"})).await.assert_status_success();
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn slot_edit_rechecks_its_own_upcoming_changes(pool: PgPool) {
    let timetable = Timetable::new(pool).await;
    timetable.post_other_slot(json!({"start": "10:00", "end": "11:00", "room": "A-110"})).await.get_id();
    timetable.change_period(NEXT_MONDAY, json!({"room": "A-110"})).await.get_body();

    timetable.patch_slot(json!({"end": "10:30"})).await.assert_problem(422, "slot_overlap");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn cancellation_cannot_be_undone_once_its_room_is_taken(pool: PgPool) {
    let timetable = Timetable::new(pool).await;
    let other_id = timetable.post_other_slot(json!({"room": "A-110"})).await.get_id();
    timetable.change_period(MONDAY, json!({"cancelled": true})).await.get_body();
    timetable
        .college
        .admin
        .put(&get_period_path(other_id, MONDAY), json!({"room": "B-204"}))
        .await
        .get_body();

    timetable.change_period(MONDAY, json!({})).await.assert_problem(422, "slot_overlap");
}
