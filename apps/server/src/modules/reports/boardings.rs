//! Boardings by route and bus.

use axum::extract::State;
use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::scope::{ReportFilter, resolve_scope};
use crate::error::ApiResult;
use crate::http::extract::{Json, Query};
use crate::http::page::Page;
use crate::http::xlsx::{Table, XLSX_CONTENT_TYPE, XlsxFile, build_xlsx, cells};
use crate::modules::auth::current_user::{Admin, CurrentUser};
use crate::state::AppState;

/// The boardings of one bus on a route, or of the whole route.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BoardingTotals {
    route_id: Uuid,
    route_name: String,
    /// Null in the route's row, which precedes the rows of its buses.
    #[schema(required)]
    bus_id: Option<Uuid>,
    #[schema(required)]
    bus_number: Option<String>,
    /// Whether the row's bus, or else its route, has been deleted.
    is_deleted: bool,
    boarding_count: i64,
    /// The boardings that an admin recorded without a scan.
    manual_count: i64,
    student_count: i64,
}

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_boarding_report)).routes(routes!(export_boarding_report))
}

/// Count boardings by route and bus. `termId` selects the term's dates; `courseId` has no effect.
#[utoipa::path(
    get, path = "/reports/boardings", tag = "reports", params(ReportFilter),
    responses((status = OK, body = Page<BoardingTotals>)),
)]
async fn get_boarding_report(
    State(state): State<AppState>,
    user: Admin,
    Query(filter): Query<ReportFilter>,
) -> ApiResult<Json<Page<BoardingTotals>>> {
    Ok(Json(list_boarding_totals(&state.pool, &user, &filter).await?.into()))
}

/// Export boardings by route and bus.
#[utoipa::path(
    get, path = "/reports/boardings/export", tag = "reports", params(ReportFilter),
    responses((status = OK, body = XlsxFile, content_type = XLSX_CONTENT_TYPE)),
)]
async fn export_boarding_report(
    State(state): State<AppState>,
    user: Admin,
    Query(filter): Query<ReportFilter>,
) -> ApiResult<XlsxFile> {
    let mut routes = Table {
        name: "Routes",
        header: cells!["Route", "Boardings", "Added by hand", "Students"],
        rows: Vec::new(),
    };
    let mut buses = Table {
        name: "Buses",
        header: cells!["Route", "Bus", "Boardings", "Added by hand", "Students"],
        rows: Vec::new(),
    };
    for row in list_boarding_totals(&state.pool, &user, &filter).await? {
        let (table, mut cells) = match row.bus_number {
            Some(bus_number) => (&mut buses, cells![row.route_name, bus_number]),
            None => (&mut routes, cells![row.route_name]),
        };
        cells.extend(cells![row.boarding_count, row.manual_count, row.student_count]);
        table.rows.push(cells);
    }
    build_xlsx(vec![routes, buses]).await
}

async fn list_boarding_totals(
    pool: &PgPool,
    user: &CurrentUser,
    filter: &ReportFilter,
) -> ApiResult<Vec<BoardingTotals>> {
    let scope = resolve_scope(pool, user, filter).await?;
    let query = sqlx::query_as!(
        BoardingTotals,
        r#"SELECT r.id AS "route_id!", r.name AS "route_name!", bus.id AS "bus_id?", bus.number AS "bus_number?",
                  CASE WHEN bus.id IS NULL THEN r.deleted_at ELSE bus.deleted_at END IS NOT NULL AS "is_deleted!",
                  boarding_count AS "boarding_count!", manual_count AS "manual_count!", student_count AS "student_count!"
           FROM (
               SELECT route_id, bus_id, sum(boarding_count)::bigint AS boarding_count,
                      sum(manual_count)::bigint AS manual_count, count(DISTINCT student_id) AS student_count
               FROM (
                   SELECT route_id, bus_id, student_id, count(*) AS boarding_count,
                          count(*) FILTER (WHERE manual) AS manual_count
                   FROM boardings b
                   WHERE tenant_id = $1 AND date BETWEEN $2 AND $3
                     AND ($4::uuid IS NULL OR date <@ (SELECT period FROM terms WHERE id = $4))
                     AND ($5::uuid IS NULL OR EXISTS (
                         SELECT FROM section_memberships m
                         WHERE m.student_id = b.student_id AND m.section_id = $5 AND m.period @> b.date
                     ))
                   GROUP BY route_id, bus_id, student_id
               ) riders
               GROUP BY route_id, ROLLUP (bus_id)
           ) t
           JOIN routes r ON r.id = t.route_id
           LEFT JOIN buses bus ON bus.id = t.bus_id
           ORDER BY r.name, r.id, bus.number NULLS FIRST, bus.id"#,
        user.tenant_id,
        scope.from,
        scope.to,
        filter.term_id,
        scope.section_id,
    );
    Ok(query.fetch_all(pool).await?)
}
