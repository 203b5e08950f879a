use serde_json::json;
use sqlx::PgPool;

use super::{Timetable, build_slot, get_values};
use crate::support::{Class, ResponseExt};

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn students_and_faculty_list_only_their_own_slots(pool: PgPool) {
    let timetable = Timetable::new(pool).await;
    timetable.post_other_slot(json!({"day": 2})).await.get_id();

    for user in [&timetable.class.student, &timetable.class.faculty] {
        assert_eq!(get_values(&user.get("/timetable").await.get_items(), "courseCode"), ["CS301"]);
    }
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn each_filter_selects_its_slots(pool: PgPool) {
    let timetable = Timetable::new(pool).await;
    timetable.post_other_slot(json!({"room": "A-110"})).await.get_id();
    let Class { section_id, course_id, faculty, .. } = &timetable.class;
    let filters = [
        format!("sectionId={section_id}"),
        format!("courseId={course_id}"),
        format!("facultyId={}", faculty.id),
        "room=b-204".to_owned(),
    ];

    for path in ["/timetable?", "/timetable/periods?from=2027-01-11&to=2027-01-17&"] {
        for filter in &filters {
            let items = timetable.college.admin.get(&format!("{path}{filter}")).await.get_items();
            assert_eq!(get_values(&items, "courseCode"), ["CS301"], "{path}{filter}");
        }
    }
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn student_cannot_filter(pool: PgPool) {
    let timetable = Timetable::new(pool).await;

    timetable.class.student.get("/timetable?room=B-204").await.assert_problem(403, "forbidden");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn slots_are_paged_by_day_and_time(pool: PgPool) {
    let timetable = Timetable::new(pool).await;
    timetable.post_slot(&timetable.class, json!({"start": "08:00", "end": "09:00"})).await.get_id();
    let first_page = timetable.college.admin.get("/timetable?limit=1").await.get_body();

    let path = format!("/timetable?cursor={}", first_page["nextCursor"].as_str().unwrap());
    let slots = timetable.college.admin.get(&path).await.get_items();

    assert_eq!(get_values(&slots, "start"), ["09:00"]);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn faculty_cannot_create_a_slot(pool: PgPool) {
    let Timetable { class, .. } = Timetable::new(pool).await;

    let response = class.faculty.post("/timetable", build_slot(&class, json!({"day": 2}))).await;

    response.assert_problem(403, "forbidden");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn invalid_value_is_a_field_error(pool: PgPool) {
    let timetable = Timetable::new(pool).await;
    let other = timetable.college.create_class("CS302").await;
    let cases = [
        ("end", json!({"end": "09:00"})),
        ("day", json!({"day": 8})),
        ("room", json!({"room": " "})),
        ("facultyId", json!({"facultyId": other.faculty.id})),
        ("sectionId", json!({"additionalSectionIds": [other.section_id]})),
    ];

    for (field, changes) in cases {
        let problem = timetable.patch_slot(changes).await.assert_problem(422, "validation_failed");
        assert!(problem["fieldErrors"][field].is_string(), "{problem}");
    }
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn id_of_another_tenant_is_not_found(pool: PgPool) {
    let timetable = Timetable::new(pool).await;
    let foreign = timetable.college.app.create_college("HIL").await.create_class("CS301").await;
    let foreign_ids = [
        ("courseId", foreign.course_id),
        ("sectionId", foreign.section_id),
        ("facultyId", foreign.faculty.id),
    ];

    for (field, id) in foreign_ids {
        timetable.patch_slot(json!({field: id})).await.assert_problem(404, "not_found");
        timetable
            .college
            .admin
            .get(&format!("/timetable?{field}={id}"))
            .await
            .assert_problem(404, "not_found");
    }
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn admin_of_another_tenant_cannot_delete_a_slot(pool: PgPool) {
    let timetable = Timetable::new(pool).await;
    let foreign = timetable.college.app.create_college("HIL").await;

    let response = foreign.admin.delete(&format!("/timetable/{}", timetable.slot_id)).await;

    response.assert_problem(404, "not_found");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn slot_can_be_given_to_another_course(pool: PgPool) {
    let timetable = Timetable::new(pool).await;
    let other = timetable.college.create_class("CS302").await;

    let slot = timetable.patch_slot(build_slot(&other, json!({}))).await.get_body();

    assert_eq!(slot["sections"], json!([{"id": other.section_id, "name": "CS302 section"}]));
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn stale_edit_is_a_conflict(pool: PgPool) {
    let timetable = Timetable::new(pool).await;
    let stale = timetable.patch_slot(json!({"room": "A-1"})).await.get_body();
    timetable.patch_slot(json!({"room": "A-2"})).await.get_body();

    let response = timetable.patch_slot(json!({"room": "A-3", "baseUpdatedAt": stale["updatedAt"]})).await;

    response.assert_problem(409, "version_conflict");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn rooms_are_grouped_without_regard_to_case(pool: PgPool) {
    let timetable = Timetable::new(pool).await;
    timetable.post_slot(&timetable.class, json!({"day": 2, "room": "b-204"})).await.get_id();

    let rooms = timetable.college.admin.get("/timetable/rooms").await.get_items();

    assert_eq!(get_values(&rooms, "slotCount"), [2]);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn clash_through_an_elective_is_reported(pool: PgPool) {
    let timetable = Timetable::new(pool).await;
    let elective = timetable.college.create_class("EL101").await;
    timetable.college.add_membership(&timetable.class.student, elective.section_id, false, "(,)").await;
    let slot_id = timetable.post_slot(&elective, json!({"room": "A-110"})).await.get_id();

    let clashes =
        timetable.college.admin.get(&format!("/timetable/{slot_id}/student-clashes")).await.get_items();

    let expected = json!({
        "slotId": timetable.slot_id, "courseTitle": "CS301 course", "start": "09:00", "end": "10:00", "studentCount": 1,
    });
    assert_eq!(clashes, [expected]);
}
