use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::modules::users::models::Role;
use crate::values::{IdList, LongText, Title};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Announcement {
    pub id: Uuid,
    pub title: String,
    pub body: String,
    pub audience_name: String,
    /// Excludes the author.
    pub recipient_count: i32,
    pub author_name: String,
    pub created_at: DateTime<Utc>,
}

/// The enabled users who receive an announcement.
#[derive(Deserialize, ToSchema)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum Audience {
    Everyone,
    Role {
        role: Role,
    },
    /// Students who are members of any of the sections today.
    #[serde(rename_all = "camelCase")]
    Sections {
        section_ids: IdList,
    },
    #[serde(rename_all = "camelCase")]
    Route {
        route_id: Uuid,
    },
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewAnnouncement {
    pub id: Option<Uuid>,
    pub title: Title,
    pub body: LongText,
    pub audience: Audience,
}
