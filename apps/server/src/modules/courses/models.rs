use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::values::{Code, IdList, SearchText, Title};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Course {
    pub id: Uuid,
    pub tenant_id: Uuid,
    pub code: String,
    pub title: String,
    pub faculty_ids: Vec<Uuid>,
    pub section_ids: Vec<Uuid>,
    #[schema(value_type = Vec<CourseLink>)]
    pub faculty: Json<Vec<CourseLink>>,
    #[schema(value_type = Vec<CourseLink>)]
    pub sections: Json<Vec<CourseLink>>,
    /// Null for a course that always runs.
    #[schema(required)]
    pub term_id: Option<Uuid>,
    #[schema(required)]
    pub term_name: Option<String>,
    #[schema(required)]
    pub starts_on: Option<NaiveDate>,
    #[schema(required)]
    pub ends_on: Option<NaiveDate>,
    /// For a student, the status of their enrollment; for staff, that of the term.
    pub status: TermStatus,
    pub updated_at: DateTime<Utc>,
}

/// A faculty member or a section of a course.
#[derive(Deserialize, Serialize, ToSchema)]
pub struct CourseLink {
    pub id: Uuid,
    pub name: String,
}

/// Where a date range lies relative to the tenant's current date.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "term_status", rename_all = "snake_case")]
pub enum TermStatus {
    Current,
    Upcoming,
    Past,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewCourse {
    pub id: Option<Uuid>,
    pub code: Code,
    pub title: Title,
    #[serde(default)]
    pub faculty_ids: IdList,
    #[serde(default)]
    pub section_ids: IdList,
    pub term_id: Option<Uuid>,
}

#[derive(Default, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CourseChanges {
    pub base_updated_at: Option<DateTime<Utc>>,
    pub code: Option<Code>,
    pub title: Option<Title>,
    pub faculty_ids: Option<IdList>,
    pub section_ids: Option<IdList>,
    /// Null removes the course from its term.
    #[serde(default, with = "serde_with::rust::double_option")]
    pub term_id: Option<Option<Uuid>>,
}

#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum CourseScope {
    Current,
    Upcoming,
    Past,
    /// Current and upcoming.
    Active,
    All,
}

#[derive(Default, Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct CourseFilter {
    /// `current` by default, or `all` when `termId` is given. `active` is current and upcoming.
    #[param(inline)]
    pub scope: Option<CourseScope>,
    /// Part of the code or the title.
    #[param(inline)]
    pub search: Option<SearchText>,
    pub term_id: Option<Uuid>,
    pub section_id: Option<Uuid>,
    pub faculty_id: Option<Uuid>,
}

impl CourseFilter {
    pub fn get_statuses(&self) -> &'static [TermStatus] {
        use TermStatus::{Current, Past, Upcoming};

        let default_scope = if self.term_id.is_some() { CourseScope::All } else { CourseScope::Current };
        match self.scope.unwrap_or(default_scope) {
            CourseScope::Current => &[Current],
            CourseScope::Upcoming => &[Upcoming],
            CourseScope::Past => &[Past],
            CourseScope::Active => &[Current, Upcoming],
            CourseScope::All => &[Current, Upcoming, Past],
        }
    }
}
