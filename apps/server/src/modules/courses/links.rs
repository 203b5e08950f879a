//! A course's faculty and sections.

use sqlx::PgConnection;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::modules::auth::current_user::CurrentUser;
use crate::modules::sections::repository::require_sections;
use crate::modules::users::models::Role;

pub async fn replace_faculty(
    connection: &mut PgConnection,
    tenant_id: Uuid,
    course_id: Uuid,
    faculty_ids: &[Uuid],
) -> ApiResult<()> {
    require_faculty(connection, tenant_id, faculty_ids).await?;
    let scheduled_faculty = sqlx::query!(
        "SELECT u.id, u.name FROM slots s JOIN users u ON u.id = s.faculty_id
         WHERE s.course_id = $1 AND s.faculty_id <> ALL($2) LIMIT 1",
        course_id,
        faculty_ids,
    )
    .fetch_optional(&mut *connection)
    .await?;
    if let Some(faculty) = scheduled_faculty {
        let title = format!(
            "{} teaches this course on the timetable. Give those classes to someone else first.",
            faculty.name
        );
        let detail = format!("facultyIds omits {}, who has slots in the course", faculty.id);
        return Err(ApiError::new(ErrorCode::RecordInUse, title, detail).with_field("facultyIds"));
    }

    // A faculty member's `courseIds` change with this, so their version advances.
    sqlx::query!(
        "WITH removed AS (
             DELETE FROM course_faculty WHERE course_id = $2 AND faculty_id <> ALL($3) RETURNING faculty_id
         ),
         added AS (
             INSERT INTO course_faculty (tenant_id, course_id, faculty_id) SELECT $1, $2, unnest($3::uuid[])
             ON CONFLICT DO NOTHING RETURNING faculty_id
         )
         UPDATE users SET updated_at = get_next_version(updated_at)
         WHERE id IN (SELECT faculty_id FROM removed UNION ALL SELECT faculty_id FROM added)",
        tenant_id,
        course_id,
        faculty_ids,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Which links between courses and faculty a write removes.
pub enum FacultyRemoval<'a> {
    FromCourse { course_id: Uuid, kept_faculty_ids: &'a [Uuid] },
    FromFaculty { faculty_id: Uuid, kept_course_ids: &'a [Uuid] },
}

/// Fails if `removal` would take a substitute off a class of today or later.
pub async fn check_substitutions(
    connection: &mut PgConnection,
    user: &CurrentUser,
    removal: FacultyRemoval<'_>,
) -> ApiResult<()> {
    let (id, kept_ids, field) = match removal {
        FacultyRemoval::FromCourse { course_id, kept_faculty_ids } => {
            (course_id, kept_faculty_ids, "facultyIds")
        }
        FacultyRemoval::FromFaculty { faculty_id, kept_course_ids } => {
            (faculty_id, kept_course_ids, "courseIds")
        }
    };
    let substitution = sqlx::query!(
        "SELECT u.name, courses.code, c.date
         FROM slot_changes c JOIN users u ON u.id = c.faculty_id JOIN courses ON courses.id = c.course_id
         WHERE c.tenant_id = $1 AND c.date >= $2 AND NOT c.cancelled
           AND ((c.course_id = $3 AND c.faculty_id <> ALL($4)) OR (c.faculty_id = $3 AND c.course_id <> ALL($4)))
         ORDER BY c.date LIMIT 1",
        user.tenant_id,
        user.today,
        id,
        kept_ids,
    )
    .fetch_optional(connection)
    .await?;
    let Some(substitution) = substitution else { return Ok(()) };
    let title = format!(
        "{} is the substitute for {} on {}. Change that class first.",
        substitution.name,
        substitution.code,
        substitution.date.format("%a %-d %b"),
    );
    let detail = format!("{field} drops the substitute of a class on {}", substitution.date);
    Err(ApiError::new(ErrorCode::RecordInUse, title, detail).with_field(field))
}

pub async fn replace_sections(
    connection: &mut PgConnection,
    tenant_id: Uuid,
    course_id: Uuid,
    section_ids: &[Uuid],
) -> ApiResult<()> {
    require_sections(connection, tenant_id, section_ids).await?;
    let scheduled_section = sqlx::query!(
        "SELECT x.id, x.name
         FROM slots s JOIN slot_sections ss ON ss.slot_id = s.id JOIN sections x ON x.id = ss.section_id
         WHERE s.course_id = $1 AND ss.section_id <> ALL($2) LIMIT 1",
        course_id,
        section_ids,
    )
    .fetch_optional(&mut *connection)
    .await?;
    if let Some(section) = scheduled_section {
        let title = format!("{} has this course on its timetable. Remove those classes first.", section.name);
        let detail = format!("sectionIds omits {}, which has slots in the course", section.id);
        return Err(ApiError::new(ErrorCode::RecordInUse, title, detail).with_field("sectionIds"));
    }

    sqlx::query!(
        "WITH removed AS (DELETE FROM course_sections WHERE course_id = $2 AND section_id <> ALL($3))
         INSERT INTO course_sections (tenant_id, course_id, section_id) SELECT $1, $2, unnest($3::uuid[])
         ON CONFLICT DO NOTHING",
        tenant_id,
        course_id,
        section_ids,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Fails unless every id is a faculty member of the tenant, and keeps their roles from changing meanwhile.
/// Takes the lock that advancing their versions needs: upgrading a shared one later could deadlock.
async fn require_faculty(connection: &mut PgConnection, tenant_id: Uuid, ids: &[Uuid]) -> ApiResult<()> {
    let users = sqlx::query!(
        r#"SELECT id, name, role AS "role: Role" FROM users
           WHERE id = ANY($1) AND tenant_id = $2 AND deleted_at IS NULL ORDER BY id FOR NO KEY UPDATE"#,
        ids,
        tenant_id,
    )
    .fetch_all(connection)
    .await?;
    if let Some(missing_id) = ids.iter().find(|id| !users.iter().any(|user| user.id == **id)) {
        return Err(ApiError::not_found("facultyIds", missing_id));
    }
    match users.iter().find(|user| user.role != Role::Faculty) {
        Some(user) => Err(ApiError::invalid_field(
            "facultyIds",
            format!("{} isn't a faculty member.", user.name),
            format!("facultyIds contains {}, whose role is {:?}", user.id, user.role),
        )),
        None => Ok(()),
    }
}
