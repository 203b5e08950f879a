mod parsing;
mod repository;

use std::collections::HashMap;

use sqlx::{Connection, PgConnection};

use self::repository::UserRecord;
use super::lookup::NameLookup;
use super::models::ImportField;
use super::report::Report;
use super::row::{Row, parse_value};
use super::sections::SectionLookup;
use crate::error::ApiResult;
use crate::modules::auth::current_user::CurrentUser;
use crate::modules::sections::memberships::{StudentSections, set_memberships};
use crate::modules::tenants::repository::lock_tenant;
use crate::modules::users::models::{Role, UserChanges};
use crate::modules::users::service::update_user;
use crate::values::Email;

struct UserWrite<'a> {
    row_number: usize,
    previous: Option<&'a UserRecord>,
    user: UserRecord,
}

pub async fn import_rows(
    connection: &mut PgConnection,
    caller: &CurrentUser,
    rows: Vec<Row<'_>>,
    report: &mut Report<'_>,
) -> ApiResult<()> {
    lock_tenant(connection, caller.tenant_id).await?;
    let mut sections = SectionLookup::load_sections(connection, caller.tenant_id).await?;
    let routes = NameLookup::load_routes(connection, caller.tenant_id).await?;
    let emails: Vec<_> =
        rows.iter().filter_map(|row| row.get_text(ImportField::Email)).map(str::to_lowercase).collect();
    let existing_users = repository::find_users(connection, caller, &emails).await?;

    let mut writes = Vec::new();
    let mut row_numbers_by_email = HashMap::new();
    for mut row in rows {
        tokio::task::coop::consume_budget().await;
        let email =
            row.parse_required(ImportField::Email, parse_value::<Email>).map(|email| email.to_string());
        if let Some(email) = &email
            && let Some(other_number) = row_numbers_by_email.insert(email.clone(), row.number)
        {
            row.add_error(ImportField::Email, format!("This email is also on row {other_number}."));
        }
        let previous = email.as_ref().and_then(|email| existing_users.get(email));
        let mut user =
            previous.cloned().unwrap_or_else(|| parsing::build_default_user(email.unwrap_or_default()));
        parsing::apply_row(&mut row, &mut user, &mut sections, &routes);
        if !row.is_valid() {
            report.add_row_errors(row);
        } else if previous != Some(&user) {
            let write = UserWrite { row_number: row.number, previous, user };
            report_change(report, &write, &sections, &routes);
            writes.push(write);
        }
    }

    report.new_sections = sections.insert_new_sections(connection, caller.tenant_id).await?;
    let users: Vec<_> = writes.iter().map(|write| &write.user).collect();
    repository::upsert_users(connection, caller, &users).await?;
    change_roles(connection, caller, &writes, report).await?;
    save_memberships(connection, caller, &writes).await
}

async fn save_memberships(
    connection: &mut PgConnection,
    caller: &CurrentUser,
    writes: &[UserWrite<'_>],
) -> ApiResult<()> {
    let student_writes = writes.iter().filter(|write| write.user.role == Role::Student);
    let (creations, updates): (Vec<_>, Vec<_>) = student_writes.partition(|write| write.previous.is_none());
    let new_students: Vec<_> = creations.iter().map(|write| &write.user).collect();
    repository::insert_first_memberships(connection, caller, &new_students).await?;

    let students: Vec<_> = updates
        .iter()
        .map(|UserWrite { user, .. }| StudentSections {
            student_id: user.id,
            section_id: user.section_id,
            additional_section_ids: user.additional_section_ids.clone(),
        })
        .collect();
    set_memberships(connection, caller, caller.today, &students).await
}

/// Goes through the user form's rules, one user at a time.
async fn change_roles(
    connection: &mut PgConnection,
    caller: &CurrentUser,
    writes: &[UserWrite<'_>],
    report: &mut Report<'_>,
) -> ApiResult<()> {
    let mut role_writes: Vec<_> = writes
        .iter()
        .filter(|write| write.previous.is_some_and(|previous| previous.role != write.user.role))
        .collect();
    // Promotions go first, so that one file can replace the only admin.
    role_writes.sort_by_key(|write| write.user.role != Role::Admin);
    for write in role_writes {
        let changes = UserChanges { role: Some(write.user.role), ..UserChanges::default() };
        let mut savepoint = connection.begin().await?;
        match update_user(&mut savepoint, caller, write.user.id, &changes).await {
            Ok(()) => savepoint.commit().await?,
            Err(error) => {
                savepoint.rollback().await?;
                report.add_rule_error(write.row_number, ImportField::Role, error)?;
            }
        }
    }
    Ok(())
}

fn report_change(report: &mut Report, write: &UserWrite, sections: &SectionLookup, routes: &NameLookup) {
    let list_values = |user: &UserRecord| {
        vec![
            ("Name", user.name.clone()),
            ("Email", user.email.clone()),
            ("Role", format!("{:?}", user.role)),
            ("Roll number", user.roll_number.clone().unwrap_or_default()),
            ("Section", sections.join_names(user.section_id.as_slice())),
            ("Additional sections", sections.join_names(&user.additional_section_ids)),
            ("Route", routes.join_names(user.route_id.as_slice())),
        ]
    };
    report.add_change(write.row_number, write.previous.map(list_values), list_values(&write.user));
}
