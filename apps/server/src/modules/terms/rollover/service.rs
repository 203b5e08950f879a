use sqlx::PgConnection;
use uuid::Uuid;

use super::models::{RolloverRequest, RolloverSummary, SectionMove};
use super::moves::{NextSections, plan_moves};
use super::{copy, repository};
use crate::database::allow_custom_plans;
use crate::error::{ApiError, ApiResult};
use crate::modules::auth::current_user::CurrentUser;
use crate::modules::sections::memberships::set_memberships;
use crate::modules::sections::repository::require_sections;
use crate::modules::terms::models::LockedTerm;
use crate::modules::terms::repository::lock_term;
use crate::modules::timetable::overlap::{check_course_overlap, lock_timetable};

const MAX_SECTION_MOVE_COUNT: usize = 5000;

/// Applies the rollover in the caller's transaction. A preview is the same call, rolled back.
pub async fn roll_over_term(
    connection: &mut PgConnection,
    user: &CurrentUser,
    request: &RolloverRequest,
) -> ApiResult<RolloverSummary> {
    let tenant_id = user.tenant_id;
    let next_sections = parse_section_moves(&request.section_moves)?;
    allow_custom_plans(connection).await?;
    lock_timetable(connection, tenant_id).await?;
    let from_term = lock_term(connection, tenant_id, request.from_term_id).await?;
    let to_term = lock_term(connection, tenant_id, request.to_term_id).await?;
    check_term_order(&from_term, &to_term)?;
    let section_ids: Vec<Uuid> =
        next_sections.keys().chain(next_sections.values().flatten()).copied().collect();
    require_sections(connection, tenant_id, &section_ids).await?;
    repository::insert_rollover(connection, user, &from_term, &to_term).await?;

    let assigned_course_count = repository::assign_term(connection, tenant_id, &from_term).await?;
    let copies = copy::copy_courses(connection, tenant_id, from_term.id, to_term.id).await?;
    let copied_slot_count = copy::copy_slots(connection, &copies, user.today).await?;
    check_course_overlap(connection, user, &copies.copy_ids).await?;
    let copied_content_count =
        if request.copy_content { copy::copy_content(connection, &copies, user).await? } else { 0 };

    let memberships = repository::list_memberships(connection, tenant_id, &from_term, &to_term).await?;
    let sections = repository::list_movable_sections(connection, &memberships).await?;
    let plan = plan_moves(&memberships, &next_sections);
    set_memberships(connection, user, to_term.starts_on, &plan.students).await?;

    Ok(RolloverSummary {
        assigned_course_count,
        copied_course_count: copies.copy_ids.len(),
        skipped_course_codes: copies.skipped_codes,
        copied_slot_count,
        copied_content_count,
        students: plan.counts,
        sections,
    })
}

fn parse_section_moves(section_moves: &[SectionMove]) -> ApiResult<NextSections> {
    if section_moves.len() > MAX_SECTION_MOVE_COUNT {
        return Err(ApiError::invalid_field(
            "sectionMoves",
            format!("Move {MAX_SECTION_MOVE_COUNT} sections or fewer."),
            format!("sectionMoves has {} items", section_moves.len()),
        ));
    }
    let mut next_sections = NextSections::new();
    for section_move in section_moves {
        if next_sections.insert(section_move.section_id, section_move.next_section_id).is_some() {
            return Err(ApiError::invalid_field(
                "sectionMoves",
                "Choose one next section for each section.",
                format!("sectionMoves lists sectionId {} twice", section_move.section_id),
            ));
        }
    }
    Ok(next_sections)
}

fn check_term_order(from_term: &LockedTerm, to_term: &LockedTerm) -> ApiResult<()> {
    if to_term.starts_on <= from_term.ends_on {
        return Err(ApiError::invalid_field(
            "toTermId",
            format!("Choose a term that starts after {} ends.", from_term.name),
            format!("toTermId starts on {} but fromTermId ends on {}", to_term.starts_on, from_term.ends_on),
        ));
    }
    Ok(())
}
