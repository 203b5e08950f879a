mod models;
mod repository;
pub mod routes;
mod service;
