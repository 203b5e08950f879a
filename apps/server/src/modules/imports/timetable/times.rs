//! Days and times, as people write them in spreadsheets.

use chrono::NaiveTime;

use crate::modules::imports::row::{CellResult, quote_text, trim_zero_fraction};
use crate::values::TimeOfDay;

pub const DAY_NAMES: [&str; 7] =
    ["Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday", "Sunday"];

/// Accepts 1 (Monday) to 7, or at least the first two letters of a day's name.
pub fn parse_day(text: &str) -> CellResult<i32> {
    let prefix = trim_zero_fraction(text).trim_end_matches('.').to_lowercase();
    (1..)
        .zip(DAY_NAMES)
        .find(|(day, name)| {
            prefix == day.to_string() || (prefix.len() > 1 && name.to_lowercase().starts_with(&prefix))
        })
        .map(|(day, _)| day)
        .ok_or_else(|| format!("{} isn't a day. Enter a name, like Monday, or 1 to 7.", quote_text(text)))
}

pub fn parse_time(text: &str) -> CellResult<TimeOfDay> {
    convert_time(text)
        .map(TimeOfDay)
        .ok_or_else(|| format!("{} isn't a time. Enter one like 09:30 or 2:30 PM.", quote_text(text)))
}

fn convert_time(text: &str) -> Option<NaiveTime> {
    let text = text.to_lowercase().replace("a.m.", "am").replace("p.m.", "pm");
    let (clock_text, period_offset) = match (text.strip_suffix("am"), text.strip_suffix("pm")) {
        (Some(clock_text), _) => (clock_text, Some(0)),
        (_, Some(clock_text)) => (clock_text, Some(12)),
        _ => (text.as_str(), None),
    };
    // Minutes need both digits, because a spreadsheet stores the number 9.30 as 9.3.
    let (hour, minute) = match clock_text.trim().split([':', '.']).collect::<Vec<_>>()[..] {
        [hour] if period_offset.is_some() => (hour, "00"),
        [hour, minute] | [hour, minute, "00"] if minute.len() == 2 => (hour, minute),
        _ => return None,
    };
    let hour = match (hour.parse::<u32>().ok()?, period_offset) {
        (hour, None) => hour,
        (hour @ 1..=12, Some(offset)) => hour % 12 + offset,
        _ => return None,
    };
    NaiveTime::from_hms_opt(hour, minute.parse().ok()?, 0)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn parses_the_usual_time_formats() {
        for text in ["14:00", "14.00", "14:00:00", "2:00 PM", "2pm", "2:00:00 p.m."] {
            assert_eq!(parse_time(text).unwrap().to_string(), "14:00", "{text}");
        }
    }

    #[test]
    fn parses_12_pm_as_noon() {
        assert_eq!(parse_time("12:15 PM").unwrap().to_string(), "12:15");
    }

    #[test]
    fn rejects_ambiguous_and_impossible_times() {
        for text in ["9", "9.3", "0.375", "24:00", "13:00 PM", "09:60"] {
            assert!(parse_time(text).is_err(), "{text}");
        }
    }

    #[test]
    fn parses_day_names_abbreviations_and_numbers() {
        for text in ["Thursday", "THU", "Thurs.", "Th", "4"] {
            assert_eq!(parse_day(text), Ok(4), "{text}");
        }
    }
}
