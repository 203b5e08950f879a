use axum::extract::State;
use axum::http::StatusCode;
use axum::response::Response;
use chrono_tz::TZ_VARIANTS;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::models::{Tenant, TenantSettings, TenantSettingsChanges, TimeZoneEntry};
use super::repository;
use crate::error::{ApiError, ApiResult};
use crate::http::extract::Json;
use crate::http::page::Page;
use crate::http::version::check_version;
use crate::http::write::WriteRequest;
use crate::modules::auth::current_user::Admin;
use crate::modules::holidays::bundled::has_region;
use crate::state::AppState;

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_tenants))
        .routes(routes!(update_tenant_settings))
        .routes(routes!(list_time_zones))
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
    check_region(&settings)?;
    transaction.commit_json(StatusCode::OK, &settings).await
}

/// List the IANA time zones that are named after a place, and UTC.
#[utoipa::path(
    get, path = "/time-zones", tag = "tenants",
    responses((status = OK, body = Page<TimeZoneEntry>)),
)]
async fn list_time_zones(user: Admin) -> Json<Page<TimeZoneEntry>> {
    let is_listed = |name: &str| name == "UTC" || (name.contains('/') && !name.starts_with("Etc/"));
    let entries = TZ_VARIANTS.iter().filter(|zone| is_listed(zone.name())).map(|zone| TimeZoneEntry {
        name: zone.name(),
        utc_offset: user.now.with_timezone(zone).format("%:z").to_string(),
    });
    Json(entries.collect::<Vec<_>>().into())
}

fn check_region(settings: &TenantSettings) -> ApiResult<()> {
    match &settings.region {
        Some(region) if !has_region(&settings.country, region) => Err(ApiError::invalid_field(
            "region",
            "Choose a state or region of this country.",
            format!("region {region} is not a holiday region of country {}", settings.country),
        )),
        _ => Ok(()),
    }
}
