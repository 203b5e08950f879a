pub mod delivery;
pub mod mailer;
pub mod messages;
pub mod repository;
