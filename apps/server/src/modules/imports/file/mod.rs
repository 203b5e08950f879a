//! Turns an uploaded CSV or XLSX file into rows of text.

mod delimited;
mod workbook;

use std::fmt::Display;

use csv::StringRecord;
use unicode_normalization::UnicodeNormalization;

use crate::error::{ApiError, ApiResult, ErrorCode};

pub const MAX_FILE_BYTES: usize = 10 * 1024 * 1024;
pub const MAX_DATA_ROWS: usize = 50_000;
/// The header is among this many leading rows that are not empty.
pub const MAX_HEADER_ROWS: usize = 20;
const MAX_COLUMNS: usize = 200;
const ZIP_SIGNATURE: &[u8] = b"PK\x03\x04";

/// The rows that are not empty.
#[derive(Default)]
pub struct Sheet {
    pub rows: Vec<SheetRow>,
    /// True for CSV, where an unquoted delimiter shifts the rest of its row.
    pub is_delimited: bool,
}

pub struct SheetRow {
    /// One-based, as a spreadsheet shows it.
    pub number: usize,
    pub cells: StringRecord,
}

impl Sheet {
    fn add_row(&mut self, number: usize, cells: StringRecord) -> ApiResult<()> {
        let Some(trailing_empty_count) = cells.iter().rev().position(|cell| !cell.trim().is_empty()) else {
            return Ok(());
        };
        check_column_count(cells.len() - trailing_empty_count)?;
        if self.rows.len() == MAX_HEADER_ROWS + MAX_DATA_ROWS {
            return Err(build_row_count_error());
        }
        self.rows
            .push(SheetRow { number, cells: cells.iter().take(MAX_COLUMNS).map(normalize_cell).collect() });
        Ok(())
    }
}

pub fn read_sheet(bytes: &[u8]) -> ApiResult<Sheet> {
    if bytes.starts_with(ZIP_SIGNATURE) { workbook::read_sheet(bytes) } else { delimited::read_sheet(bytes) }
}

/// Decomposed accents and no-break spaces look like typed text, but would not match it.
fn normalize_cell(cell: &str) -> String {
    cell.trim().replace('\u{a0}', " ").nfc().collect()
}

fn check_column_count(column_count: usize) -> ApiResult<()> {
    if column_count <= MAX_COLUMNS {
        return Ok(());
    }
    Err(ApiError::new(
        ErrorCode::FileTooLarge,
        "This file has more than 200 columns. Delete those that you don't need.",
        format!("file has a value in column {column_count}; the limit is {MAX_COLUMNS}"),
    ))
}

pub fn build_file_size_error() -> ApiError {
    ApiError::new(
        ErrorCode::FileTooLarge,
        "This file is larger than 10 MB. Split it into smaller files.",
        format!("file exceeds {MAX_FILE_BYTES} bytes"),
    )
}

pub fn build_row_count_error() -> ApiError {
    ApiError::new(
        ErrorCode::FileTooLarge,
        "This file has more than 50,000 rows. Split it into smaller files.",
        format!("file exceeds {MAX_DATA_ROWS} data rows"),
    )
}

fn build_format_error(cause: impl Display) -> ApiError {
    ApiError::new(
        ErrorCode::InvalidFileFormat,
        "This file can't be read. Save it as CSV or Excel (.xlsx), without a password.",
        format!("file is not valid CSV or XLSX: {cause}"),
    )
}
