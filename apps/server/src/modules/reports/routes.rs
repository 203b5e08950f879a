use utoipa_axum::router::OpenApiRouter;

use super::{attendance, boardings, changes, marks, register, shortage, unmarked};
use crate::state::AppState;

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .merge(attendance::build_routes())
        .merge(boardings::build_routes())
        .merge(changes::build_routes())
        .merge(marks::build_routes())
        .merge(register::build_routes())
        .merge(shortage::build_routes())
        .merge(unmarked::build_routes())
}
