mod passwords;
mod sessions;
mod sign_in;
mod throttling;

use axum_test::TestRequest;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{College, ResponseExt};

pub const EMAIL: &str = "asha@college.example";
pub const PASSWORD: &str = "correct horse battery";

/// The steps of an account's life, for the student with `EMAIL`.
impl College {
    pub async fn add_invited_student(&self) -> Uuid {
        self.admin
            .post("/users", json!({"role": "student", "name": "Asha Rao", "email": EMAIL}))
            .await
            .get_id()
    }

    pub async fn issue_setup_code(&self, user_id: Uuid) -> String {
        let body = self.admin.post(&format!("/users/{user_id}/setup-code"), json!({})).await.get_body();
        body["setupCode"].as_str().unwrap().to_owned()
    }

    pub fn set_password(&self, setup_code: &str, password: &str) -> TestRequest {
        let body =
            json!({"tenantId": self.id, "email": EMAIL, "setupCode": setup_code, "password": password});
        self.app.server.post("/auth/set-password").json(&body)
    }

    /// Returns the student's id and their first session's tokens.
    pub async fn add_student_with_password(&self) -> (Uuid, Value) {
        let id = self.add_invited_student().await;
        let setup_code = self.issue_setup_code(id).await;
        (id, self.set_password(&setup_code, PASSWORD).await.get_body())
    }

    pub fn sign_in(&self, email: &str, password: &str) -> TestRequest {
        self.app
            .server
            .post("/auth/login")
            .json(&json!({"tenantId": self.id, "email": email, "password": password}))
    }

    pub fn refresh_session(&self, tokens: &Value) -> TestRequest {
        self.app.server.post("/auth/refresh").json(&json!({"refreshToken": tokens["refreshToken"]}))
    }

    pub fn get_me(&self, tokens: &Value) -> TestRequest {
        self.app.server.get("/me").authorization_bearer(tokens["accessToken"].as_str().unwrap())
    }

    pub async fn set_disabled(&self, user_id: Uuid, disabled: bool) {
        self.admin
            .patch(&format!("/users/{user_id}"), json!({"disabled": disabled}))
            .await
            .assert_status_ok();
    }
}
