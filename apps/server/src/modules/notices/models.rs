use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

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
