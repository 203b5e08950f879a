use axum::extract::State;
use axum::http::StatusCode;
use axum::response::Response;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::models::{Announcement, NewAnnouncement};
use super::{repository, service};
use crate::error::ApiResult;
use crate::http::extract::{Json, Path};
use crate::http::write::WriteRequest;
use crate::modules::auth::current_user::{Admin, CurrentUser};
use crate::state::AppState;

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(create_announcement)).routes(routes!(get_announcement))
}

/// Send an announcement, which gives each user in its audience one notice.
#[utoipa::path(
    post, path = "/announcements", tag = "notices",
    request_body = NewAnnouncement,
    responses((status = CREATED, body = Announcement)),
)]
async fn create_announcement(
    user: Admin,
    write: WriteRequest,
    Json(body): Json<NewAnnouncement>,
) -> ApiResult<Response> {
    let mut transaction = write.begin_transaction(&user).await?;
    let announcement = service::create_announcement(&mut transaction, &user, &body).await?;
    transaction.commit_json(StatusCode::CREATED, &announcement).await
}

/// Get an announcement, as one of its recipients or as an admin.
#[utoipa::path(
    get, path = "/announcements/{id}", tag = "notices",
    params(("id" = Uuid, Path)),
    responses((status = OK, body = Announcement)),
)]
async fn get_announcement(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Announcement>> {
    repository::get_announcement(&state.pool, &user, id).await.map(Json)
}
