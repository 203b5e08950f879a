//! One course's attendance as a table of students by dates.

use std::collections::{BTreeSet, HashMap};

use axum::extract::State;
use chrono::NaiveDate;
use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::scope::{ReportFilter, ReportScope, resolve_scope};
use crate::error::{ApiError, ApiResult};
use crate::http::extract::{Json, Query};
use crate::http::xlsx::{Table, XLSX_CONTENT_TYPE, XlsxFile, build_xlsx, cells};
use crate::modules::attendance::models::AttendanceStatus;
use crate::modules::auth::current_user::{CurrentUser, Staff};
use crate::state::AppState;

const MAX_RECORD_COUNT: i64 = 100_000;

#[derive(Serialize, ToSchema)]
pub struct Register {
    /// The dates on which any of the students has a record, earliest first.
    dates: Vec<NaiveDate>,
    /// In roll-number order.
    students: Vec<RegisterRow>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RegisterRow {
    student_id: Uuid,
    name: String,
    #[schema(required)]
    roll_number: Option<String>,
    /// One per date, in the same order; null without a record.
    statuses: Vec<Option<AttendanceStatus>>,
    attended_count: i64,
    total_count: i64,
    percentage: f64,
    is_below_minimum: bool,
}

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_register)).routes(routes!(export_register))
}

/// Get a course's attendance by student and date. `courseId` is required.
#[utoipa::path(
    get, path = "/reports/register", tag = "reports", params(ReportFilter),
    responses((status = OK, body = Register)),
)]
async fn get_register(
    State(state): State<AppState>,
    user: Staff,
    Query(filter): Query<ReportFilter>,
) -> ApiResult<Json<Register>> {
    load_register(&state.pool, &user, &filter).await.map(Json)
}

/// Export a course's attendance by student and date. `courseId` is required.
#[utoipa::path(
    get, path = "/reports/register/export", tag = "reports", params(ReportFilter),
    responses((status = OK, body = XlsxFile, content_type = XLSX_CONTENT_TYPE)),
)]
async fn export_register(
    State(state): State<AppState>,
    user: Staff,
    Query(filter): Query<ReportFilter>,
) -> ApiResult<XlsxFile> {
    let register = load_register(&state.pool, &user, &filter).await?;
    let mut header = cells!["Student", "Roll number", "Attended", "Classes", "Attendance %"];
    header.extend(register.dates.into_iter().map(Into::into));
    let rows = register.students.into_iter().map(|student| {
        let mut row = cells![
            student.name,
            student.roll_number,
            student.attended_count,
            student.total_count,
            student.percentage
        ];
        row.extend(student.statuses.into_iter().map(|status| status.map(get_status_letter).into()));
        row
    });
    build_xlsx(vec![Table { name: "Register", header, rows: rows.collect() }]).await
}

fn get_status_letter(status: AttendanceStatus) -> &'static str {
    match status {
        AttendanceStatus::Present => "P",
        AttendanceStatus::Absent => "A",
        AttendanceStatus::Late => "L",
    }
}

/// With a section, lists the students who were recorded under it or were its members on a recorded
/// date, each with all their records in the course.
async fn load_register(pool: &PgPool, user: &CurrentUser, filter: &ReportFilter) -> ApiResult<Register> {
    if filter.course_id.is_none() {
        return Err(ApiError::invalid_field("courseId", "Choose a course.", "courseId is required"));
    }
    let scope = resolve_scope(pool, user, filter).await?;
    check_record_count(pool, user, &scope).await?;
    let rows = sqlx::query!(
        r#"SELECT u.id, u.name, u.roll_number, attended_count AS "attended_count!", total_count AS "total_count!",
                  get_attendance_percentage(attended_count, total_count) AS "percentage!",
                  is_below_minimum(attended_count, total_count, $6) AS "is_below_minimum!",
                  dates AS "dates!", statuses AS "statuses!: Vec<AttendanceStatus>"
           FROM (
               SELECT student_id, array_agg(date) AS dates, array_agg(status) AS statuses,
                      count(*) FILTER (WHERE status <> 'absent') AS attended_count, count(*) AS total_count,
                      bool_or(section_id = $3) AS is_recorded_in_section
               FROM attendance_records
               WHERE tenant_id = $1 AND course_id = ANY($2) AND date BETWEEN $4 AND $5
               GROUP BY student_id
           ) r
           JOIN users u ON u.id = r.student_id
           WHERE $3 IS NULL OR is_recorded_in_section OR EXISTS (
               SELECT FROM section_memberships m
               WHERE m.student_id = u.id AND m.section_id = $3 AND m.period @> ANY(dates)
           )
           ORDER BY u.roll_number, u.name, u.id"#,
        user.tenant_id,
        &scope.course_ids,
        scope.section_id,
        scope.from,
        scope.to,
        user.attendance_minimum,
    )
    .fetch_all(pool)
    .await?;

    let dates: BTreeSet<NaiveDate> = rows.iter().flat_map(|row| row.dates.iter().copied()).collect();
    let students = rows.into_iter().map(|row| {
        let statuses_by_date: HashMap<_, _> = row.dates.into_iter().zip(row.statuses).collect();
        RegisterRow {
            student_id: row.id,
            name: row.name,
            roll_number: row.roll_number,
            statuses: dates.iter().map(|date| statuses_by_date.get(date).copied()).collect(),
            attended_count: row.attended_count,
            total_count: row.total_count,
            percentage: row.percentage,
            is_below_minimum: row.is_below_minimum,
        }
    });
    Ok(Register { students: students.collect(), dates: dates.into_iter().collect() })
}

async fn check_record_count(pool: &PgPool, user: &CurrentUser, scope: &ReportScope) -> ApiResult<()> {
    let record_count = sqlx::query_scalar!(
        r#"SELECT coalesce(sum(total_count), 0) AS "record_count!" FROM list_report_sheets($1, $2, $3, $4, $5)"#,
        user.tenant_id,
        &scope.course_ids,
        scope.section_id,
        scope.from,
        scope.to,
    )
    .fetch_one(pool)
    .await?;
    if record_count > MAX_RECORD_COUNT {
        let title = "This register is too large. Choose a section or fewer dates.";
        let detail = format!("the filter matches {record_count} records; the limit is {MAX_RECORD_COUNT}");
        return Err(ApiError::invalid_field("from", title, detail));
    }
    Ok(())
}
