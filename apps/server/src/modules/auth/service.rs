use chrono_tz::Tz;
use sqlx::PgConnection;

use super::client_address::ClientAddress;
use super::current_user::{CurrentUser, build_disabled_error, build_unauthenticated_error};
use super::models::{
    Account, ChangePasswordRequest, ForgotPasswordRequest, LoginRequest, SetPasswordRequest, SignInResult,
    Tokens,
};
use super::repository;
use super::setup_codes::{SetupCodePurpose, is_setup_code_valid};
use super::throttle::{AttemptCounters, ThrottledAction};
use super::tokens::hash_refresh_token;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::modules::mail::messages::mail_setup_codes;
use crate::modules::users;
use crate::state::AppState;

pub async fn sign_in(
    state: &AppState,
    address: ClientAddress,
    request: &LoginRequest,
) -> ApiResult<SignInResult> {
    let permit = state.password_hasher.acquire_permit().await?;
    let now = state.clock.now();
    let counters =
        AttemptCounters::new(ThrottledAction::PasswordGuess, request.tenant_id, &request.email, address);
    counters.check_limits(&state.pool, now).await?;

    let Some(account) = repository::find_account(&state.pool, request.tenant_id, &request.email).await?
    else {
        counters.record_attempt(&state.pool, now).await?;
        return Err(ApiError::new(
            ErrorCode::AccountNotFound,
            "Account not found at this institution.",
            format!("no user of tenantId {} has this email", request.tenant_id),
        ));
    };
    if !permit.verify_password(&request.password, account.password_hash.as_deref()).await? {
        counters.record_attempt(&state.pool, now).await?;
        return Err(build_invalid_credentials_error());
    }
    drop(permit);
    if account.disabled {
        return Err(build_disabled_error());
    }

    let mut transaction = state.pool.begin().await?;
    if !repository::lock_unchanged_account(&mut transaction, &account).await? {
        return Err(build_invalid_credentials_error());
    }
    counters.reset_attempts(&mut *transaction).await?;
    let result = start_session(state, &mut transaction, &account).await?;
    transaction.commit().await?;
    Ok(result)
}

pub async fn set_password(
    state: &AppState,
    address: ClientAddress,
    request: &SetPasswordRequest,
) -> ApiResult<SignInResult> {
    let permit = state.password_hasher.acquire_permit().await?;
    let now = state.clock.now();
    let build_counters = |action| AttemptCounters::new(action, request.tenant_id, &request.email, address);
    let counters = build_counters(ThrottledAction::SetupCodeGuess);
    counters.check_limits(&state.pool, now).await?;

    let account = match repository::find_account(&state.pool, request.tenant_id, &request.email).await? {
        Some(account) if is_setup_code_valid(&state.pool, account.id, &request.setup_code, now).await? => {
            account
        }
        _ => {
            counters.record_attempt(&state.pool, now).await?;
            return Err(build_invalid_setup_code_error());
        }
    };
    if account.disabled {
        return Err(build_disabled_error());
    }
    let password_hash = permit.hash_password(&request.password).await?;
    drop(permit);

    let mut transaction = state.pool.begin().await?;
    // A concurrent use of the same code has changed the password, so only one of them passes.
    if !repository::lock_unchanged_account(&mut transaction, &account).await? {
        return Err(build_invalid_setup_code_error());
    }
    repository::update_password(&mut transaction, account.id, &password_hash, None).await?;
    build_counters(ThrottledAction::PasswordGuess).reset_attempts(&mut *transaction).await?;
    let result = start_session(state, &mut transaction, &account).await?;
    transaction.commit().await?;
    Ok(result)
}

pub async fn change_password(
    state: &AppState,
    user: &CurrentUser,
    address: ClientAddress,
    request: &ChangePasswordRequest,
) -> ApiResult<()> {
    let permit = state.password_hasher.acquire_permit().await?;
    let account = repository::get_account(&state.pool, user.id).await?;
    let counters =
        AttemptCounters::new(ThrottledAction::PasswordGuess, user.tenant_id, &account.email, address);
    counters.check_limits(&state.pool, user.now).await?;
    if !permit.verify_password(&request.current_password, account.password_hash.as_deref()).await? {
        counters.record_attempt(&state.pool, user.now).await?;
        return Err(build_current_password_error());
    }
    let password_hash = permit.hash_password(&request.new_password).await?;
    drop(permit);

    let mut transaction = state.pool.begin().await?;
    if !repository::lock_unchanged_account(&mut transaction, &account).await? {
        return Err(build_current_password_error());
    }
    repository::update_password(&mut transaction, user.id, &password_hash, Some(user.session_id)).await?;
    Ok(transaction.commit().await?)
}

pub async fn request_password_reset(
    state: &AppState,
    address: ClientAddress,
    request: &ForgotPasswordRequest,
) -> ApiResult<()> {
    state.mailer.require_transport("Ask your admin for a new setup code.")?;
    let now = state.clock.now();
    let counters =
        AttemptCounters::new(ThrottledAction::ResetRequest, request.tenant_id, &request.email, address);
    counters.check_limits(&state.pool, now).await?;
    counters.record_attempt(&state.pool, now).await?;

    let account = repository::find_account(&state.pool, request.tenant_id, &request.email).await?;
    let Some(account) = account.filter(|account| !account.disabled) else { return Ok(()) };
    let mut transaction = state.pool.begin().await?;
    if repository::lock_unchanged_account(&mut transaction, &account).await? {
        mail_setup_codes(&mut transaction, account.tenant_id, &[account.id], SetupCodePurpose::Reset, now)
            .await?;
    }
    transaction.commit().await?;
    state.mailer.request_delivery();
    Ok(())
}

pub async fn refresh_session(state: &AppState, refresh_token: &str) -> ApiResult<Tokens> {
    let now = state.clock.now();
    let next_token = state.token_keys.sign_next_refresh_token(refresh_token)?;
    let session = repository::rotate_refresh_token(
        &state.pool,
        &hash_refresh_token(refresh_token),
        &hash_refresh_token(&next_token),
        now,
    )
    .await?
    .ok_or_else(|| build_unauthenticated_error("refreshToken does not belong to a live session"))?;
    if session.disabled {
        return Err(build_disabled_error());
    }
    let access_token = state.token_keys.sign_access_token(session.auth_uid, session.id, now)?;
    Ok(Tokens { access_token, refresh_token: next_token })
}

async fn start_session(
    state: &AppState,
    connection: &mut PgConnection,
    account: &Account,
) -> ApiResult<SignInResult> {
    let now = state.clock.now();
    let refresh_token = state.token_keys.sign_first_refresh_token()?;
    let session_id =
        repository::insert_session(connection, account.id, &hash_refresh_token(&refresh_token), now).await?;
    let access_token = state.token_keys.sign_access_token(account.auth_uid, session_id, now)?;

    let time_zone: Tz = account.time_zone.parse().map_err(ApiError::internal_error)?;
    let today = now.with_timezone(&time_zone).date_naive();
    let user = users::queries::get_user(connection, account.tenant_id, account.id, today).await?;
    Ok(SignInResult { access_token, refresh_token, user })
}

fn build_invalid_credentials_error() -> ApiError {
    ApiError::new(ErrorCode::InvalidCredentials, "Wrong email or password.", "password does not match")
}

fn build_invalid_setup_code_error() -> ApiError {
    ApiError::new(
        ErrorCode::InvalidSetupCode,
        "That code is wrong or has expired. Check it and your email, or ask for a new one.",
        "setupCode is not a live code of the user with this email",
    )
    .with_field("setupCode")
}

/// Not a 401, which would tell the client that its session has ended.
fn build_current_password_error() -> ApiError {
    ApiError::invalid_field(
        "currentPassword",
        "That isn't your current password.",
        "currentPassword does not match",
    )
}
