//! Who may read and change what belongs to a course.

use sqlx::PgExecutor;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::modules::auth::current_user::CurrentUser;
use crate::modules::users::models::Role;

pub struct CourseLabel {
    pub code: String,
    pub title: String,
}

/// Admits admins, the course's faculty, and students who take or took the course.
pub async fn require_course_reader(
    executor: impl PgExecutor<'_>,
    user: &CurrentUser,
    course_id: Uuid,
) -> ApiResult<CourseLabel> {
    let row = sqlx::query!(
        r#"SELECT c.code, c.title,
                  CASE $4::user_role
                      WHEN 'admin' THEN true
                      WHEN 'faculty' THEN EXISTS (SELECT FROM course_faculty WHERE course_id = $1 AND faculty_id = $3)
                      ELSE EXISTS (SELECT FROM enrollments WHERE course_id = $1 AND student_id = $3)
                          OR EXISTS (SELECT FROM attendance_student_totals WHERE course_id = $1 AND student_id = $3)
                          OR EXISTS (SELECT FROM submissions s JOIN assignments a ON a.id = s.assignment_id
                                     WHERE a.course_id = $1 AND s.student_id = $3)
                  END AS "is_permitted!"
           FROM courses c WHERE c.id = $1 AND c.tenant_id = $2 AND c.deleted_at IS NULL"#,
        course_id,
        user.tenant_id,
        user.id,
        user.role as Role,
    )
    .fetch_optional(executor)
    .await?
    .ok_or_else(|| ApiError::not_found("courseId", course_id))?;

    if !row.is_permitted {
        return Err(ApiError::forbidden(format!(
            "the caller neither teaches nor takes courseId {course_id}"
        )));
    }
    Ok(CourseLabel { code: row.code, title: row.title })
}

/// Admits admins and the course's faculty.
pub async fn require_course_staff(
    executor: impl PgExecutor<'_>,
    user: &CurrentUser,
    course_id: Uuid,
) -> ApiResult<CourseLabel> {
    let course = require_course_reader(executor, user, course_id).await?;
    if user.role == Role::Student {
        return Err(ApiError::forbidden(format!("the caller does not teach courseId {course_id}")));
    }
    Ok(course)
}

/// The enabled students who take the course today, or on its nearest day. The caller has checked
/// that the course belongs to their tenant.
pub async fn list_course_student_ids(
    executor: impl PgExecutor<'_>,
    user: &CurrentUser,
    course_id: Uuid,
) -> ApiResult<Vec<Uuid>> {
    let query = sqlx::query_scalar!(
        r#"SELECT student_id AS "student_id!" FROM list_course_students($1, $2)"#,
        course_id,
        user.today,
    );
    Ok(query.fetch_all(executor).await?)
}
