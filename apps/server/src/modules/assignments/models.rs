use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::submissions::models::Submission;
use crate::values::{Instant, LongText, Title};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AssignmentRecord {
    pub id: Uuid,
    pub tenant_id: Uuid,
    pub course_id: Uuid,
    pub course_code: String,
    pub course_title: String,
    pub title: String,
    pub instructions: String,
    pub due_at: DateTime<Utc>,
    pub max_marks: i32,
    pub created_by: Uuid,
    pub updated_at: DateTime<Utc>,
}

/// An assignment as the caller sees it.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Assignment {
    #[serde(flatten)]
    pub record: AssignmentRecord,
    /// For a student: their submission, if any.
    #[schema(required)]
    pub submission: Option<Submission>,
    /// For staff.
    #[schema(required)]
    pub progress: Option<GradingProgress>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GradingProgress {
    pub student_count: i64,
    pub submitted_count: i64,
    pub graded_count: i64,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewAssignment {
    pub id: Option<Uuid>,
    pub course_id: Uuid,
    pub title: Title,
    pub instructions: LongText,
    pub due_at: Instant,
    #[schema(minimum = 1, maximum = 1000)]
    pub max_marks: i32,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AssignmentChanges {
    pub base_updated_at: Option<DateTime<Utc>>,
    pub title: Option<Title>,
    pub instructions: Option<LongText>,
    pub due_at: Option<Instant>,
    #[schema(minimum = 1, maximum = 1000)]
    pub max_marks: Option<i32>,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct AssignmentFilter {
    /// One course, past or current. Without it, the caller's current courses.
    pub course_id: Option<Uuid>,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct DeletionConfirmation {
    /// The number of submissions that the admin agreed to delete with the assignment.
    pub submission_count: Option<i64>,
}
