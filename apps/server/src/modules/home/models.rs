use chrono::{DateTime, NaiveDate, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::modules::attendance::summary::models::CourseAttendance;
use crate::modules::timetable::periods::models::Period;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Home {
    /// Today in the tenant's time zone.
    pub date: NaiveDate,
    pub unread_notice_count: i64,
    #[serde(flatten)]
    pub content: HomeContent,
}

#[derive(Serialize, ToSchema)]
#[serde(tag = "role", rename_all = "snake_case")]
pub enum HomeContent {
    Student(StudentHome),
    Faculty(FacultyHome),
    Admin(AdminHome),
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StudentHome {
    pub periods: Vec<Period>,
    /// The current courses.
    pub attendance: Vec<CourseAttendance>,
    /// Up to 5 without a submission, earliest first, from 7 days overdue onwards.
    pub due_assignments: Vec<DueAssignment>,
    /// Up to 3, latest first.
    pub latest_content: Vec<ContentHeadline>,
    /// Null for a student who is not assigned to a route.
    #[schema(required)]
    pub transport: Option<TransportStatus>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DueAssignment {
    pub id: Uuid,
    pub course_id: Uuid,
    pub course_code: String,
    pub title: String,
    pub due_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ContentHeadline {
    pub id: Uuid,
    pub course_id: Uuid,
    pub course_code: String,
    pub title: String,
    pub created_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TransportStatus {
    pub route_name: String,
    /// The student's latest boarding, on whichever day.
    #[schema(required)]
    pub boarded_at: Option<DateTime<Utc>>,
    #[schema(required)]
    pub bus_number: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FacultyHome {
    pub periods: Vec<Period>,
    /// Assignments with submissions to grade, earliest due time first.
    pub pending_grading: Vec<PendingGrading>,
    /// Classes of earlier days that can still be marked, oldest first.
    pub unmarked_classes: Vec<MarkableClass>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PendingGrading {
    pub assignment_id: Uuid,
    pub course_code: String,
    pub title: String,
    pub submitted_count: i64,
    pub graded_count: i64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MarkableClass {
    pub course_id: Uuid,
    pub course_title: String,
    pub section_ids: Vec<Uuid>,
    pub section_names: Vec<String>,
    pub date: NaiveDate,
    /// The last day on which faculty can save it.
    pub editable_until: NaiveDate,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AdminHome {
    pub counts: RecordCounts,
    /// The last 10 days with attendance within the past 60, oldest first.
    pub attendance_days: Vec<AttendanceDay>,
    /// Over `attendanceDays`; null without any.
    #[schema(required)]
    pub attendance_percentage: Option<f64>,
    pub shortage: ShortageCounts,
    /// Classes of the 7 days before today that have no attendance.
    pub unmarked_class_count: i64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RecordCounts {
    pub student_count: i64,
    pub faculty_count: i64,
    /// Courses that have not ended.
    pub course_count: i64,
    pub section_count: i64,
    pub route_count: i64,
    pub has_slots: bool,
}

#[derive(Serialize, ToSchema)]
pub struct AttendanceDay {
    pub date: NaiveDate,
    pub percentage: f64,
}

/// Enabled students below the minimum in a running course, and the courses concerned.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ShortageCounts {
    pub student_count: i64,
    pub course_count: i64,
}
