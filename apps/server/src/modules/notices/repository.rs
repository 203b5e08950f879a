use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::models::{NewNotice, Notice, NoticeTarget};
use crate::error::{ApiError, ApiResult};
use crate::http::page::{Page, PageQuery};
use crate::modules::auth::current_user::CurrentUser;

/// Gives each enabled user in `user_ids` one notice. Call it in the transaction of the cause.
pub async fn insert_notices(
    connection: &mut PgConnection,
    tenant_id: Uuid,
    user_ids: &[Uuid],
    notice: &NewNotice,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    if user_ids.is_empty() {
        return Ok(());
    }
    sqlx::query!(
        "WITH inserted AS (
             INSERT INTO notices (tenant_id, user_id, title, body, target_type, target_id, created_at)
             SELECT tenant_id, id, $3, $4, $5, $6, $7 FROM users
             WHERE tenant_id = $1 AND id = ANY($2) AND NOT disabled
             RETURNING id
         )
         INSERT INTO notice_outbox (notice_ids) SELECT array(SELECT id FROM inserted)",
        tenant_id,
        user_ids,
        notice.title,
        notice.body,
        notice.target_type as NoticeTarget,
        notice.target_id,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn list_notices(
    executor: impl PgExecutor<'_>,
    user: &CurrentUser,
    page: &PageQuery,
) -> ApiResult<Page<Notice>> {
    let (before_created_at, before_id) = page.decode_cursor::<(DateTime<Utc>, Uuid)>()?.unzip();
    let rows = sqlx::query_as!(
        Notice,
        r#"SELECT id, tenant_id, user_id, title, body, target_type AS "target_type: NoticeTarget", target_id,
                  is_notice_target_available(target_type, target_id) AS "is_target_available!",
                  find_notice_assignment(target_type, target_id) AS assignment_id, read, created_at
           FROM notices
           WHERE user_id = $1 AND tenant_id = $2
             AND (created_at, id) < (coalesce($3::timestamptz, 'infinity'), $4::uuid)
           ORDER BY created_at DESC, id DESC
           LIMIT $5"#,
        user.id,
        user.tenant_id,
        before_created_at,
        before_id.unwrap_or_default(),
        page.get_row_limit(),
    )
    .fetch_all(executor)
    .await?;
    Ok(page.build_page(rows, |notice| (notice.created_at, notice.id)))
}

/// Reads across tenants, for delivery to each notice's own user.
pub(super) async fn find_notices(executor: impl PgExecutor<'_>, ids: &[Uuid]) -> sqlx::Result<Vec<Notice>> {
    sqlx::query_as!(
        Notice,
        r#"SELECT id, tenant_id, user_id, title, body, target_type AS "target_type: NoticeTarget", target_id,
                  is_notice_target_available(target_type, target_id) AS "is_target_available!",
                  find_notice_assignment(target_type, target_id) AS assignment_id, read, created_at
           FROM notices WHERE id = ANY($1) ORDER BY created_at, id"#,
        ids,
    )
    .fetch_all(executor)
    .await
}

/// Filters by user alone, so that the partial index answers it. A user belongs to one tenant.
pub async fn count_unread_notices(executor: impl PgExecutor<'_>, user: &CurrentUser) -> ApiResult<i64> {
    Ok(sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM notices WHERE user_id = $1 AND NOT read"#,
        user.id
    )
    .fetch_one(executor)
    .await?)
}

pub async fn mark_notice_read(connection: &mut PgConnection, user: &CurrentUser, id: Uuid) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE notices SET read = true WHERE id = $1 AND user_id = $2 AND tenant_id = $3 RETURNING id",
        id,
        user.id,
        user.tenant_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::not_found("notice id", id))?;
    Ok(())
}

pub async fn mark_notices_read(
    connection: &mut PgConnection,
    user: &CurrentUser,
    created_until: DateTime<Utc>,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE notices SET read = true WHERE user_id = $1 AND tenant_id = $2 AND NOT read AND created_at <= $3",
        user.id,
        user.tenant_id,
        created_until,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Replaces a staff member's name where timetable notices give it as a class's faculty.
/// Call it before the user's row is anonymised.
pub async fn erase_faculty_name(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<()> {
    sqlx::query!(
        r"UPDATE notices n
          SET body = regexp_replace(
              n.body,
              '(with|instead of) ' || regexp_replace(u.name, '[][\\.^$|?*+(){}]', '\\\&', 'g') || '(?=[.,]| \()',
              '\1 Removed user', 'g')
          FROM users u
          WHERE u.id = $1 AND u.role <> 'student'
            AND n.tenant_id = u.tenant_id AND n.target_type = 'timetable' AND strpos(n.body, u.name) > 0",
        user_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}
