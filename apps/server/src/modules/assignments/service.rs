use std::collections::HashMap;

use chrono::{DateTime, Utc};
use rust_decimal::Decimal;
use sqlx::PgConnection;
use uuid::Uuid;

use super::models::{Assignment, AssignmentChanges, AssignmentRecord, NewAssignment};
use super::{repository, submissions};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::http::version::check_version;
use crate::modules::auth::current_user::CurrentUser;
use crate::modules::courses::access::{list_course_student_ids, require_course_staff};
use crate::modules::notices::models::{NewNotice, NoticeTarget};
use crate::modules::notices::repository::insert_notices;
use crate::modules::users::models::Role;

/// Adds a student's own submissions, or the grading progress for staff.
pub async fn describe_assignments(
    connection: &mut PgConnection,
    user: &CurrentUser,
    records: Vec<AssignmentRecord>,
) -> ApiResult<Vec<Assignment>> {
    let ids: Vec<Uuid> = records.iter().map(|record| record.id).collect();
    let (mut submissions, mut progress) = (HashMap::new(), HashMap::new());
    if user.role == Role::Student {
        let own_submissions = submissions::repository::list_submissions(connection, &ids, &[user.id]).await?;
        submissions
            .extend(own_submissions.into_iter().map(|submission| (submission.assignment_id, submission)));
    } else {
        progress = repository::list_progress(connection, &ids, user.today).await?;
    }
    let assignments = records.into_iter().map(|record| Assignment {
        submission: submissions.remove(&record.id),
        progress: progress.remove(&record.id),
        record,
    });
    Ok(assignments.collect())
}

pub async fn describe_assignment(
    connection: &mut PgConnection,
    user: &CurrentUser,
    record: AssignmentRecord,
) -> ApiResult<Assignment> {
    Ok(describe_assignments(connection, user, vec![record]).await?.remove(0))
}

pub async fn create_assignment(
    connection: &mut PgConnection,
    user: &CurrentUser,
    assignment: &NewAssignment,
) -> ApiResult<Assignment> {
    require_course_staff(&mut *connection, user, assignment.course_id).await?;
    let id = repository::insert_assignment(connection, user, assignment).await?;
    let record = repository::get_assignment(connection, user.tenant_id, id).await?;
    notify_students(connection, user, &record, "New assignment").await?;
    describe_assignment(connection, user, record).await
}

pub async fn update_assignment(
    connection: &mut PgConnection,
    user: &CurrentUser,
    id: Uuid,
    changes: &AssignmentChanges,
) -> ApiResult<Assignment> {
    lock_editable_assignment(connection, user, id, changes.base_updated_at).await?;
    let totals = repository::get_submission_totals(connection, id).await?;
    if let (Some(max_marks), Some(highest_marks)) = (changes.max_marks, totals.highest_marks)
        && Decimal::from(max_marks) < highest_marks
    {
        let title = format!("A submission already has {highest_marks} marks. The maximum can't be lower.");
        let detail = format!("maxMarks {max_marks} is below the awarded marks {highest_marks}");
        return Err(ApiError::new(ErrorCode::MarksOutOfRange, title, detail).with_field("maxMarks"));
    }

    let has_changed = repository::update_assignment(connection, id, changes).await?;
    let record = repository::get_assignment(connection, user.tenant_id, id).await?;
    if has_changed {
        notify_students(connection, user, &record, "Assignment changed").await?;
    }
    describe_assignment(connection, user, record).await
}

/// Submissions go with the assignment only for an admin who has confirmed their number.
pub async fn delete_assignment(
    connection: &mut PgConnection,
    user: &CurrentUser,
    id: Uuid,
    base_updated_at: Option<DateTime<Utc>>,
    confirmed_count: Option<i64>,
) -> ApiResult<()> {
    lock_editable_assignment(connection, user, id, base_updated_at).await?;
    let submission_count = repository::get_submission_totals(connection, id).await?.submission_count;
    let is_admin = user.role == Role::Admin;
    if submission_count == 0 || (is_admin && confirmed_count == Some(submission_count)) {
        return repository::delete_assignment(connection, id).await;
    }

    let noun = if submission_count == 1 { "submission" } else { "submissions" };
    let advice =
        if is_admin { "Confirm again to delete everything." } else { "Only an admin can delete it." };
    Err(ApiError::new(
        ErrorCode::AssignmentHasSubmissions,
        format!("This assignment has {submission_count} {noun}. {advice}"),
        format!("deleting assignment id {id} requires an admin and submissionCount={submission_count}"),
    ))
}

async fn lock_editable_assignment(
    connection: &mut PgConnection,
    user: &CurrentUser,
    id: Uuid,
    base_updated_at: Option<DateTime<Utc>>,
) -> ApiResult<()> {
    let record = repository::lock_assignment(connection, user.tenant_id, id).await?;
    require_course_staff(connection, user, record.course_id).await?;
    check_version(base_updated_at, record.updated_at)
}

async fn notify_students(
    connection: &mut PgConnection,
    user: &CurrentUser,
    record: &AssignmentRecord,
    event: &str,
) -> ApiResult<()> {
    let due_at = record.due_at.with_timezone(&user.time_zone).format("%a %-d %b, %H:%M");
    let notice = NewNotice {
        title: format!("{event} in {}", record.course_title),
        body: format!("{} · Due {due_at}", record.title),
        target_type: NoticeTarget::Assignment,
        target_id: record.id.to_string(),
    };
    let student_ids = list_course_student_ids(&mut *connection, user, record.course_id).await?;
    insert_notices(connection, user.tenant_id, &student_ids, &notice, user.now).await
}
