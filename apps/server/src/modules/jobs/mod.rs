//! Scheduled jobs. Every replica schedules all of them, and the first to claim a run performs it.

mod repository;

use chrono::TimeDelta;
use tokio_cron_scheduler::{JobScheduler, JobSchedulerError};

use crate::error::ApiResult;
use crate::modules::attachments::cleanup::delete_unreferenced_photos;
use crate::modules::auth::repository::delete_expired_credentials;
use crate::modules::mail::delivery::deliver_pending_mail;
use crate::modules::notices::reminders::send_due_reminders;
use crate::state::AppState;

/// A phone can resend a write after weeks offline, and must still get the first result.
const IDEMPOTENCY_KEY_LIFETIME: TimeDelta = TimeDelta::days(180);

#[derive(Clone, Copy, Debug)]
pub enum Job {
    DeliverMail,
    SendDueReminders,
    DeleteExpiredCredentials,
    DeleteUnreferencedPhotos,
    DeleteExpiredIdempotencyKeys,
}

const JOBS: [Job; 5] = [
    Job::DeliverMail,
    Job::SendDueReminders,
    Job::DeleteExpiredCredentials,
    Job::DeleteUnreferencedPhotos,
    Job::DeleteExpiredIdempotencyKeys,
];

impl Job {
    /// The cron expression (UTC, starting with seconds) and the interval between its runs.
    fn get_schedule(self) -> (&'static str, TimeDelta) {
        match self {
            Self::DeliverMail => ("0 * * * * *", TimeDelta::minutes(1)),
            Self::SendDueReminders => ("0 */5 * * * *", TimeDelta::minutes(5)),
            Self::DeleteExpiredCredentials => ("0 17 * * * *", TimeDelta::hours(1)),
            Self::DeleteUnreferencedPhotos => ("0 37 * * * *", TimeDelta::hours(1)),
            Self::DeleteExpiredIdempotencyKeys => ("0 47 21 * * *", TimeDelta::days(1)),
        }
    }
}

pub async fn start_scheduler(state: &AppState) -> Result<JobScheduler, JobSchedulerError> {
    let scheduler = JobScheduler::new().await?;
    for job in JOBS {
        let state = state.clone();
        let (cron_expression, _) = job.get_schedule();
        let cron_job = tokio_cron_scheduler::Job::new_async(cron_expression, move |_, _| {
            let state = state.clone();
            Box::pin(async move {
                if let Err(error) = run_job(&state, job).await {
                    tracing::warn!(?job, %error, "the job failed");
                }
            })
        })?;
        scheduler.add(cron_job).await?;
    }
    scheduler.start().await?;
    Ok(scheduler)
}

/// Returns false, and does nothing, when another replica has claimed this run.
pub async fn run_job(state: &AppState, job: Job) -> ApiResult<bool> {
    let now = state.clock.now();
    let (_, interval) = job.get_schedule();
    // Half an interval separates two runs even when the replicas' clocks differ.
    if !repository::claim_run(&state.pool, &format!("{job:?}"), now, now - interval / 2).await? {
        return Ok(false);
    }
    match job {
        Job::DeliverMail => deliver_pending_mail(state).await?,
        Job::SendDueReminders => send_due_reminders(&state.pool, now).await?,
        Job::DeleteExpiredCredentials => delete_expired_credentials(&state.pool, now).await?,
        Job::DeleteUnreferencedPhotos => delete_unreferenced_photos(state).await?,
        Job::DeleteExpiredIdempotencyKeys => {
            repository::delete_idempotency_keys(&state.pool, now - IDEMPOTENCY_KEY_LIFETIME).await?;
        }
    }
    Ok(true)
}
