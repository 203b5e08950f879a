//! The columns of each kind of import.

use super::models::{ImportField, ImportKind};

pub struct FieldDefinition {
    pub field: ImportField,
    /// The header in the template.
    pub label: &'static str,
    /// Other headers, best match first. Case, spaces and punctuation are ignored.
    pub aliases: &'static [&'static str],
    /// An example and a note for the template. A field without them is not in the template.
    pub guide: Option<(&'static str, &'static str)>,
}

const fn define_field(
    field: ImportField,
    label: &'static str,
    aliases: &'static [&'static str],
) -> FieldDefinition {
    FieldDefinition { field, label, aliases, guide: None }
}

impl FieldDefinition {
    const fn with_guide(self, example: &'static str, note: &'static str) -> Self {
        Self { guide: Some((example, note)), ..self }
    }
}

const SECTION_ALIASES: &[&str] =
    &["section", "sections", "section name", "class", "batch", "division", "group"];
const FACULTY_ALIASES: &[&str] = &[
    "faculty email",
    "teacher email",
    "faculty name",
    "teacher name",
    "teacher",
    "teachers",
    "lecturer",
    "instructor",
];
const YEAR: FieldDefinition = define_field(ImportField::Year, "Year", &["section year", "year of study"]);
const TERM: FieldDefinition = define_field(ImportField::Term, "Term", &["term name", "semester"]);

const USER_FIELDS: &[FieldDefinition] = &[
    define_field(
        ImportField::Name,
        "Name",
        &["full name", "student name", "name of student", "display name"],
    )
    .with_guide("Asha Rao", "Required for a new user. First name and Last name columns also work."),
    define_field(ImportField::FirstName, "First name", &["given name", "forename"]),
    define_field(ImportField::MiddleName, "Middle name", &[]),
    define_field(ImportField::LastName, "Last name", &["family name", "surname"]),
    define_field(
        ImportField::Email,
        "Email",
        &["email address", "email id", "student email", "mail", "mail id"],
    )
    .with_guide("asha.rao@college.edu", "Required. A known email updates that user."),
    define_field(ImportField::Role, "Role", &["user role", "user type"])
        .with_guide("Student", "Student, Faculty or Admin. A new user without one is a student."),
    define_field(
        ImportField::RollNumber,
        "Roll number",
        &["roll no", "roll", "student number", "student id", "registration number", "reg no", "id number"],
    )
    .with_guide("101", "Students only."),
    define_field(ImportField::Section, "Section", SECTION_ALIASES)
        .with_guide("CSE A", "Students only. A section that doesn't exist yet is created."),
    YEAR.with_guide("1", "The section's year. A new section without one is in year 1."),
    define_field(ImportField::AdditionalSections, "Additional sections", &["electives", "lab batch"])
        .with_guide("Lab 1, French", "Electives and lab batches, separated by commas."),
    define_field(ImportField::Route, "Route", &["bus route", "route name", "transport route"])
        .with_guide("North Line", "The name of an existing bus route."),
];

const COURSE_FIELDS: &[FieldDefinition] = &[
    define_field(ImportField::Code, "Code", &["course code", "subject code", "short name"])
        .with_guide("CS101", "Required. A known code updates that course."),
    define_field(
        ImportField::Title,
        "Title",
        &["course title", "course name", "subject name", "full name", "name", "subject", "course"],
    )
    .with_guide("Programming in C", "Required for a new course."),
    define_field(ImportField::Faculty, "Faculty", FACULTY_ALIASES)
        .with_guide("meera.nair@college.edu", "Emails or names of existing faculty, separated by commas."),
    define_field(ImportField::Section, "Sections", SECTION_ALIASES)
        .with_guide("CSE A, CSE B", "Separated by commas. A section that doesn't exist yet is created."),
    YEAR.with_guide("1", "The sections' year. A new section without one is in year 1."),
    TERM.with_guide("Spring 2027", "The name of an existing term. A new course without one always runs."),
];

const TIMETABLE_FIELDS: &[FieldDefinition] = &[
    define_field(ImportField::Code, "Course code", &["code", "subject code", "course", "subject"])
        .with_guide("CS101", "Required. The code of an existing course."),
    define_field(ImportField::Section, "Sections", SECTION_ALIASES)
        .with_guide("CSE A", "Several for a combined lecture. Optional if the course has one section."),
    define_field(ImportField::Day, "Day", &["weekday", "day of week"])
        .with_guide("Monday", "Required. A name, or a number from 1 (Monday) to 7."),
    define_field(ImportField::Start, "Start", &["start time", "starts", "from", "begin"])
        .with_guide("09:00", "Required. 24-hour time, or with AM or PM."),
    define_field(ImportField::End, "End", &["end time", "ends", "to", "finish"])
        .with_guide("10:00", "Required for a new class."),
    define_field(ImportField::Room, "Room", &["room number", "room no", "classroom", "venue", "location"])
        .with_guide("B-204", "Required for a new class."),
    define_field(ImportField::Faculty, "Faculty", FACULTY_ALIASES).with_guide(
        "meera.nair@college.edu",
        "An email or a name. Optional if one person teaches the course.",
    ),
    YEAR,
    TERM.with_guide("Spring 2027", "Needed only if several terms have a course with this code."),
];

impl ImportKind {
    pub fn get_fields(self) -> &'static [FieldDefinition] {
        match self {
            Self::Users => USER_FIELDS,
            Self::Courses => COURSE_FIELDS,
            Self::Timetable => TIMETABLE_FIELDS,
        }
    }
}
