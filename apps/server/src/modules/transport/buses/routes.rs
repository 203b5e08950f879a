use axum::extract::State;
use axum::http::StatusCode;
use axum::response::Response;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::models::{Bus, BusChanges, NewBus};
use super::repository;
use crate::error::ApiResult;
use crate::http::extract::{Json, Path, Query};
use crate::http::page::Page;
use crate::http::version::{VersionQuery, check_version};
use crate::http::write::WriteRequest;
use crate::modules::auth::current_user::Admin;
use crate::modules::transport::bus_routes::repository::lock_route;
use crate::state::AppState;

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_buses, create_bus))
        .routes(routes!(get_bus, update_bus, delete_bus))
        .routes(routes!(replace_bus_secret))
}

/// List all buses by number.
#[utoipa::path(get, path = "/buses", tag = "transport", responses((status = OK, body = Page<Bus>)))]
async fn list_buses(State(state): State<AppState>, user: Admin) -> ApiResult<Json<Page<Bus>>> {
    let mut connection = state.pool.acquire().await?;
    Ok(Json(repository::list_buses(&mut connection, user.tenant_id, None).await?.into()))
}

/// Get a bus.
#[utoipa::path(
    get, path = "/buses/{id}", tag = "transport",
    params(("id" = Uuid, Path)),
    responses((status = OK, body = Bus)),
)]
async fn get_bus(State(state): State<AppState>, user: Admin, Path(id): Path<Uuid>) -> ApiResult<Json<Bus>> {
    let mut connection = state.pool.acquire().await?;
    repository::get_bus(&mut connection, user.tenant_id, id).await.map(Json)
}

/// Add a bus to a route.
#[utoipa::path(
    post, path = "/buses", tag = "transport",
    request_body = NewBus,
    responses((status = CREATED, body = Bus)),
)]
async fn create_bus(user: Admin, write: WriteRequest, Json(body): Json<NewBus>) -> ApiResult<Response> {
    let mut transaction = write.begin_transaction(&user).await?;
    lock_route(&mut transaction, user.tenant_id, body.route_id).await?;
    let id = repository::insert_bus(&mut transaction, user.tenant_id, &body).await?;
    let bus = repository::get_bus(&mut transaction, user.tenant_id, id).await?;
    transaction.commit_json(StatusCode::CREATED, &bus).await
}

/// Change a bus.
#[utoipa::path(
    patch, path = "/buses/{id}", tag = "transport",
    params(("id" = Uuid, Path)),
    request_body = BusChanges,
    responses((status = OK, body = Bus)),
)]
async fn update_bus(
    user: Admin,
    write: WriteRequest,
    Path(id): Path<Uuid>,
    Json(changes): Json<BusChanges>,
) -> ApiResult<Response> {
    let mut transaction = write.begin_transaction(&user).await?;
    if let Some(route_id) = changes.route_id {
        lock_route(&mut transaction, user.tenant_id, route_id).await?;
    }
    let updated_at = repository::lock_bus(&mut transaction, user.tenant_id, id).await?;
    check_version(changes.base_updated_at, updated_at)?;
    repository::update_bus(&mut transaction, id, &changes).await?;
    let bus = repository::get_bus(&mut transaction, user.tenant_id, id).await?;
    transaction.commit_json(StatusCode::OK, &bus).await
}

/// Delete a bus and revoke its displays. Its boardings stay.
#[utoipa::path(
    delete, path = "/buses/{id}", tag = "transport",
    params(("id" = Uuid, Path), VersionQuery),
    responses((status = NO_CONTENT)),
)]
async fn delete_bus(
    user: Admin,
    write: WriteRequest,
    Path(id): Path<Uuid>,
    Query(version): Query<VersionQuery>,
) -> ApiResult<Response> {
    let mut transaction = write.begin_transaction(&user).await?;
    let updated_at = repository::lock_bus(&mut transaction, user.tenant_id, id).await?;
    check_version(version.base_updated_at, updated_at)?;
    repository::delete_buses(&mut transaction, &[id], user.now).await?;
    transaction.commit_no_content().await
}

/// Replace the secret that signs a bus's codes. Codes shown so far stop working.
#[utoipa::path(
    post, path = "/buses/{id}/secret", tag = "transport",
    params(("id" = Uuid, Path)),
    responses((status = NO_CONTENT)),
)]
async fn replace_bus_secret(user: Admin, write: WriteRequest, Path(id): Path<Uuid>) -> ApiResult<Response> {
    let mut transaction = write.begin_transaction(&user).await?;
    repository::lock_bus(&mut transaction, user.tenant_id, id).await?;
    repository::replace_secret(&mut transaction, id).await?;
    transaction.commit_no_content().await
}
