//! Types that hold a secret do not derive `Debug`, so that they cannot be logged.

use std::ops::Deref;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::modules::tenants::models::TenantSettings;
use crate::modules::users::models::User;
use crate::values::Email;

const MIN_PASSWORD_CHARACTERS: usize = 8;
const MAX_PASSWORD_CHARACTERS: usize = 128;

/// A password that a user chooses. It is not trimmed.
#[derive(Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(format = Password, min_length = 8, max_length = 128)]
pub struct NewPassword(String);

impl TryFrom<String> for NewPassword {
    type Error = String;

    fn try_from(password: String) -> Result<Self, String> {
        match password.chars().count() {
            ..MIN_PASSWORD_CHARACTERS => Err(format!("Use at least {MIN_PASSWORD_CHARACTERS} characters.")),
            MIN_PASSWORD_CHARACTERS..=MAX_PASSWORD_CHARACTERS => Ok(Self(password)),
            _ => Err(format!("Use {MAX_PASSWORD_CHARACTERS} characters or fewer.")),
        }
    }
}

impl Deref for NewPassword {
    type Target = str;

    fn deref(&self) -> &str {
        &self.0
    }
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LoginRequest {
    pub tenant_id: Uuid,
    pub email: Email,
    #[schema(format = Password)]
    pub password: String,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SetPasswordRequest {
    pub tenant_id: Uuid,
    pub email: Email,
    /// Case, spaces and hyphens are ignored.
    pub setup_code: String,
    pub password: NewPassword,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ChangePasswordRequest {
    #[schema(format = Password)]
    pub current_password: String,
    pub new_password: NewPassword,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ForgotPasswordRequest {
    pub tenant_id: Uuid,
    pub email: Email,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RefreshTokenRequest {
    pub refresh_token: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Tokens {
    pub access_token: String,
    pub refresh_token: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SignInResult {
    pub access_token: String,
    pub refresh_token: String,
    pub user: User,
}

/// The caller and their institution.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Me {
    pub user: User,
    pub tenant: TenantSettings,
}

/// What sign-in needs to know about a user.
pub struct Account {
    pub id: Uuid,
    pub tenant_id: Uuid,
    pub auth_uid: Uuid,
    pub email: String,
    pub password_hash: Option<String>,
    pub disabled: bool,
    pub time_zone: String,
}
