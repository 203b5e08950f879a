use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

/// Tells a display's token from a user's access token.
pub const DISPLAY_TOKEN_PREFIX: &str = "display_";

/// Everything on the bus screen.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BusCode {
    pub code: String,
    /// Time until the next code, by the server's clock. This one is accepted for 30 seconds more.
    pub refresh_in_ms: i64,
    pub bus_number: String,
    pub route_name: String,
    /// Students who have boarded this bus today.
    pub boarded_count: i64,
}

/// A device left on a bus.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BusDisplay {
    pub id: Uuid,
    pub created_by_name: String,
    pub created_at: DateTime<Utc>,
    pub last_seen_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DisplayCredentials {
    pub id: Uuid,
    /// A bearer token for `GET /buses/{id}/qr` alone. It is returned only this once.
    pub display_token: String,
}
