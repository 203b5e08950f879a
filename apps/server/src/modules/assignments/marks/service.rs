use std::collections::HashMap;

use rust_decimal::Decimal;
use sqlx::PgConnection;
use uuid::Uuid;

use super::models::{MarksCell, MarksColumn, MarksRow, MarksTable};
use super::repository;
use crate::error::ApiResult;
use crate::modules::assignments::submissions::models::{CourseStudent, Submission};
use crate::modules::assignments::submissions::repository::{list_course_students, list_submissions};
use crate::modules::auth::current_user::CurrentUser;
use crate::modules::courses::access::require_course_reader;
use crate::modules::users::models::Role;

/// Keyed by student id and assignment id.
type SubmissionIndex = HashMap<(Uuid, Uuid), Submission>;

pub async fn build_marks_table(
    connection: &mut PgConnection,
    user: &CurrentUser,
    course_id: Uuid,
) -> ApiResult<MarksTable> {
    let course = require_course_reader(&mut *connection, user, course_id).await?;
    let assignments = repository::list_columns(connection, course_id).await?;
    let assignment_ids: Vec<Uuid> = assignments.iter().map(|assignment| assignment.id).collect();

    let mut students = list_course_students(connection, course_id, &assignment_ids, user.today).await?;
    if user.role == Role::Student {
        students.retain(|student| student.student_id == user.id);
    }
    let student_ids: Vec<Uuid> = students.iter().map(|student| student.student_id).collect();
    let submissions: SubmissionIndex = list_submissions(connection, &assignment_ids, &student_ids)
        .await?
        .into_iter()
        .map(|submission| ((submission.student_id, submission.assignment_id), submission))
        .collect();

    let students =
        students.into_iter().map(|student| build_row(student, &assignments, &submissions)).collect();
    Ok(MarksTable { course_code: course.code, course_title: course.title, assignments, students })
}

fn build_row(student: CourseStudent, assignments: &[MarksColumn], submissions: &SubmissionIndex) -> MarksRow {
    let mut row = MarksRow { student, cells: Vec::new(), total_marks: Decimal::ZERO, total_max_marks: 0 };
    for assignment in assignments {
        let submission = submissions.get(&(row.student.student_id, assignment.id));
        if let Some(marks) = submission.and_then(|submission| submission.marks) {
            row.total_marks += marks;
            row.total_max_marks += assignment.max_marks;
        }
        row.cells
            .push(submission.map(|submission| MarksCell { marks: submission.marks, late: submission.late }));
    }
    row
}
