//! Periodic background jobs. Every replica runs every job, so a job must be idempotent
//! and claim shared work in PostgreSQL. Shutdown cancels a job at any `await`.

use std::panic::AssertUnwindSafe;
use std::time::Duration;

use anyhow::anyhow;
use futures::FutureExt;
use futures::future::BoxFuture;
use tokio::task::JoinSet;
use tokio::time::MissedTickBehavior;

use crate::state::AppState;
use crate::{accounts, brief, deletion, news, notifications, posts, rate_limit};

/// Ends a run that waits on a half-open database connection, which would otherwise stop its job.
const RUN_TIMEOUT: Duration = Duration::from_mins(10);

fn list_jobs() -> Vec<Job> {
    vec![
        Job::new(
            "purge_deleted_accounts",
            Duration::from_mins(1),
            deletion::purge_deleted_accounts,
        ),
        Job::new(
            "queue_breaking_stories",
            Duration::from_mins(1),
            notifications::queue_breaking_stories,
        ),
        Job::new(
            "delete_old_notifications",
            Duration::from_hours(1),
            notifications::delete_old_notifications,
        ),
        Job::new(
            "prune_rate_limits",
            Duration::from_mins(1),
            rate_limit::prune_idle_keys,
        ),
        Job::new(
            "delete_expired_sessions",
            Duration::from_hours(1),
            accounts::delete_expired_sessions,
        ),
        Job::new("expire_posts", Duration::from_mins(10), posts::expire_posts),
        Job::new("fold_views", Duration::from_hours(1), posts::fold_views),
        Job::new(
            "remove_abandoned_images",
            Duration::from_hours(1),
            posts::remove_abandoned_images,
        ),
        Job::new(
            "poll_due_feeds",
            Duration::from_secs(10),
            news::poll_due_feeds,
        ),
        Job::new(
            "group_new_headlines",
            Duration::from_secs(2),
            news::group_new_headlines,
        ),
        Job::new("prune_news", Duration::from_hours(1), news::prune_news),
        Job::new("prune_briefs", Duration::from_hours(1), brief::prune_briefs),
    ]
}

/// Starts every job. Dropping the returned set cancels them.
pub fn spawn_jobs(state: &AppState) -> JoinSet<()> {
    list_jobs()
        .into_iter()
        .map(|job| job.run_periodically(state.clone()))
        .collect()
}

type JobFunction = Box<dyn Fn(AppState) -> BoxFuture<'static, anyhow::Result<()>> + Send>;

struct Job {
    name: &'static str,
    interval: Duration,
    function: JobFunction,
}

impl Job {
    fn new<F>(name: &'static str, interval: Duration, function: fn(AppState) -> F) -> Self
    where
        F: Future<Output = anyhow::Result<()>> + Send + 'static,
    {
        Self {
            name,
            interval,
            function: Box::new(move |state| function(state).boxed()),
        }
    }

    /// Runs at once and then at each interval. A failed run is logged and does not end the job.
    async fn run_periodically(self, state: AppState) {
        let mut interval = tokio::time::interval(self.interval);
        interval.set_missed_tick_behavior(MissedTickBehavior::Delay);
        loop {
            interval.tick().await;
            let run = (self.function)(state.clone());
            if let Err(error) = supervise_run(run, RUN_TIMEOUT).await {
                metrics::counter!("job_failures_total", "job" => self.name).increment(1);
                tracing::error!(
                    job = self.name,
                    error = format!("{error:#}"),
                    "background job failed"
                );
            }
        }
    }
}

/// Converts a panic of `run`, or its exceeding `timeout`, to an error.
async fn supervise_run(
    run: impl Future<Output = anyhow::Result<()>>,
    timeout: Duration,
) -> anyhow::Result<()> {
    tokio::time::timeout(timeout, AssertUnwindSafe(run).catch_unwind())
        .await
        .map_err(|_| anyhow!("the job timed out after {timeout:?}"))?
        .map_err(|_| anyhow!("the job panicked"))?
}

#[cfg(test)]
mod tests {
    use super::*;

    #[tokio::test]
    async fn stalled_run_fails() {
        let result = supervise_run(std::future::pending(), Duration::ZERO).await;

        assert!(result.unwrap_err().to_string().contains("timed out"));
    }

    #[tokio::test]
    async fn panicking_run_fails() {
        let result = supervise_run(async { panic!() }, RUN_TIMEOUT).await;

        assert!(result.unwrap_err().to_string().contains("panicked"));
    }
}
