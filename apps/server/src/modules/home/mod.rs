mod admin;
mod faculty;
pub mod models;
pub mod routes;
mod student;
