use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::client_address::ClientAddress;
use super::current_user::CurrentUser;
use super::models::{
    ChangePasswordRequest, ForgotPasswordRequest, LoginRequest, Me, RefreshTokenRequest, SetPasswordRequest,
    SignInResult, Tokens,
};
use super::tokens::hash_refresh_token;
use super::{repository, service};
use crate::error::ApiResult;
use crate::http::extract::Json;
use crate::modules::{tenants, users};
use crate::state::AppState;

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(sign_in))
        .routes(routes!(refresh_session))
        .routes(routes!(sign_out))
        .routes(routes!(set_password))
        .routes(routes!(change_password))
        .routes(routes!(request_password_reset))
        .routes(routes!(get_me))
}

/// Sign in at an institution.
#[utoipa::path(
    post, path = "/auth/login", tag = "auth", security(()),
    request_body = LoginRequest,
    responses((status = OK, body = SignInResult)),
)]
async fn sign_in(
    State(state): State<AppState>,
    address: ClientAddress,
    Json(body): Json<LoginRequest>,
) -> ApiResult<Json<SignInResult>> {
    service::sign_in(&state, address, &body).await.map(Json)
}

/// Exchange a refresh token for new tokens.
///
/// The old refresh token keeps working until the new one is used, so a lost response can be retried.
#[utoipa::path(
    post, path = "/auth/refresh", tag = "auth", security(()),
    request_body = RefreshTokenRequest,
    responses((status = OK, body = Tokens)),
)]
async fn refresh_session(
    State(state): State<AppState>,
    Json(body): Json<RefreshTokenRequest>,
) -> ApiResult<Json<Tokens>> {
    service::refresh_session(&state, &body.refresh_token).await.map(Json)
}

/// End the session of a refresh token, if it has one.
#[utoipa::path(
    post, path = "/auth/logout", tag = "auth", security(()),
    request_body = RefreshTokenRequest,
    responses((status = NO_CONTENT)),
)]
async fn sign_out(
    State(state): State<AppState>,
    Json(body): Json<RefreshTokenRequest>,
) -> ApiResult<StatusCode> {
    repository::delete_session(&state.pool, &hash_refresh_token(&body.refresh_token)).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Set a password with a setup code and sign in. Ends the user's other sessions.
#[utoipa::path(
    post, path = "/auth/set-password", tag = "auth", security(()),
    request_body = SetPasswordRequest,
    responses((status = OK, body = SignInResult)),
)]
async fn set_password(
    State(state): State<AppState>,
    address: ClientAddress,
    Json(body): Json<SetPasswordRequest>,
) -> ApiResult<Json<SignInResult>> {
    service::set_password(&state, address, &body).await.map(Json)
}

/// Change the caller's password. Ends their other sessions.
#[utoipa::path(
    post, path = "/auth/change-password", tag = "auth",
    request_body = ChangePasswordRequest,
    responses((status = NO_CONTENT)),
)]
async fn change_password(
    State(state): State<AppState>,
    user: CurrentUser,
    address: ClientAddress,
    Json(body): Json<ChangePasswordRequest>,
) -> ApiResult<StatusCode> {
    service::change_password(&state, &user, address, &body).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Mail a setup code that is valid for one hour, if the email belongs to an enabled user.
#[utoipa::path(
    post, path = "/auth/forgot-password", tag = "auth", security(()),
    request_body = ForgotPasswordRequest,
    responses((status = NO_CONTENT)),
)]
async fn request_password_reset(
    State(state): State<AppState>,
    address: ClientAddress,
    Json(body): Json<ForgotPasswordRequest>,
) -> ApiResult<StatusCode> {
    service::request_password_reset(&state, address, &body).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Get the caller and their institution's settings.
#[utoipa::path(get, path = "/me", tag = "auth", responses((status = OK, body = Me)))]
async fn get_me(State(state): State<AppState>, caller: CurrentUser) -> ApiResult<Json<Me>> {
    let user = users::queries::get_user(&state.pool, caller.tenant_id, caller.id, caller.today).await?;
    let tenant = tenants::repository::get_settings(&state.pool, caller.tenant_id).await?;
    Ok(Json(Me { user, tenant }))
}
