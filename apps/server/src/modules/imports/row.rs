//! Reads the cells of one data row and collects their errors.

use super::file::SheetRow;
use super::layout::Layout;
use super::models::ImportField;

/// What a spreadsheet shows for a formula that failed.
const FORMULA_ERRORS: [&str; 7] = ["#N/A", "#REF!", "#VALUE!", "#NAME?", "#DIV/0!", "#NUM!", "#NULL!"];
const MAX_QUOTED_CHARACTERS: usize = 60;
const MAX_LIST_ITEMS: usize = 100;

/// The error is a sentence for users.
pub type CellResult<T> = Result<T, String>;

pub struct Row<'a> {
    pub number: usize,
    pub errors: Vec<(ImportField, String)>,
    /// Fields that this row requires and the file has no column for.
    pub absent_fields: Vec<ImportField>,
    source: &'a SheetRow,
    layout: &'a Layout,
}

impl<'a> Row<'a> {
    pub fn new(source: &'a SheetRow, layout: &'a Layout) -> Self {
        Self { number: source.number, errors: Vec::new(), absent_fields: Vec::new(), source, layout }
    }

    pub fn has_column(&self, field: ImportField) -> bool {
        self.layout.has_column(field)
    }

    /// `None` for an empty cell and for an absent column.
    pub fn get_text(&self, field: ImportField) -> Option<&'a str> {
        self.source.cells.get(self.layout.get_column_index(field)?).filter(|text| !text.is_empty())
    }

    /// `None` for an empty cell, and for an invalid one, whose error is recorded.
    pub fn parse_optional<T>(
        &mut self,
        field: ImportField,
        parse_text: impl FnOnce(&'a str) -> CellResult<T>,
    ) -> Option<T> {
        let text = self.get_text(field)?;
        if FORMULA_ERRORS.contains(&text) {
            self.add_error(field, format!("The formula in this cell gives {text}."));
            return None;
        }
        parse_text(text).map_err(|message| self.add_error(field, message)).ok()
    }

    pub fn parse_required<T>(
        &mut self,
        field: ImportField,
        parse_text: impl FnOnce(&'a str) -> CellResult<T>,
    ) -> Option<T> {
        self.require_value(field);
        self.parse_optional(field, parse_text)
    }

    pub fn require_value(&mut self, field: ImportField) {
        if !self.has_column(field) {
            self.absent_fields.push(field);
        } else if self.get_text(field).is_none() {
            let label = self.layout.get_label(field).to_lowercase();
            self.add_error(field, format!("Fill in the {label}. This cell is empty."));
        }
    }

    pub fn add_error(&mut self, field: ImportField, message: impl Into<String>) {
        self.errors.push((field, message.into()));
    }

    pub fn is_valid(&self) -> bool {
        self.errors.is_empty() && self.absent_fields.is_empty()
    }
}

/// Validates `text` as the forms' type `T` does.
pub fn parse_value<T: TryFrom<String, Error = String>>(text: &str) -> CellResult<T> {
    T::try_from(text.to_owned()).map_err(|message| format!("{} isn't valid. {message}", quote_text(text)))
}

/// Splits `text` at commas, semicolons and line breaks, unless `is_single_item` accepts all of it.
pub fn split_list(text: &str, is_single_item: impl FnOnce(&str) -> bool) -> CellResult<Vec<&str>> {
    if is_single_item(text) {
        return Ok(vec![text]);
    }
    let items: Vec<_> = text.split([',', ';', '\n']).map(str::trim).filter(|item| !item.is_empty()).collect();
    match items.len() {
        1..=MAX_LIST_ITEMS => Ok(items),
        _ => Err(format!("List 1 to {MAX_LIST_ITEMS} names, separated by commas.")),
    }
}

/// Data tools export the whole number 101 as "101.0".
pub fn trim_zero_fraction(text: &str) -> &str {
    match text.split_once('.') {
        Some((whole, "0" | "00")) if whole.bytes().all(|byte| byte.is_ascii_digit()) => whole,
        _ => text,
    }
}

pub fn quote_text(text: &str) -> String {
    match text.char_indices().nth(MAX_QUOTED_CHARACTERS) {
        Some((offset, _)) => format!("“{}…”", &text[..offset]),
        None => format!("“{text}”"),
    }
}
