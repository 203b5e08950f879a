use utoipa_axum::router::OpenApiRouter;

use crate::state::AppState;

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
}
