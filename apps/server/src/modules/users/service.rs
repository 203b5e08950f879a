use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::models::{NewUser, Role, User, UserChanges};
use super::{queries, repository};
use crate::error::{ApiError, ApiResult};
use crate::http::idempotency::erase_responses_about_user;
use crate::http::version::check_version;
use crate::modules::auth::current_user::CurrentUser;
use crate::modules::auth::repository::delete_user_sessions;
use crate::modules::auth::setup_codes::cancel_setup_codes;
use crate::modules::notices::repository::erase_faculty_name;
use crate::modules::sections::memberships::{StudentSections, end_memberships, set_memberships};
use crate::modules::tenants::repository::lock_tenant;

/// The values in a request that only one role can have.
struct RoleFields<'a> {
    has_roll_number: bool,
    section_id: Option<Uuid>,
    additional_section_ids: &'a [Uuid],
    course_ids: &'a [Uuid],
}

impl RoleFields<'_> {
    fn check_role(&self, role: Role) -> ApiResult<()> {
        let rules = [
            ("rollNumber", self.has_roll_number, Role::Student, "Only students have a roll number."),
            ("sectionId", self.section_id.is_some(), Role::Student, "Only students belong to sections."),
            (
                "additionalSectionIds",
                !self.additional_section_ids.is_empty(),
                Role::Student,
                "Only students belong to sections.",
            ),
            ("courseIds", !self.course_ids.is_empty(), Role::Faculty, "Only faculty teach courses."),
        ];
        for (field, is_set, required_role, title) in rules {
            if is_set && role != required_role {
                let detail = format!("{field} requires role {required_role:?}, but role is {role:?}");
                return Err(ApiError::invalid_field(field, title, detail));
            }
        }
        Ok(())
    }
}

pub async fn create_user(
    connection: &mut PgConnection,
    caller: &CurrentUser,
    user: &NewUser,
) -> ApiResult<Uuid> {
    let fields = RoleFields {
        has_roll_number: user.roll_number.is_some(),
        section_id: user.section_id,
        additional_section_ids: user.additional_section_ids.as_deref().unwrap_or_default(),
        course_ids: user.course_ids.as_deref().unwrap_or_default(),
    };
    fields.check_role(user.role)?;
    if let Some(route_id) = user.route_id {
        repository::require_route(connection, caller.tenant_id, route_id).await?;
    }

    let id = repository::insert_user(connection, caller.tenant_id, user, caller.now).await?;
    match user.role {
        Role::Student => {
            let sections = StudentSections {
                student_id: id,
                section_id: fields.section_id,
                additional_section_ids: fields.additional_section_ids.to_vec(),
            };
            set_memberships(connection, caller, caller.today, &[sections]).await?;
        }
        Role::Faculty => repository::set_taught_courses(connection, caller, id, fields.course_ids).await?,
        Role::Admin => {}
    }
    Ok(id)
}

pub async fn update_user(
    connection: &mut PgConnection,
    caller: &CurrentUser,
    id: Uuid,
    changes: &UserChanges,
) -> ApiResult<()> {
    let previous = lock_current_version(connection, caller, id, changes.base_updated_at).await?;
    let role = changes.role.unwrap_or(previous.role);
    let fields = RoleFields {
        has_roll_number: matches!(changes.roll_number, Some(Some(_))),
        section_id: changes.section_id.flatten(),
        additional_section_ids: changes.additional_section_ids.as_deref().unwrap_or_default(),
        course_ids: changes.course_ids.as_deref().unwrap_or_default(),
    };
    fields.check_role(role)?;
    if let Some(route_id) = changes.route_id.flatten() {
        repository::require_route(connection, caller.tenant_id, route_id).await?;
    }

    repository::update_user(connection, id, changes).await?;
    if role != previous.role {
        release_role(connection, caller, &previous).await?;
    }
    if role == Role::Student && (changes.section_id.is_some() || changes.additional_section_ids.is_some()) {
        let additional_section_ids =
            changes.additional_section_ids.as_deref().unwrap_or(&previous.additional_section_ids).to_vec();
        let section_id = changes.section_id.unwrap_or(previous.section_id);
        let sections = StudentSections { student_id: id, section_id, additional_section_ids };
        set_memberships(connection, caller, caller.today, &[sections]).await?;
    }
    if let Some(course_ids) = &changes.course_ids {
        repository::set_taught_courses(connection, caller, id, course_ids).await?;
    }
    if previous.role == Role::Admin {
        repository::require_enabled_admin(connection, caller.tenant_id).await?;
    }
    revoke_stale_credentials(connection, &previous, changes).await
}

pub async fn delete_user(
    connection: &mut PgConnection,
    caller: &CurrentUser,
    id: Uuid,
    base_updated_at: Option<DateTime<Utc>>,
) -> ApiResult<()> {
    let user = lock_current_version(connection, caller, id, base_updated_at).await?;
    release_role(connection, caller, &user).await?;
    erase_faculty_name(connection, id).await?;
    repository::anonymise_user(connection, id, caller.now).await?;
    if user.role == Role::Admin {
        repository::require_enabled_admin(connection, caller.tenant_id).await?;
    }
    delete_user_sessions(connection, id).await?;
    cancel_setup_codes(connection, id).await?;
    erase_responses_about_user(connection, caller.tenant_id, id).await
}

/// Also locks the tenant, so that two admins cannot remove each other at the same moment.
async fn lock_current_version(
    connection: &mut PgConnection,
    caller: &CurrentUser,
    id: Uuid,
    base_updated_at: Option<DateTime<Utc>>,
) -> ApiResult<User> {
    lock_tenant(connection, caller.tenant_id).await?;
    repository::lock_user(connection, caller.tenant_id, id).await?;
    let user = queries::get_user(connection, caller.tenant_id, id, caller.today).await?;
    check_version(base_updated_at, user.updated_at)?;
    Ok(user)
}

/// Takes a student out of their sections and a faculty member off their courses.
async fn release_role(connection: &mut PgConnection, caller: &CurrentUser, user: &User) -> ApiResult<()> {
    match user.role {
        Role::Student => end_memberships(connection, caller, &[user.id]).await,
        Role::Faculty => repository::set_taught_courses(connection, caller, user.id, &[]).await,
        Role::Admin => Ok(()),
    }
}

async fn revoke_stale_credentials(
    connection: &mut PgConnection,
    previous: &User,
    changes: &UserChanges,
) -> ApiResult<()> {
    // Whoever reads the old address must not be able to use a code that was mailed there.
    if changes.email.as_deref().is_some_and(|email| email != previous.email) {
        cancel_setup_codes(connection, previous.id).await?;
    }
    // Sessions outlive disabling, so that a refresh can answer `account_disabled`. They end here,
    // so that enabling the user does not sign a lost phone back in.
    if previous.disabled && changes.disabled == Some(false) {
        delete_user_sessions(connection, previous.id).await?;
    }
    Ok(())
}
