use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::models::{LockedTerm, NewTerm, Term};
use crate::error::{ApiError, ApiResult, ConstraintResult, ErrorCode};
use crate::modules::auth::current_user::CurrentUser;
use crate::modules::courses::models::TermStatus;

/// Lists all terms, the latest first.
pub async fn list_terms(executor: impl PgExecutor<'_>, user: &CurrentUser) -> ApiResult<Vec<Term>> {
    select_terms(executor, user, None).await
}

pub async fn get_term(executor: impl PgExecutor<'_>, user: &CurrentUser, id: Uuid) -> ApiResult<Term> {
    select_terms(executor, user, Some(id)).await?.pop().ok_or_else(|| ApiError::not_found("term id", id))
}

async fn select_terms(
    executor: impl PgExecutor<'_>,
    user: &CurrentUser,
    id: Option<Uuid>,
) -> ApiResult<Vec<Term>> {
    let terms = sqlx::query_as!(
        Term,
        r#"SELECT t.id, t.tenant_id, t.name, lower(t.period) AS "starts_on!", upper(t.period) - 1 AS "ends_on!",
                  get_term_status(t.period, $2) AS "status!: TermStatus", t.updated_at,
                  (SELECT count(*) FROM courses c WHERE c.tenant_id = $1 AND c.term_id = t.id AND c.deleted_at IS NULL)
                      AS "course_count!"
           FROM terms t WHERE t.tenant_id = $1 AND ($3::uuid IS NULL OR t.id = $3)
           ORDER BY t.period DESC, t.name"#,
        user.tenant_id,
        user.today,
        id,
    )
    .fetch_all(executor)
    .await?;
    Ok(terms)
}

pub async fn lock_term(connection: &mut PgConnection, tenant_id: Uuid, id: Uuid) -> ApiResult<LockedTerm> {
    sqlx::query_as!(
        LockedTerm,
        r#"SELECT id, name, lower(period) AS "starts_on!", upper(period) - 1 AS "ends_on!", updated_at
           FROM terms WHERE id = $1 AND tenant_id = $2 FOR UPDATE"#,
        id,
        tenant_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::not_found("term id", id))
}

/// Fails unless `id` is a term of the tenant, and keeps its dates from changing meanwhile.
pub async fn require_term(connection: &mut PgConnection, tenant_id: Uuid, id: Uuid) -> ApiResult<()> {
    sqlx::query!("SELECT id FROM terms WHERE id = $1 AND tenant_id = $2 FOR KEY SHARE", id, tenant_id)
        .fetch_optional(connection)
        .await?
        .ok_or_else(|| ApiError::not_found("termId", id))?;
    Ok(())
}

pub(super) async fn insert_term(
    connection: &mut PgConnection,
    tenant_id: Uuid,
    term: &NewTerm,
) -> ApiResult<Uuid> {
    sqlx::query_scalar!(
        "INSERT INTO terms (id, tenant_id, name, period) VALUES ($1, $2, $3, daterange($4, $5, '[]')) RETURNING id",
        term.id.unwrap_or_else(Uuid::now_v7),
        tenant_id,
        &*term.name,
        term.starts_on.0,
        term.ends_on.0,
    )
    .fetch_one(connection)
    .await
    .map_constraint(map_term_constraint)
}

pub(super) async fn update_term(connection: &mut PgConnection, term: &LockedTerm) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE terms SET name = $2, period = daterange($3, $4, '[]'), updated_at = get_next_version(updated_at)
         WHERE id = $1",
        term.id,
        term.name,
        term.starts_on,
        term.ends_on,
    )
    .execute(connection)
    .await
    .map_constraint(map_term_constraint)?;
    Ok(())
}

pub(super) async fn list_course_ids(
    connection: &mut PgConnection,
    tenant_id: Uuid,
    term_id: Uuid,
) -> ApiResult<Vec<Uuid>> {
    let ids = sqlx::query_scalar!(
        "SELECT id FROM courses WHERE tenant_id = $1 AND term_id = $2 AND deleted_at IS NULL",
        tenant_id,
        term_id,
    )
    .fetch_all(connection)
    .await?;
    Ok(ids)
}

pub(super) async fn delete_term(connection: &mut PgConnection, id: Uuid) -> ApiResult<()> {
    sqlx::query!(
        "WITH detached AS (
             UPDATE courses SET term_id = NULL, period = '(,)' WHERE term_id = $1 AND deleted_at IS NOT NULL
         )
         DELETE FROM terms WHERE id = $1",
        id,
    )
    .execute(connection)
    .await
    .map_constraint(map_term_constraint)?;
    Ok(())
}

fn map_term_constraint(constraint: &str) -> Option<ApiError> {
    match constraint {
        "terms_name_key" => Some(
            ApiError::new(
                ErrorCode::DuplicateValue,
                "Another term has this name.",
                "name matches another term",
            )
            .with_field("name"),
        ),
        "courses_term_fkey" => Some(ApiError::new(
            ErrorCode::RecordInUse,
            "This term has courses. Delete them or move them to another term first.",
            "the term has courses",
        )),
        _ => None,
    }
}
