use sqlx::PgConnection;
use uuid::Uuid;

use super::models::{Announcement, Audience, NewAnnouncement};
use super::repository;
use crate::error::{ApiError, ApiResult};
use crate::modules::auth::current_user::CurrentUser;
use crate::modules::notices::models::{NewNotice, NoticeTarget};
use crate::modules::notices::repository::insert_notices;
use crate::modules::sections::repository::require_sections;
use crate::modules::transport::bus_routes::repository::get_route;
use crate::modules::users::models::Role;

/// Each recipient's notice holds this much of the body. The whole body is stored once.
const EXCERPT_CHARACTERS: usize = 280;

pub async fn create_announcement(
    connection: &mut PgConnection,
    author: &CurrentUser,
    announcement: &NewAnnouncement,
) -> ApiResult<Announcement> {
    let audience_name = get_audience_name(connection, author.tenant_id, &announcement.audience).await?;
    let mut user_ids = repository::list_recipient_ids(connection, author, &announcement.audience).await?;
    if user_ids.is_empty() {
        return Err(ApiError::invalid_field(
            "audience",
            "Nobody would receive this. Choose another audience.",
            "audience contains no enabled user other than the author",
        ));
    }
    let id =
        repository::insert_announcement(connection, author, announcement, &audience_name, &user_ids).await?;

    let notice = NewNotice {
        title: announcement.title.to_string(),
        body: build_excerpt(&announcement.body),
        target_type: NoticeTarget::Announcement,
        target_id: id.to_string(),
    };
    // The author's own copy is their record of what they sent.
    user_ids.push(author.id);
    insert_notices(connection, author.tenant_id, &user_ids, &notice, author.now).await?;
    repository::mark_own_copy_read(connection, author, id).await?;
    repository::get_announcement(connection, author, id).await
}

/// Fails unless the audience's sections or route belong to the tenant.
async fn get_audience_name(
    connection: &mut PgConnection,
    tenant_id: Uuid,
    audience: &Audience,
) -> ApiResult<String> {
    Ok(match audience {
        Audience::Everyone => "Everyone".to_owned(),
        Audience::Role { role: Role::Student } => "All students".to_owned(),
        Audience::Role { role: Role::Faculty } => "All faculty".to_owned(),
        Audience::Role { role: Role::Admin } => "All admins".to_owned(),
        Audience::Sections { section_ids } => {
            require_sections(connection, tenant_id, section_ids).await?;
            repository::list_section_names(connection, tenant_id, section_ids).await?.join(", ")
        }
        Audience::Route { route_id } => get_route(connection, tenant_id, *route_id).await?.name,
    })
}

fn build_excerpt(body: &str) -> String {
    match body.char_indices().nth(EXCERPT_CHARACTERS) {
        Some((byte_index, _)) => format!("{}…", body[..byte_index].trim_end()),
        None => body.to_owned(),
    }
}
