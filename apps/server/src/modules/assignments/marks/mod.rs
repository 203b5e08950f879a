pub mod models;
mod repository;
pub mod routes;
pub mod service;
