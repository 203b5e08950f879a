use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use serde_with::formats::CommaSeparator;
use serde_with::{StringWithSeparator, serde_as};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::modules::attendance::models::AttendanceStatus;
use crate::values::{IdList, LocalDate, Note};

/// The attendance of one course on one date, for a section or for a combined lecture's sections.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AttendanceSheet {
    pub course_code: String,
    pub course_title: String,
    pub section_names: Vec<String>,
    /// The last date on which the caller can save the sheet; null for admins.
    #[schema(required)]
    pub editable_until: Option<NaiveDate>,
    /// Whether the sheet was saved, or other sheets have recorded all of its students.
    pub is_marked: bool,
    /// The latest change to any of the records; null while there is none.
    #[schema(required)]
    pub updated_at: Option<DateTime<Utc>>,
    pub records: Vec<SheetRecord>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SheetRecord {
    pub student_id: Uuid,
    pub name: String,
    #[schema(required)]
    pub roll_number: Option<String>,
    pub status: AttendanceStatus,
    #[schema(required)]
    pub note: Option<String>,
    /// False when the student has no record, and `status` is the default.
    pub is_saved: bool,
}

#[serde_as]
#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct SheetQuery {
    pub course_id: Uuid,
    pub section_id: Uuid,
    /// The other sections of a combined lecture, separated by commas.
    #[serde_as(as = "StringWithSeparator<CommaSeparator, Uuid>")]
    #[serde(default)]
    #[param(value_type = Option<String>)]
    pub additional_section_ids: Vec<Uuid>,
    #[param(inline)]
    pub date: LocalDate,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SheetInput {
    pub course_id: Uuid,
    pub section_id: Uuid,
    /// The other sections of a combined lecture.
    pub additional_section_ids: Option<IdList>,
    pub date: LocalDate,
    /// Null for a sheet that had no records when the client last saw it.
    #[schema(required)]
    pub base_updated_at: Option<DateTime<Utc>>,
    /// Students who are left out keep what they have.
    pub records: Vec<SheetRecordInput>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SheetRecordInput {
    pub student_id: Uuid,
    pub status: AttendanceStatus,
    /// Omit to keep the saved note. Null or empty text removes it.
    #[serde(default, with = "serde_with::rust::double_option")]
    pub note: Option<Option<Note>>,
    /// What the client's earlier save of another sheet leaves in this record. A record that holds
    /// these values is no conflict, although it is newer than `baseUpdatedAt`.
    pub base: Option<SheetRecordBase>,
}

#[derive(Deserialize, ToSchema)]
pub struct SheetRecordBase {
    pub status: AttendanceStatus,
    pub note: Option<Note>,
}

/// Identifies a sheet.
pub struct SheetKey {
    pub course_id: Uuid,
    pub section_ids: Vec<Uuid>,
    pub date: NaiveDate,
}

impl SheetKey {
    pub fn new(course_id: Uuid, section_id: Uuid, additional_section_ids: &[Uuid], date: LocalDate) -> Self {
        let mut section_ids = [&[section_id], additional_section_ids].concat();
        section_ids.sort_unstable();
        section_ids.dedup();
        Self { course_id, section_ids, date: date.0 }
    }
}

pub struct SheetHeader {
    pub course_code: String,
    pub course_title: String,
    pub section_names: Vec<String>,
}

/// A row of the SQL function `list_sheet_rows`.
pub struct SheetRow {
    pub student_id: Uuid,
    pub name: String,
    pub roll_number: Option<String>,
    /// The section under which a new record is saved.
    pub section_id: Uuid,
    pub recorded_section_id: Option<Uuid>,
    pub status: Option<AttendanceStatus>,
    pub note: Option<String>,
    pub updated_at: Option<DateTime<Utc>>,
}

/// A record to insert or update.
pub struct RecordChange {
    pub student_id: Uuid,
    pub section_id: Uuid,
    pub status: AttendanceStatus,
    pub note: Option<String>,
}

pub struct SavedChanges {
    pub updated_at: DateTime<Utc>,
    /// Students who became absent, apart from those in `fallen_below_ids`.
    pub absent_ids: Vec<Uuid>,
    /// Students whose absence took them from the minimum or above to below it.
    pub fallen_below_ids: Vec<Uuid>,
}
