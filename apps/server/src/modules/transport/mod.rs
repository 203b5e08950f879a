pub mod boardings;
pub mod bus_routes;
pub mod buses;
mod code;
pub mod displays;
pub mod routes;
