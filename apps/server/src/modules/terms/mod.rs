pub mod models;
pub mod repository;
pub mod rollover;
pub mod routes;
pub mod service;
