use axum::extract::State;
use axum::http::StatusCode;
use axum::response::Response;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::models::{Period, PeriodOverrides, PeriodRange};
use super::{repository, service};
use crate::error::{ApiError, ApiResult};
use crate::http::extract::{Json, Path, Query};
use crate::http::page::Page;
use crate::http::write::WriteRequest;
use crate::modules::auth::current_user::{CurrentUser, Staff};
use crate::modules::courses::access::require_course_staff;
use crate::modules::timetable::scope::{Scope, ScopeFilter, resolve_scope};
use crate::state::AppState;
use crate::values::LocalDate;

const MAX_RANGE_DAYS: i64 = 42;

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(list_periods)).routes(routes!(get_period, change_period))
}

/// List dated classes by date and time, with one-date changes applied.
///
/// Without a filter, the classes that the caller takes or teaches.
#[utoipa::path(
    get, path = "/timetable/periods", tag = "timetable",
    params(PeriodRange, ScopeFilter),
    responses((status = OK, body = Page<Period>)),
)]
async fn list_periods(
    State(state): State<AppState>,
    user: CurrentUser,
    Query(range): Query<PeriodRange>,
    Query(filter): Query<ScopeFilter>,
) -> ApiResult<Json<Page<Period>>> {
    let (from, to) = (range.from.0, range.to.0);
    if !(0..MAX_RANGE_DAYS).contains(&(to - from).num_days()) {
        let title = format!("Choose a range of 1 to {MAX_RANGE_DAYS} days.");
        let detail = format!("from {from} and to {to} must span 1 to {MAX_RANGE_DAYS} days");
        return Err(ApiError::invalid_field("to", title, detail));
    }
    let scope = resolve_scope(&state.pool, &user, filter).await?.unwrap_or_else(|| Scope::from_user(&user));
    Ok(Json(repository::list_periods(&state.pool, user.tenant_id, &scope, from, to).await?.into()))
}

/// Get the class that a slot schedules on a date.
#[utoipa::path(
    get, path = "/timetable/{id}/periods/{date}", tag = "timetable",
    params(("id" = Uuid, Path), ("date" = LocalDate, Path, description = "The period's `originalDate`.")),
    responses((status = OK, body = Period)),
)]
async fn get_period(
    State(state): State<AppState>,
    user: Staff,
    Path((id, date)): Path<(Uuid, LocalDate)>,
) -> ApiResult<Json<Period>> {
    let mut connection = state.pool.acquire().await?;
    let period = repository::get_period(&mut connection, user.tenant_id, id, date.0).await?;
    require_course_staff(&mut *connection, &user, period.course_id).await?;
    Ok(Json(period))
}

/// Cancel, move or otherwise change one class, or undo its change. For admins and the course's faculty.
#[utoipa::path(
    put, path = "/timetable/{id}/periods/{date}", tag = "timetable",
    params(("id" = Uuid, Path), ("date" = LocalDate, Path, description = "The period's `originalDate`.")),
    request_body = PeriodOverrides,
    responses((status = OK, body = Period)),
)]
async fn change_period(
    user: Staff,
    write: WriteRequest,
    Path((id, date)): Path<(Uuid, LocalDate)>,
    Json(overrides): Json<PeriodOverrides>,
) -> ApiResult<Response> {
    let mut transaction = write.begin_transaction(&user).await?;
    let period = service::change_period(&mut transaction, &user, id, date.0, &overrides).await?;
    transaction.commit_json(StatusCode::OK, &period).await
}
