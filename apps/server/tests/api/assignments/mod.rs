mod editing;
mod grading;
mod submitting;

use axum_test::TestResponse;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{Class, College};

const AFTER_DUE_TIME: &str = "2027-01-13T00:00:00+05:30";

async fn create_assignment_fixture(pool: PgPool) -> (College, Class, Uuid) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;
    let assignment_id = class.create_assignment().await;
    (college, class, assignment_id)
}

async fn put_grade(class: &Class, submission: &Value, marks: f64) -> TestResponse {
    let path = format!("/submissions/{}/grade", submission["id"].as_str().unwrap());
    class
        .faculty
        .put(&path, json!({"marks": marks, "feedback": "Good", "baseUpdatedAt": submission["updatedAt"]}))
        .await
}
