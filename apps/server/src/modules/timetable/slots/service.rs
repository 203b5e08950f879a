use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::models::{NewSlot, Slot, SlotChanges, SlotValues};
use super::repository::{self, CourseMembers};
use crate::error::{ApiError, ApiResult};
use crate::http::version::check_version;
use crate::modules::auth::current_user::CurrentUser;
use crate::modules::sections::repository::require_sections;
use crate::modules::timetable::notices::notify_slot_change;
use crate::modules::timetable::overlap::{check_overlap, lock_timetable};
use crate::modules::timetable::periods::repository::delete_changes;
use crate::values::TimeOfDay;

pub async fn create_slot(
    connection: &mut PgConnection,
    user: &CurrentUser,
    slot: &NewSlot,
) -> ApiResult<Uuid> {
    lock_timetable(connection, user.tenant_id).await?;
    let id = insert_valid_slot(connection, user, slot).await?;
    check_overlap(connection, user.tenant_id, &[id], user.today, None).await?;
    Ok(id)
}

/// Applies every rule except overlap, so that a bulk writer can check all of its slots at once.
pub async fn insert_valid_slot(
    connection: &mut PgConnection,
    user: &CurrentUser,
    slot: &NewSlot,
) -> ApiResult<Uuid> {
    let values = SlotValues::from_new_slot(slot);
    validate_slot(connection, user.tenant_id, &values).await?;
    repository::insert_slot(connection, user, &values).await?;
    Ok(values.id)
}

pub async fn update_slot(
    connection: &mut PgConnection,
    user: &CurrentUser,
    id: Uuid,
    changes: &SlotChanges,
) -> ApiResult<Slot> {
    let slot = update_valid_slot(connection, user, id, changes).await?;
    check_overlap(connection, user.tenant_id, &[id], user.today, None).await?;
    Ok(slot)
}

/// Applies every rule except overlap, so that a bulk writer can check all of its slots at once.
pub async fn update_valid_slot(
    connection: &mut PgConnection,
    user: &CurrentUser,
    id: Uuid,
    changes: &SlotChanges,
) -> ApiResult<Slot> {
    let before = lock_slot(connection, user, id, changes.base_updated_at).await?;
    let values = SlotValues::from_changes(&before, changes);
    validate_slot(connection, user.tenant_id, &values).await?;

    // One-date changes belong to the dates of the old day and the faculty of the old course.
    let is_rescheduled = values.day != before.day || values.course_id != before.course_id;
    if is_rescheduled {
        delete_changes(connection, id).await?;
    }
    let has_new_section =
        values.section_ids.iter().any(|id| before.sections.iter().all(|section| section.id != *id));
    let created_on = (is_rescheduled || has_new_section).then_some(user.today);
    repository::update_slot(connection, &values, created_on).await?;

    let after = repository::get_slot(&mut *connection, user.tenant_id, id).await?;
    notify_slot_change(connection, user, &before, Some(&after)).await?;
    Ok(after)
}

pub async fn delete_slot(
    connection: &mut PgConnection,
    user: &CurrentUser,
    id: Uuid,
    base_updated_at: Option<DateTime<Utc>>,
) -> ApiResult<()> {
    let slot = lock_slot(connection, user, id, base_updated_at).await?;
    repository::delete_slot(connection, id).await?;
    notify_slot_change(connection, user, &slot, None).await
}

async fn lock_slot(
    connection: &mut PgConnection,
    user: &CurrentUser,
    id: Uuid,
    base_updated_at: Option<DateTime<Utc>>,
) -> ApiResult<Slot> {
    lock_timetable(connection, user.tenant_id).await?;
    let slot = repository::get_slot(connection, user.tenant_id, id).await?;
    check_version(base_updated_at, slot.updated_at)?;
    Ok(slot)
}

async fn validate_slot(
    connection: &mut PgConnection,
    tenant_id: Uuid,
    slot: &SlotValues<'_>,
) -> ApiResult<()> {
    if !(1..=7).contains(&slot.day) {
        let detail = format!("day {} is not from 1 to 7", slot.day);
        return Err(ApiError::invalid_field("day", "Choose a day from Monday to Sunday.", detail));
    }
    check_time_order(slot.start, slot.end)?;

    let course = repository::get_course_members(connection, tenant_id, slot.course_id).await?;
    if let Some(section_id) = slot.section_ids.iter().find(|id| !course.section_ids.contains(id)) {
        require_sections(connection, tenant_id, &slot.section_ids).await?;
        let title = format!("Choose sections that take {}, or add them to the course first.", course.code);
        let detail = format!("sectionId {section_id} does not belong to courseId {}", slot.course_id);
        return Err(ApiError::invalid_field("sectionId", title, detail));
    }
    require_course_faculty(connection, tenant_id, &course, slot.faculty_id).await
}

pub fn check_time_order(start: TimeOfDay, end: TimeOfDay) -> ApiResult<()> {
    if end > start {
        return Ok(());
    }
    let detail = format!("end {end} is not after start {start}");
    Err(ApiError::invalid_field("end", "The end time must be after the start time.", detail))
}

pub async fn require_course_faculty(
    connection: &mut PgConnection,
    tenant_id: Uuid,
    course: &CourseMembers,
    faculty_id: Uuid,
) -> ApiResult<()> {
    if course.faculty_ids.contains(&faculty_id) {
        return Ok(());
    }
    let name = repository::get_user_name(connection, tenant_id, faculty_id).await?;
    let title = format!("{name} doesn't teach {}. Add them to the course first.", course.code);
    let detail = format!("facultyId {faculty_id} does not belong to the course");
    Err(ApiError::invalid_field("facultyId", title, detail))
}
