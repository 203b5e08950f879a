//! The `Idempotency-Key` header.
//!
//! A write inserts its key and response in its own transaction. A replay runs the handler again and
//! is rolled back, by a business rule or at the latest by the key's unique index; the middleware
//! then answers with the stored response. A first attempt therefore costs no lookup.

use axum::body::{Body, Bytes};
use axum::extract::{FromRequest, Request, State};
use axum::http::header::CONTENT_TYPE;
use axum::http::request::Parts;
use axum::http::{HeaderValue, StatusCode};
use axum::middleware::Next;
use axum::response::{IntoResponse, Response};
use chrono::{DateTime, Utc};
use sha2::{Digest, Sha256};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::modules::auth::current_user::authenticate_request;
use crate::state::AppState;

const MAX_KEY_LENGTH: usize = 128;

#[derive(Clone)]
pub struct IdempotencyKey {
    key: String,
    request_hash: Vec<u8>,
}

pub struct StoredResponse {
    pub status: StatusCode,
    pub body: String,
}

impl From<StoredResponse> for Response {
    fn from(response: StoredResponse) -> Self {
        if response.body.is_empty() {
            return response.status.into_response();
        }
        (response.status, [(CONTENT_TYPE, "application/json")], response.body).into_response()
    }
}

pub async fn replay_stored_response(
    State(state): State<AppState>,
    request: Request,
    next: Next,
) -> ApiResult<Response> {
    // A multipart body has a new boundary on every attempt, so it cannot be compared.
    let is_multipart =
        request.headers().get(CONTENT_TYPE).is_some_and(|value| value.as_bytes().starts_with(b"multipart/"));
    let header = request.headers().get("idempotency-key").cloned();
    let Some(header) = header.filter(|_| !request.method().is_safe() && !is_multipart) else {
        return Ok(next.run(request).await);
    };

    let (mut parts, body) = request.into_parts();
    let body = Bytes::from_request(Request::new(body), &state).await?;
    let key = IdempotencyKey::new(&header, &parts, &body)?;
    parts.extensions.insert(key.clone());
    let headers = parts.headers.clone();

    let response = next.run(Request::from_parts(parts, Body::from(body))).await;
    if !response.status().is_client_error() || response.status() == StatusCode::UNAUTHORIZED {
        return Ok(response);
    }
    let user = authenticate_request(&state, &headers).await?;
    Ok(key.find_response(&state.pool, user.id).await?.map_or(response, Response::from))
}

impl IdempotencyKey {
    fn new(header: &HeaderValue, parts: &Parts, body: &[u8]) -> ApiResult<Self> {
        let key = header.to_str().ok().filter(|key| (1..=MAX_KEY_LENGTH).contains(&key.len())).ok_or_else(
            || {
                ApiError::new(
                    ErrorCode::MalformedRequest,
                    "The server couldn't read that request.",
                    format!("Idempotency-Key must be 1 to {MAX_KEY_LENGTH} ASCII characters"),
                )
            },
        )?;
        let request_line = format!("{} {}\n", parts.method, parts.uri);
        let request_hash = Sha256::new().chain_update(request_line).chain_update(body).finalize().to_vec();
        Ok(Self { key: key.to_owned(), request_hash })
    }

    pub(super) async fn store_response(
        &self,
        connection: &mut PgConnection,
        user_id: Uuid,
        response: &StoredResponse,
        now: DateTime<Utc>,
    ) -> ApiResult<()> {
        sqlx::query!(
            "INSERT INTO idempotency_keys (user_id, key, request_hash, response_status, response_body, created_at)
             VALUES ($1, $2, $3, $4, $5, $6)",
            user_id,
            self.key,
            self.request_hash,
            response.status.as_u16().cast_signed(),
            response.body,
            now,
        )
        .execute(connection)
        .await?;
        Ok(())
    }

    async fn find_response(&self, pool: &PgPool, user_id: Uuid) -> ApiResult<Option<StoredResponse>> {
        let row = sqlx::query!(
            "SELECT request_hash, response_status, response_body FROM idempotency_keys WHERE user_id = $1 AND key = $2",
            user_id,
            self.key,
        )
        .fetch_optional(pool)
        .await?;
        let Some(row) = row else { return Ok(None) };

        if row.request_hash != self.request_hash {
            return Err(ApiError::new(
                ErrorCode::IdempotencyKeyReused,
                "This change couldn't be saved. Make it again.",
                format!("Idempotency-Key {} was used for a different request", self.key),
            ));
        }
        let body = row.response_body.ok_or_else(|| {
            ApiError::version_conflict(format!(
                "the response for Idempotency-Key {} described a deleted user",
                self.key
            ))
        })?;
        let status =
            StatusCode::from_u16(row.response_status.cast_unsigned()).map_err(ApiError::internal_error)?;
        Ok(Some(StoredResponse { status, body }))
    }
}

/// Erases the tenant's stored responses that mention `user_id`. Their keys stay used.
pub async fn erase_responses_about_user(
    connection: &mut PgConnection,
    tenant_id: Uuid,
    user_id: Uuid,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE idempotency_keys k SET response_body = NULL
         FROM users u
         WHERE u.id = k.user_id AND u.tenant_id = $1
           AND (k.user_id = $2 OR strpos(k.response_body, $2::uuid::text) > 0)",
        tenant_id,
        user_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}
