//! Single-use codes with which users set their own password.

use chrono::{DateTime, TimeDelta, Utc};
use sha2::{Digest, Sha256};
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use crate::error::ApiResult;

/// Without 0, O, 1, I and L, which are easy to confuse. Twelve characters hold 59 random bits.
const ALPHABET: &[u8] = b"23456789ABCDEFGHJKMNPQRSTUVWXYZ";
const GROUP_COUNT: usize = 3;
const GROUP_LENGTH: usize = 4;

/// A user has at most one code for each purpose.
#[derive(Clone, Copy, Debug, PartialEq, Eq, sqlx::Type)]
#[sqlx(type_name = "setup_code_purpose", rename_all = "snake_case")]
pub enum SetupCodePurpose {
    /// Issued by an admin and mailed.
    Invitation,
    /// Issued by an admin, who passes it on.
    Handout,
    /// Requested by the user and mailed.
    Reset,
}

impl SetupCodePurpose {
    pub fn get_lifetime(self) -> TimeDelta {
        match self {
            Self::Invitation | Self::Handout => TimeDelta::days(14),
            Self::Reset => TimeDelta::hours(1),
        }
    }
}

pub struct IssuedCode {
    pub user_id: Uuid,
    pub code: String,
}

/// Replaces each user's code for `purpose`, and returns the codes in the order of `user_ids`.
/// The caller has locked the users, or created them in this transaction.
pub async fn issue_setup_codes(
    connection: &mut PgConnection,
    user_ids: &[Uuid],
    purpose: SetupCodePurpose,
    now: DateTime<Utc>,
) -> ApiResult<Vec<IssuedCode>> {
    let codes: Vec<_> =
        user_ids.iter().map(|&user_id| IssuedCode { user_id, code: generate_code() }).collect();
    let code_hashes: Vec<_> = codes.iter().map(|issued| hash_code(issued.user_id, &issued.code)).collect();
    // Deleting, unlike an upsert, also erases unsent mail that carries the old code.
    sqlx::query!(
        "DELETE FROM setup_codes WHERE user_id = ANY($1) AND purpose = $2",
        user_ids,
        purpose as SetupCodePurpose,
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "INSERT INTO setup_codes (user_id, code_hash, purpose, expires_at)
         SELECT unnest($1::uuid[]), unnest($2::bytea[]), $3, $4",
        user_ids,
        &code_hashes,
        purpose as SetupCodePurpose,
        now + purpose.get_lifetime(),
    )
    .execute(connection)
    .await?;
    Ok(codes)
}

pub async fn is_setup_code_valid(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    code: &str,
    now: DateTime<Utc>,
) -> ApiResult<bool> {
    let is_valid = sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM setup_codes WHERE user_id = $1 AND code_hash = $2 AND expires_at > $3)
           AS "is_valid!""#,
        user_id,
        hash_code(user_id, code),
        now,
    )
    .fetch_one(executor)
    .await?;
    Ok(is_valid)
}

/// Cancels all of the user's codes and erases the unsent mail that carries them.
pub async fn cancel_setup_codes(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<()> {
    sqlx::query!("DELETE FROM setup_codes WHERE user_id = $1", user_id).execute(connection).await?;
    Ok(())
}

fn generate_code() -> String {
    let generate_character = |_| char::from(ALPHABET[rand::random_range(0..ALPHABET.len())]);
    let groups: Vec<String> =
        (0..GROUP_COUNT).map(|_| (0..GROUP_LENGTH).map(generate_character).collect()).collect();
    groups.join("-")
}

/// Salted with `user_id`, so that a stolen table cannot be searched for all users at once.
fn hash_code(user_id: Uuid, code: &str) -> Vec<u8> {
    let characters: String = code.chars().filter(char::is_ascii_alphanumeric).collect();
    Sha256::new().chain_update(user_id).chain_update(characters.to_ascii_uppercase()).finalize().to_vec()
}
