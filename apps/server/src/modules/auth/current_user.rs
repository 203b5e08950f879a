//! Extractors that authenticate a request and check the caller's role.

use std::ops::Deref;

use axum::extract::FromRequestParts;
use axum::http::HeaderMap;
use axum::http::header::AUTHORIZATION;
use axum::http::request::Parts;
use chrono::{DateTime, NaiveDate, Utc};
use chrono_tz::Tz;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::modules::users::models::Role;
use crate::state::AppState;

/// The caller, as the database describes them at the start of the request.
#[derive(Clone, Debug)]
pub struct CurrentUser {
    pub id: Uuid,
    pub session_id: Uuid,
    pub role: Role,
    pub route_id: Option<Uuid>,
    pub tenant_id: Uuid,
    pub time_zone: Tz,
    pub attendance_minimum: i32,
    /// When the request was received.
    pub now: DateTime<Utc>,
    /// The date of `now` in the tenant's time zone.
    pub today: NaiveDate,
}

pub fn get_bearer_token(headers: &HeaderMap) -> ApiResult<&str> {
    headers
        .get(AUTHORIZATION)
        .and_then(|value| value.to_str().ok()?.strip_prefix("Bearer "))
        .ok_or_else(|| build_unauthenticated_error("the Authorization header has no Bearer token"))
}

pub async fn authenticate_request(state: &AppState, headers: &HeaderMap) -> ApiResult<CurrentUser> {
    authenticate_token(state, get_bearer_token(headers)?).await
}

pub async fn authenticate_token(state: &AppState, token: &str) -> ApiResult<CurrentUser> {
    let now = state.clock.now();
    let claims = state
        .token_keys
        .verify_access_token(token, now)
        .ok_or_else(|| build_unauthenticated_error("the access token is invalid or has expired"))?;
    let row = sqlx::query!(
        r#"SELECT u.id, u.role AS "role: Role", u.route_id, u.disabled, u.tenant_id, t.time_zone, t.attendance_minimum,
                  EXISTS (SELECT FROM sessions s WHERE s.id = $2 AND s.user_id = u.id) AS "has_session!"
           FROM users u JOIN tenants t ON t.id = u.tenant_id
           WHERE u.auth_uid = $1 AND t.active"#,
        claims.auth_uid,
        claims.session_id,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(|| build_unauthenticated_error("the access token's subject is not a user of an active tenant"))?;

    if row.disabled {
        return Err(build_disabled_error());
    }
    if !row.has_session {
        return Err(build_unauthenticated_error("the access token's session has ended"));
    }
    let time_zone: Tz = row.time_zone.parse().map_err(ApiError::internal_error)?;
    Ok(CurrentUser {
        id: row.id,
        session_id: claims.session_id,
        role: row.role,
        route_id: row.route_id,
        tenant_id: row.tenant_id,
        time_zone,
        attendance_minimum: row.attendance_minimum,
        now,
        today: now.with_timezone(&time_zone).date_naive(),
    })
}

pub fn build_unauthenticated_error(detail: &str) -> ApiError {
    ApiError::new(ErrorCode::Unauthenticated, "Sign in again to continue.", detail)
}

pub fn build_disabled_error() -> ApiError {
    ApiError::new(
        ErrorCode::AccountDisabled,
        "This account is disabled. Contact your admin.",
        "the user is disabled",
    )
}

impl FromRequestParts<AppState> for CurrentUser {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        authenticate_request(state, &parts.headers).await
    }
}

macro_rules! define_role_extractor {
    ($(#[$doc:meta])* $name:ident, $roles:pat) => {
        $(#[$doc])*
        pub struct $name(pub CurrentUser);

        impl FromRequestParts<AppState> for $name {
            type Rejection = ApiError;

            async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
                let user = authenticate_request(state, &parts.headers).await?;
                match user.role {
                    $roles => Ok(Self(user)),
                    role => Err(ApiError::forbidden(format!("role {role:?} may not call this operation"))),
                }
            }
        }

        impl Deref for $name {
            type Target = CurrentUser;

            fn deref(&self) -> &CurrentUser {
                &self.0
            }
        }
    };
}

define_role_extractor!(
    /// A caller who is an admin.
    Admin, Role::Admin
);
define_role_extractor!(
    /// A caller who is a faculty member or an admin.
    Staff, Role::Faculty | Role::Admin
);
define_role_extractor!(
    /// A caller who is a student.
    Student, Role::Student
);
