use serde_json::json;
use sqlx::PgPool;

use super::{Sheet, TODAY, create_lab_section, execute_sql, get_values, save_history};
use crate::support::{College, ResponseExt};

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn percentage_is_null_without_records(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;
    let items = class.student.get("/attendance/summary").await.get_items();

    assert_eq!(items[0]["totalCount"], 0);
    assert_eq!(items[0]["percentage"], json!(null));
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn student_without_courses_has_an_empty_summary(pool: PgPool) {
    let college = College::new(pool).await;
    let student = college.create_user("student", "Omar Ali").await;

    assert!(student.get("/attendance/summary").await.get_items().is_empty());
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn percentage_rounds_half_up(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;
    save_history(&college, &class, &[vec!["late"], vec!["absent"; 15]].concat()).await;

    assert_eq!(class.student.get("/attendance/summary").await.get_items()[0]["percentage"], 6.3);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn fourteen_of_twenty_needs_four_more(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;
    save_history(&college, &class, &[vec!["present"; 14], vec!["absent"; 6]].concat()).await;

    let items = class.student.get("/attendance/summary").await.get_items();

    assert_eq!(items[0]["isBelowMinimum"], true);
    assert_eq!(items[0]["classesToAttend"], 4);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn minimum_is_compared_with_the_exact_fraction(pool: PgPool) {
    let college = College::new(pool).await;
    let (percentage, is_below): (f64, bool) =
        sqlx::query_as("SELECT get_attendance_percentage(1874, 2499), is_below_minimum(1874, 2499, 75)")
            .fetch_one(&college.app.pool)
            .await
            .unwrap();

    assert_eq!((percentage, is_below), (75.0, true));
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn totals_follow_a_student_between_sections(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;
    save_history(&college, &class, &[vec!["present"; 8], vec!["absent"; 2]].concat()).await;
    let section_id = create_lab_section(&college, &class).await;
    let statement = "UPDATE section_memberships SET period = '(,2027-01-01)' WHERE section_id = $1";
    execute_sql(&college, statement, class.section_id).await;
    for date in ["2027-01-10", TODAY] {
        let sheet = Sheet { section_id, ..Sheet::new(&class, date) };
        sheet.save_statuses(&class.faculty, &[(class.student.id, "present")]).await;
    }

    let summary = class.student.get("/attendance/summary").await.get_body();

    assert_eq!(get_values(&summary["items"], "percentage"), json!([83.3]));
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn past_course_is_listed_but_left_out_of_the_overall_totals(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;
    save_history(&college, &class, &["present"]).await;
    let statement = "UPDATE section_memberships SET period = '(,2027-01-01)' WHERE student_id = $1";
    execute_sql(&college, statement, class.student.id).await;

    let summary = class.student.get("/attendance/summary").await.get_body();

    assert_eq!(get_values(&summary["items"], "isCurrent"), json!([false]));
    assert_eq!(summary["overall"]["totalCount"], 0);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn faculty_see_only_their_own_courses(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;
    let course_id = college.create_course("MA201", &[], &[class.section_id]).await;
    for sheet in [Sheet::new(&class, TODAY), Sheet { course_id, ..Sheet::new(&class, TODAY) }] {
        sheet.save_statuses(&college.admin, &[(class.student.id, "present")]).await;
    }

    for resource in ["summary", "records"] {
        let body = class
            .faculty
            .get(&format!("/attendance/{resource}?studentId={}", class.student.id))
            .await
            .get_body();
        assert_eq!(get_values(&body["items"], "courseId"), json!([class.course_id]));
    }
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn unrelated_users_cannot_see_a_student(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;
    let other_class = college.create_class("MA201").await;
    let foreign_admin = college.app.create_college("HIT").await.admin;

    for resource in ["summary", "records"] {
        let path = format!("/attendance/{resource}?studentId={}", class.student.id);
        other_class.student.get(&path).await.assert_problem(403, "forbidden");
        other_class.faculty.get(&path).await.assert_problem(403, "forbidden");
        foreign_admin.get(&path).await.assert_problem(404, "not_found");
    }
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn records_are_paged_newest_first(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;
    save_history(&college, &class, &["late", "absent", "present"]).await;
    let path = format!("/attendance/records?courseId={}&limit=2", class.course_id);
    let first_page = class.student.get(&path).await.get_body();

    let cursor = first_page["nextCursor"].as_str().unwrap();
    let second_page = class.student.get(&format!("{path}&cursor={cursor}")).await.get_body();

    assert_eq!(get_values(&first_page["items"], "status"), json!(["present", "absent"]));
    assert_eq!(get_values(&second_page["items"], "status"), json!(["late"]));
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn course_lists_marked_and_unmarked_sections(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;
    create_lab_section(&college, &class).await;
    save_history(&college, &class, &["present", "absent"]).await;

    let body = class.faculty.get(&format!("/courses/{}/attendance", class.course_id)).await.get_body();

    assert_eq!(get_values(&body["sections"], "percentage"), json!([50.0, null]));
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn course_lists_the_students_of_a_section(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;
    college.create_student("Omar Ali", class.section_id).await;
    save_history(&college, &class, &["present", "absent"]).await;

    let path = format!("/courses/{}/attendance/students?sectionId={}", class.course_id, class.section_id);
    let body = class.faculty.get(&path).await.get_body();

    assert_eq!(get_values(&body["items"], "percentage"), json!([50.0, null]));
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn course_lists_the_marked_dates_of_a_section(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;
    save_history(&college, &class, &["present", "absent"]).await;

    let path = format!("/courses/{}/attendance/dates?sectionId={}", class.course_id, class.section_id);
    let body = class.faculty.get(&path).await.get_body();

    assert_eq!(get_values(&body["items"], "date"), json!(["2026-12-02", "2026-12-01"]));
}
