use clap::{Args, Parser};
use serde_json::Value;
use sqlx::PgPool;

use crate::clock::{Clock, SystemClock};
use crate::config::{Config, DatabaseConfig};
use crate::modules::tenants::commands::{self, AccountSelector, DirectoryEntry, NewTenant, TenantEdits};
use crate::{database, http, server};

/// Semestra's server.
#[derive(Parser)]
#[command(version)]
pub enum Command {
    /// Apply pending database migrations.
    Migrate(DatabaseConfig),
    /// Serve the HTTP API and run background jobs.
    Serve(Box<Config>),
    /// Create an institution with its first admin, and print the admin's setup code.
    CreateTenant(WithDatabase<NewTenant>),
    /// List an institution that another deployment serves in this one's directory.
    AddDirectoryEntry(WithDatabase<DirectoryEntry>),
    /// Change, deactivate or activate an institution or a directory entry.
    EditTenant(WithDatabase<TenantEdits>),
    /// Print the directory, inactive institutions included.
    ListTenants(DatabaseConfig),
    /// Print a new setup code for a user, such as an admin who is locked out.
    IssueSetupCode(WithDatabase<AccountSelector>),
    /// Print the OpenAPI document.
    Openapi,
}

#[derive(Args)]
pub struct WithDatabase<T: Args> {
    #[command(flatten)]
    arguments: T,
    #[command(flatten)]
    database: DatabaseConfig,
}

impl Command {
    pub async fn run(self) -> anyhow::Result<()> {
        let now = SystemClock.now();
        match self {
            Self::Migrate(config) => {
                let pool = database::connect_pool(&config).await?;
                Ok(database::MIGRATOR.run(&pool).await?)
            }
            Self::Serve(config) => server::serve_api(*config).await,
            Self::CreateTenant(WithDatabase { arguments, database }) => {
                print_result(&database, async |pool| commands::create_tenant(pool, arguments, now).await)
                    .await
            }
            Self::AddDirectoryEntry(WithDatabase { arguments, database }) => {
                print_result(&database, async |pool| commands::add_directory_entry(pool, &arguments).await)
                    .await
            }
            Self::EditTenant(WithDatabase { arguments, database }) => {
                print_result(&database, async |pool| commands::edit_tenant(pool, arguments).await).await
            }
            Self::ListTenants(database) => print_result(&database, commands::list_tenants).await,
            Self::IssueSetupCode(WithDatabase { arguments, database }) => {
                print_result(&database, async |pool| commands::issue_setup_code(pool, &arguments, now).await)
                    .await
            }
            Self::Openapi => {
                println!("{}", http::openapi::build_document().to_pretty_json()?);
                Ok(())
            }
        }
    }
}

/// Runs `command` on a migrated database and prints its result as one line of JSON.
async fn print_result(
    config: &DatabaseConfig,
    command: impl AsyncFnOnce(&PgPool) -> anyhow::Result<Value>,
) -> anyhow::Result<()> {
    let pool = database::connect_pool(config).await?;
    database::check_migrations(&pool).await?;
    println!("{}", command(&pool).await?);
    Ok(())
}
