use axum::extract::State;
use axum::http::StatusCode;
use axum::response::Response;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::models::{NewSlot, Room, Slot, SlotChanges, StudentClash};
use super::{repository, service};
use crate::error::ApiResult;
use crate::http::extract::{Json, Path, Query};
use crate::http::page::{Page, PageQuery};
use crate::http::version::VersionQuery;
use crate::http::write::WriteRequest;
use crate::modules::auth::current_user::{Admin, CurrentUser, Staff};
use crate::modules::courses::access::require_course_staff;
use crate::modules::timetable::notices::notify_new_slot;
use crate::modules::timetable::scope::{Scope, ScopeFilter, resolve_scope};
use crate::modules::users::models::Role;
use crate::state::AppState;

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_slots, create_slot))
        .routes(routes!(get_slot, update_slot, delete_slot))
        .routes(routes!(list_student_clashes))
        .routes(routes!(list_rooms))
}

/// List weekly slots by day and time.
///
/// Without a filter, students and faculty get their own slots and admins get all.
#[utoipa::path(
    get, path = "/timetable", tag = "timetable",
    params(ScopeFilter, PageQuery),
    responses((status = OK, body = Page<Slot>)),
)]
async fn list_slots(
    State(state): State<AppState>,
    user: CurrentUser,
    Query(filter): Query<ScopeFilter>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<Slot>>> {
    let own_scope = (user.role != Role::Admin).then(|| Scope::from_user(&user));
    let scope = resolve_scope(&state.pool, &user, filter).await?.or(own_scope);
    repository::list_slots(&state.pool, &user, scope.as_ref(), &page).await.map(Json)
}

/// Get a slot.
#[utoipa::path(
    get, path = "/timetable/{id}", tag = "timetable",
    params(("id" = Uuid, Path)),
    responses((status = OK, body = Slot)),
)]
async fn get_slot(State(state): State<AppState>, user: Staff, Path(id): Path<Uuid>) -> ApiResult<Json<Slot>> {
    let slot = repository::get_slot(&state.pool, user.tenant_id, id).await?;
    require_course_staff(&state.pool, &user, slot.course_id).await?;
    Ok(Json(slot))
}

/// Create a slot.
#[utoipa::path(
    post, path = "/timetable", tag = "timetable",
    request_body = NewSlot,
    responses((status = CREATED, body = Slot)),
)]
async fn create_slot(user: Admin, write: WriteRequest, Json(body): Json<NewSlot>) -> ApiResult<Response> {
    let mut transaction = write.begin_transaction(&user).await?;
    let id = service::create_slot(&mut transaction, &user, &body).await?;
    let slot = repository::get_slot(&mut *transaction, user.tenant_id, id).await?;
    notify_new_slot(&mut transaction, &user, &slot).await?;
    transaction.commit_json(StatusCode::CREATED, &slot).await
}

/// Change a slot. A new day or course drops its one-date changes.
#[utoipa::path(
    patch, path = "/timetable/{id}", tag = "timetable",
    params(("id" = Uuid, Path)),
    request_body = SlotChanges,
    responses((status = OK, body = Slot)),
)]
async fn update_slot(
    user: Admin,
    write: WriteRequest,
    Path(id): Path<Uuid>,
    Json(changes): Json<SlotChanges>,
) -> ApiResult<Response> {
    let mut transaction = write.begin_transaction(&user).await?;
    let slot = service::update_slot(&mut transaction, &user, id, &changes).await?;
    transaction.commit_json(StatusCode::OK, &slot).await
}

/// Delete a slot and its one-date changes. Attendance stays.
#[utoipa::path(
    delete, path = "/timetable/{id}", tag = "timetable",
    params(("id" = Uuid, Path), VersionQuery),
    responses((status = NO_CONTENT)),
)]
async fn delete_slot(
    user: Admin,
    write: WriteRequest,
    Path(id): Path<Uuid>,
    Query(version): Query<VersionQuery>,
) -> ApiResult<Response> {
    let mut transaction = write.begin_transaction(&user).await?;
    service::delete_slot(&mut transaction, &user, id, version.base_updated_at).await?;
    transaction.commit_no_content().await
}

/// List the classes that a slot's students have at the same time through their other sections.
#[utoipa::path(
    get, path = "/timetable/{id}/student-clashes", tag = "timetable",
    params(("id" = Uuid, Path)),
    responses((status = OK, body = Page<StudentClash>)),
)]
async fn list_student_clashes(
    State(state): State<AppState>,
    user: Admin,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Page<StudentClash>>> {
    let slot = repository::get_slot(&state.pool, user.tenant_id, id).await?;
    Ok(Json(repository::list_student_clashes(&state.pool, &user, slot.id).await?.into()))
}

/// List the rooms that slots use, by name.
#[utoipa::path(
    get, path = "/timetable/rooms", tag = "timetable",
    responses((status = OK, body = Page<Room>)),
)]
async fn list_rooms(State(state): State<AppState>, user: Staff) -> ApiResult<Json<Page<Room>>> {
    Ok(Json(repository::list_rooms(&state.pool, user.tenant_id).await?.into()))
}
