use axum::extract::State;
use axum::http::StatusCode;
use axum::response::{IntoResponse, Response};
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::models::{NewTerm, Term, TermChanges};
use super::rollover::models::{RolloverQuery, RolloverRequest, RolloverSummary};
use super::{repository, rollover, service};
use crate::error::ApiResult;
use crate::http::extract::{Json, Path, Query};
use crate::http::page::Page;
use crate::http::version::{VersionQuery, check_version};
use crate::http::write::WriteRequest;
use crate::modules::auth::current_user::{Admin, CurrentUser};
use crate::state::AppState;

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_terms, create_term))
        .routes(routes!(get_term, update_term, delete_term))
        .routes(routes!(roll_over_term))
}

/// List all terms, the latest first.
#[utoipa::path(get, path = "/terms", tag = "terms", responses((status = OK, body = Page<Term>)))]
async fn list_terms(State(state): State<AppState>, user: CurrentUser) -> ApiResult<Json<Page<Term>>> {
    Ok(Json(repository::list_terms(&state.pool, &user).await?.into()))
}

/// Get a term.
#[utoipa::path(
    get, path = "/terms/{id}", tag = "terms",
    params(("id" = Uuid, Path)),
    responses((status = OK, body = Term)),
)]
async fn get_term(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Term>> {
    repository::get_term(&state.pool, &user, id).await.map(Json)
}

/// Create a term.
#[utoipa::path(
    post, path = "/terms", tag = "terms",
    request_body = NewTerm,
    responses((status = CREATED, body = Term)),
)]
async fn create_term(user: Admin, write: WriteRequest, Json(body): Json<NewTerm>) -> ApiResult<Response> {
    let mut transaction = write.begin_transaction(&user).await?;
    let id = service::create_term(&mut transaction, user.tenant_id, &body).await?;
    let term = repository::get_term(&mut *transaction, &user, id).await?;
    transaction.commit_json(StatusCode::CREATED, &term).await
}

/// Change a term. New dates apply to its courses, whose slots are checked for overlap again.
#[utoipa::path(
    patch, path = "/terms/{id}", tag = "terms",
    params(("id" = Uuid, Path)),
    request_body = TermChanges,
    responses((status = OK, body = Term)),
)]
async fn update_term(
    user: Admin,
    write: WriteRequest,
    Path(id): Path<Uuid>,
    Json(changes): Json<TermChanges>,
) -> ApiResult<Response> {
    let mut transaction = write.begin_transaction(&user).await?;
    service::update_term(&mut transaction, &user, id, &changes).await?;
    let term = repository::get_term(&mut *transaction, &user, id).await?;
    transaction.commit_json(StatusCode::OK, &term).await
}

/// Delete a term that has no courses.
#[utoipa::path(
    delete, path = "/terms/{id}", tag = "terms",
    params(("id" = Uuid, Path), VersionQuery),
    responses((status = NO_CONTENT)),
)]
async fn delete_term(
    user: Admin,
    write: WriteRequest,
    Path(id): Path<Uuid>,
    Query(version): Query<VersionQuery>,
) -> ApiResult<Response> {
    let mut transaction = write.begin_transaction(&user).await?;
    let term = repository::lock_term(&mut transaction, user.tenant_id, id).await?;
    check_version(version.base_updated_at, term.updated_at)?;
    repository::delete_term(&mut transaction, id).await?;
    transaction.commit_no_content().await
}

/// Copy a term's courses, slots and optionally content into the next term, and move students to their
/// next sections from its first day. It is all or nothing, and a term rolls over once.
#[utoipa::path(
    post, path = "/terms/rollover", tag = "terms",
    params(RolloverQuery),
    request_body = RolloverRequest,
    responses((status = OK, body = RolloverSummary)),
)]
async fn roll_over_term(
    user: Admin,
    write: WriteRequest,
    Query(query): Query<RolloverQuery>,
    Json(body): Json<RolloverRequest>,
) -> ApiResult<Response> {
    let mut transaction = write.begin_transaction(&user).await?;
    let summary = rollover::service::roll_over_term(&mut transaction, &user, &body).await?;
    if query.dry_run.unwrap_or(true) {
        // Dropping the transaction rolls it back.
        return Ok(Json(summary).into_response());
    }
    transaction.commit_json(StatusCode::OK, &summary).await
}
