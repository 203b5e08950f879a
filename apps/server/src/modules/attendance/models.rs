use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// Faculty can save a date through the end of this many days after it.
pub const EDIT_WINDOW_DAYS: u64 = 7;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "attendance_status", rename_all = "snake_case")]
pub enum AttendanceStatus {
    Present,
    Absent,
    Late,
}
