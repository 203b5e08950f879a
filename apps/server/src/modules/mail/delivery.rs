//! Sends the outbox. Any number of replicas can do so at once.

use std::time::Duration;

use chrono::TimeDelta;

use super::repository::{self, PendingMail};
use crate::error::ApiResult;
use crate::state::AppState;

const SEND_TIMEOUT: Duration = Duration::from_secs(60);
/// Longer than `SEND_TIMEOUT`, so that a message is never sent by two workers at once.
const LEASE: TimeDelta = TimeDelta::minutes(2);
/// The delay after each failed attempt. A message that fails once more is dropped.
const RETRY_DELAY_MINUTES: [i64; 7] = [1, 5, 15, 60, 180, 360, 720];

/// Delivers mail as soon as a request of this process has queued it, until shutdown.
pub async fn run_mail_worker(state: AppState) {
    while state.shutdown.run_until_cancelled(state.mailer.wait_for_delivery_request()).await.is_some() {
        if let Err(error) = deliver_pending_mail(&state).await {
            tracing::warn!(%error, "cannot process the mail outbox");
        }
    }
}

/// Makes one attempt at every message that is due.
pub async fn deliver_pending_mail(state: &AppState) -> ApiResult<()> {
    while state.mailer.is_configured() && !state.shutdown.is_cancelled() {
        let now = state.clock.now();
        let Some(mail) = repository::claim_mail(&state.pool, now, now + LEASE).await? else { break };
        match send_with_timeout(state, &mail).await {
            Ok(()) => repository::delete_mail(&state.pool, mail.id).await?,
            Err(error) => {
                tracing::warn!(mail.id, mail.attempt_count, "cannot send mail: {error:#}");
                retry_or_drop_mail(state, &mail).await?;
            }
        }
    }
    Ok(())
}

async fn send_with_timeout(state: &AppState, mail: &PendingMail) -> anyhow::Result<()> {
    tokio::time::timeout(SEND_TIMEOUT, state.mailer.send_mail(mail)).await?
}

async fn retry_or_drop_mail(state: &AppState, mail: &PendingMail) -> ApiResult<()> {
    match RETRY_DELAY_MINUTES.get(mail.attempt_count as usize - 1) {
        Some(&minutes) => {
            repository::schedule_retry(&state.pool, mail.id, state.clock.now() + TimeDelta::minutes(minutes))
                .await
        }
        None => {
            tracing::error!(mail.id, mail.attempt_count, "dropping mail after its last attempt");
            repository::delete_mail(&state.pool, mail.id).await
        }
    }
}
