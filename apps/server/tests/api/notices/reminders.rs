use semestra_server::modules::notices::reminders::send_due_reminders;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{Class, College, ResponseExt};

const DUE_DATE_MORNING: &str = "2027-01-12T08:00:00+05:30";

/// The assignment is due at the end of 12 January.
async fn create_class_with_assignment(pool: PgPool) -> (College, Class, Uuid) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;
    let assignment_id = class.create_assignment().await;
    (college, class, assignment_id)
}

async fn send_reminders_at(college: &College, instant: &str) {
    send_due_reminders(&college.app.pool, instant.parse().unwrap()).await.unwrap();
}

async fn count_reminders(college: &College, class: &Class) -> usize {
    let titles = college.list_notice_titles(&class.student).await;
    titles.iter().filter(|title| *title == "Due soon in CS301 course").count()
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn student_is_reminded_once(pool: PgPool) {
    let (college, class, _) = create_class_with_assignment(pool).await;

    send_reminders_at(&college, DUE_DATE_MORNING).await;
    send_reminders_at(&college, "2027-01-12T08:05:00+05:30").await;

    assert_eq!(count_reminders(&college, &class).await, 1);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn no_reminder_is_sent_outside_the_last_day(pool: PgPool) {
    let (college, class, _) = create_class_with_assignment(pool).await;

    send_reminders_at(&college, "2027-01-11T23:59:00+05:30").await;
    send_reminders_at(&college, "2027-01-13T00:00:00+05:30").await;

    assert_eq!(count_reminders(&college, &class).await, 0);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn student_who_submitted_is_not_reminded(pool: PgPool) {
    let (college, class, assignment_id) = create_class_with_assignment(pool).await;
    class.student.submit_work(assignment_id, &[]).await;

    send_reminders_at(&college, DUE_DATE_MORNING).await;

    assert_eq!(count_reminders(&college, &class).await, 0);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn new_due_time_gets_its_own_reminder(pool: PgPool) {
    let (college, class, assignment_id) = create_class_with_assignment(pool).await;
    send_reminders_at(&college, DUE_DATE_MORNING).await;
    let changes = json!({"dueAt": "2027-01-14T23:59:59.999+05:30"});
    class.faculty.patch(&format!("/assignments/{assignment_id}"), changes).await.get_body();

    send_reminders_at(&college, "2027-01-14T08:00:00+05:30").await;

    assert_eq!(count_reminders(&college, &class).await, 2);
}
