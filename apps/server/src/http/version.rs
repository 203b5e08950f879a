//! Optimistic concurrency: a write names the version that it was based on.

use chrono::{DateTime, Utc};
use serde::Deserialize;
use utoipa::IntoParams;

use crate::error::{ApiError, ApiResult};

/// The query string of a `DELETE`.
#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct VersionQuery {
    /// The `updatedAt` that the client last saw.
    pub base_updated_at: Option<DateTime<Utc>>,
}

/// Fails if the record has changed since `base_updated_at`. Lock the row before reading `updated_at`.
pub fn check_version(base_updated_at: Option<DateTime<Utc>>, updated_at: DateTime<Utc>) -> ApiResult<()> {
    match base_updated_at {
        Some(base) if base != updated_at => Err(ApiError::version_conflict(format!(
            "baseUpdatedAt is {base:?} but the record's updatedAt is {updated_at:?}"
        ))),
        _ => Ok(()),
    }
}
