//! The `poll-feeds` command and the background jobs that do the same work in `serve`.

use std::sync::Arc;

use super::grouping::group_flagged_lists;
use super::{FeedConfig, FeedSelection, Poller};
use crate::database::{DatabaseConfig, connect_and_migrate};
use crate::state::AppState;
use crate::time::SystemClock;

#[derive(clap::Args)]
pub struct PollFeedsArgs {
    #[command(flatten)]
    database: DatabaseConfig,

    #[command(flatten)]
    feeds: FeedConfig,
}

/// Polls every feed once. A failing feed is logged and counted, and does not fail the command.
pub async fn poll_all_feeds(args: PollFeedsArgs) -> anyhow::Result<()> {
    let pool = connect_and_migrate(&args.database).await?;
    let poller = Poller::new(&args.feeds, pool.clone(), Arc::new(SystemClock))?;
    let summary = poller.poll_feeds(FeedSelection::All).await?;
    group_flagged_lists(&pool).await?;
    println!(
        "Feeds: {} succeeded, {} failed, {} skipped. Headlines stored: {}.",
        summary.succeeded_count,
        summary.failed_count,
        summary.skipped_count,
        summary.headline_count
    );
    Ok(())
}

pub async fn poll_due_feeds(state: AppState) -> anyhow::Result<()> {
    state.poller.poll_feeds(FeedSelection::Due).await?;
    Ok(())
}

/// A job of its own, so that a slow feed does not delay the headlines of the others.
pub async fn group_new_headlines(state: AppState) -> anyhow::Result<()> {
    group_flagged_lists(&state.pool).await
}
