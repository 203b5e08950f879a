use std::net::SocketAddr;
use std::sync::Arc;

use axum::Extension;
use axum::extract::ConnectInfo;
use axum_test::TestServer;
use semestra_server::config::{Config, DatabaseConfig};
use semestra_server::http::router::build_router;
use semestra_server::state::AppState;
use sqlx::PgPool;
use tempfile::TempDir;
use url::Url;

use super::clock::TestClock;

/// The real router on a database of its own.
#[derive(Clone)]
pub struct TestApp {
    /// Sends requests without an access token.
    pub server: Arc<TestServer>,
    pub state: AppState,
    pub pool: PgPool,
    pub clock: Arc<TestClock>,
    pub storage_directory: Arc<TempDir>,
}

impl TestApp {
    pub fn new(pool: PgPool) -> Self {
        Self::with_config(pool, |_| {})
    }

    pub fn with_config(pool: PgPool, change_config: impl FnOnce(&mut Config)) -> Self {
        let storage_directory = Arc::new(TempDir::new().unwrap());
        let mut config = Config {
            database: DatabaseConfig { database_url: String::new(), database_pool_size: 5 },
            jwt_secret: "a secret for tests, 32 bytes or more".to_owned(),
            bind_address: "127.0.0.1:0".parse().unwrap(),
            storage_url: Url::from_directory_path(storage_directory.path()).unwrap(),
            smtp_url: None,
            mail_directory: None,
            mail_from: None,
            trusted_proxies: Vec::new(),
        };
        change_config(&mut config);

        let clock = Arc::new(TestClock::default());
        let state = AppState::new(&config, pool.clone(), clock.clone()).unwrap();
        let peer_address: SocketAddr = "127.0.0.1:50000".parse().unwrap();
        let router = build_router(state.clone()).layer(Extension(ConnectInfo(peer_address)));
        Self { server: Arc::new(TestServer::new(router)), state, pool, clock, storage_directory }
    }
}
