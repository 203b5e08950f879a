use axum_test::TestResponse;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use super::fixtures::{
    count_rows, create_autumn_term, create_scheduled_class, create_slot, create_spring_term, insert_content,
    set_term,
};
use crate::support::{Class, College, ResponseExt, TestUser};

const LAST_DAY_BEFORE_AUTUMN: &str = "2027-07-18";
const FIRST_DAY_OF_AUTUMN: &str = "2027-07-19";

/// A college whose spring term has one scheduled class, and whose autumn term is empty.
struct Setup {
    college: College,
    class: Class,
    spring_id: Uuid,
    autumn_id: Uuid,
}

impl Setup {
    async fn new(pool: PgPool) -> Self {
        let college = College::new(pool).await;
        let spring_id = create_spring_term(&college).await;
        let autumn_id = create_autumn_term(&college).await;
        let class = create_scheduled_class(&college, "CS301", spring_id).await;
        Self { college, class, spring_id, autumn_id }
    }

    fn build_body(&self, moves: &[(Uuid, Option<Uuid>)]) -> Value {
        let moves: Vec<_> =
            moves.iter().map(|(from, to)| json!({"sectionId": from, "nextSectionId": to})).collect();
        json!({"fromTermId": self.spring_id, "toTermId": self.autumn_id, "sectionMoves": moves})
    }

    async fn apply_rollover(&self, moves: &[(Uuid, Option<Uuid>)]) -> TestResponse {
        self.college.admin.post("/terms/rollover?dryRun=false", self.build_body(moves)).await
    }

    async fn list_section_ids(&self, student: &TestUser, date: &str) -> Vec<Uuid> {
        sqlx::query_scalar(
            "SELECT section_id FROM section_memberships WHERE student_id = $1 AND period @> $2::date",
        )
        .bind(student.id)
        .bind(date)
        .fetch_all(&self.college.app.pool)
        .await
        .unwrap()
    }

    async fn list_courses(&self, term_id: Uuid) -> Vec<Value> {
        self.college.admin.get(&format!("/courses?termId={term_id}")).await.get_items()
    }
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn preview_reports_what_the_rollover_then_does(pool: PgPool) {
    let setup = Setup::new(pool).await;
    let moves = [(setup.class.section_id, None)];

    let preview = setup.college.admin.post("/terms/rollover", setup.build_body(&moves)).await.get_body();

    assert!(setup.list_courses(setup.autumn_id).await.is_empty());
    assert_eq!(preview["students"], json!({"movingCount": 0, "stayingCount": 0, "leavingCount": 1}));
    assert_eq!(setup.apply_rollover(&moves).await.get_body(), preview);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn course_is_copied_with_its_faculty_sections_and_slots(pool: PgPool) {
    let setup = Setup::new(pool).await;

    setup.apply_rollover(&[]).await.assert_status_ok();

    let copy = &setup.list_courses(setup.autumn_id).await[0];
    assert_eq!(copy["facultyIds"], json!([setup.class.faculty.id]));
    assert_eq!(copy["sectionIds"], json!([setup.class.section_id]));
    let path = format!("/timetable?courseId={}", copy["id"].as_str().unwrap());
    assert_eq!(setup.college.admin.get(&path).await.get_items()[0]["room"], "B-204");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn content_is_not_copied_by_default(pool: PgPool) {
    let setup = Setup::new(pool).await;
    insert_content(&setup.college, &setup.class).await;

    setup.apply_rollover(&[]).await.assert_status_ok();

    assert_eq!(count_rows(&setup.college, "content_items").await, 1);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn content_is_copied_with_its_photos_on_request(pool: PgPool) {
    let setup = Setup::new(pool).await;
    insert_content(&setup.college, &setup.class).await;
    let mut body = setup.build_body(&[]);
    body["copyContent"] = json!(true);

    let summary = setup.college.admin.post("/terms/rollover?dryRun=false", body).await.get_body();

    assert_eq!(summary["copiedContentCount"], 1);
    assert_eq!(count_rows(&setup.college, "content_attachments").await, 2);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn course_without_a_term_joins_the_ending_term(pool: PgPool) {
    let setup = Setup::new(pool).await;
    setup.college.create_course("MA201", &[], &[]).await;

    setup.apply_rollover(&[]).await.assert_status_ok();

    assert_eq!(setup.list_courses(setup.spring_id).await.len(), 2);
    assert_eq!(setup.list_courses(setup.autumn_id).await.len(), 2);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn course_without_a_term_cannot_join_a_term_that_has_its_code(pool: PgPool) {
    let setup = Setup::new(pool).await;
    setup.college.create_course("cs301", &[], &[]).await;

    let problem = setup.apply_rollover(&[]).await.assert_problem(422, "duplicate_value");

    assert!(problem["title"].as_str().unwrap().contains("cs301"));
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn code_that_the_next_term_has_is_skipped(pool: PgPool) {
    let setup = Setup::new(pool).await;
    set_term(&setup.college, setup.college.create_course("CS301", &[], &[]).await, setup.autumn_id).await;

    let summary = setup.apply_rollover(&[]).await.get_body();

    assert_eq!(summary["skippedCourseCodes"], json!(["CS301"]));
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn student_moves_one_step_on_the_first_day_of_the_next_term(pool: PgPool) {
    let setup = Setup::new(pool).await;
    let first_id = setup.class.section_id;
    let second_id = setup.college.create_section("CSE 2A").await;
    let third_id = setup.college.create_section("CSE 3A").await;

    setup
        .apply_rollover(&[(first_id, Some(second_id)), (second_id, Some(third_id))])
        .await
        .assert_status_ok();

    assert_eq!(setup.list_section_ids(&setup.class.student, LAST_DAY_BEFORE_AUTUMN).await, [first_id]);
    assert_eq!(setup.list_section_ids(&setup.class.student, FIRST_DAY_OF_AUTUMN).await, [second_id]);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn leaving_the_main_section_ends_additional_sections(pool: PgPool) {
    let setup = Setup::new(pool).await;
    let elective_id = setup.college.create_section("Robotics").await;
    setup.college.add_membership(&setup.class.student, elective_id, false, "(,)").await;

    setup.apply_rollover(&[(setup.class.section_id, None)]).await.assert_status_ok();

    assert!(setup.list_section_ids(&setup.class.student, FIRST_DAY_OF_AUTUMN).await.is_empty());
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn leaving_an_additional_section_keeps_the_main_section(pool: PgPool) {
    let setup = Setup::new(pool).await;
    let elective_id = setup.college.create_section("Robotics").await;
    setup.college.add_membership(&setup.class.student, elective_id, false, "(,)").await;

    setup.apply_rollover(&[(elective_id, None)]).await.assert_status_ok();

    assert_eq!(
        setup.list_section_ids(&setup.class.student, FIRST_DAY_OF_AUTUMN).await,
        [setup.class.section_id]
    );
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn student_added_after_the_ending_term_is_not_moved(pool: PgPool) {
    let setup = Setup::new(pool).await;
    setup.college.app.clock.set_time("2027-07-01T09:00:00+05:30");
    let new_student = setup.college.create_student("Kiran Shah", setup.class.section_id).await;

    setup.apply_rollover(&[(setup.class.section_id, None)]).await.assert_status_ok();

    assert_eq!(setup.list_section_ids(&new_student, FIRST_DAY_OF_AUTUMN).await, [setup.class.section_id]);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn incoming_cohort_sees_only_the_next_terms_course(pool: PgPool) {
    let setup = Setup::new(pool).await;
    let junior_section_id = setup.college.create_section("CSE 2A").await;
    let junior = setup.college.create_student("Kiran Shah", junior_section_id).await;

    setup.apply_rollover(&[(junior_section_id, Some(setup.class.section_id))]).await.assert_status_ok();

    let courses = junior.get("/courses?scope=all").await.get_items();
    assert_eq!(courses.iter().map(|course| &course["termName"]).collect::<Vec<_>>(), ["Autumn 2027"]);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn overlap_in_the_next_term_cancels_the_whole_rollover(pool: PgPool) {
    let setup = Setup::new(pool).await;
    let autumn_class = setup.college.create_class("CS401").await;
    set_term(&setup.college, autumn_class.course_id, setup.autumn_id).await;
    create_slot(&setup.college, &autumn_class).await;

    setup.apply_rollover(&[]).await.assert_problem(422, "slot_overlap");

    assert_eq!(count_rows(&setup.college, "courses").await, 2);
    assert_eq!(count_rows(&setup.college, "term_rollovers").await, 0);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn concurrent_rollovers_apply_once(pool: PgPool) {
    let setup = Setup::new(pool).await;

    let (first, second) = tokio::join!(setup.apply_rollover(&[]), setup.apply_rollover(&[]));

    let mut statuses = [first.status_code().as_u16(), second.status_code().as_u16()];
    statuses.sort_unstable();
    assert_eq!(statuses, [200, 422]);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn next_term_must_start_after_the_ending_term(pool: PgPool) {
    let setup = Setup::new(pool).await;
    let body = json!({"fromTermId": setup.autumn_id, "toTermId": setup.spring_id});

    let response = setup.college.admin.post("/terms/rollover", body).await;

    assert!(response.assert_problem(422, "validation_failed")["fieldErrors"]["toTermId"].is_string());
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn another_tenants_section_is_not_found(pool: PgPool) {
    let setup = Setup::new(pool).await;
    let foreign_section_id = setup.college.app.create_college("HIT").await.create_section("ME 1A").await;

    let response = setup.apply_rollover(&[(foreign_section_id, None)]).await;

    response.assert_problem(404, "not_found");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn faculty_cannot_roll_over(pool: PgPool) {
    let setup = Setup::new(pool).await;

    setup.class.faculty.post("/terms/rollover", setup.build_body(&[])).await.assert_problem(403, "forbidden");
}
