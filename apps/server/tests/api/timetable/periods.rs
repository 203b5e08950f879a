use serde_json::json;
use sqlx::PgPool;

use super::{MONDAY, NEXT_MONDAY, Timetable, get_values, list_periods};
use crate::support::{Class, ResponseExt};

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn slot_repeats_every_week(pool: PgPool) {
    let timetable = Timetable::new(pool).await;

    let periods = list_periods(&timetable.class.student, "2027-01-05", NEXT_MONDAY).await;

    assert_eq!(get_values(&periods, "date"), [MONDAY, NEXT_MONDAY]);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn day_seven_is_sunday(pool: PgPool) {
    let timetable = Timetable::new(pool).await;
    timetable.patch_slot(json!({"day": 7})).await.get_body();

    let periods = list_periods(&timetable.class.faculty, MONDAY, NEXT_MONDAY).await;

    assert_eq!(get_values(&periods, "date"), ["2027-01-17"]);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn daylight_saving_moves_no_period(pool: PgPool) {
    let timetable = Timetable::new(pool.clone()).await;
    sqlx::query("UPDATE tenants SET time_zone = 'Europe/London'").execute(&pool).await.unwrap();

    let periods = list_periods(&timetable.class.student, "2027-03-22", "2027-03-29").await;

    assert_eq!(get_values(&periods, "start"), ["09:00", "09:00"]);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn periods_stay_within_the_term(pool: PgPool) {
    let timetable = Timetable::new(pool).await;
    timetable.set_term(timetable.class.course_id, "[2027-01-11,2027-01-18]").await;

    let periods = list_periods(&timetable.class.student, "2027-01-01", "2027-01-31").await;

    assert_eq!(get_values(&periods, "date"), [MONDAY, NEXT_MONDAY]);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn periods_follow_dated_memberships(pool: PgPool) {
    let timetable = Timetable::new(pool).await;
    let other = timetable.college.create_class("CS302").await;
    timetable.post_slot(&other, json!({"room": "A-110"})).await.get_id();
    let student = timetable.college.create_user("student", "Ravi Kumar").await;
    timetable.college.add_membership(&student, timetable.class.section_id, true, "(,2027-01-18)").await;
    timetable.college.add_membership(&student, other.section_id, true, "[2027-01-18,)").await;

    let periods = list_periods(&student, MONDAY, NEXT_MONDAY).await;

    assert_eq!(get_values(&periods, "courseCode"), ["CS301", "CS302"]);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn member_of_both_sections_sees_a_combined_lecture_once(pool: PgPool) {
    let timetable = Timetable::new(pool).await;
    let other = timetable.college.create_class("CS302").await;
    let section_ids = [other.section_id, timetable.class.section_id];
    let course_id = timetable.college.create_course("HS210", &[other.faculty.id], &section_ids).await;
    timetable.college.add_membership(&timetable.class.student, other.section_id, false, "(,)").await;
    let overrides = json!({"day": 2, "additionalSectionIds": section_ids});
    timetable.post_slot(&Class { course_id, ..other }, overrides).await.get_id();

    let periods = list_periods(&timetable.class.student, "2027-01-12", "2027-01-12").await;

    assert_eq!(get_values(&periods, "courseCode"), ["HS210"]);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn reversed_or_long_range_is_refused(pool: PgPool) {
    let timetable = Timetable::new(pool).await;

    for to in ["2027-01-10", "2027-02-22"] {
        let response =
            timetable.class.student.get(&format!("/timetable/periods?from={MONDAY}&to={to}")).await;
        response.assert_problem(422, "validation_failed");
    }
}
