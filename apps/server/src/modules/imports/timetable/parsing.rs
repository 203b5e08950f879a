use sqlx::PgConnection;
use uuid::Uuid;

use super::repository::{SlotIndex, SlotRecord, load_slots};
use super::times::{DAY_NAMES, parse_day, parse_time};
use crate::error::ApiResult;
use crate::modules::auth::current_user::CurrentUser;
use crate::modules::imports::courses::repository::{CourseLookup, CourseRecord};
use crate::modules::imports::lookup::{NameLookup, sort_unique_ids};
use crate::modules::imports::models::ImportField;
use crate::modules::imports::report::LabelledValues;
use crate::modules::imports::row::{CellResult, Row, parse_value, quote_text};
use crate::modules::imports::sections::{SectionLookup, describe_ambiguous_section, parse_year};
use crate::modules::timetable::slots::service::check_time_order;
use crate::values::Name;

pub struct ParsedSlot<'a> {
    pub course: &'a CourseRecord,
    pub previous: Option<&'a SlotRecord>,
    pub slot: SlotRecord,
}

pub struct SlotParser {
    faculty: NameLookup,
    terms: NameLookup,
    sections: SectionLookup,
    courses: CourseLookup,
    slots: SlotIndex,
}

impl SlotParser {
    pub async fn load_records(connection: &mut PgConnection, caller: &CurrentUser) -> ApiResult<Self> {
        Ok(Self {
            faculty: NameLookup::load_faculty(connection, caller.tenant_id).await?,
            terms: NameLookup::load_terms(connection, caller.tenant_id).await?,
            sections: SectionLookup::load_sections(connection, caller.tenant_id).await?,
            courses: CourseLookup::load_courses(connection, caller).await?,
            slots: load_slots(connection, caller.tenant_id).await?,
        })
    }

    /// `None` means that `row` has errors. An empty cell or an absent column changes nothing.
    pub fn parse_row(&self, row: &mut Row) -> Option<ParsedSlot<'_>> {
        let term_id = row.parse_optional(ImportField::Term, |name| self.terms.find_id(name));
        let course = row.parse_required(ImportField::Code, |code| self.find_course(code, term_id));
        let day = row.parse_required(ImportField::Day, parse_day);
        let start = row.parse_required(ImportField::Start, parse_time);
        let end = row.parse_optional(ImportField::End, parse_time);
        let room = row.parse_optional(ImportField::Room, parse_value::<Name>).map(|room| room.to_string());
        let year = row.parse_optional(ImportField::Year, parse_year);
        let course = course?;
        let faculty_id = row.parse_optional(ImportField::Faculty, |name| self.find_faculty(name, course));
        let section_ids =
            row.parse_optional(ImportField::Section, |list| self.find_sections(list, year, course));
        let (day, start) = day.zip(start).filter(|_| row.is_valid())?;

        let simultaneous_slots = self.slots.get(&(course.id, day, start)).map_or(&[][..], Vec::as_slice);
        let previous = match &section_ids {
            Some(ids) => {
                simultaneous_slots.iter().find(|slot| slot.section_ids.iter().any(|id| ids.contains(id)))
            }
            None => get_only_item(simultaneous_slots),
        };
        let section_ids = match (section_ids, previous) {
            (Some(ids), Some(slot))
                if sort_unique_ids(ids.clone()) != sort_unique_ids(slot.section_ids.clone()) =>
            {
                Some(ids)
            }
            (_, Some(slot)) => Some(slot.section_ids.clone()),
            (ids, None) => ids.or_else(|| get_only_item(&course.section_ids).map(|id| vec![*id])),
        };
        let faculty_id = faculty_id
            .or(previous.map(|slot| slot.faculty_id))
            .or(get_only_item(&course.faculty_ids).copied());
        let end = end.or(previous.map(|slot| slot.end));
        let room = room.or(previous.map(|slot| slot.room.clone()));
        for (field, has_value) in [
            (ImportField::Section, section_ids.is_some()),
            (ImportField::End, end.is_some()),
            (ImportField::Room, room.is_some()),
            (ImportField::Faculty, faculty_id.is_some()),
        ] {
            if !has_value {
                row.require_value(field);
            }
        }
        check_time_order(start, end?).map_err(|error| row.add_error(ImportField::End, error.0.title)).ok()?;

        let slot = SlotRecord {
            id: previous.map_or_else(Uuid::now_v7, |slot| slot.id),
            course_id: course.id,
            day,
            start,
            end: end?,
            room: room?,
            faculty_id: faculty_id?,
            section_ids: section_ids?,
        };
        Some(ParsedSlot { course, previous, slot })
    }

    fn find_course(&self, code: &str, term_id: Option<Uuid>) -> CellResult<&CourseRecord> {
        let scope = if term_id.is_some() { "course in this term" } else { "current or upcoming course" };
        let course = self.courses.find_course(code, term_id)?;
        course.ok_or_else(|| format!("No {scope} has the code {}. Add the course first.", quote_text(code)))
    }

    fn find_faculty(&self, name: &str, course: &CourseRecord) -> CellResult<Uuid> {
        let id = self.faculty.find_id(name)?;
        if course.faculty_ids.contains(&id) {
            return Ok(id);
        }
        Err(format!(
            "{} doesn't teach {}. Add them to the course first.",
            self.faculty.join_names(&[id]),
            course.code
        ))
    }

    /// The result keeps the order of `list` and has no repeats.
    fn find_sections(&self, list: &str, year: Option<i32>, course: &CourseRecord) -> CellResult<Vec<Uuid>> {
        let mut ids = Vec::new();
        for name in self.sections.split_names(list)? {
            let mut matches = self.sections.list_matches(name, year);
            matches.retain(|id| course.section_ids.contains(id));
            match matches[..] {
                [id] if ids.contains(&id) => {}
                [id] => ids.push(id),
                [] => {
                    return Err(format!(
                        "{} doesn't take {}. Add it to the course first.",
                        quote_text(name),
                        course.code
                    ));
                }
                _ => return Err(describe_ambiguous_section(name)),
            }
        }
        Ok(ids)
    }

    pub fn list_values(&self, course: &CourseRecord, slot: &SlotRecord) -> LabelledValues {
        vec![
            ("Class", format!("{} · {} {}", course.code, DAY_NAMES[slot.day as usize - 1], slot.start)),
            ("Time", format!("{}–{}", slot.start, slot.end)),
            ("Sections", self.sections.join_names(&slot.section_ids)),
            ("Room", slot.room.clone()),
            ("Faculty", self.faculty.join_names(&[slot.faculty_id])),
        ]
    }
}

fn get_only_item<T>(items: &[T]) -> Option<&T> {
    items.first().filter(|_| items.len() == 1)
}
