//! Copies courses, and what belongs to them, into another term.

use chrono::NaiveDate;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::error::ApiResult;
use crate::modules::auth::current_user::CurrentUser;

/// `copy_ids[i]` is the copy of the course `source_ids[i]`.
#[derive(Default)]
pub struct CourseCopies {
    source_ids: Vec<Uuid>,
    pub copy_ids: Vec<Uuid>,
    pub skipped_codes: Vec<String>,
}

/// Copies the courses with their faculty and sections, except those whose code `to_term_id` has.
pub async fn copy_courses(
    connection: &mut PgConnection,
    tenant_id: Uuid,
    from_term_id: Uuid,
    to_term_id: Uuid,
) -> ApiResult<CourseCopies> {
    let courses = sqlx::query!(
        r#"SELECT c.id, c.code,
                  EXISTS (SELECT FROM courses other
                          WHERE other.tenant_id = $1 AND other.term_id = $3 AND other.deleted_at IS NULL
                            AND lower(other.code) = lower(c.code)) AS "has_copy!"
           FROM courses c WHERE c.tenant_id = $1 AND c.term_id = $2 AND c.deleted_at IS NULL
           ORDER BY c.code FOR SHARE OF c"#,
        tenant_id,
        from_term_id,
        to_term_id,
    )
    .fetch_all(&mut *connection)
    .await?;
    let mut copies = CourseCopies::default();
    for course in courses {
        if course.has_copy {
            copies.skipped_codes.push(course.code);
        } else {
            copies.source_ids.push(course.id);
            copies.copy_ids.push(Uuid::now_v7());
        }
    }

    sqlx::query!(
        "WITH copies AS (SELECT * FROM unnest($1::uuid[], $2::uuid[]) AS p (source_id, copy_id)),
         new_courses AS (
             INSERT INTO courses (id, tenant_id, code, title, term_id, period)
             SELECT p.copy_id, c.tenant_id, c.code, c.title, t.id, t.period
             FROM copies p JOIN courses c ON c.id = p.source_id JOIN terms t ON t.id = $3
         ),
         new_faculty AS (
             INSERT INTO course_faculty (tenant_id, course_id, faculty_id)
             SELECT cf.tenant_id, p.copy_id, cf.faculty_id FROM copies p JOIN course_faculty cf ON cf.course_id = p.source_id
         )
         INSERT INTO course_sections (tenant_id, course_id, section_id)
         SELECT cs.tenant_id, p.copy_id, cs.section_id FROM copies p JOIN course_sections cs ON cs.course_id = p.source_id",
        &copies.source_ids,
        &copies.copy_ids,
        to_term_id,
    )
    .execute(connection)
    .await?;
    Ok(copies)
}

/// Copies the weekly slots, without their one-date changes, and returns their count.
pub async fn copy_slots(
    connection: &mut PgConnection,
    copies: &CourseCopies,
    today: NaiveDate,
) -> ApiResult<u64> {
    let result = sqlx::query!(
        "WITH sources AS MATERIALIZED (
             SELECT s.*, gen_random_uuid() AS copy_id, c.id AS copy_course_id, c.period AS copy_period
             FROM unnest($1::uuid[], $2::uuid[]) AS p (source_id, copy_id)
             JOIN slots s ON s.course_id = p.source_id
             JOIN courses c ON c.id = p.copy_id
         ),
         new_sections AS (
             INSERT INTO slot_sections (slot_id, section_id, course_id, is_primary, day, times, period)
             SELECT s.copy_id, ss.section_id, s.copy_course_id, ss.is_primary, s.day, s.times, s.copy_period
             FROM sources s JOIN slot_sections ss ON ss.slot_id = s.id
         )
         INSERT INTO slots (id, tenant_id, course_id, faculty_id, day, times, room, period, created_on)
         SELECT copy_id, tenant_id, copy_course_id, faculty_id, day, times, room, copy_period, $3 FROM sources",
        &copies.source_ids,
        &copies.copy_ids,
        today,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected())
}

/// Copies the content items and returns their count. A copy refers to the same photos as its source.
pub async fn copy_content(
    connection: &mut PgConnection,
    copies: &CourseCopies,
    user: &CurrentUser,
) -> ApiResult<u64> {
    let result = sqlx::query!(
        "WITH sources AS MATERIALIZED (
             SELECT i.*, gen_random_uuid() AS copy_id, p.copy_id AS copy_course_id
             FROM unnest($1::uuid[], $2::uuid[]) AS p (source_id, copy_id)
             JOIN content_items i ON i.course_id = p.source_id
         ),
         new_attachments AS (
             INSERT INTO content_attachments (tenant_id, content_id, attachment_id, position)
             SELECT a.tenant_id, s.copy_id, a.attachment_id, a.position
             FROM sources s JOIN content_attachments a ON a.content_id = s.id
         )
         INSERT INTO content_items (id, tenant_id, course_id, title, body, position, created_by, created_at)
         SELECT copy_id, tenant_id, copy_course_id, title, body, position, created_by, $3 FROM sources",
        &copies.source_ids,
        &copies.copy_ids,
        user.now,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected())
}
