//! Students below the attendance minimum.

use std::collections::HashSet;

use axum::extract::State;
use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::scope::{ReportFilter, resolve_scope};
use crate::error::ApiResult;
use crate::http::extract::{Json, Query};
use crate::http::page::PageQuery;
use crate::http::xlsx::{Table, XLSX_CONTENT_TYPE, XlsxFile, build_xlsx, cells};
use crate::modules::auth::current_user::{CurrentUser, Staff};
use crate::state::AppState;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ShortageReport {
    /// Over all pages.
    student_count: usize,
    /// Over all pages.
    course_count: usize,
    /// Lowest percentage first.
    items: Vec<Shortage>,
    #[schema(required)]
    next_cursor: Option<String>,
}

/// One student in one course, whichever sections they attended it with.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Shortage {
    student_id: Uuid,
    name: String,
    #[schema(required)]
    roll_number: Option<String>,
    #[schema(required)]
    section_name: Option<String>,
    course_id: Uuid,
    course_code: String,
    course_title: String,
    attended_count: i64,
    total_count: i64,
    percentage: f64,
}

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_shortage_report)).routes(routes!(export_shortage_report))
}

/// List the enabled students who are below the attendance minimum, once per course.
#[utoipa::path(
    get, path = "/reports/shortage", tag = "reports", params(ReportFilter, PageQuery),
    responses((status = OK, body = ShortageReport)),
)]
async fn get_shortage_report(
    State(state): State<AppState>,
    user: Staff,
    Query(filter): Query<ReportFilter>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<ShortageReport>> {
    let shortages = list_shortages(&state.pool, &user, &filter).await?;
    let student_count = shortages.iter().map(|row| row.student_id).collect::<HashSet<_>>().len();
    let course_count = shortages.iter().map(|row| row.course_id).collect::<HashSet<_>>().len();
    let page = page.slice_page(shortages)?;
    Ok(Json(ShortageReport { student_count, course_count, items: page.items, next_cursor: page.next_cursor }))
}

/// Export the students who are below the attendance minimum.
#[utoipa::path(
    get, path = "/reports/shortage/export", tag = "reports", params(ReportFilter),
    responses((status = OK, body = XlsxFile, content_type = XLSX_CONTENT_TYPE)),
)]
async fn export_shortage_report(
    State(state): State<AppState>,
    user: Staff,
    Query(filter): Query<ReportFilter>,
) -> ApiResult<XlsxFile> {
    let header =
        cells!["Student", "Roll number", "Section", "Code", "Course", "Attended", "Classes", "Attendance %"];
    let rows = list_shortages(&state.pool, &user, &filter).await?.into_iter().map(|row| {
        cells![
            row.name,
            row.roll_number,
            row.section_name,
            row.course_code,
            row.course_title,
            row.attended_count,
            row.total_count,
            row.percentage,
        ]
    });
    build_xlsx(vec![Table { name: "Below the minimum", header, rows: rows.collect() }]).await
}

async fn list_shortages(
    pool: &PgPool,
    user: &CurrentUser,
    filter: &ReportFilter,
) -> ApiResult<Vec<Shortage>> {
    let scope = resolve_scope(pool, user, filter).await?;
    let query = sqlx::query_as!(
        Shortage,
        r#"SELECT u.id AS "student_id!", u.name AS "name!", u.roll_number AS "roll_number?",
                  c.id AS "course_id!", c.code AS "course_code!", c.title AS "course_title!",
                  t.attended_count AS "attended_count!", t.total_count AS "total_count!",
                  get_attendance_percentage(t.attended_count, t.total_count) AS "percentage!",
                  (SELECT s.name FROM section_memberships m JOIN sections s ON s.id = m.section_id
                   WHERE m.student_id = u.id AND m.period @> clamp_date($7, c.period)
                   ORDER BY m.is_primary DESC LIMIT 1) AS "section_name?"
           FROM courses c
           CROSS JOIN LATERAL (
               SELECT student_id, attended_count::bigint, total_count::bigint FROM attendance_student_totals
               WHERE NOT $6 AND course_id = c.id
               UNION ALL
               SELECT student_id, count(*) FILTER (WHERE status <> 'absent'), count(*) FROM attendance_records
               WHERE $6 AND course_id = c.id AND date BETWEEN $4 AND $5
               GROUP BY student_id
           ) t
           JOIN users u ON u.id = t.student_id
           WHERE c.tenant_id = $1 AND c.id = ANY($2) AND NOT u.disabled
             AND is_below_minimum(t.attended_count, t.total_count, $8)
             AND ($3::uuid IS NULL OR EXISTS (
                 SELECT FROM section_memberships m
                 WHERE m.student_id = u.id AND m.section_id = $3 AND m.period @> clamp_date($7, c.period)
             ))
           ORDER BY "percentage!", u.name, u.id, c.code, c.id"#,
        user.tenant_id,
        &scope.course_ids,
        scope.section_id,
        scope.from,
        scope.to,
        scope.has_dates,
        scope.membership_date,
        user.attendance_minimum,
    );
    Ok(query.fetch_all(pool).await?)
}
