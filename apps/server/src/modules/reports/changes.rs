//! The log of changes to saved attendance statuses and to marks.

use axum::extract::State;
use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::scope::{ReportFilter, resolve_scope};
use crate::error::{ApiError, ApiResult};
use crate::http::extract::{Json, Query};
use crate::http::page::{Page, PageQuery};
use crate::http::xlsx::{Table, XLSX_CONTENT_TYPE, XlsxFile, build_xlsx, cells};
use crate::modules::attendance::summary::repository::resolve_student_id;
use crate::modules::auth::current_user::{CurrentUser, Staff};
use crate::state::AppState;

const MAX_EXPORT_ROW_COUNT: usize = 50_000;

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct ChangeQuery {
    student_id: Option<Uuid>,
    /// An attendance record or a submission.
    record_id: Option<Uuid>,
}

#[derive(Clone, Copy, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "changed_field", rename_all = "snake_case")]
pub enum ChangedField {
    AttendanceStatus,
    Marks,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RecordChange {
    id: i64,
    field: ChangedField,
    record_id: Uuid,
    /// Null for marks.
    #[schema(required)]
    class_date: Option<NaiveDate>,
    /// Null for attendance, and once the assignment is deleted.
    #[schema(required)]
    assignment_title: Option<String>,
    course_id: Uuid,
    course_code: String,
    student_id: Uuid,
    student_name: String,
    actor_name: String,
    changed_at: DateTime<Utc>,
    /// Null for the first marks of a submission.
    #[schema(required)]
    old_value: Option<String>,
    new_value: String,
}

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_change_report)).routes(routes!(export_change_report))
}

/// List changes to attendance and marks, latest first. `from` and `to` select the date of the change.
#[utoipa::path(
    get, path = "/reports/changes", tag = "reports", params(ReportFilter, ChangeQuery, PageQuery),
    responses((status = OK, body = Page<RecordChange>)),
)]
async fn get_change_report(
    State(state): State<AppState>,
    user: Staff,
    Query(filter): Query<ReportFilter>,
    Query(query): Query<ChangeQuery>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<RecordChange>>> {
    let changes =
        list_changes(&state.pool, &user, &filter, &query, page.decode_cursor()?, page.get_row_limit())
            .await?;
    Ok(Json(page.build_page(changes, |change| change.id)))
}

/// Export up to 50,000 changes to attendance and marks.
#[utoipa::path(
    get, path = "/reports/changes/export", tag = "reports", params(ReportFilter, ChangeQuery),
    responses((status = OK, body = XlsxFile, content_type = XLSX_CONTENT_TYPE)),
)]
async fn export_change_report(
    State(state): State<AppState>,
    user: Staff,
    Query(filter): Query<ReportFilter>,
    Query(query): Query<ChangeQuery>,
) -> ApiResult<XlsxFile> {
    let changes =
        list_changes(&state.pool, &user, &filter, &query, None, MAX_EXPORT_ROW_COUNT as i64 + 1).await?;
    if changes.len() > MAX_EXPORT_ROW_COUNT {
        let title = "There are too many changes for one file. Choose a course or fewer dates.";
        let detail = format!("the filter matches more than {MAX_EXPORT_ROW_COUNT} changes");
        return Err(ApiError::invalid_field("from", title, detail));
    }
    let header =
        cells!["Changed at", "Changed by", "Student", "Course", "Class date", "Assignment", "From", "To"];
    let rows = changes.into_iter().map(|row| {
        cells![
            row.changed_at.with_timezone(&user.time_zone).naive_local(),
            row.actor_name,
            row.student_name,
            row.course_code,
            row.class_date,
            row.assignment_title,
            row.old_value,
            row.new_value,
        ]
    });
    build_xlsx(vec![Table { name: "Change history", header, rows: rows.collect() }]).await
}

async fn list_changes(
    pool: &PgPool,
    user: &CurrentUser,
    filter: &ReportFilter,
    query: &ChangeQuery,
    before_id: Option<i64>,
    row_limit: i64,
) -> ApiResult<Vec<RecordChange>> {
    let scope = resolve_scope(pool, user, filter).await?;
    if query.student_id.is_some() {
        resolve_student_id(pool, user, query.student_id).await?;
    }
    let query = sqlx::query_as!(
        RecordChange,
        r#"SELECT l.id AS "id!", l.field AS "field!: ChangedField", l.record_id AS "record_id!",
                  l.date AS "class_date?", l.course_id AS "course_id!", c.code AS "course_code!",
                  l.student_id AS "student_id!", student.name AS "student_name!", actor.name AS "actor_name!",
                  l.changed_at AS "changed_at!", l.old_value AS "old_value?", l.new_value AS "new_value!",
                  (SELECT a.title FROM submissions s JOIN assignments a ON a.id = s.assignment_id
                   WHERE s.id = l.record_id) AS "assignment_title?"
           FROM (
               SELECT * FROM change_log l
               WHERE tenant_id = $1 AND course_id = ANY($2) AND changed_at >= $4 AND changed_at < $5
                 AND ($3::uuid IS NULL OR EXISTS (
                     SELECT FROM section_memberships m
                     WHERE m.student_id = l.student_id AND m.section_id = $3
                       AND m.period @> coalesce(l.date, (SELECT clamp_date($6, period) FROM courses WHERE id = l.course_id))
                 ))
                 AND ($7::uuid IS NULL OR student_id = $7) AND ($8::uuid IS NULL OR record_id = $8)
                 AND ($9::bigint IS NULL OR id < $9)
               ORDER BY id DESC LIMIT $10
           ) l
           JOIN courses c ON c.id = l.course_id
           JOIN users student ON student.id = l.student_id
           JOIN users actor ON actor.id = l.actor_id
           ORDER BY l.id DESC"#,
        user.tenant_id,
        &scope.course_ids,
        scope.section_id,
        scope.starts_at,
        scope.ends_at,
        scope.membership_date,
        query.student_id,
        query.record_id,
        before_id,
        row_limit,
    );
    Ok(query.fetch_all(pool).await?)
}
