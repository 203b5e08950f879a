use axum::extract::State;
use axum::http::StatusCode;
use axum::response::Response;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use axum::extract::FromRequestParts;
use axum::http::request::Parts;

use super::models::{BusCode, BusDisplay, DISPLAY_TOKEN_PREFIX, DisplayCredentials};
use super::repository::{self, DisplayScope};
use crate::error::{ApiError, ApiResult};
use crate::http::extract::{Json, Path};
use crate::http::page::Page;
use crate::http::write::WriteRequest;
use crate::modules::auth::current_user::{Admin, build_unauthenticated_error, get_bearer_token};
use crate::modules::transport::boardings::repository::count_boarded_students;
use crate::modules::transport::buses::repository::{find_signing_bus, get_bus, lock_bus};
use crate::modules::transport::code::{build_code, get_remaining_window_ms};
use crate::state::AppState;

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_bus_code))
        .routes(routes!(list_displays, create_display))
        .routes(routes!(revoke_display))
}

/// Admits an admin, or a display of the bus in the path.
impl FromRequestParts<AppState> for DisplayScope {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let token = get_bearer_token(&parts.headers)?.to_owned();
        if !token.starts_with(DISPLAY_TOKEN_PREFIX) {
            let admin = Admin::from_request_parts(parts, state).await?;
            return Ok(Self { tenant_id: admin.tenant_id, today: admin.today });
        }
        let Path(bus_id) = Path::from_request_parts(parts, state).await?;
        repository::authenticate_display(&state.pool, bus_id, &token, state.clock.now()).await?.ok_or_else(
            || build_unauthenticated_error("the display token is revoked or belongs to another bus"),
        )
    }
}

/// Get a bus's current code, as an admin or with one of its display tokens.
#[utoipa::path(
    get, path = "/buses/{id}/qr", tag = "transport",
    params(("id" = Uuid, Path)),
    responses((status = OK, body = BusCode)),
)]
async fn get_bus_code(
    State(state): State<AppState>,
    scope: DisplayScope,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<BusCode>> {
    let mut connection = state.pool.acquire().await?;
    let bus = find_signing_bus(&mut connection, scope.tenant_id, id)
        .await?
        .ok_or_else(|| ApiError::not_found("bus id", id))?;
    let boarded_count = count_boarded_students(&mut connection, id, scope.today).await?;
    let now = state.clock.now();
    Ok(Json(BusCode {
        code: build_code(id, &bus.qr_secret, now),
        refresh_in_ms: get_remaining_window_ms(now),
        bus_number: bus.number,
        route_name: bus.route_name,
        boarded_count,
    }))
}

/// List the devices that show a bus's code.
#[utoipa::path(
    get, path = "/buses/{id}/displays", tag = "transport",
    params(("id" = Uuid, Path)),
    responses((status = OK, body = Page<BusDisplay>)),
)]
async fn list_displays(
    State(state): State<AppState>,
    user: Admin,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Page<BusDisplay>>> {
    let mut connection = state.pool.acquire().await?;
    get_bus(&mut connection, user.tenant_id, id).await?;
    Ok(Json(repository::list_displays(&mut connection, id).await?.into()))
}

/// Turn the calling device into a display for a bus. This ends the caller's session.
#[utoipa::path(
    post, path = "/buses/{id}/displays", tag = "transport",
    params(("id" = Uuid, Path)),
    responses((status = CREATED, body = DisplayCredentials)),
)]
async fn create_display(
    State(state): State<AppState>,
    user: Admin,
    Path(id): Path<Uuid>,
) -> ApiResult<(StatusCode, Json<DisplayCredentials>)> {
    // Not a `WriteRequest`, which would store the token with the response.
    let mut transaction = state.pool.begin().await?;
    lock_bus(&mut transaction, user.tenant_id, id).await?;
    let credentials = repository::exchange_session_for_display(&mut transaction, &user, id).await?;
    transaction.commit().await?;
    Ok((StatusCode::CREATED, Json(credentials)))
}

/// Revoke a display's token.
#[utoipa::path(
    delete, path = "/displays/{id}", tag = "transport",
    params(("id" = Uuid, Path)),
    responses((status = NO_CONTENT)),
)]
async fn revoke_display(user: Admin, write: WriteRequest, Path(id): Path<Uuid>) -> ApiResult<Response> {
    let mut transaction = write.begin_transaction(&user).await?;
    repository::delete_display(&mut transaction, user.tenant_id, id).await?;
    transaction.commit_no_content().await
}
