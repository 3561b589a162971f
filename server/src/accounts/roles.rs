//! Roles, and the `grant-moderator` command.

use anyhow::Context;
use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use super::google::GOOGLE_PROVIDER;
use crate::config::parse_non_blank;
use crate::database::{self, DatabaseConfig};

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "text", rename_all = "lowercase")]
pub enum Role {
    Resident,
    Moderator,
}

#[derive(clap::Args)]
pub struct GrantModeratorArgs {
    /// The account id shown in the app's About screen, or a Google subject (the `sub` claim).
    /// A subject needs no earlier sign-in.
    #[arg(value_parser = parse_non_blank)]
    account: String,

    /// Remove the role instead of granting it.
    #[arg(long)]
    revoke: bool,

    #[command(flatten)]
    database: DatabaseConfig,
}

pub async fn grant_moderator(args: GrantModeratorArgs) -> anyhow::Result<()> {
    anyhow::ensure!(
        !args.account.contains('@'),
        "ACCOUNT must be an account id or a Google subject; email addresses are not stored"
    );
    let pool = database::connect_and_migrate(&args.database).await?;
    let role = if args.revoke {
        Role::Resident
    } else {
        Role::Moderator
    };
    let account_id = set_role(&pool, &args.account, role).await?;
    println!("Account {account_id} has the role {role:?}.");
    Ok(())
}

/// `account` is an account id or a Google subject. An unknown subject gets a new account.
pub async fn set_role(pool: &PgPool, account: &str, role: Role) -> anyhow::Result<Uuid> {
    if let Ok(account_id) = Uuid::parse_str(account) {
        return sqlx::query_scalar!(
            "UPDATE accounts SET role = $2 WHERE id = $1 AND deletion_requested_at IS NULL RETURNING id",
            account_id,
            role as Role,
        )
        .fetch_optional(pool)
        .await?
        .with_context(|| format!("no account has the id {account_id}"));
    }

    Ok(sqlx::query_scalar!(
        "INSERT INTO accounts (provider, subject, role) VALUES ($1, $2, $3)
        ON CONFLICT (provider, subject) WHERE deletion_requested_at IS NULL DO UPDATE SET role = $3
        RETURNING id",
        GOOGLE_PROVIDER,
        account,
        role as Role,
    )
    .fetch_one(pool)
    .await?)
}
