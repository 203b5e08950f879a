use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::models::AttachmentParent;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::modules::auth::current_user::CurrentUser;

/// Claims `id` for the caller, or renews their claim. Returns whether its photo is already stored.
pub async fn claim_attachment(pool: &PgPool, user: &CurrentUser, id: Uuid) -> ApiResult<bool> {
    sqlx::query_scalar!(
        "INSERT INTO attachments AS a (id, tenant_id, uploaded_by, created_at) VALUES ($1, $2, $3, $4)
         ON CONFLICT (id) DO UPDATE SET created_at = $4 WHERE a.uploaded_by = $3
         RETURNING stored",
        id,
        user.tenant_id,
        user.id,
        user.now,
    )
    .fetch_optional(pool)
    .await?
    .ok_or_else(|| {
        ApiError::new(ErrorCode::DuplicateId, "Add this photo again.", format!("id {id} is already in use"))
    })
}

pub async fn mark_attachment_stored(pool: &PgPool, id: Uuid) -> ApiResult<()> {
    sqlx::query!("UPDATE attachments SET stored = true WHERE id = $1", id).execute(pool).await?;
    Ok(())
}

pub async fn get_uploader_id(pool: &PgPool, tenant_id: Uuid, id: Uuid) -> ApiResult<Uuid> {
    sqlx::query_scalar!(
        "SELECT uploaded_by FROM attachments WHERE id = $1 AND tenant_id = $2 AND stored",
        id,
        tenant_id
    )
    .fetch_optional(pool)
    .await?
    .ok_or_else(|| ApiError::not_found("attachment id", id))
}

pub async fn list_parents(pool: &PgPool, id: Uuid) -> ApiResult<Vec<AttachmentParent>> {
    let parents = sqlx::query_as!(
        AttachmentParent,
        r#"SELECT c.course_id AS "course_id!", NULL::uuid AS "student_id?"
           FROM content_attachments l JOIN content_items c ON c.id = l.content_id
           WHERE l.attachment_id = $1
           UNION
           SELECT a.course_id, s.student_id
           FROM submission_attachments l
           JOIN submissions s ON s.id = l.submission_id
           JOIN assignments a ON a.id = s.assignment_id
           WHERE l.attachment_id = $1"#,
        id,
    )
    .fetch_all(pool)
    .await?;
    Ok(parents)
}

/// Fails unless each of `ids` is the caller's upload or one of the record's `current_ids`.
/// The rows stay locked against cleanup until the transaction ends.
pub async fn require_attachable(
    connection: &mut PgConnection,
    user: &CurrentUser,
    ids: &[Uuid],
    current_ids: &[Uuid],
) -> ApiResult<()> {
    let found_ids = sqlx::query_scalar!(
        "SELECT id FROM attachments WHERE id = ANY($1) AND stored AND (uploaded_by = $2 OR id = ANY($3)) FOR SHARE",
        ids,
        user.id,
        current_ids,
    )
    .fetch_all(connection)
    .await?;
    match ids.iter().find(|id| !found_ids.contains(id)) {
        Some(missing_id) => Err(ApiError::new(
            ErrorCode::AttachmentMissing,
            "One of the photos is no longer on the server. Add it again.",
            format!("attachmentIds has {missing_id}, which is not a stored upload of the caller"),
        )
        .with_field("attachmentIds")),
        None => Ok(()),
    }
}
