use axum::extract::State;
use axum::http::StatusCode;
use axum::response::Response;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::models::{Grade, NewSubmission, Submission, SubmissionRosterEntry};
use super::service;
use crate::error::ApiResult;
use crate::http::extract::{Json, Path};
use crate::http::page::Page;
use crate::http::write::WriteRequest;
use crate::modules::auth::current_user::{CurrentUser, Staff, Student};
use crate::state::AppState;

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_submission_roster))
        .routes(routes!(submit_work))
        .routes(routes!(get_submission))
        .routes(routes!(grade_submission))
}

/// List who has and has not submitted, by section and roll number.
#[utoipa::path(
    get, path = "/assignments/{id}/submissions", tag = "assignments",
    params(("id" = Uuid, Path)),
    responses((status = OK, body = Page<SubmissionRosterEntry>)),
)]
async fn list_submission_roster(
    State(state): State<AppState>,
    user: Staff,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Page<SubmissionRosterEntry>>> {
    let mut connection = state.pool.acquire().await?;
    Ok(Json(service::list_roster(&mut connection, &user, id).await?.into()))
}

/// Submit work, or replace it until it is graded.
#[utoipa::path(
    post, path = "/submissions", tag = "assignments",
    request_body = NewSubmission,
    responses((status = CREATED, body = Submission)),
)]
async fn submit_work(
    user: Student,
    write: WriteRequest,
    Json(body): Json<NewSubmission>,
) -> ApiResult<Response> {
    let mut transaction = write.begin_transaction(&user).await?;
    let submission = service::submit_work(&mut transaction, &user, &body).await?;
    transaction.commit_json(StatusCode::CREATED, &submission).await
}

/// Get a submission: the caller's own, or one in a course that they teach.
#[utoipa::path(
    get, path = "/submissions/{id}", tag = "assignments",
    params(("id" = Uuid, Path)),
    responses((status = OK, body = Submission)),
)]
async fn get_submission(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Submission>> {
    let mut connection = state.pool.acquire().await?;
    service::read_submission(&mut connection, &user, id).await.map(Json)
}

/// Grade a submission and notify its student.
#[utoipa::path(
    put, path = "/submissions/{id}/grade", tag = "assignments",
    params(("id" = Uuid, Path)),
    request_body = Grade,
    responses((status = OK, body = Submission)),
)]
async fn grade_submission(
    user: Staff,
    write: WriteRequest,
    Path(id): Path<Uuid>,
    Json(grade): Json<Grade>,
) -> ApiResult<Response> {
    let mut transaction = write.begin_transaction(&user).await?;
    let submission = service::grade_submission(&mut transaction, &user, id, &grade).await?;
    transaction.commit_json(StatusCode::OK, &submission).await
}
