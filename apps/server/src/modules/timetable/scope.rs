//! Whose timetable a request reads.

use serde::Deserialize;
use sqlx::PgExecutor;
use utoipa::IntoParams;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::modules::auth::current_user::CurrentUser;
use crate::modules::users::models::Role;
use crate::values::Name;

/// An admin may give one of these. Faculty may name themselves, or a course or section that they teach.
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
        (None, None, None, Some(_)) if user.role != Role::Admin => {
            return Err(ApiError::forbidden("only an admin may filter the timetable by room"));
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

    let row = sqlx::query!(
        r#"SELECT EXISTS (SELECT FROM sections WHERE tenant_id = $1 AND id = $2 AND deleted_at IS NULL)
               OR EXISTS (SELECT FROM users WHERE tenant_id = $1 AND id = $3 AND deleted_at IS NULL)
               OR EXISTS (SELECT FROM courses WHERE tenant_id = $1 AND id = $4 AND deleted_at IS NULL)
               AS "is_found!",
                  EXISTS (SELECT FROM course_faculty f LEFT JOIN course_sections s USING (course_id)
                          WHERE f.faculty_id = $5 AND (s.section_id = $2 OR f.course_id = $4)) AS "is_taught!""#,
        user.tenant_id,
        section_id,
        faculty_id,
        course_id,
        user.id,
    )
    .fetch_one(executor)
    .await?;
    let id = section_id.or(faculty_id).or(course_id).unwrap_or_default();
    if !row.is_found {
        return Err(ApiError::not_found("sectionId, facultyId or courseId", id));
    }
    if user.role == Role::Faculty && !row.is_taught && faculty_id != Some(user.id) {
        return Err(ApiError::forbidden(format!(
            "id {id} is not the caller, or a course or section of theirs"
        )));
    }
    Ok(Some(scope))
}
