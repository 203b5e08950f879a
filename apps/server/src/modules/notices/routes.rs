use axum::extract::State;
use axum::extract::ws::WebSocketUpgrade;
use axum::extract::ws::rejection::WebSocketUpgradeRejection;
use axum::response::Response;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::models::{Notice, NoticeReadRange, SocketMessage, UnreadNoticeCount};
use super::{announcements, repository, socket};
use crate::error::ApiResult;
use crate::http::extract::{Json, Path, Query, convert_rejection};
use crate::http::page::{Page, PageQuery};
use crate::http::write::WriteRequest;
use crate::modules::auth::current_user::CurrentUser;
use crate::state::AppState;

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_notices))
        .routes(routes!(count_unread_notices))
        .routes(routes!(mark_notice_read))
        .routes(routes!(mark_notices_read))
        .routes(routes!(open_notice_socket))
        .merge(announcements::routes::build_routes())
}

/// List the caller's notices, newest first.
#[utoipa::path(
    get, path = "/notices", tag = "notices",
    params(PageQuery),
    responses((status = OK, body = Page<Notice>)),
)]
async fn list_notices(
    State(state): State<AppState>,
    user: CurrentUser,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<Notice>>> {
    repository::list_notices(&state.pool, &user, &page).await.map(Json)
}

/// Count the caller's unread notices.
#[utoipa::path(
    get, path = "/notices/unread-count", tag = "notices",
    responses((status = OK, body = UnreadNoticeCount)),
)]
async fn count_unread_notices(
    State(state): State<AppState>,
    user: CurrentUser,
) -> ApiResult<Json<UnreadNoticeCount>> {
    Ok(Json(UnreadNoticeCount { unread_count: repository::count_unread_notices(&state.pool, &user).await? }))
}

/// Mark a notice as read.
#[utoipa::path(
    post, path = "/notices/{id}/read", tag = "notices",
    params(("id" = Uuid, Path)),
    responses((status = NO_CONTENT)),
)]
async fn mark_notice_read(
    user: CurrentUser,
    write: WriteRequest,
    Path(id): Path<Uuid>,
) -> ApiResult<Response> {
    let mut transaction = write.begin_transaction(&user).await?;
    repository::mark_notice_read(&mut transaction, &user, id).await?;
    transaction.commit_no_content().await
}

/// Mark all of the caller's notices as read.
#[utoipa::path(
    post, path = "/notices/read", tag = "notices",
    request_body = NoticeReadRange,
    responses((status = NO_CONTENT)),
)]
async fn mark_notices_read(
    user: CurrentUser,
    write: WriteRequest,
    Json(range): Json<NoticeReadRange>,
) -> ApiResult<Response> {
    let mut transaction = write.begin_transaction(&user).await?;
    let created_until = range.created_until.map_or(user.now, |instant| instant.0);
    repository::mark_notices_read(&mut transaction, &user, created_until).await?;
    transaction.commit_no_content().await
}

/// Receive notices over a WebSocket.
///
/// The client sends `{"accessToken": "…"}` within 10 seconds, and nothing else. Close code 4401 means
/// that the token was refused. After any other close, reconnect and read `GET /notices`.
#[utoipa::path(
    get, path = "/notices/socket", tag = "notices",
    security(()),
    responses((status = SWITCHING_PROTOCOLS, description = "Each text message.", body = SocketMessage)),
)]
async fn open_notice_socket(
    State(state): State<AppState>,
    upgrade: Result<WebSocketUpgrade, WebSocketUpgradeRejection>,
) -> ApiResult<Response> {
    let upgrade =
        upgrade.map_err(|rejection| convert_rejection(rejection.status(), &rejection.body_text()))?;
    Ok(socket::accept_socket(state, upgrade))
}
