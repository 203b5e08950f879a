use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::modules::attachments::models::AttachmentIds;
use crate::values::{IdList, LongText, Title};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ContentItem {
    pub id: Uuid,
    pub tenant_id: Uuid,
    pub course_id: Uuid,
    pub title: String,
    pub body: String,
    pub attachment_ids: Vec<Uuid>,
    pub position: i32,
    pub created_by: Uuid,
    pub author_name: String,
    pub created_at: DateTime<Utc>,
    pub updated_at: DateTime<Utc>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewContentItem {
    pub id: Option<Uuid>,
    pub course_id: Uuid,
    pub title: Title,
    pub body: LongText,
    #[serde(default)]
    pub attachment_ids: AttachmentIds,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ContentChanges {
    pub base_updated_at: Option<DateTime<Utc>>,
    pub title: Option<Title>,
    pub body: Option<LongText>,
    pub attachment_ids: Option<AttachmentIds>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ContentOrder {
    pub course_id: Uuid,
    /// The items in their new order. Deleted items are ignored and unlisted ones follow.
    pub content_ids: IdList,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct ContentFilter {
    pub course_id: Uuid,
}
