use axum::extract::State;
use axum::http::StatusCode;
use axum::response::Response;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::models::{Tenant, TenantSettings, TenantSettingsChanges};
use super::repository;
use crate::error::ApiResult;
use crate::http::extract::Json;
use crate::http::page::Page;
use crate::http::version::check_version;
use crate::http::write::WriteRequest;
use crate::modules::auth::current_user::Admin;
use crate::state::AppState;

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(list_tenants)).routes(routes!(update_tenant_settings))
}

/// List the active institutions by name.
#[utoipa::path(
    get, path = "/tenants", tag = "tenants", security(()),
    responses((status = OK, body = Page<Tenant>)),
)]
async fn list_tenants(State(state): State<AppState>) -> ApiResult<Json<Page<Tenant>>> {
    Ok(Json(repository::list_tenants(&state.pool, false).await?.into()))
}

/// Change the settings of the caller's institution.
#[utoipa::path(
    patch, path = "/tenant", tag = "tenants",
    request_body = TenantSettingsChanges,
    responses((status = OK, body = TenantSettings)),
)]
async fn update_tenant_settings(
    user: Admin,
    write: WriteRequest,
    Json(changes): Json<TenantSettingsChanges>,
) -> ApiResult<Response> {
    let mut transaction = write.begin_transaction(&user).await?;
    let updated_at = repository::lock_tenant(&mut transaction, user.tenant_id).await?;
    check_version(changes.base_updated_at, updated_at)?;
    repository::update_settings(&mut transaction, user.tenant_id, &changes).await?;
    let settings = repository::get_settings(&mut *transaction, user.tenant_id).await?;
    transaction.commit_json(StatusCode::OK, &settings).await
}
