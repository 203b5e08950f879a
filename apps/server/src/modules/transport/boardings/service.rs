use sqlx::PgConnection;
use uuid::Uuid;

use super::models::{Boarding, ManualBoarding};
use super::repository;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::modules::auth::current_user::CurrentUser;
use crate::modules::transport::bus_routes::repository::require_students;
use crate::modules::transport::buses::repository::{find_signing_bus, get_bus};
use crate::modules::transport::code::{build_invalid_code_error, parse_code};

/// Checks the signature, then the window, then the route, then for a repeat.
pub async fn board_by_scan(
    connection: &mut PgConnection,
    user: &CurrentUser,
    code: &str,
) -> ApiResult<Boarding> {
    let code = parse_code(code)
        .ok_or_else(|| build_invalid_code_error("code is not of the form busId|window|hmac"))?;
    let bus = find_signing_bus(connection, user.tenant_id, code.bus_id)
        .await?
        .ok_or_else(|| build_invalid_code_error("the busId in code is not a bus of this tenant"))?;
    code.verify_code(&bus.qr_secret, user.now)?;
    if user.route_id != Some(bus.route_id) {
        let detail = format!("the caller is not assigned to routeId {}", bus.route_id);
        return Err(ApiError::new(ErrorCode::RouteMismatch, "You are not on this route.", detail));
    }

    let boarding = Boarding {
        id: Uuid::now_v7(),
        tenant_id: user.tenant_id,
        bus_id: code.bus_id,
        bus_number: bus.number,
        route_id: bus.route_id,
        route_name: bus.route_name,
        student_id: user.id,
        scanned_at: user.now,
        date: user.today,
        manual: false,
    };
    record_boarding(connection, boarding).await
}

pub async fn board_manually(
    connection: &mut PgConnection,
    user: &CurrentUser,
    request: &ManualBoarding,
) -> ApiResult<Boarding> {
    let bus = get_bus(connection, user.tenant_id, request.bus_id).await?;
    require_students(connection, user.tenant_id, &[request.student_id]).await?;
    if repository::find_student_route_id(connection, request.student_id).await? != Some(bus.route_id) {
        let detail = format!("studentId {} is not assigned to routeId {}", request.student_id, bus.route_id);
        return Err(ApiError::new(ErrorCode::RouteMismatch, "This student is not on this route.", detail));
    }
    let scanned_at = request.scanned_at.map_or(user.now, |instant| instant.0);
    let date = scanned_at.with_timezone(&user.time_zone).date_naive();
    if date > user.today {
        let detail = format!("scannedAt falls on {date}, after {}", user.today);
        return Err(ApiError::new(ErrorCode::FutureDate, "Choose today or an earlier day.", detail)
            .with_field("scannedAt"));
    }

    let boarding = Boarding {
        id: request.id.unwrap_or_else(Uuid::now_v7),
        tenant_id: user.tenant_id,
        bus_id: bus.id,
        bus_number: bus.number,
        route_id: bus.route_id,
        route_name: bus.route_name,
        student_id: request.student_id,
        // The admin's phone may run ahead of the server.
        scanned_at: scanned_at.min(user.now),
        date,
        manual: true,
    };
    record_boarding(connection, boarding).await
}

async fn record_boarding(connection: &mut PgConnection, boarding: Boarding) -> ApiResult<Boarding> {
    if repository::insert_boarding(connection, &boarding).await? {
        return Ok(boarding);
    }
    let existing = repository::get_repeated_boarding(connection, &boarding).await?;
    let detail = format!("boarding id {} is less than 10 minutes apart", existing.id);
    let mut error = ApiError::new(ErrorCode::AlreadyBoarded, "Already boarded.", detail);
    error.0.boarding = Some(existing);
    Err(error)
}
