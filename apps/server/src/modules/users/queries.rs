//! The SQL that reads users.

use chrono::NaiveDate;
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::models::{Role, TimetableClash, User, UserCourse, UserDetail, UserFilter, UserSection};
use crate::database::build_contains_pattern;
use crate::error::{ApiError, ApiResult};
use crate::http::page::{Page, PageQuery};
use crate::modules::auth::current_user::CurrentUser;
use crate::values::TimeOfDay;

pub async fn list_users(
    connection: &mut PgConnection,
    user: &CurrentUser,
    filter: &UserFilter,
    page: &PageQuery,
) -> ApiResult<Page<User>> {
    // Every name sorts after the empty string, so the first page needs no separate condition.
    let (after_name, after_id) = page.decode_cursor::<(String, Uuid)>()?.unwrap_or_default();
    let ids = sqlx::query_scalar!(
        r#"SELECT id FROM users
           WHERE tenant_id = $1 AND deleted_at IS NULL AND (name, id) > ($2, $3)
             AND search_text LIKE (SELECT lower($4::text COLLATE natural_order)) COLLATE "C"
             AND ($5::user_role IS NULL OR role = $5)
             AND ($6::uuid IS NULL OR route_id = $6)
             AND ($7::boolean IS NULL OR disabled = $7)
             AND ($8::boolean IS NULL OR (first_signed_in_at IS NOT NULL) = $8)
             AND ($9::uuid IS NULL OR id IN (
                 SELECT student_id FROM section_memberships WHERE section_id = $9 AND period @> $10::date
             ))
           ORDER BY name, id LIMIT $11"#,
        user.tenant_id,
        after_name,
        after_id,
        build_contains_pattern(filter.search.as_deref().unwrap_or_default()),
        filter.role as Option<Role>,
        filter.route_id,
        filter.disabled,
        filter.has_signed_in,
        filter.section_id,
        user.today,
        page.get_row_limit(),
    )
    .fetch_all(&mut *connection)
    .await?;
    let users = find_users(connection, user.tenant_id, &ids, user.today).await?;
    Ok(page.build_page(users, |user| (user.name.clone(), user.id)))
}

pub async fn get_user(
    executor: impl PgExecutor<'_>,
    tenant_id: Uuid,
    id: Uuid,
    today: NaiveDate,
) -> ApiResult<User> {
    find_users(executor, tenant_id, &[id], today)
        .await?
        .pop()
        .ok_or_else(|| ApiError::not_found("user id", id))
}

/// The users among `ids`, in the same order.
pub async fn find_users(
    executor: impl PgExecutor<'_>,
    tenant_id: Uuid,
    ids: &[Uuid],
    today: NaiveDate,
) -> ApiResult<Vec<User>> {
    let users = sqlx::query_as!(
        User,
        r#"SELECT u.id, u.tenant_id, u.auth_uid, u.role AS "role: Role", u.name, u.email AS "email!", u.roll_number,
                  s.id AS "section_id?", s.name AS "section_name?",
                  ARRAY(
                      SELECT m.section_id FROM section_memberships m
                      WHERE m.student_id = u.id AND NOT m.is_primary AND m.period @> $3::date ORDER BY m.id
                  ) AS "additional_section_ids!",
                  ARRAY(SELECT course_id FROM course_faculty WHERE faculty_id = u.id ORDER BY course_id) AS "course_ids!",
                  u.route_id, (SELECT name FROM routes WHERE id = u.route_id) AS "route_name?",
                  u.disabled, u.first_signed_in_at IS NOT NULL AS "has_signed_in!", u.created_at, u.updated_at
           FROM unnest($2::uuid[]) WITH ORDINALITY AS requested (id, position)
           JOIN users u ON u.id = requested.id
           LEFT JOIN LATERAL (
               SELECT s.id, s.name FROM section_memberships m JOIN sections s ON s.id = m.section_id
               WHERE m.student_id = u.id AND m.is_primary AND m.period @> $3::date LIMIT 1
           ) s ON true
           WHERE u.tenant_id = $1 AND u.deleted_at IS NULL
           ORDER BY requested.position"#,
        tenant_id,
        ids,
        today,
    )
    .fetch_all(executor)
    .await?;
    Ok(users)
}

pub async fn get_user_detail(
    connection: &mut PgConnection,
    caller: &CurrentUser,
    id: Uuid,
) -> ApiResult<UserDetail> {
    let user = get_user(&mut *connection, caller.tenant_id, id, caller.today).await?;
    let mut detail = UserDetail {
        user,
        additional_sections: Vec::new(),
        courses: Vec::new(),
        timetable_clashes: Vec::new(),
    };
    if !detail.user.additional_section_ids.is_empty() {
        detail.additional_sections = list_sections(connection, &detail.user.additional_section_ids).await?;
        detail.timetable_clashes = list_timetable_clashes(connection, id, caller.today).await?;
    }
    if !detail.user.course_ids.is_empty() {
        detail.courses = list_taught_courses(connection, id).await?;
    }
    Ok(detail)
}

async fn list_sections(connection: &mut PgConnection, ids: &[Uuid]) -> ApiResult<Vec<UserSection>> {
    let sections =
        sqlx::query_as!(UserSection, "SELECT id, name FROM sections WHERE id = ANY($1) ORDER BY name", ids)
            .fetch_all(connection)
            .await?;
    Ok(sections)
}

async fn list_taught_courses(connection: &mut PgConnection, faculty_id: Uuid) -> ApiResult<Vec<UserCourse>> {
    let courses = sqlx::query_as!(
        UserCourse,
        r#"SELECT c.id, c.code, c.title, (SELECT name FROM terms WHERE id = c.term_id) AS "term_name?",
                  (SELECT count(*) FROM slots WHERE course_id = c.id AND faculty_id = $1) AS "slot_count!"
           FROM course_faculty f JOIN courses c ON c.id = f.course_id
           WHERE f.faculty_id = $1
           ORDER BY upper(c.period) DESC, c.code"#,
        faculty_id,
    )
    .fetch_all(connection)
    .await?;
    Ok(courses)
}

/// A combined lecture that two of the student's sections share is one class, not a clash.
async fn list_timetable_clashes(
    connection: &mut PgConnection,
    student_id: Uuid,
    today: NaiveDate,
) -> ApiResult<Vec<TimetableClash>> {
    let clashes = sqlx::query_as!(
        TimetableClash,
        r#"WITH classes AS (
               SELECT DISTINCT ON (ss.slot_id) ss.slot_id, ss.day, ss.times, c.code, s.name,
                      ss.period * m.period * daterange($2, NULL) AS period
               FROM section_memberships m
               JOIN sections s ON s.id = m.section_id
               JOIN slot_sections ss ON ss.section_id = m.section_id
               JOIN courses c ON c.id = ss.course_id
               WHERE m.student_id = $1 AND m.period @> $2::date
               ORDER BY ss.slot_id, m.is_primary DESC
           )
           SELECT a.day AS "day!", lower(a.times * b.times) AS "start!: TimeOfDay",
                  upper(a.times * b.times) AS "end!: TimeOfDay",
                  a.code AS "first_course_code!", a.name AS "first_section_name!",
                  b.code AS "second_course_code!", b.name AS "second_section_name!"
           FROM classes a
           JOIN classes b ON (a.code, a.slot_id) < (b.code, b.slot_id)
                AND a.day = b.day AND a.times && b.times AND a.period && b.period
           ORDER BY 1, 2, 4, 6"#,
        student_id,
        today,
    )
    .fetch_all(connection)
    .await?;
    Ok(clashes)
}
