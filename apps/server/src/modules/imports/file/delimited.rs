use csv::{ReaderBuilder, StringRecord};
use csv_nose::{Quote, Sniffer, detect_encoding};
use encoding_rs::Encoding;

use super::{Sheet, build_format_error};
use crate::error::{ApiError, ApiResult, ErrorCode};

const SNIFFED_BYTES: usize = 16 * 1024;

pub fn read_sheet(bytes: &[u8]) -> ApiResult<Sheet> {
    let text = decode_text(bytes)?;
    let sample = &text.as_bytes()[..text.floor_char_boundary(SNIFFED_BYTES)];
    let metadata = Sniffer::new().quote(Quote::Some(b'"')).sniff_bytes(sample).map_err(build_format_error)?;
    let mut reader = ReaderBuilder::new()
        .delimiter(metadata.dialect.delimiter)
        .has_headers(false)
        .flexible(true)
        .from_reader(text.as_bytes());

    let mut sheet = Sheet { is_delimited: true, ..Sheet::default() };
    let mut cells = StringRecord::new();
    let (mut row_number, mut start_offset) = (0, 0);
    while reader.read_record(&mut cells).map_err(build_format_error)? {
        let end_offset = reader.position().byte() as usize;
        let source = &text.as_bytes()[start_offset..end_offset];
        start_offset = end_offset;
        // The reader skips empty lines, which a spreadsheet counts as rows.
        row_number += 1 + source.iter().take_while(|byte| **byte == b'\n').count();

        let ends_inside_quotes =
            cells.iter().next_back().is_some_and(|cell| cell.ends_with('\n')) && !source.ends_with(b"\"\n");
        if ends_inside_quotes {
            return Err(ApiError::new(
                ErrorCode::InvalidFileFormat,
                format!("Row {row_number} has a quotation mark that is never closed. Remove or close it."),
                format!("file ends inside a quoted cell of row {row_number}"),
            ));
        }
        sheet.add_row(row_number, cells.clone())?;
    }
    Ok(sheet)
}

/// Every line of the result ends with a single line feed.
fn decode_text(bytes: &[u8]) -> ApiResult<String> {
    let encoding_name = detect_encoding(bytes).name;
    let encoding = Encoding::for_label(encoding_name.as_bytes())
        .ok_or_else(|| build_format_error(format!("encoding {encoding_name} is unknown")))?;
    let (text, _, has_malformed_bytes) = encoding.decode(bytes);
    if has_malformed_bytes || text.contains('\0') {
        return Err(build_format_error(format!("the content is not {encoding_name} text")));
    }
    let text = text.replace("\r\n", "\n").replace('\r', "\n");
    Ok(if text.ends_with('\n') { text } else { text + "\n" })
}
