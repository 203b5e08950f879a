//! Translates database failures into API errors.

use sqlx::error::{DatabaseError, ErrorKind};

use super::{ApiError, ApiResult, ErrorCode};

pub trait ConstraintResult<T> {
    /// Turns violations of the constraints that `map_name` knows into its errors.
    fn map_constraint(self, map_name: impl FnOnce(&str) -> Option<ApiError>) -> ApiResult<T>;
}

impl<T> ConstraintResult<T> for sqlx::Result<T> {
    fn map_constraint(self, map_name: impl FnOnce(&str) -> Option<ApiError>) -> ApiResult<T> {
        self.map_err(|error| {
            let constraint = error.as_database_error().and_then(DatabaseError::constraint);
            constraint.and_then(map_name).unwrap_or_else(|| error.into())
        })
    }
}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        match &error {
            sqlx::Error::Database(database_error) => convert_database_error(database_error.as_ref()),
            sqlx::Error::Io(_)
            | sqlx::Error::Tls(_)
            | sqlx::Error::PoolTimedOut
            | sqlx::Error::PoolClosed => build_unavailable_error(&error),
            _ => Self::internal_error(error),
        }
    }
}

fn convert_database_error(error: &dyn DatabaseError) -> ApiError {
    let constraint = error.constraint().unwrap_or_default();
    let sqlstate = error.code().unwrap_or_default();
    match (error.kind(), sqlstate.get(..2)) {
        (ErrorKind::ForeignKeyViolation, _) => ApiError::not_found("the reference", constraint),
        (ErrorKind::UniqueViolation, _) if constraint.ends_with("_pkey") => ApiError::new(
            ErrorCode::DuplicateId,
            "This has already been saved.",
            format!("id is already in use ({constraint})"),
        ),
        // Classes 22 and 23: data exception, integrity constraint violation.
        (_, Some("22" | "23")) => ApiError::new(
            ErrorCode::ValidationFailed,
            "Some of the details aren't valid. Check them and try again.",
            error.message(),
        ),
        // Connection failure, deadlock, insufficient resources, shutdown: a retry can succeed.
        (_, Some("08" | "40" | "53" | "57")) => build_unavailable_error(&error),
        _ => ApiError::internal_error(error),
    }
}

fn build_unavailable_error(cause: &dyn std::fmt::Display) -> ApiError {
    tracing::warn!(%cause, "database unavailable");
    ApiError::new(
        ErrorCode::ServiceUnavailable,
        "The server is busy. Try again in a moment.",
        "the database is unavailable",
    )
}
