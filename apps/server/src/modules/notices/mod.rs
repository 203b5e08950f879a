//! Notices and their live delivery.
//!
//! `repository::insert_notices` stores notices and queues their ids. `relay` publishes the ids with
//! NOTIFY, every replica's `listener` loads the notices, and its `hub` hands them to each `socket`.
//! Whenever a notice may have been lost, the socket closes; the client reconnects and catches up.

pub mod announcements;
pub mod hub;
pub mod listener;
pub mod models;
pub mod relay;
pub mod reminders;
pub mod repository;
pub mod routes;
mod socket;
