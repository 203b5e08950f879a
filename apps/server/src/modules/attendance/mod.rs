pub mod course;
pub mod editable;
pub mod models;
pub mod routes;
pub mod sheet;
pub mod summary;
