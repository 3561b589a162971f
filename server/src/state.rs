//! State shared by all request handlers and background jobs.

use std::ops::Deref;
use std::sync::Arc;

use sqlx::PgPool;

use crate::accounts::{GoogleVerifier, SessionStore};
use crate::brief::GeminiClient;
use crate::config::Config;
use crate::directory::DirectoryCache;
use crate::news::{HeadlineCache, Poller};
use crate::posts::ImageStore;
use crate::rate_limit::RateLimits;
use crate::time::Clock;

/// A reference-counted handle: axum clones it for every request.
#[derive(Clone)]
pub struct AppState(Arc<SharedState>);

pub struct SharedState {
    pub config: Config,
    pub pool: PgPool,
    pub clock: Arc<dyn Clock>,
    pub rate_limits: RateLimits,
    pub google_verifier: GoogleVerifier,
    pub sessions: SessionStore,
    pub directory_cache: DirectoryCache,
    pub images: ImageStore,
    pub poller: Poller,
    pub headline_cache: HeadlineCache,
    pub gemini: Option<GeminiClient>,
}

impl AppState {
    pub fn new(config: Config, pool: PgPool, clock: Arc<dyn Clock>) -> anyhow::Result<Self> {
        Ok(Self(Arc::new(SharedState {
            rate_limits: RateLimits::new(config.rate_limit_per_minute),
            google_verifier: GoogleVerifier::new(&config.google)?,
            sessions: SessionStore::new(pool.clone()),
            directory_cache: DirectoryCache::new(pool.clone()),
            images: ImageStore::new(&config.images)?,
            poller: Poller::new(&config.feeds, pool.clone(), clock.clone())?,
            headline_cache: HeadlineCache::new(pool.clone(), config.headline_cache_megabytes),
            gemini: GeminiClient::new(&config.gemini)?,
            config,
            pool,
            clock,
        })))
    }
}

impl Deref for AppState {
    type Target = SharedState;

    fn deref(&self) -> &SharedState {
        &self.0
    }
}
