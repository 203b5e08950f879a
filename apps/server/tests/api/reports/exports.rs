use std::io::Cursor;

use calamine::{Data, DataType, Reader, Xlsx};
use chrono::NaiveDate;

use super::*;

async fn download_workbook(user: &TestUser, path: &str) -> Xlsx<Cursor<Vec<u8>>> {
    let response = user.get(path).await;
    response.assert_status_ok();
    Xlsx::new(Cursor::new(response.as_bytes().to_vec())).unwrap()
}

async fn download_rows(user: &TestUser, path: &str) -> Vec<Vec<Data>> {
    let range = download_workbook(user, path).await.worksheet_range_at(0).unwrap().unwrap();
    range.rows().map(<[Data]>::to_vec).collect()
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn student_name_stays_text(pool: PgPool) {
    let (college, class) = create_class(pool).await;
    let names = ["<r>a&b</r>", "=1+1", "007", "_x0041_"];
    for name in names {
        let student = college.create_student(name, class.section_id).await;
        mark_student(&college, &class, &student, "2027-01-04", "absent").await;
    }

    let mut workbook = download_workbook(&college.admin, "/reports/shortage/export").await;

    let range = workbook.worksheet_range("Below the minimum").unwrap();
    for name in names {
        assert!(
            range.rows().any(|row| row[0] == Data::String(name.to_owned())),
            "{name} is not in {range:?}"
        );
    }
    assert!(workbook.worksheet_formula("Below the minimum").unwrap().is_empty());
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn register_has_a_date_column_for_each_class(pool: PgPool) {
    let (college, class) = create_class(pool).await;
    mark_dates(&college, &class, &[("2027-01-04", "late"), ("2027-01-05", "absent")]).await;

    let rows =
        download_rows(&class.faculty, &format!("/reports/register/export?courseId={}", class.course_id))
            .await;

    assert_eq!(rows[0][5].as_date(), NaiveDate::from_ymd_opt(2027, 1, 4));
    assert_eq!(rows[1][4..], [Data::Float(50.0), Data::String("L".into()), Data::String("A".into())]);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn marks_table_holds_marks_as_numbers(pool: PgPool) {
    let (_, class) = create_class(pool).await;
    grade_submission(&class, 7.5).await;

    let rows = download_rows(&class.faculty, &format!("/courses/{}/marks/export", class.course_id)).await;

    assert_eq!(
        (&rows[0][5], &rows[1][5]),
        (&Data::String("Paging exercises (10)".into()), &Data::Float(7.5))
    );
}
