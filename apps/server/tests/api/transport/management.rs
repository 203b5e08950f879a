use serde_json::json;
use sqlx::PgPool;

use super::Ride;
use crate::support::ResponseExt;

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn stops_are_sorted_by_their_order(pool: PgPool) {
    let ride = Ride::new(pool).await;
    let stops = json!([{"name": "College", "order": 20}, {"name": "Lake View", "order": 10}]);

    ride.college
        .admin
        .patch(&format!("/routes/{}", ride.route_id), json!({"stops": stops}))
        .await
        .assert_status_ok();

    let route = &ride.student.get("/transport").await.get_body()["route"];
    assert_eq!(route["stops"], json!([{"name": "Lake View", "order": 1}, {"name": "College", "order": 2}]));
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn whole_section_is_assigned_at_once(pool: PgPool) {
    let ride = Ride::new(pool).await;
    let class = ride.college.create_class("CS301").await;

    let selection = json!({"sectionIds": [class.section_id]});
    ride.college
        .admin
        .post(&format!("/routes/{}/students", ride.route_id), selection)
        .await
        .assert_status_ok();

    assert_eq!(class.student.get("/transport").await.get_body()["route"]["name"], "North Loop");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn riders_show_who_boarded_and_who_did_not(pool: PgPool) {
    let ride = Ride::new(pool).await;
    let absentee = ride.college.create_user("student", "Daniel Okafor").await;
    let selection = json!({"studentIds": [absentee.id]});
    ride.college
        .admin
        .post(&format!("/routes/{}/students", ride.route_id), selection)
        .await
        .assert_status_ok();
    ride.scan_current_code().await.assert_status_success();

    let riders = ride.college.admin.get(&format!("/buses/{}/riders", ride.bus_id)).await.get_items();

    let counts: Vec<_> =
        riders.iter().map(|rider| (&rider["name"], rider["boardings"].as_array().unwrap().len())).collect();
    assert_eq!(json!(counts), json!([["Asha Rao", 1], ["Daniel Okafor", 0]]));
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn deleting_a_route_keeps_its_boardings(pool: PgPool) {
    let ride = Ride::new(pool).await;
    let boarding = ride.scan_current_code().await.get_body();

    ride.college.admin.delete(&format!("/routes/{}", ride.route_id)).await.assert_status_success();

    assert_eq!(ride.college.admin.get("/boardings").await.get_items(), [boarding]);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn deleting_a_route_unassigns_its_students(pool: PgPool) {
    let ride = Ride::new(pool).await;

    ride.college.admin.delete(&format!("/routes/{}", ride.route_id)).await.assert_status_success();

    assert_eq!(ride.student.get("/transport").await.get_body()["route"], json!(null));
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn secret_appears_in_no_response(pool: PgPool) {
    let ride = Ride::new(pool).await;
    let secret: String =
        sqlx::query_scalar("SELECT qr_secret FROM buses").fetch_one(&ride.college.app.pool).await.unwrap();

    for path in
        ["/routes", "/buses", &format!("/buses/{}", ride.bus_id), &format!("/buses/{}/qr", ride.bus_id)]
    {
        assert!(!ride.college.admin.get(path).await.get_body().to_string().contains(&secret), "{path}");
    }
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn staff_on_a_route_are_not_among_its_students(pool: PgPool) {
    let Ride { college, route_id, bus_id, student } = Ride::new(pool).await;

    college
        .admin
        .patch(&format!("/users/{}", student.id), json!({"role": "faculty"}))
        .await
        .assert_status_ok();

    assert_eq!(college.admin.get(&format!("/routes/{route_id}")).await.get_body()["studentCount"], 0);
    assert!(college.admin.get(&format!("/buses/{bus_id}/riders")).await.get_items().is_empty());
}
