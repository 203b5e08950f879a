use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::modules::attendance::models::AttendanceStatus;

/// Everything needed to build a faculty member's sheets, from `startsOn` onwards, without a
/// connection. Each student is sent once and referred to by index.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EditableAttendance {
    /// The earliest date that can still be saved.
    pub starts_on: NaiveDate,
    pub edit_window_days: u64,
    /// By course code and section name.
    pub classes: Vec<EditableClass>,
    /// In the order in which sheets list them.
    pub students: Vec<RosterStudent>,
    pub member_groups: Vec<MemberGroup>,
    /// Oldest `updatedAt` first.
    pub record_groups: Vec<RecordGroup>,
}

/// One section of a course.
#[derive(Debug, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EditableClass {
    pub course_id: Uuid,
    pub course_code: String,
    pub course_title: String,
    pub section_id: Uuid,
    pub section_name: String,
}

#[derive(Debug, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RosterStudent {
    pub id: Uuid,
    pub name: String,
    #[schema(required)]
    pub roll_number: Option<String>,
}

/// Enabled students who are members of a section on the same dates. A null date is unbounded.
#[derive(Debug, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MemberGroup {
    pub section_id: Uuid,
    #[schema(required)]
    pub starts_on: Option<NaiveDate>,
    #[schema(required)]
    pub ends_on: Option<NaiveDate>,
    pub student_indexes: Vec<u32>,
}

/// Records that differ only in their student.
#[derive(Debug, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RecordGroup {
    pub course_id: Uuid,
    pub section_id: Uuid,
    pub date: NaiveDate,
    pub status: AttendanceStatus,
    #[schema(required)]
    pub note: Option<String>,
    pub updated_at: DateTime<Utc>,
    pub student_indexes: Vec<u32>,
}
