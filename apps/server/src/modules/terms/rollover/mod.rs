//! Starts the next term from the one before it.

mod copy;
pub mod models;
mod moves;
mod repository;
pub mod service;
