use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::modules::attendance::models::AttendanceStatus;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AttendanceSummary {
    pub student_name: String,
    #[schema(required)]
    pub roll_number: Option<String>,
    /// The tenant's minimum, in percent.
    pub minimum: i32,
    /// The sum over the current courses.
    pub overall: OverallAttendance,
    /// Current courses, then past ones that have records; each group by code.
    pub items: Vec<CourseAttendance>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OverallAttendance {
    pub attended_count: i64,
    pub total_count: i64,
    #[schema(required)]
    pub percentage: Option<f64>,
    pub is_below_minimum: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CourseAttendance {
    pub course_id: Uuid,
    pub course_code: String,
    pub course_title: String,
    /// Whether the student takes the course today.
    pub is_current: bool,
    /// Present or late.
    pub attended_count: i64,
    pub total_count: i64,
    /// Null without records.
    #[schema(required)]
    pub percentage: Option<f64>,
    pub is_below_minimum: bool,
    /// Classes to attend in a row to reach the minimum. Null when no number of them reaches it.
    #[schema(required)]
    pub classes_to_attend: Option<i64>,
    /// Classes that can be missed in a row without falling below it. Null when the minimum is 0.
    #[schema(required)]
    pub classes_to_spare: Option<i64>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AttendanceRecord {
    pub id: Uuid,
    pub course_id: Uuid,
    pub course_title: String,
    pub section_id: Uuid,
    pub date: NaiveDate,
    pub status: AttendanceStatus,
    #[schema(required)]
    pub note: Option<String>,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct StudentQuery {
    /// Required for staff. Faculty see only the courses that they teach.
    pub student_id: Option<Uuid>,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct RecordFilter {
    pub course_id: Option<Uuid>,
}

/// The smallest `n` for which `(attended_count + n) / (total_count + n)` is at least `minimum` percent.
pub fn count_classes_to_attend(attended_count: i64, total_count: i64, minimum: i64) -> Option<i64> {
    let shortfall = minimum * total_count - 100 * attended_count;
    let gain_per_class = 100 - minimum;
    if shortfall <= 0 { Some(0) } else { (shortfall + gain_per_class - 1).checked_div(gain_per_class) }
}

/// The largest `n` for which `attended_count / (total_count + n)` is at least `minimum` percent, or 0.
pub fn count_classes_to_spare(attended_count: i64, total_count: i64, minimum: i64) -> Option<i64> {
    (100 * attended_count).checked_div(minimum).map(|largest_total| (largest_total - total_count).max(0))
}
