mod access;
mod attendance;
mod exports;
mod others;
mod unmarked;

use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{Class, College, ResponseExt, TestUser};

async fn create_class(pool: PgPool) -> (College, Class) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;
    (college, class)
}

/// Saves the sheet of the class's section as the admin, with `status` for `student`.
async fn mark_student(college: &College, class: &Class, student: &TestUser, date: &str, status: &str) {
    let (course_id, section_id) = (class.course_id, class.section_id);
    let path = format!("/attendance/sheet?courseId={course_id}&sectionId={section_id}&date={date}");
    let saved = college.admin.get(&path).await.get_body();
    let sheet = json!({
        "courseId": course_id, "sectionId": section_id, "date": date, "baseUpdatedAt": saved["updatedAt"],
        "records": [{"studentId": student.id, "status": status}],
    });
    college.admin.put("/attendance/sheet", sheet).await.assert_status_success();
}

/// `marks` holds dates with the status of the class's student.
async fn mark_dates(college: &College, class: &Class, marks: &[(&str, &str)]) {
    for (date, status) in marks {
        mark_student(college, class, &class.student, date, status).await;
    }
}

/// Moves the class's course into a new term from July to December 2026.
async fn move_to_past_term(college: &College, class: &Class) -> Uuid {
    let term = json!({"name": "Autumn", "startsOn": "2026-07-01", "endsOn": "2026-12-20"});
    let term_id = college.admin.post("/terms", term).await.get_id();
    let path = format!("/courses/{}", class.course_id);
    college.admin.patch(&path, json!({"termId": term_id})).await.assert_status_success();
    term_id
}

async fn grade_submission(class: &Class, marks: f64) {
    let submission = class.student.submit_work(class.create_assignment().await, &[]).await;
    let grade = json!({"marks": marks, "feedback": "", "baseUpdatedAt": submission["updatedAt"]});
    let path = format!("/submissions/{}/grade", submission["id"].as_str().unwrap());
    class.faculty.put(&path, grade).await.assert_status_success();
}

async fn get_report(user: &TestUser, path: &str) -> Value {
    user.get(&format!("/reports/{path}")).await.get_body()
}

/// One array per item of `items`, holding its values of `fields`.
fn select_fields(items: &Value, fields: &[&str]) -> Value {
    let select = |item: &Value| fields.iter().map(|field| item[field].clone()).collect::<Value>();
    items.as_array().unwrap().iter().map(select).collect()
}
