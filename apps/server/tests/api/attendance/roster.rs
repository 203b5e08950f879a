use serde_json::json;
use sqlx::PgPool;

use super::{SHEET_PATH, Sheet, TODAY, create_lab_section, execute_sql, get_values};
use crate::support::{College, ResponseExt};

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn unsaved_sheet_defaults_to_present(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;
    let sheet = Sheet::new(&class, TODAY).get_body(&class.faculty).await;

    assert_eq!(sheet["updatedAt"], json!(null));
    assert_eq!(sheet["records"][0]["status"], "present");
    assert_eq!(sheet["records"][0]["isSaved"], false);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn students_are_in_natural_roll_number_order_then_by_name(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;
    for roll_number in ["10", "2", "1"] {
        let student = college.create_student(roll_number, class.section_id).await;
        execute_sql(&college, "UPDATE users SET roll_number = name WHERE id = $1", student.id).await;
    }
    college.create_student("Aarav Shah", class.section_id).await;

    let sheet = Sheet::new(&class, TODAY).get_body(&class.faculty).await;

    assert_eq!(get_values(&sheet["records"], "name"), json!(["1", "2", "10", "Aarav Shah", "Asha Rao"]));
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn members_are_those_of_the_sheet_date(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;
    let newcomer = college.create_user("student", "Omar Ali").await;
    college.add_membership(&newcomer, class.section_id, true, "[2027-01-11,)").await;

    let sheet = Sheet::new(&class, "2027-01-10").get_body(&class.faculty).await;

    assert_eq!(get_values(&sheet["records"], "name"), json!(["Asha Rao"]));
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn disabled_student_is_listed_only_where_recorded(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;
    let recorded_sheet = Sheet::new(&class, "2027-01-10");
    recorded_sheet.save_statuses(&class.faculty, &[(class.student.id, "absent")]).await;

    execute_sql(&college, "UPDATE users SET disabled = true WHERE id = $1", class.student.id).await;

    assert_eq!(recorded_sheet.get_body(&class.faculty).await["records"][0]["status"], "absent");
    assert_eq!(Sheet::new(&class, TODAY).get_body(&class.faculty).await["records"], json!([]));
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn record_shows_on_every_sheet_that_lists_its_student(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;
    let lecture = Sheet::new(&class, TODAY);
    let lab = Sheet { section_id: create_lab_section(&college, &class).await, ..lecture };
    let saved = lecture.save_statuses(&class.faculty, &[(class.student.id, "absent")]).await;

    let lab_sheet = lab.get_body(&class.faculty).await;

    assert_eq!(lab_sheet["records"][0]["status"], "absent");
    assert_eq!(lab_sheet["updatedAt"], saved["updatedAt"]);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn combined_sheet_lists_and_saves_each_student_once(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;
    let lab_id = create_lab_section(&college, &class).await;
    let lab_student = college.create_student("Omar Ali", lab_id).await;
    let sheet = Sheet::new(&class, TODAY);
    let mut input = sheet.build_input(&[(class.student.id, "late"), (lab_student.id, "absent")]);
    input["additionalSectionIds"] = json!([lab_id]);
    class.faculty.put(SHEET_PATH, input).await.assert_status_ok();

    let path = format!("{}&additionalSectionIds={lab_id},{lab_id}", sheet.get_path());
    let combined = class.faculty.get(&path).await.get_body();

    assert_eq!(get_values(&combined["records"], "status"), json!(["late", "absent"]));
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn later_cohort_is_not_on_the_sheets_of_an_ended_term(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;
    let term = json!({"name": "Winter", "startsOn": "2027-01-01", "endsOn": "2027-01-31"});
    let changes = json!({"termId": college.admin.post("/terms", term).await.get_id()});
    college.admin.patch(&format!("/courses/{}", class.course_id), changes).await.assert_status_ok();
    college.app.clock.set_time("2027-02-05T09:00:00+05:30");
    college.create_student("Daniel Okafor", class.section_id).await;

    let sheet = Sheet::new(&class, TODAY).get_body(&college.admin).await;

    assert_eq!(get_values(&sheet["records"], "name"), json!(["Asha Rao"]));
}
