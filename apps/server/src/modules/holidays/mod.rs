pub mod bundled;
mod closure_routes;
pub mod models;
mod repository;
pub mod routes;
pub mod service;
