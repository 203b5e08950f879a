use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::models::{Announcement, Audience, NewAnnouncement};
use crate::error::{ApiError, ApiResult};
use crate::modules::auth::current_user::CurrentUser;
use crate::modules::users::models::Role;

/// Only admins and recipients find an announcement.
pub async fn get_announcement(
    executor: impl PgExecutor<'_>,
    user: &CurrentUser,
    id: Uuid,
) -> ApiResult<Announcement> {
    sqlx::query_as!(
        Announcement,
        "SELECT a.id, a.title, a.body, a.audience_name, a.recipient_count, u.name AS author_name, a.created_at
         FROM announcements a JOIN users u ON u.id = a.created_by
         WHERE a.id = $1 AND a.tenant_id = $2
           AND ($3 OR EXISTS (
               SELECT FROM notices WHERE user_id = $4 AND target_type = 'announcement' AND target_id = a.id::text
           ))",
        id,
        user.tenant_id,
        user.role == Role::Admin,
        user.id,
    )
    .fetch_optional(executor)
    .await?
    .ok_or_else(|| ApiError::not_found("announcement id", id))
}

pub async fn insert_announcement(
    connection: &mut PgConnection,
    author: &CurrentUser,
    announcement: &NewAnnouncement,
    audience_name: &str,
    recipient_ids: &[Uuid],
) -> ApiResult<Uuid> {
    let id = announcement.id.unwrap_or_else(Uuid::now_v7);
    sqlx::query!(
        "INSERT INTO announcements (id, tenant_id, title, body, audience_name, recipient_count, created_by, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8)",
        id,
        author.tenant_id,
        &*announcement.title,
        &*announcement.body,
        audience_name,
        i32::try_from(recipient_ids.len()).map_err(ApiError::internal_error)?,
        author.id,
        author.now,
    )
    .execute(connection)
    .await?;
    Ok(id)
}

/// Excludes the author.
pub async fn list_recipient_ids(
    connection: &mut PgConnection,
    author: &CurrentUser,
    audience: &Audience,
) -> ApiResult<Vec<Uuid>> {
    let (role, section_ids, route_id) = match audience {
        Audience::Everyone => (None, None, None),
        Audience::Role { role } => (Some(*role), None, None),
        Audience::Sections { section_ids } => (None, Some(&**section_ids), None),
        Audience::Route { route_id } => (None, None, Some(*route_id)),
    };
    Ok(sqlx::query_scalar!(
        "SELECT id FROM users
         WHERE tenant_id = $1 AND id <> $2 AND NOT disabled
           AND ($3::user_role IS NULL OR role = $3)
           AND ($4::uuid IS NULL OR route_id = $4)
           AND ($5::uuid[] IS NULL OR id IN (
               SELECT student_id FROM section_memberships WHERE section_id = ANY($5) AND period @> $6::date
           ))",
        author.tenant_id,
        author.id,
        role as Option<Role>,
        route_id,
        section_ids,
        author.today,
    )
    .fetch_all(connection)
    .await?)
}

pub async fn list_section_names(
    connection: &mut PgConnection,
    tenant_id: Uuid,
    ids: &[Uuid],
) -> ApiResult<Vec<String>> {
    Ok(sqlx::query_scalar!(
        "SELECT name FROM sections WHERE tenant_id = $1 AND id = ANY($2) ORDER BY name",
        tenant_id,
        ids,
    )
    .fetch_all(connection)
    .await?)
}

pub async fn mark_own_copy_read(
    connection: &mut PgConnection,
    author: &CurrentUser,
    id: Uuid,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE notices SET read = true
         WHERE user_id = $1 AND NOT read AND target_type = 'announcement' AND target_id = $2",
        author.id,
        id.to_string(),
    )
    .execute(connection)
    .await?;
    Ok(())
}
