mod boarding;
mod displays;
mod management;

use axum_test::TestResponse;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{College, ResponseExt, TestUser};

/// A route with one bus and one student.
pub struct Ride {
    pub college: College,
    pub route_id: Uuid,
    pub bus_id: Uuid,
    pub student: TestUser,
}

impl Ride {
    pub async fn new(pool: PgPool) -> Self {
        Self::create_in_college(College::new(pool).await).await
    }

    pub async fn create_in_college(college: College) -> Self {
        let route_id =
            college.admin.post("/routes", json!({"name": "North Loop", "stops": []})).await.get_id();
        let bus_id =
            college.admin.post("/buses", json!({"routeId": route_id, "number": "12"})).await.get_id();
        let student = college.create_user("student", "Asha Rao").await;
        let selection = json!({"studentIds": [student.id]});
        college.admin.post(&format!("/routes/{route_id}/students"), selection).await.assert_status_ok();
        Self { college, route_id, bus_id, student }
    }

    pub async fn get_code(&self) -> String {
        let body = self.college.admin.get(&format!("/buses/{}/qr", self.bus_id)).await.get_body();
        body["code"].as_str().unwrap().to_owned()
    }

    pub async fn scan_current_code(&self) -> TestResponse {
        scan_code(&self.student, &self.get_code().await).await
    }
}

async fn scan_code(student: &TestUser, code: &str) -> TestResponse {
    student.post("/transport/board", json!({"code": code})).await
}
