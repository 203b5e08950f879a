use chrono::NaiveDate;
use sqlx::PgConnection;
use uuid::Uuid;

use super::models::{CourseStudent, Grade, NewSubmission, Submission, SubmissionStatus};
use crate::error::{ApiError, ApiResult};
use crate::modules::auth::current_user::CurrentUser;

/// The submissions of any of the students to any of the assignments.
pub async fn list_submissions(
    connection: &mut PgConnection,
    assignment_ids: &[Uuid],
    student_ids: &[Uuid],
) -> ApiResult<Vec<Submission>> {
    let submissions = sqlx::query_as!(
        Submission,
        r#"SELECT s.id, s.assignment_id, s.student_id, s.text, s.submitted_at, s.marks, s.feedback, s.updated_at,
                  s.submitted_at > (SELECT due_at FROM assignments WHERE id = s.assignment_id) AS "late!",
                  CASE WHEN s.marks IS NULL THEN 'submitted' ELSE 'graded' END AS "status!: SubmissionStatus",
                  ARRAY(SELECT attachment_id FROM submission_attachments WHERE submission_id = s.id ORDER BY position)
                      AS "attachment_ids!"
           FROM submissions s
           WHERE s.assignment_id = ANY($1) AND s.student_id = ANY($2)"#,
        assignment_ids,
        student_ids,
    )
    .fetch_all(connection)
    .await?;
    Ok(submissions)
}

pub async fn find_submission(
    connection: &mut PgConnection,
    assignment_id: Uuid,
    student_id: Uuid,
) -> ApiResult<Option<Submission>> {
    Ok(list_submissions(connection, &[assignment_id], &[student_id]).await?.pop())
}

pub async fn get_submission(
    connection: &mut PgConnection,
    tenant_id: Uuid,
    id: Uuid,
) -> ApiResult<Submission> {
    let build_error = || ApiError::not_found("submission id", id);
    let key = sqlx::query!(
        "SELECT assignment_id, student_id FROM submissions WHERE id = $1 AND tenant_id = $2",
        id,
        tenant_id
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(build_error)?;
    find_submission(connection, key.assignment_id, key.student_id).await?.ok_or_else(build_error)
}

/// The course's students and whoever else submitted to `assignment_ids`, by section and roll number.
pub async fn list_course_students(
    connection: &mut PgConnection,
    course_id: Uuid,
    assignment_ids: &[Uuid],
    today: NaiveDate,
) -> ApiResult<Vec<CourseStudent>> {
    let students = sqlx::query_as!(
        CourseStudent,
        r#"SELECT u.id AS "student_id!", u.name AS "name!", u.roll_number AS "roll_number?",
                  sections.id AS "section_id?", sections.name AS "section_name?"
           FROM list_course_students($1, $3) enrolled
           FULL JOIN (SELECT DISTINCT student_id FROM submissions WHERE assignment_id = ANY($2)) submitted
               USING (student_id)
           JOIN users u ON u.id = student_id
           LEFT JOIN sections ON sections.id = enrolled.section_id
           ORDER BY sections.name, sections.id, u.roll_number, u.name, u.id"#,
        course_id,
        assignment_ids,
        today,
    )
    .fetch_all(connection)
    .await?;
    Ok(students)
}

pub async fn is_course_student(
    connection: &mut PgConnection,
    user: &CurrentUser,
    course_id: Uuid,
) -> ApiResult<bool> {
    let query = sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM list_course_students($1, $2) WHERE student_id = $3) AS "is_course_student!""#,
        course_id,
        user.today,
        user.id,
    );
    Ok(query.fetch_one(connection).await?)
}

/// Creates or replaces the caller's submission, with its photos.
pub async fn upsert_submission(
    connection: &mut PgConnection,
    user: &CurrentUser,
    submission: &NewSubmission,
) -> ApiResult<Uuid> {
    let id = sqlx::query_scalar!(
        "INSERT INTO submissions AS s (id, tenant_id, assignment_id, student_id, text, submitted_at)
         VALUES ($1, $2, $3, $4, $5, $6)
         ON CONFLICT (assignment_id, student_id) DO UPDATE
         SET text = $5, submitted_at = $6, updated_at = get_next_version(s.updated_at)
         RETURNING id",
        submission.id.unwrap_or_else(Uuid::now_v7),
        user.tenant_id,
        submission.assignment_id,
        user.id,
        &*submission.text,
        user.now,
    )
    .fetch_one(&mut *connection)
    .await?;

    sqlx::query!("DELETE FROM submission_attachments WHERE submission_id = $1", id)
        .execute(&mut *connection)
        .await?;
    sqlx::query!(
        "INSERT INTO submission_attachments (tenant_id, submission_id, attachment_id, position)
         SELECT $1, $2, a.id, a.position FROM unnest($3::uuid[]) WITH ORDINALITY AS a (id, position)",
        user.tenant_id,
        id,
        &*submission.attachment_ids,
    )
    .execute(connection)
    .await?;
    Ok(id)
}

/// Saves the grade, and logs the change if the marks differ.
pub async fn save_grade(
    connection: &mut PgConnection,
    user: &CurrentUser,
    id: Uuid,
    grade: &Grade,
) -> ApiResult<()> {
    sqlx::query!(
        "WITH logged AS (
             INSERT INTO change_log (tenant_id, field, record_id, course_id, student_id, actor_id, changed_at, old_value, new_value)
             SELECT s.tenant_id, 'marks', s.id, a.course_id, s.student_id, $4, $5, trim_scale(s.marks), trim_scale($2)
             FROM submissions s JOIN assignments a ON a.id = s.assignment_id
             WHERE s.id = $1 AND s.marks IS DISTINCT FROM $2
         )
         UPDATE submissions SET marks = $2, feedback = nullif($3, ''), updated_at = get_next_version(updated_at)
         WHERE id = $1",
        id,
        grade.marks,
        grade.feedback.as_deref(),
        user.id,
        user.now,
    )
    .execute(connection)
    .await?;
    Ok(())
}
