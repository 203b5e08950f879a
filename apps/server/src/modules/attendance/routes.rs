use axum::extract::State;
use axum::http::StatusCode;
use axum::response::Response;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::course::models::{
    CourseAttendanceOverview, CourseSectionQuery, CourseStudentAttendance, MarkedDate,
};
use super::editable::models::EditableAttendance;
use super::sheet::models::{AttendanceSheet, SheetInput, SheetKey, SheetQuery};
use super::summary::models::{AttendanceRecord, AttendanceSummary, RecordFilter, StudentQuery};
use super::{course, editable, sheet, summary};
use crate::error::ApiResult;
use crate::http::extract::{Json, Path, Query};
use crate::http::page::{Page, PageQuery};
use crate::http::write::WriteRequest;
use crate::modules::auth::current_user::{CurrentUser, Staff};
use crate::modules::courses::access::require_course_staff;
use crate::state::AppState;

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_attendance_sheet, save_attendance_sheet))
        .routes(routes!(get_editable_attendance))
        .routes(routes!(get_attendance_summary))
        .routes(routes!(list_attendance_records))
        .routes(routes!(get_course_attendance))
        .routes(routes!(list_course_attendance_students))
        .routes(routes!(list_course_attendance_dates))
}

/// Get a sheet. Students without a record show as present.
#[utoipa::path(
    get, path = "/attendance/sheet", tag = "attendance",
    params(SheetQuery),
    responses((status = OK, body = AttendanceSheet)),
)]
async fn get_attendance_sheet(
    State(state): State<AppState>,
    user: Staff,
    Query(query): Query<SheetQuery>,
) -> ApiResult<Json<AttendanceSheet>> {
    let key = SheetKey::new(query.course_id, query.section_id, &query.additional_section_ids, query.date);
    let mut connection = state.pool.acquire().await?;
    sheet::service::get_sheet(&mut connection, &user, &key).await.map(Json)
}

/// Save a sheet, all or nothing.
#[utoipa::path(
    put, path = "/attendance/sheet", tag = "attendance",
    request_body = SheetInput,
    responses((status = OK, body = AttendanceSheet)),
)]
async fn save_attendance_sheet(
    user: Staff,
    write: WriteRequest,
    Json(input): Json<SheetInput>,
) -> ApiResult<Response> {
    let mut transaction = write.begin_transaction(&user).await?;
    let sheet = sheet::service::save_sheet(&mut transaction, &user, &input).await?;
    transaction.commit_json(StatusCode::OK, &sheet).await
}

/// Get the rosters and still-editable records of the courses that the caller teaches.
#[utoipa::path(
    get, path = "/attendance/editable", tag = "attendance",
    responses((status = OK, body = EditableAttendance)),
)]
async fn get_editable_attendance(
    State(state): State<AppState>,
    user: Staff,
) -> ApiResult<Json<EditableAttendance>> {
    editable::repository::get_editable_attendance(&state.pool, &user).await.map(Json)
}

/// Get a student's attendance by course.
#[utoipa::path(
    get, path = "/attendance/summary", tag = "attendance",
    params(StudentQuery),
    responses((status = OK, body = AttendanceSummary)),
)]
async fn get_attendance_summary(
    State(state): State<AppState>,
    user: CurrentUser,
    Query(query): Query<StudentQuery>,
) -> ApiResult<Json<AttendanceSummary>> {
    let student_id = summary::repository::resolve_student_id(&state.pool, &user, query.student_id).await?;
    summary::repository::get_attendance_summary(&state.pool, &user, student_id).await.map(Json)
}

/// List a student's records, newest first.
#[utoipa::path(
    get, path = "/attendance/records", tag = "attendance",
    params(StudentQuery, RecordFilter, PageQuery),
    responses((status = OK, body = Page<AttendanceRecord>)),
)]
async fn list_attendance_records(
    State(state): State<AppState>,
    user: CurrentUser,
    Query(query): Query<StudentQuery>,
    Query(filter): Query<RecordFilter>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<AttendanceRecord>>> {
    let student_id = summary::repository::resolve_student_id(&state.pool, &user, query.student_id).await?;
    if let Some(course_id) = filter.course_id {
        summary::repository::require_tenant_course(&state.pool, &user, course_id).await?;
    }
    summary::repository::list_student_records(&state.pool, &user, student_id, filter.course_id, &page)
        .await
        .map(Json)
}

/// Get a course's attendance by section.
#[utoipa::path(
    get, path = "/courses/{id}/attendance", tag = "attendance",
    params(("id" = Uuid, Path)),
    responses((status = OK, body = CourseAttendanceOverview)),
)]
async fn get_course_attendance(
    State(state): State<AppState>,
    user: Staff,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<CourseAttendanceOverview>> {
    let label = require_course_staff(&state.pool, &user, id).await?;
    let sections = course::repository::list_section_totals(&state.pool, &user, id).await?;
    Ok(Json(CourseAttendanceOverview { course_code: label.code, course_title: label.title, sections }))
}

/// List the attendance of each student of one of a course's sections.
#[utoipa::path(
    get, path = "/courses/{id}/attendance/students", tag = "attendance",
    params(("id" = Uuid, Path), CourseSectionQuery),
    responses((status = OK, body = Page<CourseStudentAttendance>)),
)]
async fn list_course_attendance_students(
    State(state): State<AppState>,
    user: Staff,
    Path(id): Path<Uuid>,
    Query(query): Query<CourseSectionQuery>,
) -> ApiResult<Json<Page<CourseStudentAttendance>>> {
    require_course_staff(&state.pool, &user, id).await?;
    course::repository::require_tenant_section(&state.pool, &user, query.section_id).await?;
    let students = course::repository::list_student_totals(&state.pool, &user, id, query.section_id).await?;
    Ok(Json(students.into()))
}

/// List the dates on which one of a course's sections was marked, newest first.
#[utoipa::path(
    get, path = "/courses/{id}/attendance/dates", tag = "attendance",
    params(("id" = Uuid, Path), CourseSectionQuery, PageQuery),
    responses((status = OK, body = Page<MarkedDate>)),
)]
async fn list_course_attendance_dates(
    State(state): State<AppState>,
    user: Staff,
    Path(id): Path<Uuid>,
    Query(query): Query<CourseSectionQuery>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<MarkedDate>>> {
    require_course_staff(&state.pool, &user, id).await?;
    course::repository::require_tenant_section(&state.pool, &user, query.section_id).await?;
    course::repository::list_marked_dates(&state.pool, &user, id, query.section_id, &page).await.map(Json)
}
