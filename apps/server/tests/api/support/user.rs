use axum::http::Method;
use axum_test::TestRequest;
use serde_json::Value;
use uuid::Uuid;

use super::TestApp;

/// A signed-in user. The request methods are named after their HTTP methods.
#[derive(Clone)]
pub struct TestUser {
    pub id: Uuid,
    pub email: String,
    pub(super) auth_uid: Uuid,
    pub(super) session_id: Uuid,
    pub(super) app: TestApp,
}

impl TestUser {
    /// Signed at the test clock's current time, so that it is valid however far the clock has moved.
    pub fn get_access_token(&self) -> String {
        let state = &self.app.state;
        state.token_keys.sign_access_token(self.auth_uid, self.session_id, state.clock.now()).unwrap()
    }

    pub fn build_request(&self, method: Method, path: &str) -> TestRequest {
        self.app.server.method(method, path).authorization_bearer(self.get_access_token())
    }

    pub fn get(&self, path: &str) -> TestRequest {
        self.build_request(Method::GET, path)
    }

    pub fn post(&self, path: &str, body: Value) -> TestRequest {
        self.build_request(Method::POST, path).json(&body)
    }

    pub fn put(&self, path: &str, body: Value) -> TestRequest {
        self.build_request(Method::PUT, path).json(&body)
    }

    pub fn patch(&self, path: &str, body: Value) -> TestRequest {
        self.build_request(Method::PATCH, path).json(&body)
    }

    pub fn delete(&self, path: &str) -> TestRequest {
        self.build_request(Method::DELETE, path)
    }
}
