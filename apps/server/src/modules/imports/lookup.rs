//! Finds the tenant's records by the names that a file uses for them.

use std::collections::HashMap;

use sqlx::PgConnection;
use uuid::Uuid;

use super::row::{CellResult, quote_text, split_list};
use crate::error::ApiResult;

struct NamedRecord {
    id: Uuid,
    name: String,
    email: Option<String>,
}

pub struct NameLookup {
    noun: &'static str,
    ids_by_key: HashMap<String, Vec<Uuid>>,
    names_by_id: HashMap<Uuid, String>,
}

/// Each loader keeps its records from being deleted until the transaction ends.
impl NameLookup {
    pub async fn load_faculty(connection: &mut PgConnection, tenant_id: Uuid) -> ApiResult<Self> {
        let query = sqlx::query_as!(
            NamedRecord,
            "SELECT id, name, email FROM users
             WHERE tenant_id = $1 AND role = 'faculty' AND deleted_at IS NULL ORDER BY id FOR SHARE",
            tenant_id,
        );
        Ok(Self::new("faculty member", query.fetch_all(connection).await?))
    }

    pub async fn load_routes(connection: &mut PgConnection, tenant_id: Uuid) -> ApiResult<Self> {
        let query = sqlx::query_as!(
            NamedRecord,
            "SELECT id, name, NULL AS email FROM routes WHERE tenant_id = $1 AND deleted_at IS NULL FOR SHARE",
            tenant_id,
        );
        Ok(Self::new("route", query.fetch_all(connection).await?))
    }

    pub async fn load_terms(connection: &mut PgConnection, tenant_id: Uuid) -> ApiResult<Self> {
        let query = sqlx::query_as!(
            NamedRecord,
            "SELECT id, name, NULL AS email FROM terms WHERE tenant_id = $1 FOR KEY SHARE",
            tenant_id,
        );
        Ok(Self::new("term", query.fetch_all(connection).await?))
    }

    fn new(noun: &'static str, records: Vec<NamedRecord>) -> Self {
        let mut lookup = Self { noun, ids_by_key: HashMap::new(), names_by_id: HashMap::new() };
        for record in records {
            let mut keys: Vec<_> =
                record.email.iter().chain([&record.name]).map(|text| build_key(text)).collect();
            keys.dedup();
            for key in keys {
                lookup.ids_by_key.entry(key).or_default().push(record.id);
            }
            lookup.names_by_id.insert(record.id, record.name);
        }
        lookup
    }

    pub fn find_id(&self, text: &str) -> CellResult<Uuid> {
        match self.ids_by_key.get(&build_key(text)).map(Vec::as_slice) {
            Some([id]) => Ok(*id),
            Some(_) => Err(format!("More than one {} is called {}.", self.noun, quote_text(text))),
            None => Err(format!(
                "There is no {} {}. Check the spelling, or add it first.",
                self.noun,
                quote_text(text)
            )),
        }
    }

    /// The result is sorted and has no repeats.
    pub fn find_ids(&self, list: &str) -> CellResult<Vec<Uuid>> {
        let items = split_list(list, |text| self.ids_by_key.contains_key(&build_key(text)))?;
        items.into_iter().map(|item| self.find_id(item)).collect::<CellResult<_>>().map(sort_unique_ids)
    }

    pub fn join_names(&self, ids: &[Uuid]) -> String {
        ids.iter().filter_map(|id| self.names_by_id.get(id).cloned()).collect::<Vec<_>>().join(", ")
    }
}

/// Names match whatever their case and spacing.
pub fn build_key(text: &str) -> String {
    text.split_whitespace().collect::<Vec<_>>().join(" ").to_lowercase()
}

pub fn sort_unique_ids(mut ids: Vec<Uuid>) -> Vec<Uuid> {
    ids.sort_unstable();
    ids.dedup();
    ids
}
