//! One client's WebSocket.

use std::time::Duration;

use axum::extract::ws::{CloseCode, CloseFrame, Message, Utf8Bytes, WebSocket, WebSocketUpgrade, close_code};
use axum::response::{IntoResponse, Response};
use bytes::Bytes;
use tokio::time::{Instant, MissedTickBehavior, interval_at, timeout};

use super::hub::Subscription;
use super::models::{SocketCredentials, SocketMessage};
use crate::error::ApiError;
use crate::modules::auth::current_user::authenticate_token;
use crate::state::AppState;

const AUTHENTICATION_TIMEOUT: Duration = Duration::from_secs(10);
const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(25);
const SEND_TIMEOUT: Duration = Duration::from_secs(10);
/// The default is 128 KiB for each socket. A client sends only its token and pongs.
const READ_BUFFER_BYTES: usize = 512;
const MAX_MESSAGE_BYTES: usize = 2048;
/// The client must refresh its access token before it reconnects.
const UNAUTHENTICATED_CLOSE_CODE: CloseCode = 4401;

pub fn accept_socket(state: AppState, upgrade: WebSocketUpgrade) -> Response {
    upgrade
        .read_buffer_size(READ_BUFFER_BYTES)
        .max_frame_size(MAX_MESSAGE_BYTES)
        .max_message_size(MAX_MESSAGE_BYTES)
        .on_upgrade(move |socket| serve_socket(state, socket))
}

pub fn encode_message(message: &SocketMessage) -> Utf8Bytes {
    serde_json::to_string(message).expect("socket messages serialize to JSON").into()
}

async fn serve_socket(state: AppState, mut socket: WebSocket) {
    let _task_token = state.notice_hub.socket_tasks.token();
    let code = tokio::select! {
        Err(code) = stream_notices(&state, &mut socket) => code,
        () = state.shutdown.cancelled() => close_code::AWAY,
    };
    // The peer may already be gone, in which case there is nobody to tell.
    let _ = send_frame(&mut socket, Message::Close(Some(CloseFrame { code, reason: "".into() }))).await;
}

/// Runs until the socket must close, and fails with the close code.
async fn stream_notices(state: &AppState, socket: &mut WebSocket) -> Result<(), CloseCode> {
    // Boxed, so that an idle socket does not keep the memory of the queries' futures.
    let mut subscription = Box::pin(authenticate_socket(state, socket)).await?;
    send_frame(socket, Message::Text(encode_message(&SocketMessage::Ready))).await?;

    let mut heartbeat = interval_at(Instant::now() + HEARTBEAT_INTERVAL, HEARTBEAT_INTERVAL);
    heartbeat.set_missed_tick_behavior(MissedTickBehavior::Delay);
    let mut is_pong_pending = false;
    loop {
        tokio::select! {
            message = subscription.receiver.recv() => {
                send_frame(socket, Message::Text(message.ok_or(close_code::RESTART)?)).await?;
            }
            frame = socket.recv() => match frame {
                Some(Ok(Message::Pong(_))) => is_pong_pending = false,
                // After a close frame, the next read sends the reply and ends the stream.
                Some(Ok(Message::Ping(_) | Message::Close(_))) => {}
                Some(Ok(Message::Text(_) | Message::Binary(_))) => return Err(close_code::POLICY),
                Some(Err(_)) | None => return Err(close_code::AWAY),
            },
            _ = heartbeat.tick() => {
                if is_pong_pending {
                    return Err(close_code::AWAY);
                }
                is_pong_pending = true;
                send_frame(socket, Message::Ping(Bytes::new())).await?;
                // JavaScript clients answer pings but cannot observe them.
                send_frame(socket, Message::Text(encode_message(&SocketMessage::Heartbeat))).await?;
            }
        }
    }
}

async fn authenticate_socket<'state>(
    state: &'state AppState,
    socket: &mut WebSocket,
) -> Result<Subscription<'state>, CloseCode> {
    let Ok(Some(Ok(Message::Text(text)))) = timeout(AUTHENTICATION_TIMEOUT, socket.recv()).await else {
        return Err(close_code::POLICY);
    };
    let credentials: SocketCredentials = serde_json::from_str(&text).map_err(|_| close_code::POLICY)?;
    let user = authenticate_token(state, &credentials.access_token).await.map_err(get_close_code)?;
    let subscription = state.notice_hub.add_subscriber(user.id, user.session_id);
    // Checked again, because a revocation before the line above reached no subscriber.
    authenticate_token(state, &credentials.access_token).await.map_err(get_close_code)?;
    Ok(subscription)
}

fn get_close_code(error: ApiError) -> CloseCode {
    if error.into_response().status().is_server_error() {
        close_code::AGAIN
    } else {
        UNAUTHENTICATED_CLOSE_CODE
    }
}

async fn send_frame(socket: &mut WebSocket, frame: Message) -> Result<(), CloseCode> {
    match timeout(SEND_TIMEOUT, socket.send(frame)).await {
        Ok(Ok(())) => Ok(()),
        Ok(Err(_)) | Err(_) => Err(close_code::AWAY),
    }
}
