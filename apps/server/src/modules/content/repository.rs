use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::models::{ContentChanges, ContentItem, ContentOrder, NewContentItem};
use crate::error::{ApiError, ApiResult};
use crate::http::page::{Page, PageQuery};
use crate::modules::auth::current_user::CurrentUser;

pub async fn list_content(
    executor: impl PgExecutor<'_>,
    course_id: Uuid,
    page: &PageQuery,
) -> ApiResult<Page<ContentItem>> {
    let (after_position, after_id) = page.decode_cursor::<(i32, Uuid)>()?.unzip();
    let rows = sqlx::query_as!(
        ContentItem,
        r#"SELECT c.id, c.tenant_id, c.course_id, c.title, c.body, c.position, c.created_by, c.created_at, c.updated_at,
                  (SELECT name FROM users WHERE id = c.created_by) AS "author_name!",
                  ARRAY(SELECT attachment_id FROM content_attachments WHERE content_id = c.id ORDER BY position)
                      AS "attachment_ids!"
           FROM content_items c
           WHERE c.course_id = $1 AND ($2::integer IS NULL OR (c.position, c.id) > ($2, $3))
           ORDER BY c.position, c.id LIMIT $4"#,
        course_id,
        after_position,
        after_id,
        page.get_row_limit(),
    )
    .fetch_all(executor)
    .await?;
    Ok(page.build_page(rows, |item| (item.position, item.id)))
}

pub async fn get_content(executor: impl PgExecutor<'_>, tenant_id: Uuid, id: Uuid) -> ApiResult<ContentItem> {
    sqlx::query_as!(
        ContentItem,
        r#"SELECT c.id, c.tenant_id, c.course_id, c.title, c.body, c.position, c.created_by, c.created_at, c.updated_at,
                  (SELECT name FROM users WHERE id = c.created_by) AS "author_name!",
                  ARRAY(SELECT attachment_id FROM content_attachments WHERE content_id = c.id ORDER BY position)
                      AS "attachment_ids!"
           FROM content_items c WHERE c.id = $1 AND c.tenant_id = $2"#,
        id,
        tenant_id,
    )
    .fetch_optional(executor)
    .await?
    .ok_or_else(|| ApiError::not_found("content id", id))
}

/// Locks the item until the transaction ends and returns it.
pub async fn lock_content(
    connection: &mut PgConnection,
    tenant_id: Uuid,
    id: Uuid,
) -> ApiResult<ContentItem> {
    sqlx::query!("SELECT id FROM content_items WHERE id = $1 AND tenant_id = $2 FOR UPDATE", id, tenant_id)
        .fetch_optional(&mut *connection)
        .await?;
    get_content(connection, tenant_id, id).await
}

/// Appends the item to its course, which cannot be deleted meanwhile.
pub async fn insert_content(
    connection: &mut PgConnection,
    user: &CurrentUser,
    item: &NewContentItem,
) -> ApiResult<Uuid> {
    sqlx::query_scalar!(
        "INSERT INTO content_items (id, tenant_id, course_id, title, body, position, created_by, created_at)
         SELECT $1, tenant_id, id, $3, $4,
                (SELECT coalesce(max(position), 0) + 1 FROM content_items WHERE course_id = $2), $5, $6
         FROM courses WHERE id = $2 AND deleted_at IS NULL FOR SHARE
         RETURNING id",
        item.id.unwrap_or_else(Uuid::now_v7),
        item.course_id,
        &*item.title,
        &*item.body,
        user.id,
        user.now,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::not_found("courseId", item.course_id))
}

pub async fn update_content(
    connection: &mut PgConnection,
    id: Uuid,
    changes: &ContentChanges,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE content_items
         SET title = coalesce($2, title), body = coalesce($3, body), updated_at = get_next_version(updated_at)
         WHERE id = $1",
        id,
        changes.title.as_deref(),
        changes.body.as_deref(),
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn replace_attachments(
    connection: &mut PgConnection,
    tenant_id: Uuid,
    id: Uuid,
    attachment_ids: &[Uuid],
) -> ApiResult<()> {
    sqlx::query!("DELETE FROM content_attachments WHERE content_id = $1", id)
        .execute(&mut *connection)
        .await?;
    sqlx::query!(
        "INSERT INTO content_attachments (tenant_id, content_id, attachment_id, position)
         SELECT $1, $2, a.id, a.position FROM unnest($3::uuid[]) WITH ORDINALITY AS a (id, position)",
        tenant_id,
        id,
        attachment_ids,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Leaves `updated_at` alone, so that reordering does not conflict with a queued edit.
pub async fn reorder_content(connection: &mut PgConnection, order: &ContentOrder) -> ApiResult<()> {
    let misplaced_id = sqlx::query_scalar!(
        "SELECT id FROM content_items WHERE id = ANY($2) AND course_id <> $1 LIMIT 1",
        order.course_id,
        &*order.content_ids,
    )
    .fetch_optional(&mut *connection)
    .await?;
    if let Some(id) = misplaced_id {
        return Err(ApiError::not_found("contentIds", id));
    }
    sqlx::query!(
        "UPDATE content_items c SET position = ordered.position
         FROM (
             SELECT id, row_number() OVER (ORDER BY array_position($2, id), position, id) AS position
             FROM content_items WHERE course_id = $1
         ) ordered
         WHERE c.id = ordered.id AND c.position <> ordered.position",
        order.course_id,
        &*order.content_ids,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_content(connection: &mut PgConnection, id: Uuid) -> ApiResult<()> {
    sqlx::query!("DELETE FROM content_items WHERE id = $1", id).execute(connection).await?;
    Ok(())
}
