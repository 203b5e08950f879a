use serde_json::json;
use sqlx::PgPool;

use super::{MONDAY, NEXT_MONDAY, Timetable, get_period_path, get_values, list_periods};
use crate::support::ResponseExt;

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn cancellation_affects_one_date(pool: PgPool) {
    let Timetable { class, slot_id, .. } = Timetable::new(pool).await;

    class.faculty.put(&get_period_path(slot_id, MONDAY), json!({"cancelled": true})).await.get_body();

    let periods = list_periods(&class.student, MONDAY, NEXT_MONDAY).await;
    assert_eq!(get_values(&periods, "status"), ["cancelled", "scheduled"]);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn room_change_keeps_the_original_room(pool: PgPool) {
    let timetable = Timetable::new(pool).await;

    let period = timetable.change_period(MONDAY, json!({"room": "A-110"})).await.get_body();

    assert_eq!([&period["room"], &period["change"]["originalRoom"]], ["A-110", "B-204"]);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn moved_class_appears_on_both_dates(pool: PgPool) {
    let timetable = Timetable::new(pool).await;
    let overrides = json!({"date": "2027-01-13", "start": "14:00", "end": "15:00"});

    timetable.change_period(MONDAY, overrides).await.get_body();

    let periods = list_periods(&timetable.class.student, MONDAY, "2027-01-17").await;
    let actual: Vec<_> =
        periods.iter().map(|period| [&period["date"], &period["start"], &period["status"]]).collect();
    assert_eq!(actual, [[MONDAY, "09:00", "moved"], ["2027-01-13", "14:00", "changed"]]);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn substitute_and_usual_faculty_both_see_the_class(pool: PgPool) {
    let timetable = Timetable::new(pool).await;
    let substitute = timetable.add_faculty("Imran Khan").await;

    timetable.change_period(MONDAY, json!({"facultyId": substitute.id})).await.get_body();

    for faculty in [&substitute, &timetable.class.faculty] {
        assert_eq!(get_values(&list_periods(faculty, MONDAY, MONDAY).await, "facultyName"), ["Imran Khan"]);
    }
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn empty_body_undoes_a_move(pool: PgPool) {
    let timetable = Timetable::new(pool).await;
    timetable.change_period(MONDAY, json!({"date": "2027-01-13"})).await.get_body();

    timetable.change_period(MONDAY, json!({})).await.get_body();

    let periods = list_periods(&timetable.class.student, MONDAY, "2027-01-17").await;
    assert_eq!(get_values(&periods, "status"), ["scheduled"]);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn values_of_the_slot_are_no_change(pool: PgPool) {
    let timetable = Timetable::new(pool).await;
    let overrides =
        json!({"date": MONDAY, "start": "09:00", "room": "b-204", "facultyId": timetable.class.faculty.id});

    assert_eq!(timetable.change_period(MONDAY, overrides).await.get_body()["status"], "scheduled");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn invalid_change_is_a_field_error(pool: PgPool) {
    let timetable = Timetable::new(pool).await;
    timetable.set_term(timetable.class.course_id, "[2027-01-01,2027-05-31]").await;
    let unrelated_faculty = timetable.college.create_user("faculty", "Imran Khan").await;
    let cases = [
        ("facultyId", json!({"facultyId": unrelated_faculty.id})),
        ("end", json!({"start": "10:00"})),
        ("date", json!({"date": "2027-06-01"})),
        ("cancelled", json!({"cancelled": true, "room": "A-110"})),
    ];

    for (field, overrides) in cases {
        let problem =
            timetable.change_period(MONDAY, overrides).await.assert_problem(422, "validation_failed");
        assert!(problem["fieldErrors"][field].is_string(), "{problem}");
    }
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn date_without_a_class_is_not_found(pool: PgPool) {
    let timetable = Timetable::new(pool).await;

    timetable.change_period("2027-01-12", json!({"cancelled": true})).await.assert_problem(404, "not_found");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn students_and_unrelated_faculty_cannot_change_a_class(pool: PgPool) {
    let Timetable { college, class, slot_id } = Timetable::new(pool).await;

    for user in [class.student, college.create_user("faculty", "Imran Khan").await] {
        let response = user.put(&get_period_path(slot_id, MONDAY), json!({"cancelled": true})).await;
        response.assert_problem(403, "forbidden");
    }
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn faculty_cannot_change_a_class_after_seven_days(pool: PgPool) {
    let Timetable { college, class, slot_id } = Timetable::new(pool).await;
    college.app.clock.set_time("2027-01-19T00:00:00+05:30");

    let response = class.faculty.put(&get_period_path(slot_id, MONDAY), json!({"cancelled": true})).await;

    response.assert_problem(422, "edit_window_closed");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn stale_change_is_a_conflict(pool: PgPool) {
    let timetable = Timetable::new(pool).await;
    let stale = list_periods(&timetable.class.faculty, MONDAY, MONDAY).await.remove(0);
    timetable.change_period(MONDAY, json!({"room": "A-110"})).await.get_body();

    let overrides = json!({"cancelled": true, "baseUpdatedAt": stale["updatedAt"]});

    timetable.change_period(MONDAY, overrides).await.assert_problem(409, "version_conflict");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn new_slot_day_drops_its_changes(pool: PgPool) {
    let timetable = Timetable::new(pool).await;
    timetable.change_period(MONDAY, json!({"date": "2027-01-13"})).await.get_body();

    timetable.patch_slot(json!({"day": 2})).await.get_body();

    let periods = list_periods(&timetable.class.student, MONDAY, "2027-01-17").await;
    assert_eq!(get_values(&periods, "date"), ["2027-01-12"]);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn substitute_of_an_upcoming_class_stays_on_the_course(pool: PgPool) {
    let timetable = Timetable::new(pool).await;
    let Timetable { college, class, .. } = &timetable;
    let substitute = timetable.add_faculty("Imran Khan").await;
    timetable.change_period(NEXT_MONDAY, json!({"facultyId": substitute.id})).await.get_body();

    for (path, removal) in [
        (format!("/courses/{}", class.course_id), json!({"facultyIds": [class.faculty.id]})),
        (format!("/users/{}", substitute.id), json!({"courseIds": []})),
    ] {
        college.admin.patch(&path, removal).await.assert_problem(422, "record_in_use");
    }
}
