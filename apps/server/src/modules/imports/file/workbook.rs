use std::io::{self, Cursor, Read};
use std::mem;

use calamine::{Data, Reader, SheetVisible, Xlsx};
use chrono::{NaiveTime, TimeDelta};
use csv::StringRecord;
use zip::ZipArchive;

use super::{Sheet, build_format_error, check_column_count};
use crate::error::{ApiError, ApiResult, ErrorCode};

const MAX_UNPACKED_BYTES: u64 = 50 * 1024 * 1024;
const MINUTES_PER_DAY: f64 = 24.0 * 60.0;

/// Reads the first visible worksheet cell by cell, so that its empty range takes no memory.
pub fn read_sheet(bytes: &[u8]) -> ApiResult<Sheet> {
    check_unpacked_size(bytes)?;
    let mut workbook = Xlsx::new(Cursor::new(bytes)).map_err(build_format_error)?;
    let worksheet = workbook.sheets_metadata().iter().find(|sheet| sheet.visible == SheetVisible::Visible);
    let name = worksheet.ok_or_else(|| build_format_error("no worksheet is visible"))?.name.clone();
    let mut reader = workbook.worksheet_cells_reader(&name).map_err(build_format_error)?;

    let mut sheet = Sheet::default();
    let (mut row_number, mut cells) = (1, StringRecord::new());
    // A shared string is stored once, but is copied for every cell that uses it.
    let mut text_bytes = 0;
    while let Some(cell) = reader.next_cell().map_err(build_format_error)? {
        let text = format_cell(cell.get_value().clone().into());
        if text.is_empty() {
            continue;
        }
        text_bytes += text.len() as u64;
        if text_bytes > MAX_UNPACKED_BYTES {
            return Err(build_unpacked_size_error());
        }
        let (row_index, column_index) = (cell.get_position().0 as usize, cell.get_position().1 as usize);
        check_column_count(column_index + 1)?;
        if row_index + 1 != row_number {
            sheet.add_row(row_number, mem::take(&mut cells))?;
            row_number = row_index + 1;
        }
        if column_index < cells.len() {
            return Err(build_format_error(format!("the cells of row {row_number} are out of order")));
        }
        cells.extend((cells.len()..column_index).map(|_| ""));
        cells.push_field(&text);
    }
    sheet.add_row(row_number, cells)?;
    Ok(sheet)
}

/// Counts the decompressed bytes, because the sizes that an archive declares can be false.
fn check_unpacked_size(bytes: &[u8]) -> ApiResult<()> {
    let mut archive = ZipArchive::new(Cursor::new(bytes)).map_err(build_format_error)?;
    let mut remaining_bytes = MAX_UNPACKED_BYTES;
    for index in 0..archive.len() {
        let entry = archive.by_index(index).map_err(build_format_error)?;
        let entry_bytes =
            io::copy(&mut entry.take(remaining_bytes + 1), &mut io::sink()).map_err(build_format_error)?;
        remaining_bytes = remaining_bytes.checked_sub(entry_bytes).ok_or_else(build_unpacked_size_error)?;
    }
    Ok(())
}

fn format_cell(value: Data) -> String {
    match value {
        // A time without a date is stored as a fraction of a day.
        Data::DateTime(time) if (0.0..1.0).contains(&time.as_f64()) => {
            let minutes = (time.as_f64() * MINUTES_PER_DAY).round() as i64;
            (NaiveTime::MIN + TimeDelta::minutes(minutes)).format("%H:%M").to_string()
        }
        Data::DateTime(date) => {
            let (year, month, day, ..) = date.to_ymd_hms_milli();
            format!("{year}-{month:02}-{day:02}")
        }
        other => other.to_string(),
    }
}

fn build_unpacked_size_error() -> ApiError {
    ApiError::new(
        ErrorCode::FileTooLarge,
        "This workbook holds more than 50 MB of data. Split it, or save the sheet as CSV.",
        format!("file unpacks to more than {MAX_UNPACKED_BYTES} bytes"),
    )
}
