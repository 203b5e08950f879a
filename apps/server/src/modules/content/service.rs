use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::models::{ContentChanges, ContentItem, NewContentItem};
use super::repository;
use crate::error::ApiResult;
use crate::http::version::check_version;
use crate::modules::attachments::repository::require_attachable;
use crate::modules::auth::current_user::CurrentUser;
use crate::modules::courses::access::{list_course_student_ids, require_course_staff};
use crate::modules::notices::models::{NewNotice, NoticeTarget};
use crate::modules::notices::repository::insert_notices;

pub async fn create_content(
    connection: &mut PgConnection,
    user: &CurrentUser,
    item: &NewContentItem,
) -> ApiResult<ContentItem> {
    let course = require_course_staff(&mut *connection, user, item.course_id).await?;
    require_attachable(connection, user, &item.attachment_ids, &[]).await?;
    let id = repository::insert_content(connection, user, item).await?;
    repository::replace_attachments(connection, user.tenant_id, id, &item.attachment_ids).await?;

    let student_ids = list_course_student_ids(&mut *connection, user, item.course_id).await?;
    let notice = NewNotice {
        title: format!("New in {}", course.title),
        body: item.title.to_string(),
        target_type: NoticeTarget::Content,
        target_id: id.to_string(),
    };
    insert_notices(connection, user.tenant_id, &student_ids, &notice, user.now).await?;
    repository::get_content(connection, user.tenant_id, id).await
}

pub async fn update_content(
    connection: &mut PgConnection,
    user: &CurrentUser,
    id: Uuid,
    changes: &ContentChanges,
) -> ApiResult<ContentItem> {
    let item = lock_editable_content(connection, user, id, changes.base_updated_at).await?;
    if let Some(attachment_ids) = &changes.attachment_ids {
        require_attachable(connection, user, attachment_ids, &item.attachment_ids).await?;
        repository::replace_attachments(connection, user.tenant_id, id, attachment_ids).await?;
    }
    repository::update_content(connection, id, changes).await?;
    repository::get_content(connection, user.tenant_id, id).await
}

pub async fn lock_editable_content(
    connection: &mut PgConnection,
    user: &CurrentUser,
    id: Uuid,
    base_updated_at: Option<DateTime<Utc>>,
) -> ApiResult<ContentItem> {
    let item = repository::lock_content(connection, user.tenant_id, id).await?;
    require_course_staff(connection, user, item.course_id).await?;
    check_version(base_updated_at, item.updated_at)?;
    Ok(item)
}
