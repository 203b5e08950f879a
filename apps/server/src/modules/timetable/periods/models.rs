use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::modules::timetable::slots::models::SlotSection;
use crate::values::{LocalDate, Name, Note, TimeOfDay};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "period_status", rename_all = "snake_case")]
pub enum PeriodStatus {
    /// Held as its slot says.
    Scheduled,
    /// Held with another date, time, room or faculty member.
    Changed,
    /// Not held.
    Cancelled,
    /// Not held on this date, because it was moved to `change.date`.
    Moved,
}

/// A slot's class on one date. `slotId` and `originalDate` identify the class.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Period {
    pub slot_id: Uuid,
    /// The date on which the slot schedules this class.
    pub original_date: NaiveDate,
    pub date: NaiveDate,
    pub start: TimeOfDay,
    pub end: TimeOfDay,
    pub room: String,
    pub course_id: Uuid,
    pub course_code: String,
    pub course_title: String,
    pub faculty_id: Uuid,
    pub faculty_name: String,
    /// More than one for a combined lecture.
    pub sections: Vec<SlotSection>,
    pub status: PeriodStatus,
    /// Null while the status is `scheduled`.
    #[schema(required)]
    pub change: Option<PeriodChange>,
    pub updated_at: DateTime<Utc>,
}

/// When a changed class takes place, and what its slot says.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PeriodChange {
    pub date: NaiveDate,
    pub start: TimeOfDay,
    pub end: TimeOfDay,
    pub original_start: TimeOfDay,
    pub original_end: TimeOfDay,
    pub original_room: String,
    pub original_faculty_id: Uuid,
    pub original_faculty_name: String,
    #[schema(required)]
    pub note: Option<String>,
}

/// How one class differs from its slot. An absent field takes the slot's value, so an empty body
/// undoes the change.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PeriodOverrides {
    pub base_updated_at: Option<DateTime<Utc>>,
    /// When true, only `note` may be given besides.
    #[serde(default)]
    pub cancelled: bool,
    pub date: Option<LocalDate>,
    pub start: Option<TimeOfDay>,
    pub end: Option<TimeOfDay>,
    pub room: Option<Name>,
    /// One of the course's faculty.
    pub faculty_id: Option<Uuid>,
    /// The reason, which students see.
    pub note: Option<Note>,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct PeriodRange {
    /// The first date.
    #[param(inline)]
    pub from: LocalDate,
    /// The last date. The range holds at most 42 days.
    #[param(inline)]
    pub to: LocalDate,
}
