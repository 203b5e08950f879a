//! A course's attendance as staff see it. Callers check access to the course first.

use chrono::NaiveDate;
use sqlx::PgExecutor;
use uuid::Uuid;

use super::models::{CourseSectionAttendance, CourseStudentAttendance, MarkedDate};
use crate::error::{ApiError, ApiResult};
use crate::http::page::{Page, PageQuery};
use crate::modules::auth::current_user::CurrentUser;

/// Fails unless the section belongs to the caller's tenant. A deleted section keeps its attendance.
pub async fn require_tenant_section(
    executor: impl PgExecutor<'_>,
    user: &CurrentUser,
    section_id: Uuid,
) -> ApiResult<()> {
    sqlx::query_scalar!(
        "SELECT id FROM sections WHERE id = $1 AND tenant_id = $2",
        section_id,
        user.tenant_id
    )
    .fetch_optional(executor)
    .await?
    .map(drop)
    .ok_or_else(|| ApiError::not_found("sectionId", section_id))
}

pub async fn list_section_totals(
    executor: impl PgExecutor<'_>,
    user: &CurrentUser,
    course_id: Uuid,
) -> ApiResult<Vec<CourseSectionAttendance>> {
    let sections = sqlx::query_as!(
        CourseSectionAttendance,
        r#"SELECT s.id AS "section_id!", s.name AS "section_name!", count(t.date) AS "marked_date_count!",
                  get_attendance_percentage(sum(attended_count), sum(total_count)) AS "percentage?",
                  is_below_minimum(sum(attended_count), sum(total_count), $3) IS TRUE AS "is_below_minimum!"
           FROM (SELECT section_id FROM course_sections WHERE course_id = $1) cs
           FULL JOIN (SELECT * FROM attendance_sheet_totals WHERE course_id = $1 AND total_count > 0) t
               USING (section_id)
           JOIN sections s ON s.id = section_id
           WHERE s.tenant_id = $2
           GROUP BY s.id ORDER BY s.name, s.id"#,
        course_id,
        user.tenant_id,
        user.attendance_minimum,
    )
    .fetch_all(executor)
    .await?;
    Ok(sections)
}

/// The section's enabled members today and everyone recorded under it, in a sheet's order.
pub async fn list_student_totals(
    executor: impl PgExecutor<'_>,
    user: &CurrentUser,
    course_id: Uuid,
    section_id: Uuid,
) -> ApiResult<Vec<CourseStudentAttendance>> {
    let students = sqlx::query_as!(
        CourseStudentAttendance,
        r#"SELECT u.id AS "student_id!", u.name AS "name!", u.roll_number AS "roll_number?",
                  coalesce(attended_count, 0) AS "attended_count!", coalesce(total_count, 0) AS "total_count!",
                  get_attendance_percentage(attended_count, total_count) AS "percentage?",
                  is_below_minimum(attended_count, total_count, $5) IS TRUE AS "is_below_minimum!"
           FROM (
               SELECT e.student_id FROM enrollments e JOIN users member ON member.id = e.student_id
               WHERE e.course_id = $1 AND e.section_id = $2 AND e.period @> $4::date AND NOT member.disabled
               UNION
               SELECT student_id FROM attendance_records WHERE course_id = $1 AND section_id = $2
           ) listed
           JOIN users u ON u.id = listed.student_id
           LEFT JOIN attendance_student_totals t ON t.student_id = u.id AND t.course_id = $1
           WHERE u.tenant_id = $3
           ORDER BY u.roll_number, u.name, u.id"#,
        course_id,
        section_id,
        user.tenant_id,
        user.today,
        user.attendance_minimum,
    )
    .fetch_all(executor)
    .await?;
    Ok(students)
}

pub async fn list_marked_dates(
    executor: impl PgExecutor<'_>,
    user: &CurrentUser,
    course_id: Uuid,
    section_id: Uuid,
    page: &PageQuery,
) -> ApiResult<Page<MarkedDate>> {
    let rows = sqlx::query_as!(
        MarkedDate,
        r#"SELECT date, attended_count, total_count,
                  get_attendance_percentage(attended_count, total_count) AS "percentage?",
                  is_below_minimum(attended_count, total_count, $4) AS "is_below_minimum!"
           FROM attendance_sheet_totals
           WHERE course_id = $1 AND section_id = $2 AND tenant_id = $3 AND total_count > 0
             AND ($5::date IS NULL OR date < $5)
           ORDER BY date DESC LIMIT $6"#,
        course_id,
        section_id,
        user.tenant_id,
        user.attendance_minimum,
        page.decode_cursor::<NaiveDate>()?,
        page.get_row_limit(),
    )
    .fetch_all(executor)
    .await?;
    Ok(page.build_page(rows, |marked_date| marked_date.date))
}
