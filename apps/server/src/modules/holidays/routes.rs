use axum::extract::State;
use axum::http::StatusCode;
use axum::response::Response;
use chrono::{Datelike, NaiveDate};
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::models::{
    Holiday, HolidayArea, HolidayCalendar, HolidayCorrection, HolidayRegionQuery, HolidayVersion,
    HolidayYearQuery, PublicHoliday,
};
use super::{bundled, closure_routes, repository, service};
use crate::error::{ApiError, ApiResult};
use crate::http::extract::{Json, Path, Query};
use crate::http::page::Page;
use crate::http::write::WriteRequest;
use crate::modules::auth::current_user::{Admin, CurrentUser};
use crate::state::AppState;
use crate::values::LocalDate;

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_holidays))
        .routes(routes!(get_holiday_version))
        .routes(routes!(get_holiday_calendar))
        .routes(routes!(correct_holiday))
        .routes(routes!(list_holiday_countries))
        .routes(routes!(list_holiday_regions))
        .merge(closure_routes::build_routes())
}

/// List a year's public holidays and closure days by date, with the tenant's corrections applied.
#[utoipa::path(
    get, path = "/holidays", tag = "holidays",
    params(HolidayYearQuery),
    responses((status = OK, body = Page<Holiday>)),
)]
async fn list_holidays(
    State(state): State<AppState>,
    user: CurrentUser,
    Query(query): Query<HolidayYearQuery>,
) -> ApiResult<Json<Page<Holiday>>> {
    let (from, to) = get_year_bounds(query.year.unwrap_or(user.today.year()))?;
    let mut connection = state.pool.acquire().await?;
    Ok(Json(service::list_holidays(&mut connection, user.tenant_id, from, to).await?.into()))
}

/// Get the version of the tenant's holidays. A cached list is outdated once it changes.
#[utoipa::path(
    get, path = "/holidays/version", tag = "holidays",
    responses((status = OK, body = HolidayVersion)),
)]
async fn get_holiday_version(
    State(state): State<AppState>,
    user: CurrentUser,
) -> ApiResult<Json<HolidayVersion>> {
    repository::get_version(&state.pool, user.tenant_id).await.map(Json)
}

/// Get a year's public holidays, including removed ones, and its closures.
#[utoipa::path(
    get, path = "/holidays/calendar", tag = "holidays",
    params(HolidayYearQuery),
    responses((status = OK, body = HolidayCalendar)),
)]
async fn get_holiday_calendar(
    State(state): State<AppState>,
    user: CurrentUser,
    Query(query): Query<HolidayYearQuery>,
) -> ApiResult<Json<HolidayCalendar>> {
    let (from, to) = get_year_bounds(query.year.unwrap_or(user.today.year()))?;
    let mut connection = state.pool.acquire().await?;
    service::get_calendar(&mut connection, user.tenant_id, from, to).await.map(Json)
}

/// Move, rename, remove or restore a bundled holiday.
#[utoipa::path(
    put, path = "/holidays/corrections/{originalDate}", tag = "holidays",
    params(("originalDate" = NaiveDate, Path)),
    request_body = HolidayCorrection,
    responses((status = OK, body = PublicHoliday)),
)]
async fn correct_holiday(
    user: Admin,
    write: WriteRequest,
    Path(original_date): Path<NaiveDate>,
    Json(body): Json<HolidayCorrection>,
) -> ApiResult<Response> {
    let mut transaction = write.begin_transaction(&user).await?;
    let holiday = service::correct_holiday(&mut transaction, user.tenant_id, original_date, &body).await?;
    transaction.commit_json(StatusCode::OK, &holiday).await
}

/// List the countries of the bundled data by name.
#[utoipa::path(
    get, path = "/holidays/countries", tag = "holidays",
    responses((status = OK, body = Page<HolidayArea>)),
)]
async fn list_holiday_countries(_user: CurrentUser) -> Json<Page<HolidayArea>> {
    Json(bundled::list_countries().into())
}

/// List a country's regions by name.
#[utoipa::path(
    get, path = "/holidays/regions", tag = "holidays",
    params(HolidayRegionQuery),
    responses((status = OK, body = Page<HolidayArea>)),
)]
async fn list_holiday_regions(
    _user: CurrentUser,
    Query(query): Query<HolidayRegionQuery>,
) -> Json<Page<HolidayArea>> {
    Json(bundled::list_regions(&query.country.to_uppercase()).into())
}

fn get_year_bounds(year: i32) -> ApiResult<(NaiveDate, NaiveDate)> {
    let get_date = |month, day| LocalDate::try_from(NaiveDate::from_ymd_opt(year, month, day)?).ok();
    match (get_date(1, 1), get_date(12, 31)) {
        (Some(from), Some(to)) => Ok((from.0, to.0)),
        _ => Err(ApiError::invalid_field(
            "year",
            "Choose a year from 2000 to 2100.",
            format!("year {year} is outside 2000 to 2100"),
        )),
    }
}
