use chrono::{DateTime, TimeDelta, Utc};
use sqlx::{PgConnection, PgExecutor, PgPool};
use uuid::Uuid;

use super::models::Account;
use crate::error::{ApiError, ApiResult};

/// A session ends when it has not been refreshed for this long.
const SESSION_IDLE_LIFETIME: TimeDelta = TimeDelta::days(90);

pub struct RefreshedSession {
    pub id: Uuid,
    pub auth_uid: Uuid,
    pub disabled: bool,
}

pub async fn find_account(
    executor: impl PgExecutor<'_>,
    tenant_id: Uuid,
    email: &str,
) -> ApiResult<Option<Account>> {
    let account = sqlx::query_as!(
        Account,
        r#"SELECT u.id, u.tenant_id, u.auth_uid, u.email AS "email!", u.password_hash, u.disabled, t.time_zone
           FROM users u JOIN tenants t ON t.id = u.tenant_id
           WHERE u.tenant_id = $1 AND u.email = $2 AND t.active"#,
        tenant_id,
        email,
    )
    .fetch_optional(executor)
    .await?;
    Ok(account)
}

pub async fn get_account(executor: impl PgExecutor<'_>, user_id: Uuid) -> ApiResult<Account> {
    sqlx::query_as!(
        Account,
        r#"SELECT u.id, u.tenant_id, u.auth_uid, u.email AS "email!", u.password_hash, u.disabled, t.time_zone
           FROM users u JOIN tenants t ON t.id = u.tenant_id
           WHERE u.id = $1 AND u.deleted_at IS NULL"#,
        user_id,
    )
    .fetch_optional(executor)
    .await?
    .ok_or_else(|| ApiError::not_found("user id", user_id))
}

/// Locks the user until the transaction ends. False if their password or email has changed since
/// `account` was read, in which case whatever was verified against it is void.
pub async fn lock_unchanged_account(connection: &mut PgConnection, account: &Account) -> ApiResult<bool> {
    let id = sqlx::query_scalar!(
        "SELECT id FROM users WHERE id = $1 AND email = $2 AND password_hash IS NOT DISTINCT FROM $3 FOR NO KEY UPDATE",
        account.id,
        account.email,
        account.password_hash,
    )
    .fetch_optional(connection)
    .await?;
    Ok(id.is_some())
}

/// Also cancels the user's setup codes and ends every session except `kept_session_id`.
pub async fn update_password(
    connection: &mut PgConnection,
    user_id: Uuid,
    password_hash: &str,
    kept_session_id: Option<Uuid>,
) -> ApiResult<()> {
    sqlx::query!(
        "WITH ended_sessions AS (DELETE FROM sessions WHERE user_id = $1 AND id IS DISTINCT FROM $3),
              cancelled_codes AS (DELETE FROM setup_codes WHERE user_id = $1)
         UPDATE users SET password_hash = $2 WHERE id = $1",
        user_id,
        password_hash,
        kept_session_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn insert_session(
    connection: &mut PgConnection,
    user_id: Uuid,
    refresh_token_hash: &[u8],
    now: DateTime<Utc>,
) -> ApiResult<Uuid> {
    let id = sqlx::query_scalar!(
        "WITH first_sign_in AS (UPDATE users SET first_signed_in_at = $3 WHERE id = $1 AND first_signed_in_at IS NULL)
         INSERT INTO sessions (id, user_id, refresh_token_hash, expires_at)
         VALUES (gen_random_uuid(), $1, $2, $4) RETURNING id",
        user_id,
        refresh_token_hash,
        now,
        now + SESSION_IDLE_LIFETIME,
    )
    .fetch_one(connection)
    .await?;
    Ok(id)
}

/// `None` unless `token_hash` is the current or the previous token of a live session.
pub async fn rotate_refresh_token(
    executor: impl PgExecutor<'_>,
    token_hash: &[u8],
    next_token_hash: &[u8],
    now: DateTime<Utc>,
) -> ApiResult<Option<RefreshedSession>> {
    let session = sqlx::query_as!(
        RefreshedSession,
        "UPDATE sessions s SET previous_refresh_token_hash = $1, refresh_token_hash = $2, expires_at = $4
         FROM users u JOIN tenants t ON t.id = u.tenant_id
         WHERE (s.refresh_token_hash = $1 OR s.previous_refresh_token_hash = $1)
           AND s.expires_at > $3 AND u.id = s.user_id AND t.active
         RETURNING s.id, u.auth_uid, u.disabled",
        token_hash,
        next_token_hash,
        now,
        now + SESSION_IDLE_LIFETIME,
    )
    .fetch_optional(executor)
    .await?;
    Ok(session)
}

pub async fn delete_session(executor: impl PgExecutor<'_>, token_hash: &[u8]) -> ApiResult<()> {
    sqlx::query!(
        "DELETE FROM sessions WHERE refresh_token_hash = $1 OR previous_refresh_token_hash = $1",
        token_hash
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn delete_user_sessions(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<()> {
    sqlx::query!("DELETE FROM sessions WHERE user_id = $1", user_id).execute(connection).await?;
    Ok(())
}

/// Deletes expired sessions, throttling counters, and setup codes with their unsent mail.
pub async fn delete_expired_credentials(pool: &PgPool, now: DateTime<Utc>) -> ApiResult<()> {
    sqlx::query!(
        "WITH expired_sessions AS (DELETE FROM sessions WHERE expires_at <= $1),
              expired_codes AS (DELETE FROM setup_codes WHERE expires_at <= $1)
         DELETE FROM attempt_counters WHERE window_ends_at <= $1",
        now,
    )
    .execute(pool)
    .await?;
    Ok(())
}
