//! Read-only reports. Each file holds one report: its JSON route, its XLSX route and their query.

mod attendance;
mod boardings;
mod changes;
mod marks;
mod register;
pub mod routes;
mod scope;
mod shortage;
mod unmarked;
