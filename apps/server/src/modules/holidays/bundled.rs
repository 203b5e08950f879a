//! Public holidays from `data/holidays.tsv`, whose format `scripts/generate_holidays.py` describes.
//!
//! The file is part of the executable's read-only data. A lookup parses only the line that it needs.

use std::collections::BTreeMap;

use chrono::NaiveDate;
use serde::de::DeserializeOwned;

use super::models::HolidayArea;

static DATA: &str = include_str!("../../../data/holidays.tsv");

/// Holiday names by `MM-DD`. In a region's entry, `None` removes its country's holiday.
type HolidayEntry = BTreeMap<String, Option<String>>;

pub fn list_countries() -> Vec<HolidayArea> {
    list_areas("countries")
}

pub fn list_regions(country: &str) -> Vec<HolidayArea> {
    list_areas(&format!("regions/{country}"))
}

pub fn has_region(country: &str, region: &str) -> bool {
    list_regions(country).iter().any(|area| area.code == region)
}

/// Holiday names by date; empty for a country or year that the file does not cover.
pub fn list_holidays(country: &str, region: Option<&str>, year: i32) -> BTreeMap<NaiveDate, String> {
    let mut entry: HolidayEntry = read_entry(&format!("holidays/{country}/{year}"));
    if let Some(region) = region {
        entry.extend(read_entry::<HolidayEntry>(&format!("holidays/{country}/{region}/{year}")));
    }
    entry
        .into_iter()
        .filter_map(|(day, name)| {
            let date = format!("{year}-{day}").parse().expect("holidays.tsv holds valid dates");
            Some((date, name?))
        })
        .collect()
}

fn list_areas(key: &str) -> Vec<HolidayArea> {
    let mut areas: Vec<HolidayArea> = read_entry(key);
    areas.sort_by(|left, right| left.name.cmp(&right.name));
    areas
}

/// The file omits empty values, so a missing `key` yields the default.
fn read_entry<T: DeserializeOwned + Default>(key: &str) -> T {
    DATA.lines()
        .find_map(|line| line.strip_prefix(key)?.strip_prefix('\t'))
        .map(|json| serde_json::from_str(json).expect("holidays.tsv holds valid JSON"))
        .unwrap_or_default()
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn every_holiday_entry_holds_valid_dates() {
        for (key, json) in DATA.lines().filter_map(|line| line.strip_prefix("holidays/")?.split_once('\t')) {
            let year = key.rsplit('/').next().unwrap();
            let entry: HolidayEntry = serde_json::from_str(json).unwrap();

            assert!(entry.keys().all(|day| format!("{year}-{day}").parse::<NaiveDate>().is_ok()), "{key}");
        }
    }

    #[test]
    fn india_has_its_lunar_festivals_in_every_year() {
        for year in 2024..=2035 {
            let names = list_holidays("IN", None, year).into_values().collect::<Vec<_>>().join("; ");

            assert!(
                ["Diwali", "Holi", "Eid al-Fitr"].iter().all(|name| names.contains(name)),
                "{year}: {names}"
            );
        }
    }
}
