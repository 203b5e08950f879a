use sqlx::PgConnection;
use uuid::Uuid;

use super::models::RolloverSection;
use super::moves::Membership;
use crate::error::{ApiError, ApiResult, ConstraintResult, ErrorCode};
use crate::modules::auth::current_user::CurrentUser;
use crate::modules::terms::models::LockedTerm;

/// Fails if `from_term` has been rolled over before.
pub async fn insert_rollover(
    connection: &mut PgConnection,
    user: &CurrentUser,
    from_term: &LockedTerm,
    to_term: &LockedTerm,
) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO term_rollovers (from_term_id, to_term_id, applied_at) VALUES ($1, $2, $3)",
        from_term.id,
        to_term.id,
        user.now,
    )
    .execute(connection)
    .await
    .map_constraint(|constraint| {
        (constraint == "term_rollovers_pkey").then(|| {
            let title = format!("{} has already been rolled over.", from_term.name);
            let detail = format!("fromTermId {} has a rollover", from_term.id);
            ApiError::new(ErrorCode::DuplicateValue, title, detail).with_field("fromTermId")
        })
    })?;
    Ok(())
}

/// Gives `term` to the courses that have none, and returns their count.
pub async fn assign_term(
    connection: &mut PgConnection,
    tenant_id: Uuid,
    term: &LockedTerm,
) -> ApiResult<u64> {
    let duplicate_code = sqlx::query_scalar!(
        "SELECT c.code FROM courses c
         JOIN courses other ON other.tenant_id = $1 AND other.term_id = $2 AND lower(other.code) = lower(c.code)
         WHERE c.tenant_id = $1 AND c.term_id IS NULL AND c.deleted_at IS NULL AND other.deleted_at IS NULL
         LIMIT 1",
        tenant_id,
        term.id,
    )
    .fetch_optional(&mut *connection)
    .await?;
    if let Some(code) = duplicate_code {
        return Err(ApiError::new(
            ErrorCode::DuplicateValue,
            format!(
                "{code} exists both in {} and without a term. Change one of the two codes first.",
                term.name
            ),
            format!("code {code} belongs to a course of fromTermId {} and to one without a term", term.id),
        ));
    }

    let result = sqlx::query!(
        "UPDATE courses c SET term_id = t.id, period = t.period, updated_at = get_next_version(c.updated_at)
         FROM terms t WHERE t.id = $2 AND c.tenant_id = $1 AND c.term_id IS NULL AND c.deleted_at IS NULL",
        tenant_id,
        term.id,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected())
}

/// The memberships on the first day of `to_term`, ordered by student.
pub async fn list_memberships(
    connection: &mut PgConnection,
    tenant_id: Uuid,
    from_term: &LockedTerm,
    to_term: &LockedTerm,
) -> ApiResult<Vec<Membership>> {
    let memberships = sqlx::query_as!(
        Membership,
        r#"SELECT m.student_id, m.section_id, m.is_primary,
                  m.created_on <= $2 AND m.period @> $2::date AS "is_movable!"
           FROM section_memberships m JOIN users u ON u.id = m.student_id
           WHERE m.tenant_id = $1 AND m.period @> $3::date AND u.deleted_at IS NULL
           ORDER BY m.student_id FOR NO KEY UPDATE OF u"#,
        tenant_id,
        from_term.ends_on,
        to_term.starts_on,
    )
    .fetch_all(connection)
    .await?;
    Ok(memberships)
}

/// The sections of the movable `memberships`, by year and name.
pub async fn list_movable_sections(
    connection: &mut PgConnection,
    memberships: &[Membership],
) -> ApiResult<Vec<RolloverSection>> {
    let section_ids: Vec<Uuid> = memberships
        .iter()
        .filter(|membership| membership.is_movable)
        .map(|membership| membership.section_id)
        .collect();
    let sections = sqlx::query_as!(
        RolloverSection,
        r#"SELECT s.id, s.name, s.year, count(*) AS "student_count!"
           FROM unnest($1::uuid[]) AS m (section_id) JOIN sections s ON s.id = m.section_id
           GROUP BY s.id ORDER BY s.year, s.name"#,
        &section_ids,
    )
    .fetch_all(connection)
    .await?;
    Ok(sections)
}
