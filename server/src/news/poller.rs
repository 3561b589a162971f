//! Polls the catalog's feeds: lease, fetch, parse, match, store.

use std::collections::HashMap;
use std::sync::Arc;
use std::time::{Duration, Instant};

use chrono::TimeDelta;
use futures::future::join_all;
use sqlx::PgPool;
use tokio::sync::Semaphore;
use url::Origin;

use super::FeedConfig;
use super::catalog::{Catalog, Feed};
use super::fetcher::{FetchError, FetchOutcome, Fetcher};
use super::identity::hash_parts;
use super::ingest::{NewHeadline, collect_changes};
use super::parser::parse_feed;
use super::schedule::{self, FeedVersion, Schedule};
use super::store::store_headlines;
use crate::compute;
use crate::database::is_transient_error;
use crate::time::Clock;

/// A due feed that has waited this long for a permit is left to the next run. Runs do not overlap,
/// so the queue of a stalled host would otherwise postpone the next poll of every other host.
const MAX_QUEUE_TIME: TimeDelta = TimeDelta::seconds(30);

#[derive(Debug, Clone, Copy, PartialEq)]
pub enum FeedSelection {
    /// The feeds whose poll interval or backoff has elapsed.
    Due,
    /// All feeds except those whose publisher has asked for a pause with Retry-After.
    All,
}

#[derive(Debug, Default, PartialEq)]
pub struct PollSummary {
    pub succeeded_count: usize,
    pub failed_count: usize,
    /// Feeds that were not selected, waited too long, or that another process polled meanwhile.
    pub skipped_count: usize,
    /// Headlines that were added or revised.
    pub headline_count: u64,
}

enum PollOutcome {
    Succeeded { headline_count: u64 },
    Failed,
    Skipped,
}

pub struct Poller {
    pub(super) catalog: Catalog,
    pool: PgPool,
    clock: Arc<dyn Clock>,
    fetcher: Fetcher,
    poll_interval: TimeDelta,
    permits: Semaphore,
    host_permits: HashMap<Origin, Semaphore>,
}

impl Poller {
    /// Loads the catalog. Fails if it is missing or has an invalid row.
    pub fn new(config: &FeedConfig, pool: PgPool, clock: Arc<dyn Clock>) -> anyhow::Result<Self> {
        let catalog = Catalog::load(&config.feed_catalog_path)?;
        let host_permits = catalog
            .feeds()
            .iter()
            .map(|feed| {
                (
                    feed.url.origin(),
                    Semaphore::new(config.feed_host_concurrency.into()),
                )
            })
            .collect();
        Ok(Self {
            catalog,
            pool,
            clock,
            fetcher: Fetcher::new(
                config.feed_allow_private_addresses,
                Duration::from_secs(config.feed_timeout_seconds),
            )?,
            poll_interval: TimeDelta::seconds(config.feed_poll_interval_seconds.into()),
            permits: Semaphore::new(config.feed_concurrency.into()),
            host_permits,
        })
    }

    /// Polls the selected feeds. A feed's failure is recorded and counted; only a database failure
    /// is returned as an error.
    pub async fn poll_feeds(&self, selection: FeedSelection) -> anyhow::Result<PollSummary> {
        let schedules = schedule::load_schedules(&self.pool).await?;
        let mut feeds: Vec<(&Feed, Schedule)> = (self.catalog.feeds().iter())
            .map(|feed| (feed, schedules.get(&feed.id).copied().unwrap_or_default()))
            .collect();
        record_feed_health(&feeds);
        feeds.sort_by_key(|(_, schedule)| schedule.next_poll_at);

        let polls = feeds
            .iter()
            .map(|&(feed, schedule)| self.poll_feed(feed, schedule, selection));
        let mut summary = PollSummary::default();
        for outcome in join_all(polls).await {
            match outcome? {
                PollOutcome::Succeeded { headline_count } => {
                    summary.succeeded_count += 1;
                    summary.headline_count += headline_count;
                }
                PollOutcome::Failed => summary.failed_count += 1,
                PollOutcome::Skipped => summary.skipped_count += 1,
            }
        }
        Ok(summary)
    }

    async fn poll_feed(
        &self,
        feed: &Feed,
        schedule: Schedule,
        selection: FeedSelection,
    ) -> anyhow::Result<PollOutcome> {
        let earliest_poll_at = match selection {
            FeedSelection::Due => Some(schedule.next_poll_at),
            FeedSelection::All => schedule.retry_after_at,
        };
        let queued_at = self.clock.now();
        if earliest_poll_at.is_some_and(|time| time > queued_at) {
            return Ok(PollOutcome::Skipped);
        }
        // The host's permit comes first, so that a slow host's queue holds no shared permit.
        let _host_permit = self.host_permits[&feed.url.origin()].acquire().await?;
        let _permit = self.permits.acquire().await?;
        if selection == FeedSelection::Due && self.clock.now() - queued_at > MAX_QUEUE_TIME {
            return Ok(PollOutcome::Skipped);
        }
        let (clock, poll_count) = (&*self.clock, schedule.poll_count);
        let Some(version) = schedule::acquire_lease(&self.pool, clock, feed, poll_count).await?
        else {
            return Ok(PollOutcome::Skipped);
        };

        let started_at = Instant::now();
        let result = tokio::select! {
            result = self.update_feed(feed, version) => result,
            never = schedule::renew_lease(&self.pool, clock, feed, poll_count) => match never {},
        };
        record_poll(feed, &result, started_at);
        match result {
            Ok(headline_count) => Ok(PollOutcome::Succeeded { headline_count }),
            // The publisher is not at fault, so the poll is repeated when its lease expires.
            Err(error) if error.downcast_ref().is_some_and(is_transient_error) => Err(error),
            Err(error) => {
                self.handle_failure(feed, schedule, &error).await?;
                Ok(PollOutcome::Failed)
            }
        }
    }

    /// Stores the feed's new headlines and its new version in one transaction, so that an
    /// interrupted poll is repeated in full. Returns the number of stored headlines.
    async fn update_feed(&self, feed: &Feed, mut version: FeedVersion) -> anyhow::Result<u64> {
        let headlines = self.fetch_new_headlines(feed, &mut version).await?;
        let now = self.clock.now();
        let mut transaction = self.pool.begin().await?;
        let headline_count = store_headlines(&mut transaction, feed, headlines, now).await?;
        schedule::record_success(&mut transaction, feed, &version, self.poll_interval, now).await?;
        transaction.commit().await?;
        Ok(headline_count)
    }

    /// Returns the headlines that `version` lacks, and advances `version` to the fetched document.
    async fn fetch_new_headlines(
        &self,
        feed: &Feed,
        version: &mut FeedVersion,
    ) -> anyhow::Result<Vec<NewHeadline>> {
        let outcome = self
            .fetcher
            .fetch_feed(&feed.url, &version.validators)
            .await?;
        let FetchOutcome::Fetched { body, validators } = outcome else {
            return Ok(Vec::new());
        };
        version.validators = validators;
        let body_hash = Some(hash_parts(&[&body]));
        if body_hash == version.body_hash {
            return Ok(Vec::new());
        }

        let (feed, now) = (feed.clone(), self.clock.now());
        let item_hashes = std::mem::take(&mut version.item_hashes);
        let changes = compute::spawn_task(move || {
            parse_feed(&body, &feed.url)
                .map(|items| collect_changes(&feed, items, &item_hashes, now))
        })
        .await??;
        version.body_hash = body_hash;
        version.item_hashes = changes.item_hashes;
        Ok(changes.headlines)
    }

    async fn handle_failure(
        &self,
        feed: &Feed,
        schedule: Schedule,
        error: &anyhow::Error,
    ) -> sqlx::Result<()> {
        let now = self.clock.now();
        let message = format!("{error:#}");
        tracing::warn!(feed_url = %feed.url, error = message, "feed poll failed");
        let backoff = schedule::compute_backoff(self.poll_interval, schedule.failure_count);
        let retry_delay = error
            .downcast_ref::<FetchError>()
            .and_then(|error| error.get_retry_delay(now));
        schedule::record_failure(&self.pool, feed, &message, backoff, retry_delay, now).await
    }
}

fn record_feed_health(feeds: &[(&Feed, Schedule)]) {
    let failing_count = feeds
        .iter()
        .filter(|(_, schedule)| schedule.failure_count > 0)
        .count();
    metrics::gauge!("feeds_configured").set(feeds.len() as f64);
    metrics::gauge!("feeds_failing").set(failing_count as f64);
}

fn record_poll(feed: &Feed, result: &anyhow::Result<u64>, started_at: Instant) {
    let (outcome, headline_count) = match result {
        Ok(0) => ("unchanged", 0),
        Ok(headline_count) => ("updated", *headline_count),
        Err(_) => ("failed", 0),
    };
    let publisher = feed.publisher.clone();
    metrics::counter!("feed_polls_total", "publisher" => publisher, "outcome" => outcome)
        .increment(1);
    metrics::counter!("headlines_stored_total").increment(headline_count);
    metrics::histogram!("feed_poll_duration_seconds").record(started_at.elapsed());
}
