//! Attendance overall, over time, by section and by course, from the totals per sheet.

use axum::extract::State;
use chrono::NaiveDate;
use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::scope::{ReportFilter, ReportScope, resolve_scope};
use crate::error::ApiResult;
use crate::http::extract::{Json, Query};
use crate::http::xlsx::{Cell, Table, XLSX_CONTENT_TYPE, XlsxFile, build_xlsx, cells};
use crate::modules::auth::current_user::{CurrentUser, Staff};
use crate::state::AppState;

const MAX_DAILY_TREND_DAYS: i64 = 14;
const MAX_WEEKLY_TREND_DAYS: i64 = 20 * 7;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AttendanceReport {
    overall: ReportTotals,
    trend_unit: TrendUnit,
    /// Earliest first; intervals without attendance are left out.
    trend: Vec<TrendPoint>,
    sections: Vec<AttendanceGroup>,
    courses: Vec<AttendanceGroup>,
}

#[derive(Clone, Copy, Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReportTotals {
    attended_count: i64,
    total_count: i64,
    /// The number of sheets: one per course, section and date.
    sheet_count: i64,
    #[schema(required)]
    percentage: Option<f64>,
    is_below_minimum: bool,
}

#[derive(Clone, Copy, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum TrendUnit {
    Day,
    Week,
    Month,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TrendPoint {
    starts_on: NaiveDate,
    #[serde(flatten)]
    totals: ReportTotals,
}

/// A section or a course.
#[derive(Serialize, ToSchema)]
pub struct AttendanceGroup {
    id: Uuid,
    name: String,
    /// Null for a section.
    #[schema(required)]
    code: Option<String>,
    #[serde(flatten)]
    totals: ReportTotals,
}

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_attendance_report)).routes(routes!(export_attendance_report))
}

/// Get attendance overall, over time, by section and by course.
#[utoipa::path(
    get, path = "/reports/attendance", tag = "reports", params(ReportFilter),
    responses((status = OK, body = AttendanceReport)),
)]
async fn get_attendance_report(
    State(state): State<AppState>,
    user: Staff,
    Query(filter): Query<ReportFilter>,
) -> ApiResult<Json<AttendanceReport>> {
    load_report(&state.pool, &user, &filter).await.map(Json)
}

/// Export attendance by course, by section and over time.
#[utoipa::path(
    get, path = "/reports/attendance/export", tag = "reports", params(ReportFilter),
    responses((status = OK, body = XlsxFile, content_type = XLSX_CONTENT_TYPE)),
)]
async fn export_attendance_report(
    State(state): State<AppState>,
    user: Staff,
    Query(filter): Query<ReportFilter>,
) -> ApiResult<XlsxFile> {
    let report = load_report(&state.pool, &user, &filter).await?;
    let trend_heading = match report.trend_unit {
        TrendUnit::Day => "Date",
        TrendUnit::Week => "Week from",
        TrendUnit::Month => "Month from",
    };
    let courses = report.courses.into_iter().map(|course| (cells![course.code, course.name], course.totals));
    let sections = report.sections.into_iter().map(|section| (cells![section.name], section.totals));
    let trend = report.trend.into_iter().map(|point| (cells![point.starts_on], point.totals));
    build_xlsx(vec![
        build_table("Courses", cells!["Code", "Course"], courses),
        build_table("Sections", cells!["Section"], sections),
        build_table("Trend", cells![trend_heading], trend),
    ])
    .await
}

/// Appends the totals' columns to `header` and to the leading cells of each of `groups`.
fn build_table(
    name: &'static str,
    mut header: Vec<Cell>,
    groups: impl Iterator<Item = (Vec<Cell>, ReportTotals)>,
) -> Table {
    header.extend(cells!["Classes", "Attended", "Records", "Attendance %"]);
    let rows = groups.map(|(mut row, totals)| {
        row.extend(cells![totals.sheet_count, totals.attended_count, totals.total_count, totals.percentage]);
        row
    });
    Table { name, header, rows: rows.collect() }
}

async fn load_report(
    pool: &PgPool,
    user: &CurrentUser,
    filter: &ReportFilter,
) -> ApiResult<AttendanceReport> {
    let scope = resolve_scope(pool, user, filter).await?;
    let trend_unit = choose_trend_unit(pool, user, &scope).await?;
    let rows = sqlx::query!(
        r#"SELECT t.starts_on AS "starts_on?", s.id AS "section_id?", c.id AS "course_id?", c.code AS "code?",
                  coalesce(s.name, c.title, '') AS "name!", sheet_count AS "sheet_count!",
                  coalesce(attended_count, 0) AS "attended_count!", coalesce(total_count, 0) AS "total_count!",
                  get_attendance_percentage(attended_count, total_count) AS "percentage?",
                  is_below_minimum(attended_count, total_count, $7) IS TRUE AS "is_below_minimum!"
           FROM (
               SELECT starts_on, section_id, course_id, count(*) AS sheet_count,
                      sum(attended_count) AS attended_count, sum(total_count) AS total_count
               FROM (
                   SELECT *, date_trunc($6, date::timestamp)::date AS starts_on FROM list_report_sheets($1, $2, $3, $4, $5)
               ) sheets
               GROUP BY GROUPING SETS ((), starts_on, section_id, course_id)
           ) t
           LEFT JOIN sections s ON s.id = t.section_id
           LEFT JOIN courses c ON c.id = t.course_id
           ORDER BY t.starts_on, s.name, s.id, c.code, c.id"#,
        user.tenant_id,
        &scope.course_ids,
        scope.section_id,
        scope.from,
        scope.to,
        trend_unit as TrendUnit,
        user.attendance_minimum,
    )
    .fetch_all(pool)
    .await?;

    let mut report = AttendanceReport {
        overall: ReportTotals::default(),
        trend_unit,
        trend: Vec::new(),
        sections: Vec::new(),
        courses: Vec::new(),
    };
    for row in rows {
        let totals = ReportTotals {
            attended_count: row.attended_count,
            total_count: row.total_count,
            sheet_count: row.sheet_count,
            percentage: row.percentage,
            is_below_minimum: row.is_below_minimum,
        };
        let (name, code) = (row.name, row.code);
        match (row.starts_on, row.section_id, row.course_id) {
            (Some(starts_on), _, _) => report.trend.push(TrendPoint { starts_on, totals }),
            (_, Some(id), _) => report.sections.push(AttendanceGroup { id, name, code, totals }),
            (_, _, Some(id)) => report.courses.push(AttendanceGroup { id, name, code, totals }),
            (None, None, None) => report.overall = totals,
        }
    }
    Ok(report)
}

async fn choose_trend_unit(pool: &PgPool, user: &CurrentUser, scope: &ReportScope) -> ApiResult<TrendUnit> {
    let day_count = sqlx::query_scalar!(
        r#"SELECT coalesce(max(date) - min(date) + 1, 0)::bigint AS "day_count!"
           FROM list_report_sheets($1, $2, $3, $4, $5)"#,
        user.tenant_id,
        &scope.course_ids,
        scope.section_id,
        scope.from,
        scope.to,
    )
    .fetch_one(pool)
    .await?;
    Ok(if day_count <= MAX_DAILY_TREND_DAYS {
        TrendUnit::Day
    } else if day_count <= MAX_WEEKLY_TREND_DAYS {
        TrendUnit::Week
    } else {
        TrendUnit::Month
    })
}
