mod changes;
mod notices;
mod overlap;
mod periods;
mod slots;

use axum_test::TestResponse;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{Class, College, ResponseExt, TestUser};

/// The test clock's date.
const MONDAY: &str = "2027-01-11";
const NEXT_MONDAY: &str = "2027-01-18";

/// A college whose course CS301 has one slot: Monday 09:00–10:00 in B-204.
struct Timetable {
    college: College,
    class: Class,
    slot_id: Uuid,
}

impl Timetable {
    async fn new(pool: PgPool) -> Self {
        let college = College::new(pool).await;
        let class = college.create_class("CS301").await;
        let slot_id = college.admin.post("/timetable", build_slot(&class, json!({}))).await.get_id();
        Self { college, class, slot_id }
    }

    async fn post_slot(&self, class: &Class, overrides: Value) -> TestResponse {
        self.college.admin.post("/timetable", build_slot(class, overrides)).await
    }

    /// Posts a slot of a new course, CS302, which has its own section and faculty member.
    async fn post_other_slot(&self, overrides: Value) -> TestResponse {
        self.post_slot(&self.college.create_class("CS302").await, overrides).await
    }

    async fn patch_slot(&self, changes: Value) -> TestResponse {
        self.college.admin.patch(&format!("/timetable/{}", self.slot_id), changes).await
    }

    async fn change_period(&self, date: &str, overrides: Value) -> TestResponse {
        self.college.admin.put(&get_period_path(self.slot_id, date), overrides).await
    }

    async fn add_faculty(&self, name: &str) -> TestUser {
        let faculty = self.college.create_user("faculty", name).await;
        sqlx::query("INSERT INTO course_faculty (tenant_id, course_id, faculty_id) VALUES ($1, $2, $3)")
            .bind(self.college.id)
            .bind(self.class.course_id)
            .bind(faculty.id)
            .execute(&self.college.app.pool)
            .await
            .unwrap();
        faculty
    }

    /// `period` is a PostgreSQL date range.
    async fn set_term(&self, course_id: Uuid, period: &str) {
        sqlx::query(
            "WITH term AS (
                 INSERT INTO terms (id, tenant_id, name, period) VALUES (gen_random_uuid(), $1, $3, $3::daterange)
                 RETURNING id, period
             )
             UPDATE courses SET term_id = term.id, period = term.period FROM term WHERE courses.id = $2",
        )
        .bind(self.college.id)
        .bind(course_id)
        .bind(period)
        .execute(&self.college.app.pool)
        .await
        .unwrap();
    }
}

/// Monday 09:00–10:00 in B-204, unless `overrides` says otherwise.
fn build_slot(class: &Class, overrides: Value) -> Value {
    let mut slot = json!({
        "courseId": class.course_id, "sectionId": class.section_id, "facultyId": class.faculty.id,
        "day": 1, "start": "09:00", "end": "10:00", "room": "B-204",
    });
    slot.as_object_mut().unwrap().extend(overrides.as_object().unwrap().clone());
    slot
}

fn get_period_path(slot_id: Uuid, date: &str) -> String {
    format!("/timetable/{slot_id}/periods/{date}")
}

async fn list_periods(user: &TestUser, from: &str, to: &str) -> Vec<Value> {
    user.get(&format!("/timetable/periods?from={from}&to={to}")).await.get_items()
}

fn get_values(items: &[Value], field: &str) -> Vec<Value> {
    items.iter().map(|item| item[field].clone()).collect()
}
