use axum::extract::State;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::models::{Home, HomeContent};
use super::{admin, faculty, student};
use crate::error::ApiResult;
use crate::http::extract::Json;
use crate::modules::auth::current_user::CurrentUser;
use crate::modules::notices::repository::count_unread_notices;
use crate::modules::users::models::Role;
use crate::state::AppState;

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_home))
}

/// Get everything on the caller's home screen.
#[utoipa::path(get, path = "/home", tag = "home", responses((status = OK, body = Home)))]
async fn get_home(State(state): State<AppState>, user: CurrentUser) -> ApiResult<Json<Home>> {
    let mut connection = state.pool.acquire().await?;
    let content = match user.role {
        Role::Student => HomeContent::Student(student::load_home(&mut connection, &user).await?),
        Role::Faculty => HomeContent::Faculty(faculty::load_home(&mut connection, &user).await?),
        Role::Admin => HomeContent::Admin(admin::load_home(&mut connection, &user).await?),
    };
    let unread_notice_count = count_unread_notices(&mut *connection, &user).await?;
    Ok(Json(Home { date: user.today, unread_notice_count, content }))
}
