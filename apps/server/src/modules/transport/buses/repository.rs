use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::models::{Bus, BusChanges, NewBus, SigningBus};
use crate::error::{ApiError, ApiResult, ConstraintResult, ErrorCode};
use crate::modules::transport::code::generate_secret;

/// The buses of `route_ids`, or of all routes.
pub async fn list_buses(
    connection: &mut PgConnection,
    tenant_id: Uuid,
    route_ids: Option<&[Uuid]>,
) -> ApiResult<Vec<Bus>> {
    let buses = sqlx::query_as!(
        Bus,
        "SELECT b.id, b.tenant_id, b.route_id, r.name AS route_name, b.number, b.updated_at
         FROM buses b JOIN routes r ON r.id = b.route_id
         WHERE b.tenant_id = $1 AND b.deleted_at IS NULL AND ($2::uuid[] IS NULL OR b.route_id = ANY($2))
         ORDER BY b.number",
        tenant_id,
        route_ids,
    )
    .fetch_all(connection)
    .await?;
    Ok(buses)
}

pub async fn get_bus(connection: &mut PgConnection, tenant_id: Uuid, id: Uuid) -> ApiResult<Bus> {
    sqlx::query_as!(
        Bus,
        "SELECT b.id, b.tenant_id, b.route_id, r.name AS route_name, b.number, b.updated_at
         FROM buses b JOIN routes r ON r.id = b.route_id
         WHERE b.id = $1 AND b.tenant_id = $2 AND b.deleted_at IS NULL",
        id,
        tenant_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::not_found("bus id", id))
}

pub async fn find_signing_bus(
    connection: &mut PgConnection,
    tenant_id: Uuid,
    id: Uuid,
) -> ApiResult<Option<SigningBus>> {
    let bus = sqlx::query_as!(
        SigningBus,
        "SELECT b.route_id, r.name AS route_name, b.number, b.qr_secret
         FROM buses b JOIN routes r ON r.id = b.route_id
         WHERE b.id = $1 AND b.tenant_id = $2 AND b.deleted_at IS NULL",
        id,
        tenant_id,
    )
    .fetch_optional(connection)
    .await?;
    Ok(bus)
}

/// Locks the bus until the transaction ends and returns its `updated_at`.
pub async fn lock_bus(connection: &mut PgConnection, tenant_id: Uuid, id: Uuid) -> ApiResult<DateTime<Utc>> {
    sqlx::query_scalar!(
        "SELECT updated_at FROM buses WHERE id = $1 AND tenant_id = $2 AND deleted_at IS NULL FOR NO KEY UPDATE",
        id,
        tenant_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::not_found("bus id", id))
}

pub async fn insert_bus(connection: &mut PgConnection, tenant_id: Uuid, bus: &NewBus) -> ApiResult<Uuid> {
    sqlx::query_scalar!(
        "INSERT INTO buses (id, tenant_id, route_id, number, qr_secret) VALUES ($1, $2, $3, $4, $5) RETURNING id",
        bus.id.unwrap_or_else(Uuid::now_v7),
        tenant_id,
        bus.route_id,
        &*bus.number,
        generate_secret(),
    )
    .fetch_one(connection)
    .await
    .map_constraint(map_bus_constraint)
}

pub async fn update_bus(connection: &mut PgConnection, id: Uuid, changes: &BusChanges) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE buses
         SET route_id = coalesce($2, route_id), number = coalesce($3, number), updated_at = get_next_version(updated_at)
         WHERE id = $1",
        id,
        changes.route_id,
        changes.number.as_deref(),
    )
    .execute(connection)
    .await
    .map_constraint(map_bus_constraint)?;
    Ok(())
}

pub async fn replace_secret(connection: &mut PgConnection, id: Uuid) -> ApiResult<()> {
    sqlx::query!("UPDATE buses SET qr_secret = $2 WHERE id = $1", id, generate_secret())
        .execute(connection)
        .await?;
    Ok(())
}

/// Marks the buses as deleted and revokes their displays. Their boardings stay.
pub async fn delete_buses(connection: &mut PgConnection, ids: &[Uuid], now: DateTime<Utc>) -> ApiResult<()> {
    sqlx::query!(
        "WITH revoked AS (DELETE FROM bus_displays WHERE bus_id = ANY($1))
         UPDATE buses SET deleted_at = $2 WHERE id = ANY($1)",
        ids,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

fn map_bus_constraint(constraint: &str) -> Option<ApiError> {
    (constraint == "buses_number_key").then(|| {
        ApiError::new(ErrorCode::DuplicateValue, "Another bus has this number.", "number matches another bus")
            .with_field("number")
    })
}
