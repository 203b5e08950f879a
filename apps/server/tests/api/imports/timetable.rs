use rust_xlsxwriter::{Format, Workbook};
use sqlx::PgPool;

use super::{get_counts, import_file, list_error_cells};
use crate::support::{College, ResponseExt};

const TIMETABLE: &str = "Course,Day,Start,End,Room\nCS101,Monday,9:00,10:00,B1\nMA101,Monday,9:00,10:00,B2\n";

async fn create_college_with_classes(pool: PgPool) -> College {
    let college = College::new(pool).await;
    college.create_class("CS101").await;
    college.create_class("MA101").await;
    college
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn repeating_an_import_changes_nothing(pool: PgPool) {
    let college = create_college_with_classes(pool).await;

    assert_eq!(get_counts(&import_file(&college, "timetable", TIMETABLE).await), [2, 0, 0]);
    assert_eq!(get_counts(&import_file(&college, "timetable", TIMETABLE).await), [0, 0, 2]);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn reports_both_rows_of_an_overlap_and_saves_nothing(pool: PgPool) {
    let college = create_college_with_classes(pool).await;

    let result = import_file(&college, "timetable", TIMETABLE.replace("B2", "b1")).await;

    assert_eq!(list_error_cells(&result), [(2, "Room"), (3, "Room")]);
    assert!(college.admin.get("/timetable").await.get_items().is_empty());
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn two_classes_can_swap_rooms(pool: PgPool) {
    let college = create_college_with_classes(pool).await;
    import_file(&college, "timetable", TIMETABLE).await;

    let result =
        import_file(&college, "timetable", "course,day,start,room\nCS101,1,09:00,B2\nMA101,1,09:00,B1\n")
            .await;

    assert_eq!(get_counts(&result), [0, 2, 0]);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn refuses_an_end_before_the_start(pool: PgPool) {
    let college = create_college_with_classes(pool).await;

    let result =
        import_file(&college, "timetable", "course,day,start,end,room\nCS101,1,11:00,10:00,B1\n").await;

    assert_eq!(list_error_cells(&result), [(2, "end")]);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn refuses_a_section_that_does_not_take_the_course(pool: PgPool) {
    let college = create_college_with_classes(pool).await;
    let file = "course,section,day,start,end,room\nCS101,MA101 section,1,09:00,10:00,B1\n";

    assert_eq!(list_error_cells(&import_file(&college, "timetable", file).await), [(2, "section")]);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn reads_the_time_cells_of_a_workbook(pool: PgPool) {
    let college = create_college_with_classes(pool).await;
    let time_format = Format::new().set_num_format("h:mm AM/PM");
    let mut workbook = Workbook::new();
    let sheet = workbook.add_worksheet().write_row(0, 0, ["Course", "Day", "Room", "Start", "End"]).unwrap();
    sheet.write_row(1, 0, ["CS101", "Tue", "B1"]).unwrap();
    sheet.write_row_with_format(1, 3, [0.388_888_888, 0.583_333_333], &time_format).unwrap();

    import_file(&college, "timetable", workbook.save_to_buffer().unwrap()).await;

    let slot = &college.admin.get("/timetable").await.get_items()[0];
    assert_eq!([&slot["start"], &slot["end"]], ["09:20", "14:00"]);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn changing_several_classes_gives_a_student_one_notice(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS101").await;
    let file = "course,day,start,end,room\nCS101,2,09:00,10:00,B1\nCS101,3,09:00,10:00,B1\n";
    import_file(&college, "timetable", file).await;

    import_file(&college, "timetable", file.replace("B1", "B2")).await;

    assert_eq!(college.list_notice_titles(&class.student).await, ["Timetable changed"]);
}
