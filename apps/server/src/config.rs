//! Settings, read from flags or the environment and validated at start.

use std::net::SocketAddr;
use std::path::PathBuf;

use clap::Args;
use ipnet::IpNet;
use lettre::message::Mailbox;
use url::Url;

#[derive(Args, Clone)]
pub struct DatabaseConfig {
    /// PostgreSQL's address, such as postgres://user:password@host/database.
    #[arg(long, env, hide_env_values = true)]
    pub database_url: String,

    /// Maximum number of open database connections.
    #[arg(long, env, default_value_t = 16, value_parser = clap::value_parser!(u32).range(2..))]
    pub database_pool_size: u32,
}

#[derive(Args, Clone)]
pub struct Config {
    #[command(flatten)]
    pub database: DatabaseConfig,

    /// Key that signs tokens: 32 bytes or more, the same on every replica.
    #[arg(long, env, hide_env_values = true)]
    pub jwt_secret: String,

    /// Address and port to listen on.
    #[arg(long, env, default_value = "127.0.0.1:4000")]
    pub bind_address: SocketAddr,

    /// Where photos are stored: file:///directory or s3://bucket/prefix.
    #[arg(long, env)]
    pub storage_url: Url,

    /// Mail server, such as smtps://user:password@host. No mail is sent without it.
    #[arg(long, env, hide_env_values = true, requires = "mail_from")]
    pub smtp_url: Option<String>,

    /// Directory that receives outgoing mail as files, in place of a mail server.
    #[arg(long, env, conflicts_with = "smtp_url", requires = "mail_from")]
    pub mail_directory: Option<PathBuf>,

    /// Sender of outgoing mail, such as "Riverside College <no-reply@rvc.example>".
    #[arg(long, env)]
    pub mail_from: Option<Mailbox>,

    /// Comma-separated networks of the reverse proxies whose X-Forwarded-For header is believed.
    #[arg(long, env, value_delimiter = ',')]
    pub trusted_proxies: Vec<IpNet>,
}
