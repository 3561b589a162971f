//! Erases the data of deleted accounts.

use anyhow::Context;
use chrono::TimeDelta;
use uuid::Uuid;

use crate::posts;
use crate::state::AppState;

/// Longer than the session cache's lifetime plus the request timeout, so that no request of the
/// account can still be writing when the purge starts.
const PURGE_DELAY: TimeDelta = TimeDelta::minutes(1);

/// Job: purges every account that is due. One account's failure does not delay the others.
pub async fn purge_deleted_accounts(state: AppState) -> anyhow::Result<()> {
    let account_ids = sqlx::query_scalar!(
        "SELECT id FROM accounts WHERE deletion_requested_at <= $1",
        state.clock.now() - PURGE_DELAY
    )
    .fetch_all(&state.pool)
    .await?;

    let mut result = Ok(());
    for account_id in account_ids {
        result = result.and(purge_account(&state, account_id).await);
    }
    result.context("cannot purge a deleted account")
}

/// The account's row is deleted last, so the next run completes an interrupted purge.
/// Every other row of the account goes with it through `ON DELETE CASCADE`.
async fn purge_account(state: &AppState, account_id: Uuid) -> anyhow::Result<()> {
    posts::purge_account_content(state, account_id).await?;
    sqlx::query!("DELETE FROM accounts WHERE id = $1", account_id)
        .execute(&state.pool)
        .await?;
    Ok(())
}
