#[derive(Clone, Copy, Debug, PartialEq)]
pub enum Caller {
    Anonymous,
    /// A device on the fixture's bus.
    Display,
    /// Takes the fixture's course, and owns its submission, boarding and notice.
    Student,
    /// Takes the fixture's course.
    Classmate,
    UnrelatedStudent,
    /// Teaches the fixture's course.
    Teacher,
    UnrelatedFaculty,
    Admin,
    /// The admin of another tenant.
    ForeignAdmin,
}

use Caller::*;

impl Caller {
    pub const ALL: [Self; 9] = [
        Anonymous,
        Display,
        Student,
        Classmate,
        UnrelatedStudent,
        Teacher,
        UnrelatedFaculty,
        Admin,
        ForeignAdmin,
    ];

    /// The callers that `name` stands for in operations.txt.
    pub fn parse_group(name: &str) -> &'static [Self] {
        match name {
            "none" => &[],
            "display" => &[Display],
            "student" => &[Student],
            "enrolled" => &[Student, Classmate],
            "students" => &[Student, Classmate, UnrelatedStudent],
            "teacher" => &[Teacher],
            "faculty" => &[Teacher, UnrelatedFaculty],
            "admin" => &[Admin],
            "users" => &[Student, Classmate, UnrelatedStudent, Teacher, UnrelatedFaculty, Admin],
            "anyone" => &Self::ALL,
            _ => panic!("operations.txt names the unknown caller {name:?}"),
        }
    }

    /// The fixture's records whose ids no successful response to this caller may hold.
    pub fn list_hidden_records(self) -> &'static [&'static str] {
        match self {
            Student => &["classmate"],
            Classmate => &["student", "submission", "submissionPhoto", "boarding", "notice"],
            UnrelatedStudent | UnrelatedFaculty => &[
                "student",
                "classmate",
                "course",
                "slot",
                "content",
                "assignment",
                "submission",
                "boarding",
                "notice",
            ],
            Teacher => &["spareCourse", "boarding", "notice"],
            Anonymous | Display | Admin | ForeignAdmin => &[],
        }
    }
}
