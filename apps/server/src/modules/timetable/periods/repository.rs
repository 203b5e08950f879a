use chrono::{DateTime, NaiveDate, Utc};
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::models::{Period, PeriodChange, PeriodOverrides, PeriodStatus};
use crate::error::{ApiError, ApiResult};
use crate::modules::timetable::scope::Scope;
use crate::modules::timetable::slots::models::{Slot, SlotSection};
use crate::values::TimeOfDay;

struct PeriodRow {
    slot_id: Uuid,
    original_date: NaiveDate,
    date: NaiveDate,
    start: TimeOfDay,
    end: TimeOfDay,
    room: String,
    course_id: Uuid,
    course_code: String,
    course_title: String,
    faculty_id: Uuid,
    faculty_name: String,
    sections: Vec<SlotSection>,
    status: PeriodStatus,
    change_date: Option<NaiveDate>,
    change_start: TimeOfDay,
    change_end: TimeOfDay,
    slot_start: TimeOfDay,
    slot_end: TimeOfDay,
    slot_room: String,
    slot_faculty_id: Uuid,
    slot_faculty_name: String,
    note: Option<String>,
    updated_at: DateTime<Utc>,
}

impl From<PeriodRow> for Period {
    fn from(row: PeriodRow) -> Self {
        let change = row.change_date.map(|date| PeriodChange {
            date,
            start: row.change_start,
            end: row.change_end,
            original_start: row.slot_start,
            original_end: row.slot_end,
            original_room: row.slot_room,
            original_faculty_id: row.slot_faculty_id,
            original_faculty_name: row.slot_faculty_name,
            note: row.note,
        });
        Self {
            slot_id: row.slot_id,
            original_date: row.original_date,
            date: row.date,
            start: row.start,
            end: row.end,
            room: row.room,
            course_id: row.course_id,
            course_code: row.course_code,
            course_title: row.course_title,
            faculty_id: row.faculty_id,
            faculty_name: row.faculty_name,
            sections: row.sections,
            status: row.status,
            change,
            updated_at: row.updated_at,
        }
    }
}

/// Selects the periods `p` of the tenant `$1` from `$2` through `$3` that match `$condition`.
/// Each condition is a statement of its own, so that PostgreSQL can keep a plan for it.
/// `LIMIT 1` makes a join an index lookup per period, where the planner would hash a whole table.
macro_rules! select_periods {
    ($condition:literal, $($argument:expr),+ $(,)?) => {
        sqlx::query_as!(
            PeriodRow,
            r#"SELECT p.slot_id AS "slot_id!", p.original_date AS "original_date!", p.date AS "date!",
                      lower(p.times) AS "start!", upper(p.times) AS "end!", p.room AS "room!",
                      c.id AS "course_id!", c.code AS "course_code!", c.title AS "course_title!",
                      p.faculty_id AS "faculty_id!",
                      (SELECT name FROM users WHERE id = p.faculty_id) AS "faculty_name!",
                      ARRAY(SELECT (n.id, n.name)::section_label
                            FROM slot_sections ss, LATERAL (SELECT id, name FROM sections WHERE id = ss.section_id LIMIT 1) n
                            WHERE ss.slot_id = p.slot_id ORDER BY ss.is_primary DESC, n.name
                      ) AS "sections!: Vec<SlotSection>",
                      p.status AS "status!: PeriodStatus", p.change_date AS "change_date?",
                      lower(p.change_times) AS "change_start!", upper(p.change_times) AS "change_end!",
                      lower(p.slot_times) AS "slot_start!", upper(p.slot_times) AS "slot_end!",
                      p.slot_room AS "slot_room!", p.slot_faculty_id AS "slot_faculty_id!",
                      (SELECT name FROM users WHERE id = p.slot_faculty_id) AS "slot_faculty_name!",
                      p.note AS "note?", p.updated_at AS "updated_at!"
               FROM list_periods($1, $2, $3) p
               CROSS JOIN LATERAL (SELECT id, code, title FROM courses WHERE id = p.course_id LIMIT 1) c
               WHERE "# + $condition + " ORDER BY p.date, p.times, c.code, p.slot_id",
            $($argument),+
        )
    };
}

/// The periods from `from` through `to`, by date and time. A faculty member's and a room's include
/// those that a change took away from them.
pub async fn list_periods(
    executor: impl PgExecutor<'_>,
    tenant_id: Uuid,
    scope: &Scope,
    from: NaiveDate,
    to: NaiveDate,
) -> ApiResult<Vec<Period>> {
    let rows = match scope {
        Scope::Student(id) => {
            select_periods!(
                "p.slot_id = ANY(ARRAY(
                     SELECT ss.slot_id FROM section_memberships m JOIN slot_sections ss USING (section_id)
                     WHERE m.student_id = $4 AND m.period && daterange($2, $3, '[]')))
                 AND (SELECT bool_or(m.period @> p.date) FROM section_memberships m JOIN slot_sections ss USING (section_id)
                      WHERE m.student_id = $4 AND ss.slot_id = p.slot_id)",
                tenant_id, from, to, id,
            )
            .fetch_all(executor)
            .await?
        }
        Scope::Faculty(id) => {
            select_periods!(
                "p.course_id = ANY(ARRAY(SELECT course_id FROM course_faculty WHERE faculty_id = $4))
                 AND $4 IN (p.faculty_id, p.slot_faculty_id)",
                tenant_id, from, to, id,
            )
            .fetch_all(executor)
            .await?
        }
        Scope::Section(id) => {
            select_periods!(
                "p.slot_id = ANY(ARRAY(SELECT slot_id FROM slot_sections WHERE section_id = $4))",
                tenant_id, from, to, id,
            )
            .fetch_all(executor)
            .await?
        }
        Scope::Course(id) => select_periods!("p.course_id = $4", tenant_id, from, to, id).fetch_all(executor).await?,
        Scope::Room(room) => {
            select_periods!(
                "lower($4::text COLLATE natural_order) IN (lower(p.room), lower(p.slot_room))",
                tenant_id, from, to, &**room,
            )
            .fetch_all(executor)
            .await?
        }
    };
    Ok(rows.into_iter().map(Period::from).collect())
}

/// The slot's class of `original_date`, on the date to which it may have been moved.
pub async fn get_period(
    connection: &mut PgConnection,
    tenant_id: Uuid,
    slot_id: Uuid,
    original_date: NaiveDate,
) -> ApiResult<Period> {
    let date = sqlx::query_scalar!(
        "SELECT date FROM slot_changes WHERE slot_id = $1 AND original_date = $2",
        slot_id,
        original_date,
    )
    .fetch_optional(&mut *connection)
    .await?
    .unwrap_or(original_date);
    select_periods!("p.slot_id = $4 AND p.original_date = $5", tenant_id, date, date, slot_id, original_date)
        .fetch_optional(connection)
        .await?
        .map(Period::from)
        .ok_or_else(|| ApiError::not_found(&format!("slot id {slot_id} and date"), original_date))
}

/// Stores the values of `overrides` that differ from the slot's, in place of any earlier change.
pub async fn upsert_change(
    connection: &mut PgConnection,
    slot: &Slot,
    period: &Period,
    overrides: &PeriodOverrides,
) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO slot_changes
             (tenant_id, slot_id, course_id, original_date, date, cancelled, times, room, faculty_id, note, updated_at)
         SELECT tenant_id, id, course_id, $2, $3, $4, nullif(timerange($5, $6), times),
                CASE WHEN lower($7::text COLLATE natural_order) <> lower(room) THEN $7 END,
                nullif($8, faculty_id), nullif($9, ''), get_next_version($10)
         FROM slots WHERE id = $1
         ON CONFLICT (slot_id, original_date) DO UPDATE
         SET date = excluded.date, cancelled = excluded.cancelled, times = excluded.times, room = excluded.room,
             faculty_id = excluded.faculty_id, note = excluded.note, updated_at = excluded.updated_at",
        slot.id,
        period.original_date,
        overrides.date.map_or(period.original_date, |date| date.0),
        overrides.cancelled,
        overrides.start.unwrap_or(slot.start).0,
        overrides.end.unwrap_or(slot.end).0,
        overrides.room.as_deref(),
        overrides.faculty_id,
        overrides.note.as_deref(),
        period.updated_at,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_changes(connection: &mut PgConnection, slot_id: Uuid) -> ApiResult<()> {
    sqlx::query!("DELETE FROM slot_changes WHERE slot_id = $1", slot_id).execute(connection).await?;
    Ok(())
}
