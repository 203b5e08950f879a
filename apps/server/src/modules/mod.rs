//! One module per feature: `routes` (HTTP and OpenAPI), `repository` (SQL), `models`, and
//! `service` where rules need it.

pub mod assignments;
pub mod attachments;
pub mod attendance;
pub mod auth;
pub mod content;
pub mod courses;
pub mod holidays;
pub mod home;
pub mod imports;
pub mod jobs;
pub mod mail;
pub mod notices;
pub mod reports;
pub mod sections;
pub mod tenants;
pub mod terms;
pub mod timetable;
pub mod transport;
pub mod users;
