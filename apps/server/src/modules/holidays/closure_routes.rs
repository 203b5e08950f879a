use axum::http::StatusCode;
use axum::response::Response;
use chrono::NaiveDate;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::models::{Closure, ClosureChanges, NewClosure};
use super::repository;
use crate::error::{ApiError, ApiResult};
use crate::http::extract::{Json, Path, Query};
use crate::http::version::{VersionQuery, check_version};
use crate::http::write::WriteRequest;
use crate::modules::auth::current_user::Admin;
use crate::modules::terms::service::check_date_order;
use crate::state::AppState;

const MAX_CLOSURE_DAYS: i64 = 366;

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(create_closure)).routes(routes!(update_closure, delete_closure))
}

/// Add a closure.
#[utoipa::path(
    post, path = "/closures", tag = "holidays",
    request_body = NewClosure,
    responses((status = CREATED, body = Closure)),
)]
async fn create_closure(
    user: Admin,
    write: WriteRequest,
    Json(body): Json<NewClosure>,
) -> ApiResult<Response> {
    check_closure_dates(body.starts_on.0, body.ends_on.0)?;
    let mut transaction = write.begin_transaction(&user).await?;
    let closure = repository::insert_closure(&mut transaction, user.tenant_id, &body).await?;
    transaction.commit_json(StatusCode::CREATED, &closure).await
}

/// Change a closure.
#[utoipa::path(
    patch, path = "/closures/{id}", tag = "holidays",
    params(("id" = Uuid, Path)),
    request_body = ClosureChanges,
    responses((status = OK, body = Closure)),
)]
async fn update_closure(
    user: Admin,
    write: WriteRequest,
    Path(id): Path<Uuid>,
    Json(changes): Json<ClosureChanges>,
) -> ApiResult<Response> {
    let mut transaction = write.begin_transaction(&user).await?;
    let mut closure = repository::lock_closure(&mut transaction, user.tenant_id, id).await?;
    check_version(changes.base_updated_at, closure.updated_at)?;
    closure.name = changes.name.as_deref().map_or(closure.name, str::to_owned);
    closure.starts_on = changes.starts_on.map_or(closure.starts_on, |date| date.0);
    closure.ends_on = changes.ends_on.map_or(closure.ends_on, |date| date.0);
    check_closure_dates(closure.starts_on, closure.ends_on)?;
    let closure = repository::update_closure(&mut transaction, &closure).await?;
    transaction.commit_json(StatusCode::OK, &closure).await
}

/// Delete a closure.
#[utoipa::path(
    delete, path = "/closures/{id}", tag = "holidays",
    params(("id" = Uuid, Path), VersionQuery),
    responses((status = NO_CONTENT)),
)]
async fn delete_closure(
    user: Admin,
    write: WriteRequest,
    Path(id): Path<Uuid>,
    Query(version): Query<VersionQuery>,
) -> ApiResult<Response> {
    let mut transaction = write.begin_transaction(&user).await?;
    let closure = repository::lock_closure(&mut transaction, user.tenant_id, id).await?;
    check_version(version.base_updated_at, closure.updated_at)?;
    repository::delete_closure(&mut transaction, id).await?;
    transaction.commit_no_content().await
}

fn check_closure_dates(starts_on: NaiveDate, ends_on: NaiveDate) -> ApiResult<()> {
    check_date_order(starts_on, ends_on)?;
    let day_count = (ends_on - starts_on).num_days() + 1;
    if day_count > MAX_CLOSURE_DAYS {
        return Err(ApiError::invalid_field(
            "endsOn",
            format!("A closure can last up to {MAX_CLOSURE_DAYS} days."),
            format!("startsOn {starts_on} to endsOn {ends_on} is {day_count} days"),
        ));
    }
    Ok(())
}
