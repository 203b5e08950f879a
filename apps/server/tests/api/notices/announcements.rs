use serde_json::json;
use sqlx::PgPool;

use super::{announce_to_everyone, send_announcement};
use crate::support::{College, ResponseExt};

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn announcement_to_everyone_stays_within_the_tenant(pool: PgPool) {
    let college = College::new(pool).await;
    let student = college.create_user("student", "Asha Rao").await;
    let other_college = college.app.create_college("HIT").await;

    announce_to_everyone(&college, "Sports day").await;

    assert_eq!(college.list_notice_titles(&student).await, ["Sports day"]);
    assert!(college.list_notice_titles(&other_college.admin).await.is_empty());
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn announcement_to_a_role_reaches_only_that_role(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;

    send_announcement(&college, "Staff meeting", json!({"type": "role", "role": "faculty"})).await.get_body();

    assert_eq!(college.list_notice_titles(&class.faculty).await, ["Staff meeting"]);
    assert!(college.list_notice_titles(&class.student).await.is_empty());
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn announcement_to_sections_reaches_each_current_member_once(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;
    let lab_id = college.create_section("Lab 1").await;
    college.add_membership(&class.student, lab_id, false, "(,)").await;
    let former_member = college.create_user("student", "Ravi Menon").await;
    college.add_membership(&former_member, lab_id, true, "(,2027-01-01)").await;

    let audience = json!({"type": "sections", "sectionIds": [class.section_id, lab_id]});
    let announcement = send_announcement(&college, "Lab coats", audience).await.get_body();

    assert_eq!(announcement["recipientCount"], 1);
    assert_eq!(college.list_notice_titles(&class.student).await, ["Lab coats"]);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn announcement_to_a_route_reaches_only_its_riders(pool: PgPool) {
    let college = College::new(pool).await;
    let rider = college.create_user("student", "Asha Rao").await;
    college.create_user("student", "Ravi Menon").await;
    let route = json!({"name": "North Loop", "stops": [{"name": "Campus", "order": 1}]});
    let route_id = college.admin.post("/routes", route).await.get_id();
    college.admin.patch(&format!("/users/{}", rider.id), json!({"routeId": route_id})).await.get_body();

    let audience = json!({"type": "route", "routeId": route_id});
    let announcement = send_announcement(&college, "Bus delayed", audience).await.get_body();

    assert_eq!(announcement["recipientCount"], 1);
    assert_eq!(college.list_notice_titles(&rider).await, ["Bus delayed"]);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn author_gets_a_copy_that_is_already_read(pool: PgPool) {
    let college = College::new(pool).await;
    college.create_user("student", "Asha Rao").await;

    announce_to_everyone(&college, "Sports day").await;

    assert_eq!(college.admin.get("/notices").await.get_items()[0]["read"], true);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn notice_holds_an_excerpt_and_the_announcement_the_whole_body(pool: PgPool) {
    let college = College::new(pool).await;
    let student = college.create_user("student", "Asha Rao").await;
    let body = "é".repeat(281);

    let announcement = json!({"title": "Long", "body": body, "audience": {"type": "everyone"}});
    let id = college.admin.post("/announcements", announcement).await.get_id();

    assert_eq!(student.get("/notices").await.get_items()[0]["body"], format!("{}…", "é".repeat(280)));
    assert_eq!(student.get(&format!("/announcements/{id}")).await.get_body()["body"], body);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn user_outside_the_audience_cannot_read_an_announcement(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;
    let id =
        send_announcement(&college, "Salaries", json!({"type": "role", "role": "faculty"})).await.get_id();

    class.student.get(&format!("/announcements/{id}")).await.assert_problem(404, "not_found");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn empty_audience_is_refused(pool: PgPool) {
    let college = College::new(pool).await;
    college.create_user("student", "Asha Rao").await;

    let response = send_announcement(&college, "Hello", json!({"type": "sections", "sectionIds": []})).await;

    assert!(response.assert_problem(422, "validation_failed")["fieldErrors"]["audience"].is_string());
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn another_tenants_section_is_not_found(pool: PgPool) {
    let college = College::new(pool).await;
    let other_class = college.app.create_college("HIT").await.create_class("CS301").await;

    let audience = json!({"type": "sections", "sectionIds": [other_class.section_id]});

    send_announcement(&college, "Hello", audience).await.assert_problem(404, "not_found");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn faculty_cannot_send_an_announcement(pool: PgPool) {
    let faculty = College::new(pool).await.create_user("faculty", "Meera Nair").await;

    let announcement = json!({"title": "Hello", "body": "", "audience": {"type": "everyone"}});

    faculty.post("/announcements", announcement).await.assert_problem(403, "forbidden");
}
