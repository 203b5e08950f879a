use clap::Parser;

use crate::config::{Config, DatabaseConfig};
use crate::{database, http, server};

/// Semestra's server.
#[derive(Parser)]
#[command(version)]
pub enum Command {
    /// Apply pending database migrations.
    Migrate(DatabaseConfig),
    /// Serve the HTTP API and run background jobs.
    Serve(Box<Config>),
    /// Print the OpenAPI document.
    Openapi,
}

impl Command {
    pub async fn run(self) -> anyhow::Result<()> {
        match self {
            Self::Migrate(config) => {
                let pool = database::connect_pool(&config).await?;
                database::MIGRATOR.run(&pool).await?;
            }
            Self::Serve(config) => server::serve_api(*config).await?,
            Self::Openapi => println!("{}", http::openapi::build_document().to_pretty_json()?),
        }
        Ok(())
    }
}
