use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::models::{NewRoute, RiderSelection, Route, RouteChanges, RouteFilter, Stop};
use crate::database::build_contains_pattern;
use crate::error::{ApiError, ApiResult, ConstraintResult, ErrorCode};
use crate::http::page::{Page, PageQuery};
use crate::modules::auth::current_user::CurrentUser;
use crate::modules::sections::repository::require_sections;
use crate::modules::transport::buses::repository::{delete_buses, list_buses};

pub async fn list_routes(
    connection: &mut PgConnection,
    tenant_id: Uuid,
    filter: &RouteFilter,
    page: &PageQuery,
) -> ApiResult<Page<Route>> {
    let (after_name, after_id) = page.decode_cursor::<(String, Uuid)>()?.unzip();
    let ids = sqlx::query_scalar!(
        "SELECT id FROM routes
         WHERE tenant_id = $1 AND deleted_at IS NULL
           AND ($2::text IS NULL OR name ILIKE $2)
           AND ($3::text IS NULL OR (name, id) > ($3, $4))
         ORDER BY name, id LIMIT $5",
        tenant_id,
        filter.search.as_deref().map(build_contains_pattern),
        after_name,
        after_id,
        page.get_row_limit(),
    )
    .fetch_all(&mut *connection)
    .await?;
    let routes = load_routes(connection, tenant_id, &ids).await?;
    Ok(page.build_page(routes, |route| (route.name.clone(), route.id)))
}

pub async fn get_route(connection: &mut PgConnection, tenant_id: Uuid, id: Uuid) -> ApiResult<Route> {
    load_routes(connection, tenant_id, &[id]).await?.pop().ok_or_else(|| ApiError::not_found("route id", id))
}

async fn load_routes(connection: &mut PgConnection, tenant_id: Uuid, ids: &[Uuid]) -> ApiResult<Vec<Route>> {
    let rows = sqlx::query!(
        r#"SELECT id, name, stop_names, updated_at,
                  (SELECT count(*) FROM users WHERE route_id = r.id AND role = 'student' AND NOT disabled)
                      AS "student_count!"
           FROM routes r WHERE id = ANY($1) AND tenant_id = $2 AND deleted_at IS NULL
           ORDER BY name, id"#,
        ids,
        tenant_id,
    )
    .fetch_all(&mut *connection)
    .await?;
    let buses = list_buses(connection, tenant_id, Some(ids)).await?;

    let routes = rows.into_iter().map(|row| Route {
        id: row.id,
        tenant_id,
        name: row.name,
        stops: row.stop_names.into_iter().zip(1..).map(|(name, order)| Stop { name, order }).collect(),
        buses: buses.iter().filter(|bus| bus.route_id == row.id).cloned().collect(),
        student_count: row.student_count,
        updated_at: row.updated_at,
    });
    Ok(routes.collect())
}

/// Locks the route until the transaction ends and returns its `updated_at`.
pub async fn lock_route(
    connection: &mut PgConnection,
    tenant_id: Uuid,
    id: Uuid,
) -> ApiResult<DateTime<Utc>> {
    sqlx::query_scalar!(
        "SELECT updated_at FROM routes WHERE id = $1 AND tenant_id = $2 AND deleted_at IS NULL FOR NO KEY UPDATE",
        id,
        tenant_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::not_found("route id", id))
}

pub async fn insert_route(
    connection: &mut PgConnection,
    tenant_id: Uuid,
    route: &NewRoute,
) -> ApiResult<Uuid> {
    sqlx::query_scalar!(
        "INSERT INTO routes (id, tenant_id, name, stop_names) VALUES ($1, $2, $3, $4) RETURNING id",
        route.id.unwrap_or_else(Uuid::now_v7),
        tenant_id,
        &*route.name,
        &route.stops.0,
    )
    .fetch_one(connection)
    .await
    .map_constraint(map_route_constraint)
}

pub async fn update_route(connection: &mut PgConnection, id: Uuid, changes: &RouteChanges) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE routes
         SET name = coalesce($2, name), stop_names = coalesce($3, stop_names), updated_at = get_next_version(updated_at)
         WHERE id = $1",
        id,
        changes.name.as_deref(),
        changes.stops.as_ref().map(|stops| stops.0.as_slice()),
    )
    .execute(connection)
    .await
    .map_constraint(map_route_constraint)?;
    Ok(())
}

/// Marks the route and its buses as deleted and unassigns its students. Its boardings stay.
pub async fn delete_route(connection: &mut PgConnection, user: &CurrentUser, id: Uuid) -> ApiResult<()> {
    let buses = list_buses(connection, user.tenant_id, Some(&[id])).await?;
    let bus_ids: Vec<Uuid> = buses.iter().map(|bus| bus.id).collect();
    delete_buses(connection, &bus_ids, user.now).await?;
    sqlx::query!(
        "WITH unassigned AS (UPDATE users SET route_id = NULL, updated_at = get_next_version(updated_at) WHERE route_id = $1)
         UPDATE routes SET deleted_at = $2 WHERE id = $1",
        id,
        user.now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Moves the selected students to the route, also from another one. Returns how many moved.
pub async fn assign_riders(
    connection: &mut PgConnection,
    user: &CurrentUser,
    id: Uuid,
    selection: &RiderSelection,
) -> ApiResult<u64> {
    require_sections(connection, user.tenant_id, &selection.section_ids).await?;
    require_students(connection, user.tenant_id, &selection.student_ids).await?;
    let result = sqlx::query!(
        "UPDATE users SET route_id = $1, updated_at = get_next_version(updated_at)
         WHERE role = 'student' AND deleted_at IS NULL AND route_id IS DISTINCT FROM $1
           AND id = ANY($2 || ARRAY(
               SELECT student_id FROM section_memberships WHERE section_id = ANY($3) AND period @> $4::date
           ))",
        id,
        &*selection.student_ids,
        &*selection.section_ids,
        user.today,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected())
}

pub async fn require_students(connection: &mut PgConnection, tenant_id: Uuid, ids: &[Uuid]) -> ApiResult<()> {
    let missing_id = sqlx::query_scalar!(
        r#"SELECT listed.id AS "id!" FROM unnest($1::uuid[]) AS listed (id)
           WHERE NOT EXISTS (
               SELECT FROM users WHERE id = listed.id AND tenant_id = $2 AND role = 'student' AND deleted_at IS NULL
           )
           LIMIT 1"#,
        ids,
        tenant_id,
    )
    .fetch_optional(connection)
    .await?;
    missing_id.map_or(Ok(()), |id| Err(ApiError::not_found("studentId", id)))
}

fn map_route_constraint(constraint: &str) -> Option<ApiError> {
    (constraint == "routes_name_key").then(|| {
        ApiError::new(ErrorCode::DuplicateValue, "Another route has this name.", "name matches another route")
            .with_field("name")
    })
}
