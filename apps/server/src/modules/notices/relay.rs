//! Publishes the ids in `notice_outbox` with NOTIFY, outside the transactions that created them.

use std::time::Duration;

use sqlx::PgPool;

use crate::state::AppState;

const POLL_INTERVAL: Duration = Duration::from_millis(250);
const RETRY_DELAY: Duration = Duration::from_secs(5);
/// An id and its comma take 37 bytes, and a NOTIFY payload must be shorter than 8,000.
const IDS_PER_PAYLOAD: i64 = 200;

pub async fn run_relay(state: AppState) {
    let mut delay = POLL_INTERVAL;
    while state.shutdown.run_until_cancelled(tokio::time::sleep(delay)).await.is_some() {
        delay = match publish_notices(&state.pool).await {
            Ok(()) => POLL_INTERVAL,
            Err(error) => {
                tracing::warn!(%error, "cannot publish notices");
                RETRY_DELAY
            }
        };
    }
}

/// Safe to run on several replicas at once: only one of them deletes a given row.
pub async fn publish_notices(pool: &PgPool) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH published AS (DELETE FROM notice_outbox RETURNING notice_ids),
              numbered AS (
                  SELECT id, (row_number() OVER () - 1) / $1 AS payload_index FROM published, unnest(notice_ids) AS id
              )
         SELECT pg_notify('notices', string_agg(id::text, ',')) FROM numbered GROUP BY payload_index",
        IDS_PER_PAYLOAD,
    )
    .execute(pool)
    .await?;
    Ok(())
}
