use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use crate::error::ApiResult;
use crate::modules::auth::setup_codes::SetupCodePurpose;

pub struct PendingMail {
    pub id: i64,
    pub email: String,
    pub subject: String,
    pub body: String,
    /// Includes the attempt for which the mail was claimed.
    pub attempt_count: i32,
}

/// `bodies` are in the order of `user_ids`.
pub async fn insert_mail(
    connection: &mut PgConnection,
    user_ids: &[Uuid],
    purpose: SetupCodePurpose,
    subject: &str,
    bodies: &[String],
    now: DateTime<Utc>,
) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO mail_outbox (user_id, body, purpose, subject, next_attempt_at)
         SELECT unnest($1::uuid[]), unnest($2::text[]), $3, $4, $5",
        user_ids,
        bodies,
        purpose as SetupCodePurpose,
        subject,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Takes one due message and hides it from other workers until `lease_ends_at`, so that no
/// connection is held while it is sent and a crashed worker loses nothing.
pub async fn claim_mail(
    pool: &PgPool,
    now: DateTime<Utc>,
    lease_ends_at: DateTime<Utc>,
) -> ApiResult<Option<PendingMail>> {
    let mail = sqlx::query_as!(
        PendingMail,
        r#"UPDATE mail_outbox m SET attempt_count = m.attempt_count + 1, next_attempt_at = $2
           FROM users u
           WHERE u.id = m.user_id AND m.id = (
               SELECT id FROM mail_outbox WHERE next_attempt_at <= $1
               ORDER BY purpose DESC, next_attempt_at LIMIT 1 FOR UPDATE SKIP LOCKED
           )
           RETURNING m.id, u.email AS "email!", m.subject, m.body, m.attempt_count"#,
        now,
        lease_ends_at,
    )
    .fetch_optional(pool)
    .await?;
    Ok(mail)
}

pub async fn schedule_retry(pool: &PgPool, id: i64, next_attempt_at: DateTime<Utc>) -> ApiResult<()> {
    sqlx::query!("UPDATE mail_outbox SET next_attempt_at = $2 WHERE id = $1", id, next_attempt_at)
        .execute(pool)
        .await?;
    Ok(())
}

pub async fn delete_mail(pool: &PgPool, id: i64) -> ApiResult<()> {
    sqlx::query!("DELETE FROM mail_outbox WHERE id = $1", id).execute(pool).await?;
    Ok(())
}
