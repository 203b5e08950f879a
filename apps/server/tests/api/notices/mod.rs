mod announcements;
mod listing;
mod reminders;
mod socket;

use axum_test::TestRequest;
use serde_json::{Value, json};

use crate::support::College;

fn send_announcement(college: &College, title: &str, audience: Value) -> TestRequest {
    college.admin.post("/announcements", json!({"title": title, "body": "Details.", "audience": audience}))
}

async fn announce_to_everyone(college: &College, title: &str) {
    send_announcement(college, title, json!({"type": "everyone"})).await.assert_status_success();
}
