use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::values::{IdList, Name, TimeOfDay};

#[derive(Serialize, ToSchema, sqlx::Type)]
#[sqlx(type_name = "section_label")]
pub struct SlotSection {
    pub id: Uuid,
    pub name: String,
}

/// A class that repeats every week while its course runs.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Slot {
    pub id: Uuid,
    pub tenant_id: Uuid,
    pub course_id: Uuid,
    pub course_code: String,
    pub course_title: String,
    pub section_id: Uuid,
    /// The other sections of a combined lecture.
    pub additional_section_ids: Vec<Uuid>,
    /// `sectionId` first, then the others by name.
    pub sections: Vec<SlotSection>,
    pub faculty_id: Uuid,
    pub faculty_name: String,
    /// 1 is Monday.
    pub day: i32,
    pub start: TimeOfDay,
    pub end: TimeOfDay,
    pub room: String,
    /// The first date of the course's term; null without a term.
    #[schema(required)]
    pub start_date: Option<NaiveDate>,
    /// The last date of the course's term; null without a term.
    #[schema(required)]
    pub end_date: Option<NaiveDate>,
    pub updated_at: DateTime<Utc>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewSlot {
    pub id: Option<Uuid>,
    pub course_id: Uuid,
    pub section_id: Uuid,
    #[serde(default)]
    pub additional_section_ids: IdList,
    pub faculty_id: Uuid,
    /// 1 is Monday.
    #[schema(minimum = 1, maximum = 7)]
    pub day: i32,
    pub start: TimeOfDay,
    pub end: TimeOfDay,
    pub room: Name,
}

#[derive(Default, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SlotChanges {
    pub base_updated_at: Option<DateTime<Utc>>,
    pub course_id: Option<Uuid>,
    pub section_id: Option<Uuid>,
    pub additional_section_ids: Option<IdList>,
    pub faculty_id: Option<Uuid>,
    #[schema(minimum = 1, maximum = 7)]
    pub day: Option<i32>,
    pub start: Option<TimeOfDay>,
    pub end: Option<TimeOfDay>,
    pub room: Option<Name>,
}

/// Everything that a write stores about a slot.
pub struct SlotValues<'a> {
    pub id: Uuid,
    pub course_id: Uuid,
    /// The primary section first, without repeats.
    pub section_ids: Vec<Uuid>,
    pub faculty_id: Uuid,
    pub day: i32,
    pub start: TimeOfDay,
    pub end: TimeOfDay,
    pub room: &'a str,
}

impl<'a> SlotValues<'a> {
    pub fn from_new_slot(slot: &'a NewSlot) -> Self {
        Self {
            id: slot.id.unwrap_or_else(Uuid::now_v7),
            course_id: slot.course_id,
            section_ids: join_section_ids(slot.section_id, &slot.additional_section_ids),
            faculty_id: slot.faculty_id,
            day: slot.day,
            start: slot.start,
            end: slot.end,
            room: &slot.room,
        }
    }

    pub fn from_changes(slot: &'a Slot, changes: &'a SlotChanges) -> Self {
        Self {
            id: slot.id,
            course_id: changes.course_id.unwrap_or(slot.course_id),
            section_ids: join_section_ids(
                changes.section_id.unwrap_or(slot.section_id),
                changes.additional_section_ids.as_deref().unwrap_or(&slot.additional_section_ids),
            ),
            faculty_id: changes.faculty_id.unwrap_or(slot.faculty_id),
            day: changes.day.unwrap_or(slot.day),
            start: changes.start.unwrap_or(slot.start),
            end: changes.end.unwrap_or(slot.end),
            room: changes.room.as_deref().unwrap_or(&slot.room),
        }
    }
}

fn join_section_ids(primary_id: Uuid, additional_ids: &[Uuid]) -> Vec<Uuid> {
    std::iter::once(primary_id).chain(additional_ids.iter().copied().filter(|id| *id != primary_id)).collect()
}

/// A room that at least one slot uses.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Room {
    pub name: String,
    pub slot_count: i64,
}

/// Students who belong to two sections that have a class at the same time.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StudentClash {
    /// The other class.
    pub slot_id: Uuid,
    pub course_title: String,
    pub start: TimeOfDay,
    pub end: TimeOfDay,
    pub student_count: i64,
}
