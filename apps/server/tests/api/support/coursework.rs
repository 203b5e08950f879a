use serde_json::{Value, json};
use uuid::Uuid;

use super::{Class, College, ResponseExt, TestUser};

impl Class {
    /// Worth 10 marks and due at the end of Tuesday 12 January 2027, the day after the clock's start.
    pub async fn create_assignment(&self) -> Uuid {
        let assignment = json!({
            "courseId": self.course_id,
            "title": "Paging exercises",
            "instructions": "Answer all questions.",
            "dueAt": "2027-01-12T23:59:59.999+05:30",
            "maxMarks": 10,
        });
        self.faculty.post("/assignments", assignment).await.get_id()
    }

    pub async fn create_content(&self, title: &str, attachment_ids: &[Uuid]) -> Uuid {
        let item =
            json!({"courseId": self.course_id, "title": title, "body": "", "attachmentIds": attachment_ids});
        self.faculty.post("/content", item).await.get_id()
    }
}

impl TestUser {
    pub async fn submit_work(&self, assignment_id: Uuid, attachment_ids: &[Uuid]) -> Value {
        let work =
            json!({"assignmentId": assignment_id, "text": "My answer", "attachmentIds": attachment_ids});
        self.post("/submissions", work).await.get_body()
    }
}

impl College {
    /// Sorted alphabetically.
    pub async fn list_notice_titles(&self, user: &TestUser) -> Vec<String> {
        sqlx::query_scalar("SELECT title FROM notices WHERE user_id = $1 ORDER BY title")
            .bind(user.id)
            .fetch_all(&self.app.pool)
            .await
            .unwrap()
    }
}
