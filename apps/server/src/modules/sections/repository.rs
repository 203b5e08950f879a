use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::models::{NewSection, Section, SectionChanges, SectionFilter};
use crate::database::build_contains_pattern;
use crate::error::{ApiError, ApiResult, ConstraintResult, ErrorCode};
use crate::http::page::{Page, PageQuery};
use crate::modules::auth::current_user::CurrentUser;

pub async fn list_sections(
    executor: impl PgExecutor<'_>,
    user: &CurrentUser,
    filter: &SectionFilter,
    page: &PageQuery,
) -> ApiResult<Page<Section>> {
    let (after_name, after_id) = page.decode_cursor::<(String, Uuid)>()?.unzip();
    let rows = sqlx::query_as!(
        Section,
        r#"SELECT id, tenant_id, name, year, count_section_students(id, $2) AS "student_count!", updated_at
           FROM sections
           WHERE tenant_id = $1 AND deleted_at IS NULL
             AND ($3::text IS NULL OR name ILIKE $3)
             AND ($4::text IS NULL OR (name, id) > ($4, $5))
           ORDER BY name, id LIMIT $6"#,
        user.tenant_id,
        user.today,
        filter.search.as_deref().map(build_contains_pattern),
        after_name,
        after_id,
        page.get_row_limit(),
    )
    .fetch_all(executor)
    .await?;
    Ok(page.build_page(rows, |section| (section.name.clone(), section.id)))
}

pub async fn get_section(executor: impl PgExecutor<'_>, user: &CurrentUser, id: Uuid) -> ApiResult<Section> {
    sqlx::query_as!(
        Section,
        r#"SELECT id, tenant_id, name, year, count_section_students(id, $3) AS "student_count!", updated_at
           FROM sections WHERE id = $1 AND tenant_id = $2 AND deleted_at IS NULL"#,
        id,
        user.tenant_id,
        user.today,
    )
    .fetch_optional(executor)
    .await?
    .ok_or_else(|| ApiError::not_found("section id", id))
}

/// Locks the section until the transaction ends and returns its `updated_at`.
pub async fn lock_section(
    connection: &mut PgConnection,
    tenant_id: Uuid,
    id: Uuid,
) -> ApiResult<DateTime<Utc>> {
    sqlx::query_scalar!(
        "SELECT updated_at FROM sections WHERE id = $1 AND tenant_id = $2 AND deleted_at IS NULL FOR UPDATE",
        id,
        tenant_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::not_found("section id", id))
}

/// Fails unless every id is a section of the tenant, and keeps them from being deleted meanwhile.
pub async fn require_sections(connection: &mut PgConnection, tenant_id: Uuid, ids: &[Uuid]) -> ApiResult<()> {
    let found_ids = sqlx::query_scalar!(
        "SELECT id FROM sections WHERE id = ANY($1) AND tenant_id = $2 AND deleted_at IS NULL FOR KEY SHARE",
        ids,
        tenant_id,
    )
    .fetch_all(connection)
    .await?;
    match ids.iter().find(|id| !found_ids.contains(id)) {
        Some(missing_id) => Err(ApiError::not_found("sectionId", missing_id)),
        None => Ok(()),
    }
}

pub async fn insert_section(
    connection: &mut PgConnection,
    tenant_id: Uuid,
    section: &NewSection,
) -> ApiResult<Uuid> {
    sqlx::query_scalar!(
        "INSERT INTO sections (id, tenant_id, name, year) VALUES ($1, $2, $3, $4) RETURNING id",
        section.id.unwrap_or_else(Uuid::now_v7),
        tenant_id,
        &*section.name,
        section.year,
    )
    .fetch_one(connection)
    .await
    .map_constraint(map_section_constraint)
}

pub async fn update_section(
    connection: &mut PgConnection,
    id: Uuid,
    changes: &SectionChanges,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE sections
         SET name = coalesce($2, name), year = coalesce($3, year), updated_at = get_next_version(updated_at)
         WHERE id = $1",
        id,
        changes.name.as_deref(),
        changes.year,
    )
    .execute(connection)
    .await
    .map_constraint(map_section_constraint)?;
    Ok(())
}

/// Marks the section as deleted and takes it off its courses. Its attendance stays.
pub async fn delete_section(connection: &mut PgConnection, user: &CurrentUser, id: Uuid) -> ApiResult<()> {
    let has_members = sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM section_memberships WHERE section_id = $1 AND period && daterange($2, NULL))
           AS "has_members!""#,
        id,
        user.today,
    )
    .fetch_one(&mut *connection)
    .await?;
    if has_members {
        let title = "Move this section's students to another section first.";
        return Err(ApiError::new(ErrorCode::RecordInUse, title, format!("section id {id} has members")));
    }

    sqlx::query!(
        "WITH unlinked AS (DELETE FROM course_sections WHERE section_id = $1)
         UPDATE sections SET deleted_at = $2 WHERE id = $1",
        id,
        user.now,
    )
    .execute(connection)
    .await
    .map_constraint(map_section_constraint)?;
    Ok(())
}

fn map_section_constraint(constraint: &str) -> Option<ApiError> {
    match constraint {
        "sections_name_key" => Some(
            ApiError::new(
                ErrorCode::DuplicateValue,
                "This year already has a section with this name.",
                "name and year match another section",
            )
            .with_field("name"),
        ),
        "sections_year_check" => Some(ApiError::invalid_field(
            "year",
            "Enter a year of study, like 1 or 2.",
            "year must be from 1 to 9999",
        )),
        "slot_sections_section_fkey" => Some(ApiError::new(
            ErrorCode::RecordInUse,
            "Remove this section's classes from the timetable first.",
            "the section has timetable slots",
        )),
        _ => None,
    }
}
