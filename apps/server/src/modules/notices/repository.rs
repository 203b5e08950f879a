use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::models::{NewNotice, NoticeTarget};
use crate::error::ApiResult;

/// Gives each enabled user in `user_ids` one notice. Call it in the transaction of the cause.
pub async fn insert_notices(
    connection: &mut PgConnection,
    tenant_id: Uuid,
    user_ids: &[Uuid],
    notice: &NewNotice,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    if user_ids.is_empty() {
        return Ok(());
    }
    sqlx::query!(
        "INSERT INTO notices (tenant_id, user_id, title, body, target_type, target_id, created_at)
         SELECT tenant_id, id, $3, $4, $5, $6, $7 FROM users WHERE tenant_id = $1 AND id = ANY($2) AND NOT disabled",
        tenant_id,
        user_ids,
        notice.title,
        notice.body,
        notice.target_type as NoticeTarget,
        notice.target_id,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}
