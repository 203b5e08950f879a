use bytes::Bytes;
use uuid::Uuid;

use super::models::{AttachmentParent, PhotoSize};
use super::repository;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::modules::auth::current_user::CurrentUser;
use crate::modules::courses::access::{require_course_reader, require_course_staff};
use crate::state::AppState;

/// The row is written before the files, so that cleanup also finds an interrupted upload.
pub async fn store_upload(state: &AppState, user: &CurrentUser, id: Uuid, upload: Bytes) -> ApiResult<()> {
    let photo = state.photo_store.convert_upload(upload).await?;
    let is_stored = repository::claim_attachment(&state.pool, user, id).await?;
    if !is_stored {
        state.photo_store.write_photo(user.tenant_id, id, photo).await?;
        repository::mark_attachment_stored(&state.pool, id).await?;
    }
    Ok(())
}

/// A photo is visible to those who may see a record that shows it, and until then to its uploader.
pub async fn read_photo(state: &AppState, user: &CurrentUser, id: Uuid, size: PhotoSize) -> ApiResult<Bytes> {
    let uploader_id = repository::get_uploader_id(&state.pool, user.tenant_id, id).await?;
    let parents = repository::list_parents(&state.pool, id).await?;

    let mut is_permitted = parents.is_empty() && uploader_id == user.id;
    for parent in &parents {
        is_permitted = is_permitted || can_read_parent(state, user, parent).await?;
    }
    if !is_permitted {
        return Err(ApiError::forbidden(format!("the caller may not see the record of attachment id {id}")));
    }
    state.photo_store.read_photo(user.tenant_id, id, size).await
}

async fn can_read_parent(state: &AppState, user: &CurrentUser, parent: &AttachmentParent) -> ApiResult<bool> {
    let access = match parent.student_id {
        Some(student_id) if student_id == user.id => return Ok(true),
        Some(_) => require_course_staff(&state.pool, user, parent.course_id).await,
        None => require_course_reader(&state.pool, user, parent.course_id).await,
    };
    match access {
        Ok(_) => Ok(true),
        Err(error) if error.0.code == ErrorCode::Forbidden => Ok(false),
        Err(error) => Err(error),
    }
}
