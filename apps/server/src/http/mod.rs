//! HTTP plumbing shared by all features.

pub mod extract;
pub mod health;
pub mod idempotency;
pub mod multipart;
pub mod openapi;
pub mod page;
pub mod router;
pub mod version;
pub mod write;
pub mod xlsx;
