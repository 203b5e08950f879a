//! Finds the sections that a file names, and creates those that are missing.

use std::collections::HashMap;
use std::ops::RangeInclusive;

use sqlx::PgConnection;
use uuid::Uuid;

use super::lookup::{build_key, sort_unique_ids};
use super::models::ImportSection;
use super::row::{CellResult, parse_value, quote_text, split_list, trim_zero_fraction};
use crate::error::ApiResult;
use crate::values::Name;

const YEARS: RangeInclusive<i32> = 1..=9999;
const DEFAULT_YEAR: i32 = 1;

#[derive(Default)]
pub struct SectionLookup {
    sections: HashMap<Uuid, ImportSection>,
    ids_by_key: HashMap<String, Vec<Uuid>>,
    new_ids: Vec<Uuid>,
}

impl SectionLookup {
    /// Also keeps the sections from being deleted until the transaction ends.
    pub async fn load_sections(connection: &mut PgConnection, tenant_id: Uuid) -> ApiResult<Self> {
        let rows = sqlx::query!(
            "SELECT id, name, year FROM sections WHERE tenant_id = $1 AND deleted_at IS NULL ORDER BY id FOR SHARE",
            tenant_id,
        )
        .fetch_all(connection)
        .await?;
        let mut lookup = Self::default();
        for row in rows {
            lookup.add_section(row.id, row.name, row.year);
        }
        Ok(lookup)
    }

    fn add_section(&mut self, id: Uuid, name: String, year: i32) {
        self.ids_by_key.entry(build_key(&name)).or_default().push(id);
        self.sections.insert(id, ImportSection { name, year });
    }

    /// The sections called `name`, in `year` if it is given.
    pub fn list_matches(&self, name: &str, year: Option<i32>) -> Vec<Uuid> {
        let ids = self.ids_by_key.get(&build_key(name)).into_iter().flatten().copied();
        ids.filter(|id| year.is_none_or(|year| self.sections[id].year == year)).collect()
    }

    pub fn split_names<'a>(&self, list: &'a str) -> CellResult<Vec<&'a str>> {
        split_list(list, |text| self.ids_by_key.contains_key(&build_key(text)))
    }

    pub fn find_or_add_section(&mut self, name: &str, year: Option<i32>) -> CellResult<Uuid> {
        match self.list_matches(name, year)[..] {
            [id] => Ok(id),
            [] => {
                let id = Uuid::now_v7();
                self.add_section(id, parse_value::<Name>(name)?.to_string(), year.unwrap_or(DEFAULT_YEAR));
                self.new_ids.push(id);
                Ok(id)
            }
            _ => Err(describe_ambiguous_section(name)),
        }
    }

    /// The result is sorted and has no repeats.
    pub fn find_or_add_sections(&mut self, list: &str, year: Option<i32>) -> CellResult<Vec<Uuid>> {
        let ids = self.split_names(list)?.into_iter().map(|name| self.find_or_add_section(name, year));
        ids.collect::<CellResult<_>>().map(sort_unique_ids)
    }

    /// An elective is open to every year, so a name that only one section has matches whatever `year` is.
    pub fn find_or_add_electives(&mut self, list: &str, year: Option<i32>) -> CellResult<Vec<Uuid>> {
        let ids = self.split_names(list)?.into_iter().map(|name| match self.list_matches(name, None)[..] {
            [id] => Ok(id),
            _ => self.find_or_add_section(name, year),
        });
        ids.collect::<CellResult<_>>().map(sort_unique_ids)
    }

    /// Adds the year to a name that several sections have.
    pub fn join_names(&self, ids: &[Uuid]) -> String {
        let names = ids.iter().filter_map(|id| self.sections.get(id)).map(|ImportSection { name, year }| {
            if self.list_matches(name, None).len() > 1 {
                format!("{name} (year {year})")
            } else {
                name.clone()
            }
        });
        names.collect::<Vec<_>>().join(", ")
    }

    pub async fn insert_new_sections(
        mut self,
        connection: &mut PgConnection,
        tenant_id: Uuid,
    ) -> ApiResult<Vec<ImportSection>> {
        let sections: Vec<_> = self.new_ids.iter().filter_map(|id| self.sections.remove(id)).collect();
        let (names, years): (Vec<_>, Vec<_>) =
            sections.iter().map(|section| (section.name.clone(), section.year)).unzip();
        sqlx::query!(
            "INSERT INTO sections (tenant_id, id, name, year)
             SELECT $1, * FROM unnest($2::uuid[], $3::text[], $4::integer[])",
            tenant_id,
            &self.new_ids,
            &names,
            &years,
        )
        .execute(connection)
        .await?;
        Ok(sections)
    }
}

pub fn describe_ambiguous_section(name: &str) -> String {
    format!("More than one section is called {}. Give its year in a Year column.", quote_text(name))
}

pub fn parse_year(text: &str) -> CellResult<i32> {
    let year = trim_zero_fraction(text).parse().ok().filter(|year| YEARS.contains(year));
    year.ok_or_else(|| format!("{} isn't a year. Enter a number, like 1 or 2027.", quote_text(text)))
}
