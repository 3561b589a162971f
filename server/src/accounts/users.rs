//! The account as its owner sees it.

use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use super::Role;
use super::google::{GOOGLE_PROVIDER, GoogleIdentity};
use crate::language::Language;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct User {
    pub id: Uuid,
    /// The subject of the Google account.
    auth_id: String,
    /// Empty when the ID token has no name.
    display_name: String,
    language: Language,
    role: Role,
    created_at: DateTime<Utc>,
}

/// Creates the account of `identity` or refreshes its name, and returns its id.
pub async fn upsert_account(
    pool: &PgPool,
    identity: &GoogleIdentity,
    now: DateTime<Utc>,
) -> sqlx::Result<Uuid> {
    sqlx::query_scalar!(
        "INSERT INTO accounts (provider, subject, display_name, created_at) VALUES ($1, $2, $3, $4)
        ON CONFLICT (provider, subject) WHERE deletion_requested_at IS NULL DO UPDATE SET display_name = $3
        RETURNING id",
        GOOGLE_PROVIDER,
        identity.subject,
        identity.name.as_deref().unwrap_or_default(),
        now,
    )
    .fetch_one(pool)
    .await
}

pub async fn find_account_id(
    pool: &PgPool,
    identity: &GoogleIdentity,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM accounts WHERE provider = $1 AND subject = $2 AND deletion_requested_at IS NULL",
        GOOGLE_PROVIDER,
        identity.subject,
    )
    .fetch_optional(pool)
    .await
}

pub async fn find_user(pool: &PgPool, account_id: Uuid) -> sqlx::Result<Option<User>> {
    sqlx::query_as!(
        User,
        r#"SELECT id, subject AS auth_id, display_name, language AS "language: Language", role AS "role: Role", created_at
        FROM accounts WHERE id = $1 AND deletion_requested_at IS NULL"#,
        account_id,
    )
    .fetch_optional(pool)
    .await
}

pub async fn set_language(pool: &PgPool, account_id: Uuid, language: Language) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE accounts SET language = $2 WHERE id = $1",
        account_id,
        language.as_str()
    )
    .execute(pool)
    .await?;
    Ok(())
}
