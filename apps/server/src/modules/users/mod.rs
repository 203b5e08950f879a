pub mod models;
pub mod queries;
pub mod repository;
pub mod routes;
pub mod service;
pub mod setup_codes;
