//! Removes photos that no record shows.

use chrono::{DateTime, TimeDelta, Utc};
use sqlx::PgPool;

use crate::error::ApiResult;
use crate::state::AppState;

/// How long an upload waits for the write that attaches it.
const UNREFERENCED_LIFETIME: TimeDelta = TimeDelta::hours(24);

/// Safe to run on several replicas at once, and to interrupt.
pub async fn delete_unreferenced_photos(state: &AppState) -> ApiResult<()> {
    let cutoff = state.clock.now() - UNREFERENCED_LIFETIME;
    withdraw_unreferenced_attachments(&state.pool, cutoff).await?;
    while delete_withdrawn_attachment(state, cutoff).await? {}
    Ok(())
}

/// Clears `stored`, so that no record can attach a photo whose files are about to go.
async fn withdraw_unreferenced_attachments(pool: &PgPool, cutoff: DateTime<Utc>) -> ApiResult<()> {
    let mut transaction = pool.begin().await?;
    let ids = sqlx::query_scalar!(
        r#"SELECT id FROM attachments
           WHERE stored AND created_at < $1 AND id IN (SELECT id FROM unreferenced_attachments)
           FOR UPDATE SKIP LOCKED"#,
        cutoff,
    )
    .fetch_all(&mut *transaction)
    .await?;
    // Checked again in a new snapshot, which includes references committed before the locks were taken.
    sqlx::query!(
        "UPDATE attachments SET stored = false WHERE id = ANY($1) AND id IN (SELECT id FROM unreferenced_attachments)",
        &ids,
    )
    .execute(&mut *transaction)
    .await?;
    Ok(transaction.commit().await?)
}

/// Returns false when none is left.
async fn delete_withdrawn_attachment(state: &AppState, cutoff: DateTime<Utc>) -> ApiResult<bool> {
    let mut transaction = state.pool.begin().await?;
    let attachment = sqlx::query!(
        "DELETE FROM attachments
         WHERE id = (SELECT id FROM attachments WHERE NOT stored AND created_at < $1 LIMIT 1 FOR UPDATE SKIP LOCKED)
         RETURNING id, tenant_id",
        cutoff,
    )
    .fetch_optional(&mut *transaction)
    .await?;
    let Some(attachment) = attachment else { return Ok(false) };
    state.photo_store.delete_photo(attachment.tenant_id, attachment.id).await?;
    transaction.commit().await?;
    Ok(true)
}
