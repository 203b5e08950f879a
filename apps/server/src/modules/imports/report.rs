//! Collects the outcome of every row.

use std::collections::BTreeSet;

use super::file::Sheet;
use super::layout::Layout;
use super::models::{
    ImportAction, ImportChange, ImportField, ImportResult, ImportRowError, ImportSection, UnresolvedField,
};
use super::row::Row;
use crate::error::{ApiError, ApiResult};

const MAX_LISTED_ERRORS: usize = 1000;
const MAX_LISTED_CHANGES: usize = 20;

/// A record as the preview shows it: pairs of label and text.
pub type LabelledValues = Vec<(&'static str, String)>;

pub struct Report<'a> {
    pub new_sections: Vec<ImportSection>,
    layout: &'a Layout,
    row_count: usize,
    errors: Vec<ImportRowError>,
    refused_rows: BTreeSet<usize>,
    unresolved_fields: BTreeSet<ImportField>,
    changes: Vec<ImportChange>,
}

impl<'a> Report<'a> {
    /// Starts with the errors that do not depend on the kind of import.
    pub fn new(sheet: &Sheet, layout: &'a Layout) -> Self {
        let mut report = Self {
            new_sections: Vec::new(),
            layout,
            row_count: sheet.rows.len(),
            errors: Vec::new(),
            refused_rows: BTreeSet::new(),
            unresolved_fields: BTreeSet::new(),
            changes: Vec::new(),
        };
        for &field in &layout.ambiguous_fields {
            report.add_unresolved_field(field, "Several columns have this heading. Choose the one to use.");
        }
        for row in sheet.rows.iter().filter(|_| sheet.is_delimited) {
            if row.cells.iter().skip(layout.count_columns()).any(|cell| !cell.is_empty()) {
                let message = "This row has more cells than headings. Put quotes around text with a comma.";
                report.add_column_error(
                    row.number,
                    format!("Column {}", layout.count_columns() + 1),
                    message,
                );
            }
        }
        report
    }

    pub fn add_row_errors(&mut self, row: Row) {
        for field in row.absent_fields {
            self.refused_rows.insert(row.number);
            let label = self.layout.get_label(field).to_lowercase();
            self.add_unresolved_field(field, &format!("No column was recognised as the {label}."));
        }
        for (field, message) in row.errors {
            self.add_error(row.number, field, &message);
        }
    }

    /// Records a broken business rule against the row. Any other failure ends the import.
    pub fn add_rule_error(
        &mut self,
        row: usize,
        default_field: ImportField,
        error: ApiError,
    ) -> ApiResult<()> {
        if error.0.code.get_status().is_server_error() {
            return Err(error);
        }
        let field = match error.0.field_errors.keys().next().map(String::as_str) {
            Some("facultyId" | "facultyIds") => ImportField::Faculty,
            Some("sectionId" | "sectionIds") => ImportField::Section,
            Some("room") => ImportField::Room,
            _ => default_field,
        };
        self.add_error(row, field, &error.0.title);
        Ok(())
    }

    fn add_error(&mut self, row: usize, field: ImportField, message: &str) {
        self.add_column_error(row, self.layout.get_header(field).to_owned(), message);
    }

    fn add_column_error(&mut self, row: usize, column: String, message: &str) {
        self.refused_rows.insert(row);
        self.errors.push(ImportRowError { row, column, message: message.to_owned() });
    }

    fn add_unresolved_field(&mut self, field: ImportField, message: &str) {
        if self.unresolved_fields.insert(field) {
            let column = self.layout.get_label(field).to_owned();
            self.errors.push(ImportRowError {
                row: self.layout.header_row_number,
                column,
                message: message.to_owned(),
            });
        }
    }

    /// `previous` is `None` for a new record. The first of `values` is the record's title.
    pub fn add_change(&mut self, row: usize, previous: Option<LabelledValues>, values: LabelledValues) {
        let title = values[0].1.clone();
        let (action, details) = match previous {
            None => {
                let texts = values.into_iter().skip(1).map(|(_, text)| text);
                (ImportAction::Create, texts.filter(|text| !text.is_empty()).collect())
            }
            Some(previous) => (ImportAction::Update, list_differences(&previous, &values)),
        };
        self.changes.push(ImportChange { row, action, title, details });
    }

    /// A row with neither an error nor a change counts as unchanged.
    pub fn build_result(mut self, is_dry_run: bool) -> ImportResult {
        self.changes.retain(|change| !self.refused_rows.contains(&change.row));
        let unchanged_count = self.row_count - self.refused_rows.len() - self.changes.len();
        let saved = !is_dry_run && self.errors.is_empty();
        if !is_dry_run && !saved {
            self.changes.clear();
            self.new_sections.clear();
        }
        let (creations, updates): (Vec<_>, Vec<_>) =
            self.changes.into_iter().partition(|change| change.action == ImportAction::Create);
        let error_count = self.errors.len();
        self.errors.sort_by_key(|error| error.row);
        self.errors.truncate(MAX_LISTED_ERRORS);
        let label_field = |field| UnresolvedField { field, label: self.layout.get_label(field) };

        ImportResult {
            saved,
            created_count: creations.len(),
            updated_count: updates.len(),
            unchanged_count,
            refused_count: self.refused_rows.len(),
            error_count,
            row_errors: self.errors,
            recognised_columns: self.layout.list_recognised_columns(),
            ignored_columns: self.layout.list_ignored_columns(),
            unresolved_fields: self.unresolved_fields.into_iter().map(label_field).collect(),
            new_sections: self.new_sections,
            changes: [creations, updates]
                .into_iter()
                .flat_map(|changes| changes.into_iter().take(MAX_LISTED_CHANGES))
                .collect(),
        }
    }
}

/// Describes each value that differs, such as "Room: B-101 → B-204".
fn list_differences(previous: &LabelledValues, values: &LabelledValues) -> Vec<String> {
    let format_text = |text: &str| if text.is_empty() { "none".to_owned() } else { text.to_owned() };
    let pairs = previous.iter().zip(values).filter(|(before, after)| before != after);
    pairs
        .map(|((label, before), (_, after))| {
            format!("{label}: {} → {}", format_text(before), format_text(after))
        })
        .collect()
}
