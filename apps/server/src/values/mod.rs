//! Input types that validate while they deserialize, so that each limit is declared once for
//! requests, imports and the OpenAPI file. They fail with a sentence that a user can act on.

mod ids;
mod text;
mod time;

pub use self::ids::IdList;
pub use self::text::{Code, Email, LongText, Name, Note, SearchText, Title};
pub use self::time::{Instant, LocalDate, TimeOfDay};
