pub mod hub;
pub mod models;
pub mod repository;
pub mod routes;
