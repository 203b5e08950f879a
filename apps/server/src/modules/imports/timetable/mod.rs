mod parsing;
mod repository;
mod times;

use std::collections::HashMap;

use sqlx::PgConnection;

use self::parsing::{ParsedSlot, SlotParser};
use self::repository::SlotRecord;
use super::models::ImportField;
use super::report::Report;
use super::row::Row;
use crate::error::{ApiError, ApiResult};
use crate::modules::auth::current_user::CurrentUser;
use crate::modules::timetable::overlap::{list_overlaps, lock_timetable};
use crate::modules::timetable::slots::models::SlotChanges;
use crate::modules::timetable::slots::service::update_valid_slot;

/// Overlap is checked after every row is written, so that two classes can swap rooms.
pub async fn import_rows(
    connection: &mut PgConnection,
    caller: &CurrentUser,
    rows: Vec<Row<'_>>,
    report: &mut Report<'_>,
) -> ApiResult<()> {
    lock_timetable(connection, caller.tenant_id).await?;
    let parser = SlotParser::load_records(connection, caller).await?;

    let (mut new_slots, mut written_ids) = (Vec::new(), Vec::new());
    let mut row_numbers_by_id = HashMap::new();
    let mut row_numbers_by_class = HashMap::new();
    for mut row in rows {
        tokio::task::coop::consume_budget().await;
        let Some(ParsedSlot { course, previous, slot }) = parser.parse_row(&mut row) else {
            report.add_row_errors(row);
            continue;
        };
        let class_key = (slot.course_id, slot.day, slot.start, slot.section_ids[0]);
        let other_number = *row_numbers_by_class.entry(class_key).or_insert(row.number);
        let other_number = *row_numbers_by_id.entry(slot.id).or_insert(other_number);
        if other_number != row.number {
            row.add_error(ImportField::Code, format!("This class is also on row {other_number}."));
            report.add_row_errors(row);
            continue;
        }
        if previous == Some(&slot) {
            continue;
        }
        let list_values = |slot| parser.list_values(course, slot);
        report.add_change(row.number, previous.map(list_values), list_values(&slot));
        written_ids.push(slot.id);
        if previous.is_none() {
            new_slots.push(slot);
        } else if let Err(error) = save_slot_changes(connection, caller, slot).await {
            report.add_rule_error(row.number, ImportField::Code, error)?;
        }
    }

    repository::insert_slots(connection, caller, &new_slots).await?;
    for overlap in list_overlaps(connection, caller.tenant_id, &written_ids, caller.today, None).await? {
        report.add_rule_error(row_numbers_by_id[&overlap.slot_id], ImportField::Start, overlap.into())?;
    }
    repository::merge_notices(connection, caller).await
}

/// Goes through the slot form's rules, which also notify the class.
async fn save_slot_changes(
    connection: &mut PgConnection,
    caller: &CurrentUser,
    slot: SlotRecord,
) -> ApiResult<()> {
    let changes = SlotChanges {
        section_id: Some(slot.section_ids[0]),
        additional_section_ids: Some(
            slot.section_ids[1..].to_vec().try_into().map_err(ApiError::internal_error)?,
        ),
        faculty_id: Some(slot.faculty_id),
        end: Some(slot.end),
        room: Some(slot.room.try_into().map_err(ApiError::internal_error)?),
        ..SlotChanges::default()
    };
    update_valid_slot(connection, caller, slot.id, &changes).await?;
    Ok(())
}
