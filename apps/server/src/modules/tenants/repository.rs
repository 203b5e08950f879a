use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::commands::{TenantDetails, TenantEdits};
use super::models::{Tenant, TenantSettings, TenantSettingsChanges};
use crate::error::{ApiError, ApiResult, ConstraintResult, ErrorCode};

pub async fn list_tenants(executor: impl PgExecutor<'_>, include_inactive: bool) -> ApiResult<Vec<Tenant>> {
    let tenants = sqlx::query_as!(
        Tenant,
        "SELECT id, code, name, api_base_url, country, time_zone, active
         FROM tenants WHERE active OR $1 ORDER BY name, id",
        include_inactive,
    )
    .fetch_all(executor)
    .await?;
    Ok(tenants)
}

pub async fn get_settings(executor: impl PgExecutor<'_>, id: Uuid) -> ApiResult<TenantSettings> {
    let settings = sqlx::query_as!(
        TenantSettings,
        "SELECT id, code, name, api_base_url, country, time_zone, active, region, attendance_minimum, updated_at
         FROM tenants WHERE id = $1",
        id,
    )
    .fetch_one(executor)
    .await?;
    Ok(settings)
}

pub async fn get_tenant_id(executor: impl PgExecutor<'_>, code: &str) -> ApiResult<Uuid> {
    sqlx::query_scalar!("SELECT id FROM tenants WHERE code = upper($1)", code)
        .fetch_optional(executor)
        .await?
        .ok_or_else(|| ApiError::not_found("tenant code", code))
}

/// Locks the tenant until the transaction ends and returns its `updated_at`. Inserts that refer to
/// the tenant are not blocked.
pub async fn lock_tenant(connection: &mut PgConnection, id: Uuid) -> ApiResult<DateTime<Utc>> {
    let updated_at =
        sqlx::query_scalar!("SELECT updated_at FROM tenants WHERE id = $1 FOR NO KEY UPDATE", id)
            .fetch_one(connection)
            .await?;
    Ok(updated_at)
}

pub async fn insert_tenant(
    executor: impl PgExecutor<'_>,
    id: Uuid,
    details: &TenantDetails,
    served_here: bool,
) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO tenants (id, code, name, api_base_url, country, time_zone, served_here)
         VALUES ($1, upper($2), $3, $4, $5, $6, $7)",
        id,
        &*details.code,
        &*details.name,
        details.api_base_url.0,
        &*details.country,
        details.time_zone.0.name(),
        served_here,
    )
    .execute(executor)
    .await
    .map_constraint(map_tenant_constraint)?;
    Ok(())
}

pub async fn update_directory_entry(
    connection: &mut PgConnection,
    id: Uuid,
    edits: &TenantEdits,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE tenants
         SET code = coalesce(upper($2), code), name = coalesce($3, name), api_base_url = coalesce($4, api_base_url),
             active = coalesce($5, active), updated_at = get_next_version(updated_at)
         WHERE id = $1",
        id,
        edits.new_code.as_deref(),
        edits.name.as_deref(),
        edits.api_base_url.as_ref().map(|url| &url.0),
        (edits.activate || edits.deactivate).then_some(edits.activate),
    )
    .execute(connection)
    .await
    .map_constraint(map_tenant_constraint)?;
    Ok(())
}

pub async fn update_settings(
    connection: &mut PgConnection,
    id: Uuid,
    changes: &TenantSettingsChanges,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE tenants
         SET time_zone = coalesce($2, time_zone), country = coalesce($3, country),
             region = CASE WHEN $4 THEN $5 WHEN $3 <> country THEN NULL ELSE region END,
             attendance_minimum = coalesce($6, attendance_minimum), updated_at = get_next_version(updated_at)
         WHERE id = $1",
        id,
        changes.time_zone.map(|time_zone| time_zone.0.name()),
        changes.country.as_deref(),
        changes.region.is_some(),
        changes.region.as_ref().and_then(Option::as_deref),
        changes.attendance_minimum,
    )
    .execute(connection)
    .await
    .map_constraint(map_tenant_constraint)?;
    Ok(())
}

fn map_tenant_constraint(constraint: &str) -> Option<ApiError> {
    match constraint {
        "tenants_code_key" => Some(ApiError::new(
            ErrorCode::DuplicateValue,
            "Another institution has this code.",
            "code matches another tenant",
        )),
        "tenants_attendance_minimum_check" => Some(ApiError::invalid_field(
            "attendanceMinimum",
            "Enter a percentage from 0 to 100.",
            "attendanceMinimum must be from 0 to 100",
        )),
        _ => None,
    }
}
