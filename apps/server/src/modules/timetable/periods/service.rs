use chrono::{Days, NaiveDate};
use sqlx::PgConnection;
use uuid::Uuid;

use super::models::{Period, PeriodOverrides};
use super::repository;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::http::version::check_version;
use crate::modules::attendance::models::EDIT_WINDOW_DAYS;
use crate::modules::auth::current_user::CurrentUser;
use crate::modules::courses::access::require_course_staff;
use crate::modules::timetable::notices::notify_period_change;
use crate::modules::timetable::overlap::{check_overlap, lock_timetable};
use crate::modules::timetable::slots::models::Slot;
use crate::modules::timetable::slots::repository::{get_course_members, get_slot};
use crate::modules::timetable::slots::service::{check_time_order, require_course_faculty};
use crate::modules::users::models::Role;

pub async fn change_period(
    connection: &mut PgConnection,
    user: &CurrentUser,
    slot_id: Uuid,
    original_date: NaiveDate,
    overrides: &PeriodOverrides,
) -> ApiResult<Period> {
    lock_timetable(connection, user.tenant_id).await?;
    let slot = get_slot(&mut *connection, user.tenant_id, slot_id).await?;
    require_course_staff(&mut *connection, user, slot.course_id).await?;
    let before = repository::get_period(connection, user.tenant_id, slot_id, original_date).await?;
    check_version(overrides.base_updated_at, before.updated_at)?;

    let date = overrides.date.map_or(original_date, |date| date.0);
    check_edit_window(user, before.date.min(date))?;
    validate_overrides(connection, &slot, date, overrides).await?;
    repository::upsert_change(connection, &slot, &before, overrides).await?;
    check_overlap(connection, user.tenant_id, &[slot_id], date, Some(date)).await?;

    let after = repository::get_period(connection, user.tenant_id, slot_id, original_date).await?;
    notify_period_change(connection, user, &before, &after).await?;
    Ok(after)
}

fn check_edit_window(user: &CurrentUser, date: NaiveDate) -> ApiResult<()> {
    if user.role == Role::Admin || user.today <= date + Days::new(EDIT_WINDOW_DAYS) {
        return Ok(());
    }
    Err(ApiError::new(
        ErrorCode::EditWindowClosed,
        format!("Only an admin can change a class that is more than {EDIT_WINDOW_DAYS} days old."),
        format!("date {date} is more than {EDIT_WINDOW_DAYS} days before today"),
    ))
}

async fn validate_overrides(
    connection: &mut PgConnection,
    slot: &Slot,
    date: NaiveDate,
    overrides: &PeriodOverrides,
) -> ApiResult<()> {
    let PeriodOverrides { cancelled, start, end, room, faculty_id, .. } = overrides;
    let has_new_values = overrides.date.is_some()
        || start.is_some()
        || end.is_some()
        || room.is_some()
        || faculty_id.is_some();
    if *cancelled && has_new_values {
        let detail = "cancelled is true, so date, start, end, room and facultyId must be absent";
        return Err(ApiError::invalid_field("cancelled", "Either cancel the class or change it.", detail));
    }
    check_time_order(start.unwrap_or(slot.start), end.unwrap_or(slot.end))?;
    if slot.start_date.is_some_and(|first| date < first) || slot.end_date.is_some_and(|last| date > last) {
        let detail = format!("date {date} is outside the term of courseId {}", slot.course_id);
        return Err(ApiError::invalid_field("date", "Choose a date within the course's term.", detail));
    }
    if let Some(faculty_id) = *faculty_id {
        let course = get_course_members(connection, slot.tenant_id, slot.course_id).await?;
        require_course_faculty(connection, slot.tenant_id, &course, faculty_id).await?;
    }
    Ok(())
}
