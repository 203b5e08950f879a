//! The transaction of a write request, which stores the response under its idempotency key.

use std::ops::{Deref, DerefMut};

use axum::extract::FromRequestParts;
use axum::http::StatusCode;
use axum::http::request::Parts;
use axum::response::Response;
use serde::Serialize;
use sqlx::{PgConnection, PgTransaction};
use uuid::Uuid;

use super::idempotency::{IdempotencyKey, StoredResponse};
use crate::error::{ApiError, ApiResult};
use crate::modules::auth::current_user::CurrentUser;
use crate::state::AppState;

pub struct WriteRequest {
    state: AppState,
    idempotency_key: Option<IdempotencyKey>,
}

impl FromRequestParts<AppState> for WriteRequest {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        Ok(Self { state: state.clone(), idempotency_key: parts.extensions.remove() })
    }
}

impl WriteRequest {
    pub async fn begin_transaction(self, user: &CurrentUser) -> ApiResult<WriteTransaction> {
        let transaction = self.state.pool.begin().await?;
        Ok(WriteTransaction { request: self, user_id: user.id, transaction })
    }
}

/// Dereferences to its connection. Dropping it without a commit rolls the write back.
pub struct WriteTransaction {
    request: WriteRequest,
    user_id: Uuid,
    transaction: PgTransaction<'static>,
}

impl WriteTransaction {
    pub async fn commit_json(
        self,
        status: StatusCode,
        body: &(impl Serialize + Sync),
    ) -> ApiResult<Response> {
        let body = serde_json::to_string(body).map_err(ApiError::internal_error)?;
        self.commit_response(StoredResponse { status, body }).await
    }

    pub async fn commit_no_content(self) -> ApiResult<Response> {
        self.commit_response(StoredResponse { status: StatusCode::NO_CONTENT, body: String::new() }).await
    }

    async fn commit_response(mut self, response: StoredResponse) -> ApiResult<Response> {
        if let Some(key) = &self.request.idempotency_key {
            let now = self.request.state.clock.now();
            key.store_response(&mut self.transaction, self.user_id, &response, now).await?;
        }
        self.transaction.commit().await?;
        Ok(response.into())
    }
}

impl Deref for WriteTransaction {
    type Target = PgConnection;

    fn deref(&self) -> &PgConnection {
        &self.transaction
    }
}

impl DerefMut for WriteTransaction {
    fn deref_mut(&mut self) -> &mut PgConnection {
        &mut self.transaction
    }
}
