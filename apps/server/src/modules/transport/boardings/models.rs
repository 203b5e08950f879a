use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::modules::transport::bus_routes::models::Route;
use crate::values::{Instant, LocalDate};

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Boarding {
    pub id: Uuid,
    pub tenant_id: Uuid,
    pub bus_id: Uuid,
    pub bus_number: String,
    pub route_id: Uuid,
    pub route_name: String,
    pub student_id: Uuid,
    pub scanned_at: DateTime<Utc>,
    pub date: NaiveDate,
    /// Added by an admin and not scanned.
    pub manual: bool,
}

#[derive(Deserialize, ToSchema)]
pub struct Scan {
    pub code: String,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ManualBoarding {
    pub id: Option<Uuid>,
    pub bus_id: Uuid,
    pub student_id: Uuid,
    /// When the student boarded; the time of receipt by default.
    pub scanned_at: Option<Instant>,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct BoardingFilter {
    /// For admins. A student receives their own boardings.
    pub student_id: Option<Uuid>,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct RiderFilter {
    /// Today by default.
    #[param(inline)]
    pub date: Option<LocalDate>,
}

/// A student who is on the bus's route now, or who boarded the bus on the date.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Rider {
    pub student_id: Uuid,
    pub name: String,
    #[schema(required)]
    pub roll_number: Option<String>,
    /// The student's boardings of any bus on the date, earliest first.
    pub boardings: Vec<Boarding>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StudentTransport {
    /// Null for a student who is not assigned to a route.
    #[schema(required)]
    pub route: Option<Route>,
    /// Days with a boarding in the current month.
    pub month_day_count: i64,
}
