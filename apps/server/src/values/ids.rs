use std::collections::HashSet;
use std::ops::Deref;

use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

const MAX_ID_COUNT: usize = 10_000;

/// Up to 10,000 record ids. Repeats are dropped and the order is kept.
#[derive(Clone, Debug, Default, Deserialize, ToSchema)]
#[serde(try_from = "Vec<Uuid>")]
pub struct IdList(Vec<Uuid>);

impl TryFrom<Vec<Uuid>> for IdList {
    type Error = String;

    fn try_from(mut ids: Vec<Uuid>) -> Result<Self, String> {
        if ids.len() > MAX_ID_COUNT {
            return Err(format!("Choose {MAX_ID_COUNT} or fewer."));
        }
        let mut seen_ids = HashSet::new();
        ids.retain(|id| seen_ids.insert(*id));
        Ok(Self(ids))
    }
}

impl Deref for IdList {
    type Target = [Uuid];

    fn deref(&self) -> &[Uuid] {
        &self.0
    }
}
