use utoipa_axum::router::OpenApiRouter;

use super::{periods, slots};
use crate::state::AppState;

pub fn build_routes() -> OpenApiRouter<AppState> {
    slots::routes::build_routes().merge(periods::routes::build_routes())
}
