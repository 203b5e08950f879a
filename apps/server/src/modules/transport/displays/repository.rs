use chrono::{DateTime, NaiveDate, Utc};
use sha2::{Digest, Sha256};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::models::{BusDisplay, DISPLAY_TOKEN_PREFIX, DisplayCredentials};
use crate::error::{ApiError, ApiResult};
use crate::modules::auth::current_user::CurrentUser;
use crate::modules::transport::code::generate_secret;

/// The tenant that a bus code is read in, and its current date.
pub struct DisplayScope {
    pub tenant_id: Uuid,
    pub today: NaiveDate,
}

/// Creates a display and ends the caller's session.
pub async fn exchange_session_for_display(
    connection: &mut PgConnection,
    user: &CurrentUser,
    bus_id: Uuid,
) -> ApiResult<DisplayCredentials> {
    let credentials = DisplayCredentials {
        id: Uuid::now_v7(),
        display_token: format!("{DISPLAY_TOKEN_PREFIX}{}", generate_secret()),
    };
    sqlx::query!(
        "WITH ended AS (DELETE FROM sessions WHERE id = $7)
         INSERT INTO bus_displays (id, tenant_id, bus_id, token_hash, created_by, created_at, last_seen_at)
         VALUES ($1, $2, $3, $4, $5, $6, $6)",
        credentials.id,
        user.tenant_id,
        bus_id,
        hash_token(&credentials.display_token),
        user.id,
        user.now,
        user.session_id,
    )
    .execute(connection)
    .await?;
    Ok(credentials)
}

/// Records that the display was seen. `None` unless `token` belongs to a display of this bus.
pub async fn authenticate_display(
    pool: &PgPool,
    bus_id: Uuid,
    token: &str,
    now: DateTime<Utc>,
) -> ApiResult<Option<DisplayScope>> {
    let row = sqlx::query!(
        "UPDATE bus_displays d SET last_seen_at = $3
         FROM tenants t
         WHERE d.token_hash = $2 AND d.bus_id = $1 AND t.id = d.tenant_id AND t.active
         RETURNING d.tenant_id, t.time_zone",
        bus_id,
        hash_token(token),
        now,
    )
    .fetch_optional(pool)
    .await?;
    let Some(row) = row else { return Ok(None) };
    let time_zone: chrono_tz::Tz = row.time_zone.parse().map_err(ApiError::internal_error)?;
    Ok(Some(DisplayScope { tenant_id: row.tenant_id, today: now.with_timezone(&time_zone).date_naive() }))
}

pub async fn list_displays(connection: &mut PgConnection, bus_id: Uuid) -> ApiResult<Vec<BusDisplay>> {
    let displays = sqlx::query_as!(
        BusDisplay,
        "SELECT d.id, u.name AS created_by_name, d.created_at, d.last_seen_at
         FROM bus_displays d JOIN users u ON u.id = d.created_by
         WHERE d.bus_id = $1 ORDER BY d.id",
        bus_id,
    )
    .fetch_all(connection)
    .await?;
    Ok(displays)
}

pub async fn delete_display(connection: &mut PgConnection, tenant_id: Uuid, id: Uuid) -> ApiResult<()> {
    sqlx::query!("DELETE FROM bus_displays WHERE id = $1 AND tenant_id = $2 RETURNING id", id, tenant_id)
        .fetch_optional(connection)
        .await?
        .ok_or_else(|| ApiError::not_found("display id", id))?;
    Ok(())
}

fn hash_token(token: &str) -> Vec<u8> {
    Sha256::digest(token).to_vec()
}
