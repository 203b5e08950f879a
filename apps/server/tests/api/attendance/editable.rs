use serde_json::json;
use sqlx::PgPool;

use super::{Sheet, TODAY, create_lab_section, get_values};
use crate::support::{College, ResponseExt};

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn holds_only_the_callers_classes(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;
    college.create_class("MA201").await;

    let body = class.faculty.get("/attendance/editable").await.get_body();

    assert_eq!(get_values(&body["classes"], "courseCode"), json!(["CS301"]));
    assert_eq!(get_values(&body["students"], "id"), json!([class.student.id]));
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn student_of_two_sections_is_sent_once(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;
    create_lab_section(&college, &class).await;

    let body = class.faculty.get("/attendance/editable").await.get_body();

    assert_eq!(get_values(&body["memberGroups"], "studentIndexes"), json!([[0], [0]]));
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn holds_the_records_of_the_edit_window(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;
    for date in ["2027-01-03", "2027-01-04"] {
        Sheet::new(&class, date).save_statuses(&college.admin, &[(class.student.id, "late")]).await;
    }

    let body = class.faculty.get("/attendance/editable").await.get_body();

    assert_eq!(get_values(&body["recordGroups"], "date"), json!(["2027-01-04"]));
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn version_is_the_same_text_as_the_sheets(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;
    let sheet = Sheet::new(&class, TODAY).save_statuses(&class.faculty, &[(class.student.id, "late")]).await;

    let body = class.faculty.get("/attendance/editable").await.get_body();

    assert_eq!(body["recordGroups"][0]["updatedAt"], sheet["updatedAt"]);
}
