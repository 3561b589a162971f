//! The bounded caches behind `GET /headlines`: each city's list, and each area's response.

use std::sync::Arc;

use chrono::{DateTime, Utc};
use foldhash::fast::RandomState;
use moka::future::Cache;
use moka::ops::compute::Op;
use moka::policy::EvictionPolicy;
use sqlx::PgPool;

use super::MAX_HEADLINE_AGE;
use super::catalog::Catalog;
use super::city_list::{CityList, ListKey, load_revision, load_total_revision};
use super::response::HeadlineList;
use crate::error::{ApiError, ApiResult};
use crate::http::CompressedJson;

/// The total revision is read from the database at most once per interval.
const REVALIDATION_INTERVAL_MS: i64 = 100;
/// An upper estimate of an entry's bookkeeping.
const ENTRY_OVERHEAD_BYTES: usize = 512;

/// The moment for which a request is answered.
#[derive(Clone, Copy)]
pub struct Snapshot {
    now: DateTime<Utc>,
    /// While it stays the same, no list has changed.
    total_revision: i64,
}

#[derive(Clone)]
struct CachedList {
    list: Arc<CityList>,
    revision: i64,
    total_revision: i64,
}

#[derive(Clone)]
struct CachedResponse {
    body: CompressedJson,
    list_revision: i64,
    total_revision: i64,
    /// When the oldest headline in `body` becomes too old to serve.
    expires_at: DateTime<Utc>,
}

pub struct HeadlineCache {
    pool: PgPool,
    /// Keyed by the number of the revalidation interval, so concurrent requests share one query.
    total_revisions: Cache<i64, i64, RandomState>,
    lists: Cache<ListKey, CachedList>,
    /// Keyed by query string, so a hit needs no parsing. Labels exist nowhere else on the server.
    responses: moka::sync::Cache<Box<str>, CachedResponse, RandomState>,
}

impl HeadlineCache {
    /// Gives three quarters of `capacity_megabytes` to the lists and the rest to the responses.
    pub fn new(pool: PgPool, capacity_megabytes: u32) -> Self {
        let quarter_bytes = u64::from(capacity_megabytes) * 1_000_000 / 4;
        Self {
            pool,
            total_revisions: Cache::builder()
                .max_capacity(2)
                .eviction_policy(EvictionPolicy::lru())
                .build_with_hasher(RandomState::default()),
            lists: Cache::builder()
                .max_capacity(3 * quarter_bytes)
                .weigher(|_, cached: &CachedList| to_weight(cached.list.count_bytes()))
                .build(),
            responses: moka::sync::Cache::<Box<str>, CachedResponse>::builder()
                .max_capacity(quarter_bytes)
                .weigher(|key, cached| to_weight(key.len() + cached.body.count_bytes()))
                .build_with_hasher(RandomState::default()),
        }
    }

    pub async fn take_snapshot(&self, now: DateTime<Utc>) -> ApiResult<Snapshot> {
        let interval_number = now.timestamp_millis() / REVALIDATION_INTERVAL_MS;
        let total_revision = match self.total_revisions.get(&interval_number).await {
            Some(total_revision) => total_revision,
            // Boxed, so that the common path does not carry the query's large future.
            None => {
                let load = async { ApiResult::Ok(load_total_revision(&self.pool).await?) };
                Box::pin(self.total_revisions.try_get_with(interval_number, load)).await?
            }
        };
        Ok(Snapshot {
            now,
            total_revision,
        })
    }

    /// Returns the response to `query_string` if no list has changed since it was validated.
    pub fn find_response(&self, query_string: &str, snapshot: Snapshot) -> Option<CompressedJson> {
        self.find_unexpired_response(query_string, snapshot.now)
            .filter(|cached| cached.total_revision == snapshot.total_revision)
            .map(|cached| cached.body)
    }

    /// Returns the response to `query_string`, which asks for the neighbourhood `label` in the list
    /// `key`. It is rebuilt only if that list has changed.
    pub async fn refresh_response(
        &self,
        query_string: &str,
        catalog: &Catalog,
        key: ListKey,
        label: &str,
        snapshot: Snapshot,
    ) -> ApiResult<CompressedJson> {
        let list = self.get_list(key, snapshot).await?;
        let response = match self.find_unexpired_response(query_string, snapshot.now) {
            Some(cached) if cached.list_revision == list.revision => CachedResponse {
                total_revision: list.total_revision,
                ..cached
            },
            _ => build_response(&list, catalog, key, label, snapshot.now)?,
        };
        self.responses.insert(query_string.into(), response.clone());
        Ok(response.body)
    }

    fn find_unexpired_response(&self, key: &str, now: DateTime<Utc>) -> Option<CachedResponse> {
        (self.responses.get(key)).filter(|cached| now < cached.expires_at)
    }

    /// moka serializes the computations of one key, so concurrent requests share one query.
    async fn get_list(&self, key: ListKey, snapshot: Snapshot) -> ApiResult<CachedList> {
        let result = (self.lists.entry(key))
            .and_try_compute_with(async |entry| match entry.map(moka::Entry::into_value) {
                Some(cached) if cached.total_revision == snapshot.total_revision => Ok(Op::Nop),
                cached => self.load_list(key, cached, snapshot).await.map(Op::Put),
            })
            .await?;
        let entry = result.into_entry();
        entry.map(moka::Entry::into_value).ok_or_else(|| {
            ApiError::internal(anyhow::anyhow!("the computed list entry is missing"))
        })
    }

    async fn load_list(
        &self,
        key: ListKey,
        cached: Option<CachedList>,
        snapshot: Snapshot,
    ) -> ApiResult<CachedList> {
        // The revision is read before the list, so a change in between causes another reload.
        let revision = load_revision(&self.pool, key).await?;
        let list = match cached {
            Some(cached) if cached.revision == revision => cached.list,
            _ => Arc::new(CityList::load(&self.pool, key, snapshot.now).await?),
        };
        Ok(CachedList {
            list,
            revision,
            total_revision: snapshot.total_revision,
        })
    }
}

fn build_response(
    cached: &CachedList,
    catalog: &Catalog,
    key: ListKey,
    label: &str,
    now: DateTime<Utc>,
) -> ApiResult<CachedResponse> {
    let headlines = cached.list.select_headlines(label, now);
    let oldest_published_at = headlines.last().map_or(now, |oldest| oldest.published_at);
    Ok(CachedResponse {
        body: CompressedJson::new(&HeadlineList {
            headlines,
            feed_languages: catalog.list_languages(key.city),
        })?,
        list_revision: cached.revision,
        total_revision: cached.total_revision,
        expires_at: oldest_published_at + MAX_HEADLINE_AGE,
    })
}

fn to_weight(byte_count: usize) -> u32 {
    (byte_count + ENTRY_OVERHEAD_BYTES)
        .try_into()
        .unwrap_or(u32::MAX)
}
