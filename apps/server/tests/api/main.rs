//! Tests of the real router against a real PostgreSQL database, one module per feature.

mod access;
mod assignments;
mod attachments;
mod attendance;
mod auth;
mod content;
mod courses;
mod errors;
mod holidays;
mod home;
mod idempotency;
mod imports;
mod jobs;
mod mail;
mod notices;
mod openapi;
mod reports;
mod sections;
mod support;
mod tenants;
mod terms;
mod timetable;
mod transport;
mod users;

use semestra_server::database::MIGRATOR;
