//! Reads the `file` part of an upload.

use axum::body::HttpBody;
use axum::extract::multipart::MultipartError;
use axum::extract::{DefaultBodyLimit, FromRequest, Multipart, Request};
use axum::http::StatusCode;
use bytes::Bytes;

use super::extract::convert_rejection;
use crate::error::{ApiError, ApiResult};

/// Room for boundaries and part headers beside the file.
pub const MULTIPART_OVERHEAD_BYTES: usize = 16 * 1024;

/// Fails with `build_size_error` as soon as the file is known to exceed `max_bytes`.
pub async fn read_file_part(
    mut request: Request,
    max_bytes: usize,
    build_size_error: fn() -> ApiError,
) -> ApiResult<Bytes> {
    let max_body_bytes = max_bytes + MULTIPART_OVERHEAD_BYTES;
    if request.body().size_hint().lower() > max_body_bytes as u64 {
        return Err(build_size_error());
    }
    DefaultBodyLimit::max(max_body_bytes).apply(&mut request);
    let convert_error = |error: MultipartError| match error.status() {
        StatusCode::PAYLOAD_TOO_LARGE => build_size_error(),
        status => convert_rejection(status, &error.body_text()),
    };

    let mut multipart = Multipart::from_request(request, &())
        .await
        .map_err(|rejection| convert_rejection(rejection.status(), &rejection.body_text()))?;
    while let Some(part) = multipart.next_field().await.map_err(convert_error)? {
        if part.name() == Some("file") {
            let file = part.bytes().await.map_err(convert_error)?;
            return if file.len() > max_bytes { Err(build_size_error()) } else { Ok(file) };
        }
    }
    Err(ApiError::invalid_field("file", "Choose a file.", "the multipart body has no part named file"))
}
