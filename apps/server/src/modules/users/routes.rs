use axum::extract::State;
use axum::http::StatusCode;
use axum::response::Response;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::models::{
    BulkSetupCodeRequest, BulkSetupCodes, NewUser, SetupCode, SetupCodeOptions, User, UserChanges,
    UserDetail, UserFilter,
};
use super::{queries, service, setup_codes};
use crate::error::ApiResult;
use crate::http::extract::{Json, Path, Query};
use crate::http::page::{Page, PageQuery};
use crate::http::version::VersionQuery;
use crate::http::write::WriteRequest;
use crate::modules::auth::current_user::Admin;
use crate::state::AppState;

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_users, create_user))
        .routes(routes!(get_user, update_user, delete_user))
        .routes(routes!(issue_setup_code))
        .routes(routes!(issue_bulk_setup_codes))
}

/// List users by name.
#[utoipa::path(
    get, path = "/users", tag = "users",
    params(UserFilter, PageQuery),
    responses((status = OK, body = Page<User>)),
)]
async fn list_users(
    State(state): State<AppState>,
    caller: Admin,
    Query(filter): Query<UserFilter>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<User>>> {
    let mut connection = state.pool.acquire().await?;
    queries::list_users(&mut connection, &caller, &filter, &page).await.map(Json)
}

/// Get a user.
#[utoipa::path(
    get, path = "/users/{id}", tag = "users",
    params(("id" = Uuid, Path)),
    responses((status = OK, body = UserDetail)),
)]
async fn get_user(
    State(state): State<AppState>,
    caller: Admin,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<UserDetail>> {
    let mut connection = state.pool.acquire().await?;
    queries::get_user_detail(&mut connection, &caller, id).await.map(Json)
}

/// Create a user. Where mail is configured, they are mailed a setup code.
#[utoipa::path(
    post, path = "/users", tag = "users",
    request_body = NewUser,
    responses((status = CREATED, body = UserDetail)),
)]
async fn create_user(
    State(state): State<AppState>,
    caller: Admin,
    write: WriteRequest,
    Json(body): Json<NewUser>,
) -> ApiResult<Response> {
    let mut transaction = write.begin_transaction(&caller).await?;
    let id = service::create_user(&mut transaction, &caller, &body).await?;
    let detail = queries::get_user_detail(&mut transaction, &caller, id).await?;
    if state.mailer.is_configured() && !detail.user.disabled {
        setup_codes::mail_invitation(&mut transaction, &caller, id).await?;
    }
    let response = transaction.commit_json(StatusCode::CREATED, &detail).await?;
    state.mailer.request_delivery();
    Ok(response)
}

/// Change a user.
#[utoipa::path(
    patch, path = "/users/{id}", tag = "users",
    params(("id" = Uuid, Path)),
    request_body = UserChanges,
    responses((status = OK, body = UserDetail)),
)]
async fn update_user(
    caller: Admin,
    write: WriteRequest,
    Path(id): Path<Uuid>,
    Json(changes): Json<UserChanges>,
) -> ApiResult<Response> {
    let mut transaction = write.begin_transaction(&caller).await?;
    service::update_user(&mut transaction, &caller, id, &changes).await?;
    let detail = queries::get_user_detail(&mut transaction, &caller, id).await?;
    transaction.commit_json(StatusCode::OK, &detail).await
}

/// Erase a user. Their attendance and boardings stay under "Removed user".
#[utoipa::path(
    delete, path = "/users/{id}", tag = "users",
    params(("id" = Uuid, Path), VersionQuery),
    responses((status = NO_CONTENT)),
)]
async fn delete_user(
    caller: Admin,
    write: WriteRequest,
    Path(id): Path<Uuid>,
    Query(version): Query<VersionQuery>,
) -> ApiResult<Response> {
    let mut transaction = write.begin_transaction(&caller).await?;
    service::delete_user(&mut transaction, &caller, id, version.base_updated_at).await?;
    transaction.commit_no_content().await
}

/// Issue a setup code in place of the user's earlier ones, and mail it where mail is configured.
#[utoipa::path(
    post, path = "/users/{id}/setup-code", tag = "users",
    params(("id" = Uuid, Path), SetupCodeOptions),
    responses((status = OK, body = SetupCode)),
)]
async fn issue_setup_code(
    State(state): State<AppState>,
    caller: Admin,
    Path(id): Path<Uuid>,
    Query(options): Query<SetupCodeOptions>,
) -> ApiResult<Json<SetupCode>> {
    setup_codes::issue_user_code(&state, &caller, id, options.keep_invitation.unwrap_or(false))
        .await
        .map(Json)
}

/// Issue setup codes to the enabled users who have never signed in.
#[utoipa::path(
    post, path = "/users/setup-codes", tag = "users",
    request_body = BulkSetupCodeRequest,
    responses((status = OK, body = BulkSetupCodes)),
)]
async fn issue_bulk_setup_codes(
    State(state): State<AppState>,
    caller: Admin,
    Json(body): Json<BulkSetupCodeRequest>,
) -> ApiResult<Json<BulkSetupCodes>> {
    setup_codes::issue_bulk_codes(&state, &caller, &body).await.map(Json)
}
