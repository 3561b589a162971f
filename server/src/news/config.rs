//! Settings of the feed poller, shared by `serve` and `poll-feeds`.

use std::path::PathBuf;

use clap::builder::BoolishValueParser;
use clap::{ArgAction, value_parser};

#[derive(Debug, Clone, clap::Args)]
pub struct FeedConfig {
    /// CSV file of the feeds to poll, with the columns publisher, language, city, state and url.
    #[arg(long, env)]
    pub feed_catalog_path: PathBuf,

    /// Whether a feed may be on a loopback or private address.
    #[arg(long, env, default_value_t = false, action = ArgAction::Set, value_parser = BoolishValueParser::new())]
    pub feed_allow_private_addresses: bool,

    /// Seconds between two polls of a working feed.
    #[arg(long, env, default_value_t = 900, value_parser = value_parser!(u32).range(1..=21_600))]
    pub feed_poll_interval_seconds: u32,

    /// Seconds allowed for one request, from connecting to the last byte of the body.
    #[arg(long, env, default_value_t = 20, value_parser = value_parser!(u64).range(1..=120))]
    pub feed_timeout_seconds: u64,

    /// Maximum number of feeds that this process polls at once.
    #[arg(long, env, default_value_t = 16, value_parser = value_parser!(u16).range(1..))]
    pub feed_concurrency: u16,

    /// Maximum number of feeds of one host that this process polls at once.
    #[arg(long, env, default_value_t = 4, value_parser = value_parser!(u16).range(1..))]
    pub feed_host_concurrency: u16,
}
