use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use super::count_rows;
use super::memberships::create_monday_slot;
use crate::support::{Class, College, ResponseExt};

async fn delete_user(college: &College, id: Uuid) {
    college.admin.delete(&format!("/users/{id}")).await.assert_status_success();
}

async fn mark_absent_with_note(class: &Class) {
    let sheet = json!({
        "courseId": class.course_id, "sectionId": class.section_id, "date": "2027-01-11", "baseUpdatedAt": null,
        "records": [{"studentId": class.student.id, "status": "absent", "note": "Medical leave"}],
    });
    class.faculty.put("/attendance/sheet", sheet).await.assert_status_success();
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn attendance_stays_under_removed_user_without_its_note(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;
    mark_absent_with_note(&class).await;

    delete_user(&college, class.student.id).await;

    let path = format!(
        "/attendance/sheet?courseId={}&sectionId={}&date=2027-01-11",
        class.course_id, class.section_id
    );
    let record = &class.faculty.get(&path).await.get_body()["records"][0];
    assert_eq!(
        [&record["name"], &record["status"], &record["note"]],
        [&json!("Removed user"), &json!("absent"), &json!(null)]
    );
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn notices_are_erased(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;
    mark_absent_with_note(&class).await;
    assert!(!college.list_notice_titles(&class.student).await.is_empty());

    delete_user(&college, class.student.id).await;

    assert!(college.list_notice_titles(&class.student).await.is_empty());
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn submissions_are_erased_with_their_photo_references(pool: PgPool) {
    let college = College::new(pool.clone()).await;
    let class = college.create_class("CS301").await;
    let assignment = json!({"courseId": class.course_id, "title": "Paging", "instructions": "", "dueAt": "2027-02-01T00:00:00Z", "maxMarks": 10});
    let assignment_id = class.faculty.post("/assignments", assignment).await.get_id();
    let submission = json!({"assignmentId": assignment_id, "text": "Answer", "attachmentIds": [class.student.upload_photo().await]});
    class.student.post("/submissions", submission).await.assert_status_success();

    delete_user(&college, class.student.id).await;

    assert_eq!(count_rows(&pool, "SELECT count(*) FROM submissions").await, 0);
    assert_eq!(count_rows(&pool, "SELECT count(*) FROM submission_attachments").await, 0);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn stored_responses_are_erased(pool: PgPool) {
    let college = College::new(pool.clone()).await;
    let user = json!({"role": "student", "name": "Asha Rao", "email": "asha@college.example"});
    let id = college.admin.post("/users", user).add_header("idempotency-key", "create-asha").await.get_id();

    delete_user(&college, id).await;

    assert_eq!(count_rows(&pool, "SELECT count(response_body) FROM idempotency_keys").await, 0);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn email_becomes_free(pool: PgPool) {
    let college = College::new(pool).await;
    let id = college.add_invited_student().await;

    delete_user(&college, id).await;

    assert_ne!(college.add_invited_student().await, id);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn deleted_user_is_signed_out_and_not_found(pool: PgPool) {
    let college = College::new(pool).await;
    let (id, tokens) = college.add_student_with_password().await;

    delete_user(&college, id).await;

    college.get_me(&tokens).await.assert_problem(401, "unauthenticated");
    college.admin.get(&format!("/users/{id}")).await.assert_problem(404, "not_found");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn content_outlives_its_author(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;
    let content =
        json!({"courseId": class.course_id, "title": "Week 1", "body": "Notes", "attachmentIds": []});
    let content_id = class.faculty.post("/content", content).await.get_id();

    delete_user(&college, class.faculty.id).await;

    class.student.get(&format!("/content/{content_id}")).await.assert_status_ok();
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn faculty_with_slots_must_be_reassigned_first(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;
    create_monday_slot(&college, &class, "09:00", "10:00").await;

    let response = college.admin.delete(&format!("/users/{}", class.faculty.id)).await;

    response.assert_problem(422, "record_in_use");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn faculty_name_is_erased_from_the_notices_of_others(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;
    let rename = json!({"name": "Dr. M. Nair (CSE)"});
    college.admin.patch(&format!("/users/{}", class.faculty.id), rename).await.assert_status_ok();
    create_monday_slot(&college, &class, "09:00", "10:00").await;
    let slot = &college.admin.get("/timetable").await.get_items()[0];
    college
        .admin
        .delete(&format!("/timetable/{}", slot["id"].as_str().unwrap()))
        .await
        .assert_status_success();

    delete_user(&college, class.faculty.id).await;

    let body = &class.student.get("/notices").await.get_items()[0]["body"];
    assert!(body.as_str().unwrap().ends_with("with Removed user (CS301 section)."), "{body}");
}
