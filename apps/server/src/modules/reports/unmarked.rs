//! Classes that were scheduled and have no attendance.

use axum::extract::State;
use chrono::NaiveDate;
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
use crate::modules::holidays::service::list_non_teaching_dates;
use crate::state::AppState;
use crate::values::TimeOfDay;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UnmarkedReport {
    /// Over all pages.
    class_count: usize,
    /// Latest date first.
    items: Vec<UnmarkedPeriod>,
    #[schema(required)]
    next_cursor: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UnmarkedPeriod {
    slot_id: Uuid,
    date: NaiveDate,
    start: TimeOfDay,
    end: TimeOfDay,
    course_id: Uuid,
    course_code: String,
    course_title: String,
    faculty_name: String,
    /// The sections of the class that have no attendance.
    section_ids: Vec<Uuid>,
    section_names: Vec<String>,
}

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_unmarked_report)).routes(routes!(export_unmarked_report))
}

/// List the classes that have ended without attendance, except on holidays and closures.
#[utoipa::path(
    get, path = "/reports/unmarked", tag = "reports", params(ReportFilter, PageQuery),
    responses((status = OK, body = UnmarkedReport)),
)]
async fn get_unmarked_report(
    State(state): State<AppState>,
    user: Staff,
    Query(filter): Query<ReportFilter>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<UnmarkedReport>> {
    let periods = list_unmarked_periods(&state.pool, &user, &filter).await?;
    let class_count = periods.len();
    let page = page.slice_page(periods)?;
    Ok(Json(UnmarkedReport { class_count, items: page.items, next_cursor: page.next_cursor }))
}

/// Export the classes that have ended without attendance.
#[utoipa::path(
    get, path = "/reports/unmarked/export", tag = "reports", params(ReportFilter),
    responses((status = OK, body = XlsxFile, content_type = XLSX_CONTENT_TYPE)),
)]
async fn export_unmarked_report(
    State(state): State<AppState>,
    user: Staff,
    Query(filter): Query<ReportFilter>,
) -> ApiResult<XlsxFile> {
    let header = cells!["Date", "Start", "End", "Code", "Course", "Sections", "Faculty"];
    let rows = list_unmarked_periods(&state.pool, &user, &filter).await?.into_iter().map(|row| {
        cells![
            row.date,
            row.start.to_string(),
            row.end.to_string(),
            row.course_code,
            row.course_title,
            row.section_names.join(", "),
            row.faculty_name,
        ]
    });
    build_xlsx(vec![Table { name: "Not marked", header, rows: rows.collect() }]).await
}

async fn list_unmarked_periods(
    pool: &PgPool,
    user: &CurrentUser,
    filter: &ReportFilter,
) -> ApiResult<Vec<UnmarkedPeriod>> {
    let scope = resolve_scope(pool, user, filter).await?;
    let mut connection = pool.acquire().await?;
    let first_scheduled_date = sqlx::query_scalar!(
        "SELECT min(greatest(created_on, lower(period))) FROM slots WHERE tenant_id = $1 AND course_id = ANY($2)",
        user.tenant_id,
        &scope.course_ids,
    )
    .fetch_one(&mut *connection)
    .await?;
    let from = scope.from.max(first_scheduled_date.unwrap_or(user.today));
    let to = scope.to.min(user.today);
    if from > to {
        return Ok(Vec::new());
    }

    let non_teaching_dates = list_non_teaching_dates(&mut connection, user.tenant_id, from, to).await?;
    let query = sqlx::query_as!(
        UnmarkedPeriod,
        r#"SELECT p.slot_id AS "slot_id!", p.date AS "date!",
                  lower(p.times) AS "start!: TimeOfDay", upper(p.times) AS "end!: TimeOfDay",
                  c.id AS "course_id!", c.code AS "course_code!", c.title AS "course_title!", f.name AS "faculty_name!",
                  array_agg(s.id ORDER BY s.name, s.id) AS "section_ids!",
                  array_agg(s.name ORDER BY s.name, s.id) AS "section_names!"
           FROM list_unmarked_classes($1, $2, $3, $4, $5) p
           JOIN courses c ON c.id = p.course_id
           JOIN sections s ON s.id = p.section_id
           JOIN users f ON f.id = p.faculty_id
           WHERE p.course_id = ANY($6) AND ($7::uuid IS NULL OR p.section_id = $7)
           GROUP BY p.date, p.times, p.slot_id, c.id, f.id
           ORDER BY p.date DESC, p.times, c.code, p.slot_id"#,
        user.tenant_id,
        from,
        to,
        user.now.with_timezone(&user.time_zone).naive_local(),
        &non_teaching_dates,
        &scope.course_ids,
        scope.section_id,
    );
    Ok(query.fetch_all(&mut *connection).await?)
}
