//! Combines the bundled holidays with a tenant's corrections and closures. Date ranges are inclusive.

use std::collections::BTreeSet;

use chrono::{DateTime, Datelike, NaiveDate};
use sqlx::PgConnection;
use uuid::Uuid;

use super::models::{Holiday, HolidayCalendar, HolidayCorrection, HolidayType, PublicHoliday};
use super::repository::StoredCorrection;
use super::{bundled, repository};
use crate::error::{ApiError, ApiResult};

/// The distinct dates from `from` to `to` that are a holiday or part of a closure, in order.
pub async fn list_non_teaching_dates(
    connection: &mut PgConnection,
    tenant_id: Uuid,
    from: NaiveDate,
    to: NaiveDate,
) -> ApiResult<Vec<NaiveDate>> {
    let holidays = list_holidays(connection, tenant_id, from, to).await?;
    let mut dates: Vec<NaiveDate> = holidays.iter().map(|holiday| holiday.date).collect();
    dates.dedup();
    Ok(dates)
}

/// One item for each observed public holiday and each day of a closure, in date order.
pub async fn list_holidays(
    connection: &mut PgConnection,
    tenant_id: Uuid,
    from: NaiveDate,
    to: NaiveDate,
) -> ApiResult<Vec<Holiday>> {
    let calendar = get_calendar(connection, tenant_id, from, to).await?;
    let mut holidays = Vec::new();
    for holiday in calendar.public_holidays {
        if let Some(date) = holiday.date {
            holidays.push(Holiday { tenant_id, date, name: holiday.name, r#type: HolidayType::Public });
        }
    }
    for closure in calendar.closures {
        let last_date = closure.ends_on.min(to);
        for date in closure.starts_on.max(from).iter_days().take_while(|date| *date <= last_date) {
            holidays.push(Holiday {
                tenant_id,
                date,
                name: closure.name.clone(),
                r#type: HolidayType::Closure,
            });
        }
    }
    holidays.sort_by_key(|holiday| holiday.date);
    Ok(holidays)
}

/// A removed holiday is listed under its original date, so that it can be restored.
pub async fn get_calendar(
    connection: &mut PgConnection,
    tenant_id: Uuid,
    from: NaiveDate,
    to: NaiveDate,
) -> ApiResult<HolidayCalendar> {
    let location = repository::get_location(connection, tenant_id).await?;
    let corrections = repository::list_corrections(connection, tenant_id, from, to).await?;
    let closures = repository::list_closures(connection, tenant_id, from, to).await?;

    // A correction can move a holiday in from another year.
    let corrected_years = corrections.iter().map(|correction| correction.original_date.year());
    let years: BTreeSet<i32> = (from.year()..=to.year()).chain(corrected_years).collect();
    let public_holidays = years
        .into_iter()
        .flat_map(|year| bundled::list_holidays(&location.country, location.region.as_deref(), year))
        .map(|(date, name)| {
            let correction = corrections.iter().find(|correction| correction.original_date == date);
            build_public_holiday(date, name, correction)
        })
        .filter(|holiday| (from..=to).contains(&holiday.date.unwrap_or(holiday.original_date)))
        .collect();
    Ok(HolidayCalendar { public_holidays, closures })
}

pub async fn correct_holiday(
    connection: &mut PgConnection,
    tenant_id: Uuid,
    original_date: NaiveDate,
    correction: &HolidayCorrection,
) -> ApiResult<PublicHoliday> {
    let location = repository::get_location(connection, tenant_id).await?;
    let original_name =
        bundled::list_holidays(&location.country, location.region.as_deref(), original_date.year())
            .remove(&original_date)
            .ok_or_else(|| ApiError::not_found("originalDate", original_date))?;
    let stored = repository::upsert_correction(connection, tenant_id, original_date, correction).await?;
    Ok(build_public_holiday(original_date, original_name, Some(&stored)))
}

fn build_public_holiday(
    original_date: NaiveDate,
    original_name: String,
    correction: Option<&StoredCorrection>,
) -> PublicHoliday {
    let (date, name, updated_at) = match correction {
        Some(correction) => (correction.date, correction.name.clone(), correction.updated_at),
        None => (Some(original_date), original_name.clone(), DateTime::UNIX_EPOCH),
    };
    PublicHoliday { original_date, original_name, date, name, updated_at }
}
