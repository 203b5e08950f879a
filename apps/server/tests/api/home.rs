use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{Class, College, ResponseExt, TestUser};

const TUESDAY_MORNING: &str = "2027-01-12T08:00:00+05:30";

async fn get_home(user: &TestUser) -> Value {
    user.get("/home").await.get_body()
}

/// A class that meets on Mondays at 09:00.
async fn create_scheduled_class(pool: PgPool) -> (College, Class) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;
    let slot = json!({
        "courseId": class.course_id, "sectionId": class.section_id, "facultyId": class.faculty.id,
        "day": 1, "start": "09:00", "end": "10:00", "room": "B-204",
    });
    college.admin.post("/timetable", slot).await.assert_status_success();
    (college, class)
}

async fn mark_monday(class: &Class, status: &str) {
    let sheet = json!({
        "courseId": class.course_id, "sectionId": class.section_id, "date": "2027-01-11", "baseUpdatedAt": null,
        "records": [{"studentId": class.student.id, "status": status}],
    });
    class.faculty.put("/attendance/sheet", sheet).await.assert_status_success();
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn fresh_tenant_shows_zeros(pool: PgPool) {
    let college = College::new(pool).await;
    college.app.create_college("HCI").await.create_class("CS301").await;

    let home = get_home(&college.admin).await;

    let expected_counts = json!({
        "studentCount": 0, "facultyCount": 0, "courseCount": 0, "sectionCount": 0, "routeCount": 0, "hasSlots": false,
    });
    assert_eq!(home["counts"], expected_counts);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn today_follows_the_tenants_time_zone(pool: PgPool) {
    let (college, class) = create_scheduled_class(pool).await;
    college.app.clock.set_time("2027-01-17T19:00:00Z");

    let home = get_home(&class.student).await;

    assert_eq!((&home["date"], &home["periods"][0]["start"]), (&json!("2027-01-18"), &json!("09:00")));
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn student_sees_the_percentage_by_course(pool: PgPool) {
    let (_, class) = create_scheduled_class(pool).await;

    mark_monday(&class, "late").await;

    assert_eq!(get_home(&class.student).await["attendance"][0]["percentage"], 100.0);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn submitted_work_is_no_longer_due(pool: PgPool) {
    let (_, class) = create_scheduled_class(pool).await;
    class.student.submit_work(class.create_assignment().await, &[]).await;
    let open_id = class.create_assignment().await;

    let home = get_home(&class.student).await;

    let due_ids: Vec<_> = home["dueAssignments"].as_array().unwrap().iter().map(|due| &due["id"]).collect();
    assert_eq!(due_ids, [&json!(open_id)]);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn latest_content_is_from_the_students_own_courses(pool: PgPool) {
    let (college, class) = create_scheduled_class(pool).await;
    class.create_content("Paging", &[]).await;
    college.create_class("CS302").await.create_content("Joins", &[]).await;

    let home = get_home(&class.student).await;

    let titles: Vec<_> =
        home["latestContent"].as_array().unwrap().iter().map(|item| &item["title"]).collect();
    assert_eq!(titles, ["Paging"]);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn faculty_see_submissions_to_grade(pool: PgPool) {
    let (_, class) = create_scheduled_class(pool).await;
    class.student.submit_work(class.create_assignment().await, &[]).await;

    let pending = &get_home(&class.faculty).await["pendingGrading"][0];

    assert_eq!((&pending["submittedCount"], &pending["gradedCount"]), (&json!(1), &json!(0)));
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn faculty_see_an_unmarked_class_with_its_deadline(pool: PgPool) {
    let (college, class) = create_scheduled_class(pool).await;
    college.app.clock.set_time(TUESDAY_MORNING);

    let unmarked = &get_home(&class.faculty).await["unmarkedClasses"][0];

    assert_eq!((&unmarked["date"], &unmarked["editableUntil"]), (&json!("2027-01-11"), &json!("2027-01-18")));
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn marking_a_class_clears_it_from_the_admins_count(pool: PgPool) {
    let (college, class) = create_scheduled_class(pool).await;
    college.app.clock.set_time(TUESDAY_MORNING);
    assert_eq!(get_home(&college.admin).await["unmarkedClassCount"], 1);

    mark_monday(&class, "present").await;

    assert_eq!(get_home(&college.admin).await["unmarkedClassCount"], 0);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn class_during_a_closure_is_not_unmarked(pool: PgPool) {
    let (college, class) = create_scheduled_class(pool).await;
    let closure = json!({"name": "Sports day", "startsOn": "2027-01-11", "endsOn": "2027-01-11"});
    college.admin.post("/closures", closure).await.assert_status_success();
    college.app.clock.set_time(TUESDAY_MORNING);

    assert_eq!(get_home(&class.faculty).await["unmarkedClasses"], json!([]));
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn admin_sees_how_many_students_are_below_the_minimum(pool: PgPool) {
    let (college, class) = create_scheduled_class(pool).await;

    mark_monday(&class, "absent").await;

    assert_eq!(get_home(&college.admin).await["shortage"], json!({"studentCount": 1, "courseCount": 1}));
}
