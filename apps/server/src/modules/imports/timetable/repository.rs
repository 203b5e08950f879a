use std::collections::HashMap;

use sqlx::PgConnection;
use uuid::Uuid;

use crate::error::ApiResult;
use crate::modules::auth::current_user::CurrentUser;
use crate::values::TimeOfDay;

/// What an import can set on a slot.
#[derive(Clone, PartialEq)]
pub struct SlotRecord {
    pub id: Uuid,
    pub course_id: Uuid,
    pub day: i32,
    pub start: TimeOfDay,
    pub end: TimeOfDay,
    pub room: String,
    pub faculty_id: Uuid,
    /// The primary section first.
    pub section_ids: Vec<Uuid>,
}

/// Slots by course id, day and start time.
pub type SlotIndex = HashMap<(Uuid, i32, TimeOfDay), Vec<SlotRecord>>;

pub async fn load_slots(connection: &mut PgConnection, tenant_id: Uuid) -> ApiResult<SlotIndex> {
    let slots = sqlx::query_as!(
        SlotRecord,
        r#"SELECT id, course_id, day, lower(times) AS "start!", upper(times) AS "end!", room, faculty_id,
                  ARRAY(SELECT section_id FROM slot_sections WHERE slot_id = s.id ORDER BY is_primary DESC)
                      AS "section_ids!"
           FROM slots s WHERE tenant_id = $1"#,
        tenant_id,
    )
    .fetch_all(connection)
    .await?;
    let mut index = SlotIndex::new();
    for slot in slots {
        index.entry((slot.course_id, slot.day, slot.start)).or_default().push(slot);
    }
    Ok(index)
}

pub async fn insert_slots(
    connection: &mut PgConnection,
    caller: &CurrentUser,
    slots: &[SlotRecord],
) -> ApiResult<()> {
    let (link_slot_ids, (link_section_ids, link_primary_flags)): (Vec<_>, (Vec<_>, Vec<_>)) = slots
        .iter()
        .flat_map(|slot| slot.section_ids.iter().enumerate().map(|(index, id)| (slot.id, (*id, index == 0))))
        .unzip();
    sqlx::query!(
        "WITH inserted AS (
             INSERT INTO slots (id, tenant_id, course_id, faculty_id, day, times, room, period, created_on)
             SELECT s.id, $1, s.course_id, s.faculty_id, s.day, timerange(s.start_time, s.end_time), s.room,
                    (SELECT period FROM courses WHERE id = s.course_id), $2
             FROM unnest($3::uuid[], $4::uuid[], $5::uuid[], $6::integer[], $7::time[], $8::time[], $9::text[])
                 AS s (id, course_id, faculty_id, day, start_time, end_time, room)
             RETURNING id, course_id, day, times, period
         )
         INSERT INTO slot_sections (slot_id, section_id, is_primary, course_id, day, times, period)
         SELECT l.*, s.course_id, s.day, s.times, s.period
         FROM unnest($10::uuid[], $11::uuid[], $12::boolean[]) AS l (slot_id, section_id, is_primary)
         JOIN inserted s ON s.id = l.slot_id",
        caller.tenant_id,
        caller.today,
        &slots.iter().map(|slot| slot.id).collect::<Vec<_>>(),
        &slots.iter().map(|slot| slot.course_id).collect::<Vec<_>>(),
        &slots.iter().map(|slot| slot.faculty_id).collect::<Vec<_>>(),
        &slots.iter().map(|slot| slot.day).collect::<Vec<_>>(),
        &slots.iter().map(|slot| slot.start.0).collect::<Vec<_>>(),
        &slots.iter().map(|slot| slot.end.0).collect::<Vec<_>>(),
        &slots.iter().map(|slot| slot.room.clone()).collect::<Vec<_>>(),
        &link_slot_ids,
        &link_section_ids,
        &link_primary_flags,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Leaves each user one of the timetable notices that this request has created.
pub async fn merge_notices(connection: &mut PgConnection, caller: &CurrentUser) -> ApiResult<()> {
    sqlx::query!(
        "WITH created AS (
             SELECT id, count(*) OVER (PARTITION BY user_id) AS notice_count,
                    row_number() OVER (PARTITION BY user_id ORDER BY target_id) AS position
             FROM notices
             WHERE id IN (SELECT unnest(notice_ids) FROM notice_outbox)
               AND tenant_id = $1 AND created_at = $2 AND target_type = 'timetable'
         ), deleted AS (DELETE FROM notices WHERE id IN (SELECT id FROM created WHERE position > 1))
         UPDATE notices n SET title = 'Timetable changed', body = c.notice_count || ' of your classes have changed.'
         FROM created c WHERE c.id = n.id AND c.position = 1 AND c.notice_count > 1",
        caller.tenant_id,
        caller.now,
    )
    .execute(connection)
    .await?;
    Ok(())
}
