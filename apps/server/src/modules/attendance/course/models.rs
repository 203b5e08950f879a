use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CourseAttendanceOverview {
    pub course_code: String,
    pub course_title: String,
    /// The course's sections, and former ones that have records; by name.
    pub sections: Vec<CourseSectionAttendance>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CourseSectionAttendance {
    pub section_id: Uuid,
    pub section_name: String,
    pub marked_date_count: i64,
    #[schema(required)]
    pub percentage: Option<f64>,
    pub is_below_minimum: bool,
}

/// A student's totals for the whole course, whichever sections they attended it with.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CourseStudentAttendance {
    pub student_id: Uuid,
    pub name: String,
    #[schema(required)]
    pub roll_number: Option<String>,
    pub attended_count: i32,
    pub total_count: i32,
    #[schema(required)]
    pub percentage: Option<f64>,
    pub is_below_minimum: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MarkedDate {
    pub date: NaiveDate,
    pub attended_count: i32,
    pub total_count: i32,
    #[schema(required)]
    pub percentage: Option<f64>,
    pub is_below_minimum: bool,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct CourseSectionQuery {
    pub section_id: Uuid,
}
