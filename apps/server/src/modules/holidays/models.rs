use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::values::{Code, LocalDate, Name, Title};

/// A date without teaching. One date can have several.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Holiday {
    pub tenant_id: Uuid,
    pub date: NaiveDate,
    pub name: String,
    pub r#type: HolidayType,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum HolidayType {
    Public,
    Closure,
}

/// A country, or a region of one.
#[derive(Deserialize, Serialize, ToSchema)]
pub struct HolidayArea {
    pub code: String,
    pub name: String,
}

#[derive(Serialize, ToSchema)]
pub struct HolidayVersion {
    /// Opaque. It changes with the tenant's country, region, closures and corrections.
    pub version: String,
}

/// The editable records behind a list of holidays.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct HolidayCalendar {
    pub public_holidays: Vec<PublicHoliday>,
    pub closures: Vec<Closure>,
}

/// A bundled holiday with the tenant's correction applied.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PublicHoliday {
    /// The date in the bundled data, which identifies the holiday.
    pub original_date: NaiveDate,
    pub original_name: String,
    /// Null if the tenant does not observe it.
    #[schema(required)]
    pub date: Option<NaiveDate>,
    pub name: String,
    /// The Unix epoch until the first correction.
    pub updated_at: DateTime<Utc>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct HolidayCorrection {
    pub base_updated_at: Option<DateTime<Utc>>,
    /// Null removes the holiday.
    #[serde(deserialize_with = "Option::deserialize")]
    #[schema(required)]
    pub date: Option<LocalDate>,
    pub name: Title,
}

/// Dates on which the institution is closed.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Closure {
    pub id: Uuid,
    pub tenant_id: Uuid,
    pub name: String,
    pub starts_on: NaiveDate,
    /// The last day, inclusive.
    pub ends_on: NaiveDate,
    pub updated_at: DateTime<Utc>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewClosure {
    pub id: Option<Uuid>,
    pub name: Name,
    pub starts_on: LocalDate,
    /// The last day, inclusive. A closure lasts up to 366 days.
    pub ends_on: LocalDate,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ClosureChanges {
    pub base_updated_at: Option<DateTime<Utc>>,
    pub name: Option<Name>,
    pub starts_on: Option<LocalDate>,
    pub ends_on: Option<LocalDate>,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct HolidayYearQuery {
    /// The current year by default.
    #[param(minimum = 2000, maximum = 2100)]
    pub year: Option<i32>,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct HolidayRegionQuery {
    /// An ISO 3166-1 alpha-2 code.
    #[param(inline)]
    pub country: Code,
}
