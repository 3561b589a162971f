//! The `briefs` table. A row without content is a lease: it marks a generation in progress.

use chrono::{DateTime, TimeDelta, Utc};
use sqlx::PgPool;
use sqlx::types::Json;
use uuid::Uuid;

use super::content::BriefContent;
use super::day::to_brief_day;
use crate::state::AppState;

/// Longer than a generation can take, so only the lease of a stopped process expires.
const LEASE_DURATION: TimeDelta = TimeDelta::seconds(15);
/// Long enough for a resident to rate yesterday's brief.
const RETENTION: TimeDelta = TimeDelta::days(2);
const RATED_RETENTION: TimeDelta = TimeDelta::days(90);

pub struct StoredBrief {
    pub id: Uuid,
    pub content: BriefContent,
}

pub enum BriefStatus {
    Absent,
    InProgress,
    Finished(Box<StoredBrief>),
}

pub async fn load_status(pool: &PgPool, key: &[u8]) -> sqlx::Result<BriefStatus> {
    let row = sqlx::query!(
        r#"SELECT id, content AS "content: Json<BriefContent>" FROM briefs WHERE request_key = $1"#,
        key,
    )
    .fetch_optional(pool)
    .await?;
    Ok(match row.map(|row| (row.id, row.content)) {
        None => BriefStatus::Absent,
        Some((_, None)) => BriefStatus::InProgress,
        Some((id, Some(Json(content)))) => {
            BriefStatus::Finished(Box::new(StoredBrief { id, content }))
        }
    })
}

/// Returns the brief's id, or `None` when it is finished or another request holds its lease.
pub async fn acquire_lease(
    pool: &PgPool,
    key: &[u8],
    event_ids: &[Uuid],
    now: DateTime<Utc>,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "INSERT INTO briefs (request_key, event_ids, started_at) VALUES ($1, $2, $3)
        ON CONFLICT (request_key) DO UPDATE SET started_at = $3
        WHERE briefs.content IS NULL AND briefs.started_at < $4
        RETURNING id",
        key,
        event_ids,
        now,
        now - LEASE_DURATION,
    )
    .fetch_optional(pool)
    .await
}

pub async fn release_lease(pool: &PgPool, id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM briefs WHERE id = $1 AND content IS NULL", id)
        .execute(pool)
        .await?;
    Ok(())
}

pub async fn save_content(pool: &PgPool, id: Uuid, content: &BriefContent) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE briefs SET content = $2 WHERE id = $1",
        id,
        Json(content) as _,
    )
    .execute(pool)
    .await?;
    Ok(())
}

/// Deletes old briefs, with their feedback, and the counters of past days.
pub async fn prune_briefs(state: AppState) -> anyhow::Result<()> {
    let now = state.clock.now();
    sqlx::query!(
        "WITH deleted_quotas AS (DELETE FROM brief_quotas WHERE day < $3),
            deleted_usage AS (DELETE FROM gemini_usage WHERE day < $3)
        DELETE FROM briefs
        WHERE started_at < $1
            AND (started_at < $2 OR NOT EXISTS (SELECT FROM brief_feedback WHERE brief_id = briefs.id))",
        now - RETENTION,
        now - RATED_RETENTION,
        to_brief_day(now),
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}
