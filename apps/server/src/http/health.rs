use axum::extract::State;
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::error::ApiResult;
use crate::http::extract::Json;
use crate::state::AppState;

#[derive(Serialize, ToSchema)]
struct Health {
    version: &'static str,
}

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_health))
}

/// Succeeds when the database answers.
#[utoipa::path(get, path = "/health", tag = "health", security(()), responses((status = OK, body = Health)))]
async fn get_health(State(state): State<AppState>) -> ApiResult<Json<Health>> {
    sqlx::query_scalar!("SELECT 1").fetch_one(&state.pool).await?;
    Ok(Json(Health { version: env!("CARGO_PKG_VERSION") }))
}
