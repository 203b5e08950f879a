use chrono::{DateTime, Utc};
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::modules::assignments::submissions::models::CourseStudent;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MarksTable {
    pub course_code: String,
    pub course_title: String,
    /// Earliest due time first.
    pub assignments: Vec<MarksColumn>,
    /// A student receives only their own row.
    pub students: Vec<MarksRow>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MarksColumn {
    pub id: Uuid,
    pub title: String,
    pub due_at: DateTime<Utc>,
    pub max_marks: i32,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MarksRow {
    #[serde(flatten)]
    pub student: CourseStudent,
    /// One per assignment, in the same order; null without a submission.
    pub cells: Vec<Option<MarksCell>>,
    pub total_marks: Decimal,
    /// The sum of `maxMarks` over this student's graded work.
    pub total_max_marks: i32,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MarksCell {
    /// Null until graded.
    #[schema(required)]
    pub marks: Option<Decimal>,
    pub late: bool,
}
