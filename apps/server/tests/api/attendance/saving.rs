use chrono::{DateTime, Utc};
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use super::{SHEET_PATH, Sheet, TODAY, create_lab_section};
use crate::support::{College, ResponseExt};

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn saved_sheet_reads_back_unchanged(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;
    let sheet = Sheet::new(&class, TODAY);

    let saved = sheet.save_statuses(&class.faculty, &[(class.student.id, "late")]).await;

    assert_eq!(saved["records"][0]["status"], "late");
    assert_eq!(saved["isMarked"], true);
    assert_eq!(saved, sheet.get_body(&class.faculty).await);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn faculty_can_save_until_the_end_of_the_seventh_day(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;
    college.app.clock.set_time("2027-01-18T23:59:59+05:30");

    class
        .faculty
        .put(SHEET_PATH, Sheet::new(&class, TODAY).build_input(&[(class.student.id, "absent")]))
        .await
        .assert_status_ok();
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn faculty_cannot_save_on_the_eighth_day(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;
    college.app.clock.set_time("2027-01-19T00:00:00+05:30");

    let response = class
        .faculty
        .put(SHEET_PATH, Sheet::new(&class, TODAY).build_input(&[(class.student.id, "absent")]))
        .await;

    response.assert_problem(422, "edit_window_closed");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn admin_can_save_after_the_edit_window(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;
    college.app.clock.set_time("2027-06-01T09:00:00+05:30");

    college
        .admin
        .put(SHEET_PATH, Sheet::new(&class, TODAY).build_input(&[(class.student.id, "absent")]))
        .await
        .assert_status_ok();
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn future_date_is_refused_for_an_admin(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;
    college.app.clock.set_time("2027-01-10T23:59:59+05:30");

    let response = college
        .admin
        .put(SHEET_PATH, Sheet::new(&class, TODAY).build_input(&[(class.student.id, "absent")]))
        .await;

    response.assert_problem(422, "future_date");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn today_follows_the_tenant_time_zone(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;
    college.app.clock.set_time("2027-01-10T18:30:00Z");

    class
        .faculty
        .put(SHEET_PATH, Sheet::new(&class, TODAY).build_input(&[(class.student.id, "absent")]))
        .await
        .assert_status_ok();
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn stale_version_conflicts(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;
    let sheet = Sheet::new(&class, TODAY);
    let first = sheet.save_statuses(&class.faculty, &[(class.student.id, "absent")]).await;
    sheet.save_statuses(&college.admin, &[(class.student.id, "late")]).await;
    let mut input = sheet.build_input(&[(class.student.id, "present")]);
    input["baseUpdatedAt"] = first["updatedAt"].clone();

    class.faculty.put(SHEET_PATH, input).await.assert_problem(409, "version_conflict");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn one_of_two_concurrent_first_saves_conflicts(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;
    let input = Sheet::new(&class, TODAY).build_input(&[(class.student.id, "absent")]);

    let (first, second) =
        tokio::join!(class.faculty.put(SHEET_PATH, input.clone()), college.admin.put(SHEET_PATH, input));

    let mut statuses = [first.status_code().as_u16(), second.status_code().as_u16()];
    statuses.sort_unstable();
    assert_eq!(statuses, [200, 409]);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn replay_returns_the_first_result(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;
    let input = Sheet::new(&class, TODAY).build_input(&[(class.student.id, "absent")]);
    let send_request = || class.faculty.put(SHEET_PATH, input.clone()).add_header("idempotency-key", "key");
    let first = send_request().await.get_body();

    assert_eq!(send_request().await.get_body(), first);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn record_from_another_sheet_conflicts_with_a_first_save(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;
    let lecture = Sheet::new(&class, TODAY);
    let lab = Sheet { section_id: create_lab_section(&college, &class).await, ..lecture };
    lecture.save_statuses(&class.faculty, &[(class.student.id, "absent")]).await;

    let response = class.faculty.put(SHEET_PATH, lab.build_input(&[(class.student.id, "present")])).await;

    response.assert_problem(409, "version_conflict");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn newer_record_is_accepted_only_when_it_matches_its_base(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;
    let lecture = Sheet::new(&class, TODAY);
    let lab = Sheet { section_id: create_lab_section(&college, &class).await, ..lecture };
    lecture.save_statuses(&class.faculty, &[(class.student.id, "absent")]).await;

    for (base_status, expected_status) in [("late", 409), ("absent", 200)] {
        let mut input = lab.build_input(&[(class.student.id, "present")]);
        input["records"][0]["base"] = json!({"status": base_status});
        assert_eq!(class.faculty.put(SHEET_PATH, input).await.status_code(), expected_status);
    }
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn student_outside_the_sheet_fails_the_whole_save(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;
    let outsider = college.create_user("student", "Omar Ali").await;
    let sheet = Sheet::new(&class, TODAY);
    let input = sheet.build_input(&[(class.student.id, "absent"), (outsider.id, "absent")]);

    class.faculty.put(SHEET_PATH, input).await.assert_problem(422, "validation_failed");

    assert_eq!(sheet.get_body(&class.faculty).await["updatedAt"], json!(null));
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn repeated_student_is_refused(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;
    let input =
        Sheet::new(&class, TODAY).build_input(&[(class.student.id, "absent"), (class.student.id, "late")]);

    class.faculty.put(SHEET_PATH, input).await.assert_problem(422, "validation_failed");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn section_outside_the_course_is_refused(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;
    let sheet = Sheet { section_id: college.create_section("Other").await, ..Sheet::new(&class, TODAY) };

    class.faculty.put(SHEET_PATH, sheet.build_input(&[])).await.assert_problem(422, "validation_failed");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn only_staff_of_the_course_can_read_or_save(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;
    let sheet = Sheet::new(&class, TODAY);

    for user in [&college.create_user("faculty", "Imran Khan").await, &class.student] {
        user.get(&sheet.get_path()).await.assert_problem(403, "forbidden");
        user.put(SHEET_PATH, sheet.build_input(&[])).await.assert_problem(403, "forbidden");
    }
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn ids_of_another_tenant_are_not_found(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;
    let foreign = college.app.create_college("HIT").await.create_class("CS301").await;
    let sheet = Sheet::new(&class, TODAY);

    for input in [
        Sheet { course_id: foreign.course_id, ..sheet }.build_input(&[]),
        Sheet { section_id: foreign.section_id, ..sheet }.build_input(&[]),
        sheet.build_input(&[(foreign.student.id, "absent")]),
    ] {
        college.admin.put(SHEET_PATH, input).await.assert_problem(404, "not_found");
    }
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn omitted_note_is_kept(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;
    let mut input = Sheet::new(&class, TODAY).build_input(&[(class.student.id, "absent")]);
    input["records"][0]["note"] = json!("Medical leave");
    class.faculty.put(SHEET_PATH, input).await.assert_status_ok();

    let saved = Sheet::new(&class, TODAY).save_statuses(&class.faculty, &[(class.student.id, "late")]).await;

    assert_eq!(saved["records"][0]["note"], "Medical leave");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn null_removes_a_note(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;
    let mut input = Sheet::new(&class, TODAY).build_input(&[(class.student.id, "absent")]);
    input["records"][0]["note"] = json!("Medical leave");
    input["baseUpdatedAt"] =
        class.faculty.put(SHEET_PATH, input.clone()).await.get_body()["updatedAt"].clone();
    input["records"][0]["note"] = json!(null);

    class.faculty.put(SHEET_PATH, input).await.assert_status_ok();

    assert_eq!(Sheet::new(&class, TODAY).get_body(&class.faculty).await["records"][0]["note"], json!(null));
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn only_a_change_of_a_saved_status_is_logged(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;
    let sheet = Sheet::new(&class, TODAY);
    sheet.save_statuses(&class.faculty, &[(class.student.id, "absent")]).await;
    sheet.save_statuses(&class.faculty, &[(class.student.id, "absent")]).await;

    sheet.save_statuses(&college.admin, &[(class.student.id, "late")]).await;

    let entries: Vec<(Uuid, DateTime<Utc>, String, String)> =
        sqlx::query_as("SELECT actor_id, changed_at, old_value, new_value FROM change_log")
            .fetch_all(&college.app.pool)
            .await
            .unwrap();
    let expected = (college.admin.id, college.app.state.clock.now(), "absent".to_owned(), "late".to_owned());
    assert_eq!(entries, [expected]);
}
