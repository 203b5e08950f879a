//! Semestra's HTTP API. Features live in [`modules`]; everything else is shared by them.

pub mod cli;
pub mod clock;
pub mod config;
pub mod database;
pub mod error;
pub mod http;
pub mod modules;
pub mod server;
pub mod state;
pub mod values;
