use super::*;

const THREE_DAYS: [(&str, &str); 3] =
    [("2027-01-04", "present"), ("2027-01-05", "late"), ("2027-01-06", "absent")];

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn overview_groups_by_section_and_course(pool: PgPool) {
    let (college, class) = create_class(pool).await;
    mark_dates(&college, &class, &THREE_DAYS).await;
    mark_dates(&college, &college.create_class("CS302").await, &[("2027-01-04", "present")]).await;

    let report = get_report(&college.admin, "attendance").await;

    assert_eq!(report["overall"]["percentage"], 75.0);
    let expected_courses = json!([["CS301", 66.7, true], ["CS302", 100.0, false]]);
    assert_eq!(
        select_fields(&report["courses"], &["code", "percentage", "isBelowMinimum"]),
        expected_courses
    );
    let expected_sections = json!([["CS301 section", 3], ["CS302 section", 1]]);
    assert_eq!(select_fields(&report["sections"], &["name", "sheetCount"]), expected_sections);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn date_filter_includes_both_bounds(pool: PgPool) {
    let (college, class) = create_class(pool).await;
    mark_dates(&college, &class, &THREE_DAYS).await;

    let report = get_report(&college.admin, "attendance?from=2027-01-05&to=2027-01-06").await;

    let expected_trend = json!([["2027-01-05", 100.0], ["2027-01-06", 0.0]]);
    assert_eq!(select_fields(&report["trend"], &["startsOn", "percentage"]), expected_trend);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn trend_over_more_than_two_weeks_is_weekly(pool: PgPool) {
    let (college, class) = create_class(pool).await;
    mark_dates(&college, &class, &[("2026-12-16", "present")]).await;
    mark_dates(&college, &class, &THREE_DAYS).await;

    let report = get_report(&college.admin, "attendance").await;

    assert_eq!(report["trendUnit"], "week");
    let expected_trend = json!([["2026-12-14", 1], ["2027-01-04", 3]]);
    assert_eq!(select_fields(&report["trend"], &["startsOn", "totalCount"]), expected_trend);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn past_term_is_reported_only_when_chosen(pool: PgPool) {
    let (college, class) = create_class(pool).await;
    mark_dates(&college, &class, &[("2026-12-01", "present")]).await;
    let term_id = move_to_past_term(&college, &class).await;

    let current = get_report(&college.admin, "attendance").await;
    let past = get_report(&college.admin, &format!("attendance?termId={term_id}")).await;

    assert_eq!(
        (&current["overall"]["percentage"], &past["overall"]["percentage"]),
        (&Value::Null, &json!(100.0))
    );
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn student_exactly_at_the_minimum_has_no_shortage(pool: PgPool) {
    let (college, class) = create_class(pool).await;
    mark_dates(&college, &class, &THREE_DAYS).await;
    mark_dates(&college, &class, &[("2027-01-07", "present")]).await;

    assert_eq!(get_report(&college.admin, "shortage").await["items"], json!([]));
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn shortage_counts_only_the_chosen_dates(pool: PgPool) {
    let (college, class) = create_class(pool).await;
    mark_dates(&college, &class, &THREE_DAYS).await;

    let report = get_report(&college.admin, "shortage?from=2027-01-05").await;

    let fields = ["name", "sectionName", "attendedCount", "totalCount", "percentage"];
    assert_eq!(select_fields(&report["items"], &fields), json!([["Asha Rao", "CS301 section", 1, 2, 50.0]]));
}

/// CS301's student is at 66.7% and CS302's at 0%.
async fn create_two_shortages(pool: PgPool) -> (College, Class) {
    let (college, class) = create_class(pool).await;
    mark_dates(&college, &class, &THREE_DAYS).await;
    mark_dates(&college, &college.create_class("CS302").await, &[("2027-01-04", "absent")]).await;
    (college, class)
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn shortage_counts_equal_those_of_the_home(pool: PgPool) {
    let (college, _) = create_two_shortages(pool).await;

    let report = get_report(&college.admin, "shortage?limit=1").await;

    let counts = json!({"studentCount": report["studentCount"], "courseCount": report["courseCount"]});
    assert_eq!(counts, college.admin.get("/home").await.get_body()["shortage"]);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn shortage_is_paged_from_the_lowest_percentage(pool: PgPool) {
    let (college, _) = create_two_shortages(pool).await;

    let first_page = get_report(&college.admin, "shortage?limit=1").await;
    let cursor = first_page["nextCursor"].as_str().unwrap();
    let last_page = get_report(&college.admin, &format!("shortage?limit=1&cursor={cursor}")).await;

    assert_eq!(first_page["items"][0]["courseCode"], "CS302");
    assert_eq!(
        (&last_page["items"][0]["courseCode"], &last_page["nextCursor"]),
        (&json!("CS301"), &Value::Null)
    );
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn shortage_is_filtered_by_section(pool: PgPool) {
    let (college, class) = create_two_shortages(pool).await;

    let report = get_report(&college.admin, &format!("shortage?sectionId={}", class.section_id)).await;

    assert_eq!(select_fields(&report["items"], &["courseCode"]), json!([["CS301"]]));
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn register_has_no_status_where_a_student_has_no_record(pool: PgPool) {
    let (college, class) = create_class(pool).await;
    mark_dates(&college, &class, &THREE_DAYS).await;
    let new_student = college.create_student("Bela Sen", class.section_id).await;
    mark_student(&college, &class, &new_student, "2027-01-05", "absent").await;

    let register = get_report(&class.faculty, &format!("register?courseId={}", class.course_id)).await;

    assert_eq!(register["dates"], json!(["2027-01-04", "2027-01-05", "2027-01-06"]));
    let expected_rows =
        json!([["Asha Rao", ["present", "late", "absent"]], ["Bela Sen", [null, "absent", null]]]);
    assert_eq!(select_fields(&register["students"], &["name", "statuses"]), expected_rows);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn register_of_a_lab_batch_includes_records_saved_under_the_lecture(pool: PgPool) {
    let (college, class) = create_class(pool).await;
    let batch_id = college.create_section("Lab 1").await;
    college.add_membership(&class.student, batch_id, false, "(,)").await;
    mark_dates(&college, &class, &THREE_DAYS).await;

    let path = format!("register?courseId={}&sectionId={batch_id}", class.course_id);
    let register = get_report(&class.faculty, &path).await;

    assert_eq!(select_fields(&register["students"], &["name", "totalCount"]), json!([["Asha Rao", 3]]));
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn register_requires_a_course(pool: PgPool) {
    let college = College::new(pool).await;

    college.admin.get("/reports/register").await.assert_problem(422, "validation_failed");
}
