//! Decides each student's sections in the next term.

use std::collections::HashMap;

use uuid::Uuid;

use super::models::RolloverStudentCounts;
use crate::modules::sections::memberships::StudentSections;

/// Maps a section to its next one, or to `None` if its students leave.
pub type NextSections = HashMap<Uuid, Option<Uuid>>;

/// A membership that includes the next term's first day.
pub struct Membership {
    pub student_id: Uuid,
    pub section_id: Uuid,
    pub is_primary: bool,
    /// False if it was created after the previous term or for the next one, as for a new intake.
    pub is_movable: bool,
}

#[derive(Default)]
pub struct MovePlan {
    /// Only the students whose sections change.
    pub students: Vec<StudentSections>,
    pub counts: RolloverStudentCounts,
}

/// `memberships` must be ordered by student.
pub fn plan_moves(memberships: &[Membership], next_sections: &NextSections) -> MovePlan {
    let mut plan = MovePlan::default();
    for student_memberships in memberships.chunk_by(|left, right| left.student_id == right.student_id) {
        let is_staying = student_memberships
            .iter()
            .all(|membership| get_next_section(membership, next_sections) == Some(membership.section_id));
        if is_staying {
            plan.counts.staying_count += 1;
            continue;
        }

        let student = build_next_sections(student_memberships, next_sections);
        if student.section_id.is_none() && student.additional_section_ids.is_empty() {
            plan.counts.leaving_count += 1;
        } else {
            plan.counts.moving_count += 1;
        }
        plan.students.push(student);
    }
    plan
}

/// `memberships` belong to one student.
fn build_next_sections(memberships: &[Membership], next_sections: &NextSections) -> StudentSections {
    let primary = memberships.iter().find(|membership| membership.is_primary);
    let section_id = primary.and_then(|membership| get_next_section(membership, next_sections));
    let is_leaving = primary.is_some() && section_id.is_none();
    let additional_section_ids = memberships
        .iter()
        .filter(|membership| !membership.is_primary && !is_leaving)
        .filter_map(|membership| get_next_section(membership, next_sections))
        .collect();
    StudentSections { student_id: memberships[0].student_id, section_id, additional_section_ids }
}

fn get_next_section(membership: &Membership, next_sections: &NextSections) -> Option<Uuid> {
    match next_sections.get(&membership.section_id) {
        Some(next_section_id) if membership.is_movable => *next_section_id,
        _ => Some(membership.section_id),
    }
}
