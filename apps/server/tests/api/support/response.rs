use axum_test::TestResponse;
use serde_json::Value;
use uuid::Uuid;

pub trait ResponseExt {
    /// The JSON body of a response that must have succeeded.
    fn get_body(&self) -> Value;
    /// The `id` of a response that must have succeeded.
    fn get_id(&self) -> Uuid;
    /// The `items` of a list response.
    fn get_items(&self) -> Vec<Value>;
    /// Asserts the error's status and code, and returns the problem document.
    fn assert_problem(&self, expected_status: u16, expected_code: &str) -> Value;
}

impl ResponseExt for TestResponse {
    #[track_caller]
    fn get_body(&self) -> Value {
        self.assert_status_success();
        self.json()
    }

    #[track_caller]
    fn get_id(&self) -> Uuid {
        self.get_body()["id"].as_str().unwrap().parse().unwrap()
    }

    #[track_caller]
    fn get_items(&self) -> Vec<Value> {
        self.get_body()["items"].as_array().unwrap().clone()
    }

    #[track_caller]
    fn assert_problem(&self, expected_status: u16, expected_code: &str) -> Value {
        assert_eq!(self.status_code().as_u16(), expected_status, "{}", self.text());
        self.assert_header("content-type", "application/problem+json");
        let problem: Value = self.json();
        assert_eq!(problem["code"], expected_code, "{problem}");
        problem
    }
}
