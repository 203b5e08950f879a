use chrono::TimeDelta;
use futures_util::future::join_all;
use serde_json::json;
use sqlx::PgPool;

use super::{Ride, scan_code};
use crate::support::ResponseExt;

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn boarding_is_dated_in_the_tenants_time_zone(pool: PgPool) {
    let ride = Ride::new(pool).await;
    ride.college.app.clock.set_time("2027-01-11T23:30:00Z");

    assert_eq!(ride.scan_current_code().await.get_body()["date"], "2027-01-12");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn code_of_the_previous_window_is_accepted(pool: PgPool) {
    let ride = Ride::new(pool).await;
    let code = ride.get_code().await;

    ride.college.app.clock.advance_time(TimeDelta::milliseconds(59_999));

    scan_code(&ride.student, &code).await.assert_status_success();
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn older_code_has_expired(pool: PgPool) {
    let ride = Ride::new(pool).await;
    let code = ride.get_code().await;

    ride.college.app.clock.advance_time(TimeDelta::seconds(60));

    let problem = scan_code(&ride.student, &code).await.assert_problem(422, "code_expired");
    assert_eq!(problem["title"], "Code expired, scan again.");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn altered_code_is_invalid_rather_than_expired(pool: PgPool) {
    let ride = Ride::new(pool).await;

    let altered_code = ride.get_code().await.replacen('|', "|1", 1);

    scan_code(&ride.student, &altered_code).await.assert_problem(422, "invalid_code");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn foreign_codes_are_invalid(pool: PgPool) {
    let ride = Ride::new(pool).await;
    let other_ride = Ride::create_in_college(ride.college.app.create_college("HCI").await).await;

    for code in [&other_ride.get_code().await, "https://example.com", ""] {
        scan_code(&ride.student, code).await.assert_problem(422, "invalid_code");
    }
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn student_of_no_route_is_refused(pool: PgPool) {
    let ride = Ride::new(pool).await;
    let outsider = ride.college.create_user("student", "Daniel Okafor").await;

    let problem = scan_code(&outsider, &ride.get_code().await).await.assert_problem(422, "route_mismatch");

    assert_eq!(problem["title"], "You are not on this route.");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn window_is_checked_before_the_route(pool: PgPool) {
    let ride = Ride::new(pool).await;
    let outsider = ride.college.create_user("student", "Daniel Okafor").await;
    let code = ride.get_code().await;

    ride.college.app.clock.advance_time(TimeDelta::minutes(2));

    scan_code(&outsider, &code).await.assert_problem(422, "code_expired");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn repeat_within_ten_minutes_returns_the_existing_record(pool: PgPool) {
    let ride = Ride::new(pool).await;
    let boarding = ride.scan_current_code().await.get_body();

    ride.college.app.clock.advance_time(TimeDelta::seconds(599));

    let problem = ride.scan_current_code().await.assert_problem(422, "already_boarded");
    assert_eq!((&problem["title"], &problem["boarding"]), (&json!("Already boarded."), &boarding));
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn boarding_again_after_ten_minutes_is_a_new_record(pool: PgPool) {
    let ride = Ride::new(pool).await;
    let first_id = ride.scan_current_code().await.get_id();

    ride.college.app.clock.advance_time(TimeDelta::minutes(10));

    assert_ne!(ride.scan_current_code().await.get_id(), first_id);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn concurrent_scans_create_one_record(pool: PgPool) {
    let ride = Ride::new(pool).await;

    join_all((0..8).map(|_| ride.scan_current_code())).await;

    assert_eq!(ride.student.get("/boardings").await.get_items().len(), 1);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn month_count_is_of_days_and_not_boardings(pool: PgPool) {
    let ride = Ride::new(pool).await;
    for time in ["2027-01-31T08:00:00+05:30", "2027-02-01T08:00:00+05:30", "2027-02-01T17:00:00+05:30"] {
        ride.college.app.clock.set_time(time);
        ride.scan_current_code().await.assert_status_success();
    }

    assert_eq!(ride.student.get("/transport").await.get_body()["monthDayCount"], 1);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn admins_boarding_is_flagged_as_manual(pool: PgPool) {
    let ride = Ride::new(pool).await;

    let boarding = json!({"busId": ride.bus_id, "studentId": ride.student.id});
    ride.college.admin.post("/boardings", boarding).await.assert_status_success();

    assert_eq!(ride.student.get("/boardings").await.get_items()[0]["manual"], true);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn boardings_do_not_count_as_class_attendance(pool: PgPool) {
    let ride = Ride::new(pool).await;
    let class = ride.college.create_class("CS301").await;
    ride.college.add_membership(&ride.student, class.section_id, true, "(,)").await;

    ride.scan_current_code().await.assert_status_success();

    assert_eq!(ride.student.get("/attendance/summary").await.get_items()[0]["totalCount"], 0);
}
