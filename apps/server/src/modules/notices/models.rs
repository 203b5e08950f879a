use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::values::Instant;

/// What a notice opens, and so what its `targetId` holds.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "notice_target", rename_all = "snake_case")]
pub enum NoticeTarget {
    /// A content item's id.
    Content,
    /// An assignment's id.
    Assignment,
    /// A submission's id.
    Submission,
    /// A course's id.
    Attendance,
    /// The first date affected.
    Timetable,
    /// An announcement's id.
    Announcement,
}

pub struct NewNotice {
    pub title: String,
    pub body: String,
    pub target_type: NoticeTarget,
    pub target_id: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Notice {
    pub id: Uuid,
    pub tenant_id: Uuid,
    pub user_id: Uuid,
    pub title: String,
    pub body: String,
    pub target_type: NoticeTarget,
    pub target_id: String,
    /// False once the target has been deleted.
    pub is_target_available: bool,
    /// The assignment of an `assignment` or `submission` target.
    #[schema(required)]
    pub assignment_id: Option<Uuid>,
    pub read: bool,
    pub created_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UnreadNoticeCount {
    pub unread_count: i64,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NoticeReadRange {
    /// The `createdAt` of the newest notice that the user has seen. Later notices stay unread.
    #[schema(value_type = Option<DateTime<Utc>>)]
    pub created_until: Option<Instant>,
}

/// The first and only message that a client sends on the WebSocket.
#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct SocketCredentials {
    pub access_token: String,
}

/// A text message from the server on the WebSocket.
#[derive(Serialize, ToSchema)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum SocketMessage {
    /// Every later notice will be sent. Earlier ones are in `GET /notices`.
    Ready,
    Heartbeat,
    Notice {
        notice: Notice,
    },
}
