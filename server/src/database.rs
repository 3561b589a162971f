//! The PostgreSQL connection pool and migrations.

use std::time::Duration;

use anyhow::Context;
use secrecy::{ExposeSecret, SecretString};
use sqlx::postgres::{PgConnectOptions, PgPoolOptions};
use sqlx::{ConnectOptions, Connection, PgPool};

const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(3);
const STATEMENT_TIMEOUT: &str = "20s";

#[derive(Debug, Clone, clap::Args)]
pub struct DatabaseConfig {
    /// PostgreSQL connection URL.
    #[arg(long, env, hide_env_values = true)]
    pub database_url: SecretString,

    /// Maximum number of PostgreSQL connections of this process.
    #[arg(long, env, default_value_t = 16, value_parser = clap::value_parser!(u32).range(2..))]
    pub database_pool_size: u32,
}

/// Applies pending migrations, then returns a pool whose statements have a timeout.
pub async fn connect_and_migrate(config: &DatabaseConfig) -> anyhow::Result<PgPool> {
    let options: PgConnectOptions = config
        .database_url
        .expose_secret()
        .parse()
        .context("DATABASE_URL is not a PostgreSQL connection URL")?;

    let mut connection = options
        .connect()
        .await
        .context("cannot connect to PostgreSQL at DATABASE_URL")?;
    sqlx::migrate!()
        .run(&mut connection)
        .await
        .context("cannot apply the database migrations")?;
    connection.close().await?;

    Ok(PgPoolOptions::new()
        .max_connections(config.database_pool_size)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .connect_lazy_with(options.options([("statement_timeout", STATEMENT_TIMEOUT)])))
}
