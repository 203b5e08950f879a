use chrono::Days;
use sqlx::PgExecutor;
use sqlx::types::Json;

use super::models::{EditableAttendance, EditableClass, MemberGroup, RecordGroup, RosterStudent};
use crate::error::ApiResult;
use crate::modules::attendance::models::EDIT_WINDOW_DAYS;
use crate::modules::auth::current_user::CurrentUser;

/// Courses that begin within this many days are included, for a phone that stays offline until then.
const LOOKAHEAD_DAYS: i32 = 7;

/// One statement, so that the indexes and the student list come from the same snapshot.
pub async fn get_editable_attendance(
    executor: impl PgExecutor<'_>,
    user: &CurrentUser,
) -> ApiResult<EditableAttendance> {
    let starts_on = user.today - Days::new(EDIT_WINDOW_DAYS);
    let row = sqlx::query!(
        r#"WITH classes AS (
               SELECT c.id AS "courseId", c.code AS "courseCode", c.title AS "courseTitle",
                      s.id AS "sectionId", s.name AS "sectionName"
               FROM course_faculty f
               JOIN courses c ON c.id = f.course_id
               JOIN course_sections cs ON cs.course_id = c.id
               JOIN sections s ON s.id = cs.section_id
               WHERE f.faculty_id = $2 AND c.tenant_id = $1 AND c.deleted_at IS NULL
                 AND c.period && daterange($3, $4::date + $5::int, '[]')
           ),
           members AS (
               SELECT m.student_id, m.section_id, m.period
               FROM section_memberships m JOIN users u ON u.id = m.student_id
               WHERE m.section_id = ANY(ARRAY(SELECT "sectionId" FROM classes))
                 AND m.period && daterange($3, NULL) AND NOT u.disabled
           ),
           records AS (
               SELECT * FROM attendance_records
               WHERE course_id = ANY(ARRAY(SELECT "courseId" FROM classes)) AND date >= $3
           ),
           students AS (
               SELECT id, name, roll_number, row_number() OVER (ORDER BY roll_number, name, id) - 1 AS index
               FROM users WHERE id = ANY(ARRAY(SELECT student_id FROM members UNION SELECT student_id FROM records))
           ),
           member_groups AS (
               SELECT section_id AS "sectionId", lower(period) AS "startsOn", upper(period) - 1 AS "endsOn",
                      array_agg(index) AS "studentIndexes"
               FROM members JOIN students ON students.id = student_id
               GROUP BY section_id, period
           ),
           record_groups AS (
               SELECT course_id AS "courseId", section_id AS "sectionId", date, status, note,
                      updated_at AS "updatedAt", array_agg(index) AS "studentIndexes"
               FROM records JOIN students ON students.id = student_id
               GROUP BY course_id, section_id, date, status, note, updated_at
           )
           SELECT
               to_json(ARRAY(SELECT to_json(classes) FROM classes ORDER BY "courseCode", "courseId", "sectionName"))
                   AS "classes!: Json<Vec<EditableClass>>",
               to_json(ARRAY(SELECT json_build_object('id', id, 'name', name, 'rollNumber', roll_number)
                             FROM students ORDER BY index))
                   AS "students!: Json<Vec<RosterStudent>>",
               to_json(ARRAY(SELECT to_json(member_groups) FROM member_groups))
                   AS "member_groups!: Json<Vec<MemberGroup>>",
               to_json(ARRAY(SELECT to_json(record_groups) FROM record_groups ORDER BY "updatedAt"))
                   AS "record_groups!: Json<Vec<RecordGroup>>""#,
        user.tenant_id,
        user.id,
        starts_on,
        user.today,
        LOOKAHEAD_DAYS,
    )
    .fetch_one(executor)
    .await?;
    Ok(EditableAttendance {
        starts_on,
        edit_window_days: EDIT_WINDOW_DAYS,
        classes: row.classes.0,
        students: row.students.0,
        member_groups: row.member_groups.0,
        record_groups: row.record_groups.0,
    })
}
