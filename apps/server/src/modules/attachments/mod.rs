pub mod cleanup;
pub mod models;
mod photo;
pub mod repository;
pub mod routes;
mod service;
pub mod store;
