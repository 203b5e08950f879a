//! Whose timetable a request reads.

use serde::Deserialize;
use sqlx::PgExecutor;
use utoipa::IntoParams;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::modules::auth::current_user::CurrentUser;
use crate::modules::users::models::Role;
use crate::values::Name;

/// Staff may give one of these.
#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct ScopeFilter {
    pub section_id: Option<Uuid>,
    pub faculty_id: Option<Uuid>,
    pub course_id: Option<Uuid>,
    /// Compared without regard to case.
    #[param(inline)]
    pub room: Option<Name>,
}

pub enum Scope {
    Student(Uuid),
    Faculty(Uuid),
    Section(Uuid),
    Course(Uuid),
    Room(Name),
}

impl Scope {
    /// The classes that `user` takes or teaches.
    pub fn from_user(user: &CurrentUser) -> Self {
        match user.role {
            Role::Student => Self::Student(user.id),
            Role::Faculty | Role::Admin => Self::Faculty(user.id),
        }
    }
}

/// The scope that `filter` names, or `None` for an empty filter.
pub async fn resolve_scope(
    executor: impl PgExecutor<'_>,
    user: &CurrentUser,
    filter: ScopeFilter,
) -> ApiResult<Option<Scope>> {
    let ScopeFilter { section_id, faculty_id, course_id, room } = filter;
    let scope = match (section_id, faculty_id, course_id, room) {
        (None, None, None, None) => return Ok(None),
        _ if user.role == Role::Student => {
            return Err(ApiError::forbidden("a student may not filter the timetable"));
        }
        (None, None, None, Some(room)) => return Ok(Some(Scope::Room(room))),
        (Some(id), None, None, None) => Scope::Section(id),
        (None, Some(id), None, None) => Scope::Faculty(id),
        (None, None, Some(id), None) => Scope::Course(id),
        _ => {
            let detail = "give at most one of sectionId, facultyId, courseId and room";
            return Err(ApiError::invalid_field("sectionId", "Choose one timetable.", detail));
        }
    };

    let is_found = sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM sections WHERE tenant_id = $1 AND id = $2 AND deleted_at IS NULL)
               OR EXISTS (SELECT FROM users WHERE tenant_id = $1 AND id = $3 AND deleted_at IS NULL)
               OR EXISTS (SELECT FROM courses WHERE tenant_id = $1 AND id = $4 AND deleted_at IS NULL)
               AS "is_found!""#,
        user.tenant_id,
        section_id,
        faculty_id,
        course_id,
    )
    .fetch_one(executor)
    .await?;
    if !is_found {
        let id = section_id.or(faculty_id).or(course_id).unwrap_or_default();
        return Err(ApiError::not_found("sectionId, facultyId or courseId", id));
    }
    Ok(Some(scope))
}
