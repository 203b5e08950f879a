use axum::extract::State;
use axum::http::StatusCode;
use axum::response::Response;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::models::{Boarding, BoardingFilter, ManualBoarding, Rider, RiderFilter, Scan, StudentTransport};
use super::{repository, service};
use crate::error::{ApiError, ApiResult};
use crate::http::extract::{Json, Path, Query};
use crate::http::page::{Page, PageQuery};
use crate::http::write::WriteRequest;
use crate::modules::auth::current_user::{Admin, CurrentUser, Student};
use crate::modules::transport::bus_routes::repository::{get_route, require_students};
use crate::modules::transport::buses::repository::get_bus;
use crate::modules::users::models::Role;
use crate::state::AppState;

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_student_transport))
        .routes(routes!(board_bus))
        .routes(routes!(list_boardings, add_manual_boarding))
        .routes(routes!(list_riders))
}

/// Get the calling student's route, with its stops and buses.
#[utoipa::path(get, path = "/transport", tag = "transport", responses((status = OK, body = StudentTransport)))]
async fn get_student_transport(
    State(state): State<AppState>,
    user: Student,
) -> ApiResult<Json<StudentTransport>> {
    let mut connection = state.pool.acquire().await?;
    let route = match user.route_id {
        Some(route_id) => Some(get_route(&mut connection, user.tenant_id, route_id).await?),
        None => None,
    };
    let month_day_count = repository::count_month_days(&mut connection, user.id, user.today).await?;
    Ok(Json(StudentTransport { route, month_day_count }))
}

/// Board a bus with its scanned code.
#[utoipa::path(
    post, path = "/transport/board", tag = "transport",
    request_body = Scan,
    responses((status = CREATED, body = Boarding)),
)]
async fn board_bus(
    State(state): State<AppState>,
    user: Student,
    Json(scan): Json<Scan>,
) -> ApiResult<(StatusCode, Json<Boarding>)> {
    let mut connection = state.pool.acquire().await?;
    let boarding = service::board_by_scan(&mut connection, &user, &scan.code).await?;
    Ok((StatusCode::CREATED, Json(boarding)))
}

/// List boardings, latest first: a student's own, or anyone's for an admin.
#[utoipa::path(
    get, path = "/boardings", tag = "transport",
    params(BoardingFilter, PageQuery),
    responses((status = OK, body = Page<Boarding>)),
)]
async fn list_boardings(
    State(state): State<AppState>,
    user: CurrentUser,
    Query(filter): Query<BoardingFilter>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<Boarding>>> {
    let mut connection = state.pool.acquire().await?;
    let boardings = match (user.role, filter.student_id) {
        (Role::Admin, None) => {
            repository::list_tenant_boardings(&mut connection, user.tenant_id, &page).await?
        }
        (Role::Admin, Some(student_id)) => {
            require_students(&mut connection, user.tenant_id, &[student_id]).await?;
            repository::list_student_boardings(&mut connection, student_id, &page).await?
        }
        (Role::Student, student_id) if student_id.is_none_or(|id| id == user.id) => {
            repository::list_student_boardings(&mut connection, user.id, &page).await?
        }
        _ => return Err(ApiError::forbidden("only admins may list other people's boardings")),
    };
    Ok(Json(boardings))
}

/// Add a boarding for a student who could not scan.
#[utoipa::path(
    post, path = "/boardings", tag = "transport",
    request_body = ManualBoarding,
    responses((status = CREATED, body = Boarding)),
)]
async fn add_manual_boarding(
    user: Admin,
    write: WriteRequest,
    Json(body): Json<ManualBoarding>,
) -> ApiResult<Response> {
    let mut transaction = write.begin_transaction(&user).await?;
    let boarding = service::board_manually(&mut transaction, &user, &body).await?;
    transaction.commit_json(StatusCode::CREATED, &boarding).await
}

/// List who boarded a bus on a date and who on its route did not, by name.
#[utoipa::path(
    get, path = "/buses/{id}/riders", tag = "transport",
    params(("id" = Uuid, Path), RiderFilter),
    responses((status = OK, body = Page<Rider>)),
)]
async fn list_riders(
    State(state): State<AppState>,
    user: Admin,
    Path(id): Path<Uuid>,
    Query(filter): Query<RiderFilter>,
) -> ApiResult<Json<Page<Rider>>> {
    let mut connection = state.pool.acquire().await?;
    let bus = get_bus(&mut connection, user.tenant_id, id).await?;
    let date = filter.date.map_or(user.today, |date| date.0);
    Ok(Json(repository::list_riders(&mut connection, &bus, date).await?.into()))
}
