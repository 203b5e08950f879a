//! Reminds students of unsubmitted work that is due within a day.

use chrono::{DateTime, NaiveDate, TimeDelta, Utc};
use chrono_tz::Tz;
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::models::{NewNotice, NoticeTarget};
use super::repository::insert_notices;
use crate::error::{ApiError, ApiResult};

const LEAD_TIME: TimeDelta = TimeDelta::hours(24);

struct DueAssignment {
    id: Uuid,
    tenant_id: Uuid,
    title: String,
    due_at: DateTime<Utc>,
    course_title: String,
    time_zone: String,
}

/// Reminds each student once per assignment and due time, however often it runs.
pub async fn send_due_reminders(pool: &PgPool, now: DateTime<Utc>) -> ApiResult<()> {
    for assignment in list_due_assignments(pool, now).await? {
        let time_zone: Tz = assignment.time_zone.parse().map_err(ApiError::internal_error)?;
        let due_at = assignment.due_at.with_timezone(&time_zone).format("%a %-d %b, %H:%M");
        let notice = NewNotice {
            title: format!("Due soon in {}", assignment.course_title),
            body: format!("{} · Due {due_at}", assignment.title),
            target_type: NoticeTarget::Assignment,
            target_id: assignment.id.to_string(),
        };
        let today = now.with_timezone(&time_zone).date_naive();
        let mut transaction = pool.begin().await?;
        let student_ids = insert_reminders(&mut transaction, &assignment, today).await?;
        insert_notices(&mut transaction, assignment.tenant_id, &student_ids, &notice, now).await?;
        transaction.commit().await?;
    }
    sqlx::query!("DELETE FROM assignment_reminders WHERE due_at < $1", now - LEAD_TIME).execute(pool).await?;
    Ok(())
}

async fn list_due_assignments(pool: &PgPool, now: DateTime<Utc>) -> sqlx::Result<Vec<DueAssignment>> {
    sqlx::query_as!(
        DueAssignment,
        "SELECT a.id, a.tenant_id, a.title, a.due_at, c.title AS course_title, t.time_zone
         FROM assignments a JOIN courses c ON c.id = a.course_id JOIN tenants t ON t.id = a.tenant_id
         WHERE a.due_at > $1 AND a.due_at <= $2 AND t.active",
        now,
        now + LEAD_TIME,
    )
    .fetch_all(pool)
    .await
}

/// Returns the students to remind: none if the assignment was deleted or rescheduled meanwhile.
async fn insert_reminders(
    connection: &mut PgConnection,
    assignment: &DueAssignment,
    today: NaiveDate,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "WITH assignment AS (SELECT course_id FROM assignments WHERE id = $1 AND due_at = $2 FOR KEY SHARE)
         INSERT INTO assignment_reminders (assignment_id, due_at, student_id)
         SELECT $1, $2, s.student_id FROM assignment a, list_course_students(a.course_id, $3) s
         WHERE NOT EXISTS (SELECT FROM submissions WHERE assignment_id = $1 AND student_id = s.student_id)
         ON CONFLICT DO NOTHING
         RETURNING student_id",
        assignment.id,
        assignment.due_at,
        today,
    )
    .fetch_all(connection)
    .await
}
