use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::modules::courses::models::TermStatus;
use crate::values::{LocalDate, Name};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Term {
    pub id: Uuid,
    pub tenant_id: Uuid,
    pub name: String,
    pub starts_on: NaiveDate,
    /// The last day, inclusive.
    pub ends_on: NaiveDate,
    pub status: TermStatus,
    pub course_count: i64,
    pub updated_at: DateTime<Utc>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewTerm {
    pub id: Option<Uuid>,
    pub name: Name,
    pub starts_on: LocalDate,
    /// The last day, inclusive.
    pub ends_on: LocalDate,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TermChanges {
    pub base_updated_at: Option<DateTime<Utc>>,
    pub name: Option<Name>,
    pub starts_on: Option<LocalDate>,
    pub ends_on: Option<LocalDate>,
}

/// A term whose row is locked until the transaction ends.
pub struct LockedTerm {
    pub id: Uuid,
    pub name: String,
    pub starts_on: NaiveDate,
    pub ends_on: NaiveDate,
    pub updated_at: DateTime<Utc>,
}
