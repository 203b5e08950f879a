use utoipa_axum::router::OpenApiRouter;

use super::{boardings, bus_routes, buses, displays};
use crate::state::AppState;

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .merge(bus_routes::routes::build_routes())
        .merge(buses::routes::build_routes())
        .merge(displays::routes::build_routes())
        .merge(boardings::routes::build_routes())
}
