use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::values::{Name, SearchText};

/// A group of students who attend class together: a class, an elective or a lab batch.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Section {
    pub id: Uuid,
    pub tenant_id: Uuid,
    pub name: String,
    pub year: i32,
    /// Enabled students who are members today.
    pub student_count: i64,
    pub updated_at: DateTime<Utc>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewSection {
    pub id: Option<Uuid>,
    pub name: Name,
    #[schema(minimum = 1, maximum = 9999)]
    pub year: i32,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SectionChanges {
    pub base_updated_at: Option<DateTime<Utc>>,
    pub name: Option<Name>,
    #[schema(minimum = 1, maximum = 9999)]
    pub year: Option<i32>,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct SectionFilter {
    /// Part of the name.
    #[param(inline)]
    pub search: Option<SearchText>,
}
