//! The setup codes that admins and operators issue.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::models::{
    BulkSetupCodeRequest, BulkSetupCodes, Role, SetupCode, SetupCodeDelivery, UserSetupCode,
};
use super::repository;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::modules::auth::current_user::CurrentUser;
use crate::modules::auth::setup_codes::{SetupCodePurpose, cancel_setup_codes, issue_setup_codes};
use crate::modules::mail::messages::mail_setup_codes;
use crate::modules::sections::repository::require_sections;
use crate::state::AppState;

struct Recipient {
    id: Uuid,
    name: String,
    email: String,
    roll_number: Option<String>,
    section_name: Option<String>,
}

pub async fn lock_enabled_user(connection: &mut PgConnection, tenant_id: Uuid, id: Uuid) -> ApiResult<()> {
    let is_disabled = repository::lock_user(connection, tenant_id, id).await?;
    if is_disabled {
        let detail = format!("user id {id} is disabled");
        return Err(ApiError::new(ErrorCode::ValidationFailed, "Enable this account first.", detail));
    }
    Ok(())
}

pub async fn issue_handout_code(
    connection: &mut PgConnection,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<String> {
    Ok(issue_setup_codes(connection, &[user_id], SetupCodePurpose::Handout, now).await?.remove(0).code)
}

pub async fn mail_invitation(
    connection: &mut PgConnection,
    caller: &CurrentUser,
    user_id: Uuid,
) -> ApiResult<String> {
    let purpose = SetupCodePurpose::Invitation;
    Ok(mail_setup_codes(connection, caller.tenant_id, &[user_id], purpose, caller.now).await?.remove(0).code)
}

pub async fn issue_user_code(
    state: &AppState,
    caller: &CurrentUser,
    user_id: Uuid,
    keep_invitation: bool,
) -> ApiResult<SetupCode> {
    let mut transaction = state.pool.begin().await?;
    lock_enabled_user(&mut transaction, caller.tenant_id, user_id).await?;
    if !keep_invitation {
        cancel_setup_codes(&mut transaction, user_id).await?;
    }
    let setup_code = if state.mailer.is_configured() && !keep_invitation {
        mail_invitation(&mut transaction, caller, user_id).await?
    } else {
        issue_handout_code(&mut transaction, user_id, caller.now).await?
    };
    let mailed = has_invitation(&mut transaction, user_id, caller.now).await?;
    transaction.commit().await?;
    state.mailer.request_delivery();
    Ok(SetupCode { setup_code, expires_at: caller.now + SetupCodePurpose::Handout.get_lifetime(), mailed })
}

/// Mailed codes replace earlier mailed ones, and exported codes earlier exported ones.
pub async fn issue_bulk_codes(
    state: &AppState,
    caller: &CurrentUser,
    request: &BulkSetupCodeRequest,
) -> ApiResult<BulkSetupCodes> {
    let mut transaction = state.pool.begin().await?;
    require_sections(&mut transaction, caller.tenant_id, request.section_id.as_slice()).await?;
    let recipients = lock_recipients(&mut transaction, caller, request).await?;
    let user_ids: Vec<_> = recipients.iter().map(|recipient| recipient.id).collect();
    let items = match request.delivery {
        SetupCodeDelivery::Mail => {
            state.mailer.require_transport("Export the codes and hand them out.")?;
            let purpose = SetupCodePurpose::Invitation;
            mail_setup_codes(&mut transaction, caller.tenant_id, &user_ids, purpose, caller.now).await?;
            Vec::new()
        }
        SetupCodeDelivery::Export => {
            let codes =
                issue_setup_codes(&mut transaction, &user_ids, SetupCodePurpose::Handout, caller.now).await?;
            let items = recipients.into_iter().zip(codes).map(|(recipient, issued)| UserSetupCode {
                user_id: recipient.id,
                name: recipient.name,
                email: recipient.email,
                roll_number: recipient.roll_number,
                section_name: recipient.section_name,
                setup_code: issued.code,
            });
            items.collect()
        }
    };
    transaction.commit().await?;
    state.mailer.request_delivery();
    let expires_at = caller.now + SetupCodePurpose::Handout.get_lifetime();
    Ok(BulkSetupCodes { issued_count: user_ids.len(), expires_at, items })
}

async fn has_invitation(connection: &mut PgConnection, user_id: Uuid, now: DateTime<Utc>) -> ApiResult<bool> {
    let has_invitation = sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM setup_codes WHERE user_id = $1 AND purpose = 'invitation' AND expires_at > $2)
           AS "has_invitation!""#,
        user_id,
        now,
    )
    .fetch_one(connection)
    .await?;
    Ok(has_invitation)
}

async fn lock_recipients(
    connection: &mut PgConnection,
    caller: &CurrentUser,
    request: &BulkSetupCodeRequest,
) -> ApiResult<Vec<Recipient>> {
    let recipients = sqlx::query_as!(
        Recipient,
        r#"SELECT u.id, u.name, u.email AS "email!", u.roll_number, s.name AS "section_name?"
           FROM users u
           LEFT JOIN section_memberships m ON m.student_id = u.id AND m.is_primary AND m.period @> $2::date
           LEFT JOIN sections s ON s.id = m.section_id
           WHERE u.tenant_id = $1 AND NOT u.disabled AND u.first_signed_in_at IS NULL
             AND ($3::user_role IS NULL OR u.role = $3)
             AND ($4::uuid IS NULL OR u.id IN (
                 SELECT student_id FROM section_memberships WHERE section_id = $4 AND period @> $2::date
             ))
           ORDER BY s.name, u.roll_number, u.name, u.id
           FOR NO KEY UPDATE OF u"#,
        caller.tenant_id,
        caller.today,
        request.role as Option<Role>,
        request.section_id,
    )
    .fetch_all(connection)
    .await?;
    Ok(recipients)
}
