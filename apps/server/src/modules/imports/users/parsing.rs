use uuid::Uuid;

use super::repository::UserRecord;
use crate::modules::imports::lookup::NameLookup;
use crate::modules::imports::models::ImportField;
use crate::modules::imports::row::{CellResult, Row, parse_value, quote_text, trim_zero_fraction};
use crate::modules::imports::sections::{SectionLookup, parse_year};
use crate::modules::users::models::Role;
use crate::values::{Code, Name};

const STUDENT_FIELDS: [(ImportField, &str); 3] = [
    (ImportField::RollNumber, "Only students have a roll number."),
    (ImportField::Section, "Only students belong to sections."),
    (ImportField::AdditionalSections, "Only students belong to sections."),
];

pub fn build_default_user(email: String) -> UserRecord {
    UserRecord {
        id: Uuid::now_v7(),
        email,
        name: String::new(),
        role: Role::Student,
        roll_number: None,
        route_id: None,
        section_id: None,
        additional_section_ids: Vec::new(),
    }
}

/// Overwrites `user` with the row's values. An empty cell or an absent column changes nothing.
pub fn apply_row(row: &mut Row, user: &mut UserRecord, sections: &mut SectionLookup, routes: &NameLookup) {
    if let Some(name) = parse_name(row, user.name.is_empty()) {
        user.name = name.to_string();
    }
    user.route_id = row.parse_optional(ImportField::Route, |name| routes.find_id(name)).or(user.route_id);
    user.role = row.parse_optional(ImportField::Role, parse_role).unwrap_or(user.role);
    if user.role == Role::Student {
        return apply_student_fields(row, user, sections);
    }

    (user.roll_number, user.section_id, user.additional_section_ids) = (None, None, Vec::new());
    for (field, message) in STUDENT_FIELDS {
        if row.get_text(field).is_some() {
            row.add_error(field, message);
        }
    }
}

fn apply_student_fields(row: &mut Row, user: &mut UserRecord, sections: &mut SectionLookup) {
    if let Some(roll_number) = row.parse_optional(ImportField::RollNumber, parse_roll_number) {
        user.roll_number = Some(roll_number.to_string());
    }
    let names_section =
        row.get_text(ImportField::Section).or(row.get_text(ImportField::AdditionalSections)).is_some();
    if !names_section {
        return;
    }
    let year = row.parse_optional(ImportField::Year, parse_year);
    if let Some(id) =
        row.parse_optional(ImportField::Section, |name| sections.find_or_add_section(name, year))
    {
        user.section_id = Some(id);
    }
    if let Some(ids) =
        row.parse_optional(ImportField::AdditionalSections, |list| sections.find_or_add_electives(list, year))
    {
        user.additional_section_ids = ids;
    }
    user.additional_section_ids.retain(|id| Some(*id) != user.section_id);
}

/// Takes the full name, or joins its parts. A Name column beside only a Last name column is a first name.
fn parse_name(row: &mut Row, is_required: bool) -> Option<Name> {
    use ImportField::{FirstName, LastName, MiddleName, Name as FullName};

    let has_name_parts = row.has_column(FirstName) && row.has_column(LastName);
    let full_name = row.get_text(FullName);
    let lacks_last_name = !row.has_column(FirstName)
        && full_name.zip(row.get_text(LastName)).is_some_and(|(name, last_name)| !name.contains(last_name));
    let fields: &[ImportField] = match full_name {
        None if has_name_parts => &[FirstName, MiddleName, LastName],
        Some(_) if lacks_last_name => &[FullName, MiddleName, LastName],
        _ => &[FullName],
    };
    if is_required && fields.iter().all(|field| row.get_text(*field).is_none()) {
        row.require_value(fields[0]);
    }
    let parts: Vec<_> = fields.iter().filter_map(|field| row.parse_optional(*field, Ok)).collect();
    if parts.is_empty() {
        return None;
    }
    parse_value(&parts.join(" ")).map_err(|message| row.add_error(fields[0], message)).ok()
}

/// A spreadsheet saves a long number to CSV in exponent notation, which drops its last digits.
fn parse_roll_number(text: &str) -> CellResult<Code> {
    if text.to_uppercase().contains("E+") && text.replace(',', ".").parse::<f64>().is_ok() {
        return Err(format!(
            "{} may have lost digits. Format the column as text and enter it again.",
            quote_text(text)
        ));
    }
    parse_value(trim_zero_fraction(text))
}

fn parse_role(text: &str) -> CellResult<Role> {
    match text.to_lowercase().as_str() {
        "student" | "learner" => Ok(Role::Student),
        "faculty" | "teacher" | "lecturer" | "professor" | "instructor" => Ok(Role::Faculty),
        "admin" | "administrator" => Ok(Role::Admin),
        _ => Err(format!("{} isn't a role. Use Student, Faculty or Admin.", quote_text(text))),
    }
}
