use sqlx::PgConnection;
use uuid::Uuid;

use super::models::{ContentHeadline, DueAssignment, StudentHome, TransportStatus};
use crate::error::ApiResult;
use crate::modules::attendance::summary::repository::get_attendance_summary;
use crate::modules::auth::current_user::CurrentUser;
use crate::modules::timetable::periods::repository::list_periods;
use crate::modules::timetable::scope::Scope;

pub async fn load_home(connection: &mut PgConnection, user: &CurrentUser) -> ApiResult<StudentHome> {
    let mut attendance = get_attendance_summary(&mut *connection, user, user.id).await?.items;
    attendance.retain(|course| course.is_current);
    let course_ids: Vec<Uuid> = attendance.iter().map(|course| course.course_id).collect();

    Ok(StudentHome {
        periods: list_periods(
            &mut *connection,
            user.tenant_id,
            &Scope::from_user(user),
            user.today,
            user.today,
        )
        .await?,
        attendance,
        due_assignments: list_due_assignments(connection, user, &course_ids).await?,
        latest_content: list_latest_content(connection, &course_ids).await?,
        transport: find_transport_status(connection, user).await?,
    })
}

async fn list_due_assignments(
    connection: &mut PgConnection,
    user: &CurrentUser,
    course_ids: &[Uuid],
) -> ApiResult<Vec<DueAssignment>> {
    let query = sqlx::query_as!(
        DueAssignment,
        r#"SELECT id, course_id, (SELECT code FROM courses WHERE id = a.course_id) AS "course_code!", title, due_at
           FROM assignments a
           WHERE course_id = ANY($1) AND due_at > $3::timestamptz - interval '7 days'
             AND NOT EXISTS (SELECT FROM submissions WHERE assignment_id = a.id AND student_id = $2)
           ORDER BY due_at, id LIMIT 5"#,
        course_ids,
        user.id,
        user.now,
    );
    Ok(query.fetch_all(connection).await?)
}

async fn list_latest_content(
    connection: &mut PgConnection,
    course_ids: &[Uuid],
) -> ApiResult<Vec<ContentHeadline>> {
    let query = sqlx::query_as!(
        ContentHeadline,
        r#"SELECT id, course_id, (SELECT code FROM courses WHERE id = c.course_id) AS "course_code!", title, created_at
           FROM unnest($1::uuid[]) AS requested_id,
                LATERAL (SELECT * FROM content_items WHERE course_id = requested_id
                         ORDER BY created_at DESC, id DESC LIMIT 3) c
           ORDER BY created_at DESC, id DESC LIMIT 3"#,
        course_ids,
    );
    Ok(query.fetch_all(connection).await?)
}

async fn find_transport_status(
    connection: &mut PgConnection,
    user: &CurrentUser,
) -> ApiResult<Option<TransportStatus>> {
    let Some(route_id) = user.route_id else { return Ok(None) };
    let query = sqlx::query_as!(
        TransportStatus,
        r#"SELECT r.name AS "route_name!", latest.scanned_at AS "boarded_at?",
                  (SELECT number FROM buses WHERE id = latest.bus_id) AS "bus_number?"
           FROM routes r
           LEFT JOIN (SELECT scanned_at, bus_id FROM boardings WHERE student_id = $2 ORDER BY scanned_at DESC LIMIT 1) latest
               ON true
           WHERE r.id = $1"#,
        route_id,
        user.id,
    );
    Ok(query.fetch_optional(connection).await?)
}
