//! Limits on password guesses, setup code guesses and reset requests. The counters are in the
//! database, so the limits hold across replicas.

use std::net::IpAddr;

use chrono::{DateTime, TimeDelta, Utc};
use ipnet::{IpNet, Ipv6Net};
use sha2::{Digest, Sha256};
use sqlx::PgExecutor;
use uuid::Uuid;

use super::client_address::ClientAddress;
use crate::config::Config;
use crate::error::{ApiError, ApiResult, ErrorCode};

const WINDOW: TimeDelta = TimeDelta::minutes(15);
const ACCOUNT_AND_ADDRESS_LIMIT: i32 = 10;
/// Loose, so that a stranger at one address cannot lock the account's owner out.
const ACCOUNT_LIMIT: i32 = 100;
/// Loose, because a campus shares one address.
const ADDRESS_LIMIT: i32 = 1000;
/// One IPv6 subscriber controls a whole network of this size.
const IPV6_PREFIX_LENGTH: u8 = 64;

pub struct Throttle {
    pub trusted_proxies: Vec<IpNet>,
}

impl Throttle {
    pub fn new(config: &Config) -> anyhow::Result<Self> {
        Ok(Self { trusted_proxies: config.trusted_proxies.clone() })
    }
}

/// Each action is counted separately, so that wrong passwords do not block a reset.
#[derive(Clone, Copy, Debug)]
pub enum ThrottledAction {
    PasswordGuess,
    SetupCodeGuess,
    ResetRequest,
}

/// The three counters that one attempt counts towards.
pub struct AttemptCounters {
    account_and_address_key: Vec<u8>,
    account_key: Vec<u8>,
    address_key: Vec<u8>,
}

impl AttemptCounters {
    pub fn new(action: ThrottledAction, tenant_id: Uuid, email: &str, address: ClientAddress) -> Self {
        let network = match address.0 {
            IpAddr::V4(address) => address.to_string(),
            IpAddr::V6(address) => Ipv6Net::new_assert(address, IPV6_PREFIX_LENGTH).trunc().to_string(),
        };
        let build_key = |scope: String| Sha256::digest(format!("{action:?} {scope}")).to_vec();
        Self {
            account_and_address_key: build_key(format!("{tenant_id} {email} {network}")),
            account_key: build_key(format!("{tenant_id} {email}")),
            address_key: build_key(network),
        }
    }

    /// Fails with `rate_limited` if any counter has reached its limit.
    pub async fn check_limits(&self, executor: impl PgExecutor<'_>, now: DateTime<Utc>) -> ApiResult<()> {
        let blocked_until = sqlx::query_scalar!(
            "SELECT max(c.window_ends_at)
             FROM unnest($1::bytea[], $2::integer[]) AS l (key, attempt_limit) JOIN attempt_counters c USING (key)
             WHERE c.attempt_count >= l.attempt_limit AND c.window_ends_at > $3",
            &self.get_keys(),
            &[ACCOUNT_AND_ADDRESS_LIMIT, ACCOUNT_LIMIT, ADDRESS_LIMIT],
            now,
        )
        .fetch_one(executor)
        .await?;
        blocked_until.map_or(Ok(()), |blocked_until| Err(build_rate_limited_error(blocked_until - now)))
    }

    pub async fn record_attempt(&self, executor: impl PgExecutor<'_>, now: DateTime<Utc>) -> ApiResult<()> {
        sqlx::query!(
            "INSERT INTO attempt_counters AS c (key, attempt_count, window_ends_at)
             SELECT unnest($1::bytea[]), 1, $3
             ON CONFLICT (key) DO UPDATE
             SET attempt_count = CASE WHEN c.window_ends_at > $2 THEN c.attempt_count + 1 ELSE 1 END,
                 window_ends_at = CASE WHEN c.window_ends_at > $2 THEN c.window_ends_at ELSE $3 END",
            &self.get_keys(),
            now,
            now + WINDOW,
        )
        .execute(executor)
        .await?;
        Ok(())
    }

    /// Forgets this address's attempts on the account, once it has proved to be the owner's.
    pub async fn reset_attempts(&self, executor: impl PgExecutor<'_>) -> ApiResult<()> {
        sqlx::query!("DELETE FROM attempt_counters WHERE key = $1", self.account_and_address_key)
            .execute(executor)
            .await?;
        Ok(())
    }

    fn get_keys(&self) -> [Vec<u8>; 3] {
        [self.account_and_address_key.clone(), self.account_key.clone(), self.address_key.clone()]
    }
}

fn build_rate_limited_error(wait: TimeDelta) -> ApiError {
    let wait_seconds = wait.num_seconds().max(1).cast_unsigned();
    let title = match wait_seconds.div_ceil(60) {
        1 => "Too many attempts. Try again in 1 minute.".to_owned(),
        minutes => format!("Too many attempts. Try again in {minutes} minutes."),
    };
    ApiError::new(
        ErrorCode::RateLimited,
        title,
        format!("the attempt limit resets in {wait_seconds} seconds"),
    )
}
