pub mod current_user;
pub mod passwords;
pub mod routes;
pub mod throttle;
pub mod tokens;
