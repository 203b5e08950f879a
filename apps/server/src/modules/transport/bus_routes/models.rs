use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::modules::transport::buses::models::Bus;
use crate::values::{IdList, Name, SearchText};

const MAX_STOP_COUNT: usize = 100;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Route {
    pub id: Uuid,
    pub tenant_id: Uuid,
    pub name: String,
    /// In travel order, numbered from 1.
    pub stops: Vec<Stop>,
    pub buses: Vec<Bus>,
    /// Enabled students assigned to the route.
    pub student_count: i64,
    pub updated_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
pub struct Stop {
    pub name: String,
    pub order: i32,
}

#[derive(Deserialize, ToSchema)]
pub struct NewStop {
    pub name: Name,
    pub order: i32,
}

/// Up to 100 stops, which are sorted by `order`.
#[derive(Deserialize, ToSchema)]
#[serde(try_from = "Vec<NewStop>")]
#[schema(value_type = Vec<NewStop>)]
pub struct StopList(pub Vec<String>);

impl TryFrom<Vec<NewStop>> for StopList {
    type Error = String;

    fn try_from(mut stops: Vec<NewStop>) -> Result<Self, String> {
        if stops.len() > MAX_STOP_COUNT {
            return Err(format!("A route can have up to {MAX_STOP_COUNT} stops."));
        }
        stops.sort_by_key(|stop| stop.order);
        Ok(Self(stops.iter().map(|stop| stop.name.to_string()).collect()))
    }
}

#[derive(Deserialize, ToSchema)]
pub struct NewRoute {
    pub id: Option<Uuid>,
    pub name: Name,
    pub stops: StopList,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RouteChanges {
    pub base_updated_at: Option<DateTime<Utc>>,
    pub name: Option<Name>,
    pub stops: Option<StopList>,
}

/// The listed students and today's members of the listed sections.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RiderSelection {
    #[serde(default)]
    pub student_ids: IdList,
    #[serde(default)]
    pub section_ids: IdList,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RiderAssignmentResult {
    /// Students who were not on this route before.
    pub assigned_count: u64,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct RouteFilter {
    /// Part of the name.
    #[param(inline)]
    pub search: Option<SearchText>,
}
