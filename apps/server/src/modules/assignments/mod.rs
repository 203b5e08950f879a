pub mod marks;
pub mod models;
pub mod repository;
pub mod routes;
mod service;
pub mod submissions;
