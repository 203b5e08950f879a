use super::*;

const REPORTS: [&str; 7] =
    ["attendance", "boardings", "changes", "marks", "register", "shortage", "unmarked"];

fn list_report_paths(query: &str) -> Vec<String> {
    let build_paths = |name| [format!("/reports/{name}?{query}"), format!("/reports/{name}/export?{query}")];
    REPORTS.into_iter().flat_map(build_paths).collect()
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn admin_opens_every_report_of_an_unused_course(pool: PgPool) {
    let (college, class) = create_class(pool).await;

    for path in list_report_paths(&format!("courseId={}&sectionId={}", class.course_id, class.section_id)) {
        college.admin.get(&path).await.assert_status_ok();
    }
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn student_is_refused(pool: PgPool) {
    let (_, class) = create_class(pool).await;

    for path in list_report_paths(&format!("courseId={}", class.course_id)) {
        class.student.get(&path).await.assert_problem(403, "forbidden");
    }
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn faculty_are_refused_another_course(pool: PgPool) {
    let (college, class) = create_class(pool).await;
    let other_class = college.create_class("CS302").await;

    for path in list_report_paths(&format!("courseId={}", other_class.course_id)) {
        class.faculty.get(&path).await.assert_problem(403, "forbidden");
    }
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn faculty_see_only_their_own_courses(pool: PgPool) {
    let (college, class) = create_class(pool).await;
    let other_class = college.create_class("CS302").await;
    mark_dates(&college, &class, &[("2027-01-04", "present")]).await;
    mark_dates(&college, &other_class, &[("2027-01-04", "present")]).await;

    let report = get_report(&class.faculty, "attendance").await;

    assert_eq!(select_fields(&report["courses"], &["code"]), json!([["CS301"]]));
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn ids_of_another_tenant_are_not_found(pool: PgPool) {
    let (college, class) = create_class(pool).await;
    let term_id = move_to_past_term(&college, &class).await;
    let other_admin = college.app.create_college("HCI").await.admin;

    for (parameter, id) in [
        ("termId", term_id),
        ("sectionId", class.section_id),
        ("courseId", class.course_id),
        ("studentId", class.student.id),
    ] {
        other_admin.get(&format!("/reports/changes?{parameter}={id}")).await.assert_problem(404, "not_found");
    }
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn reversed_dates_are_refused(pool: PgPool) {
    let college = College::new(pool).await;

    let response = college.admin.get("/reports/attendance?from=2027-01-08&to=2027-01-04").await;

    response.assert_problem(422, "validation_failed");
}
