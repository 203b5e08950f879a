use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use serde_with::rust::double_option;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::values::{Code, Email, IdList, Name, SearchText, TimeOfDay};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "user_role", rename_all = "snake_case")]
pub enum Role {
    Student,
    Faculty,
    Admin,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct User {
    pub id: Uuid,
    pub tenant_id: Uuid,
    /// The subject of the user's access tokens.
    pub auth_uid: Uuid,
    pub role: Role,
    pub name: String,
    pub email: String,
    #[schema(required)]
    pub roll_number: Option<String>,
    /// A student's section today.
    #[schema(required)]
    pub section_id: Option<Uuid>,
    #[schema(required)]
    pub section_name: Option<String>,
    /// A student's electives and lab batches today.
    pub additional_section_ids: Vec<Uuid>,
    /// The courses that a faculty member teaches.
    pub course_ids: Vec<Uuid>,
    #[schema(required)]
    pub route_id: Option<Uuid>,
    #[schema(required)]
    pub route_name: Option<String>,
    pub disabled: bool,
    pub has_signed_in: bool,
    pub created_at: DateTime<Utc>,
    pub updated_at: DateTime<Utc>,
}

/// A user with what the admin's screens show about them.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UserDetail {
    #[serde(flatten)]
    pub user: User,
    pub additional_sections: Vec<UserSection>,
    pub courses: Vec<UserCourse>,
    /// Pairs of a student's own classes that are held at the same time. A warning, not an error.
    pub timetable_clashes: Vec<TimetableClash>,
}

#[derive(Serialize, ToSchema)]
pub struct UserSection {
    pub id: Uuid,
    pub name: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UserCourse {
    pub id: Uuid,
    pub code: String,
    pub title: String,
    #[schema(required)]
    pub term_name: Option<String>,
    /// The course's timetable slots that this faculty member teaches.
    pub slot_count: i64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TimetableClash {
    /// 1 is Monday.
    pub day: i32,
    /// When the two classes begin to overlap.
    pub start: TimeOfDay,
    pub end: TimeOfDay,
    pub first_course_code: String,
    pub first_section_name: String,
    pub second_course_code: String,
    pub second_section_name: String,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewUser {
    pub id: Option<Uuid>,
    pub role: Role,
    pub name: Name,
    pub email: Email,
    /// Students only.
    pub roll_number: Option<Code>,
    /// Students only.
    pub section_id: Option<Uuid>,
    /// Students only.
    pub additional_section_ids: Option<IdList>,
    /// Faculty only.
    pub course_ids: Option<IdList>,
    pub route_id: Option<Uuid>,
    pub disabled: Option<bool>,
}

/// A change of role clears the fields that the new role cannot have.
#[derive(Default, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UserChanges {
    pub base_updated_at: Option<DateTime<Utc>>,
    pub role: Option<Role>,
    pub name: Option<Name>,
    pub email: Option<Email>,
    #[serde(default, with = "double_option")]
    pub roll_number: Option<Option<Code>>,
    /// Takes effect today.
    #[serde(default, with = "double_option")]
    pub section_id: Option<Option<Uuid>>,
    /// Takes effect today.
    pub additional_section_ids: Option<IdList>,
    pub course_ids: Option<IdList>,
    #[serde(default, with = "double_option")]
    pub route_id: Option<Option<Uuid>>,
    pub disabled: Option<bool>,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct UserFilter {
    /// Part of the name, email or roll number.
    #[param(inline)]
    pub search: Option<SearchText>,
    pub role: Option<Role>,
    /// Today's members, additional ones included.
    pub section_id: Option<Uuid>,
    pub route_id: Option<Uuid>,
    pub disabled: Option<bool>,
    pub has_signed_in: Option<bool>,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct SetupCodeOptions {
    /// With `true`, the new code is not mailed and an invitation that was mailed stays valid.
    pub keep_invitation: Option<bool>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SetupCode {
    pub setup_code: String,
    pub expires_at: DateTime<Utc>,
    /// Whether the user also has a code by mail.
    pub mailed: bool,
}

#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum SetupCodeDelivery {
    Mail,
    Export,
}

/// Selects enabled users who have never signed in.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BulkSetupCodeRequest {
    pub delivery: SetupCodeDelivery,
    pub role: Option<Role>,
    pub section_id: Option<Uuid>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BulkSetupCodes {
    pub issued_count: usize,
    pub expires_at: DateTime<Utc>,
    /// By section, roll number and name. Empty when the codes were mailed.
    pub items: Vec<UserSetupCode>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UserSetupCode {
    pub user_id: Uuid,
    pub name: String,
    pub email: String,
    #[schema(required)]
    pub roll_number: Option<String>,
    #[schema(required)]
    pub section_name: Option<String>,
    pub setup_code: String,
}
