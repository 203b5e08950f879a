//! The rules for reading and saving a sheet.

use std::collections::HashMap;

use chrono::{DateTime, Days, NaiveDate, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::models::{
    AttendanceSheet, RecordChange, SavedChanges, SheetHeader, SheetInput, SheetKey, SheetRecord,
    SheetRecordInput, SheetRow,
};
use super::repository::{self, SheetAccess};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::modules::attendance::models::{AttendanceStatus, EDIT_WINDOW_DAYS};
use crate::modules::auth::current_user::CurrentUser;
use crate::modules::notices::models::{NewNotice, NoticeTarget};
use crate::modules::notices::repository::insert_notices;
use crate::modules::users::models::Role;
use crate::values::Note;

type InputsByStudent<'a> = HashMap<Uuid, &'a SheetRecordInput>;

pub async fn get_sheet(
    connection: &mut PgConnection,
    user: &CurrentUser,
    key: &SheetKey,
) -> ApiResult<AttendanceSheet> {
    let header = repository::open_sheet(connection, user, key, SheetAccess::Read).await?;
    let rows = repository::list_sheet_rows(connection, key).await?;
    Ok(build_sheet(user, key, header, rows))
}

pub async fn save_sheet(
    connection: &mut PgConnection,
    user: &CurrentUser,
    input: &SheetInput,
) -> ApiResult<AttendanceSheet> {
    let additional_section_ids = input.additional_section_ids.as_deref().unwrap_or_default();
    let key = SheetKey::new(input.course_id, input.section_id, additional_section_ids, input.date);
    let inputs = index_inputs(&input.records)?;
    let header = repository::open_sheet(connection, user, &key, SheetAccess::Write).await?;
    check_date(user, key.date)?;
    let mut rows = repository::list_sheet_rows(connection, &key).await?;
    check_students(connection, user, &rows, &inputs).await?;
    check_sheet_version(input.base_updated_at, &rows, &inputs)?;

    let changes: Vec<_> =
        rows.iter().filter_map(|row| find_change(row, inputs.get(&row.student_id)?)).collect();
    if !changes.is_empty() {
        let saved =
            repository::save_record_changes(connection, user, &key, get_version(&rows), &changes).await?;
        notify_absentees(connection, user, &key, &header.course_title, &saved).await?;
        apply_changes(&mut rows, changes, saved.updated_at);
    }
    Ok(build_sheet(user, &key, header, rows))
}

fn get_editable_until(user: &CurrentUser, date: NaiveDate) -> Option<NaiveDate> {
    (user.role != Role::Admin).then(|| date + Days::new(EDIT_WINDOW_DAYS))
}

fn get_version(rows: &[SheetRow]) -> Option<DateTime<Utc>> {
    rows.iter().filter_map(|row| row.updated_at).max()
}

fn get_note_text(note: Option<&Note>) -> Option<&str> {
    note.map(|note| &**note).filter(|text| !text.is_empty())
}

fn index_inputs(records: &[SheetRecordInput]) -> ApiResult<InputsByStudent<'_>> {
    let mut inputs = HashMap::with_capacity(records.len());
    for record in records {
        if inputs.insert(record.student_id, record).is_some() {
            let detail = format!("records has studentId {} more than once", record.student_id);
            return Err(ApiError::invalid_field("records", "A student is listed twice.", detail));
        }
    }
    Ok(inputs)
}

fn check_date(user: &CurrentUser, date: NaiveDate) -> ApiResult<()> {
    if date > user.today {
        return Err(ApiError::new(
            ErrorCode::FutureDate,
            "Attendance can't be marked before the day of the class.",
            format!("date {date} is after today, {}", user.today),
        ));
    }
    if get_editable_until(user, date).is_some_and(|last_date| user.today > last_date) {
        return Err(ApiError::new(
            ErrorCode::EditWindowClosed,
            format!(
                "Attendance can be changed for {EDIT_WINDOW_DAYS} days. Ask an admin to change this class."
            ),
            format!("date {date} is more than {EDIT_WINDOW_DAYS} days before today, {}", user.today),
        ));
    }
    Ok(())
}

async fn check_students(
    connection: &mut PgConnection,
    user: &CurrentUser,
    rows: &[SheetRow],
    inputs: &InputsByStudent<'_>,
) -> ApiResult<()> {
    let mut unlisted_inputs = inputs.clone();
    for row in rows {
        unlisted_inputs.remove(&row.student_id);
    }
    let Some(&student_id) = unlisted_inputs.keys().next() else { return Ok(()) };
    Err(match repository::find_user_name(connection, user.tenant_id, student_id).await? {
        None => ApiError::not_found("studentId", student_id),
        Some(name) => ApiError::invalid_field(
            "records",
            format!("{name} isn't in this class on that date. Open the class and save it again."),
            format!("studentId {student_id} is not on the sheet"),
        ),
    })
}

fn check_sheet_version(
    base_updated_at: Option<DateTime<Utc>>,
    rows: &[SheetRow],
    inputs: &InputsByStudent<'_>,
) -> ApiResult<()> {
    let updated_at = get_version(rows);
    let is_known_to_client = |row: &SheetRow| {
        inputs.get(&row.student_id).and_then(|input| input.base.as_ref()).is_some_and(|base| {
            row.status == Some(base.status) && row.note.as_deref() == get_note_text(base.note.as_ref())
        })
    };
    if base_updated_at <= updated_at
        && rows.iter().filter(|row| row.updated_at > base_updated_at).all(is_known_to_client)
    {
        return Ok(());
    }
    Err(ApiError::version_conflict(format!(
        "baseUpdatedAt is {base_updated_at:?} but the sheet's updatedAt is {updated_at:?}"
    )))
}

fn find_change(row: &SheetRow, input: &SheetRecordInput) -> Option<RecordChange> {
    let note = match &input.note {
        Some(note) => get_note_text(note.as_ref()),
        None => row.note.as_deref(),
    };
    (row.status != Some(input.status) || row.note.as_deref() != note).then(|| RecordChange {
        student_id: row.student_id,
        section_id: row.section_id,
        status: input.status,
        note: note.map(str::to_owned),
    })
}

/// Brings `rows` up to date without reading them again. `changes` is in the order of `rows`.
fn apply_changes(rows: &mut [SheetRow], changes: Vec<RecordChange>, updated_at: DateTime<Utc>) {
    let mut changes = changes.into_iter().peekable();
    for row in rows {
        if let Some(change) = changes.next_if(|change| change.student_id == row.student_id) {
            row.recorded_section_id.get_or_insert(change.section_id);
            row.status = Some(change.status);
            row.note = change.note;
            row.updated_at = Some(updated_at);
        }
    }
}

async fn notify_absentees(
    connection: &mut PgConnection,
    user: &CurrentUser,
    key: &SheetKey,
    course_title: &str,
    saved: &SavedChanges,
) -> ApiResult<()> {
    let build_notice = |title, body| NewNotice {
        title,
        body,
        target_type: NoticeTarget::Attendance,
        target_id: key.course_id.to_string(),
    };
    let absence = format!("You were marked absent on {}.", key.date.format("%a %-d %b"));
    let minimum = user.attendance_minimum;
    let below_notice = build_notice(
        format!("Attendance below {minimum}% in {course_title}"),
        format!("{absence} Your attendance is now below the {minimum}% minimum."),
    );
    let absent_notice = build_notice(format!("Marked absent in {course_title}"), absence);
    insert_notices(connection, user.tenant_id, &saved.absent_ids, &absent_notice, user.now).await?;
    insert_notices(connection, user.tenant_id, &saved.fallen_below_ids, &below_notice, user.now).await
}

fn build_sheet(
    user: &CurrentUser,
    key: &SheetKey,
    header: SheetHeader,
    rows: Vec<SheetRow>,
) -> AttendanceSheet {
    let updated_at = get_version(&rows);
    let has_own_record =
        rows.iter().any(|row| row.recorded_section_id.is_some_and(|id| key.section_ids.contains(&id)));
    let is_fully_recorded = updated_at.is_some() && rows.iter().all(|row| row.status.is_some());
    AttendanceSheet {
        course_code: header.course_code,
        course_title: header.course_title,
        section_names: header.section_names,
        editable_until: get_editable_until(user, key.date),
        is_marked: has_own_record || is_fully_recorded,
        updated_at,
        records: rows
            .into_iter()
            .map(|row| SheetRecord {
                student_id: row.student_id,
                name: row.name,
                roll_number: row.roll_number,
                status: row.status.unwrap_or(AttendanceStatus::Present),
                note: row.note,
                is_saved: row.status.is_some(),
            })
            .collect(),
    }
}
