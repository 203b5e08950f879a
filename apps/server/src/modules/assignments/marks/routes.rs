use axum::extract::State;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::models::MarksTable;
use super::service;
use crate::error::ApiResult;
use crate::http::extract::{Json, Path};
use crate::modules::auth::current_user::CurrentUser;
use crate::state::AppState;

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_marks_table))
}

/// Get a course's marks by student and assignment.
#[utoipa::path(
    get, path = "/courses/{id}/marks", tag = "assignments",
    params(("id" = Uuid, Path)),
    responses((status = OK, body = MarksTable)),
)]
async fn get_marks_table(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<MarksTable>> {
    let mut connection = state.pool.acquire().await?;
    service::build_marks_table(&mut connection, &user, id).await.map(Json)
}
