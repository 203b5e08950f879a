use chrono::{DateTime, Utc};
use sqlx::types::Json;
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::models::{Course, CourseChanges, CourseFilter, CourseLink, CourseScope, NewCourse, TermStatus};
use crate::database::build_contains_pattern;
use crate::error::{ApiError, ApiResult, ConstraintResult, ErrorCode};
use crate::http::page::{Page, PageQuery};
use crate::modules::auth::current_user::CurrentUser;
use crate::modules::users::models::Role;

enum Selection {
    One { id: Uuid },
    Many { after: Option<(String, Uuid)>, row_limit: i64 },
}

/// Lists the tenant's courses for an admin, and their own for faculty and students.
pub async fn list_courses(
    executor: impl PgExecutor<'_>,
    user: &CurrentUser,
    filter: &CourseFilter,
    page: &PageQuery,
) -> ApiResult<Page<Course>> {
    let selection = Selection::Many { after: page.decode_cursor()?, row_limit: page.get_row_limit() };
    let rows = select_courses(executor, user, filter, selection).await?;
    Ok(page.build_page(rows, |course| (course.code.clone(), course.id)))
}

pub async fn get_course(executor: impl PgExecutor<'_>, user: &CurrentUser, id: Uuid) -> ApiResult<Course> {
    let filter = CourseFilter { scope: Some(CourseScope::All), ..CourseFilter::default() };
    let mut rows = select_courses(executor, user, &filter, Selection::One { id }).await?;
    rows.pop().ok_or_else(|| ApiError::not_found("course id", id))
}

async fn select_courses(
    executor: impl PgExecutor<'_>,
    user: &CurrentUser,
    filter: &CourseFilter,
    selection: Selection,
) -> ApiResult<Vec<Course>> {
    let (id, after, row_limit) = match selection {
        Selection::One { id } => (Some(id), None, 1),
        Selection::Many { after, row_limit } => (None, after, row_limit),
    };
    let (after_code, after_id) = after.unzip();
    let courses = sqlx::query_as!(
        Course,
        r#"WITH visible AS (
               SELECT id, period FROM courses WHERE $3::user_role = 'admin' AND tenant_id = $1
               UNION ALL
               SELECT c.id, c.period FROM course_faculty cf JOIN courses c ON c.id = cf.course_id WHERE cf.faculty_id = $2
               UNION ALL
               SELECT course_id, period FROM enrollments WHERE $3::user_role = 'student' AND student_id = $2
               UNION ALL
               SELECT course_id, 'empty' FROM attendance_student_totals WHERE $3::user_role = 'student' AND student_id = $2
               UNION ALL
               SELECT a.course_id, 'empty' FROM submissions s JOIN assignments a ON a.id = s.assignment_id
               WHERE $3::user_role = 'student' AND s.student_id = $2
           ), page AS (
               SELECT c.*, v.status
               FROM (SELECT id, min(get_term_status(period, $4)) AS status FROM visible GROUP BY id) v
               -- LIMIT keeps this an index lookup per course, however few the planner expects.
               CROSS JOIN LATERAL (SELECT * FROM courses WHERE id = v.id LIMIT 1) c
               WHERE c.tenant_id = $1 AND c.deleted_at IS NULL AND v.status = ANY($5)
                 AND ($6::uuid IS NULL OR c.id = $6)
                 AND ($7::text IS NULL OR c.code || ' ' || c.title ILIKE $7)
                 AND ($8::uuid IS NULL OR c.term_id = $8)
                 AND ($9::uuid IS NULL OR c.id IN (SELECT course_id FROM course_sections WHERE section_id = $9))
                 AND ($10::uuid IS NULL OR c.id IN (SELECT course_id FROM course_faculty WHERE faculty_id = $10))
                 AND ($11::text IS NULL OR (c.code, c.id) > ($11, $12))
               ORDER BY c.code, c.id LIMIT $13
           )
           SELECT c.id AS "id!", c.tenant_id AS "tenant_id!", c.code AS "code!", c.title AS "title!",
                  coalesce(f.ids, '{}') AS "faculty_ids!", coalesce(s.ids, '{}') AS "section_ids!",
                  coalesce(f.links, '[]') AS "faculty!: Json<Vec<CourseLink>>",
                  coalesce(s.links, '[]') AS "sections!: Json<Vec<CourseLink>>",
                  c.term_id AS "term_id?", t.name AS "term_name?",
                  lower(c.period) AS starts_on, upper(c.period) - 1 AS ends_on,
                  c.status AS "status!: TermStatus", c.updated_at AS "updated_at!"
           FROM page c
           LEFT JOIN terms t ON t.id = c.term_id
           CROSS JOIN LATERAL (
               SELECT array_agg(u.id ORDER BY u.name, u.id) AS ids,
                      json_agg(json_build_object('id', u.id, 'name', u.name) ORDER BY u.name, u.id) AS links
               FROM course_faculty cf JOIN users u ON u.id = cf.faculty_id WHERE cf.course_id = c.id
           ) f
           CROSS JOIN LATERAL (
               SELECT array_agg(x.id ORDER BY x.name, x.id) AS ids,
                      json_agg(json_build_object('id', x.id, 'name', x.name) ORDER BY x.name, x.id) AS links
               FROM course_sections cs JOIN sections x ON x.id = cs.section_id WHERE cs.course_id = c.id
           ) s
           ORDER BY c.code, c.id"#,
        user.tenant_id,
        user.id,
        user.role as Role,
        user.today,
        filter.get_statuses() as &[TermStatus],
        id,
        filter.search.as_deref().map(build_contains_pattern),
        filter.term_id,
        filter.section_id,
        filter.faculty_id,
        after_code,
        after_id,
        row_limit,
    )
    .fetch_all(executor)
    .await?;
    Ok(courses)
}

/// Locks the course until the transaction ends and returns its `updated_at`.
pub async fn lock_course(
    connection: &mut PgConnection,
    tenant_id: Uuid,
    id: Uuid,
) -> ApiResult<DateTime<Utc>> {
    sqlx::query_scalar!(
        "SELECT updated_at FROM courses WHERE id = $1 AND tenant_id = $2 AND deleted_at IS NULL FOR UPDATE",
        id,
        tenant_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::not_found("course id", id))
}

pub(super) async fn insert_course(
    connection: &mut PgConnection,
    tenant_id: Uuid,
    course: &NewCourse,
) -> ApiResult<Uuid> {
    sqlx::query_scalar!(
        "INSERT INTO courses (id, tenant_id, code, title, term_id, period)
         VALUES ($1, $2, $3, $4, $5, coalesce((SELECT period FROM terms WHERE id = $5), '(,)'))
         RETURNING id",
        course.id.unwrap_or_else(Uuid::now_v7),
        tenant_id,
        &*course.code,
        &*course.title,
        course.term_id,
    )
    .fetch_one(connection)
    .await
    .map_constraint(map_course_constraint)
}

pub(super) async fn update_course(
    connection: &mut PgConnection,
    id: Uuid,
    changes: &CourseChanges,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE courses
         SET code = coalesce($2, code), title = coalesce($3, title),
             term_id = CASE WHEN $4 THEN $5 ELSE term_id END,
             period = CASE WHEN $4 THEN coalesce((SELECT period FROM terms WHERE id = $5), '(,)') ELSE period END,
             updated_at = get_next_version(updated_at)
         WHERE id = $1",
        id,
        changes.code.as_deref(),
        changes.title.as_deref(),
        changes.term_id.is_some(),
        changes.term_id.flatten(),
    )
    .execute(connection)
    .await
    .map_constraint(map_course_constraint)?;
    Ok(())
}

pub(super) async fn has_assignments(connection: &mut PgConnection, id: Uuid) -> ApiResult<bool> {
    let has_assignments = sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM assignments WHERE course_id = $1) AS "has_assignments!""#,
        id,
    )
    .fetch_one(connection)
    .await?;
    Ok(has_assignments)
}

/// Marks the course as deleted and removes its slots, content, faculty and sections.
pub(super) async fn delete_course(
    connection: &mut PgConnection,
    user: &CurrentUser,
    id: Uuid,
) -> ApiResult<()> {
    // Slots go first, in a statement of their own, because they refer to the faculty and section links.
    sqlx::query!("DELETE FROM slots WHERE course_id = $1", id).execute(&mut *connection).await?;
    sqlx::query!(
        "WITH content AS (DELETE FROM content_items WHERE course_id = $1),
              faculty AS (DELETE FROM course_faculty WHERE course_id = $1),
              sections AS (DELETE FROM course_sections WHERE course_id = $1)
         UPDATE courses SET deleted_at = $2, updated_at = get_next_version(updated_at) WHERE id = $1",
        id,
        user.now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

fn map_course_constraint(constraint: &str) -> Option<ApiError> {
    (constraint == "courses_code_key").then(|| {
        ApiError::new(
            ErrorCode::DuplicateValue,
            "Another course in this term has this code.",
            "code and termId match another course",
        )
        .with_field("code")
    })
}
