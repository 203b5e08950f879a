use std::ops::Deref;

use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::values::IdList;

pub const MAX_PHOTO_BYTES: usize = 10 * 1024 * 1024;
const MAX_ATTACHMENT_COUNT: usize = 5;

/// The photos of one record: at most 5, in display order.
#[derive(Clone, Debug, Default, Deserialize, ToSchema)]
#[serde(try_from = "IdList")]
#[schema(value_type = Vec<Uuid>)]
pub struct AttachmentIds(IdList);

impl TryFrom<IdList> for AttachmentIds {
    type Error = String;

    fn try_from(ids: IdList) -> Result<Self, String> {
        if ids.len() > MAX_ATTACHMENT_COUNT {
            return Err(format!("Attach {MAX_ATTACHMENT_COUNT} photos or fewer."));
        }
        Ok(Self(ids))
    }
}

impl Deref for AttachmentIds {
    type Target = [Uuid];

    fn deref(&self) -> &[Uuid] {
        &self.0
    }
}

#[derive(ToSchema)]
pub struct PhotoUpload {
    /// A JPEG, PNG or WebP image of up to 10,485,760 bytes.
    #[schema(value_type = String, format = Binary)]
    pub file: Vec<u8>,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct UploadQuery {
    /// The id to store the photo under. Repeating an upload with its id changes nothing.
    pub id: Option<Uuid>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UploadedAttachment {
    pub attachment_id: Uuid,
}

#[derive(Clone, Copy, Default, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum PhotoSize {
    #[default]
    Full,
    Thumbnail,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct DownloadQuery {
    /// `full` by default.
    #[param(inline)]
    pub size: Option<PhotoSize>,
}

/// A record that shows a photo.
pub struct AttachmentParent {
    pub course_id: Uuid,
    /// The author of a submission; `None` for a content item.
    pub student_id: Option<Uuid>,
}
