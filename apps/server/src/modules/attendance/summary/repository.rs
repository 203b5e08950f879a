use chrono::NaiveDate;
use sqlx::PgExecutor;
use uuid::Uuid;

use super::models::{
    AttendanceRecord, AttendanceSummary, CourseAttendance, OverallAttendance, count_classes_to_attend,
    count_classes_to_spare,
};
use crate::error::{ApiError, ApiResult};
use crate::http::page::{Page, PageQuery};
use crate::modules::attendance::models::AttendanceStatus;
use crate::modules::auth::current_user::CurrentUser;
use crate::modules::users::models::Role;

/// Returns the student whose attendance the caller asks for, if the caller may see any of it.
pub async fn resolve_student_id(
    executor: impl PgExecutor<'_>,
    user: &CurrentUser,
    requested_id: Option<Uuid>,
) -> ApiResult<Uuid> {
    if user.role == Role::Student && requested_id.is_none_or(|id| id == user.id) {
        return Ok(user.id);
    }
    let student_id = requested_id.ok_or_else(|| {
        ApiError::invalid_field("studentId", "Choose a student.", "studentId is required for staff")
    })?;
    let is_teacher = sqlx::query_scalar!(
        r#"SELECT EXISTS (
               SELECT FROM course_faculty f WHERE f.faculty_id = $3 AND f.course_id IN (
                   SELECT course_id FROM enrollments WHERE student_id = $1
                   UNION ALL SELECT course_id FROM attendance_student_totals WHERE student_id = $1
               )
           ) AS "is_teacher!"
           FROM users WHERE id = $1 AND tenant_id = $2"#,
        student_id,
        user.tenant_id,
        user.id,
    )
    .fetch_optional(executor)
    .await?
    .ok_or_else(|| ApiError::not_found("studentId", student_id))?;
    if user.role == Role::Admin || (user.role == Role::Faculty && is_teacher) {
        return Ok(student_id);
    }
    Err(ApiError::forbidden(format!("the caller does not teach studentId {student_id}")))
}

/// The faculty member to whose courses the caller's view is limited.
fn get_faculty_scope(user: &CurrentUser) -> Option<Uuid> {
    (user.role == Role::Faculty).then_some(user.id)
}

/// `student_id` is the caller's own id or comes from [`resolve_student_id`].
pub async fn get_attendance_summary(
    executor: impl PgExecutor<'_>,
    user: &CurrentUser,
    student_id: Uuid,
) -> ApiResult<AttendanceSummary> {
    let rows = sqlx::query!(
        r#"WITH course_totals AS (
               SELECT course_id, bool_or(is_current) AS is_current,
                      sum(attended_count) AS attended_count, sum(total_count) AS total_count
               FROM (
                   SELECT course_id, true AS is_current, 0 AS attended_count, 0 AS total_count
                   FROM enrollments WHERE student_id = $1 AND period @> $3::date
                   UNION ALL
                   SELECT course_id, false, attended_count, total_count
                   FROM attendance_student_totals WHERE student_id = $1 AND total_count > 0
               ) sources
               WHERE $5::uuid IS NULL OR course_id IN (SELECT course_id FROM course_faculty WHERE faculty_id = $5)
               GROUP BY course_id
           ),
           overall AS (
               SELECT coalesce(sum(attended_count), 0)::bigint AS attended_count,
                      coalesce(sum(total_count), 0)::bigint AS total_count
               FROM course_totals WHERE is_current
           )
           SELECT u.name AS "student_name!", u.roll_number AS "roll_number?",
                  o.attended_count AS "overall_attended_count!", o.total_count AS "overall_total_count!",
                  get_attendance_percentage(o.attended_count, o.total_count) AS "overall_percentage?",
                  is_below_minimum(o.attended_count, o.total_count, $4) AS "is_overall_below_minimum!",
                  c.id AS "course_id?", c.code AS "course_code?", c.title AS "course_title?",
                  t.is_current AS "is_current?",
                  t.attended_count AS "attended_count?", t.total_count AS "total_count?",
                  get_attendance_percentage(t.attended_count, t.total_count) AS "percentage?",
                  is_below_minimum(t.attended_count, t.total_count, $4) AS "is_below_minimum?"
           FROM users u CROSS JOIN overall o
           LEFT JOIN (course_totals t JOIN courses c ON c.id = t.course_id) ON true
           WHERE u.id = $1 AND u.tenant_id = $2
           ORDER BY t.is_current DESC, c.code, c.id"#,
        student_id,
        user.tenant_id,
        user.today,
        user.attendance_minimum,
        get_faculty_scope(user),
    )
    .fetch_all(executor)
    .await?;

    let first_row = rows.first().ok_or_else(|| ApiError::not_found("studentId", student_id))?;
    let minimum = i64::from(user.attendance_minimum);
    Ok(AttendanceSummary {
        student_name: first_row.student_name.clone(),
        roll_number: first_row.roll_number.clone(),
        minimum: user.attendance_minimum,
        overall: OverallAttendance {
            attended_count: first_row.overall_attended_count,
            total_count: first_row.overall_total_count,
            percentage: first_row.overall_percentage,
            is_below_minimum: first_row.is_overall_below_minimum,
        },
        // A student without courses has one row, whose course columns are NULL.
        items: rows
            .into_iter()
            .filter_map(|row| {
                let (attended_count, total_count) = (row.attended_count?, row.total_count?);
                Some(CourseAttendance {
                    course_id: row.course_id?,
                    course_code: row.course_code?,
                    course_title: row.course_title?,
                    is_current: row.is_current?,
                    attended_count,
                    total_count,
                    percentage: row.percentage,
                    is_below_minimum: row.is_below_minimum?,
                    classes_to_attend: count_classes_to_attend(attended_count, total_count, minimum),
                    classes_to_spare: count_classes_to_spare(attended_count, total_count, minimum),
                })
            })
            .collect(),
    })
}

/// `student_id` comes from [`resolve_student_id`].
pub async fn list_student_records(
    executor: impl PgExecutor<'_>,
    user: &CurrentUser,
    student_id: Uuid,
    course_id: Option<Uuid>,
    page: &PageQuery,
) -> ApiResult<Page<AttendanceRecord>> {
    let (before_date, before_course_id) = page.decode_cursor::<(NaiveDate, Uuid)>()?.unzip();
    let rows = sqlx::query_as!(
        AttendanceRecord,
        r#"SELECT r.id, r.course_id, c.title AS course_title, r.section_id, r.date,
                  r.status AS "status: AttendanceStatus", r.note
           FROM attendance_records r JOIN courses c ON c.id = r.course_id
           WHERE r.student_id = $1 AND r.tenant_id = $2
             AND ($3::uuid IS NULL OR r.course_id = $3)
             AND ($4::uuid IS NULL OR r.course_id IN (SELECT course_id FROM course_faculty WHERE faculty_id = $4))
             AND ($5::date IS NULL OR (r.date, r.course_id) < ($5, $6))
           ORDER BY r.date DESC, r.course_id DESC LIMIT $7"#,
        student_id,
        user.tenant_id,
        course_id,
        get_faculty_scope(user),
        before_date,
        before_course_id,
        page.get_row_limit(),
    )
    .fetch_all(executor)
    .await?;
    Ok(page.build_page(rows, |record| (record.date, record.course_id)))
}

/// Fails unless the course belongs to the caller's tenant. A deleted course keeps its attendance.
pub async fn require_tenant_course(
    executor: impl PgExecutor<'_>,
    user: &CurrentUser,
    course_id: Uuid,
) -> ApiResult<()> {
    sqlx::query_scalar!("SELECT id FROM courses WHERE id = $1 AND tenant_id = $2", course_id, user.tenant_id)
        .fetch_optional(executor)
        .await?
        .map(drop)
        .ok_or_else(|| ApiError::not_found("courseId", course_id))
}
