//! Tells the students and faculty of a class that it has changed.

use chrono::{Datelike, Days, NaiveDate};
use sqlx::PgConnection;
use uuid::Uuid;

use super::periods::models::{Period, PeriodStatus};
use super::slots::models::Slot;
use crate::error::ApiResult;
use crate::modules::auth::current_user::CurrentUser;
use crate::modules::notices::models::{NewNotice, NoticeTarget};
use crate::modules::notices::repository::insert_notices;

const WEEKDAY_NAMES: [&str; 7] =
    ["Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday", "Sunday"];

/// `day` is from 1 (Monday) to 7.
pub fn format_weekday(day: i32) -> &'static str {
    WEEKDAY_NAMES[day as usize - 1]
}

pub fn format_date(date: NaiveDate) -> String {
    date.format("%a %-d %b").to_string()
}

struct ClassNotice {
    title: String,
    body: String,
    /// The date that the notice opens, and on which section memberships count.
    date: NaiveDate,
    section_ids: Vec<Uuid>,
    faculty_ids: Vec<Uuid>,
}

/// Sends nothing until the course has attendance, so that building a timetable notifies nobody.
pub async fn notify_new_slot(
    connection: &mut PgConnection,
    user: &CurrentUser,
    slot: &Slot,
) -> ApiResult<()> {
    let has_attendance = sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM attendance_sheet_totals WHERE course_id = $1) AS "has_attendance!""#,
        slot.course_id,
    )
    .fetch_one(&mut *connection)
    .await?;
    let Some(date) = get_next_date(slot, user.today).filter(|_| has_attendance) else { return Ok(()) };
    let notice = ClassNotice {
        title: format!("{}: class added", slot.course_title),
        body: format!("New on the timetable: {}.", describe_slot(slot)),
        date,
        section_ids: slot.sections.iter().map(|section| section.id).collect(),
        faculty_ids: vec![slot.faculty_id],
    };
    send_notice(connection, user, notice).await
}

/// `after` is `None` for a deleted slot. A slot with no class left to come sends nothing.
pub async fn notify_slot_change(
    connection: &mut PgConnection,
    user: &CurrentUser,
    before: &Slot,
    after: Option<&Slot>,
) -> ApiResult<()> {
    let Some(date) = get_next_date(after.unwrap_or(before), user.today) else { return Ok(()) };
    let (title, body) = match after {
        None => (
            format!("{}: class removed", before.course_title),
            format!("No longer on the timetable: {}.", describe_slot(before)),
        ),
        Some(after) if describe_slot(after) == describe_slot(before) => return Ok(()),
        Some(after) => (
            format!("{}: timetable changed", before.course_title),
            format!("Now: {}. Before: {}.", describe_slot(after), describe_slot(before)),
        ),
    };
    let slots = [Some(before), after].into_iter().flatten();
    let notice = ClassNotice {
        title,
        body,
        date,
        section_ids: slots.clone().flat_map(|slot| &slot.sections).map(|section| section.id).collect(),
        faculty_ids: slots.map(|slot| slot.faculty_id).collect(),
    };
    send_notice(connection, user, notice).await
}

/// A change that lies wholly in the past, or that changes nothing, sends nothing.
pub async fn notify_period_change(
    connection: &mut PgConnection,
    user: &CurrentUser,
    before: &Period,
    after: &Period,
) -> ApiResult<()> {
    let upcoming_date = [before.date, after.date].into_iter().filter(|date| *date >= user.today).min();
    let (title, body) = describe_period(after);
    let Some(date) = upcoming_date.filter(|_| body != describe_period(before).1) else { return Ok(()) };
    let mut faculty_ids = vec![before.faculty_id, after.faculty_id];
    faculty_ids.extend(after.change.iter().map(|change| change.original_faculty_id));
    let section_ids = after.sections.iter().map(|section| section.id).collect();
    send_notice(connection, user, ClassNotice { title, body, date, section_ids, faculty_ids }).await
}

fn get_next_date(slot: &Slot, today: NaiveDate) -> Option<NaiveDate> {
    let first_date = slot.start_date.map_or(today, |start_date| start_date.max(today));
    let day_count = (slot.day as u32 + 7 - first_date.weekday().number_from_monday()) % 7;
    let date = first_date + Days::new(day_count.into());
    slot.end_date.is_none_or(|end_date| date <= end_date).then_some(date)
}

fn describe_slot(slot: &Slot) -> String {
    let Slot { course_code, start, end, room, faculty_name, .. } = slot;
    let section_names: Vec<&str> = slot.sections.iter().map(|section| section.name.as_str()).collect();
    let (day, sections) = (format_weekday(slot.day), section_names.join(", "));
    format!("{course_code} on {day}s, {start}–{end}, in {room} with {faculty_name} ({sections})")
}

/// The title and body of a notice about the period's current state.
fn describe_period(period: &Period) -> (String, String) {
    let Period { course_title, start, end, room, faculty_name, .. } = period;
    let time = format!("{}, {start}–{end}", format_date(period.date));
    let details = format!("{time}, in {room} with {faculty_name}");
    let Some(change) = &period.change else {
        return (format!("{course_title}: back as scheduled"), format!("The class is on {details}."));
    };
    let (summary, sentence) = if period.status == PeriodStatus::Cancelled {
        ("class cancelled", format!("There is no class on {time}."))
    } else if (period.date, *start, *end)
        != (period.original_date, change.original_start, change.original_end)
    {
        let original_time = format!("{}, {}", format_date(period.original_date), change.original_start);
        ("class moved", format!("The class of {original_time} is now on {details}."))
    } else if *room != change.original_room {
        ("room changed", format!("{details}, instead of {}.", change.original_room))
    } else {
        ("substitute faculty", format!("{details}, instead of {}.", change.original_faculty_name))
    };
    let body = match &change.note {
        Some(note) => format!("{sentence} {note}"),
        None => sentence,
    };
    (format!("{course_title}: {summary}"), body)
}

async fn send_notice(
    connection: &mut PgConnection,
    user: &CurrentUser,
    notice: ClassNotice,
) -> ApiResult<()> {
    let mut user_ids = sqlx::query_scalar!(
        "SELECT student_id FROM section_memberships WHERE section_id = ANY($1) AND period @> $2::date",
        &notice.section_ids,
        notice.date,
    )
    .fetch_all(&mut *connection)
    .await?;
    user_ids.extend(notice.faculty_ids.into_iter().filter(|id| *id != user.id));
    let notice = NewNotice {
        title: notice.title,
        body: notice.body,
        target_type: NoticeTarget::Timetable,
        target_id: notice.date.to_string(),
    };
    insert_notices(connection, user.tenant_id, &user_ids, &notice, user.now).await
}
