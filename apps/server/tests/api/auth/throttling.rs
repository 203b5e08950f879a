use axum_test::TestRequest;
use chrono::TimeDelta;
use futures_util::future::join_all;
use sqlx::PgPool;

use super::{EMAIL, PASSWORD};
use crate::support::{College, ResponseExt, TestApp};

const ATTEMPT_LIMIT: usize = 10;

async fn create_college_behind_proxy(pool: PgPool) -> College {
    let app =
        TestApp::with_config(pool, |config| config.trusted_proxies = vec!["127.0.0.0/8".parse().unwrap()]);
    app.create_college("RVC").await
}

fn sign_in_from(college: &College, forwarded_for: &str, email: &str, password: &str) -> TestRequest {
    college.sign_in(email, password).add_header("x-forwarded-for", forwarded_for)
}

async fn exhaust_attempts(college: &College, forwarded_for: &str) {
    for _ in 0..ATTEMPT_LIMIT {
        sign_in_from(college, forwarded_for, EMAIL, "wrong").await.assert_status_unauthorized();
    }
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn failed_sign_ins_block_the_correct_password_and_name_the_wait(pool: PgPool) {
    let college = College::new(pool).await;
    college.add_student_with_password().await;
    exhaust_attempts(&college, "192.0.2.1").await;
    college.app.clock.advance_time(TimeDelta::minutes(3));

    let problem = college.sign_in(EMAIL, PASSWORD).await.assert_problem(429, "rate_limited");

    assert_eq!(problem["title"], "Too many attempts. Try again in 12 minutes.");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn block_ends_after_15_minutes(pool: PgPool) {
    let college = College::new(pool).await;
    college.add_student_with_password().await;
    exhaust_attempts(&college, "192.0.2.1").await;

    college.app.clock.advance_time(TimeDelta::minutes(15));

    college.sign_in(EMAIL, PASSWORD).await.assert_status_ok();
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn stranger_cannot_lock_the_owner_out(pool: PgPool) {
    let college = create_college_behind_proxy(pool).await;
    college.add_student_with_password().await;

    exhaust_attempts(&college, "192.0.2.1").await;

    sign_in_from(&college, "192.0.2.2", EMAIL, PASSWORD).await.assert_status_ok();
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn entries_that_the_client_prepends_are_ignored(pool: PgPool) {
    let college = create_college_behind_proxy(pool).await;
    exhaust_attempts(&college, "192.0.2.1").await;

    let response = sign_in_from(&college, "192.0.2.2, 192.0.2.1", EMAIL, "wrong").await;

    response.assert_problem(429, "rate_limited");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn ipv6_addresses_of_one_network_share_a_counter(pool: PgPool) {
    let college = create_college_behind_proxy(pool).await;
    exhaust_attempts(&college, "2001:db8::1").await;

    sign_in_from(&college, "2001:db8::2", EMAIL, "wrong").await.assert_problem(429, "rate_limited");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn guesses_from_many_addresses_reach_the_account_limit(pool: PgPool) {
    let college = create_college_behind_proxy(pool).await;
    for host in 0..10 {
        exhaust_attempts(&college, &format!("192.0.2.{host}")).await;
    }

    sign_in_from(&college, "192.0.2.200", EMAIL, "wrong").await.assert_problem(429, "rate_limited");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn other_accounts_at_the_same_address_are_not_blocked(pool: PgPool) {
    let college = College::new(pool).await;
    exhaust_attempts(&college, "192.0.2.1").await;

    college.sign_in(&college.admin.email, "wrong").await.assert_problem(401, "invalid_credentials");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn parallel_guesses_cannot_outrun_the_limit(pool: PgPool) {
    let college = College::new(pool).await;
    college.add_student_with_password().await;

    let responses = join_all((0..40).map(|_| college.sign_in(EMAIL, "wrong").into_future())).await;

    let verified_count = responses.iter().filter(|response| response.status_code() == 401).count();
    assert!((ATTEMPT_LIMIT..ATTEMPT_LIMIT + 4).contains(&verified_count), "{verified_count}");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn setup_code_guesses_are_throttled(pool: PgPool) {
    let college = College::new(pool).await;
    let code = college.issue_setup_code(college.add_invited_student().await).await;
    for _ in 0..ATTEMPT_LIMIT {
        college.set_password("AAAA-AAAA-AAAA", PASSWORD).await.assert_problem(422, "invalid_setup_code");
    }

    college.set_password(&code, PASSWORD).await.assert_problem(429, "rate_limited");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn setting_a_password_lifts_the_block(pool: PgPool) {
    let college = College::new(pool).await;
    let code = college.issue_setup_code(college.add_invited_student().await).await;
    exhaust_attempts(&college, "192.0.2.1").await;

    college.set_password(&code, PASSWORD).await.assert_status_ok();

    college.sign_in(EMAIL, PASSWORD).await.assert_status_ok();
}
