//! The rules for changing terms. Every function runs in the caller's transaction.

use chrono::NaiveDate;
use sqlx::PgConnection;
use uuid::Uuid;

use super::models::{NewTerm, TermChanges};
use super::repository;
use crate::error::{ApiError, ApiResult};
use crate::http::version::check_version;
use crate::modules::auth::current_user::CurrentUser;
use crate::modules::timetable::overlap::{check_course_overlap, lock_timetable};

pub async fn create_term(connection: &mut PgConnection, tenant_id: Uuid, term: &NewTerm) -> ApiResult<Uuid> {
    check_date_order(term.starts_on.0, term.ends_on.0)?;
    repository::insert_term(connection, tenant_id, term).await
}

pub async fn update_term(
    connection: &mut PgConnection,
    user: &CurrentUser,
    id: Uuid,
    changes: &TermChanges,
) -> ApiResult<()> {
    lock_timetable(connection, user.tenant_id).await?;
    let mut term = repository::lock_term(connection, user.tenant_id, id).await?;
    check_version(changes.base_updated_at, term.updated_at)?;
    term.name = changes.name.as_deref().map_or(term.name, str::to_owned);
    term.starts_on = changes.starts_on.map_or(term.starts_on, |date| date.0);
    term.ends_on = changes.ends_on.map_or(term.ends_on, |date| date.0);
    check_date_order(term.starts_on, term.ends_on)?;
    repository::update_term(connection, &term).await?;
    if changes.starts_on.is_none() && changes.ends_on.is_none() {
        return Ok(());
    }
    let course_ids = repository::list_course_ids(connection, user.tenant_id, id).await?;
    check_course_overlap(connection, user, &course_ids).await
}

pub fn check_date_order(starts_on: NaiveDate, ends_on: NaiveDate) -> ApiResult<()> {
    if ends_on < starts_on {
        return Err(ApiError::invalid_field(
            "endsOn",
            "The last day can't be before the first day.",
            format!("endsOn {ends_on} is before startsOn {starts_on}"),
        ));
    }
    Ok(())
}
