use axum::body::HttpBody;
use axum::extract::{Request, State};
use axum::http::StatusCode;
use axum::http::header::{CACHE_CONTROL, CONTENT_TYPE, VARY};
use axum::response::IntoResponse;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::models::{DownloadQuery, MAX_PHOTO_BYTES, PhotoUpload, UploadQuery, UploadedAttachment};
use super::service;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::http::extract::{Json, Path, Query};
use crate::http::multipart::read_file_part;
use crate::modules::auth::current_user::CurrentUser;
use crate::state::AppState;

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(upload_attachment)).routes(routes!(download_attachment))
}

/// Upload a photo. It is removed after 24 hours unless a record attaches it.
#[utoipa::path(
    post, path = "/attachments", tag = "attachments",
    params(UploadQuery),
    request_body(content = PhotoUpload, content_type = "multipart/form-data"),
    responses((status = CREATED, body = UploadedAttachment)),
)]
async fn upload_attachment(
    State(state): State<AppState>,
    user: CurrentUser,
    Query(query): Query<UploadQuery>,
    request: Request,
) -> ApiResult<(StatusCode, Json<UploadedAttachment>)> {
    let expected_bytes = request.body().size_hint().upper().unwrap_or(u64::MAX).min(MAX_PHOTO_BYTES as u64);
    let _buffer_permit = state.photo_store.reserve_buffer(expected_bytes as u32).await?;
    let upload = read_file_part(request, MAX_PHOTO_BYTES, build_size_error).await?;

    let attachment_id = query.id.unwrap_or_else(Uuid::new_v4);
    service::store_upload(&state, &user, attachment_id, upload).await?;
    Ok((StatusCode::CREATED, Json(UploadedAttachment { attachment_id })))
}

/// Download a photo as an upright JPEG without metadata.
#[utoipa::path(
    get, path = "/attachments/{id}", tag = "attachments",
    params(("id" = Uuid, Path), DownloadQuery),
    responses((status = OK, content_type = "image/jpeg")),
)]
async fn download_attachment(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
    Query(query): Query<DownloadQuery>,
) -> ApiResult<impl IntoResponse> {
    let jpeg = service::read_photo(&state, &user, id, query.size.unwrap_or_default()).await?;
    let headers = [
        (CONTENT_TYPE, "image/jpeg"),
        (CACHE_CONTROL, "private, max-age=31536000, immutable"),
        (VARY, "authorization"),
    ];
    Ok((headers, jpeg))
}

fn build_size_error() -> ApiError {
    ApiError::new(
        ErrorCode::AttachmentTooLarge,
        "This photo is larger than 10 MB. Choose a smaller one.",
        format!("file exceeds {MAX_PHOTO_BYTES} bytes"),
    )
}
