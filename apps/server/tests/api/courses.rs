use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{College, ResponseExt, TestUser};
use crate::terms::fixtures::{
    count_rows, create_autumn_term, create_scheduled_class, create_slot, create_spring_term, insert_content,
    set_term,
};

async fn list_codes(user: &TestUser, query: &str) -> Vec<Value> {
    user.get(&format!("/courses?{query}"))
        .await
        .get_items()
        .iter()
        .map(|course| course["code"].clone())
        .collect()
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn created_course_carries_the_names_that_screens_show(pool: PgPool) {
    let college = College::new(pool).await;
    let faculty = college.create_user("faculty", "Meera Nair").await;
    let section_id = college.create_section("CSE 3A").await;
    let body = json!({
        "code": "CS301", "title": "Operating Systems", "facultyIds": [faculty.id], "sectionIds": [section_id],
        "termId": create_spring_term(&college).await,
    });

    let course = college.admin.post("/courses", body).await.get_body();

    assert_eq!(course["faculty"], json!([{"id": faculty.id, "name": "Meera Nair"}]));
    assert_eq!(course["sections"], json!([{"id": section_id, "name": "CSE 3A"}]));
    assert_eq!(course["termName"], "Spring 2027");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn faculty_and_students_list_only_their_own_courses(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;
    college.create_class("CS302").await;

    assert_eq!(list_codes(&class.faculty, "").await, ["CS301"]);
    assert_eq!(list_codes(&class.student, "").await, ["CS301"]);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn ended_course_is_listed_only_on_request(pool: PgPool) {
    let college = College::new(pool).await;
    let class = create_scheduled_class(&college, "CS301", create_spring_term(&college).await).await;

    college.app.clock.set_time("2027-05-29T00:00:00+05:30");

    assert!(list_codes(&class.student, "").await.is_empty());
    assert_eq!(list_codes(&class.student, "scope=past").await, ["CS301"]);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn course_of_a_former_section_is_past_for_the_student(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;
    let student = college.create_user("student", "Kiran Shah").await;
    college.add_membership(&student, class.section_id, true, "(,2027-01-11)").await;

    let course = student.get(&format!("/courses/{}", class.course_id)).await.get_body();

    assert_eq!(course["status"], "past");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn list_filters_by_search_section_and_faculty(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;
    college.create_class("MA201").await;

    for query in [
        "search=cs3".to_owned(),
        format!("sectionId={}", class.section_id),
        format!("facultyId={}", class.faculty.id),
    ] {
        assert_eq!(list_codes(&college.admin, &query).await, ["CS301"], "{query}");
    }
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn courses_are_paged_in_natural_order(pool: PgPool) {
    let college = College::new(pool).await;
    for code in ["CS10", "CS2", "CS1"] {
        college.create_course(code, &[], &[]).await;
    }
    let first_page = college.admin.get("/courses?limit=2").await.get_body();

    let query = format!("cursor={}", first_page["nextCursor"].as_str().unwrap());

    assert_eq!(list_codes(&college.admin, &query).await, ["CS10"]);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn student_cannot_read_another_course(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;
    let other_course_id = college.create_course("CS302", &[], &[]).await;

    class.student.get(&format!("/courses/{other_course_id}")).await.assert_problem(403, "forbidden");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn faculty_cannot_change_their_course(pool: PgPool) {
    let class = College::new(pool).await.create_class("CS301").await;

    let response =
        class.faculty.patch(&format!("/courses/{}", class.course_id), json!({"title": "Mine"})).await;

    response.assert_problem(403, "forbidden");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn code_is_unique_only_within_a_term(pool: PgPool) {
    let college = College::new(pool).await;
    set_term(&college, college.create_course("CS301", &[], &[]).await, create_spring_term(&college).await)
        .await;
    let body =
        json!({"code": "cs301", "title": "Operating Systems", "termId": create_autumn_term(&college).await});
    college.admin.post("/courses", body.clone()).await.assert_status_success();

    let response = college.admin.post("/courses", body).await;

    assert!(response.assert_problem(422, "duplicate_value")["fieldErrors"]["code"].is_string());
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn student_cannot_be_faculty_of_a_course(pool: PgPool) {
    let college = College::new(pool).await;
    let student = college.create_user("student", "Asha Rao").await;

    let response =
        college.admin.post("/courses", json!({"code": "A", "title": "A", "facultyIds": [student.id]})).await;

    assert!(response.assert_problem(422, "validation_failed")["fieldErrors"]["facultyIds"].is_string());
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn another_tenants_ids_are_not_found(pool: PgPool) {
    let college = College::new(pool).await;
    let other_college = college.app.create_college("HIT").await;
    let foreign_class = other_college.create_class("CS301").await;
    let path = format!("/courses/{}", college.create_course("CS301", &[], &[]).await);

    for changes in [
        json!({"facultyIds": [foreign_class.faculty.id]}),
        json!({"sectionIds": [foreign_class.section_id]}),
        json!({"termId": create_spring_term(&other_college).await}),
    ] {
        college.admin.patch(&path, changes).await.assert_problem(404, "not_found");
    }
    other_college.admin.get(&path).await.assert_problem(404, "not_found");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn update_keeps_the_fields_that_it_omits(pool: PgPool) {
    let college = College::new(pool).await;
    let class = create_scheduled_class(&college, "CS301", create_spring_term(&college).await).await;

    let course = college
        .admin
        .patch(&format!("/courses/{}", class.course_id), json!({"title": "OS"}))
        .await
        .get_body();

    assert_eq!(course["termName"], "Spring 2027");
    assert_eq!(course["facultyIds"], json!([class.faculty.id]));
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn course_update_from_a_stale_version_conflicts(pool: PgPool) {
    let college = College::new(pool).await;
    let path = format!("/courses/{}", college.create_course("CS301", &[], &[]).await);
    let body =
        json!({"title": "OS", "baseUpdatedAt": college.admin.get(&path).await.get_body()["updatedAt"]});
    college.admin.patch(&path, body.clone()).await.assert_status_ok();

    college.admin.patch(&path, body).await.assert_problem(409, "version_conflict");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn faculty_or_section_with_slots_cannot_be_removed(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;
    create_slot(&college, &class).await;

    for (field, expected_name) in [("facultyIds", "Meera Nair"), ("sectionIds", "CS301 section")] {
        let response =
            college.admin.patch(&format!("/courses/{}", class.course_id), json!({field: []})).await;

        let problem = response.assert_problem(422, "record_in_use");
        assert!(problem["fieldErrors"][field].as_str().unwrap().contains(expected_name), "{problem}");
    }
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn removing_the_term_is_refused_if_slots_would_overlap(pool: PgPool) {
    let college = College::new(pool).await;
    let class = create_scheduled_class(&college, "CS301", create_spring_term(&college).await).await;
    create_scheduled_class(&college, "CS401", create_autumn_term(&college).await).await;

    let response =
        college.admin.patch(&format!("/courses/{}", class.course_id), json!({"termId": null})).await;

    assert!(response.assert_problem(422, "slot_overlap")["title"].as_str().unwrap().contains("CS401"));
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn course_with_assignments_cannot_be_deleted(pool: PgPool) {
    let college = College::new(pool.clone()).await;
    let class = college.create_class("CS301").await;
    sqlx::query(
        "INSERT INTO assignments (id, tenant_id, course_id, title, instructions, due_at, max_marks, created_by, created_at)
         VALUES (gen_random_uuid(), $1, $2, 'Scheduler', '', now(), 10, $3, now())",
    )
    .bind(college.id)
    .bind(class.course_id)
    .bind(class.faculty.id)
    .execute(&pool)
    .await
    .unwrap();

    let response = college.admin.delete(&format!("/courses/{}", class.course_id)).await;

    response.assert_problem(422, "course_has_assignments");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn deleting_a_course_removes_its_slots_and_content(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;
    create_slot(&college, &class).await;
    insert_content(&college, &class).await;

    college.admin.delete(&format!("/courses/{}", class.course_id)).await.assert_status_success();

    for table in ["slots", "content_items", "course_faculty", "course_sections"] {
        assert_eq!(count_rows(&college, table).await, 0, "{table}");
    }
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn deleting_a_course_keeps_its_attendance(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;
    let sheet = json!({
        "courseId": class.course_id, "sectionId": class.section_id, "date": "2027-01-11", "baseUpdatedAt": null,
        "records": [{"studentId": class.student.id, "status": "present"}],
    });
    class.faculty.put("/attendance/sheet", sheet).await.assert_status_success();

    college.admin.delete(&format!("/courses/{}", class.course_id)).await.assert_status_success();

    assert_eq!(count_rows(&college, "attendance_records").await, 1);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn giving_a_lecturer_a_course_conflicts_with_an_older_edit_of_their_courses(pool: PgPool) {
    let college = College::new(pool).await;
    let faculty = college.create_user("faculty", "Meera Nair").await;
    let path = format!("/users/{}", faculty.id);
    let version = college.admin.get(&path).await.get_body()["updatedAt"].clone();
    let course = json!({"code": "CS401", "title": "Compilers", "facultyIds": [faculty.id], "sectionIds": []});
    college.admin.post("/courses", course).await.assert_status_success();

    let response = college.admin.patch(&path, json!({"baseUpdatedAt": version, "courseIds": []})).await;

    response.assert_problem(409, "version_conflict");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn courses_of_one_lecturer_can_be_created_concurrently(pool: PgPool) {
    let college = College::new(pool).await;
    let faculty = college.create_user("faculty", "Meera Nair").await;

    let requests = (0..8).map(|index| {
        let course = json!({"code": format!("CS{index}"), "title": "Seminar", "facultyIds": [faculty.id], "sectionIds": []});
        college.admin.post("/courses", course).into_future()
    });

    for response in futures_util::future::join_all(requests).await {
        response.assert_status_success();
    }
}
