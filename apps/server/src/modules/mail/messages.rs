//! The wording of outgoing mail. It is plain text, so names are never interpreted as markup.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::repository;
use crate::error::ApiResult;
use crate::modules::auth::setup_codes::{IssuedCode, SetupCodePurpose, issue_setup_codes};
use crate::modules::tenants;

/// Issues each user a setup code and queues a message that carries it.
pub async fn mail_setup_codes(
    connection: &mut PgConnection,
    tenant_id: Uuid,
    user_ids: &[Uuid],
    purpose: SetupCodePurpose,
    now: DateTime<Utc>,
) -> ApiResult<Vec<IssuedCode>> {
    let tenant_name = tenants::repository::get_settings(&mut *connection, tenant_id).await?.name;
    let codes = issue_setup_codes(connection, user_ids, purpose, now).await?;
    let (subject, introduction, closing) = match purpose {
        SetupCodePurpose::Reset => (
            format!("Reset your password for {tenant_name}"),
            "Use this code to choose a new Semestra password.",
            "The code works once, for 1 hour.\nIf you didn't ask for it, ignore this email: your password stays the same.",
        ),
        SetupCodePurpose::Invitation | SetupCodePurpose::Handout => (
            format!("Your setup code for {tenant_name}"),
            "Use this code to choose your Semestra password.",
            "The code works once, for 14 days.",
        ),
    };
    let build_body = |IssuedCode { code, .. }: &IssuedCode| {
        format!(
            "{introduction}\n\n\
             Setup code: {code}\n\n\
             1. Open the Semestra app and choose {tenant_name}.\n\
             2. On the sign-in screen, choose to use a setup code.\n\
             3. Enter this email address, the code and a password.\n\n\
             {closing}\n"
        )
    };
    let bodies: Vec<_> = codes.iter().map(build_body).collect();
    repository::insert_mail(connection, user_ids, purpose, &subject, &bodies, now).await?;
    Ok(codes)
}
