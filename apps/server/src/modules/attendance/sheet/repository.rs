use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::models::{RecordChange, SavedChanges, SheetHeader, SheetKey, SheetRow};
use crate::error::{ApiError, ApiResult};
use crate::modules::attendance::models::AttendanceStatus;
use crate::modules::auth::current_user::CurrentUser;
use crate::modules::users::models::Role;

#[derive(PartialEq, Eq)]
pub enum SheetAccess {
    Read,
    /// Excludes other saves of the course until the transaction ends. Sheets share records and
    /// totals, and an unsaved sheet has no row to lock.
    Write,
}

/// Checks the caller's access and the sections, and takes the lock, in one round trip.
pub async fn open_sheet(
    connection: &mut PgConnection,
    user: &CurrentUser,
    key: &SheetKey,
    access: SheetAccess,
) -> ApiResult<SheetHeader> {
    let rows = sqlx::query!(
        r#"SELECT c.code, c.title, s.id AS section_id, s.name AS section_name,
                  EXISTS (SELECT FROM course_faculty WHERE course_id = $1 AND faculty_id = $4) AS "is_teacher!",
                  EXISTS (SELECT FROM course_sections WHERE course_id = $1 AND section_id = s.id)
                      OR EXISTS (SELECT FROM attendance_sheet_totals WHERE course_id = $1 AND section_id = s.id)
                      AS "takes_course!",
                  CASE WHEN $5 THEN pg_advisory_xact_lock(uuid_hash_extended(c.id, 0)) END AS lock
           FROM courses c, sections s
           WHERE c.id = $1 AND c.tenant_id = $3 AND c.deleted_at IS NULL AND s.id = ANY($2) AND s.tenant_id = $3
           ORDER BY s.name"#,
        key.course_id,
        &key.section_ids,
        user.tenant_id,
        user.id,
        access == SheetAccess::Write,
    )
    .fetch_all(connection)
    .await?;

    let course_id = key.course_id;
    if let Some(section_id) = key.section_ids.iter().find(|&&id| rows.iter().all(|row| row.section_id != id))
    {
        return Err(ApiError::not_found("courseId", format!("{course_id} with sectionId {section_id}")));
    }
    let course = &rows[0];
    if user.role != Role::Admin && !course.is_teacher {
        return Err(ApiError::forbidden(format!("the caller does not teach courseId {course_id}")));
    }
    if let Some(row) = rows.iter().find(|row| !row.takes_course) {
        return Err(ApiError::invalid_field(
            "sectionId",
            format!("{} doesn't take {}.", row.section_name, row.title),
            format!("sectionId {} is not a section of courseId {course_id}", row.section_id),
        ));
    }
    Ok(SheetHeader {
        course_code: course.code.clone(),
        course_title: course.title.clone(),
        section_names: rows.into_iter().map(|row| row.section_name).collect(),
    })
}

/// Call [`open_sheet`] first: it checks that `key` belongs to the caller's tenant.
pub async fn list_sheet_rows(connection: &mut PgConnection, key: &SheetKey) -> ApiResult<Vec<SheetRow>> {
    let rows = sqlx::query_as!(
        SheetRow,
        r#"SELECT student_id AS "student_id!", name AS "name!", roll_number AS "roll_number?",
                  section_id AS "section_id!", recorded_section_id AS "recorded_section_id?",
                  status AS "status?: AttendanceStatus", note AS "note?", updated_at AS "updated_at?"
           FROM list_sheet_rows($1, $2, $3)
           ORDER BY roll_number COLLATE natural_order, name COLLATE natural_order, student_id"#,
        key.course_id,
        &key.section_ids,
        key.date,
    )
    .fetch_all(connection)
    .await?;
    Ok(rows)
}

pub async fn find_user_name(
    connection: &mut PgConnection,
    tenant_id: Uuid,
    user_id: Uuid,
) -> ApiResult<Option<String>> {
    let name =
        sqlx::query_scalar!("SELECT name FROM users WHERE id = $1 AND tenant_id = $2", user_id, tenant_id)
            .fetch_optional(connection)
            .await?;
    Ok(name)
}

/// Writes the records and the change log. Every part of the statement reads the records and totals
/// as they were before it.
pub async fn save_record_changes(
    connection: &mut PgConnection,
    user: &CurrentUser,
    key: &SheetKey,
    previous_version: Option<DateTime<Utc>>,
    changes: &[RecordChange],
) -> ApiResult<SavedChanges> {
    let student_ids: Vec<_> = changes.iter().map(|change| change.student_id).collect();
    let section_ids: Vec<_> = changes.iter().map(|change| change.section_id).collect();
    let statuses: Vec<_> = changes.iter().map(|change| change.status).collect();
    let notes: Vec<_> = changes.iter().map(|change| change.note.as_deref()).collect();
    let saved = sqlx::query_as!(
        SavedChanges,
        r#"WITH version AS MATERIALIZED (SELECT get_next_version($6) AS updated_at),
           changes AS (
               SELECT n.*, old.id AS old_id, old.status AS old_status
               FROM unnest($7::uuid[], $8::uuid[], $9::attendance_status[], $10::text[])
                   AS n (student_id, section_id, status, note)
               LEFT JOIN attendance_records old
                   ON old.course_id = $2 AND old.date = $3 AND old.student_id = n.student_id
           ),
           saved AS (
               INSERT INTO attendance_records
                   (tenant_id, course_id, date, marked_by, marked_at, updated_at, student_id, section_id, status, note)
               SELECT $1, $2, $3, $4, $5, updated_at, student_id, section_id, status, note FROM changes, version
               ON CONFLICT (course_id, date, student_id) DO UPDATE
               SET status = excluded.status, note = excluded.note, marked_by = excluded.marked_by,
                   marked_at = excluded.marked_at, updated_at = excluded.updated_at
           ),
           logged AS (
               INSERT INTO change_log
                   (tenant_id, course_id, date, actor_id, changed_at, field, record_id, student_id, old_value, new_value)
               SELECT $1, $2, $3, $4, $5, 'attendance_status', old_id, student_id, old_status, status
               FROM changes WHERE old_status <> status
           ),
           absences AS (
               SELECT c.student_id, (
                   SELECT NOT is_below_minimum(attended_count, total_count, $11)
                       AND is_below_minimum(attended_count - (c.old_id IS NOT NULL)::int,
                                            total_count + (c.old_id IS NULL)::int, $11)
                   FROM (SELECT coalesce(sum(attended_count), 0) AS attended_count,
                                coalesce(sum(total_count), 0) AS total_count
                         FROM attendance_student_totals t
                         WHERE t.student_id = c.student_id AND t.course_id = $2) totals
               ) AS has_fallen_below
               FROM changes c WHERE c.status = 'absent' AND c.old_status IS DISTINCT FROM 'absent'
           )
           SELECT updated_at AS "updated_at!",
                  ARRAY(SELECT student_id FROM absences WHERE NOT has_fallen_below) AS "absent_ids!",
                  ARRAY(SELECT student_id FROM absences WHERE has_fallen_below) AS "fallen_below_ids!"
           FROM version"#,
        user.tenant_id,
        key.course_id,
        key.date,
        user.id,
        user.now,
        previous_version,
        &student_ids,
        &section_ids,
        &statuses as &[AttendanceStatus],
        &notes as &[Option<&str>],
        user.attendance_minimum,
    )
    .fetch_one(connection)
    .await?;
    Ok(saved)
}
