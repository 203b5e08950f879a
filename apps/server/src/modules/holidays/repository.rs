use chrono::{DateTime, NaiveDate, Utc};
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::models::{Closure, HolidayCorrection, HolidayVersion, NewClosure};
use crate::error::{ApiError, ApiResult};

pub struct TenantLocation {
    pub country: String,
    pub region: Option<String>,
}

pub struct StoredCorrection {
    pub original_date: NaiveDate,
    pub date: Option<NaiveDate>,
    pub name: String,
    pub updated_at: DateTime<Utc>,
}

pub async fn get_location(connection: &mut PgConnection, tenant_id: Uuid) -> ApiResult<TenantLocation> {
    let location =
        sqlx::query_as!(TenantLocation, "SELECT country, region FROM tenants WHERE id = $1", tenant_id)
            .fetch_one(connection)
            .await?;
    Ok(location)
}

pub async fn get_version(executor: impl PgExecutor<'_>, tenant_id: Uuid) -> ApiResult<HolidayVersion> {
    let version = sqlx::query_as!(
        HolidayVersion,
        r#"SELECT md5(ROW(
               country, region,
               ARRAY(SELECT extract(epoch FROM updated_at) FROM closures WHERE tenant_id = $1 ORDER BY 1),
               ARRAY(SELECT extract(epoch FROM updated_at) FROM holiday_corrections WHERE tenant_id = $1 ORDER BY 1)
           )::text) AS "version!"
           FROM tenants WHERE id = $1"#,
        tenant_id,
    )
    .fetch_one(executor)
    .await?;
    Ok(version)
}

/// The corrections that move a holiday out of, into or within the dates `from` to `to`.
pub async fn list_corrections(
    connection: &mut PgConnection,
    tenant_id: Uuid,
    from: NaiveDate,
    to: NaiveDate,
) -> ApiResult<Vec<StoredCorrection>> {
    let corrections = sqlx::query_as!(
        StoredCorrection,
        "SELECT original_date, date, name, updated_at FROM holiday_corrections
         WHERE tenant_id = $1 AND (original_date BETWEEN $2 AND $3 OR date BETWEEN $2 AND $3)",
        tenant_id,
        from,
        to,
    )
    .fetch_all(connection)
    .await?;
    Ok(corrections)
}

pub async fn upsert_correction(
    connection: &mut PgConnection,
    tenant_id: Uuid,
    original_date: NaiveDate,
    correction: &HolidayCorrection,
) -> ApiResult<StoredCorrection> {
    sqlx::query_as!(
        StoredCorrection,
        "INSERT INTO holiday_corrections AS c (tenant_id, original_date, date, name) VALUES ($1, $2, $3, $4)
         ON CONFLICT (tenant_id, original_date) DO UPDATE
         SET date = $3, name = $4, updated_at = get_next_version(c.updated_at)
         WHERE $5::timestamptz IS NULL OR c.updated_at = $5
         RETURNING original_date, date, name, updated_at",
        tenant_id,
        original_date,
        correction.date.map(|date| date.0),
        &*correction.name,
        correction.base_updated_at,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| {
        ApiError::version_conflict(format!("the holiday of {original_date} changed after baseUpdatedAt"))
    })
}

/// The closures that include any of the dates `from` to `to`.
pub async fn list_closures(
    connection: &mut PgConnection,
    tenant_id: Uuid,
    from: NaiveDate,
    to: NaiveDate,
) -> ApiResult<Vec<Closure>> {
    let closures = sqlx::query_as!(
        Closure,
        "SELECT * FROM closures WHERE tenant_id = $1 AND ends_on >= $2 AND starts_on <= $3 ORDER BY starts_on, id",
        tenant_id,
        from,
        to,
    )
    .fetch_all(connection)
    .await?;
    Ok(closures)
}

pub async fn lock_closure(connection: &mut PgConnection, tenant_id: Uuid, id: Uuid) -> ApiResult<Closure> {
    sqlx::query_as!(
        Closure,
        "SELECT * FROM closures WHERE id = $1 AND tenant_id = $2 FOR UPDATE",
        id,
        tenant_id
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::not_found("closure id", id))
}

pub async fn insert_closure(
    connection: &mut PgConnection,
    tenant_id: Uuid,
    closure: &NewClosure,
) -> ApiResult<Closure> {
    let closure = sqlx::query_as!(
        Closure,
        "INSERT INTO closures (id, tenant_id, name, starts_on, ends_on) VALUES ($1, $2, $3, $4, $5) RETURNING *",
        closure.id.unwrap_or_else(Uuid::now_v7),
        tenant_id,
        &*closure.name,
        closure.starts_on.0,
        closure.ends_on.0,
    )
    .fetch_one(connection)
    .await?;
    Ok(closure)
}

pub async fn update_closure(connection: &mut PgConnection, closure: &Closure) -> ApiResult<Closure> {
    let closure = sqlx::query_as!(
        Closure,
        "UPDATE closures SET name = $2, starts_on = $3, ends_on = $4, updated_at = get_next_version(updated_at)
         WHERE id = $1 RETURNING *",
        closure.id,
        closure.name,
        closure.starts_on,
        closure.ends_on,
    )
    .fetch_one(connection)
    .await?;
    Ok(closure)
}

pub async fn delete_closure(connection: &mut PgConnection, id: Uuid) -> ApiResult<()> {
    sqlx::query!("DELETE FROM closures WHERE id = $1", id).execute(connection).await?;
    Ok(())
}
