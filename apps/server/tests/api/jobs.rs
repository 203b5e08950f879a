use chrono::TimeDelta;
use semestra_server::modules::jobs::{Job, run_job, start_scheduler};
use serde_json::json;
use sqlx::PgPool;

use crate::support::{College, ResponseExt, TestApp};

async fn count_keys_after_cleanup(pool: PgPool, key_age: TimeDelta) -> i64 {
    let college = College::new(pool.clone()).await;
    let request = college.admin.post("/sections", json!({"name": "CSE 3A", "year": 3}));
    request.add_header("idempotency-key", "key").await.get_body();
    college.app.clock.advance_time(key_age);

    run_job(&college.app.state, Job::DeleteExpiredIdempotencyKeys).await.unwrap();

    sqlx::query_scalar("SELECT count(*) FROM idempotency_keys").fetch_one(&pool).await.unwrap()
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn only_one_replica_performs_a_run(pool: PgPool) {
    let (first_replica, second_replica) = (TestApp::new(pool.clone()), TestApp::new(pool));

    let (first_result, second_result) = tokio::join!(
        run_job(&first_replica.state, Job::SendDueReminders),
        run_job(&second_replica.state, Job::SendDueReminders),
    );

    assert_ne!(first_result.unwrap(), second_result.unwrap());
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn job_runs_again_after_its_interval(pool: PgPool) {
    let app = TestApp::new(pool);
    run_job(&app.state, Job::SendDueReminders).await.unwrap();

    app.clock.advance_time(TimeDelta::minutes(5));

    assert!(run_job(&app.state, Job::SendDueReminders).await.unwrap());
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn scheduler_accepts_every_cron_expression(pool: PgPool) {
    let mut scheduler = start_scheduler(&TestApp::new(pool).state).await.unwrap();

    assert!(scheduler.time_till_next_job().await.is_ok());
    scheduler.shutdown().await.unwrap();
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn idempotency_key_is_kept_for_180_days(pool: PgPool) {
    assert_eq!(count_keys_after_cleanup(pool, TimeDelta::days(180)).await, 1);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn idempotency_key_is_deleted_after_180_days(pool: PgPool) {
    assert_eq!(count_keys_after_cleanup(pool, TimeDelta::days(181)).await, 0);
}
