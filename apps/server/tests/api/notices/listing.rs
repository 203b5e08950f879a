use chrono::TimeDelta;
use serde_json::{Value, json};
use sqlx::PgPool;

use super::announce_to_everyone;
use crate::support::{College, ResponseExt, TestUser};

/// A student who received the announcements "First" and, a minute later, "Second".
async fn create_recipient(college: &College) -> TestUser {
    let student = college.create_user("student", "Asha Rao").await;
    announce_to_everyone(college, "First").await;
    college.app.clock.advance_time(TimeDelta::minutes(1));
    announce_to_everyone(college, "Second").await;
    student
}

async fn get_unread_count(user: &TestUser) -> Value {
    user.get("/notices/unread-count").await.get_body()["unreadCount"].clone()
}

async fn get_read_path(user: &TestUser) -> String {
    format!("/notices/{}/read", user.get("/notices").await.get_items()[0]["id"].as_str().unwrap())
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn notices_are_paged_newest_first(pool: PgPool) {
    let student = create_recipient(&College::new(pool).await).await;

    let first_page = student.get("/notices?limit=1").await.get_body();
    let cursor = first_page["nextCursor"].as_str().unwrap();
    let last_page = student.get(&format!("/notices?limit=1&cursor={cursor}")).await.get_body();

    assert_eq!(first_page["items"][0]["title"], "Second");
    assert_eq!(last_page["items"][0]["title"], "First");
    assert_eq!(last_page["nextCursor"], Value::Null);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn marking_a_notice_read_lowers_the_unread_count(pool: PgPool) {
    let student = create_recipient(&College::new(pool).await).await;

    student.post(&get_read_path(&student).await, json!({})).await.assert_status_success();

    assert_eq!(get_unread_count(&student).await, 1);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn another_users_notice_cannot_be_marked_read(pool: PgPool) {
    let college = College::new(pool).await;
    let student = create_recipient(&college).await;

    let response = college.admin.post(&get_read_path(&student).await, json!({})).await;

    response.assert_problem(404, "not_found");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn marking_all_read_affects_only_the_caller(pool: PgPool) {
    let college = College::new(pool).await;
    let faculty = college.create_user("faculty", "Meera Nair").await;
    let student = create_recipient(&college).await;

    student.post("/notices/read", json!({})).await.assert_status_success();

    assert_eq!(get_unread_count(&student).await, 0);
    assert_eq!(get_unread_count(&faculty).await, 2);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn marking_all_read_keeps_notices_after_created_until_unread(pool: PgPool) {
    let student = create_recipient(&College::new(pool).await).await;
    let older_notice = &student.get("/notices").await.get_items()[1];

    student
        .post("/notices/read", json!({"createdUntil": older_notice["createdAt"]}))
        .await
        .assert_status_success();

    assert_eq!(get_unread_count(&student).await, 1);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn only_a_deleted_target_is_unavailable(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;
    class.create_content("Kept", &[]).await;
    college.app.clock.advance_time(TimeDelta::minutes(1));
    let deleted_id = class.create_content("Deleted", &[]).await;

    class.faculty.delete(&format!("/content/{deleted_id}")).await.assert_status_success();

    let notices = class.student.get("/notices").await.get_items();
    assert_eq!(notices[0]["isTargetAvailable"], false);
    assert_eq!(notices[1]["isTargetAvailable"], true);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn grade_notice_names_the_assignment_of_its_submission(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;
    let assignment_id = class.create_assignment().await;
    let submission = class.student.submit_work(assignment_id, &[]).await;
    college.app.clock.advance_time(TimeDelta::minutes(1));

    let path = format!("/submissions/{}/grade", submission["id"].as_str().unwrap());
    class.faculty.put(&path, json!({"marks": 8, "feedback": ""})).await.assert_status_success();

    let notice = &class.student.get("/notices").await.get_items()[0];
    assert_eq!(notice["targetType"], "submission");
    assert_eq!(notice["assignmentId"], json!(assignment_id));
}
