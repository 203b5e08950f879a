//! Boardings, marks and the change history.

use super::*;

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn boardings_count_a_student_once_per_route(pool: PgPool) {
    let (college, class) = create_class(pool).await;
    let route = json!({"name": "North Loop", "stops": [{"name": "Gate", "order": 1}]});
    let route_id = college.admin.post("/routes", route).await.get_id();
    let students = json!({"studentIds": [class.student.id], "sectionIds": []});
    college.admin.post(&format!("/routes/{route_id}/students"), students).await.assert_status_success();
    for number in ["7", "12"] {
        let bus_id =
            college.admin.post("/buses", json!({"routeId": route_id, "number": number})).await.get_id();
        let code = college.admin.get(&format!("/buses/{bus_id}/qr")).await.get_body()["code"].clone();
        class.student.post("/transport/board", json!({"code": code})).await.assert_status_success();
    }

    let report = get_report(&college.admin, "boardings").await;

    let expected_rows = json!([[null, 2, 1], ["7", 1, 1], ["12", 1, 1]]);
    assert_eq!(
        select_fields(&report["items"], &["busNumber", "boardingCount", "studentCount"]),
        expected_rows
    );
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn boardings_are_refused_to_faculty(pool: PgPool) {
    let (_, class) = create_class(pool).await;

    class.faculty.get("/reports/boardings").await.assert_problem(403, "forbidden");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn marks_average_covers_only_graded_work(pool: PgPool) {
    let (_, class) = create_class(pool).await;
    grade_submission(&class, 7.5).await;
    class.student.submit_work(class.create_assignment().await, &[]).await;

    let report = get_report(&class.faculty, "marks").await;

    let fields = ["assignmentCount", "submittedCount", "gradedCount", "percentage"];
    assert_eq!(select_fields(&report["items"], &fields), json!([[2, 2, 1, 75.0]]));
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn history_lists_changes_latest_first_with_their_actors(pool: PgPool) {
    let (college, class) = create_class(pool).await;
    mark_dates(&college, &class, &[("2027-01-04", "absent"), ("2027-01-04", "late")]).await;
    grade_submission(&class, 7.5).await;

    let history = get_report(&class.faculty, &format!("changes?studentId={}", class.student.id)).await;

    let expected_changes = json!([
        ["Meera Nair", null, "Paging exercises", null, "7.5"],
        ["Priya Desai", "2027-01-04", null, "absent", "late"],
    ]);
    let fields = ["actorName", "classDate", "assignmentTitle", "oldValue", "newValue"];
    assert_eq!(select_fields(&history["items"], &fields), expected_changes);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn history_is_filtered_by_record(pool: PgPool) {
    let (college, class) = create_class(pool).await;
    grade_submission(&class, 7.5).await;
    mark_dates(&college, &class, &[("2027-01-04", "absent"), ("2027-01-04", "late")]).await;
    let record_id = get_report(&college.admin, "changes").await["items"][0]["recordId"].clone();

    let history =
        get_report(&college.admin, &format!("changes?recordId={}", record_id.as_str().unwrap())).await;

    assert_eq!(select_fields(&history["items"], &["newValue"]), json!([["late"]]));
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn history_dates_are_in_the_tenants_time_zone(pool: PgPool) {
    let (college, class) = create_class(pool).await;
    college.app.clock.set_time("2027-01-12T00:10:00+05:30");
    grade_submission(&class, 7.5).await;

    let monday = get_report(&college.admin, "changes?to=2027-01-11").await;
    let tuesday = get_report(&college.admin, "changes?from=2027-01-12").await;

    assert_eq!((&monday["items"], &tuesday["items"][0]["newValue"]), (&json!([]), &json!("7.5")));
}
