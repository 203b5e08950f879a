pub mod repository;

use std::collections::HashMap;

use sqlx::{Connection, PgConnection};
use uuid::Uuid;

use self::repository::{CourseLookup, CourseRecord};
use super::lookup::{NameLookup, build_key};
use super::models::ImportField;
use super::report::Report;
use super::row::{Row, parse_value};
use super::sections::{SectionLookup, parse_year};
use crate::error::{ApiError, ApiResult};
use crate::modules::auth::current_user::CurrentUser;
use crate::modules::courses::models::CourseChanges;
use crate::modules::courses::service::update_course;
use crate::modules::timetable::overlap::lock_timetable;
use crate::values::{Code, Title};

pub async fn import_rows(
    connection: &mut PgConnection,
    caller: &CurrentUser,
    rows: Vec<Row<'_>>,
    report: &mut Report<'_>,
) -> ApiResult<()> {
    lock_timetable(connection, caller.tenant_id).await?;
    let faculty = NameLookup::load_faculty(connection, caller.tenant_id).await?;
    let terms = NameLookup::load_terms(connection, caller.tenant_id).await?;
    let mut sections = SectionLookup::load_sections(connection, caller.tenant_id).await?;
    let courses = CourseLookup::load_courses(connection, caller).await?;

    let (mut new_courses, mut updated_courses) = (Vec::new(), Vec::new());
    let mut row_numbers_by_key = HashMap::new();
    for mut row in rows {
        tokio::task::coop::consume_budget().await;
        let term_id = row.parse_optional(ImportField::Term, |name| terms.find_id(name));
        let code = row.parse_required(ImportField::Code, parse_value::<Code>);
        let previous = code
            .as_ref()
            .and_then(|_| row.parse_optional(ImportField::Code, |code| courses.find_course(code, term_id)))
            .flatten();
        let mut course = previous.cloned().unwrap_or_else(|| CourseRecord {
            id: Uuid::now_v7(),
            code: code.as_deref().unwrap_or_default().to_owned(),
            term_id,
            ..CourseRecord::default()
        });
        if row.is_valid()
            && let Some(other_number) =
                row_numbers_by_key.insert((build_key(&course.code), course.term_id), row.number)
        {
            let message =
                format!("This course is also on row {other_number}. List its sections in one cell.");
            row.add_error(ImportField::Code, message);
        }
        apply_row(&mut row, &mut course, &faculty, &mut sections);
        if !row.is_valid() {
            report.add_row_errors(row);
            continue;
        }
        if previous == Some(&course) {
            continue;
        }
        let list_values = |course: &CourseRecord| {
            vec![
                ("Title", course.title.clone()),
                ("Code", course.code.clone()),
                ("Faculty", faculty.join_names(&course.faculty_ids)),
                ("Sections", sections.join_names(&course.section_ids)),
                ("Term", terms.join_names(course.term_id.as_slice())),
            ]
        };
        report.add_change(row.number, previous.map(list_values), list_values(&course));
        match previous {
            Some(_) => updated_courses.push((row.number, course)),
            None => new_courses.push(course),
        }
    }

    report.new_sections = sections.insert_new_sections(connection, caller.tenant_id).await?;
    repository::insert_courses(connection, caller.tenant_id, &new_courses).await?;
    for (row_number, course) in updated_courses {
        if let Err(error) = save_course_changes(connection, caller, course).await {
            report.add_rule_error(row_number, ImportField::Code, error)?;
        }
    }
    Ok(())
}

/// Overwrites `course` with the row's values. An empty cell or an absent column changes nothing.
fn apply_row(row: &mut Row, course: &mut CourseRecord, faculty: &NameLookup, sections: &mut SectionLookup) {
    if course.title.is_empty() {
        row.require_value(ImportField::Title);
    }
    if let Some(title) = row.parse_optional(ImportField::Title, parse_value::<Title>) {
        course.title = title.to_string();
    }
    if let Some(ids) = row.parse_optional(ImportField::Faculty, |list| faculty.find_ids(list)) {
        course.faculty_ids = ids;
    }
    let year =
        row.get_text(ImportField::Section).and_then(|_| row.parse_optional(ImportField::Year, parse_year));
    if let Some(ids) =
        row.parse_optional(ImportField::Section, |list| sections.find_or_add_sections(list, year))
    {
        course.section_ids = ids;
    }
}

/// Goes through the course form's rules. After an error, the transaction is as it was before.
async fn save_course_changes(
    connection: &mut PgConnection,
    caller: &CurrentUser,
    course: CourseRecord,
) -> ApiResult<()> {
    let changes = CourseChanges {
        title: Some(course.title.try_into().map_err(ApiError::internal_error)?),
        faculty_ids: Some(course.faculty_ids.try_into().map_err(ApiError::internal_error)?),
        section_ids: Some(course.section_ids.try_into().map_err(ApiError::internal_error)?),
        ..CourseChanges::default()
    };
    let mut savepoint = connection.begin().await?;
    update_course(&mut savepoint, caller, course.id, &changes).await?;
    Ok(savepoint.commit().await?)
}
