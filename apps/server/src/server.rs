//! The `serve` command: start-up and graceful shutdown.

use std::net::SocketAddr;
use std::sync::Arc;
use std::time::Duration;

use anyhow::Context;
use axum::serve::ListenerExt;
use tokio::net::TcpListener;
use tokio::signal::unix::{SignalKind, signal};

use crate::clock::SystemClock;
use crate::config::Config;
use crate::database;
use crate::http::router::build_router;
use crate::modules::jobs::start_scheduler;
use crate::modules::mail::delivery::run_mail_worker;
use crate::modules::notices::listener::start_listener;
use crate::modules::notices::relay::run_relay;
use crate::state::AppState;

const SOCKET_CLOSE_TIMEOUT: Duration = Duration::from_secs(2);

pub async fn serve_api(config: Config) -> anyhow::Result<()> {
    let pool = database::connect_pool(&config.database).await?;
    database::check_migrations(&pool).await?;
    let state = AppState::new(&config, pool, Arc::new(SystemClock))?;
    tokio::spawn(run_mail_worker(state.clone()));
    tokio::spawn(run_relay(state.clone()));
    start_listener(state.clone()).await.context("cannot LISTEN for notices")?;
    let mut scheduler = start_scheduler(&state).await.context("cannot start the job scheduler")?;

    let listener = TcpListener::bind(config.bind_address)
        .await
        .with_context(|| format!("cannot listen on BIND_ADDRESS {}", config.bind_address))?;
    tracing::info!(address = %listener.local_addr()?, "listening");
    let listener = listener.tap_io(|stream| {
        if let Err(error) = stream.set_nodelay(true) {
            tracing::debug!(%error, "cannot set TCP_NODELAY");
        }
    });

    let mut interrupt = signal(SignalKind::interrupt())?;
    let mut terminate = signal(SignalKind::terminate())?;
    let shutdown = state.shutdown.clone();
    let service = build_router(state.clone()).into_make_service_with_connect_info::<SocketAddr>();
    axum::serve(listener, service)
        .with_graceful_shutdown(async move {
            tokio::select! {
                _ = interrupt.recv() => {}
                _ = terminate.recv() => {}
            }
            tracing::info!("shutting down after requests in progress");
            shutdown.cancel();
        })
        .await?;

    scheduler.shutdown().await.context("cannot stop the job scheduler")?;
    // axum does not wait for upgraded connections.
    if tokio::time::timeout(SOCKET_CLOSE_TIMEOUT, state.notice_hub.wait_for_sockets()).await.is_err() {
        tracing::warn!("exiting before every WebSocket has closed");
    }
    Ok(())
}
