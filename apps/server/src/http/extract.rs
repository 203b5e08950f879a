//! axum's extractors, with rejections in the API's error format.

use std::error::Error;

use axum::extract::rejection::{BytesRejection, JsonRejection, PathRejection, QueryRejection};
use axum::extract::{FromRequest, FromRequestParts};
use axum::http::StatusCode;
use axum::response::{IntoResponse, Response};
use serde::Serialize;

use crate::error::{ApiError, ErrorCode};

/// Technical details quote the input, which can be as long as the request body.
const MAX_DETAIL_CHARACTERS: usize = 300;

#[derive(FromRequest)]
#[from_request(via(axum::Json), rejection(ApiError))]
pub struct Json<T>(pub T);

impl<T: Serialize> IntoResponse for Json<T> {
    fn into_response(self) -> Response {
        axum::Json(self.0).into_response()
    }
}

#[derive(FromRequestParts)]
#[from_request(via(axum::extract::Query), rejection(ApiError))]
pub struct Query<T>(pub T);

#[derive(FromRequestParts)]
#[from_request(via(axum::extract::Path), rejection(ApiError))]
pub struct Path<T>(pub T);

impl From<JsonRejection> for ApiError {
    fn from(rejection: JsonRejection) -> Self {
        let mut causes = std::iter::successors(rejection.source(), |&cause| cause.source());
        let field_error = causes
            .find_map(|cause| cause.downcast_ref::<serde_path_to_error::Error<serde_json::Error>>())
            .filter(|error| error.inner().is_data());
        match field_error {
            Some(error) => convert_field_error(error),
            None => convert_rejection(rejection.status(), &rejection.body_text()),
        }
    }
}

impl From<QueryRejection> for ApiError {
    fn from(rejection: QueryRejection) -> Self {
        convert_rejection(rejection.status(), &rejection.body_text())
    }
}

impl From<PathRejection> for ApiError {
    fn from(rejection: PathRejection) -> Self {
        convert_rejection(rejection.status(), &rejection.body_text())
    }
}

impl From<BytesRejection> for ApiError {
    fn from(rejection: BytesRejection) -> Self {
        convert_rejection(rejection.status(), &rejection.body_text())
    }
}

/// The error for a request that an extractor refused with `status`.
pub fn convert_rejection(status: StatusCode, detail: &str) -> ApiError {
    let (code, title) = match status {
        StatusCode::PAYLOAD_TOO_LARGE => (ErrorCode::PayloadTooLarge, "That is too much to send at once."),
        _ => (ErrorCode::MalformedRequest, "The server couldn't read that request."),
    };
    ApiError::new(code, title, truncate_detail(detail))
}

fn convert_field_error(error: &serde_path_to_error::Error<serde_json::Error>) -> ApiError {
    let cause = error.inner().to_string();
    let message = cause.rsplit_once(" at line ").map_or(cause.as_str(), |(message, _)| message);
    // The types in `values` fail with a sentence for users; serde's own messages are not sentences.
    let is_user_message = message.starts_with(char::is_uppercase) && message.ends_with('.');
    let title = if is_user_message { message } else { "Some of the details are missing or not valid." };
    let problem = ApiError::new(ErrorCode::ValidationFailed, title, truncate_detail(&error.to_string()));
    match error.path().iter().next() {
        Some(_) => problem.with_field(error.path().to_string()),
        None => problem,
    }
}

fn truncate_detail(detail: &str) -> String {
    detail.chars().take(MAX_DETAIL_CHARACTERS).collect()
}
