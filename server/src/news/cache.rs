//! The two bounded caches behind `GET /headlines`: each city's list, and each area's response.

use std::sync::Arc;

use chrono::{DateTime, TimeDelta, Utc};
use moka::future::Cache;
use moka::ops::compute::Op;
use sqlx::PgPool;

use super::MAX_HEADLINE_AGE;
use super::catalog::Catalog;
use super::city_list::{CityList, ListKey, load_revision};
use super::response::HeadlineList;
use crate::error::{ApiError, ApiResult};
use crate::http::CompressedJson;

/// How long a list is served before its revision is compared with the database's.
const REVALIDATION_INTERVAL: TimeDelta = TimeDelta::seconds(5);
const MAX_CACHED_HEADLINE_COUNT: u64 = 80_000;
const MAX_CACHED_RESPONSE_BYTES: u64 = 40 * 1024 * 1024;
/// An upper estimate of a response entry's key and bookkeeping.
const RESPONSE_OVERHEAD_BYTES: usize = 1024;

#[derive(Clone)]
struct CachedList {
    list: Arc<CityList>,
    revision: i64,
    validated_at: DateTime<Utc>,
}

impl CachedList {
    fn is_fresh(&self, now: DateTime<Utc>) -> bool {
        (now - self.validated_at).abs() < REVALIDATION_INTERVAL
    }
}

#[derive(Clone)]
struct CachedResponse {
    body: CompressedJson,
    revision: i64,
    /// When the oldest headline in `body` becomes too old to serve.
    expires_at: DateTime<Utc>,
}

pub struct HeadlineCache {
    pool: PgPool,
    lists: Cache<ListKey, CachedList>,
    /// Keyed by list and neighbourhood label. Labels exist nowhere else on the server.
    responses: moka::sync::Cache<(ListKey, String), CachedResponse>,
}

impl HeadlineCache {
    pub fn new(pool: PgPool) -> Self {
        Self {
            pool,
            lists: Cache::builder()
                .max_capacity(MAX_CACHED_HEADLINE_COUNT)
                .weigher(|_, cached: &CachedList| to_weight(cached.list.count_headlines() + 1))
                .build(),
            responses: moka::sync::Cache::builder()
                .max_capacity(MAX_CACHED_RESPONSE_BYTES)
                .weigher(|_, cached: &CachedResponse| {
                    to_weight(cached.body.count_bytes() + RESPONSE_OVERHEAD_BYTES)
                })
                .build(),
        }
    }

    /// Returns the response for the neighbourhood `label`, which may be empty.
    pub async fn get_response(
        &self,
        catalog: &Catalog,
        list_key: ListKey,
        label: String,
        now: DateTime<Utc>,
    ) -> ApiResult<CompressedJson> {
        let CachedList { list, revision, .. } = match self.lists.get(&list_key).await {
            Some(cached) if cached.is_fresh(now) => cached,
            // Boxed, so that the common path does not carry this large future.
            _ => Box::pin(self.revalidate_list(list_key, now)).await?,
        };
        let key = (list_key, label);
        if let Some(cached) = self.responses.get(&key)
            && cached.revision == revision
            && now < cached.expires_at
        {
            return Ok(cached.body);
        }

        let headlines = list.select_headlines(&key.1, now);
        let expires_at =
            headlines.last().map_or(now, |oldest| oldest.published_at) + MAX_HEADLINE_AGE;
        let feed_languages = catalog.list_languages(list_key.city);
        let body = CompressedJson::new(&HeadlineList {
            headlines,
            feed_languages,
        })?;
        self.responses.insert(
            key,
            CachedResponse {
                body: body.clone(),
                revision,
                expires_at,
            },
        );
        Ok(body)
    }

    /// moka serializes the computations of one key, so concurrent requests share one query.
    async fn revalidate_list(&self, key: ListKey, now: DateTime<Utc>) -> ApiResult<CachedList> {
        let result = (self.lists.entry(key))
            .and_try_compute_with(async |entry| match entry.map(moka::Entry::into_value) {
                Some(cached) if cached.is_fresh(now) => Ok(Op::Nop),
                cached => self.load_list(key, cached, now).await.map(Op::Put),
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
        now: DateTime<Utc>,
    ) -> ApiResult<CachedList> {
        // The revision is read before the list, so a change in between causes another reload.
        let revision = load_revision(&self.pool, key).await?;
        let list = match cached {
            Some(cached) if cached.revision == revision => cached.list,
            _ => Arc::new(CityList::load(&self.pool, key, now).await?),
        };
        Ok(CachedList {
            list,
            revision,
            validated_at: now,
        })
    }
}

fn to_weight(size: usize) -> u32 {
    size.try_into().unwrap_or(u32::MAX)
}
