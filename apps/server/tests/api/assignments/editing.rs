use serde_json::json;
use sqlx::PgPool;

use super::{AFTER_DUE_TIME, create_assignment_fixture, put_grade};
use crate::support::ResponseExt;

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn extending_the_due_time_clears_the_late_flag(pool: PgPool) {
    let (college, class, assignment_id) = create_assignment_fixture(pool).await;
    college.app.clock.set_time(AFTER_DUE_TIME);
    class.student.submit_work(assignment_id, &[]).await;
    let path = format!("/assignments/{assignment_id}");

    class.faculty.patch(&path, json!({"dueAt": "2027-01-20T12:00:00Z"})).await.assert_status_ok();

    assert_eq!(class.student.get(&path).await.get_body()["submission"]["late"], false);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn maximum_cannot_drop_below_awarded_marks(pool: PgPool) {
    let (_, class, assignment_id) = create_assignment_fixture(pool).await;
    put_grade(&class, &class.student.submit_work(assignment_id, &[]).await, 7.5).await.assert_status_ok();

    let response =
        class.faculty.patch(&format!("/assignments/{assignment_id}"), json!({"maxMarks": 7})).await;

    response.assert_problem(422, "marks_out_of_range");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn only_a_real_change_notifies_the_students(pool: PgPool) {
    let (college, class, assignment_id) = create_assignment_fixture(pool).await;

    for max_marks in [10, 20] {
        class
            .faculty
            .patch(&format!("/assignments/{assignment_id}"), json!({"maxMarks": max_marks}))
            .await
            .assert_status_ok();
    }

    let titles = college.list_notice_titles(&class.student).await;
    assert_eq!(titles, ["Assignment changed in CS301 course", "New assignment in CS301 course"]);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn faculty_can_delete_an_assignment_without_submissions(pool: PgPool) {
    let (_, class, assignment_id) = create_assignment_fixture(pool).await;

    class.faculty.delete(&format!("/assignments/{assignment_id}")).await.assert_status_success();

    assert!(class.student.get("/assignments").await.get_items().is_empty());
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn faculty_cannot_delete_an_assignment_with_submissions(pool: PgPool) {
    let (_, class, assignment_id) = create_assignment_fixture(pool).await;
    class.student.submit_work(assignment_id, &[]).await;

    let response = class.faculty.delete(&format!("/assignments/{assignment_id}?submissionCount=1")).await;

    response.assert_problem(422, "assignment_has_submissions");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn admin_must_confirm_the_current_number_of_submissions(pool: PgPool) {
    let (college, class, assignment_id) = create_assignment_fixture(pool).await;
    class.student.submit_work(assignment_id, &[]).await;
    let path = format!("/assignments/{assignment_id}?submissionCount=");

    college.admin.delete(&format!("{path}0")).await.assert_problem(422, "assignment_has_submissions");
    college.admin.delete(&format!("{path}1")).await.assert_status_success();
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn change_after_the_term_has_ended_notifies_the_students(pool: PgPool) {
    let (college, class, assignment_id) = create_assignment_fixture(pool).await;
    let term = json!({"name": "Winter", "startsOn": "2026-10-01", "endsOn": "2027-01-11"});
    let changes = json!({"termId": college.admin.post("/terms", term).await.get_id()});
    college.admin.patch(&format!("/courses/{}", class.course_id), changes).await.assert_status_ok();
    college.app.clock.set_time("2027-01-12T09:00:00+05:30");

    let changes = json!({"dueAt": "2027-01-20T23:59:59.999+05:30"});
    class.faculty.patch(&format!("/assignments/{assignment_id}"), changes).await.assert_status_ok();

    assert_eq!(college.list_notice_titles(&class.student).await[0], "Assignment changed in CS301 course");
}
