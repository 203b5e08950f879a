use std::collections::HashMap;

use chrono::{DateTime, NaiveDate, Utc};
use rust_decimal::Decimal;
use sqlx::PgConnection;
use uuid::Uuid;

use super::models::{AssignmentChanges, AssignmentRecord, GradingProgress, NewAssignment};
use crate::error::{ApiError, ApiResult, ConstraintResult};
use crate::http::page::{Page, PageQuery};
use crate::modules::auth::current_user::CurrentUser;
use crate::modules::users::models::Role;

pub struct SubmissionTotals {
    pub submission_count: i64,
    pub highest_marks: Option<Decimal>,
}

/// Latest due time first. Without `course_id`, covers the caller's current courses.
pub async fn list_assignments(
    connection: &mut PgConnection,
    user: &CurrentUser,
    course_id: Option<Uuid>,
    page: &PageQuery,
) -> ApiResult<Page<AssignmentRecord>> {
    let (before_due_at, before_id) = page.decode_cursor::<(DateTime<Utc>, Uuid)>()?.unzip();
    let rows = sqlx::query_as!(
        AssignmentRecord,
        "SELECT a.id, a.tenant_id, a.course_id, c.code AS course_code, c.title AS course_title, a.title,
                a.instructions, a.due_at, a.max_marks, a.created_by, a.updated_at
         FROM courses c JOIN assignments a ON a.course_id = c.id
         WHERE c.id = ANY(CASE
                 WHEN $1::uuid IS NOT NULL THEN ARRAY[$1]
                 WHEN $2::user_role = 'student'
                     THEN ARRAY(SELECT course_id FROM enrollments WHERE student_id = $3 AND period @> $4::date)
                 WHEN $2 = 'faculty' THEN ARRAY(SELECT course_id FROM course_faculty WHERE faculty_id = $3)
                 ELSE ARRAY(SELECT id FROM courses WHERE tenant_id = $5)
             END)
           AND ($1 IS NOT NULL OR c.period && daterange($4, NULL))
           AND ($6::timestamptz IS NULL OR (a.due_at, a.id) < ($6, $7))
         ORDER BY a.due_at DESC, a.id DESC LIMIT $8",
        course_id,
        user.role as Role,
        user.id,
        user.today,
        user.tenant_id,
        before_due_at,
        before_id,
        page.get_row_limit(),
    )
    .fetch_all(connection)
    .await?;
    Ok(page.build_page(rows, |assignment| (assignment.due_at, assignment.id)))
}

pub async fn get_assignment(
    connection: &mut PgConnection,
    tenant_id: Uuid,
    id: Uuid,
) -> ApiResult<AssignmentRecord> {
    sqlx::query_as!(
        AssignmentRecord,
        "SELECT a.id, a.tenant_id, a.course_id, c.code AS course_code, c.title AS course_title, a.title,
                a.instructions, a.due_at, a.max_marks, a.created_by, a.updated_at
         FROM courses c JOIN assignments a ON a.course_id = c.id
         WHERE a.id = $1 AND a.tenant_id = $2",
        id,
        tenant_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::not_found("assignment id", id))
}

/// Returns the assignment, and holds off submissions, grades and edits until the transaction ends.
pub async fn lock_assignment(
    connection: &mut PgConnection,
    tenant_id: Uuid,
    id: Uuid,
) -> ApiResult<AssignmentRecord> {
    sqlx::query!("SELECT id FROM assignments WHERE id = $1 AND tenant_id = $2 FOR UPDATE", id, tenant_id)
        .fetch_optional(&mut *connection)
        .await?;
    get_assignment(connection, tenant_id, id).await
}

/// By assignment id. The student count includes former students who submitted.
pub async fn list_progress(
    connection: &mut PgConnection,
    assignment_ids: &[Uuid],
    today: NaiveDate,
) -> ApiResult<HashMap<Uuid, GradingProgress>> {
    let rows = sqlx::query!(
        r#"WITH rosters AS MATERIALIZED (
               SELECT course_id, ARRAY(SELECT student_id FROM list_course_students(course_id, $2)) AS student_ids
               FROM assignments WHERE id = ANY($1) GROUP BY course_id
           )
           SELECT a.id, cardinality(r.student_ids) + s.former_count AS "student_count!",
                  s.submitted_count AS "submitted_count!", s.graded_count AS "graded_count!"
           FROM assignments a
           JOIN rosters r ON r.course_id = a.course_id
           CROSS JOIN LATERAL (
               SELECT count(*) AS submitted_count, count(marks) AS graded_count,
                      count(*) FILTER (WHERE student_id <> ALL(r.student_ids)) AS former_count
               FROM submissions WHERE assignment_id = a.id
           ) s
           WHERE a.id = ANY($1)"#,
        assignment_ids,
        today,
    )
    .fetch_all(connection)
    .await?;
    let entries = rows.into_iter().map(|row| {
        let progress = GradingProgress {
            student_count: row.student_count,
            submitted_count: row.submitted_count,
            graded_count: row.graded_count,
        };
        (row.id, progress)
    });
    Ok(entries.collect())
}

pub async fn get_submission_totals(connection: &mut PgConnection, id: Uuid) -> ApiResult<SubmissionTotals> {
    let totals = sqlx::query_as!(
        SubmissionTotals,
        r#"SELECT count(*) AS "submission_count!", trim_scale(max(marks)) AS highest_marks
           FROM submissions WHERE assignment_id = $1"#,
        id,
    )
    .fetch_one(connection)
    .await?;
    Ok(totals)
}

/// The course cannot be deleted meanwhile.
pub async fn insert_assignment(
    connection: &mut PgConnection,
    user: &CurrentUser,
    assignment: &NewAssignment,
) -> ApiResult<Uuid> {
    sqlx::query_scalar!(
        "INSERT INTO assignments (id, tenant_id, course_id, title, instructions, due_at, max_marks, created_by, created_at)
         SELECT $1, tenant_id, id, $3, $4, $5, $6, $7, $8 FROM courses WHERE id = $2 AND deleted_at IS NULL FOR SHARE
         RETURNING id",
        assignment.id.unwrap_or_else(Uuid::now_v7),
        assignment.course_id,
        &*assignment.title,
        &*assignment.instructions,
        assignment.due_at.0,
        assignment.max_marks,
        user.id,
        user.now,
    )
    .fetch_optional(connection)
    .await
    .map_constraint(map_assignment_constraint)?
    .ok_or_else(|| ApiError::not_found("courseId", assignment.course_id))
}

/// Returns whether any value differs from the stored one.
pub async fn update_assignment(
    connection: &mut PgConnection,
    id: Uuid,
    changes: &AssignmentChanges,
) -> ApiResult<bool> {
    let result = sqlx::query!(
        "UPDATE assignments
         SET title = coalesce($2, title), instructions = coalesce($3, instructions), due_at = coalesce($4, due_at),
             max_marks = coalesce($5, max_marks), updated_at = get_next_version(updated_at)
         WHERE id = $1 AND (title <> $2 OR instructions <> $3 OR due_at <> $4 OR max_marks <> $5)",
        id,
        changes.title.as_deref(),
        changes.instructions.as_deref(),
        changes.due_at.map(|due_at| due_at.0),
        changes.max_marks,
    )
    .execute(connection)
    .await
    .map_constraint(map_assignment_constraint)?;
    Ok(result.rows_affected() > 0)
}

pub async fn delete_assignment(connection: &mut PgConnection, id: Uuid) -> ApiResult<()> {
    sqlx::query!("DELETE FROM assignments WHERE id = $1", id).execute(connection).await?;
    Ok(())
}

fn map_assignment_constraint(constraint: &str) -> Option<ApiError> {
    (constraint == "assignments_max_marks_check").then(|| {
        ApiError::invalid_field(
            "maxMarks",
            "Enter a whole number from 1 to 1000.",
            "maxMarks must be from 1 to 1000",
        )
    })
}
