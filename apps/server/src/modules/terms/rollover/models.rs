use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RolloverRequest {
    /// The term to copy. Courses without a term join it first.
    pub from_term_id: Uuid,
    /// A term that starts after `fromTermId` ends.
    pub to_term_id: Uuid,
    #[serde(default)]
    pub copy_content: bool,
    /// The students of a section that is not listed stay in it.
    #[serde(default)]
    pub section_moves: Vec<SectionMove>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SectionMove {
    pub section_id: Uuid,
    /// Null if the students leave. Leaving one's main section ends the additional ones too.
    #[serde(deserialize_with = "Option::deserialize")]
    #[schema(required)]
    pub next_section_id: Option<Uuid>,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct RolloverQuery {
    /// True by default: reports the result and changes nothing.
    pub dry_run: Option<bool>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RolloverSummary {
    /// Courses that had no term and join `fromTermId`.
    pub assigned_course_count: u64,
    pub copied_course_count: usize,
    /// Courses that are not copied, because `toTermId` already has their code.
    pub skipped_course_codes: Vec<String>,
    pub copied_slot_count: u64,
    pub copied_content_count: u64,
    pub students: RolloverStudentCounts,
    /// The sections that `sectionMoves` can move students out of.
    pub sections: Vec<RolloverSection>,
}

#[derive(Debug, Default, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RolloverStudentCounts {
    pub moving_count: usize,
    pub staying_count: usize,
    pub leaving_count: usize,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RolloverSection {
    pub id: Uuid,
    pub name: String,
    pub year: i32,
    pub student_count: i64,
}
