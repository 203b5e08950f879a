//! Marks by course, and the export of one course's marks table.

use axum::extract::State;
use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::scope::{ReportFilter, resolve_scope};
use crate::error::ApiResult;
use crate::http::extract::{Json, Path, Query};
use crate::http::page::Page;
use crate::http::xlsx::{Cell, Table, XLSX_CONTENT_TYPE, XlsxFile, build_xlsx, cells};
use crate::modules::assignments::marks::models::MarksCell;
use crate::modules::assignments::marks::service::build_marks_table;
use crate::modules::auth::current_user::{CurrentUser, Staff};
use crate::state::AppState;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CourseMarksSummary {
    course_id: Uuid,
    course_code: String,
    course_title: String,
    assignment_count: i64,
    submitted_count: i64,
    late_count: i64,
    graded_count: i64,
    /// Marks as a percentage of `maxMarks`, over graded work; null without any.
    #[schema(required)]
    percentage: Option<f64>,
}

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_marks_report))
        .routes(routes!(export_marks_report))
        .routes(routes!(export_marks_table))
}

/// Summarise marks by course. `from` and `to` select assignments by due date.
#[utoipa::path(
    get, path = "/reports/marks", tag = "reports", params(ReportFilter),
    responses((status = OK, body = Page<CourseMarksSummary>)),
)]
async fn get_marks_report(
    State(state): State<AppState>,
    user: Staff,
    Query(filter): Query<ReportFilter>,
) -> ApiResult<Json<Page<CourseMarksSummary>>> {
    Ok(Json(list_course_summaries(&state.pool, &user, &filter).await?.into()))
}

/// Export the summary of marks by course.
#[utoipa::path(
    get, path = "/reports/marks/export", tag = "reports", params(ReportFilter),
    responses((status = OK, body = XlsxFile, content_type = XLSX_CONTENT_TYPE)),
)]
async fn export_marks_report(
    State(state): State<AppState>,
    user: Staff,
    Query(filter): Query<ReportFilter>,
) -> ApiResult<XlsxFile> {
    let header = cells!["Code", "Course", "Assignments", "Submitted", "Late", "Graded", "Average %"];
    let rows = list_course_summaries(&state.pool, &user, &filter).await?.into_iter().map(|row| {
        cells![
            row.course_code,
            row.course_title,
            row.assignment_count,
            row.submitted_count,
            row.late_count,
            row.graded_count,
            row.percentage,
        ]
    });
    build_xlsx(vec![Table { name: "Marks by course", header, rows: rows.collect() }]).await
}

/// Export a course's marks by student and assignment.
#[utoipa::path(
    get, path = "/courses/{id}/marks/export", tag = "reports", params(("id" = Uuid, Path)),
    responses((status = OK, body = XlsxFile, content_type = XLSX_CONTENT_TYPE)),
)]
async fn export_marks_table(
    State(state): State<AppState>,
    user: Staff,
    Path(id): Path<Uuid>,
) -> ApiResult<XlsxFile> {
    let table = build_marks_table(&mut *state.pool.acquire().await?, &user, id).await?;
    let mut header = cells!["Student", "Roll number", "Section", "Total", "Out of"];
    header.extend(
        table.assignments.iter().map(|column| format!("{} ({})", column.title, column.max_marks).into()),
    );
    let rows = table.students.into_iter().map(|row| {
        let student = row.student;
        let mut cells = cells![
            student.name,
            student.roll_number,
            student.section_name,
            row.total_marks,
            row.total_max_marks
        ];
        cells.extend(row.cells.into_iter().map(convert_marks_cell));
        cells
    });
    build_xlsx(vec![Table { name: "Marks", header, rows: rows.collect() }]).await
}

fn convert_marks_cell(cell: Option<MarksCell>) -> Cell {
    match cell {
        Some(MarksCell { marks: Some(marks), .. }) => marks.into(),
        Some(_) => "Not graded".into(),
        None => Cell::Empty,
    }
}

async fn list_course_summaries(
    pool: &PgPool,
    user: &CurrentUser,
    filter: &ReportFilter,
) -> ApiResult<Vec<CourseMarksSummary>> {
    let scope = resolve_scope(pool, user, filter).await?;
    let query = sqlx::query_as!(
        CourseMarksSummary,
        r#"SELECT c.id AS "course_id!", c.code AS "course_code!", c.title AS "course_title!",
                  count(*) AS "assignment_count!", sum(submitted_count)::bigint AS "submitted_count!",
                  sum(late_count)::bigint AS "late_count!", sum(graded_count)::bigint AS "graded_count!",
                  round(100 * sum(total_marks) / nullif(sum(graded_count * a.max_marks), 0), 1)::float8 AS "percentage?"
           FROM courses c
           JOIN assignments a ON a.course_id = c.id
           CROSS JOIN LATERAL (
               SELECT count(*) AS submitted_count, count(*) FILTER (WHERE submitted_at > a.due_at) AS late_count,
                      count(marks) AS graded_count, sum(marks) AS total_marks
               FROM submissions s
               WHERE assignment_id = a.id AND ($3::uuid IS NULL OR EXISTS (
                   SELECT FROM section_memberships m
                   WHERE m.student_id = s.student_id AND m.section_id = $3 AND m.period @> clamp_date($6, c.period)
               ))
           ) totals
           WHERE c.tenant_id = $1 AND c.id = ANY($2) AND a.due_at >= $4 AND a.due_at < $5
             AND ($3 IS NULL OR c.id IN (SELECT course_id FROM course_sections WHERE section_id = $3))
           GROUP BY c.id ORDER BY c.code, c.id"#,
        user.tenant_id,
        &scope.course_ids,
        scope.section_id,
        scope.starts_at,
        scope.ends_at,
        scope.membership_date,
    );
    Ok(query.fetch_all(pool).await?)
}
