//! The operator's commands. Each returns the JSON that the command line prints.

use anyhow::Context;
use chrono::{DateTime, Utc};
use clap::Args;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use super::models::{ApiBaseUrl, CountryCode, TenantSettingsChanges, TimeZoneName};
use super::repository;
use crate::modules::users::models::{NewUser, Role};
use crate::modules::{auth, users};
use crate::values::{Code, Email, Name};

#[derive(Args)]
pub struct TenantDetails {
    /// Short unique code that people can search for, such as RVC.
    #[arg(long, value_parser = parse_value::<Code>)]
    pub code: Code,
    /// The institution's name.
    #[arg(long, value_parser = parse_value::<Name>)]
    pub name: Name,
    /// Two-letter country code, such as IN.
    #[arg(long, value_parser = parse_value::<CountryCode>)]
    pub country: CountryCode,
    /// IANA time zone, such as Asia/Kolkata.
    #[arg(long, value_parser = parse_value::<TimeZoneName>)]
    pub time_zone: TimeZoneName,
    /// Address at which phones reach the institution's server.
    #[arg(long, value_parser = parse_value::<ApiBaseUrl>)]
    pub api_base_url: ApiBaseUrl,
}

#[derive(Args)]
pub struct NewTenant {
    #[command(flatten)]
    details: TenantDetails,
    /// The first admin's email.
    #[arg(long, value_parser = parse_value::<Email>)]
    admin_email: Email,
    /// The first admin's name.
    #[arg(long, value_parser = parse_value::<Name>)]
    admin_name: Name,
}

#[derive(Args)]
pub struct DirectoryEntry {
    /// The tenantId that create-tenant printed on the institution's own server.
    #[arg(long)]
    id: Uuid,
    #[command(flatten)]
    details: TenantDetails,
}

#[derive(Args)]
pub struct TenantEdits {
    /// The institution's current code.
    #[arg(long)]
    pub code: String,
    /// New code.
    #[arg(long, value_parser = parse_value::<Code>)]
    pub new_code: Option<Code>,
    /// New name.
    #[arg(long, value_parser = parse_value::<Name>)]
    pub name: Option<Name>,
    /// New two-letter country code.
    #[arg(long, value_parser = parse_value::<CountryCode>)]
    pub country: Option<CountryCode>,
    /// New IANA time zone.
    #[arg(long, value_parser = parse_value::<TimeZoneName>)]
    pub time_zone: Option<TimeZoneName>,
    /// New server address.
    #[arg(long, value_parser = parse_value::<ApiBaseUrl>)]
    pub api_base_url: Option<ApiBaseUrl>,
    /// Hide the institution from the directory and refuse its users. Its data stays.
    #[arg(long, conflicts_with = "activate")]
    pub deactivate: bool,
    /// Undo --deactivate.
    #[arg(long)]
    pub activate: bool,
}

#[derive(Args)]
pub struct AccountSelector {
    /// The institution's code.
    #[arg(long)]
    code: String,
    /// The user's email.
    #[arg(long, value_parser = parse_value::<Email>)]
    email: Email,
}

pub async fn create_tenant(pool: &PgPool, tenant: NewTenant, now: DateTime<Utc>) -> anyhow::Result<Value> {
    let tenant_id = Uuid::now_v7();
    let admin = NewUser {
        id: None,
        role: Role::Admin,
        name: tenant.admin_name,
        email: tenant.admin_email,
        roll_number: None,
        section_id: None,
        additional_section_ids: None,
        course_ids: None,
        route_id: None,
        disabled: None,
    };
    let mut transaction = pool.begin().await?;
    repository::insert_tenant(&mut *transaction, tenant_id, &tenant.details, true).await?;
    let admin_id = users::repository::insert_user(&mut transaction, tenant_id, &admin, now).await?;
    let setup_code = users::setup_codes::issue_handout_code(&mut transaction, admin_id, now).await?;
    transaction.commit().await?;
    Ok(json!({"tenantId": tenant_id, "setupCode": setup_code}))
}

pub async fn add_directory_entry(pool: &PgPool, entry: &DirectoryEntry) -> anyhow::Result<Value> {
    repository::insert_tenant(pool, entry.id, &entry.details, false).await?;
    Ok(json!({"tenantId": entry.id}))
}

pub async fn edit_tenant(pool: &PgPool, edits: TenantEdits) -> anyhow::Result<Value> {
    let mut transaction = pool.begin().await?;
    let id = repository::get_tenant_id(&mut *transaction, &edits.code).await?;
    repository::update_directory_entry(&mut transaction, id, &edits).await?;
    let changes =
        TenantSettingsChanges { time_zone: edits.time_zone, country: edits.country, ..Default::default() };
    repository::update_settings(&mut transaction, id, &changes).await?;
    let settings = repository::get_settings(&mut *transaction, id).await?;
    transaction.commit().await?;
    Ok(json!(settings))
}

pub async fn list_tenants(pool: &PgPool) -> anyhow::Result<Value> {
    Ok(json!({"items": repository::list_tenants(pool, true).await?}))
}

pub async fn issue_setup_code(
    pool: &PgPool,
    selector: &AccountSelector,
    now: DateTime<Utc>,
) -> anyhow::Result<Value> {
    let mut transaction = pool.begin().await?;
    let tenant_id = repository::get_tenant_id(&mut *transaction, &selector.code).await?;
    let account =
        auth::repository::find_account(&mut *transaction, tenant_id, &selector.email).await?.with_context(
            || format!("no active tenant with --code {} has --email {}", selector.code, &*selector.email),
        )?;
    users::setup_codes::lock_enabled_user(&mut transaction, tenant_id, account.id).await?;
    let setup_code = users::setup_codes::issue_handout_code(&mut transaction, account.id, now).await?;
    transaction.commit().await?;
    Ok(json!({"setupCode": setup_code}))
}

/// Validates an argument with the same type as the API's requests.
fn parse_value<T: TryFrom<String, Error = String>>(text: &str) -> Result<T, String> {
    T::try_from(text.to_owned())
}
