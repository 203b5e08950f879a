//! Tables as XLSX downloads.

use axum::http::header::{CACHE_CONTROL, CONTENT_TYPE};
use axum::response::{IntoResponse, Response};
use chrono::{NaiveDate, NaiveDateTime};
use rust_decimal::Decimal;
use rust_xlsxwriter::{Format, Workbook, Worksheet, XlsxError};
use utoipa::ToSchema;

use crate::error::{ApiError, ApiResult};

pub const XLSX_CONTENT_TYPE: &str = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";
const MAX_COLUMN_WIDTH_PIXELS: u32 = 400;

/// There is no formula variant: text is stored as text, whatever it starts with.
pub enum Cell {
    Empty,
    Text(String),
    Number(f64),
    Date(NaiveDate),
    DateTime(NaiveDateTime),
}

macro_rules! define_cell_conversions {
    ($($source:ty => $convert:expr),+ $(,)?) => {
        $(impl From<$source> for Cell {
            fn from(value: $source) -> Self {
                $convert(value)
            }
        })+
    };
}

define_cell_conversions! {
    String => Cell::Text,
    &str => |text: &str| Cell::Text(text.to_owned()),
    f64 => Cell::Number,
    i32 => |number| Cell::Number(f64::from(number)),
    i64 => |number| Cell::Number(number as f64),
    Decimal => |number| Cell::from(f64::try_from(number).ok()),
    NaiveDate => Cell::Date,
    NaiveDateTime => Cell::DateTime,
}

impl<T: Into<Cell>> From<Option<T>> for Cell {
    fn from(value: Option<T>) -> Self {
        value.map_or(Cell::Empty, Into::into)
    }
}

/// Builds a `Vec<Cell>` from values of different types.
macro_rules! cells {
    ($($value:expr),* $(,)?) => { vec![$($crate::http::xlsx::Cell::from($value)),*] };
}
pub(crate) use cells;

/// One worksheet.
pub struct Table {
    pub name: &'static str,
    pub header: Vec<Cell>,
    pub rows: Vec<Vec<Cell>>,
}

/// An XLSX workbook.
#[derive(ToSchema)]
#[schema(value_type = String, format = Binary)]
pub struct XlsxFile(Vec<u8>);

impl IntoResponse for XlsxFile {
    fn into_response(self) -> Response {
        ([(CONTENT_TYPE, XLSX_CONTENT_TYPE), (CACHE_CONTROL, "no-store")], self.0).into_response()
    }
}

/// Writes the workbook on a blocking thread, since a large one takes hundreds of milliseconds.
pub async fn build_xlsx(tables: Vec<Table>) -> ApiResult<XlsxFile> {
    tokio::task::spawn_blocking(move || write_workbook(tables))
        .await
        .map_err(ApiError::internal_error)?
        .map(XlsxFile)
        .map_err(ApiError::internal_error)
}

fn write_workbook(tables: Vec<Table>) -> Result<Vec<u8>, XlsxError> {
    let (header_format, body_format) = (Format::new().set_bold(), Format::new());
    let mut workbook = Workbook::new();
    for table in tables {
        let sheet = workbook.add_worksheet().set_name(table.name)?;
        write_row(sheet, 0, table.header, &header_format)?;
        for (row_index, row) in (1..).zip(table.rows) {
            write_row(sheet, row_index, row, &body_format)?;
        }
        sheet.set_freeze_panes(1, 0)?.set_autofit_max_width(MAX_COLUMN_WIDTH_PIXELS).autofit();
    }
    workbook.save_to_buffer()
}

fn write_row(sheet: &mut Worksheet, row: u32, cells: Vec<Cell>, format: &Format) -> Result<(), XlsxError> {
    let derive_format = |number_format: &str| format.clone().set_num_format(number_format);
    for (column, cell) in (0..).zip(cells) {
        match cell {
            Cell::Empty => continue,
            Cell::Text(text) => sheet.write_string_with_format(row, column, text, format)?,
            Cell::Number(number) => sheet.write_number_with_format(row, column, number, format)?,
            Cell::Date(date) => {
                sheet.write_datetime_with_format(row, column, date, &derive_format("yyyy-mm-dd"))?
            }
            Cell::DateTime(time) => {
                sheet.write_datetime_with_format(row, column, time, &derive_format("yyyy-mm-dd hh:mm"))?
            }
        };
    }
    Ok(())
}
