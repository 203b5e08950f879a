use serde_json::json;
use sqlx::PgPool;

use super::{create_assignment_fixture, put_grade};
use crate::support::ResponseExt;

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn marks_keep_two_decimals(pool: PgPool) {
    let (_, class, assignment_id) = create_assignment_fixture(pool).await;
    let submission = class.student.submit_work(assignment_id, &[]).await;

    let graded = put_grade(&class, &submission, 7.35).await.get_body();

    assert_eq!((&graded["marks"], &graded["status"]), (&json!(7.35), &json!("graded")));
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn marks_outside_the_range_are_refused(pool: PgPool) {
    let (_, class, assignment_id) = create_assignment_fixture(pool).await;
    let submission = class.student.submit_work(assignment_id, &[]).await;

    for marks in [-0.5, 10.01, 12.0] {
        put_grade(&class, &submission, marks).await.assert_problem(422, "marks_out_of_range");
    }
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn third_decimal_is_refused_and_not_rounded(pool: PgPool) {
    let (_, class, assignment_id) = create_assignment_fixture(pool).await;
    let submission = class.student.submit_work(assignment_id, &[]).await;

    put_grade(&class, &submission, 7.125).await.assert_problem(422, "validation_failed");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn grading_work_that_was_replaced_meanwhile_conflicts(pool: PgPool) {
    let (_, class, assignment_id) = create_assignment_fixture(pool).await;
    let submission = class.student.submit_work(assignment_id, &[]).await;
    class.student.submit_work(assignment_id, &[]).await;

    put_grade(&class, &submission, 7.0).await.assert_problem(409, "version_conflict");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn changed_marks_are_logged(pool: PgPool) {
    let (college, class, assignment_id) = create_assignment_fixture(pool).await;
    let submission = class.student.submit_work(assignment_id, &[]).await;
    let graded = put_grade(&class, &submission, 7.0).await.get_body();

    put_grade(&class, &graded, 8.5).await.assert_status_ok();

    let changes: Vec<(Option<String>, String)> =
        sqlx::query_as("SELECT old_value, new_value FROM change_log WHERE actor_id = $1 ORDER BY id")
            .bind(class.faculty.id)
            .fetch_all(&college.app.pool)
            .await
            .unwrap();
    assert_eq!(json!(changes), json!([[null, "7"], ["7", "8.5"]]));
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn saving_the_same_grade_twice_notifies_once(pool: PgPool) {
    let (college, class, assignment_id) = create_assignment_fixture(pool).await;
    let graded =
        put_grade(&class, &class.student.submit_work(assignment_id, &[]).await, 7.0).await.get_body();

    put_grade(&class, &graded, 7.0).await.assert_status_ok();

    let titles = college.list_notice_titles(&class.student).await;
    assert_eq!(titles, ["Graded: Paging exercises", "New assignment in CS301 course"]);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn roster_lists_who_has_and_has_not_submitted(pool: PgPool) {
    let (college, class, assignment_id) = create_assignment_fixture(pool).await;
    college.create_student("Daniel Okafor", class.section_id).await;
    class.student.submit_work(assignment_id, &[]).await;

    let roster = class.faculty.get(&format!("/assignments/{assignment_id}/submissions")).await.get_items();

    let states: Vec<_> =
        roster.iter().map(|entry| (&entry["name"], entry["submission"].is_object())).collect();
    assert_eq!(json!(states), json!([["Asha Rao", true], ["Daniel Okafor", false]]));
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn progress_counts_a_student_who_submitted_and_then_left(pool: PgPool) {
    let (college, class, assignment_id) = create_assignment_fixture(pool).await;
    let leaver = college.create_user("student", "Daniel Okafor").await;
    college.add_membership(&leaver, class.section_id, true, "(,2027-01-12)").await;
    leaver.submit_work(assignment_id, &[]).await;
    college.app.clock.set_time("2027-01-12T09:00:00+05:30");

    let assignments = class.faculty.get("/assignments").await.get_items();

    assert_eq!(assignments[0]["progress"], json!({"studentCount": 2, "submittedCount": 1, "gradedCount": 0}));
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn totals_cover_graded_work_only(pool: PgPool) {
    let (_, class, assignment_id) = create_assignment_fixture(pool).await;
    put_grade(&class, &class.student.submit_work(assignment_id, &[]).await, 7.5).await.assert_status_ok();
    class.student.submit_work(class.create_assignment().await, &[]).await;

    let table = class.faculty.get(&format!("/courses/{}/marks", class.course_id)).await.get_body();

    let row = &table["students"][0];
    assert_eq!((&row["totalMarks"], &row["totalMaxMarks"]), (&json!(7.5), &json!(10)));
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn student_sees_only_their_own_marks(pool: PgPool) {
    let (college, class, _) = create_assignment_fixture(pool).await;
    college.create_student("Daniel Okafor", class.section_id).await;

    let table = class.student.get(&format!("/courses/{}/marks", class.course_id)).await.get_body();

    let names: Vec<_> = table["students"].as_array().unwrap().iter().map(|row| &row["name"]).collect();
    assert_eq!(names, ["Asha Rao"]);
}
