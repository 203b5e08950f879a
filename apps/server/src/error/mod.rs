//! The one error type of the API, sent as `application/problem+json` (RFC 9457).

mod code;
mod database;

use std::collections::BTreeMap;
use std::fmt::{self, Display};

use axum::http::header::CONTENT_TYPE;
use axum::response::{IntoResponse, Response};
use serde::Serialize;
use utoipa::ToSchema;

pub use self::code::ErrorCode;
pub use self::database::ConstraintResult;
use crate::modules::transport::boardings::models::Boarding;

pub const PROBLEM_CONTENT_TYPE: &str = "application/problem+json";

pub type ApiResult<T> = Result<T, ApiError>;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Problem {
    pub status: u16,
    pub code: ErrorCode,
    /// The sentence that a user sees.
    pub title: String,
    /// The technical cause, naming the parameter and its value.
    pub detail: String,
    /// Messages for users, by request field.
    pub field_errors: BTreeMap<String, String>,
    /// With `already_boarded`: the existing record.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub boarding: Option<Boarding>,
}

#[derive(Debug)]
pub struct ApiError(pub Box<Problem>);

impl ApiError {
    pub fn new(code: ErrorCode, title: impl Into<String>, detail: impl Into<String>) -> Self {
        Self(Box::new(Problem {
            status: code.get_status().as_u16(),
            code,
            title: title.into(),
            detail: detail.into(),
            field_errors: BTreeMap::new(),
            boarding: None,
        }))
    }

    /// Also shows the title under the form field named `field`.
    pub fn with_field(mut self, field: impl Into<String>) -> Self {
        self.0.field_errors.insert(field.into(), self.0.title.clone());
        self
    }

    pub fn invalid_field(field: &str, title: impl Into<String>, detail: impl Into<String>) -> Self {
        Self::new(ErrorCode::ValidationFailed, title, detail).with_field(field)
    }

    /// For a record that does not exist or belongs to another tenant.
    pub fn not_found(parameter: &str, value: impl Display) -> Self {
        Self::new(
            ErrorCode::NotFound,
            "No longer available",
            format!("no record matches {parameter} {value}"),
        )
    }

    pub fn forbidden(detail: impl Into<String>) -> Self {
        Self::new(ErrorCode::Forbidden, "You don't have access to this.", detail)
    }

    pub fn version_conflict(detail: impl Into<String>) -> Self {
        Self::new(ErrorCode::VersionConflict, "Changed elsewhere.", detail)
    }

    /// Logs `cause` and hides it from the client.
    pub fn internal_error(cause: impl Display) -> Self {
        tracing::error!("{cause:#}");
        Self::new(
            ErrorCode::InternalError,
            "Something went wrong on our side. Try again.",
            "see the server log",
        )
    }
}

impl Display for ApiError {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        write!(formatter, "{} ({})", self.0.title, self.0.detail)
    }
}

impl std::error::Error for ApiError {}

impl From<anyhow::Error> for ApiError {
    fn from(error: anyhow::Error) -> Self {
        Self::internal_error(error)
    }
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        (self.0.code.get_status(), [(CONTENT_TYPE, PROBLEM_CONTENT_TYPE)], axum::Json(self.0)).into_response()
    }
}
