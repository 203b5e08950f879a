use axum::extract::State;
use axum::http::StatusCode;
use axum::response::Response;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::models::{ContentChanges, ContentFilter, ContentItem, ContentOrder, NewContentItem};
use super::{repository, service};
use crate::error::ApiResult;
use crate::http::extract::{Json, Path, Query};
use crate::http::page::{Page, PageQuery};
use crate::http::version::VersionQuery;
use crate::http::write::WriteRequest;
use crate::modules::auth::current_user::{CurrentUser, Staff};
use crate::modules::courses::access::{require_course_reader, require_course_staff};
use crate::state::AppState;

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_content, create_content))
        .routes(routes!(reorder_content))
        .routes(routes!(get_content, update_content, delete_content))
}

/// List a course's content in display order.
#[utoipa::path(
    get, path = "/content", tag = "content",
    params(ContentFilter, PageQuery),
    responses((status = OK, body = Page<ContentItem>)),
)]
async fn list_content(
    State(state): State<AppState>,
    user: CurrentUser,
    Query(filter): Query<ContentFilter>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<ContentItem>>> {
    require_course_reader(&state.pool, &user, filter.course_id).await?;
    repository::list_content(&state.pool, filter.course_id, &page).await.map(Json)
}

/// Get a content item.
#[utoipa::path(
    get, path = "/content/{id}", tag = "content",
    params(("id" = Uuid, Path)),
    responses((status = OK, body = ContentItem)),
)]
async fn get_content(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<ContentItem>> {
    let item = repository::get_content(&state.pool, user.tenant_id, id).await?;
    require_course_reader(&state.pool, &user, item.course_id).await?;
    Ok(Json(item))
}

/// Add a content item to the end of a course and notify its students.
#[utoipa::path(
    post, path = "/content", tag = "content",
    request_body = NewContentItem,
    responses((status = CREATED, body = ContentItem)),
)]
async fn create_content(
    user: Staff,
    write: WriteRequest,
    Json(body): Json<NewContentItem>,
) -> ApiResult<Response> {
    let mut transaction = write.begin_transaction(&user).await?;
    let item = service::create_content(&mut transaction, &user, &body).await?;
    transaction.commit_json(StatusCode::CREATED, &item).await
}

/// Change a content item.
#[utoipa::path(
    patch, path = "/content/{id}", tag = "content",
    params(("id" = Uuid, Path)),
    request_body = ContentChanges,
    responses((status = OK, body = ContentItem)),
)]
async fn update_content(
    user: Staff,
    write: WriteRequest,
    Path(id): Path<Uuid>,
    Json(changes): Json<ContentChanges>,
) -> ApiResult<Response> {
    let mut transaction = write.begin_transaction(&user).await?;
    let item = service::update_content(&mut transaction, &user, id, &changes).await?;
    transaction.commit_json(StatusCode::OK, &item).await
}

/// Reorder a course's content.
#[utoipa::path(
    put, path = "/content/order", tag = "content",
    request_body = ContentOrder,
    responses((status = NO_CONTENT)),
)]
async fn reorder_content(
    user: Staff,
    write: WriteRequest,
    Json(order): Json<ContentOrder>,
) -> ApiResult<Response> {
    let mut transaction = write.begin_transaction(&user).await?;
    require_course_staff(&mut *transaction, &user, order.course_id).await?;
    repository::reorder_content(&mut transaction, &order).await?;
    transaction.commit_no_content().await
}

/// Delete a content item.
#[utoipa::path(
    delete, path = "/content/{id}", tag = "content",
    params(("id" = Uuid, Path), VersionQuery),
    responses((status = NO_CONTENT)),
)]
async fn delete_content(
    user: Staff,
    write: WriteRequest,
    Path(id): Path<Uuid>,
    Query(version): Query<VersionQuery>,
) -> ApiResult<Response> {
    let mut transaction = write.begin_transaction(&user).await?;
    service::lock_editable_content(&mut transaction, &user, id, version.base_updated_at).await?;
    repository::delete_content(&mut transaction, id).await?;
    transaction.commit_no_content().await
}
