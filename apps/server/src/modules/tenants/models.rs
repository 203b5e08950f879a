use std::ops::Deref;

use chrono::{DateTime, Utc};
use chrono_tz::Tz;
use serde::{Deserialize, Serialize};
use serde_with::rust::double_option;
use url::Url;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::values::Code;

/// An institution's entry in the directory.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Tenant {
    pub id: Uuid,
    pub code: String,
    pub name: String,
    pub api_base_url: String,
    pub country: String,
    pub time_zone: String,
    pub active: bool,
}

/// An institution as its own users see it.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TenantSettings {
    pub id: Uuid,
    pub code: String,
    pub name: String,
    pub api_base_url: String,
    pub country: String,
    pub time_zone: String,
    pub active: bool,
    /// The state or province whose holidays apply.
    #[schema(required)]
    pub region: Option<String>,
    /// A percentage.
    pub attendance_minimum: i32,
    pub updated_at: DateTime<Utc>,
}

#[derive(Default, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TenantSettingsChanges {
    pub base_updated_at: Option<DateTime<Utc>>,
    pub time_zone: Option<TimeZoneName>,
    /// A change of country clears `region` unless that is given too.
    pub country: Option<CountryCode>,
    #[serde(default, with = "double_option")]
    pub region: Option<Option<Code>>,
    #[schema(minimum = 0, maximum = 100)]
    pub attendance_minimum: Option<i32>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TimeZoneEntry {
    pub name: &'static str,
    /// The current offset, such as `+05:30`.
    pub utc_offset: String,
}

/// An IANA time zone, such as `Asia/Kolkata`.
#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(value_type = String)]
pub struct TimeZoneName(pub Tz);

impl TryFrom<String> for TimeZoneName {
    type Error = String;

    fn try_from(name: String) -> Result<Self, String> {
        name.parse().map(Self).map_err(|_| "Choose a time zone, like Asia/Kolkata.".to_owned())
    }
}

/// An ISO 3166-1 alpha-2 code; converted to upper case.
#[derive(Clone, Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(pattern = "^[A-Za-z]{2}$")]
pub struct CountryCode(String);

impl TryFrom<String> for CountryCode {
    type Error = String;

    fn try_from(code: String) -> Result<Self, String> {
        let is_valid = code.len() == 2 && code.bytes().all(|byte| byte.is_ascii_alphabetic());
        is_valid
            .then(|| Self(code.to_ascii_uppercase()))
            .ok_or_else(|| "Use a two-letter country code, like IN.".to_owned())
    }
}

impl Deref for CountryCode {
    type Target = str;

    fn deref(&self) -> &str {
        &self.0
    }
}

/// An HTTP or HTTPS address without a trailing slash, to which clients append a path.
#[derive(Clone)]
pub struct ApiBaseUrl(pub String);

impl TryFrom<String> for ApiBaseUrl {
    type Error = String;

    fn try_from(text: String) -> Result<Self, String> {
        let url = Url::parse(&text).map_err(|error| error.to_string())?;
        let has_extra_parts =
            url.query().is_some() || url.fragment().is_some() || url.authority().contains('@');
        if !matches!(url.scheme(), "http" | "https") || has_extra_parts {
            return Err("expected an http or https URL without credentials, query or fragment".to_owned());
        }
        Ok(Self(url.as_str().trim_end_matches('/').to_owned()))
    }
}
