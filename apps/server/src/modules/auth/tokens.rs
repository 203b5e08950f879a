//! Access and refresh tokens.

use chrono::{DateTime, TimeDelta, Utc};
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::{Deserialize, Serialize};
use sha2::{Digest, Sha256};
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};

const MIN_SECRET_BYTES: usize = 32;
const ACCESS_TOKEN_LIFETIME: TimeDelta = TimeDelta::minutes(15);

#[derive(Deserialize, Serialize)]
pub struct AccessClaims {
    #[serde(rename = "sub")]
    pub auth_uid: Uuid,
    #[serde(rename = "sid")]
    pub session_id: Uuid,
    #[serde(rename = "exp", with = "chrono::serde::ts_seconds")]
    pub expires_at: DateTime<Utc>,
}

/// A refresh token is valid while a session holds its hash, so it names no user and no expiry.
#[derive(Serialize)]
struct RefreshClaims {
    #[serde(rename = "jti")]
    token_id: String,
}

pub struct TokenKeys {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
}

impl TokenKeys {
    pub fn new(secret: &str) -> anyhow::Result<Self> {
        anyhow::ensure!(
            secret.len() >= MIN_SECRET_BYTES,
            "JWT_SECRET has {} bytes; at least {MIN_SECRET_BYTES} are required",
            secret.len()
        );
        // Expiry is compared with the injected clock, not the library's.
        let mut validation = Validation::new(Algorithm::HS256);
        validation.validate_exp = false;
        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret.as_bytes())?,
            decoding_key: DecodingKey::from_secret(secret.as_bytes())?,
            validation,
        })
    }

    pub fn sign_access_token(
        &self,
        auth_uid: Uuid,
        session_id: Uuid,
        now: DateTime<Utc>,
    ) -> ApiResult<String> {
        self.sign_claims(&AccessClaims { auth_uid, session_id, expires_at: now + ACCESS_TOKEN_LIFETIME })
    }

    pub fn sign_first_refresh_token(&self) -> ApiResult<String> {
        self.sign_claims(&RefreshClaims { token_id: hex::encode(rand::random::<[u8; 32]>()) })
    }

    /// A token always has the same successor, so repeated and concurrent refreshes agree.
    pub fn sign_next_refresh_token(&self, refresh_token: &str) -> ApiResult<String> {
        self.sign_claims(&RefreshClaims { token_id: hex::encode(hash_refresh_token(refresh_token)) })
    }

    /// `None` for a token that is malformed, altered or expired.
    pub fn verify_access_token(&self, token: &str, now: DateTime<Utc>) -> Option<AccessClaims> {
        let claims: AccessClaims =
            jsonwebtoken::decode(token, &self.decoding_key, &self.validation).ok()?.claims;
        (now < claims.expires_at).then_some(claims)
    }

    fn sign_claims(&self, claims: &impl Serialize) -> ApiResult<String> {
        jsonwebtoken::encode(&Header::new(Algorithm::HS256), claims, &self.encoding_key)
            .map_err(ApiError::internal_error)
    }
}

pub fn hash_refresh_token(refresh_token: &str) -> Vec<u8> {
    Sha256::digest(refresh_token).to_vec()
}
