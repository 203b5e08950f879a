use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use super::{AFTER_DUE_TIME, create_assignment_fixture, put_grade};
use crate::support::ResponseExt;

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn work_in_the_due_minute_is_on_time(pool: PgPool) {
    let (college, class, assignment_id) = create_assignment_fixture(pool).await;
    college.app.clock.set_time("2027-01-12T23:59:59+05:30");

    assert_eq!(class.student.submit_work(assignment_id, &[]).await["late"], false);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn work_after_the_due_time_is_accepted_as_late(pool: PgPool) {
    let (college, class, assignment_id) = create_assignment_fixture(pool).await;
    college.app.clock.set_time(AFTER_DUE_TIME);

    assert_eq!(class.student.submit_work(assignment_id, &[]).await["late"], true);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn resubmission_replaces_the_photos_of_the_same_record(pool: PgPool) {
    let (_, class, assignment_id) = create_assignment_fixture(pool).await;
    let (old_id, new_id) = (class.student.upload_photo().await, class.student.upload_photo().await);
    let first = class.student.submit_work(assignment_id, &[old_id]).await;

    let second = class.student.submit_work(assignment_id, &[new_id]).await;

    assert_eq!((&second["id"], &second["attachmentIds"]), (&first["id"], &json!([new_id])));
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn replacing_on_time_work_after_the_due_time_needs_confirmation(pool: PgPool) {
    let (college, class, assignment_id) = create_assignment_fixture(pool).await;
    class.student.submit_work(assignment_id, &[]).await;
    college.app.clock.set_time(AFTER_DUE_TIME);
    let mut work = json!({"assignmentId": assignment_id, "text": "Better"});
    class.student.post("/submissions", work.clone()).await.assert_problem(422, "late_confirmation_required");

    work["confirmLate"] = json!(true);

    assert_eq!(class.student.post("/submissions", work).await.get_body()["late"], true);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn graded_work_cannot_be_replaced(pool: PgPool) {
    let (_, class, assignment_id) = create_assignment_fixture(pool).await;
    put_grade(&class, &class.student.submit_work(assignment_id, &[]).await, 7.0).await.assert_status_ok();

    let response =
        class.student.post("/submissions", json!({"assignmentId": assignment_id, "text": "Again"})).await;

    response.assert_problem(422, "already_graded");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn empty_work_is_refused(pool: PgPool) {
    let (_, class, assignment_id) = create_assignment_fixture(pool).await;

    let response =
        class.student.post("/submissions", json!({"assignmentId": assignment_id, "text": " "})).await;

    response.assert_problem(422, "validation_failed");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn sixth_photo_is_refused(pool: PgPool) {
    let (_, class, assignment_id) = create_assignment_fixture(pool).await;
    let attachment_ids = [(); 6].map(|()| Uuid::new_v4());

    let work = json!({"assignmentId": assignment_id, "text": "", "attachmentIds": attachment_ids});
    let problem = class.student.post("/submissions", work).await.assert_problem(422, "validation_failed");

    assert_eq!(problem["fieldErrors"]["attachmentIds"], "Attach 5 photos or fewer.");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn student_of_another_course_cannot_submit(pool: PgPool) {
    let (college, _, assignment_id) = create_assignment_fixture(pool).await;
    let outsider = college.create_class("CS302").await.student;

    let response =
        outsider.post("/submissions", json!({"assignmentId": assignment_id, "text": "Mine"})).await;

    response.assert_problem(403, "forbidden");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn list_shows_a_student_only_their_own_submission(pool: PgPool) {
    let (college, class, assignment_id) = create_assignment_fixture(pool).await;
    college.create_student("Daniel Okafor", class.section_id).await.submit_work(assignment_id, &[]).await;

    let assignments = class.student.get("/assignments").await.get_items();

    assert_eq!((&assignments[0]["submission"], &assignments[0]["progress"]), (&json!(null), &json!(null)));
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn new_cohort_inherits_no_assignments_of_an_ended_term(pool: PgPool) {
    let (college, class, assignment_id) = create_assignment_fixture(pool).await;
    let term = json!({"name": "Winter", "startsOn": "2027-01-01", "endsOn": "2027-01-31"});
    let term_id = college.admin.post("/terms", term).await.get_id();
    college
        .admin
        .patch(&format!("/courses/{}", class.course_id), json!({"termId": term_id}))
        .await
        .assert_status_ok();
    college.app.clock.set_time("2027-02-05T09:00:00+05:30");

    let newcomer = college.create_student("Daniel Okafor", class.section_id).await;

    assert!(newcomer.get("/assignments").await.get_items().is_empty());
    newcomer.get(&format!("/assignments/{assignment_id}")).await.assert_problem(403, "forbidden");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn student_who_left_the_course_cannot_submit(pool: PgPool) {
    let (college, class, assignment_id) = create_assignment_fixture(pool).await;
    let changes = json!({"sectionId": college.create_section("Other").await});
    college.admin.patch(&format!("/users/{}", class.student.id), changes).await.assert_status_ok();

    let work = json!({"assignmentId": assignment_id, "text": "My answer"});

    class.student.post("/submissions", work).await.assert_problem(403, "forbidden");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn first_submission_conflicts_with_one_from_another_device(pool: PgPool) {
    let (_, class, assignment_id) = create_assignment_fixture(pool).await;
    class.student.submit_work(assignment_id, &[]).await;

    let work = json!({"assignmentId": assignment_id, "text": "Older answer", "baseUpdatedAt": null});

    class.student.post("/submissions", work).await.assert_problem(409, "version_conflict");
}
