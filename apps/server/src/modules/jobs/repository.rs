use chrono::{DateTime, Utc};
use sqlx::PgPool;

use crate::error::ApiResult;

/// Records a run at `now`, unless the job's previous run started at or after `started_before`.
pub async fn claim_run(
    pool: &PgPool,
    name: &str,
    now: DateTime<Utc>,
    started_before: DateTime<Utc>,
) -> ApiResult<bool> {
    let result = sqlx::query!(
        "INSERT INTO job_runs (name, started_at) VALUES ($1, $2)
         ON CONFLICT (name) DO UPDATE SET started_at = $2 WHERE job_runs.started_at < $3",
        name,
        now,
        started_before,
    )
    .execute(pool)
    .await?;
    Ok(result.rows_affected() == 1)
}

pub async fn delete_idempotency_keys(pool: &PgPool, created_before: DateTime<Utc>) -> ApiResult<()> {
    sqlx::query!("DELETE FROM idempotency_keys WHERE created_at < $1", created_before).execute(pool).await?;
    Ok(())
}
