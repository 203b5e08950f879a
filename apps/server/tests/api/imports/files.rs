use std::io::{Cursor, Write};

use calamine::{Reader, Xlsx};
use rust_xlsxwriter::Workbook;
use sqlx::PgPool;
use zip::ZipWriter;
use zip::write::SimpleFileOptions;

use super::{list_error_cells, preview_file};
use crate::support::{College, ResponseExt};

const ROSTER: &str = "Name,Email,Roll number\nJosé Muñoz,jose@rvc.edu,101\nRenée Côté,renee@rvc.edu,102\n";

async fn assert_refused(college: &College, file: impl Into<Vec<u8>>, status: u16, code: &str) {
    college.admin.post_file("/imports/users", file.into()).await.assert_problem(status, code);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn reads_csv_as_spreadsheets_save_it(pool: PgPool) {
    let college = College::new(pool).await;
    let expected_result = preview_file(&college, "users", ROSTER).await;
    let variants: [Vec<u8>; 5] = [
        ROSTER.replace('é', "e\u{301}").into(),
        format!("\u{feff}{}", ROSTER.replace('\n', "\r\n")).into(),
        encoding_rs::WINDOWS_1252.encode(&ROSTER.replace(',', ";")).0.into(),
        format!("\u{feff}{}", ROSTER.replace(',', "\t")).encode_utf16().flat_map(u16::to_le_bytes).collect(),
        format!("{ROSTER},,\n\n").into(),
    ];

    for file in variants {
        assert_eq!(preview_file(&college, "users", file).await, expected_result);
    }
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn counts_title_rows_and_empty_rows_in_row_numbers(pool: PgPool) {
    let college = College::new(pool).await;
    let file = "First year intake\r\n\r\nNAME,EMAIL\r\nAsha,asha@rvc.edu\r\n\r\nBen,\r\n";

    assert_eq!(list_error_cells(&preview_file(&college, "users", file).await), [(6, "EMAIL")]);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn reads_a_filled_in_template_with_numeric_cells(pool: PgPool) {
    let college = College::new(pool).await;
    let template = college.admin.get("/imports/users/template").await;
    let headers =
        Xlsx::new(Cursor::new(template.as_bytes())).unwrap().worksheet_range("Users").unwrap().headers();
    let mut workbook = Workbook::new();
    let sheet = workbook.add_worksheet().write_row(0, 0, headers.unwrap()).unwrap();
    sheet.write_row(1, 0, ["José Muñoz", "jose@rvc.edu"]).unwrap().write(1, 3, 101).unwrap();

    let result = preview_file(&college, "users", workbook.save_to_buffer().unwrap()).await;

    assert_eq!(result["changes"][0], preview_file(&college, "users", ROSTER).await["changes"][0]);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn reads_a_sparse_worksheet(pool: PgPool) {
    let college = College::new(pool).await;
    let mut workbook = Workbook::new();
    let sheet = workbook.add_worksheet().write_row(0, 0, ["Name", "Email"]).unwrap();
    sheet.write(1_048_575, 0, "Asha").unwrap().write(1_048_575, 199, "note").unwrap();

    let result = preview_file(&college, "users", workbook.save_to_buffer().unwrap()).await;

    assert_eq!(list_error_cells(&result), [(1_048_576, "Email")]);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn refuses_a_file_that_is_not_a_table(pool: PgPool) {
    let college = College::new(pool).await;

    for file in [&b""[..], b"\x89PNG\r\n\x1a\n\0\0", b"PK\x03\x04damaged", b"Tom,tom@rvc.edu,hunter22\n"] {
        assert_refused(&college, file, 422, "invalid_file_format").await;
    }
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn refuses_an_unclosed_quote(pool: PgPool) {
    let college = College::new(pool).await;

    assert_refused(
        &college,
        "name,email,note\nA,a@rvc.edu,\"late\nB,b@rvc.edu,\n",
        422,
        "invalid_file_format",
    )
    .await;
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn refuses_more_than_10_mb(pool: PgPool) {
    let college = College::new(pool).await;

    assert_refused(&college, vec![b'a'; 10 * 1024 * 1024 + 1], 413, "file_too_large").await;
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn refuses_more_than_50000_rows(pool: PgPool) {
    let college = College::new(pool).await;
    let file = format!("name,email\n{}", "Asha,asha@rvc.edu\n".repeat(50_001));

    assert_refused(&college, file, 413, "file_too_large").await;
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn refuses_a_workbook_that_unpacks_to_more_than_50_mb(pool: PgPool) {
    let college = College::new(pool).await;
    let mut archive = ZipWriter::new(Cursor::new(Vec::new()));
    archive
        .start_file("xl/sharedStrings.xml", SimpleFileOptions::default().compression_level(Some(1)))
        .unwrap();
    archive.write_all(&vec![b' '; 50 * 1024 * 1024 + 1]).unwrap();

    assert_refused(&college, archive.finish().unwrap().into_inner(), 413, "file_too_large").await;
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn reads_whole_numbers_with_a_decimal_point_and_no_break_spaces(pool: PgPool) {
    let college = College::new(pool).await;
    let file = ROSTER.replace("101", "101.0").replace("José ", "José\u{a0}");

    assert_eq!(preview_file(&college, "users", file).await, preview_file(&college, "users", ROSTER).await);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn refuses_a_roll_number_in_exponent_notation(pool: PgPool) {
    let college = College::new(pool).await;

    let result = preview_file(&college, "users", ROSTER.replace("101", "2.02701E+11")).await;

    assert_eq!(list_error_cells(&result), [(2, "Roll number")]);
}
