use chrono::{DateTime, NaiveDate, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Boarding {
    pub id: Uuid,
    pub tenant_id: Uuid,
    pub bus_id: Uuid,
    pub route_id: Uuid,
    pub student_id: Uuid,
    pub scanned_at: DateTime<Utc>,
    pub date: NaiveDate,
    pub manual: bool,
}
