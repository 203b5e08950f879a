use semestra_server::modules::holidays::service::list_non_teaching_dates;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{College, ResponseExt};

const DIWALI_PATH: &str = "/holidays/corrections/2027-10-29";

async fn list_dates(college: &College, year: i32, name: &str) -> Vec<Value> {
    let holidays = college.admin.get(&format!("/holidays?year={year}")).await.get_items();
    let matches = holidays.iter().filter(|holiday| holiday["name"].as_str().unwrap().contains(name));
    matches.map(|holiday| holiday["date"].clone()).collect()
}

async fn create_closure(college: &College, starts_on: &str, ends_on: &str) -> String {
    let body = json!({"name": "Winter break", "startsOn": starts_on, "endsOn": ends_on});
    format!("/closures/{}", college.admin.post("/closures", body).await.get_id())
}

async fn set_region(college: &College, region: &str) {
    sqlx::query("UPDATE tenants SET region = $1").bind(region).execute(&college.app.pool).await.unwrap();
}

async fn get_version(college: &College) -> Value {
    college.admin.get("/holidays/version").await.get_body()
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn student_gets_the_holidays_of_the_tenants_country(pool: PgPool) {
    let college = College::new(pool).await;
    let student = college.create_user("student", "Asha Rao").await;

    let holidays = student.get("/holidays?year=2027").await.get_items();

    let expected =
        json!({"tenantId": college.id, "date": "2027-01-26", "name": "Republic Day", "type": "public"});
    assert_eq!(holidays[0], expected);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn region_adds_its_own_holidays(pool: PgPool) {
    let college = College::new(pool).await;
    assert!(list_dates(&college, 2027, "Maharashtra Day").await.is_empty());

    set_region(&college, "MH").await;

    assert_eq!(list_dates(&college, 2027, "Maharashtra Day").await, ["2027-05-01"]);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn year_outside_the_bundled_data_has_no_holidays(pool: PgPool) {
    let college = College::new(pool).await;

    assert!(college.admin.get("/holidays?year=2060").await.get_items().is_empty());
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn unsupported_year_is_refused(pool: PgPool) {
    let college = College::new(pool).await;

    college.admin.get("/holidays?year=2147483647").await.assert_problem(422, "validation_failed");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn countries_have_names(pool: PgPool) {
    let college = College::new(pool).await;

    let countries = college.admin.get("/holidays/countries").await.get_items();

    assert!(countries.contains(&json!({"code": "IN", "name": "India"})));
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn regions_have_names(pool: PgPool) {
    let college = College::new(pool).await;

    let regions = college.admin.get("/holidays/regions?country=IN").await.get_items();

    assert!(regions.contains(&json!({"code": "TS", "name": "Telangana"})));
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn closure_marks_each_of_its_days_in_the_year(pool: PgPool) {
    let college = College::new(pool).await;

    create_closure(&college, "2026-12-30", "2027-01-02").await;

    assert_eq!(list_dates(&college, 2027, "Winter break").await, ["2027-01-01", "2027-01-02"]);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn closure_longer_than_366_days_is_refused(pool: PgPool) {
    let college = College::new(pool).await;
    let path = create_closure(&college, "2027-01-01", "2027-01-02").await;

    let response = college.admin.patch(&path, json!({"endsOn": "2028-01-02"})).await;

    assert!(response.assert_problem(422, "validation_failed")["fieldErrors"]["endsOn"].is_string());
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn another_tenants_closure_is_not_found(pool: PgPool) {
    let college = College::new(pool).await;
    let other_college = college.app.create_college("HIT").await;
    let path = create_closure(&college, "2027-01-01", "2027-01-02").await;

    other_college.admin.delete(&path).await.assert_problem(404, "not_found");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn faculty_cannot_correct_a_holiday(pool: PgPool) {
    let college = College::new(pool).await;
    let faculty = college.create_user("faculty", "Meera Nair").await;

    faculty.put(DIWALI_PATH, json!({"date": null, "name": "Diwali"})).await.assert_problem(403, "forbidden");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn correction_moves_the_holiday(pool: PgPool) {
    let college = College::new(pool).await;

    college.admin.put(DIWALI_PATH, json!({"date": "2027-10-28", "name": "Diwali"})).await.assert_status_ok();

    assert_eq!(list_dates(&college, 2027, "Diwali").await, ["2027-10-28"]);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn correction_moves_a_holiday_into_another_year(pool: PgPool) {
    let college = College::new(pool).await;

    college
        .admin
        .put(DIWALI_PATH, json!({"date": "2028-01-03", "name": "Deepavali"}))
        .await
        .assert_status_ok();

    assert_eq!(list_dates(&college, 2028, "Deepavali").await, ["2028-01-03"]);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn removed_holiday_leaves_the_list(pool: PgPool) {
    let college = College::new(pool).await;

    college.admin.put(DIWALI_PATH, json!({"date": null, "name": "Diwali"})).await.assert_status_ok();

    assert!(list_dates(&college, 2027, "Diwali").await.is_empty());
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn correction_does_not_affect_another_tenant(pool: PgPool) {
    let college = College::new(pool).await;
    let other_college = college.app.create_college("HIT").await;

    college.admin.put(DIWALI_PATH, json!({"date": null, "name": "Diwali"})).await.assert_status_ok();

    assert_eq!(list_dates(&other_college, 2027, "Diwali").await, ["2027-10-29"]);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn correction_from_a_stale_version_conflicts(pool: PgPool) {
    let college = College::new(pool).await;
    let body = json!({"date": null, "name": "Diwali", "baseUpdatedAt": "1970-01-01T00:00:00Z"});
    college.admin.put(DIWALI_PATH, body.clone()).await.assert_status_ok();

    college.admin.put(DIWALI_PATH, body).await.assert_problem(409, "version_conflict");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn date_without_a_holiday_cannot_be_corrected(pool: PgPool) {
    let college = College::new(pool).await;

    let response =
        college.admin.put("/holidays/corrections/2027-01-12", json!({"date": null, "name": "X"})).await;

    response.assert_problem(404, "not_found");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn version_changes_when_a_closure_is_deleted(pool: PgPool) {
    let college = College::new(pool).await;
    let path = create_closure(&college, "2027-01-01", "2027-01-02").await;
    let version = get_version(&college).await;

    college.admin.delete(&path).await.assert_status_success();

    assert_ne!(get_version(&college).await, version);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn version_changes_with_a_correction(pool: PgPool) {
    let college = College::new(pool).await;
    let version = get_version(&college).await;

    college.admin.put(DIWALI_PATH, json!({"date": null, "name": "Diwali"})).await.assert_status_ok();

    assert_ne!(get_version(&college).await, version);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn version_changes_with_the_region(pool: PgPool) {
    let college = College::new(pool).await;
    let version = get_version(&college).await;

    set_region(&college, "MH").await;

    assert_ne!(get_version(&college).await, version);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn non_teaching_dates_list_a_holiday_inside_a_closure_once(pool: PgPool) {
    let college = College::new(pool.clone()).await;
    create_closure(&college, "2027-01-25", "2027-01-26").await;
    let mut connection = pool.acquire().await.unwrap();
    let (from, to) = ("2027-01-01".parse().unwrap(), "2027-01-31".parse().unwrap());

    let dates = list_non_teaching_dates(&mut connection, college.id, from, to).await.unwrap();

    assert_eq!(json!(dates), json!(["2027-01-25", "2027-01-26"]));
}
