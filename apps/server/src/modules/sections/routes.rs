use axum::extract::State;
use axum::http::StatusCode;
use axum::response::Response;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::models::{NewSection, Section, SectionChanges, SectionFilter};
use super::repository;
use crate::error::ApiResult;
use crate::http::extract::{Json, Path, Query};
use crate::http::page::{Page, PageQuery};
use crate::http::version::{VersionQuery, check_version};
use crate::http::write::WriteRequest;
use crate::modules::auth::current_user::{Admin, Staff};
use crate::state::AppState;

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(list_sections, create_section)).routes(routes!(
        get_section,
        update_section,
        delete_section
    ))
}

/// List sections by name.
#[utoipa::path(
    get, path = "/sections", tag = "sections",
    params(SectionFilter, PageQuery),
    responses((status = OK, body = Page<Section>)),
)]
async fn list_sections(
    State(state): State<AppState>,
    user: Staff,
    Query(filter): Query<SectionFilter>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<Section>>> {
    repository::list_sections(&state.pool, &user, &filter, &page).await.map(Json)
}

/// Get a section.
#[utoipa::path(
    get, path = "/sections/{id}", tag = "sections",
    params(("id" = Uuid, Path)),
    responses((status = OK, body = Section)),
)]
async fn get_section(
    State(state): State<AppState>,
    user: Staff,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Section>> {
    repository::get_section(&state.pool, &user, id).await.map(Json)
}

/// Create a section.
#[utoipa::path(
    post, path = "/sections", tag = "sections",
    request_body = NewSection,
    responses((status = CREATED, body = Section)),
)]
async fn create_section(
    user: Admin,
    write: WriteRequest,
    Json(body): Json<NewSection>,
) -> ApiResult<Response> {
    let mut transaction = write.begin_transaction(&user).await?;
    let id = repository::insert_section(&mut transaction, user.tenant_id, &body).await?;
    let section = repository::get_section(&mut *transaction, &user, id).await?;
    transaction.commit_json(StatusCode::CREATED, &section).await
}

/// Change a section.
#[utoipa::path(
    patch, path = "/sections/{id}", tag = "sections",
    params(("id" = Uuid, Path)),
    request_body = SectionChanges,
    responses((status = OK, body = Section)),
)]
async fn update_section(
    user: Admin,
    write: WriteRequest,
    Path(id): Path<Uuid>,
    Json(changes): Json<SectionChanges>,
) -> ApiResult<Response> {
    let mut transaction = write.begin_transaction(&user).await?;
    let updated_at = repository::lock_section(&mut transaction, user.tenant_id, id).await?;
    check_version(changes.base_updated_at, updated_at)?;
    repository::update_section(&mut transaction, id, &changes).await?;
    let section = repository::get_section(&mut *transaction, &user, id).await?;
    transaction.commit_json(StatusCode::OK, &section).await
}

/// Delete a section that has no members and no slots.
#[utoipa::path(
    delete, path = "/sections/{id}", tag = "sections",
    params(("id" = Uuid, Path), VersionQuery),
    responses((status = NO_CONTENT)),
)]
async fn delete_section(
    user: Admin,
    write: WriteRequest,
    Path(id): Path<Uuid>,
    Query(version): Query<VersionQuery>,
) -> ApiResult<Response> {
    let mut transaction = write.begin_transaction(&user).await?;
    let updated_at = repository::lock_section(&mut transaction, user.tenant_id, id).await?;
    check_version(version.base_updated_at, updated_at)?;
    repository::delete_section(&mut transaction, &user, id).await?;
    transaction.commit_no_content().await
}
