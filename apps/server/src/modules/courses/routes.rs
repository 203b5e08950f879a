use axum::extract::State;
use axum::http::StatusCode;
use axum::response::Response;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::access::require_course_reader;
use super::models::{Course, CourseChanges, CourseFilter, NewCourse};
use super::{repository, service};
use crate::error::ApiResult;
use crate::http::extract::{Json, Path, Query};
use crate::http::page::{Page, PageQuery};
use crate::http::version::VersionQuery;
use crate::http::write::WriteRequest;
use crate::modules::auth::current_user::{Admin, CurrentUser};
use crate::state::AppState;

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(list_courses, create_course)).routes(routes!(
        get_course,
        update_course,
        delete_course
    ))
}

/// List courses by code: all of them for an admin, their own for faculty and students.
#[utoipa::path(
    get, path = "/courses", tag = "courses",
    params(CourseFilter, PageQuery),
    responses((status = OK, body = Page<Course>)),
)]
async fn list_courses(
    State(state): State<AppState>,
    user: CurrentUser,
    Query(filter): Query<CourseFilter>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<Course>>> {
    repository::list_courses(&state.pool, &user, &filter, &page).await.map(Json)
}

/// Get a course.
#[utoipa::path(
    get, path = "/courses/{id}", tag = "courses",
    params(("id" = Uuid, Path)),
    responses((status = OK, body = Course)),
)]
async fn get_course(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Course>> {
    require_course_reader(&state.pool, &user, id).await?;
    repository::get_course(&state.pool, &user, id).await.map(Json)
}

/// Create a course.
#[utoipa::path(
    post, path = "/courses", tag = "courses",
    request_body = NewCourse,
    responses((status = CREATED, body = Course)),
)]
async fn create_course(user: Admin, write: WriteRequest, Json(body): Json<NewCourse>) -> ApiResult<Response> {
    let mut transaction = write.begin_transaction(&user).await?;
    let id = service::create_course(&mut transaction, user.tenant_id, &body).await?;
    let course = repository::get_course(&mut *transaction, &user, id).await?;
    transaction.commit_json(StatusCode::CREATED, &course).await
}

/// Change a course.
#[utoipa::path(
    patch, path = "/courses/{id}", tag = "courses",
    params(("id" = Uuid, Path)),
    request_body = CourseChanges,
    responses((status = OK, body = Course)),
)]
async fn update_course(
    user: Admin,
    write: WriteRequest,
    Path(id): Path<Uuid>,
    Json(changes): Json<CourseChanges>,
) -> ApiResult<Response> {
    let mut transaction = write.begin_transaction(&user).await?;
    service::update_course(&mut transaction, &user, id, &changes).await?;
    let course = repository::get_course(&mut *transaction, &user, id).await?;
    transaction.commit_json(StatusCode::OK, &course).await
}

/// Delete a course that has no assignments, with its slots and content. Its attendance stays.
#[utoipa::path(
    delete, path = "/courses/{id}", tag = "courses",
    params(("id" = Uuid, Path), VersionQuery),
    responses((status = NO_CONTENT)),
)]
async fn delete_course(
    user: Admin,
    write: WriteRequest,
    Path(id): Path<Uuid>,
    Query(version): Query<VersionQuery>,
) -> ApiResult<Response> {
    let mut transaction = write.begin_transaction(&user).await?;
    service::delete_course(&mut transaction, &user, id, version.base_updated_at).await?;
    transaction.commit_no_content().await
}
