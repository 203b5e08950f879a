use serde_json::json;
use sqlx::PgPool;

use super::{MONDAY, NEXT_MONDAY, Timetable, get_period_path};
use crate::support::{ResponseExt, TestUser};

/// Each notice as "target | title | body".
async fn list_notices(pool: &PgPool, user: &TestUser) -> Vec<String> {
    sqlx::query_scalar("SELECT concat_ws(' | ', target_id, title, body) FROM notices WHERE user_id = $1")
        .bind(user.id)
        .fetch_all(pool)
        .await
        .unwrap()
}

#[sqlx::test]
async fn cancellation_notifies_students_with_the_reason(pool: PgPool) {
    let timetable = Timetable::new(pool.clone()).await;

    timetable.change_period(NEXT_MONDAY, json!({"cancelled": true, "note": "Conference."})).await.get_body();

    assert_eq!(
        list_notices(&pool, &timetable.class.student).await,
        [
            "2027-01-18 | CS301 course: class cancelled | There is no class on Mon 18 Jan, 09:00–10:00. Conference."
        ]
    );
}

#[sqlx::test]
async fn substitution_notifies_the_substitute_and_not_its_author(pool: PgPool) {
    let timetable = Timetable::new(pool.clone()).await;
    let substitute = timetable.add_faculty("Imran Khan").await;

    let path = get_period_path(timetable.slot_id, MONDAY);
    timetable.class.faculty.put(&path, json!({"facultyId": substitute.id})).await.get_body();

    assert_eq!(list_notices(&pool, &substitute).await.len(), 1);
    assert!(list_notices(&pool, &timetable.class.faculty).await.is_empty());
}

#[sqlx::test]
async fn past_change_notifies_nobody(pool: PgPool) {
    let timetable = Timetable::new(pool.clone()).await;

    timetable.change_period("2027-01-04", json!({"cancelled": true})).await.get_body();

    assert!(list_notices(&pool, &timetable.class.student).await.is_empty());
}

#[sqlx::test]
async fn slot_edit_notice_opens_the_next_class(pool: PgPool) {
    let timetable = Timetable::new(pool.clone()).await;

    timetable.patch_slot(json!({"day": 3})).await.get_body();

    let notices = list_notices(&pool, &timetable.class.student).await;
    assert!(notices[0].starts_with("2027-01-13 | CS301 course: timetable changed"), "{notices:?}");
}

#[sqlx::test]
async fn edit_that_changes_nothing_notifies_nobody(pool: PgPool) {
    let timetable = Timetable::new(pool.clone()).await;

    timetable.patch_slot(json!({"day": 1})).await.get_body();

    assert!(list_notices(&pool, &timetable.class.student).await.is_empty());
}

#[sqlx::test]
async fn slot_deletion_notifies_its_faculty_member(pool: PgPool) {
    let Timetable { college, class, slot_id } = Timetable::new(pool.clone()).await;

    college.admin.delete(&format!("/timetable/{slot_id}")).await.assert_status_success();

    assert!(list_notices(&pool, &class.faculty).await[0].contains("class removed"));
}

#[sqlx::test]
async fn slot_added_to_a_course_with_attendance_notifies_its_students(pool: PgPool) {
    let timetable = Timetable::new(pool.clone()).await;
    let class = &timetable.class;
    let sheet = json!({
        "courseId": class.course_id, "sectionId": class.section_id, "date": MONDAY, "baseUpdatedAt": null,
        "records": [{"studentId": class.student.id, "status": "present"}],
    });
    class.faculty.put("/attendance/sheet", sheet).await.assert_status_ok();

    timetable.post_slot(class, json!({"day": 3})).await.get_body();

    let notices = list_notices(&pool, &class.student).await;
    assert!(notices[0].starts_with("2027-01-13 | CS301 course: class added"), "{notices:?}");
}
