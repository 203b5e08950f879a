use axum_test::TestResponse;
use chrono::TimeDelta;
use serde_json::{Value, json};
use sqlx::PgPool;

use super::{Ride, scan_code};
use crate::support::ResponseExt;

/// Uses a second admin, because creating a display ends the caller's session.
async fn create_display(ride: &Ride) -> Value {
    let admin = ride.college.create_user("admin", "Sam Thomas").await;
    admin.post(&format!("/buses/{}/displays", ride.bus_id), json!({})).await.get_body()
}

async fn get_as_display(ride: &Ride, display: &Value, path: &str) -> TestResponse {
    ride.college.app.server.get(path).authorization_bearer(display["displayToken"].as_str().unwrap()).await
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn refresh_time_is_the_rest_of_the_window(pool: PgPool) {
    let ride = Ride::new(pool).await;
    ride.college.app.clock.advance_time(TimeDelta::seconds(12));

    let screen = ride.college.admin.get(&format!("/buses/{}/qr", ride.bus_id)).await.get_body();

    assert_eq!(screen["refreshInMs"], 18_000);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn display_shows_todays_count(pool: PgPool) {
    let ride = Ride::new(pool).await;
    let display = create_display(&ride).await;
    ride.scan_current_code().await.assert_status_success();

    let screen = get_as_display(&ride, &display, &format!("/buses/{}/qr", ride.bus_id)).await.get_body();

    assert_eq!(screen["boardedCount"], 1);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn creating_a_display_ends_the_admins_session(pool: PgPool) {
    let ride = Ride::new(pool).await;

    ride.college
        .admin
        .post(&format!("/buses/{}/displays", ride.bus_id), json!({}))
        .await
        .assert_status_success();

    ride.college.admin.get("/routes").await.assert_problem(401, "unauthenticated");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn display_token_opens_nothing_but_its_own_code(pool: PgPool) {
    let ride = Ride::new(pool).await;
    let display = create_display(&ride).await;
    let other_bus_id =
        ride.college.admin.post("/buses", json!({"routeId": ride.route_id, "number": "7"})).await.get_id();

    for path in [format!("/buses/{other_bus_id}/qr"), format!("/buses/{}/riders", ride.bus_id)] {
        get_as_display(&ride, &display, &path).await.assert_problem(401, "unauthenticated");
    }
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn revoked_display_gets_no_code(pool: PgPool) {
    let ride = Ride::new(pool).await;
    let display = create_display(&ride).await;

    ride.college
        .admin
        .delete(&format!("/displays/{}", display["id"].as_str().unwrap()))
        .await
        .assert_status_success();

    get_as_display(&ride, &display, &format!("/buses/{}/qr", ride.bus_id))
        .await
        .assert_problem(401, "unauthenticated");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn replacing_the_secret_invalidates_shown_codes(pool: PgPool) {
    let ride = Ride::new(pool).await;
    let code = ride.get_code().await;

    ride.college
        .admin
        .post(&format!("/buses/{}/secret", ride.bus_id), json!({}))
        .await
        .assert_status_success();

    scan_code(&ride.student, &code).await.assert_problem(422, "invalid_code");
}
