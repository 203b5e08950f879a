use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::values::Code;

#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Bus {
    pub id: Uuid,
    pub tenant_id: Uuid,
    pub route_id: Uuid,
    pub route_name: String,
    pub number: String,
    pub updated_at: DateTime<Utc>,
}

/// Neither `Serialize` nor `Debug`, so that the secret cannot reach a response or a log.
pub struct SigningBus {
    pub route_id: Uuid,
    pub route_name: String,
    pub number: String,
    pub qr_secret: String,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewBus {
    pub id: Option<Uuid>,
    pub route_id: Uuid,
    pub number: Code,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BusChanges {
    pub base_updated_at: Option<DateTime<Utc>>,
    pub route_id: Option<Uuid>,
    pub number: Option<Code>,
}
