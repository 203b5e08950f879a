//! The overlap rule: no section, faculty member or room has two classes at the same time.
//!
//! A writer takes [`lock_timetable`], writes, and then checks. Between two slots the database also
//! enforces the rule, at commit. Where a one-date change is involved, the lock and the check do.

use chrono::NaiveDate;
use sqlx::PgConnection;
use uuid::Uuid;

use super::notices::{format_date, format_weekday};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::modules::auth::current_user::CurrentUser;
use crate::values::TimeOfDay;

/// A class that conflicts with the slot `slot_id`, and the resources that both need.
pub struct Overlap {
    pub slot_id: Uuid,
    course_code: String,
    other_slot_id: Uuid,
    other_course_code: String,
    other_course_title: String,
    /// Set when the two courses belong to different terms.
    other_term_name: Option<String>,
    day: i32,
    /// Set when the conflict exists on one date only.
    date: Option<NaiveDate>,
    start: TimeOfDay,
    end: TimeOfDay,
    room: Option<String>,
    faculty_name: Option<String>,
    section_name: Option<String>,
}

impl From<Overlap> for ApiError {
    fn from(overlap: Overlap) -> Self {
        let field = match (&overlap.room, &overlap.faculty_name) {
            (Some(_), _) => "room",
            (None, Some(_)) => "facultyId",
            (None, None) => "sectionId",
        };
        let room = overlap.room.map(|room| format!("room {room}"));
        let section = overlap.section_name.map(|name| format!("section {name}"));
        let resources: Vec<String> = [room, overlap.faculty_name, section].into_iter().flatten().collect();
        let day = overlap.date.map_or_else(|| format_weekday(overlap.day).to_owned(), format_date);
        let term = overlap.other_term_name.map(|name| format!(", {name}")).unwrap_or_default();
        let title = format!(
            "{} would overlap {} ({}{term}) on {day}, {}–{}. Already booked: {}.",
            overlap.course_code,
            overlap.other_course_title,
            overlap.other_course_code,
            overlap.start,
            overlap.end,
            resources.join(", "),
        );
        let detail = format!("{field} of slot {} overlaps slot {}", overlap.slot_id, overlap.other_slot_id);
        ApiError::new(ErrorCode::SlotOverlap, title, detail).with_field(field)
    }
}

/// Serializes the tenant's timetable writes until the transaction ends.
pub async fn lock_timetable(connection: &mut PgConnection, tenant_id: Uuid) -> ApiResult<()> {
    sqlx::query!(
        "SELECT FROM pg_advisory_xact_lock(hashtextextended('timetable ' || $1::uuid, 0))",
        tenant_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Fails if a slot of these courses overlaps another class. Call it after changing their dates.
pub async fn check_course_overlap(
    connection: &mut PgConnection,
    user: &CurrentUser,
    course_ids: &[Uuid],
) -> ApiResult<()> {
    lock_timetable(connection, user.tenant_id).await?;
    let slot_ids = sqlx::query_scalar!(
        "SELECT id FROM slots WHERE tenant_id = $1 AND course_id = ANY($2)",
        user.tenant_id,
        course_ids,
    )
    .fetch_all(&mut *connection)
    .await?;
    check_overlap(connection, user.tenant_id, &slot_ids, user.today, None).await
}

/// Fails with the first result of [`list_overlaps`].
pub async fn check_overlap(
    connection: &mut PgConnection,
    tenant_id: Uuid,
    slot_ids: &[Uuid],
    from_date: NaiveDate,
    to_date: Option<NaiveDate>,
) -> ApiResult<()> {
    let overlaps = list_overlaps(connection, tenant_id, slot_ids, from_date, to_date).await?;
    overlaps.into_iter().next().map_or(Ok(()), |overlap| Err(overlap.into()))
}

/// One conflict for each of `slot_ids` that has any: with another slot, or on a date from `from_date`
/// through `to_date` that has a one-date change.
pub async fn list_overlaps(
    connection: &mut PgConnection,
    tenant_id: Uuid,
    slot_ids: &[Uuid],
    from_date: NaiveDate,
    to_date: Option<NaiveDate>,
) -> ApiResult<Vec<Overlap>> {
    let overlaps = sqlx::query_as!(
        Overlap,
        r#"WITH change_dates AS (
               SELECT DISTINCT date FROM slot_changes
               WHERE tenant_id = $1 AND date >= $3 AND ($4::date IS NULL OR date <= $4)
                 AND is_active AND NOT cancelled
           ), own_periods AS MATERIALIZED (
               SELECT p.* FROM change_dates d, list_periods($1, d.date, d.date) p
               WHERE p.slot_id = ANY($2) AND p.is_held
           ), other_periods AS MATERIALIZED (
               SELECT p.* FROM (SELECT DISTINCT date FROM own_periods) d, list_periods($1, d.date, d.date) p
               WHERE p.is_held
           ), slot_pairs AS MATERIALIZED (
               SELECT a.id AS slot_id, b.id AS other_slot_id FROM slots a JOIN slots b USING (faculty_id, day)
               WHERE a.id = ANY($2)
               UNION
               SELECT a.id, b.id FROM slots a JOIN slots b USING (tenant_id, day)
               WHERE a.id = ANY($2) AND lower(b.room) = lower(a.room)
               UNION
               SELECT a.slot_id, b.slot_id FROM slot_sections a JOIN slot_sections b USING (section_id, day)
               WHERE a.slot_id = ANY($2)
           ), simultaneous AS (
               SELECT a.id AS slot_id, a.course_id, a.room, a.faculty_id,
                      b.id AS other_slot_id, b.course_id AS other_course_id, b.room AS other_room,
                      b.faculty_id AS other_faculty_id, b.day, NULL::date AS date, b.times
               FROM slot_pairs p JOIN slots a ON a.id = p.slot_id JOIN slots b ON b.id = p.other_slot_id
               -- Not `&&`, for which the planner would scan an overlap index in place of the primary key.
               WHERE b.id <> a.id AND NOT isempty(b.times * a.times) AND NOT isempty(b.period * a.period)
               UNION ALL
               SELECT a.slot_id, a.course_id, a.room, a.faculty_id,
                      b.slot_id, b.course_id, b.room, b.faculty_id, date_part('isodow', b.date)::integer, b.date, b.times
               FROM own_periods a JOIN other_periods b ON b.date = a.date
               WHERE 'changed' IN (a.status, b.status) AND b.times && a.times
                 AND (a.slot_id, a.original_date) <> (b.slot_id, b.original_date)
           ), compared AS MATERIALIZED (
               SELECT *, lower(room) = lower(other_room) AS has_same_room,
                      (SELECT b.section_id FROM slot_sections a JOIN slot_sections b USING (section_id)
                       WHERE a.slot_id = s.slot_id AND b.slot_id = s.other_slot_id LIMIT 1) AS section_id
               FROM simultaneous s
           )
           SELECT DISTINCT ON (o.slot_id)
                  o.slot_id AS "slot_id!", c.code AS course_code, o.other_slot_id AS "other_slot_id!",
                  other.code AS other_course_code,
                  (SELECT name FROM terms WHERE id = other.term_id AND id IS DISTINCT FROM c.term_id) AS other_term_name,
                  other.title AS other_course_title, o.day AS "day!", o.date,
                  lower(o.times) AS "start!", upper(o.times) AS "end!",
                  CASE WHEN o.has_same_room THEN o.other_room END AS room,
                  (SELECT name FROM users WHERE id = o.faculty_id AND id = o.other_faculty_id) AS faculty_name,
                  (SELECT name FROM sections WHERE id = o.section_id) AS section_name
           FROM compared o
           JOIN courses c ON c.id = o.course_id
           JOIN courses other ON other.id = o.other_course_id
           WHERE o.has_same_room OR o.faculty_id = o.other_faculty_id OR o.section_id IS NOT NULL
           ORDER BY o.slot_id, o.date NULLS FIRST, o.times"#,
        tenant_id,
        slot_ids,
        from_date,
        to_date,
    )
    .fetch_all(connection)
    .await?;
    Ok(overlaps)
}
