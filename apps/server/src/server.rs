//! The `serve` command: start-up and graceful shutdown.

use std::net::SocketAddr;
use std::sync::Arc;

use anyhow::Context;
use axum::serve::ListenerExt;
use tokio::net::TcpListener;
use tokio::signal::unix::{SignalKind, signal};

use crate::clock::SystemClock;
use crate::config::Config;
use crate::database;
use crate::http::router::build_router;
use crate::modules::mail::delivery::run_mail_worker;
use crate::state::AppState;

pub async fn serve_api(config: Config) -> anyhow::Result<()> {
    let pool = database::connect_pool(&config.database).await?;
    database::check_migrations(&pool).await?;
    let state = AppState::new(&config, pool, Arc::new(SystemClock))?;
    tokio::spawn(run_mail_worker(state.clone()));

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
    let service = build_router(state).into_make_service_with_connect_info::<SocketAddr>();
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
    Ok(())
}
