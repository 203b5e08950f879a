use std::collections::HashMap;

use sqlx::PgConnection;
use uuid::Uuid;

use crate::error::ApiResult;
use crate::modules::auth::current_user::CurrentUser;
use crate::modules::users::models::Role;

/// What an import can set on a user.
#[derive(Clone, PartialEq)]
pub struct UserRecord {
    pub id: Uuid,
    pub email: String,
    pub name: String,
    pub role: Role,
    pub roll_number: Option<String>,
    pub route_id: Option<Uuid>,
    pub section_id: Option<Uuid>,
    /// Sorted.
    pub additional_section_ids: Vec<Uuid>,
}

/// Returns the users by email.
pub async fn find_users(
    connection: &mut PgConnection,
    caller: &CurrentUser,
    emails: &[String],
) -> ApiResult<HashMap<String, UserRecord>> {
    let users = sqlx::query_as!(
        UserRecord,
        r#"SELECT u.id, u.email AS "email!", u.name, u.role AS "role: Role", u.roll_number, u.route_id,
                  (array_agg(m.section_id) FILTER (WHERE m.is_primary))[1] AS section_id,
                  coalesce(array_agg(m.section_id ORDER BY m.section_id) FILTER (WHERE NOT m.is_primary), '{}')
                      AS "additional_section_ids!"
           FROM users u
           LEFT JOIN section_memberships m ON m.student_id = u.id AND m.period @> $3::date
           WHERE u.tenant_id = $1 AND u.email IN (SELECT unnest($2::text[]))
           GROUP BY u.id"#,
        caller.tenant_id,
        emails,
        caller.today,
    )
    .fetch_all(connection)
    .await?;
    Ok(users.into_iter().map(|user| (user.email.clone(), user)).collect())
}

/// Inserts the users whose id is new and updates the others, except for their role and sections.
pub async fn upsert_users(
    connection: &mut PgConnection,
    caller: &CurrentUser,
    users: &[&UserRecord],
) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO users (tenant_id, created_at, id, email, name, role, roll_number, route_id)
         SELECT $1, $2, * FROM unnest($3::uuid[], $4::text[], $5::text[], $6::user_role[], $7::text[], $8::uuid[])
         ON CONFLICT (id) DO UPDATE
         SET name = excluded.name, roll_number = excluded.roll_number, route_id = excluded.route_id,
             updated_at = get_next_version(users.updated_at)",
        caller.tenant_id,
        caller.now,
        &users.iter().map(|user| user.id).collect::<Vec<_>>(),
        users.iter().map(|user| user.email.as_str()).collect::<Vec<_>>() as Vec<&str>,
        users.iter().map(|user| user.name.as_str()).collect::<Vec<_>>() as Vec<&str>,
        users.iter().map(|user| user.role).collect::<Vec<_>>() as Vec<Role>,
        users.iter().map(|user| user.roll_number.as_deref()).collect::<Vec<_>>() as Vec<Option<&str>>,
        users.iter().map(|user| user.route_id).collect::<Vec<_>>() as Vec<Option<Uuid>>,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// For students created in this transaction. Unlike `set_memberships`, it does not write their user
/// rows a second time.
pub async fn insert_first_memberships(
    connection: &mut PgConnection,
    caller: &CurrentUser,
    students: &[&UserRecord],
) -> ApiResult<()> {
    let (mut student_ids, mut section_ids, mut primary_flags) = (Vec::new(), Vec::new(), Vec::new());
    for student in students {
        for &section_id in student.section_id.iter().chain(&student.additional_section_ids) {
            student_ids.push(student.id);
            section_ids.push(section_id);
            primary_flags.push(student.section_id == Some(section_id));
        }
    }
    sqlx::query!(
        "INSERT INTO section_memberships (tenant_id, period, created_on, student_id, section_id, is_primary)
         SELECT $1, '(,)', $2, * FROM unnest($3::uuid[], $4::uuid[], $5::boolean[])",
        caller.tenant_id,
        caller.today,
        &student_ids,
        &section_ids,
        &primary_flags,
    )
    .execute(connection)
    .await?;
    Ok(())
}
