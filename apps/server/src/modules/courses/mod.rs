pub mod access;
mod links;
pub mod models;
pub mod repository;
pub mod routes;
pub mod service;
