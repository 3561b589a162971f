//! Local news. The poller stores publishers' headlines with the cities they happen in;
//! `GET /headlines` scopes a city's list to a neighbourhood.

mod cache;
mod catalog;
mod city_list;
mod commands;
mod config;
mod fetcher;
#[cfg(test)]
mod fuzz_targets;
mod grouping;
mod headline_id;
mod identity;
mod ingest;
pub mod parser;
mod poller;
pub mod relevance;
mod response;
mod routes;
mod schedule;
mod store;
pub mod story;
pub mod topic;

use chrono::TimeDelta;

pub use self::cache::HeadlineCache;
pub use self::commands::{PollFeedsArgs, group_new_headlines, poll_all_feeds, poll_due_feeds};
pub use self::config::FeedConfig;
pub use self::headline_id::HeadlineId;
pub use self::poller::{FeedSelection, PollSummary, Poller};
pub use self::routes::build_router;
pub use self::store::{StoredHeadline, load_headlines, prune_news};

/// An older headline is neither stored nor served.
pub const MAX_HEADLINE_AGE: TimeDelta = TimeDelta::hours(72);
