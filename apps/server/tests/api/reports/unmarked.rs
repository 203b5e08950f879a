use super::*;

/// A class on Mondays at 09:00 from 11 January. The clock is then set to Tuesday 19 January.
async fn create_scheduled_class(pool: PgPool) -> (College, Class, Uuid) {
    let (college, class) = create_class(pool).await;
    let slot = json!({
        "courseId": class.course_id, "sectionId": class.section_id, "facultyId": class.faculty.id,
        "day": 1, "start": "09:00", "end": "10:00", "room": "B-204",
    });
    let slot_id = college.admin.post("/timetable", slot).await.get_id();
    college.app.clock.set_time("2027-01-19T08:00:00+05:30");
    (college, class, slot_id)
}

async fn list_unmarked_dates(college: &College, query: &str) -> Value {
    select_fields(&get_report(&college.admin, &format!("unmarked?{query}")).await["items"], &["date"])
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn marked_class_is_left_out(pool: PgPool) {
    let (college, class, _) = create_scheduled_class(pool).await;

    mark_dates(&college, &class, &[("2027-01-18", "present")]).await;

    assert_eq!(list_unmarked_dates(&college, "").await, json!([["2027-01-11"]]));
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn class_in_progress_is_left_out(pool: PgPool) {
    let (college, _, _) = create_scheduled_class(pool).await;

    college.app.clock.set_time("2027-01-18T09:59:00+05:30");

    assert_eq!(list_unmarked_dates(&college, "").await, json!([["2027-01-11"]]));
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn class_during_a_closure_is_left_out(pool: PgPool) {
    let (college, _, _) = create_scheduled_class(pool).await;

    let closure = json!({"name": "Sports day", "startsOn": "2027-01-11", "endsOn": "2027-01-11"});
    college.admin.post("/closures", closure).await.assert_status_success();

    assert_eq!(list_unmarked_dates(&college, "").await, json!([["2027-01-18"]]));
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn cancelled_class_is_left_out(pool: PgPool) {
    let (college, _, slot_id) = create_scheduled_class(pool).await;

    let path = format!("/timetable/{slot_id}/periods/2027-01-18");
    college.admin.put(&path, json!({"cancelled": true})).await.assert_status_success();

    assert_eq!(list_unmarked_dates(&college, "").await, json!([["2027-01-11"]]));
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn future_dates_have_no_unmarked_classes(pool: PgPool) {
    let (college, _, _) = create_scheduled_class(pool).await;

    assert_eq!(list_unmarked_dates(&college, "from=2027-02-01").await, json!([]));
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn count_for_the_past_seven_days_equals_that_of_the_home(pool: PgPool) {
    let (college, _, _) = create_scheduled_class(pool).await;

    let report = get_report(&college.admin, "unmarked?from=2027-01-12&to=2027-01-18").await;

    let home = college.admin.get("/home").await.get_body();
    assert_eq!((&report["classCount"], &home["unmarkedClassCount"]), (&json!(1), &json!(1)));
}
