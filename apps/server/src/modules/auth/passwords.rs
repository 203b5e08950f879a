//! Password hashing, off the async workers and with bounded concurrency.

use std::sync::Arc;
use std::thread::available_parallelism;

use tokio::sync::{OwnedSemaphorePermit, Semaphore};

use super::argon2_hash::{create_hash, verify_hash};
use super::models::NewPassword;
use crate::config::Config;
use crate::error::{ApiError, ApiResult};

/// Each hash in progress takes 19 MiB.
const MAX_CONCURRENT_HASHES: usize = 4;

pub struct PasswordHasher {
    semaphore: Arc<Semaphore>,
}

impl PasswordHasher {
    /// Leaves half of the cores to other requests.
    pub fn new(_config: &Config) -> anyhow::Result<Self> {
        let permit_count = (available_parallelism()?.get() / 2).clamp(1, MAX_CONCURRENT_HASHES);
        Ok(Self { semaphore: Arc::new(Semaphore::new(permit_count)) })
    }

    /// Call it before any query. A waiting request then holds no database connection, and parallel
    /// guesses cannot all pass the throttle before the first is counted.
    pub async fn acquire_permit(&self) -> ApiResult<HashPermit> {
        let permit = self.semaphore.clone().acquire_owned().await.map_err(ApiError::internal_error)?;
        Ok(HashPermit(Arc::new(permit)))
    }
}

pub struct HashPermit(Arc<OwnedSemaphorePermit>);

impl HashPermit {
    pub async fn hash_password(&self, password: &NewPassword) -> ApiResult<String> {
        let password = password.to_string();
        Ok(self.run_blocking(move || create_hash(&password)).await??)
    }

    /// False if `password_hash` is `None`: the user has not set a password.
    pub async fn verify_password(&self, password: &str, password_hash: Option<&str>) -> ApiResult<bool> {
        let Some(password_hash) = password_hash else { return Ok(false) };
        let (password, password_hash) = (password.to_owned(), password_hash.to_owned());
        Ok(self.run_blocking(move || verify_hash(&password, &password_hash)).await??)
    }

    /// The task shares the permit, because it keeps running if the request is cancelled.
    async fn run_blocking<T: Send + 'static>(
        &self,
        task: impl FnOnce() -> T + Send + 'static,
    ) -> ApiResult<T> {
        let permit = self.0.clone();
        tokio::task::spawn_blocking(move || {
            let _permit = permit;
            task()
        })
        .await
        .map_err(ApiError::internal_error)
    }
}
