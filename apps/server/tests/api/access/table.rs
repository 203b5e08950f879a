//! Reads operations.txt, whose header describes the format.

use uuid::Uuid;

use super::caller::Caller;
use super::fixture::Fixture;

const TABLE_PATH: &str = concat!(env!("CARGO_MANIFEST_DIR"), "/tests/api/access/operations.txt");
const CONSTANTS: [(&str, &str); 3] =
    [("<today>", "2027-01-11"), ("<holidayDate>", "2027-01-26"), ("<importKind>", "users")];

pub struct Row {
    pub permitted_callers: Vec<Caller>,
    /// The method, the URL and the body, separated by spaces.
    pub request: String,
    pub error_code: Option<String>,
}

pub fn read_rows() -> Vec<Row> {
    let table = std::fs::read_to_string(TABLE_PATH).unwrap();
    table.lines().filter(|line| !line.is_empty() && !line.starts_with('#')).map(parse_row).collect()
}

fn parse_row(line: &str) -> Row {
    let columns: Vec<&str> = line.split('|').map(str::trim).collect();
    Row {
        permitted_callers: columns[0].split(", ").flat_map(Caller::parse_group).copied().collect(),
        request: format!("{} {}", columns[1], columns.get(2).unwrap_or(&"")),
        error_code: columns.get(3).map(|code| code.to_string()),
    }
}

/// Replaces the placeholders in `request` with the values of `fixture`.
pub fn fill_placeholders(request: &str, fixture: &Fixture) -> String {
    let mut request = request.replace("<tenant>", &fixture.college.id.to_string());
    for (placeholder, value) in CONSTANTS {
        request = request.replace(placeholder, value);
    }
    for (name, id) in &fixture.ids {
        request = request.replace(&format!("<{name}>"), &id.to_string());
        request = request.replace(&format!("<new:{name}>"), &Uuid::new_v4().to_string());
    }
    assert!(!request.contains('<'), "unknown placeholder in {request}");
    request
}

/// `GET /users/*`, for both `GET /users/{id}` and `GET /users/<student>?limit=1`.
pub fn format_operation(request: &str) -> String {
    let (method, url) = request.split_once(' ').unwrap();
    let path = url.split([' ', '?']).next().unwrap();
    let segments: Vec<&str> =
        path.split('/').map(|segment| if segment.starts_with(['{', '<']) { "*" } else { segment }).collect();
    format!("{} {}", method.to_uppercase(), segments.join("/"))
}
