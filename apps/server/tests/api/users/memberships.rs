use chrono::TimeDelta;
use semestra_server::modules::auth::current_user::authenticate_token;
use semestra_server::modules::sections::memberships::{StudentSections, set_memberships};
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{Class, College, ResponseExt};

/// Each membership as its section's name and its period, in date order.
async fn list_memberships(college: &College, student_id: Uuid) -> Vec<String> {
    sqlx::query_scalar(
        "SELECT s.name || ' ' || m.period FROM section_memberships m JOIN sections s ON s.id = m.section_id
         WHERE m.student_id = $1 ORDER BY m.period, s.name",
    )
    .bind(student_id)
    .fetch_all(&college.app.pool)
    .await
    .unwrap()
}

async fn update_student(college: &College, id: Uuid, changes: Value) -> Value {
    college.admin.patch(&format!("/users/{id}"), changes).await.get_body()
}

async fn schedule_move(college: &College, student_id: Uuid, section_id: Uuid, starts_on: &str) {
    let admin = authenticate_token(&college.app.state, &college.admin.get_access_token()).await.unwrap();
    let sections =
        StudentSections { student_id, section_id: Some(section_id), additional_section_ids: vec![] };
    let mut connection = college.app.pool.acquire().await.unwrap();
    set_memberships(&mut connection, &admin, starts_on.parse().unwrap(), &[sections]).await.unwrap();
}

pub(super) async fn create_monday_slot(college: &College, class: &Class, start: &str, end: &str) {
    let slot = json!({
        "courseId": class.course_id, "sectionId": class.section_id, "facultyId": class.faculty.id,
        "day": 1, "start": start, "end": end, "room": format!("Room {start}"),
    });
    college.admin.post("/timetable", slot).await.assert_status_success();
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn first_memberships_have_no_start_date(pool: PgPool) {
    let college = College::new(pool).await;
    let id = college.add_invited_student().await;
    let (section_id, lab_id) = (college.create_section("A").await, college.create_section("Lab").await);

    update_student(
        &college,
        id,
        json!({"sectionId": section_id, "additionalSectionIds": [lab_id, section_id]}),
    )
    .await;

    assert_eq!(list_memberships(&college, id).await, ["A (,)", "Lab (,)"]);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn move_takes_effect_on_the_tenants_today(pool: PgPool) {
    let college = College::new(pool).await;
    let id = college.create_student("Asha Rao", college.create_section("A").await).await.id;
    college.app.clock.set_time("2027-01-11T19:00:00Z");

    update_student(&college, id, json!({"sectionId": college.create_section("B").await})).await;

    assert_eq!(list_memberships(&college, id).await, ["A (,2027-01-12)", "B [2027-01-12,)"]);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn second_move_on_one_day_replaces_the_first(pool: PgPool) {
    let college = College::new(pool).await;
    let id = college.create_student("Asha Rao", college.create_section("A").await).await.id;
    update_student(&college, id, json!({"sectionId": college.create_section("B").await})).await;

    update_student(&college, id, json!({"sectionId": college.create_section("C").await})).await;

    assert_eq!(list_memberships(&college, id).await, ["A (,2027-01-11)", "C [2027-01-11,)"]);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn adding_an_elective_leaves_the_section_alone(pool: PgPool) {
    let college = College::new(pool).await;
    let id = college.create_student("Asha Rao", college.create_section("A").await).await.id;
    college.app.clock.advance_time(TimeDelta::days(1));

    update_student(&college, id, json!({"additionalSectionIds": [college.create_section("Lab").await]}))
        .await;

    assert_eq!(list_memberships(&college, id).await, ["A (,)", "Lab [2027-01-12,)"]);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn move_today_keeps_a_scheduled_move(pool: PgPool) {
    let college = College::new(pool).await;
    let id = college.create_student("Asha Rao", college.create_section("A").await).await.id;
    schedule_move(&college, id, college.create_section("Next").await, "2027-07-01").await;

    update_student(&college, id, json!({"sectionId": college.create_section("B").await})).await;

    let expected = ["A (,2027-01-11)", "B [2027-01-11,2027-07-01)", "Next [2027-07-01,)"];
    assert_eq!(list_memberships(&college, id).await, expected);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn deletion_cancels_a_scheduled_move(pool: PgPool) {
    let college = College::new(pool).await;
    let id = college.create_student("Asha Rao", college.create_section("A").await).await.id;
    schedule_move(&college, id, college.create_section("Next").await, "2027-07-01").await;

    college.admin.delete(&format!("/users/{id}")).await.assert_status_success();

    assert_eq!(list_memberships(&college, id).await, ["A (,2027-01-11)"]);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn overlapping_classes_of_own_sections_are_reported(pool: PgPool) {
    let college = College::new(pool).await;
    let (class, elective) = (college.create_class("CS301").await, college.create_class("HS210").await);
    create_monday_slot(&college, &class, "09:00", "10:00").await;
    create_monday_slot(&college, &elective, "09:30", "10:30").await;

    let user =
        update_student(&college, class.student.id, json!({"additionalSectionIds": [elective.section_id]}))
            .await;

    let expected = json!([{
        "day": 1, "start": "09:30", "end": "10:00",
        "firstCourseCode": "CS301", "firstSectionName": "CS301 section",
        "secondCourseCode": "HS210", "secondSectionName": "HS210 section",
    }]);
    assert_eq!(user["timetableClashes"], expected);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn consecutive_classes_do_not_clash(pool: PgPool) {
    let college = College::new(pool).await;
    let (class, elective) = (college.create_class("CS301").await, college.create_class("HS210").await);
    create_monday_slot(&college, &class, "09:00", "10:00").await;
    create_monday_slot(&college, &elective, "10:00", "11:00").await;

    let user =
        update_student(&college, class.student.id, json!({"additionalSectionIds": [elective.section_id]}))
            .await;

    assert_eq!(user["timetableClashes"], json!([]));
}
