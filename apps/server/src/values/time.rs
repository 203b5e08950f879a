use std::fmt::{self, Display};
use std::ops::RangeInclusive;

use chrono::{DateTime, Datelike, NaiveDate, NaiveTime, SubsecRound, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

const SUPPORTED_YEARS: RangeInclusive<i32> = 2000..=2100;
const TIME_FORMAT: &str = "%H:%M";

/// A date in the tenant's time zone, in the years 2000 to 2100.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Deserialize, ToSchema)]
#[serde(try_from = "NaiveDate")]
pub struct LocalDate(pub NaiveDate);

impl TryFrom<NaiveDate> for LocalDate {
    type Error = String;

    fn try_from(date: NaiveDate) -> Result<Self, String> {
        check_year(date.year()).map(|()| Self(date))
    }
}

/// An RFC 3339 instant in the years 2000 to 2100.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, ToSchema)]
#[serde(try_from = "DateTime<Utc>")]
pub struct Instant(pub DateTime<Utc>);

impl TryFrom<DateTime<Utc>> for Instant {
    type Error = String;

    fn try_from(instant: DateTime<Utc>) -> Result<Self, String> {
        check_year(instant.year()).map(|()| Self(instant.trunc_subsecs(6)))
    }
}

fn check_year(year: i32) -> Result<(), String> {
    if SUPPORTED_YEARS.contains(&year) {
        return Ok(());
    }
    Err(format!("Choose a date from {} to {}.", SUPPORTED_YEARS.start(), SUPPORTED_YEARS.end()))
}

/// A time in the tenant's time zone, as `HH:mm`.
#[derive(
    Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Hash, Deserialize, Serialize, ToSchema, sqlx::Type,
)]
#[serde(try_from = "String", into = "String")]
#[schema(value_type = String, pattern = "^([01][0-9]|2[0-3]):[0-5][0-9]$")]
#[sqlx(transparent)]
pub struct TimeOfDay(pub NaiveTime);

impl TryFrom<String> for TimeOfDay {
    type Error = String;

    fn try_from(text: String) -> Result<Self, String> {
        NaiveTime::parse_from_str(&text, TIME_FORMAT)
            .map(Self)
            .map_err(|_| "Enter a time, like 09:30.".to_owned())
    }
}

impl From<NaiveTime> for TimeOfDay {
    fn from(time: NaiveTime) -> Self {
        Self(time)
    }
}

impl From<TimeOfDay> for String {
    fn from(time: TimeOfDay) -> Self {
        time.to_string()
    }
}

impl Display for TimeOfDay {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        self.0.format(TIME_FORMAT).fmt(formatter)
    }
}
