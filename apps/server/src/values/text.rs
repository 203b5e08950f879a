use std::ops::{Deref, RangeInclusive};

use email_address::{EmailAddress, Options};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

const MAX_EMAIL_LENGTH: usize = 254;

enum Lines {
    Single,
    Multiple,
}

macro_rules! define_text {
    ($(#[$doc:meta])* $name:ident, $min:tt..=$max:tt, $lines:expr) => {
        $(#[$doc])*
        #[derive(Clone, Debug, PartialEq, Eq, Hash, Deserialize, Serialize, ToSchema)]
        #[serde(try_from = "String")]
        #[schema(min_length = $min, max_length = $max)]
        pub struct $name(String);

        impl TryFrom<String> for $name {
            type Error = String;

            fn try_from(text: String) -> Result<Self, String> {
                parse_text(&text, $min..=$max, $lines).map(Self)
            }
        }

        impl Deref for $name {
            type Target = str;

            fn deref(&self) -> &str {
                &self.0
            }
        }
    };
}

define_text!(
    /// A short identifier, such as a course code, roll number or bus number.
    Code, 1..=40, Lines::Single
);
define_text!(
    /// The name of a person, section, room, term, route or stop.
    Name, 1..=120, Lines::Single
);
define_text!(
    /// A one-line heading.
    Title, 1..=200, Lines::Single
);
define_text!(
    /// Text to search for.
    SearchText, 0..=200, Lines::Single
);
define_text!(
    /// A short remark, which may be empty.
    Note, 0..=500, Lines::Multiple
);
define_text!(
    /// Paragraphs of text, which may be empty.
    LongText, 0..=20000, Lines::Multiple
);

fn parse_text(text: &str, length: RangeInclusive<usize>, lines: Lines) -> Result<String, String> {
    let text = text.trim();
    let character_count = text.chars().count();
    let has_forbidden_character = match lines {
        Lines::Single => text.contains(char::is_control),
        Lines::Multiple => text.contains('\0'),
    };
    if character_count < *length.start() {
        Err("This can't be empty.".to_owned())
    } else if character_count > *length.end() {
        Err(format!("Use {} characters or fewer.", length.end()))
    } else if has_forbidden_character {
        Err("Remove the line breaks and hidden characters.".to_owned())
    } else {
        Ok(text.to_owned())
    }
}

/// An email address; trimmed and converted to lower case.
#[derive(Clone, Debug, PartialEq, Eq, Hash, Deserialize, Serialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(format = Email, max_length = 254)]
pub struct Email(String);

impl TryFrom<String> for Email {
    type Error = String;

    fn try_from(text: String) -> Result<Self, String> {
        let email = text.trim().to_lowercase();
        let options = Options::default().with_required_tld().without_display_text().without_domain_literal();
        let is_valid = email.len() <= MAX_EMAIL_LENGTH
            && !email.contains(|character: char| character.is_control() || character.is_whitespace())
            && EmailAddress::parse_with_options(&email, options).is_ok();
        is_valid
            .then_some(Self(email))
            .ok_or_else(|| "Enter an email address, like name@college.edu.".to_owned())
    }
}

impl Deref for Email {
    type Target = str;

    fn deref(&self) -> &str {
        &self.0
    }
}
