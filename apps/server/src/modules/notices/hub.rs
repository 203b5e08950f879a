//! The WebSockets that this process holds, by user.

use std::collections::HashMap;
use std::sync::{Mutex, MutexGuard, PoisonError};

use axum::extract::ws::Utf8Bytes;
use tokio::sync::mpsc::{self, Receiver, Sender};
use tokio_util::task::TaskTracker;
use uuid::Uuid;

/// A socket that falls this many messages behind is disconnected.
const QUEUE_CAPACITY: usize = 32;

/// Dropping a subscriber closes its channel, and with it the socket.
struct Subscriber {
    session_id: Uuid,
    sender: Sender<Utf8Bytes>,
}

#[derive(Default)]
pub struct NoticeHub {
    subscribers_by_user: Mutex<HashMap<Uuid, Vec<Subscriber>>>,
    pub(super) socket_tasks: TaskTracker,
}

/// Leaves the hub when dropped.
pub(super) struct Subscription<'hub> {
    hub: &'hub NoticeHub,
    user_id: Uuid,
    pub receiver: Receiver<Utf8Bytes>,
}

impl NoticeHub {
    pub(super) fn add_subscriber(&self, user_id: Uuid, session_id: Uuid) -> Subscription<'_> {
        let (sender, receiver) = mpsc::channel(QUEUE_CAPACITY);
        self.lock_subscribers().entry(user_id).or_default().push(Subscriber { session_id, sender });
        Subscription { hub: self, user_id, receiver }
    }

    pub(super) fn has_subscribers(&self) -> bool {
        !self.lock_subscribers().is_empty()
    }

    pub(super) fn send_message(&self, user_id: Uuid, message: &Utf8Bytes) {
        self.retain_subscribers(user_id, |subscriber| subscriber.sender.try_send(message.clone()).is_ok());
    }

    pub(super) fn disconnect_session(&self, user_id: Uuid, session_id: Uuid) {
        self.retain_subscribers(user_id, |subscriber| subscriber.session_id != session_id);
    }

    pub(super) fn disconnect_all_sessions(&self) {
        self.lock_subscribers().clear();
    }

    /// Returns when every socket has closed, which they do on shutdown.
    pub async fn wait_for_sockets(&self) {
        self.socket_tasks.close();
        self.socket_tasks.wait().await;
    }

    fn retain_subscribers(&self, user_id: Uuid, predicate: impl FnMut(&Subscriber) -> bool) {
        let mut subscribers_by_user = self.lock_subscribers();
        let Some(subscribers) = subscribers_by_user.get_mut(&user_id) else { return };
        subscribers.retain(predicate);
        if subscribers.is_empty() {
            subscribers_by_user.remove(&user_id);
        }
    }

    fn lock_subscribers(&self) -> MutexGuard<'_, HashMap<Uuid, Vec<Subscriber>>> {
        self.subscribers_by_user.lock().unwrap_or_else(PoisonError::into_inner)
    }
}

impl Drop for Subscription<'_> {
    fn drop(&mut self) {
        self.receiver.close();
        self.hub.retain_subscribers(self.user_id, |subscriber| !subscriber.sender.is_closed());
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn dropped_subscription_leaves_the_hub() {
        let hub = NoticeHub::default();

        drop(hub.add_subscriber(Uuid::new_v4(), Uuid::new_v4()));

        assert!(!hub.has_subscribers());
    }

    #[test]
    fn subscriber_with_a_full_queue_is_disconnected() {
        let (hub, user_id) = (NoticeHub::default(), Uuid::new_v4());
        let subscription = hub.add_subscriber(user_id, Uuid::new_v4());

        for _ in 0..=QUEUE_CAPACITY {
            hub.send_message(user_id, &"message".into());
        }

        assert!(subscription.receiver.is_closed());
    }
}
