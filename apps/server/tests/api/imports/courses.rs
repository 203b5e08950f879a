use serde_json::json;
use sqlx::PgPool;

use super::{get_counts, import_file, list_error_cells};
use crate::support::{College, ResponseExt};

const COURSES: &str = "Code,Title,Faculty,Sections\nCS101,Programming,meera nair,\"CSE A, CSE B\"\n";

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn creates_a_course_with_its_faculty_and_sections(pool: PgPool) {
    let college = College::new(pool).await;
    let faculty = college.create_user("faculty", "Meera Nair").await;

    import_file(&college, "courses", COURSES).await;

    let course = &college.admin.get("/courses").await.get_items()[0];
    assert_eq!(course["facultyIds"], json!([faculty.id]));
    assert_eq!([&course["sections"][0]["name"], &course["sections"][1]["name"]], ["CSE A", "CSE B"]);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn repeating_an_import_changes_nothing(pool: PgPool) {
    let college = College::new(pool).await;
    college.create_user("faculty", "Meera Nair").await;
    import_file(&college, "courses", COURSES).await;

    assert_eq!(get_counts(&import_file(&college, "courses", COURSES).await), [0, 0, 1]);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn an_absent_column_keeps_the_courses_links(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS101").await;

    import_file(&college, "courses", "code,title\ncs101,Algorithms\n").await;

    let course = &college.admin.get("/courses").await.get_items()[0];
    assert_eq!([&course["title"], &course["sectionIds"]], [&json!("Algorithms"), &json!([class.section_id])]);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn refuses_a_teacher_who_is_not_faculty(pool: PgPool) {
    let college = College::new(pool).await;
    college.create_user("student", "Meera Nair").await;

    assert_eq!(list_error_cells(&import_file(&college, "courses", COURSES).await), [(2, "Faculty")]);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn refuses_to_remove_a_section_that_has_slots(pool: PgPool) {
    let college = College::new(pool).await;
    college.create_class("CS101").await;
    import_file(&college, "timetable", "code,day,start,end,room\nCS101,Mon,09:00,10:00,B1\n").await;

    let result = import_file(&college, "courses", "code,sections\nCS101,CSE B\n").await;

    assert_eq!(list_error_cells(&result), [(2, "sections")]);
}
