use sqlx::PgPool;

use super::{Sheet, TODAY, save_history};
use crate::support::College;

const ABSENT: &str = "Marked absent in CS301 course";
const BELOW: &str = "Attendance below 75% in CS301 course";

async fn list_notice_titles(college: &College) -> Vec<String> {
    sqlx::query_scalar("SELECT title FROM notices ORDER BY title").fetch_all(&college.app.pool).await.unwrap()
}

#[sqlx::test]
async fn absence_at_the_minimum_gives_an_absence_notice(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;
    save_history(&college, &class, &["present", "late", "present", "absent"]).await;

    assert_eq!(list_notice_titles(&college).await, [ABSENT]);
}

#[sqlx::test]
async fn staying_below_the_minimum_is_announced_once(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;
    save_history(&college, &class, &["present", "absent", "absent"]).await;

    assert_eq!(list_notice_titles(&college).await, [BELOW, ABSENT]);
}

#[sqlx::test]
async fn each_crossing_is_announced(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;
    save_history(&college, &class, &["absent", "present", "present", "present", "absent"]).await;

    assert_eq!(list_notice_titles(&college).await, [BELOW, BELOW]);
}

#[sqlx::test]
async fn correction_to_absent_can_cross_the_minimum(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;
    save_history(&college, &class, &["present", "present", "present"]).await;

    save_history(&college, &class, &["absent"]).await;

    assert_eq!(list_notice_titles(&college).await, [BELOW]);
}

#[sqlx::test]
async fn saving_an_absence_again_gives_no_second_notice(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;
    let sheet = Sheet::new(&class, TODAY);
    sheet.save_statuses(&class.faculty, &[(class.student.id, "absent")]).await;

    sheet.save_statuses(&class.faculty, &[(class.student.id, "absent")]).await;

    assert_eq!(list_notice_titles(&college).await.len(), 1);
}
