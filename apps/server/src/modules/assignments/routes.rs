use axum::extract::State;
use axum::http::StatusCode;
use axum::response::Response;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::models::{Assignment, AssignmentChanges, AssignmentFilter, DeletionConfirmation, NewAssignment};
use super::{marks, repository, service, submissions};
use crate::error::ApiResult;
use crate::http::extract::{Json, Path, Query};
use crate::http::page::{Page, PageQuery};
use crate::http::version::VersionQuery;
use crate::http::write::WriteRequest;
use crate::modules::auth::current_user::{CurrentUser, Staff};
use crate::modules::courses::access::require_course_reader;
use crate::state::AppState;

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_assignments, create_assignment))
        .routes(routes!(get_assignment, update_assignment, delete_assignment))
        .merge(submissions::routes::build_routes())
        .merge(marks::routes::build_routes())
}

/// List assignments, latest due time first.
#[utoipa::path(
    get, path = "/assignments", tag = "assignments",
    params(AssignmentFilter, PageQuery),
    responses((status = OK, body = Page<Assignment>)),
)]
async fn list_assignments(
    State(state): State<AppState>,
    user: CurrentUser,
    Query(filter): Query<AssignmentFilter>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<Assignment>>> {
    let mut connection = state.pool.acquire().await?;
    if let Some(course_id) = filter.course_id {
        require_course_reader(&mut *connection, &user, course_id).await?;
    }
    let records = repository::list_assignments(&mut connection, &user, filter.course_id, &page).await?;
    let items = service::describe_assignments(&mut connection, &user, records.items).await?;
    Ok(Json(Page { items, next_cursor: records.next_cursor }))
}

/// Get an assignment.
#[utoipa::path(
    get, path = "/assignments/{id}", tag = "assignments",
    params(("id" = Uuid, Path)),
    responses((status = OK, body = Assignment)),
)]
async fn get_assignment(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Assignment>> {
    let mut connection = state.pool.acquire().await?;
    let record = repository::get_assignment(&mut connection, user.tenant_id, id).await?;
    require_course_reader(&mut *connection, &user, record.course_id).await?;
    service::describe_assignment(&mut connection, &user, record).await.map(Json)
}

/// Create an assignment and notify the course's students.
#[utoipa::path(
    post, path = "/assignments", tag = "assignments",
    request_body = NewAssignment,
    responses((status = CREATED, body = Assignment)),
)]
async fn create_assignment(
    user: Staff,
    write: WriteRequest,
    Json(body): Json<NewAssignment>,
) -> ApiResult<Response> {
    let mut transaction = write.begin_transaction(&user).await?;
    let assignment = service::create_assignment(&mut transaction, &user, &body).await?;
    transaction.commit_json(StatusCode::CREATED, &assignment).await
}

/// Change an assignment and notify the course's students.
#[utoipa::path(
    patch, path = "/assignments/{id}", tag = "assignments",
    params(("id" = Uuid, Path)),
    request_body = AssignmentChanges,
    responses((status = OK, body = Assignment)),
)]
async fn update_assignment(
    user: Staff,
    write: WriteRequest,
    Path(id): Path<Uuid>,
    Json(changes): Json<AssignmentChanges>,
) -> ApiResult<Response> {
    let mut transaction = write.begin_transaction(&user).await?;
    let assignment = service::update_assignment(&mut transaction, &user, id, &changes).await?;
    transaction.commit_json(StatusCode::OK, &assignment).await
}

/// Delete an assignment. One with submissions needs an admin and their count.
#[utoipa::path(
    delete, path = "/assignments/{id}", tag = "assignments",
    params(("id" = Uuid, Path), VersionQuery, DeletionConfirmation),
    responses((status = NO_CONTENT)),
)]
async fn delete_assignment(
    user: Staff,
    write: WriteRequest,
    Path(id): Path<Uuid>,
    Query(version): Query<VersionQuery>,
    Query(confirmation): Query<DeletionConfirmation>,
) -> ApiResult<Response> {
    let mut transaction = write.begin_transaction(&user).await?;
    service::delete_assignment(
        &mut transaction,
        &user,
        id,
        version.base_updated_at,
        confirmation.submission_count,
    )
    .await?;
    transaction.commit_no_content().await
}
