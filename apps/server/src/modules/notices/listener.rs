//! Receives PostgreSQL notifications and applies them to this process's sockets.

use std::time::Duration;

use anyhow::Context;
use sqlx::postgres::{PgListener, PgNotification, PgPoolOptions};
use tokio::time::{sleep, timeout};
use uuid::Uuid;

use super::models::SocketMessage;
use super::repository;
use super::socket::encode_message;
use crate::state::AppState;

/// The payload is notice ids, separated by commas.
const NOTICES_CHANNEL: &str = "notices";
/// The payload is a user id and a session id, separated by a comma.
const REVOKED_SESSIONS_CHANNEL: &str = "revoked_sessions";
const APPLICATION_NAME: &str = "semestra-listener";
/// After this long without a notification, a query checks that the connection is still open.
const IDLE_TIMEOUT: Duration = Duration::from_secs(30);
const QUERY_TIMEOUT: Duration = Duration::from_secs(5);
const RETRY_DELAY: Duration = Duration::from_secs(2);

/// Returns once the listener is connected. It then runs, and reconnects, until shutdown.
pub async fn start_listener(state: AppState) -> sqlx::Result<()> {
    let listener = connect_listener(&state).await?;
    tokio::spawn(async move { state.shutdown.run_until_cancelled(run_listener(&state, listener)).await });
    Ok(())
}

async fn run_listener(state: &AppState, mut listener: PgListener) {
    loop {
        if let Err(error) = process_next_notification(state, &mut listener).await {
            tracing::warn!("the notice listener failed: {error:#}");
            listener = reconnect_listener(state).await;
            // Notifications were lost meanwhile. Reconnecting makes clients authenticate and catch up.
            state.notice_hub.disconnect_all_sessions();
        }
    }
}

/// Uses a connection of its own, so that requests keep the whole pool.
async fn connect_listener(state: &AppState) -> sqlx::Result<PgListener> {
    let options = state.pool.connect_options().as_ref().clone().application_name(APPLICATION_NAME);
    let pool =
        PgPoolOptions::new().max_connections(1).acquire_timeout(QUERY_TIMEOUT).connect_lazy_with(options);
    let mut listener = PgListener::connect_with(&pool).await?;
    listener.eager_reconnect(false);
    listener.listen_all([NOTICES_CHANNEL, REVOKED_SESSIONS_CHANNEL]).await?;
    Ok(listener)
}

async fn reconnect_listener(state: &AppState) -> PgListener {
    loop {
        match connect_listener(state).await {
            Ok(listener) => return listener,
            Err(error) => tracing::warn!(%error, "cannot reconnect the notice listener"),
        }
        sleep(RETRY_DELAY).await;
    }
}

async fn process_next_notification(state: &AppState, listener: &mut PgListener) -> anyhow::Result<()> {
    match timeout(IDLE_TIMEOUT, listener.try_recv()).await {
        Ok(received) => apply_notification(state, &received?.context("the connection was closed")?).await,
        Err(_) => {
            timeout(QUERY_TIMEOUT, sqlx::query("SELECT 1").execute(listener)).await??;
            Ok(())
        }
    }
}

async fn apply_notification(state: &AppState, notification: &PgNotification) -> anyhow::Result<()> {
    let hub = &state.notice_hub;
    if !hub.has_subscribers() {
        return Ok(());
    }
    let ids: Vec<Uuid> = notification.payload().split(',').map(str::parse).collect::<Result<_, _>>()?;
    if let (REVOKED_SESSIONS_CHANNEL, &[user_id, session_id]) = (notification.channel(), ids.as_slice()) {
        hub.disconnect_session(user_id, session_id);
        return Ok(());
    }
    for notice in repository::find_notices(&state.pool, &ids).await? {
        hub.send_message(notice.user_id, &encode_message(&SocketMessage::Notice { notice }));
    }
    Ok(())
}
