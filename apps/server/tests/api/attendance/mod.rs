mod editable;
mod notices;
mod roster;
mod saving;
mod summary;
mod totals;

use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{Class, College, ResponseExt, TestUser};

const TODAY: &str = "2027-01-11";
const SHEET_PATH: &str = "/attendance/sheet";

#[derive(Clone, Copy)]
struct Sheet<'a> {
    course_id: Uuid,
    section_id: Uuid,
    date: &'a str,
}

impl<'a> Sheet<'a> {
    fn new(class: &Class, date: &'a str) -> Self {
        Self { course_id: class.course_id, section_id: class.section_id, date }
    }

    fn get_path(self) -> String {
        format!("{SHEET_PATH}?courseId={}&sectionId={}&date={}", self.course_id, self.section_id, self.date)
    }

    async fn get_body(self, user: &TestUser) -> Value {
        user.get(&self.get_path()).await.get_body()
    }

    /// The body of a first save.
    fn build_input(self, statuses: &[(Uuid, &str)]) -> Value {
        let records: Vec<_> =
            statuses.iter().map(|(id, status)| json!({"studentId": id, "status": status})).collect();
        json!({
            "courseId": self.course_id, "sectionId": self.section_id, "date": self.date,
            "baseUpdatedAt": null, "records": records,
        })
    }

    /// Saves on top of the current version and returns the sheet.
    async fn save_statuses(self, user: &TestUser, statuses: &[(Uuid, &str)]) -> Value {
        let mut input = self.build_input(statuses);
        input["baseUpdatedAt"] = self.get_body(user).await["updatedAt"].clone();
        user.put(SHEET_PATH, input).await.get_body()
    }
}

/// Records `statuses` for the class's student on consecutive dates from 1 December 2026.
async fn save_history(college: &College, class: &Class, statuses: &[&str]) {
    for (index, status) in statuses.iter().enumerate() {
        let date = format!("2026-12-{:02}", index + 1);
        Sheet::new(class, &date).save_statuses(&college.admin, &[(class.student.id, status)]).await;
    }
}

/// Adds a second section to the class's course, with the class's student as a member.
async fn create_lab_section(college: &College, class: &Class) -> Uuid {
    let section_id = college.create_section("Lab").await;
    college.add_membership(&class.student, section_id, false, "(,)").await;
    sqlx::query("INSERT INTO course_sections (tenant_id, course_id, section_id) VALUES ($1, $2, $3)")
        .bind(college.id)
        .bind(class.course_id)
        .bind(section_id)
        .execute(&college.app.pool)
        .await
        .unwrap();
    section_id
}

async fn execute_sql(college: &College, statement: &'static str, id: Uuid) {
    sqlx::query(statement).bind(id).execute(&college.app.pool).await.unwrap();
}

fn get_values(items: &Value, field: &str) -> Value {
    items.as_array().unwrap().iter().map(|item| item[field].clone()).collect()
}
