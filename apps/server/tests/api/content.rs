use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{Class, College, ResponseExt};

async fn list_titles(class: &Class) -> Vec<Value> {
    let items = class.student.get(&format!("/content?courseId={}", class.course_id)).await.get_items();
    items.iter().map(|item| item["title"].clone()).collect()
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn new_items_are_appended(pool: PgPool) {
    let class = College::new(pool).await.create_class("CS301").await;

    class.create_content("Processes", &[]).await;
    class.create_content("Paging", &[]).await;

    assert_eq!(list_titles(&class).await, ["Processes", "Paging"]);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn new_item_notifies_the_students(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;

    class.create_content("Paging", &[]).await;

    assert_eq!(college.list_notice_titles(&class.student).await, ["New in CS301 course"]);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn reordering_ignores_deleted_items_and_keeps_unlisted_ones(pool: PgPool) {
    let class = College::new(pool).await.create_class("CS301").await;
    let first_id = class.create_content("First", &[]).await;
    class.create_content("Unlisted", &[]).await;
    let last_id = class.create_content("Last", &[]).await;

    let order = json!({"courseId": class.course_id, "contentIds": [last_id, Uuid::new_v4(), first_id]});
    class.faculty.put("/content/order", order).await.assert_status_success();

    assert_eq!(list_titles(&class).await, ["Last", "First", "Unlisted"]);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn edit_from_a_stale_version_conflicts(pool: PgPool) {
    let class = College::new(pool).await.create_class("CS301").await;
    let path = format!("/content/{}", class.create_content("Paging", &[]).await);
    let version = class.faculty.get(&path).await.get_body()["updatedAt"].clone();
    class.faculty.patch(&path, json!({"body": "Newer"})).await.assert_status_ok();

    let response = class.faculty.patch(&path, json!({"baseUpdatedAt": version, "body": "Older"})).await;

    response.assert_problem(409, "version_conflict");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn editor_can_keep_photos_that_a_colleague_uploaded(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;
    let kept_id = class.faculty.upload_photo().await;
    let path = format!("/content/{}", class.create_content("Paging", &[kept_id]).await);
    let added_id = college.admin.upload_photo().await;

    let item = college.admin.patch(&path, json!({"attachmentIds": [added_id, kept_id]})).await.get_body();

    assert_eq!(item["attachmentIds"], json!([added_id, kept_id]));
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn faculty_of_another_course_cannot_delete_an_item(pool: PgPool) {
    let college = College::new(pool).await;
    let id = college.create_class("CS301").await.create_content("Paging", &[]).await;
    let other_faculty = college.create_user("faculty", "Imran Khan").await;

    other_faculty.delete(&format!("/content/{id}")).await.assert_problem(403, "forbidden");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn deleted_item_leaves_the_list(pool: PgPool) {
    let class = College::new(pool).await.create_class("CS301").await;
    let id = class.create_content("Paging", &[]).await;

    class.faculty.delete(&format!("/content/{id}")).await.assert_status_success();

    assert!(list_titles(&class).await.is_empty());
}
