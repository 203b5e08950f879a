use std::collections::HashMap;

use sqlx::PgConnection;
use uuid::Uuid;

use crate::error::ApiResult;
use crate::modules::auth::current_user::CurrentUser;
use crate::modules::imports::lookup::build_key;
use crate::modules::imports::row::{CellResult, quote_text};

/// What an import can set on a course. The lists are sorted.
#[derive(Clone, Default, PartialEq)]
pub struct CourseRecord {
    pub id: Uuid,
    pub code: String,
    pub title: String,
    pub term_id: Option<Uuid>,
    pub has_ended: bool,
    pub faculty_ids: Vec<Uuid>,
    pub section_ids: Vec<Uuid>,
}

pub struct CourseLookup(HashMap<String, Vec<CourseRecord>>);

impl CourseLookup {
    pub async fn load_courses(connection: &mut PgConnection, caller: &CurrentUser) -> ApiResult<Self> {
        let courses = sqlx::query_as!(
            CourseRecord,
            r#"SELECT id, code, title, term_id, get_term_status(period, $2) = 'past' AS "has_ended!",
                      ARRAY(SELECT faculty_id FROM course_faculty WHERE course_id = c.id ORDER BY 1) AS "faculty_ids!",
                      ARRAY(SELECT section_id FROM course_sections WHERE course_id = c.id ORDER BY 1) AS "section_ids!"
               FROM courses c WHERE tenant_id = $1 AND deleted_at IS NULL"#,
            caller.tenant_id,
            caller.today,
        )
        .fetch_all(connection)
        .await?;
        let mut courses_by_key: HashMap<_, Vec<_>> = HashMap::new();
        for course in courses {
            courses_by_key.entry(build_key(&course.code)).or_default().push(course);
        }
        Ok(Self(courses_by_key))
    }

    /// Without `term_id`, only courses that have not ended match.
    pub fn find_course(&self, code: &str, term_id: Option<Uuid>) -> CellResult<Option<&CourseRecord>> {
        let mut matches = self.0.get(&build_key(code)).into_iter().flatten().filter(|course| match term_id {
            Some(_) => course.term_id == term_id,
            None => !course.has_ended,
        });
        match (matches.next(), matches.next()) {
            (course, None) => Ok(course),
            _ => Err(format!(
                "More than one course has the code {}. Give its term in a Term column.",
                quote_text(code)
            )),
        }
    }
}

pub async fn insert_courses(
    connection: &mut PgConnection,
    tenant_id: Uuid,
    courses: &[CourseRecord],
) -> ApiResult<()> {
    let (faculty_course_ids, faculty_ids): (Vec<_>, Vec<_>) =
        courses.iter().flat_map(|course| course.faculty_ids.iter().map(|id| (course.id, *id))).unzip();
    let (section_course_ids, section_ids): (Vec<_>, Vec<_>) =
        courses.iter().flat_map(|course| course.section_ids.iter().map(|id| (course.id, *id))).unzip();
    sqlx::query!(
        "WITH inserted_courses AS (
             INSERT INTO courses (tenant_id, id, code, title, term_id, period)
             SELECT $1, c.*, coalesce(t.period, '(,)')
             FROM unnest($2::uuid[], $3::text[], $4::text[], $5::uuid[]) AS c (id, code, title, term_id)
             LEFT JOIN terms t ON t.id = c.term_id
         ), inserted_faculty AS (
             INSERT INTO course_faculty (tenant_id, course_id, faculty_id)
             SELECT $1, * FROM unnest($6::uuid[], $7::uuid[])
         )
         INSERT INTO course_sections (tenant_id, course_id, section_id) SELECT $1, * FROM unnest($8::uuid[], $9::uuid[])",
        tenant_id,
        &courses.iter().map(|course| course.id).collect::<Vec<_>>(),
        &courses.iter().map(|course| course.code.clone()).collect::<Vec<_>>(),
        &courses.iter().map(|course| course.title.clone()).collect::<Vec<_>>(),
        courses.iter().map(|course| course.term_id).collect::<Vec<_>>() as Vec<Option<Uuid>>,
        &faculty_course_ids,
        &faculty_ids,
        &section_course_ids,
        &section_ids,
    )
    .execute(connection)
    .await?;
    Ok(())
}
