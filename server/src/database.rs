//! The PostgreSQL connection pool and migrations.

use std::time::Duration;

use anyhow::Context;
use secrecy::{ExposeSecret, SecretString};
use sqlx::postgres::{PgConnectOptions, PgPoolOptions};
use sqlx::{ConnectOptions, Connection, PgPool};

const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(3);
const SESSION_SETTINGS: [(&str, &str); 2] = [
    ("statement_timeout", "20s"),
    // Releases the locks of a replica that became unreachable inside a transaction.
    ("idle_in_transaction_session_timeout", "2min"),
];
/// SQLSTATE classes: connection exception, transaction rollback, insufficient resources, object not
/// in prerequisite state, operator intervention. 25006 is a write to a demoted primary, and 25P03
/// an idle transaction that was ended.
const TRANSIENT_SQLSTATE_PREFIXES: [&str; 7] = ["08", "40", "53", "55", "57", "25006", "25P03"];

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
        .connect_lazy_with(options.options(SESSION_SETTINGS)))
}

/// Returns whether repeating the failed statement later may succeed.
pub fn is_transient_error(error: &sqlx::Error) -> bool {
    use sqlx::Error::{Database, Io, PoolClosed, PoolTimedOut, Protocol, Tls};

    match error {
        Database(error) => error.code().is_some_and(|sqlstate| {
            TRANSIENT_SQLSTATE_PREFIXES
                .iter()
                .any(|prefix| sqlstate.starts_with(prefix))
        }),
        _ => matches!(
            error,
            Io(_) | Tls(_) | Protocol(_) | PoolTimedOut | PoolClosed
        ),
    }
}
