//! The rules for changing courses. Every function runs in the caller's transaction.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::models::{CourseChanges, NewCourse};
use super::{links, repository};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::http::version::check_version;
use crate::modules::auth::current_user::CurrentUser;
use crate::modules::terms::repository::require_term;
use crate::modules::timetable::overlap::{check_course_overlap, lock_timetable};

pub async fn create_course(
    connection: &mut PgConnection,
    tenant_id: Uuid,
    course: &NewCourse,
) -> ApiResult<Uuid> {
    if let Some(term_id) = course.term_id {
        require_term(connection, tenant_id, term_id).await?;
    }
    let id = repository::insert_course(connection, tenant_id, course).await?;
    links::replace_faculty(connection, tenant_id, id, &course.faculty_ids).await?;
    links::replace_sections(connection, tenant_id, id, &course.section_ids).await?;
    Ok(id)
}

pub async fn update_course(
    connection: &mut PgConnection,
    user: &CurrentUser,
    id: Uuid,
    changes: &CourseChanges,
) -> ApiResult<()> {
    let tenant_id = user.tenant_id;
    lock_timetable(connection, tenant_id).await?;
    let updated_at = repository::lock_course(connection, tenant_id, id).await?;
    check_version(changes.base_updated_at, updated_at)?;
    if let Some(Some(term_id)) = changes.term_id {
        require_term(connection, tenant_id, term_id).await?;
    }
    repository::update_course(connection, id, changes).await?;
    if changes.term_id.is_some() {
        check_course_overlap(connection, user, &[id]).await?;
    }
    if let Some(faculty_ids) = &changes.faculty_ids {
        let removal = links::FacultyRemoval::FromCourse { course_id: id, kept_faculty_ids: faculty_ids };
        links::check_substitutions(connection, user, removal).await?;
        links::replace_faculty(connection, tenant_id, id, faculty_ids).await?;
    }
    if let Some(section_ids) = &changes.section_ids {
        links::replace_sections(connection, tenant_id, id, section_ids).await?;
    }
    Ok(())
}

pub async fn delete_course(
    connection: &mut PgConnection,
    user: &CurrentUser,
    id: Uuid,
    base_updated_at: Option<DateTime<Utc>>,
) -> ApiResult<()> {
    lock_timetable(connection, user.tenant_id).await?;
    let updated_at = repository::lock_course(connection, user.tenant_id, id).await?;
    check_version(base_updated_at, updated_at)?;
    if repository::has_assignments(connection, id).await? {
        return Err(ApiError::new(
            ErrorCode::CourseHasAssignments,
            "This course has assignments. Delete them first.",
            format!("course id {id} has assignments"),
        ));
    }
    repository::delete_course(connection, user, id).await
}
