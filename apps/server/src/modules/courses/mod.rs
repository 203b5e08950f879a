pub mod access;
pub mod links;
pub mod models;
pub mod repository;
pub mod routes;
pub mod service;
