//! When each feed is polled, and by which replica.

use std::collections::HashMap;
use std::convert::Infallible;
use std::time::Duration;

use chrono::{DateTime, TimeDelta, Utc};
use sqlx::{PgConnection, PgPool};

use super::catalog::Feed;
use super::fetcher::Validators;
use crate::time::Clock;

/// How long a feed waits after the process that was polling it has crashed.
const LEASE_DURATION: TimeDelta = TimeDelta::seconds(12);
const LEASE_RENEWAL_INTERVAL: Duration = Duration::from_secs(3);
const LEASE_RETRY_INTERVAL: Duration = Duration::from_millis(100);
const MAX_BACKOFF: TimeDelta = TimeDelta::hours(6);
const MAX_RETRY_AFTER: TimeDelta = TimeDelta::hours(24);

/// The default is the schedule of a feed that has never been polled.
#[derive(Debug, Default, Clone, Copy)]
pub struct Schedule {
    pub poll_count: i64,
    pub failure_count: i32,
    pub next_poll_at: DateTime<Utc>,
    pub retry_after_at: Option<DateTime<Utc>>,
}

/// What the last successful poll saw, for skipping whatever has not changed.
#[derive(Debug)]
pub struct FeedVersion {
    pub validators: Validators,
    pub body_hash: Option<i64>,
    pub item_hashes: Vec<i64>,
}

/// Returns the schedules by feed id.
pub async fn load_schedules(pool: &PgPool) -> sqlx::Result<HashMap<i64, Schedule>> {
    let rows = sqlx::query!(
        "SELECT id, poll_count, failure_count, next_poll_at, retry_after_at FROM feeds"
    )
    .fetch_all(pool)
    .await?;
    let schedules = rows.into_iter().map(|row| {
        let schedule = Schedule {
            poll_count: row.poll_count,
            failure_count: row.failure_count,
            next_poll_at: row.next_poll_at,
            retry_after_at: row.retry_after_at,
        };
        (row.id, schedule)
    });
    Ok(schedules.collect())
}

/// Leases `feed` for the poll that follows `poll_count`. While another process holds the lease,
/// waits until that lease expires, or returns `None` once that process has completed the poll.
pub async fn acquire_lease(
    pool: &PgPool,
    clock: &dyn Clock,
    feed: &Feed,
    poll_count: i64,
) -> sqlx::Result<Option<FeedVersion>> {
    loop {
        if let Some(version) = try_acquire_lease(pool, feed, poll_count, clock.now()).await? {
            return Ok(Some(version));
        }
        let stored_count =
            sqlx::query_scalar!("SELECT poll_count FROM feeds WHERE id = $1", feed.id)
                .fetch_optional(pool)
                .await?;
        if stored_count != Some(poll_count) {
            return Ok(None);
        }
        tokio::time::sleep(LEASE_RETRY_INTERVAL).await;
    }
}

async fn try_acquire_lease(
    pool: &PgPool,
    feed: &Feed,
    poll_count: i64,
    now: DateTime<Utc>,
) -> sqlx::Result<Option<FeedVersion>> {
    sqlx::query!(
        "INSERT INTO feeds (id, url, next_poll_at, leased_until) VALUES ($1, $2, $3, $4)
         ON CONFLICT (id) DO UPDATE SET leased_until = $4
         WHERE feeds.poll_count = $5 AND (feeds.leased_until IS NULL OR feeds.leased_until <= $3)
         RETURNING etag, last_modified, body_hash, item_hashes",
        feed.id,
        feed.url.as_str(),
        now,
        now + LEASE_DURATION,
        poll_count,
    )
    .map(|row| FeedVersion {
        validators: Validators {
            etag: row.etag,
            last_modified: row.last_modified,
        },
        body_hash: row.body_hash,
        item_hashes: row.item_hashes,
    })
    .fetch_optional(pool)
    .await
}

/// Extends the lease that was acquired at `poll_count` until the returned future is dropped.
pub async fn renew_lease(
    pool: &PgPool,
    clock: &dyn Clock,
    feed: &Feed,
    poll_count: i64,
) -> Infallible {
    loop {
        tokio::time::sleep(LEASE_RENEWAL_INTERVAL).await;
        let renewal = sqlx::query!(
            "UPDATE feeds SET leased_until = $3 WHERE id = $1 AND poll_count = $2",
            feed.id,
            poll_count,
            clock.now() + LEASE_DURATION,
        );
        if let Err(error) = renewal.execute(pool).await {
            tracing::warn!(feed_url = %feed.url, %error, "cannot renew the feed's lease");
        }
    }
}

/// Releases the lease and schedules the next poll after `poll_interval`.
pub async fn record_success(
    connection: &mut PgConnection,
    feed: &Feed,
    version: &FeedVersion,
    poll_interval: TimeDelta,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE feeds
         SET poll_count = poll_count + 1, leased_until = NULL, next_poll_at = $2,
             retry_after_at = NULL, failure_count = 0, last_error = NULL, last_success_at = $3,
             etag = $4, last_modified = $5, body_hash = $6, item_hashes = $7
         WHERE id = $1",
        feed.id,
        now + poll_interval,
        now,
        version.validators.etag,
        version.validators.last_modified,
        version.body_hash,
        &version.item_hashes,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Releases the lease and schedules the next poll after `backoff`, or after the publisher's
/// `retry_delay` if that is longer.
pub async fn record_failure(
    pool: &PgPool,
    feed: &Feed,
    error: &str,
    backoff: TimeDelta,
    retry_delay: Option<TimeDelta>,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE feeds
         SET poll_count = poll_count + 1, leased_until = NULL,
             next_poll_at = greatest($2::timestamptz, $3), retry_after_at = $3,
             failure_count = failure_count + 1, last_error = $4
         WHERE id = $1",
        feed.id,
        now + backoff,
        retry_delay.map(|delay| now + delay.min(MAX_RETRY_AFTER)),
        // A parser error can quote the document, and `text` cannot hold a NUL character.
        format!("{:.500}", error.replace(char::is_control, " ")),
    )
    .execute(pool)
    .await?;
    Ok(())
}

/// Doubles `poll_interval` for each earlier consecutive failure, up to six hours.
pub fn compute_backoff(poll_interval: TimeDelta, earlier_failure_count: i32) -> TimeDelta {
    (poll_interval * (1 << earlier_failure_count.clamp(0, 16))).min(MAX_BACKOFF)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn backoff_doubles_up_to_the_maximum() {
        let minutes = [0, 1, 2, 5, i32::MAX].map(|failure_count| {
            compute_backoff(TimeDelta::minutes(15), failure_count).num_minutes()
        });

        assert_eq!(minutes, [15, 30, 60, 360, 360]);
    }
}
