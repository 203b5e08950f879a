//! The SQL that changes users.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::models::{NewUser, Role, UserChanges};
use crate::error::{ApiError, ApiResult, ConstraintResult, ErrorCode};
use crate::modules::auth::current_user::CurrentUser;
use crate::modules::courses::links::{FacultyRemoval, check_substitutions};

/// Locks the user until the transaction ends and returns whether they are disabled.
pub async fn lock_user(connection: &mut PgConnection, tenant_id: Uuid, id: Uuid) -> ApiResult<bool> {
    sqlx::query_scalar!(
        "SELECT disabled FROM users WHERE id = $1 AND tenant_id = $2 AND deleted_at IS NULL FOR UPDATE",
        id,
        tenant_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::not_found("user id", id))
}

pub async fn insert_user(
    connection: &mut PgConnection,
    tenant_id: Uuid,
    user: &NewUser,
    now: DateTime<Utc>,
) -> ApiResult<Uuid> {
    sqlx::query_scalar!(
        "INSERT INTO users (id, tenant_id, role, name, email, roll_number, route_id, disabled, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9) RETURNING id",
        user.id.unwrap_or_else(Uuid::now_v7),
        tenant_id,
        user.role as Role,
        &*user.name,
        &*user.email,
        user.roll_number.as_deref(),
        user.route_id,
        user.disabled.unwrap_or(false),
        now,
    )
    .fetch_one(connection)
    .await
    .map_constraint(map_email_constraint)
}

pub async fn update_user(connection: &mut PgConnection, id: Uuid, changes: &UserChanges) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE users
         SET role = coalesce($2, role), name = coalesce($3, name), email = coalesce($4, email),
             roll_number = CASE WHEN $5 THEN $6 WHEN coalesce($2, role) = 'student' THEN roll_number END,
             route_id = CASE WHEN $7 THEN $8 ELSE route_id END,
             disabled = coalesce($9, disabled), updated_at = get_next_version(updated_at)
         WHERE id = $1",
        id,
        changes.role as Option<Role>,
        changes.name.as_deref(),
        changes.email.as_deref(),
        changes.roll_number.is_some(),
        changes.roll_number.as_ref().and_then(Option::as_deref),
        changes.route_id.is_some(),
        changes.route_id.flatten(),
        changes.disabled,
    )
    .execute(connection)
    .await
    .map_constraint(map_email_constraint)?;
    Ok(())
}

/// Fails unless `route_id` is a route of the tenant, and keeps it from being deleted meanwhile.
pub async fn require_route(connection: &mut PgConnection, tenant_id: Uuid, route_id: Uuid) -> ApiResult<()> {
    sqlx::query_scalar!(
        "SELECT id FROM routes WHERE id = $1 AND tenant_id = $2 AND deleted_at IS NULL FOR SHARE",
        route_id,
        tenant_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::not_found("routeId", route_id))?;
    Ok(())
}

/// Makes the faculty member teach exactly `course_ids`.
pub async fn set_taught_courses(
    connection: &mut PgConnection,
    caller: &CurrentUser,
    faculty_id: Uuid,
    course_ids: &[Uuid],
) -> ApiResult<()> {
    let found_ids = sqlx::query_scalar!(
        "SELECT id FROM courses WHERE id = ANY($1) AND tenant_id = $2 AND deleted_at IS NULL
         ORDER BY id FOR NO KEY UPDATE",
        course_ids,
        caller.tenant_id,
    )
    .fetch_all(&mut *connection)
    .await?;
    if let Some(missing_id) = course_ids.iter().find(|id| !found_ids.contains(id)) {
        return Err(ApiError::not_found("courseIds", missing_id));
    }

    check_substitutions(
        connection,
        caller,
        FacultyRemoval::FromFaculty { faculty_id, kept_course_ids: course_ids },
    )
    .await?;

    // A course's `facultyIds` change with this, so its version advances.
    sqlx::query!(
        "WITH removed AS (
             DELETE FROM course_faculty WHERE faculty_id = $2 AND course_id <> ALL($3) RETURNING course_id
         ),
         added AS (
             INSERT INTO course_faculty (tenant_id, faculty_id, course_id) SELECT $1, $2, unnest($3::uuid[])
             ON CONFLICT DO NOTHING RETURNING course_id
         )
         UPDATE courses SET updated_at = get_next_version(updated_at)
         WHERE id IN (SELECT course_id FROM removed UNION ALL SELECT course_id FROM added)",
        caller.tenant_id,
        faculty_id,
        course_ids,
    )
    .execute(connection)
    .await
    // Only the timetable refers to `course_faculty`, so any violation means that classes remain.
    .map_constraint(|constraint| {
        let title = "This person still teaches classes in the timetable. Reassign those first.";
        let detail = format!("user id {faculty_id} teaches slots of a removed course ({constraint})");
        Some(ApiError::new(ErrorCode::RecordInUse, title, detail).with_field("courseIds"))
    })?;
    Ok(())
}

/// Fails if this transaction has left the tenant without an enabled admin. Concurrent changes are
/// covered only if the transaction began with `tenants::repository::lock_tenant`.
pub async fn require_enabled_admin(connection: &mut PgConnection, tenant_id: Uuid) -> ApiResult<()> {
    let has_admin = sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM users WHERE tenant_id = $1 AND role = 'admin' AND NOT disabled) AS "has_admin!""#,
        tenant_id,
    )
    .fetch_one(connection)
    .await?;
    if has_admin {
        return Ok(());
    }
    Err(ApiError::new(
        ErrorCode::LastAdminRequired,
        "This is the only active admin. Make someone else an admin first.",
        "the tenant would have no enabled admin",
    ))
}

/// Erases what identifies the user. The row stays, so that their attendance and boardings do.
/// Their photos lose their references here, and a background job then deletes the files.
pub async fn anonymise_user(connection: &mut PgConnection, id: Uuid, now: DateTime<Utc>) -> ApiResult<()> {
    sqlx::query!(
        "WITH deleted_submissions AS (DELETE FROM submissions WHERE student_id = $1),
              deleted_marks AS (DELETE FROM change_log WHERE student_id = $1 AND field = 'marks'),
              deleted_notices AS (DELETE FROM notices WHERE user_id = $1),
              erased_notes AS (
                  UPDATE attendance_records SET note = NULL, updated_at = get_next_version(updated_at)
                  WHERE student_id = $1 AND note IS NOT NULL
              )
         UPDATE users
         SET name = 'Removed user', email = NULL, roll_number = NULL, route_id = NULL, password_hash = NULL,
             auth_uid = gen_random_uuid(), disabled = true, deleted_at = $2, updated_at = get_next_version(updated_at)
         WHERE id = $1",
        id,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

fn map_email_constraint(constraint: &str) -> Option<ApiError> {
    (constraint == "users_email_key").then(|| {
        ApiError::new(
            ErrorCode::DuplicateEmail,
            "Someone here already has this email.",
            "email matches another user",
        )
        .with_field("email")
    })
}
