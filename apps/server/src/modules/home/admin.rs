use chrono::TimeDelta;
use sqlx::PgConnection;

use super::models::{AdminHome, AttendanceDay, RecordCounts, ShortageCounts};
use crate::error::ApiResult;
use crate::modules::auth::current_user::CurrentUser;
use crate::modules::holidays::service::list_non_teaching_dates;

const UNMARKED_LOOKBACK: TimeDelta = TimeDelta::days(7);

pub async fn load_home(connection: &mut PgConnection, user: &CurrentUser) -> ApiResult<AdminHome> {
    let days = sqlx::query!(
        r#"SELECT date AS "date!", get_attendance_percentage(attended_count, total_count) AS "percentage!",
                  get_attendance_percentage((sum(attended_count) OVER ())::bigint, (sum(total_count) OVER ())::bigint)
                      AS "overall_percentage!"
           FROM (
               SELECT date, sum(attended_count) AS attended_count, sum(total_count) AS total_count
               FROM attendance_sheet_totals
               WHERE tenant_id = $1 AND date > $2::date - 60 AND total_count > 0
               GROUP BY date ORDER BY date DESC LIMIT 10
           ) days
           ORDER BY date"#,
        user.tenant_id,
        user.today,
    )
    .fetch_all(&mut *connection)
    .await?;

    Ok(AdminHome {
        counts: count_records(connection, user).await?,
        attendance_days: days
            .iter()
            .map(|day| AttendanceDay { date: day.date, percentage: day.percentage })
            .collect(),
        attendance_percentage: days.first().map(|day| day.overall_percentage),
        shortage: count_shortages(connection, user).await?,
        unmarked_class_count: count_unmarked_classes(connection, user).await?,
    })
}

async fn count_records(connection: &mut PgConnection, user: &CurrentUser) -> ApiResult<RecordCounts> {
    let query = sqlx::query_as!(
        RecordCounts,
        r#"SELECT count(*) FILTER (WHERE role = 'student') AS "student_count!",
                  count(*) FILTER (WHERE role = 'faculty') AS "faculty_count!",
                  (SELECT count(*) FROM courses WHERE tenant_id = $1 AND deleted_at IS NULL AND period && daterange($2, NULL))
                      AS "course_count!",
                  (SELECT count(*) FROM sections WHERE tenant_id = $1 AND deleted_at IS NULL) AS "section_count!",
                  (SELECT count(*) FROM routes WHERE tenant_id = $1 AND deleted_at IS NULL) AS "route_count!",
                  EXISTS (SELECT FROM slots WHERE tenant_id = $1) AS "has_slots!"
           FROM users WHERE tenant_id = $1 AND NOT disabled"#,
        user.tenant_id,
        user.today,
    );
    Ok(query.fetch_one(connection).await?)
}

async fn count_shortages(connection: &mut PgConnection, user: &CurrentUser) -> ApiResult<ShortageCounts> {
    let query = sqlx::query_as!(
        ShortageCounts,
        r#"SELECT count(DISTINCT t.student_id) AS "student_count!", count(DISTINCT t.course_id) AS "course_count!"
           FROM attendance_student_totals t
           JOIN courses c ON c.id = t.course_id
           JOIN users u ON u.id = t.student_id
           WHERE c.tenant_id = $1 AND c.deleted_at IS NULL AND c.period @> $2::date AND NOT u.disabled
             AND is_below_minimum(t.attended_count, t.total_count, $3)"#,
        user.tenant_id,
        user.today,
        user.attendance_minimum,
    );
    Ok(query.fetch_one(connection).await?)
}

async fn count_unmarked_classes(connection: &mut PgConnection, user: &CurrentUser) -> ApiResult<i64> {
    let (from, to) = (user.today - UNMARKED_LOOKBACK, user.today - TimeDelta::days(1));
    let non_teaching_dates = list_non_teaching_dates(connection, user.tenant_id, from, to).await?;
    let query = sqlx::query_scalar!(
        r#"SELECT count(DISTINCT (slot_id, date, times)) AS "count!"
           FROM list_unmarked_classes($1, $2, $3, $5::date::timestamp, $4)"#,
        user.tenant_id,
        from,
        to,
        &non_teaching_dates,
        user.today,
    );
    Ok(query.fetch_one(connection).await?)
}
