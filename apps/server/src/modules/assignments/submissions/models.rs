use chrono::{DateTime, Utc};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::modules::attachments::models::AttachmentIds;
use crate::values::LongText;

#[derive(Clone, Copy, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum SubmissionStatus {
    Submitted,
    Graded,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Submission {
    pub id: Uuid,
    pub assignment_id: Uuid,
    pub student_id: Uuid,
    pub text: String,
    pub attachment_ids: Vec<Uuid>,
    /// When the server received it.
    pub submitted_at: DateTime<Utc>,
    pub late: bool,
    #[schema(required)]
    pub marks: Option<Decimal>,
    #[schema(required)]
    pub feedback: Option<String>,
    pub status: SubmissionStatus,
    pub updated_at: DateTime<Utc>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewSubmission {
    /// Used for a first submission; a resubmission keeps its id.
    pub id: Option<Uuid>,
    /// Null if the client saw no submission. Omit it to replace whichever version the server holds.
    #[serde(default, with = "serde_with::rust::double_option")]
    pub base_updated_at: Option<Option<DateTime<Utc>>>,
    pub assignment_id: Uuid,
    pub text: LongText,
    #[serde(default)]
    pub attachment_ids: AttachmentIds,
    /// Required to replace on-time work after the due time.
    pub confirm_late: Option<bool>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Grade {
    pub base_updated_at: Option<DateTime<Utc>>,
    /// From 0 to the assignment's `maxMarks`, with up to two decimals.
    pub marks: Decimal,
    pub feedback: Option<LongText>,
}

/// A student who takes the course or has submitted work in it.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CourseStudent {
    pub student_id: Uuid,
    pub name: String,
    #[schema(required)]
    pub roll_number: Option<String>,
    /// Null for a student who has left the course.
    #[schema(required)]
    pub section_id: Option<Uuid>,
    #[schema(required)]
    pub section_name: Option<String>,
}

#[derive(Serialize, ToSchema)]
pub struct SubmissionRosterEntry {
    #[serde(flatten)]
    pub student: CourseStudent,
    #[schema(required)]
    pub submission: Option<Submission>,
}
