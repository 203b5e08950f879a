//! Submitting and grading. Both lock the assignment first, which orders them with each other and
//! with changes of its due time and maximum marks.

use std::collections::HashMap;

use rust_decimal::Decimal;
use sqlx::PgConnection;
use uuid::Uuid;

use super::models::{Grade, NewSubmission, Submission, SubmissionRosterEntry, SubmissionStatus};
use super::repository;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::http::version::check_version;
use crate::modules::assignments::models::AssignmentRecord;
use crate::modules::assignments::repository::{get_assignment, lock_assignment};
use crate::modules::attachments::repository::require_attachable;
use crate::modules::auth::current_user::CurrentUser;
use crate::modules::courses::access::{require_course_reader, require_course_staff};
use crate::modules::notices::models::{NewNotice, NoticeTarget};
use crate::modules::notices::repository::insert_notices;

const MAX_MARKS_DECIMALS: u32 = 2;

pub async fn list_roster(
    connection: &mut PgConnection,
    user: &CurrentUser,
    assignment_id: Uuid,
) -> ApiResult<Vec<SubmissionRosterEntry>> {
    let assignment = get_assignment(connection, user.tenant_id, assignment_id).await?;
    require_course_staff(&mut *connection, user, assignment.course_id).await?;

    let students =
        repository::list_course_students(connection, assignment.course_id, &[assignment_id], user.today)
            .await?;
    let student_ids: Vec<Uuid> = students.iter().map(|student| student.student_id).collect();
    let mut submissions: HashMap<Uuid, Submission> =
        repository::list_submissions(connection, &[assignment_id], &student_ids)
            .await?
            .into_iter()
            .map(|submission| (submission.student_id, submission))
            .collect();
    let entries = students.into_iter().map(|student| SubmissionRosterEntry {
        submission: submissions.remove(&student.student_id),
        student,
    });
    Ok(entries.collect())
}

pub async fn read_submission(
    connection: &mut PgConnection,
    user: &CurrentUser,
    id: Uuid,
) -> ApiResult<Submission> {
    let submission = repository::get_submission(connection, user.tenant_id, id).await?;
    if submission.student_id != user.id {
        let assignment = get_assignment(connection, user.tenant_id, submission.assignment_id).await?;
        require_course_staff(connection, user, assignment.course_id).await?;
    }
    Ok(submission)
}

pub async fn submit_work(
    connection: &mut PgConnection,
    user: &CurrentUser,
    work: &NewSubmission,
) -> ApiResult<Submission> {
    let assignment = lock_assignment(connection, user.tenant_id, work.assignment_id).await?;
    require_course_reader(&mut *connection, user, assignment.course_id).await?;
    if work.text.is_empty() && work.attachment_ids.is_empty() {
        return Err(ApiError::invalid_field(
            "text",
            "Write an answer or add a photo.",
            "text and attachmentIds are empty",
        ));
    }
    match repository::find_submission(connection, assignment.id, user.id).await? {
        Some(previous) => check_replaceable(&previous, work, user.now > assignment.due_at)?,
        None => require_enrollment(connection, user, assignment.course_id).await?,
    }
    require_attachable(connection, user, &work.attachment_ids, &[]).await?;

    let id = repository::upsert_submission(connection, user, work).await?;
    repository::get_submission(connection, user.tenant_id, id).await
}

/// A student who has left the course can still read it, but can start no new work in it.
async fn require_enrollment(
    connection: &mut PgConnection,
    user: &CurrentUser,
    course_id: Uuid,
) -> ApiResult<()> {
    if repository::is_course_student(connection, user, course_id).await? {
        return Ok(());
    }
    let detail = format!("the caller has left courseId {course_id}");
    Err(ApiError::new(ErrorCode::Forbidden, "You no longer take this course.", detail))
}

fn check_replaceable(previous: &Submission, work: &NewSubmission, is_past_due: bool) -> ApiResult<()> {
    if previous.status == SubmissionStatus::Graded {
        return Err(ApiError::new(
            ErrorCode::AlreadyGraded,
            "This has been graded, so it can't be replaced.",
            format!("submission id {} is graded", previous.id),
        ));
    }
    if work.base_updated_at == Some(None) {
        let detail = format!("baseUpdatedAt is null but submission id {} exists", previous.id);
        return Err(ApiError::version_conflict(detail));
    }
    check_version(work.base_updated_at.flatten(), previous.updated_at)?;
    if is_past_due && !previous.late && work.confirm_late != Some(true) {
        return Err(ApiError::new(
            ErrorCode::LateConfirmationRequired,
            "The due time has passed. This would replace your on-time work and be marked Late.",
            format!(
                "replacing the on-time submission id {} after dueAt requires confirmLate=true",
                previous.id
            ),
        ));
    }
    Ok(())
}

pub async fn grade_submission(
    connection: &mut PgConnection,
    user: &CurrentUser,
    id: Uuid,
    grade: &Grade,
) -> ApiResult<Submission> {
    let assignment_id = repository::get_submission(connection, user.tenant_id, id).await?.assignment_id;
    let assignment = lock_assignment(connection, user.tenant_id, assignment_id).await?;
    require_course_staff(&mut *connection, user, assignment.course_id).await?;
    check_marks(grade.marks, assignment.max_marks)?;
    // Read again: the student may have resubmitted before the lock was taken.
    let previous = repository::get_submission(connection, user.tenant_id, id).await?;
    check_version(grade.base_updated_at, previous.updated_at)?;

    repository::save_grade(connection, user, id, grade).await?;
    let graded = repository::get_submission(connection, user.tenant_id, id).await?;
    if (graded.marks, &graded.feedback) != (previous.marks, &previous.feedback) {
        let notice = build_grade_notice(&assignment, id, grade.marks);
        insert_notices(connection, user.tenant_id, &[graded.student_id], &notice, user.now).await?;
    }
    Ok(graded)
}

fn check_marks(marks: Decimal, max_marks: i32) -> ApiResult<()> {
    if !(Decimal::ZERO..=Decimal::from(max_marks)).contains(&marks) {
        let title = format!("Enter marks from 0 to {max_marks}.");
        let detail = format!("marks {marks} is outside 0 to maxMarks {max_marks}");
        return Err(ApiError::new(ErrorCode::MarksOutOfRange, title, detail).with_field("marks"));
    }
    if marks.normalize().scale() > MAX_MARKS_DECIMALS {
        let detail = format!("marks {marks} has more than {MAX_MARKS_DECIMALS} decimals");
        return Err(ApiError::invalid_field("marks", "Use at most two decimals.", detail));
    }
    Ok(())
}

fn build_grade_notice(assignment: &AssignmentRecord, submission_id: Uuid, marks: Decimal) -> NewNotice {
    NewNotice {
        title: format!("Graded: {}", assignment.title),
        body: format!("{} of {} in {}", marks.normalize(), assignment.max_marks, assignment.course_title),
        target_type: NoticeTarget::Submission,
        target_id: submission_id.to_string(),
    }
}
