use std::io::IsTerminal;

use clap::Parser;
use semestra_server::cli::Command;
use tracing_subscriber::EnvFilter;

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    let log_filter =
        EnvFilter::try_from_default_env().unwrap_or_else(|_| EnvFilter::new("warn,semestra_server=info"));
    // At the trace level, the WebSocket library logs messages, which hold access tokens.
    let log_filter = log_filter.add_directive("tungstenite=info".parse()?);
    // Standard output is reserved for the results that commands print.
    tracing_subscriber::fmt()
        .with_env_filter(log_filter)
        .with_writer(std::io::stderr)
        .with_ansi(std::io::stderr().is_terminal())
        .init();

    Command::parse().run().await
}
