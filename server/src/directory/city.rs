//! The directory of one city, which a device downloads whole and stores for offline use.

use axum::extract::State;
use axum::http::HeaderMap;
use axum::response::Response;
use moka::future::Cache;
use moka::policy::EvictionPolicy;
use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::entry::DirectoryEntry;
use crate::accounts::CurrentAccount;
use crate::error::{ApiError, ApiResult};
use crate::extract::Query;
use crate::http::CompressedJson;
use crate::places::{City, require_city};
use crate::state::AppState;

const MAX_ENTRY_COUNT: i64 = 4000;
/// Android's AsyncStorage holds 2 MB per row and 6 MB in all, and a device stores up to 5 cities.
const MAX_JSON_BYTES: usize = 750_000;
const CACHE_CAPACITY_BYTES: u64 = 8 * 1024 * 1024;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_directory))
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct DirectoryQuery {
    city: String,
    state: Option<String>,
}

#[derive(Serialize, ToSchema)]
struct Directory {
    entries: Vec<DirectoryEntry>,
}

/// Returns a city's directory: at most 4,000 entries and 750 kB. Beyond that, the most numerous
/// type loses entries first, starting with those that are unchecked and have no phone number.
#[utoipa::path(get, path = "/directory", tag = "directory", params(DirectoryQuery),
    responses((status = OK, description = "The city's entries", body = Directory)))]
async fn get_directory(
    State(state): State<AppState>,
    _: CurrentAccount,
    Query(query): Query<DirectoryQuery>,
    headers: HeaderMap,
) -> ApiResult<Response> {
    let city = require_city(&query.city, query.state.as_deref())?;
    let body = state.directory_cache.get_body(city).await?;
    body.into_response(&headers)
}

/// Response bodies by directory revision, city and state. Every write to the directory advances
/// the revision, so no replica serves an outdated body.
pub struct DirectoryCache {
    pool: PgPool,
    bodies: Cache<(i64, &'static str, &'static str), CompressedJson>,
}

impl DirectoryCache {
    pub fn new(pool: PgPool) -> Self {
        let bodies = Cache::builder()
            .max_capacity(CACHE_CAPACITY_BYTES)
            // The default policy would prefer an outdated revision's body for having had more hits.
            .eviction_policy(EvictionPolicy::lru())
            .weigher(|_, body: &CompressedJson| body.count_bytes().try_into().unwrap_or(u32::MAX))
            .build();
        Self { pool, bodies }
    }

    async fn get_body(&self, city: &'static City) -> ApiResult<CompressedJson> {
        let revision = sqlx::query_scalar!("SELECT revision FROM directory_revision")
            .fetch_one(&self.pool)
            .await?;
        let key = (revision, city.name, city.state);
        Ok(self
            .bodies
            .try_get_with(key, build_body(&self.pool, city))
            .await?)
    }
}

async fn build_body(pool: &PgPool, city: &City) -> ApiResult<CompressedJson> {
    let mut entries = load_ranked_entries(pool, city).await?;
    entries.truncate(count_fitting_entries(&entries).map_err(ApiError::internal)?);
    CompressedJson::new(&Directory { entries })
}

async fn load_ranked_entries(pool: &PgPool, city: &City) -> sqlx::Result<Vec<DirectoryEntry>> {
    sqlx::query_as!(
        DirectoryEntry,
        r#"SELECT id, service_type AS "service_type: _", name, name_hi, phone, address, lat, lon,
                  source AS "source: _", checked_at
           FROM directory_entries
           WHERE city = $1 AND state = $2 AND deleted_at IS NULL
           ORDER BY row_number() OVER (
                        PARTITION BY service_type
                        ORDER BY checked_at IS NULL, phone IS NULL, lat IS NULL, id
                    ), service_type
           LIMIT $3"#,
        city.name,
        city.state,
        MAX_ENTRY_COUNT,
    )
    .fetch_all(pool)
    .await
}

/// Counts the leading entries whose JSON fits in `MAX_JSON_BYTES`.
fn count_fitting_entries(entries: &[DirectoryEntry]) -> serde_json::Result<usize> {
    let mut byte_count = 0;
    for (index, entry) in entries.iter().enumerate() {
        byte_count += serde_json::to_vec(entry)?.len() + ",".len();
        if byte_count > MAX_JSON_BYTES {
            return Ok(index);
        }
    }
    Ok(entries.len())
}
