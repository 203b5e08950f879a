//! The workbooks that go with an import: its template, and the new users' setup codes.

use chrono_tz::Tz;

use super::models::ImportKind;
use crate::http::xlsx::{Table, cells};
use crate::modules::users::models::BulkSetupCodes;

/// The examples are on a second sheet, so that they cannot be imported by accident.
pub fn build_template_tables(kind: ImportKind) -> Vec<Table> {
    let name = match kind {
        ImportKind::Users => "Users",
        ImportKind::Courses => "Courses",
        ImportKind::Timetable => "Timetable",
    };
    let (header, guide_rows) = kind
        .get_fields()
        .iter()
        .filter_map(|definition| {
            let (example, note) = definition.guide?;
            Some((definition.label.into(), cells![definition.label, example, note]))
        })
        .unzip();
    vec![
        Table { name, header, rows: Vec::new() },
        Table { name: "Guide", header: cells!["Column", "Example", "Notes"], rows: guide_rows },
    ]
}

pub fn build_setup_code_table(codes: BulkSetupCodes, time_zone: Tz) -> Table {
    let expires_at = codes.expires_at.with_timezone(&time_zone).naive_local();
    let rows = codes.items.into_iter().map(|item| {
        cells![item.section_name, item.roll_number, item.name, item.email, item.setup_code, expires_at]
    });
    Table {
        name: "Setup codes",
        header: cells!["Section", "Roll number", "Name", "Email", "Setup code", "Valid until"],
        rows: rows.collect(),
    }
}
