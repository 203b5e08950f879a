use chrono::NaiveDate;
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::models::{Room, Slot, SlotSection, SlotValues, StudentClash};
use crate::error::{ApiError, ApiResult};
use crate::http::page::{Page, PageQuery};
use crate::modules::auth::current_user::CurrentUser;
use crate::modules::timetable::scope::Scope;
use crate::values::TimeOfDay;

/// Selects the slots `s` of the tenant `$1` that match `$condition`.
macro_rules! select_slots {
    ($condition:literal, $($argument:expr),+ $(,)?) => {
        sqlx::query_as!(
            Slot,
            r#"SELECT s.id, s.tenant_id, s.course_id, c.code AS course_code, c.title AS course_title,
                      l.ids[1] AS "section_id!", l.ids[2:] AS "additional_section_ids!",
                      l.labels AS "sections!: Vec<SlotSection>", s.faculty_id, f.name AS faculty_name,
                      s.day, lower(s.times) AS "start!", upper(s.times) AS "end!", s.room,
                      lower(s.period) AS start_date, upper(s.period) - 1 AS end_date, s.updated_at
               FROM slots s
               JOIN courses c ON c.id = s.course_id
               JOIN users f ON f.id = s.faculty_id
               CROSS JOIN LATERAL (
                   SELECT array_agg(n.id ORDER BY ss.is_primary DESC, n.name) AS ids,
                          array_agg((n.id, n.name)::section_label ORDER BY ss.is_primary DESC, n.name) AS labels
                   FROM slot_sections ss JOIN sections n ON n.id = ss.section_id WHERE ss.slot_id = s.id
               ) l
               WHERE s.tenant_id = $1 AND "# + $condition,
            $($argument),+
        )
    };
}

/// Slots by day and time; all of the tenant's without `scope`. Only a course's list includes past terms.
pub async fn list_slots(
    executor: impl PgExecutor<'_>,
    user: &CurrentUser,
    scope: Option<&Scope>,
    page: &PageQuery,
) -> ApiResult<Page<Slot>> {
    let (kind, id, room) = match scope {
        None => ("all", None, None),
        Some(Scope::Student(id)) => ("student", Some(*id), None),
        Some(Scope::Faculty(id)) => ("faculty", Some(*id), None),
        Some(Scope::Section(id)) => ("section", Some(*id), None),
        Some(Scope::Course(id)) => ("course", Some(*id), None),
        Some(Scope::Room(room)) => ("room", None, Some(&**room)),
    };
    let cursor = page.decode_cursor::<(i32, TimeOfDay, Uuid)>()?;
    let rows = select_slots!(
        "CASE $2::text
             WHEN 'student' THEN s.id IN (
                 SELECT ss.slot_id FROM section_memberships m JOIN slot_sections ss USING (section_id)
                 WHERE m.student_id = $3 AND m.period @> $5::date)
             WHEN 'section' THEN s.id IN (SELECT slot_id FROM slot_sections WHERE section_id = $3)
             WHEN 'faculty' THEN s.faculty_id = $3
             WHEN 'course' THEN s.course_id = $3
             WHEN 'room' THEN lower(s.room) = lower($4::text COLLATE natural_order)
             ELSE true
         END
         AND ($2 = 'course' OR s.period && daterange($5, NULL))
         AND ($6::integer IS NULL OR (s.day, lower(s.times), s.id) > ($6, $7, $8))
         ORDER BY s.day, lower(s.times), s.id LIMIT $9",
        user.tenant_id,
        kind,
        id,
        room,
        user.today,
        cursor.map(|(day, _, _)| day),
        cursor.map(|(_, start, _)| start.0),
        cursor.map(|(_, _, id)| id),
        page.get_row_limit(),
    )
    .fetch_all(executor)
    .await?;
    Ok(page.build_page(rows, |slot| (slot.day, slot.start, slot.id)))
}

pub async fn get_slot(executor: impl PgExecutor<'_>, tenant_id: Uuid, id: Uuid) -> ApiResult<Slot> {
    select_slots!("s.id = $2", tenant_id, id)
        .fetch_optional(executor)
        .await?
        .ok_or_else(|| ApiError::not_found("slot id", id))
}

pub async fn list_rooms(executor: impl PgExecutor<'_>, tenant_id: Uuid) -> ApiResult<Vec<Room>> {
    let rooms = sqlx::query_as!(
        Room,
        r#"SELECT mode() WITHIN GROUP (ORDER BY room) AS "name!", count(*) AS "slot_count!"
           FROM slots WHERE tenant_id = $1 GROUP BY lower(room) ORDER BY lower(room)"#,
        tenant_id,
    )
    .fetch_all(executor)
    .await?;
    Ok(rooms)
}

/// The simultaneous slots that students of the slot `id` attend through another of their sections.
pub async fn list_student_clashes(
    executor: impl PgExecutor<'_>,
    user: &CurrentUser,
    id: Uuid,
) -> ApiResult<Vec<StudentClash>> {
    let clashes = sqlx::query_as!(
        StudentClash,
        r#"SELECT b.slot_id, c.title AS course_title, lower(b.times) AS "start!", upper(b.times) AS "end!",
                  count(DISTINCT own.student_id) AS "student_count!"
           FROM slot_sections a
           JOIN section_memberships own ON own.section_id = a.section_id
           JOIN section_memberships other ON other.student_id = own.student_id
           JOIN slot_sections b ON b.section_id = other.section_id AND b.day = a.day AND b.times && a.times
           JOIN courses c ON c.id = b.course_id
           WHERE a.slot_id = $2 AND own.tenant_id = $1 AND b.slot_id <> a.slot_id
             AND a.period * b.period * own.period * other.period && daterange($3, NULL)
           GROUP BY b.slot_id, c.title, b.times ORDER BY b.times, c.title"#,
        user.tenant_id,
        id,
        user.today,
    )
    .fetch_all(executor)
    .await?;
    Ok(clashes)
}

pub struct CourseMembers {
    pub code: String,
    pub faculty_ids: Vec<Uuid>,
    pub section_ids: Vec<Uuid>,
}

/// Also keeps the course from being changed or deleted until the transaction ends.
pub async fn get_course_members(
    connection: &mut PgConnection,
    tenant_id: Uuid,
    course_id: Uuid,
) -> ApiResult<CourseMembers> {
    sqlx::query_as!(
        CourseMembers,
        r#"SELECT code, ARRAY(SELECT faculty_id FROM course_faculty WHERE course_id = $2) AS "faculty_ids!",
                  ARRAY(SELECT section_id FROM course_sections WHERE course_id = $2) AS "section_ids!"
           FROM courses WHERE tenant_id = $1 AND id = $2 AND deleted_at IS NULL FOR SHARE"#,
        tenant_id,
        course_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::not_found("courseId", course_id))
}

pub async fn get_user_name(connection: &mut PgConnection, tenant_id: Uuid, id: Uuid) -> ApiResult<String> {
    sqlx::query_scalar!(
        "SELECT name FROM users WHERE tenant_id = $1 AND id = $2 AND deleted_at IS NULL",
        tenant_id,
        id
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::not_found("facultyId", id))
}

pub async fn insert_slot(
    connection: &mut PgConnection,
    user: &CurrentUser,
    slot: &SlotValues<'_>,
) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO slots (id, tenant_id, course_id, faculty_id, day, times, room, period, created_on)
         SELECT $1, tenant_id, id, $3, $4, timerange($5, $6), $7, period, $8 FROM courses WHERE id = $2",
        slot.id,
        slot.course_id,
        slot.faculty_id,
        slot.day,
        slot.start.0,
        slot.end.0,
        slot.room,
        user.today,
    )
    .execute(&mut *connection)
    .await?;
    insert_slot_sections(connection, slot).await
}

/// `created_on` replaces the stored date when it is given.
pub async fn update_slot(
    connection: &mut PgConnection,
    slot: &SlotValues<'_>,
    created_on: Option<NaiveDate>,
) -> ApiResult<()> {
    sqlx::query!("DELETE FROM slot_sections WHERE slot_id = $1", slot.id).execute(&mut *connection).await?;
    sqlx::query!(
        "UPDATE slots s
         SET course_id = c.id, period = c.period, faculty_id = $3, day = $4, times = timerange($5, $6), room = $7,
             created_on = coalesce($8, s.created_on), updated_at = get_next_version(s.updated_at)
         FROM courses c WHERE s.id = $1 AND c.id = $2",
        slot.id,
        slot.course_id,
        slot.faculty_id,
        slot.day,
        slot.start.0,
        slot.end.0,
        slot.room,
        created_on,
    )
    .execute(&mut *connection)
    .await?;
    insert_slot_sections(connection, slot).await
}

async fn insert_slot_sections(connection: &mut PgConnection, slot: &SlotValues<'_>) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO slot_sections (slot_id, section_id, course_id, is_primary, day, times, period)
         SELECT s.id, n.id, s.course_id, n.position = 1, s.day, s.times, s.period
         FROM slots s, unnest($2::uuid[]) WITH ORDINALITY n (id, position) WHERE s.id = $1",
        slot.id,
        &slot.section_ids,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_slot(connection: &mut PgConnection, id: Uuid) -> ApiResult<()> {
    sqlx::query!("DELETE FROM slots WHERE id = $1", id).execute(connection).await?;
    Ok(())
}
