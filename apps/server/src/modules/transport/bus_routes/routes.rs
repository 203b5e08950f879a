use axum::extract::State;
use axum::http::StatusCode;
use axum::response::Response;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::models::{NewRoute, RiderAssignmentResult, RiderSelection, Route, RouteChanges, RouteFilter};
use super::repository;
use crate::error::ApiResult;
use crate::http::extract::{Json, Path, Query};
use crate::http::page::{Page, PageQuery};
use crate::http::version::{VersionQuery, check_version};
use crate::http::write::WriteRequest;
use crate::modules::auth::current_user::Admin;
use crate::state::AppState;

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_routes, create_route))
        .routes(routes!(get_route, update_route, delete_route))
        .routes(routes!(assign_riders))
}

/// List routes by name.
#[utoipa::path(
    get, path = "/routes", tag = "transport",
    params(RouteFilter, PageQuery),
    responses((status = OK, body = Page<Route>)),
)]
async fn list_routes(
    State(state): State<AppState>,
    user: Admin,
    Query(filter): Query<RouteFilter>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<Route>>> {
    let mut connection = state.pool.acquire().await?;
    repository::list_routes(&mut connection, user.tenant_id, &filter, &page).await.map(Json)
}

/// Get a route.
#[utoipa::path(
    get, path = "/routes/{id}", tag = "transport",
    params(("id" = Uuid, Path)),
    responses((status = OK, body = Route)),
)]
async fn get_route(
    State(state): State<AppState>,
    user: Admin,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Route>> {
    let mut connection = state.pool.acquire().await?;
    repository::get_route(&mut connection, user.tenant_id, id).await.map(Json)
}

/// Create a route.
#[utoipa::path(
    post, path = "/routes", tag = "transport",
    request_body = NewRoute,
    responses((status = CREATED, body = Route)),
)]
async fn create_route(user: Admin, write: WriteRequest, Json(body): Json<NewRoute>) -> ApiResult<Response> {
    let mut transaction = write.begin_transaction(&user).await?;
    let id = repository::insert_route(&mut transaction, user.tenant_id, &body).await?;
    let route = repository::get_route(&mut transaction, user.tenant_id, id).await?;
    transaction.commit_json(StatusCode::CREATED, &route).await
}

/// Change a route.
#[utoipa::path(
    patch, path = "/routes/{id}", tag = "transport",
    params(("id" = Uuid, Path)),
    request_body = RouteChanges,
    responses((status = OK, body = Route)),
)]
async fn update_route(
    user: Admin,
    write: WriteRequest,
    Path(id): Path<Uuid>,
    Json(changes): Json<RouteChanges>,
) -> ApiResult<Response> {
    let mut transaction = write.begin_transaction(&user).await?;
    let updated_at = repository::lock_route(&mut transaction, user.tenant_id, id).await?;
    check_version(changes.base_updated_at, updated_at)?;
    repository::update_route(&mut transaction, id, &changes).await?;
    let route = repository::get_route(&mut transaction, user.tenant_id, id).await?;
    transaction.commit_json(StatusCode::OK, &route).await
}

/// Delete a route with its buses, and unassign its students. Its boardings stay.
#[utoipa::path(
    delete, path = "/routes/{id}", tag = "transport",
    params(("id" = Uuid, Path), VersionQuery),
    responses((status = NO_CONTENT)),
)]
async fn delete_route(
    user: Admin,
    write: WriteRequest,
    Path(id): Path<Uuid>,
    Query(version): Query<VersionQuery>,
) -> ApiResult<Response> {
    let mut transaction = write.begin_transaction(&user).await?;
    let updated_at = repository::lock_route(&mut transaction, user.tenant_id, id).await?;
    check_version(version.base_updated_at, updated_at)?;
    repository::delete_route(&mut transaction, &user, id).await?;
    transaction.commit_no_content().await
}

/// Assign many students to a route, moving them from any other.
#[utoipa::path(
    post, path = "/routes/{id}/students", tag = "transport",
    params(("id" = Uuid, Path)),
    request_body = RiderSelection,
    responses((status = OK, body = RiderAssignmentResult)),
)]
async fn assign_riders(
    user: Admin,
    write: WriteRequest,
    Path(id): Path<Uuid>,
    Json(selection): Json<RiderSelection>,
) -> ApiResult<Response> {
    let mut transaction = write.begin_transaction(&user).await?;
    repository::lock_route(&mut transaction, user.tenant_id, id).await?;
    let assigned_count = repository::assign_riders(&mut transaction, &user, id, &selection).await?;
    transaction.commit_json(StatusCode::OK, &RiderAssignmentResult { assigned_count }).await
}
