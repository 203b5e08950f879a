//! Lets a test read as setup, one request and one assertion.

mod app;
mod clock;
mod college;
mod coursework;
mod photo;
mod response;
mod user;

pub use self::app::TestApp;
pub use self::college::{Class, College};
pub use self::photo::build_photo;
pub use self::response::ResponseExt;
pub use self::user::TestUser;
