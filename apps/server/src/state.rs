use std::ops::Deref;
use std::sync::Arc;

use sqlx::PgPool;
use tokio_util::sync::CancellationToken;

use crate::clock::Clock;
use crate::config::Config;
use crate::modules::attachments::store::PhotoStore;
use crate::modules::auth::passwords::PasswordHasher;
use crate::modules::auth::throttle::Throttle;
use crate::modules::auth::tokens::TokenKeys;
use crate::modules::mail::mailer::Mailer;
use crate::modules::notices::hub::NoticeHub;

/// What handlers and jobs depend on. Cloning it is cheap.
#[derive(Clone)]
pub struct AppState(Arc<Dependencies>);

pub struct Dependencies {
    pub pool: PgPool,
    pub clock: Arc<dyn Clock>,
    /// Cancelled when the process begins to shut down.
    pub shutdown: CancellationToken,
    pub token_keys: TokenKeys,
    pub password_hasher: PasswordHasher,
    pub throttle: Throttle,
    pub photo_store: PhotoStore,
    pub mailer: Mailer,
    pub notice_hub: NoticeHub,
}

impl AppState {
    pub fn new(config: &Config, pool: PgPool, clock: Arc<dyn Clock>) -> anyhow::Result<Self> {
        Ok(Self(Arc::new(Dependencies {
            pool,
            clock,
            shutdown: CancellationToken::new(),
            token_keys: TokenKeys::new(&config.jwt_secret)?,
            password_hasher: PasswordHasher::new(config)?,
            throttle: Throttle::new(config)?,
            photo_store: PhotoStore::new(config)?,
            mailer: Mailer::new(config)?,
            notice_hub: NoticeHub::default(),
        })))
    }
}

impl Deref for AppState {
    type Target = Dependencies;

    fn deref(&self) -> &Dependencies {
        &self.0
    }
}
