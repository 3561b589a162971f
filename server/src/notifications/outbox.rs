//! The ordering and retention of the outbox.

use chrono::TimeDelta;
use sqlx::{PgExecutor, PgTransaction};

use crate::state::AppState;

/// An expired row still prevents a second notification for its subject, and an event lasts up to 90 days.
const RETENTION: TimeDelta = TimeDelta::days(90);

/// Serializes the writers of all replicas until `transaction` ends. Ids are therefore committed in
/// ascending order, so a reader's cursor never passes a row that is still uncommitted.
pub async fn lock_outbox(transaction: &mut PgTransaction<'_>) -> sqlx::Result<()> {
    sqlx::query!("SELECT pg_advisory_xact_lock(hashtext('notifications'))")
        .execute(&mut **transaction)
        .await?;
    Ok(())
}

/// Returns the id of the newest notification, or 0.
pub async fn get_latest_cursor(executor: impl PgExecutor<'_>) -> sqlx::Result<i64> {
    sqlx::query_scalar!(r#"SELECT coalesce(max(id), 0) AS "cursor!" FROM notifications"#)
        .fetch_one(executor)
        .await
}

/// Job: deletes notifications and notices that expired longer ago than the retention period.
pub async fn delete_old_notifications(state: AppState) -> anyhow::Result<()> {
    let cutoff = state.clock.now() - RETENTION;
    sqlx::query!("DELETE FROM notices WHERE expires_at < $1", cutoff)
        .execute(&state.pool)
        .await?;
    sqlx::query!("DELETE FROM notifications WHERE expires_at < $1", cutoff)
        .execute(&state.pool)
        .await?;
    Ok(())
}
