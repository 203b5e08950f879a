//! Dated section memberships. Forms, imports and term rollover all change them through here.

use chrono::NaiveDate;
use sqlx::PgConnection;
use uuid::Uuid;

use super::repository::require_sections;
use crate::error::ApiResult;
use crate::modules::auth::current_user::CurrentUser;

/// All the sections that one student belongs to.
pub struct StudentSections {
    pub student_id: Uuid,
    pub section_id: Option<Uuid>,
    pub additional_section_ids: Vec<Uuid>,
}

/// One row per student and section, as parallel arrays for `unnest`.
#[derive(Default)]
struct MembershipColumns {
    student_ids: Vec<Uuid>,
    section_ids: Vec<Uuid>,
    primary_flags: Vec<bool>,
}

impl MembershipColumns {
    fn new(students: &[StudentSections]) -> Self {
        let mut columns = Self::default();
        for student in students {
            let mut section_ids: Vec<_> =
                student.section_id.iter().chain(&student.additional_section_ids).collect();
            section_ids.sort_unstable();
            section_ids.dedup();
            for &section_id in section_ids {
                columns.student_ids.push(student.student_id);
                columns.section_ids.push(section_id);
                columns.primary_flags.push(student.section_id == Some(section_id));
            }
        }
        columns
    }
}

/// Makes `students` members of exactly the given sections from `starts_on`; earlier dates keep
/// their memberships. A student's first memberships have no start date, and a move that is already
/// scheduled for a later date still happens.
///
/// Each `student_id` is a student of the caller's tenant and appears once.
pub async fn set_memberships(
    connection: &mut PgConnection,
    user: &CurrentUser,
    starts_on: NaiveDate,
    students: &[StudentSections],
) -> ApiResult<()> {
    let student_ids: Vec<_> = students.iter().map(|student| student.student_id).collect();
    let columns = MembershipColumns::new(students);
    let mut section_ids = columns.section_ids.clone();
    section_ids.sort_unstable();
    section_ids.dedup();
    sqlx::query!(
        "SELECT id FROM users WHERE tenant_id = $1 AND id = ANY($2) ORDER BY id FOR NO KEY UPDATE",
        user.tenant_id,
        &student_ids,
    )
    .fetch_all(&mut *connection)
    .await?;
    require_sections(connection, user.tenant_id, &section_ids).await?;

    sqlx::query!(
        "WITH requested AS (
             SELECT * FROM unnest($3::uuid[], $4::uuid[], $5::boolean[]) AS r (student_id, section_id, is_primary)
         ),
         existing AS (
             SELECT id, student_id, section_id, is_primary, period FROM section_memberships
             WHERE tenant_id = $1 AND student_id = ANY($2) AND period @> $6::date
         ),
         ending AS (
             SELECT e.* FROM existing e
             WHERE NOT EXISTS (
                 SELECT FROM requested r
                 WHERE (r.student_id, r.section_id, r.is_primary) = (e.student_id, e.section_id, e.is_primary)
             )
         ),
         starting AS (
             SELECT * FROM requested EXCEPT SELECT student_id, section_id, is_primary FROM existing
         ),
         deleted AS (
             DELETE FROM section_memberships WHERE id IN (SELECT id FROM ending WHERE lower(period) = $6)
         ),
         shortened AS (
             UPDATE section_memberships SET period = daterange(lower(period), $6)
             WHERE id IN (SELECT id FROM ending WHERE lower(period) IS DISTINCT FROM $6)
         ),
         inserted AS (
             INSERT INTO section_memberships (tenant_id, student_id, section_id, is_primary, period, created_on)
             SELECT $1, s.student_id, s.section_id, s.is_primary, daterange(history.starts_on, history.ends_on), $7
             FROM starting s
             CROSS JOIN LATERAL (
                 SELECT CASE WHEN count(*) > 0 THEN $6 END AS starts_on,
                        min(lower(m.period)) FILTER (
                            WHERE lower(m.period) > $6 AND (m.is_primary OR m.section_id = s.section_id)
                        ) AS ends_on
                 FROM section_memberships m WHERE m.student_id = s.student_id
             ) history
         )
         UPDATE users SET updated_at = get_next_version(updated_at)
         WHERE id IN (SELECT student_id FROM ending UNION SELECT student_id FROM starting)",
        user.tenant_id,
        &student_ids,
        &columns.student_ids,
        &columns.section_ids,
        &columns.primary_flags,
        starts_on,
        user.today,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Ends the current and the scheduled memberships of users who are no longer students.
pub async fn end_memberships(
    connection: &mut PgConnection,
    user: &CurrentUser,
    user_ids: &[Uuid],
) -> ApiResult<()> {
    sqlx::query!(
        "WITH deleted AS (
             DELETE FROM section_memberships WHERE tenant_id = $1 AND student_id = ANY($2) AND lower(period) >= $3
         )
         UPDATE section_memberships SET period = daterange(lower(period), $3)
         WHERE tenant_id = $1 AND student_id = ANY($2) AND period @> $3::date AND lower(period) IS DISTINCT FROM $3",
        user.tenant_id,
        user_ids,
        user.today,
    )
    .execute(connection)
    .await?;
    Ok(())
}
