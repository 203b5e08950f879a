mod smtp_listener;

use axum_test::TestRequest;
use chrono::TimeDelta;
use semestra_server::modules::mail::delivery::{deliver_pending_mail, run_mail_worker};
use serde_json::json;
use sqlx::PgPool;

use self::smtp_listener::SmtpListener;
use crate::auth::{EMAIL, PASSWORD};
use crate::support::{College, ResponseExt, TestApp};

async fn create_college_with_smtp(pool: PgPool) -> (College, SmtpListener) {
    let listener = SmtpListener::start().await;
    let app = TestApp::with_config(pool, |config| {
        config.smtp_url = Some(format!("smtp://{}", listener.address));
        config.mail_from = Some("no-reply@college.example".parse().unwrap());
    });
    (app.create_college("RVC").await, listener)
}

async fn deliver_mail(college: &College, listener: &mut SmtpListener) -> Vec<String> {
    deliver_pending_mail(&college.app.state).await.unwrap();
    listener.take_messages()
}

async fn count_outbox_rows(college: &College) -> i64 {
    sqlx::query_scalar("SELECT count(*) FROM mail_outbox").fetch_one(&college.app.pool).await.unwrap()
}

fn request_reset(college: &College, email: &str) -> TestRequest {
    college.app.server.post("/auth/forgot-password").json(&json!({"tenantId": college.id, "email": email}))
}

fn find_setup_code(message: &str) -> &str {
    message.lines().find_map(|line| line.strip_prefix("Setup code: ")).unwrap()
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn new_user_is_mailed_a_working_code(pool: PgPool) {
    let (college, mut listener) = create_college_with_smtp(pool).await;
    tokio::spawn(run_mail_worker(college.app.state.clone()));

    college.add_invited_student().await;

    let message = listener.messages.recv().await.unwrap();
    assert!(message.contains(&format!("To: {EMAIL}")));
    college.set_password(find_setup_code(&message), PASSWORD).await.assert_status_ok();
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn sent_mail_is_erased(pool: PgPool) {
    let (college, mut listener) = create_college_with_smtp(pool).await;
    college.add_invited_student().await;

    assert_eq!(deliver_mail(&college, &mut listener).await.len(), 1);

    assert_eq!(count_outbox_rows(&college).await, 0);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn refused_mail_is_retried_after_a_minute(pool: PgPool) {
    let (college, mut listener) = create_college_with_smtp(pool).await;
    college.add_invited_student().await;
    listener.set_refusing(true);
    deliver_mail(&college, &mut listener).await;
    listener.set_refusing(false);
    assert!(deliver_mail(&college, &mut listener).await.is_empty());

    college.app.clock.advance_time(TimeDelta::minutes(1));

    assert_eq!(deliver_mail(&college, &mut listener).await.len(), 1);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn mail_is_dropped_after_eight_attempts(pool: PgPool) {
    let (college, mut listener) = create_college_with_smtp(pool).await;
    college.add_invited_student().await;
    listener.set_refusing(true);

    for _ in 0..8 {
        assert_eq!(count_outbox_rows(&college).await, 1);
        deliver_mail(&college, &mut listener).await;
        college.app.clock.advance_time(TimeDelta::hours(12));
    }

    assert_eq!(count_outbox_rows(&college).await, 0);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn concurrent_workers_send_each_message_once(pool: PgPool) {
    let (college, mut listener) = create_college_with_smtp(pool).await;
    for _ in 0..6 {
        college.create_user("student", "Student").await;
    }
    let request = json!({"delivery": "mail", "role": "student"});
    college.admin.post("/users/setup-codes", request).await.assert_status_ok();

    let state = &college.app.state;
    tokio::try_join!(deliver_pending_mail(state), deliver_pending_mail(state)).unwrap();

    assert_eq!(listener.take_messages().len(), 6);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn showing_a_code_can_keep_the_mailed_invitation(pool: PgPool) {
    let (college, mut listener) = create_college_with_smtp(pool).await;
    let id = college.add_invited_student().await;

    let shown = college.admin.post(&format!("/users/{id}/setup-code?keepInvitation=true"), json!({})).await;

    assert_eq!(shown.get_body()["mailed"], true);
    let [message] = &deliver_mail(&college, &mut listener).await[..] else { panic!("expected one message") };
    college.set_password(find_setup_code(message), PASSWORD).await.assert_status_ok();
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn changing_the_email_cancels_the_mailed_code(pool: PgPool) {
    let (college, mut listener) = create_college_with_smtp(pool).await;
    let user = json!({"role": "student", "name": "Asha Rao", "email": "mistyped@college.example"});
    let id = college.admin.post("/users", user).await.get_id();
    let messages = deliver_mail(&college, &mut listener).await;

    college.admin.patch(&format!("/users/{id}"), json!({"email": EMAIL})).await.assert_status_ok();

    college
        .set_password(find_setup_code(&messages[0]), PASSWORD)
        .await
        .assert_problem(422, "invalid_setup_code");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn mailed_reset_sets_a_new_password(pool: PgPool) {
    let (college, mut listener) = create_college_with_smtp(pool).await;
    college.add_student_with_password().await;
    request_reset(&college, EMAIL).await.assert_status_success();
    let messages = deliver_mail(&college, &mut listener).await;

    college.set_password(find_setup_code(&messages[0]), "a new password").await.assert_status_ok();

    college.sign_in(EMAIL, "a new password").await.assert_status_ok();
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn reset_code_expires_after_an_hour(pool: PgPool) {
    let (college, mut listener) = create_college_with_smtp(pool).await;
    college.add_student_with_password().await;
    request_reset(&college, EMAIL).await.assert_status_success();
    let messages = deliver_mail(&college, &mut listener).await;

    college.app.clock.advance_time(TimeDelta::hours(1));

    college
        .set_password(find_setup_code(&messages[0]), PASSWORD)
        .await
        .assert_problem(422, "invalid_setup_code");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn reset_request_keeps_the_admins_code(pool: PgPool) {
    let (college, _listener) = create_college_with_smtp(pool).await;
    let admin_code = college.issue_setup_code(college.add_invited_student().await).await;

    request_reset(&college, EMAIL).await.assert_status_success();

    college.set_password(&admin_code, PASSWORD).await.assert_status_ok();
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn reset_for_an_unknown_email_sends_nothing(pool: PgPool) {
    let (college, mut listener) = create_college_with_smtp(pool).await;

    request_reset(&college, "nobody@college.example").await.assert_status_success();

    assert!(deliver_mail(&college, &mut listener).await.is_empty());
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn reset_requests_are_throttled(pool: PgPool) {
    let (college, _listener) = create_college_with_smtp(pool).await;
    for _ in 0..10 {
        request_reset(&college, EMAIL).await.assert_status_success();
    }

    request_reset(&college, EMAIL).await.assert_problem(429, "rate_limited");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn reset_without_mail_points_to_the_admin(pool: PgPool) {
    let college = College::new(pool).await;

    let problem = request_reset(&college, EMAIL).await.assert_problem(422, "mail_not_configured");

    assert!(problem["title"].as_str().unwrap().contains("Ask your admin"));
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn mail_directory_receives_a_file_per_message(pool: PgPool) {
    let directory = tempfile::tempdir().unwrap();
    let app = TestApp::with_config(pool, |config| {
        config.mail_directory = Some(directory.path().to_owned());
        config.mail_from = Some("no-reply@college.example".parse().unwrap());
    });
    app.create_college("RVC").await.add_invited_student().await;

    deliver_pending_mail(&app.state).await.unwrap();

    assert_eq!(std::fs::read_dir(directory.path()).unwrap().count(), 1);
}
