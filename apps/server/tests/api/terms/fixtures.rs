use serde_json::json;
use uuid::Uuid;

use crate::support::{Class, College, ResponseExt};

pub async fn create_term(college: &College, name: &str, starts_on: &str, ends_on: &str) -> Uuid {
    college
        .admin
        .post("/terms", json!({"name": name, "startsOn": starts_on, "endsOn": ends_on}))
        .await
        .get_id()
}

/// A term that includes the test clock's default date.
pub async fn create_spring_term(college: &College) -> Uuid {
    create_term(college, "Spring 2027", "2027-01-04", "2027-05-28").await
}

pub async fn create_autumn_term(college: &College) -> Uuid {
    create_term(college, "Autumn 2027", "2027-07-19", "2027-11-26").await
}

pub async fn set_term(college: &College, course_id: Uuid, term_id: Uuid) {
    college
        .admin
        .patch(&format!("/courses/{course_id}"), json!({"termId": term_id}))
        .await
        .assert_status_ok();
}

/// Monday 09:00 to 10:00 in room B-204.
pub async fn create_slot(college: &College, class: &Class) {
    let slot = json!({
        "courseId": class.course_id, "sectionId": class.section_id, "facultyId": class.faculty.id,
        "day": 1, "start": "09:00", "end": "10:00", "room": "B-204",
    });
    college.admin.post("/timetable", slot).await.assert_status_success();
}

/// A class of `term_id` with the slot of [`create_slot`].
pub async fn create_scheduled_class(college: &College, course_code: &str, term_id: Uuid) -> Class {
    let class = college.create_class(course_code).await;
    set_term(college, class.course_id, term_id).await;
    create_slot(college, &class).await;
    class
}

/// A content item with one photo.
pub async fn insert_content(college: &College, class: &Class) {
    sqlx::query(
        "WITH photo AS (
             INSERT INTO attachments (id, tenant_id, uploaded_by, created_at) VALUES ($4, $1, $3, now())
         ), item AS (
             INSERT INTO content_items (id, tenant_id, course_id, title, body, position, created_by, created_at)
             VALUES ($5, $1, $2, 'Paging', 'Notes', 1, $3, now())
         )
         INSERT INTO content_attachments (tenant_id, content_id, attachment_id, position) VALUES ($1, $5, $4, 1)",
    )
    .bind(college.id)
    .bind(class.course_id)
    .bind(class.faculty.id)
    .bind(Uuid::now_v7())
    .bind(Uuid::now_v7())
    .execute(&college.app.pool)
    .await
    .unwrap();
}

pub async fn count_rows(college: &College, table: &'static str) -> i64 {
    let query = sqlx::AssertSqlSafe(format!("SELECT count(*) FROM {table}"));
    sqlx::query_scalar(query).fetch_one(&college.app.pool).await.unwrap()
}
