use std::time::Duration;

use anyhow::Context;
use sqlx::migrate::Migrator;
use sqlx::postgres::{PgConnectOptions, PgPoolOptions};
use sqlx::{ConnectOptions, PgPool};

use crate::config::DatabaseConfig;

pub static MIGRATOR: Migrator = sqlx::migrate!();

const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(5);

pub async fn connect_pool(config: &DatabaseConfig) -> anyhow::Result<PgPool> {
    let options: PgConnectOptions =
        config.database_url.parse().context("DATABASE_URL is not a PostgreSQL URL")?;
    let address = format!("{}:{}", options.get_host(), options.get_port());
    // JIT compilation takes longer than any of this server's queries.
    let options = options.options([("jit", "off")]);
    PgPoolOptions::new()
        .max_connections(config.database_pool_size)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .connect_with(options.disable_statement_logging())
        .await
        .with_context(|| format!("cannot connect to PostgreSQL at {address}"))
}

/// Fails unless every migration of this build has been applied.
pub async fn check_migrations(pool: &PgPool) -> anyhow::Result<()> {
    const INSTRUCTION: &str = "the database schema is out of date: run `semestra-server migrate`";
    // Unchecked, because the migrator's own table is not part of the schema.
    let applied_versions: Vec<i64> = sqlx::query_scalar("SELECT version FROM _sqlx_migrations WHERE success")
        .fetch_all(pool)
        .await
        .context(INSTRUCTION)?;
    anyhow::ensure!(
        MIGRATOR.iter().all(|migration| applied_versions.contains(&migration.version)),
        INSTRUCTION
    );
    Ok(())
}

/// A `LIKE` pattern that matches any text containing `search` literally.
pub fn build_contains_pattern(search: &str) -> String {
    let escaped = search.replace('\\', r"\\").replace('%', r"\%").replace('_', r"\_");
    format!("%{escaped}%")
}
