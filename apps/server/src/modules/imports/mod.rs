//! Imports of users, courses and timetable slots from CSV and XLSX files.
//!
//! `file` turns bytes into rows, `layout` finds the columns, and each kind of import validates its
//! rows and writes them. `service` commits only a confirmed import that has no errors.

mod courses;
mod fields;
mod file;
mod layout;
mod lookup;
mod models;
mod report;
pub mod routes;
mod row;
mod sections;
mod service;
mod timetable;
mod users;
mod workbooks;
