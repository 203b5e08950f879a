use chrono::TimeDelta;
use sqlx::PgConnection;

use super::models::{FacultyHome, MarkableClass, PendingGrading};
use crate::error::ApiResult;
use crate::modules::attendance::models::EDIT_WINDOW_DAYS;
use crate::modules::auth::current_user::CurrentUser;
use crate::modules::holidays::service::list_non_teaching_dates;
use crate::modules::timetable::periods::repository::list_periods;
use crate::modules::timetable::scope::Scope;

pub async fn load_home(connection: &mut PgConnection, user: &CurrentUser) -> ApiResult<FacultyHome> {
    Ok(FacultyHome {
        periods: list_periods(
            &mut *connection,
            user.tenant_id,
            &Scope::from_user(user),
            user.today,
            user.today,
        )
        .await?,
        pending_grading: list_pending_grading(connection, user).await?,
        unmarked_classes: list_markable_classes(connection, user).await?,
    })
}

/// Includes ended courses, because grading often outlasts the term.
async fn list_pending_grading(
    connection: &mut PgConnection,
    user: &CurrentUser,
) -> ApiResult<Vec<PendingGrading>> {
    let query = sqlx::query_as!(
        PendingGrading,
        r#"SELECT a.id AS assignment_id, (SELECT code FROM courses WHERE id = a.course_id) AS "course_code!", a.title,
                  s.submitted_count AS "submitted_count!", s.graded_count AS "graded_count!"
           FROM course_faculty f
           JOIN assignments a ON a.course_id = f.course_id
           CROSS JOIN LATERAL (
               SELECT count(*) AS submitted_count, count(marks) AS graded_count FROM submissions WHERE assignment_id = a.id
           ) s
           WHERE f.faculty_id = $1 AND s.graded_count < s.submitted_count
           ORDER BY a.due_at, a.id"#,
        user.id,
    );
    Ok(query.fetch_all(connection).await?)
}

async fn list_markable_classes(
    connection: &mut PgConnection,
    user: &CurrentUser,
) -> ApiResult<Vec<MarkableClass>> {
    let edit_window = TimeDelta::days(EDIT_WINDOW_DAYS.cast_signed());
    let (from, to) = (user.today - edit_window, user.today - TimeDelta::days(1));
    let non_teaching_dates = list_non_teaching_dates(connection, user.tenant_id, from, to).await?;
    let query = sqlx::query_as!(
        MarkableClass,
        r#"SELECT DISTINCT u.course_id AS "course_id!", c.title AS "course_title!", u.date AS "date!",
                  u.date + ($6::date - $2::date) AS "editable_until!",
                  array_agg(s.id ORDER BY s.name) AS "section_ids!", array_agg(s.name ORDER BY s.name) AS "section_names!"
           FROM list_unmarked_classes($1, $2, $3, $6::date::timestamp, $4) u
           JOIN courses c ON c.id = u.course_id
           JOIN sections s ON s.id = u.section_id
           WHERE u.course_id = ANY(ARRAY(SELECT course_id FROM course_faculty WHERE faculty_id = $5)) AND u.faculty_id = $5
           GROUP BY u.slot_id, u.times, u.course_id, c.title, u.date
           ORDER BY u.date, c.title"#,
        user.tenant_id,
        from,
        to,
        &non_teaching_dates,
        user.id,
        user.today,
    );
    Ok(query.fetch_all(connection).await?)
}
