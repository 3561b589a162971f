//! The directory of one city, which a device downloads whole and stores for offline use.

use axum::extract::State;
use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::entry::DirectoryEntry;
use crate::accounts::CurrentAccount;
use crate::error::{ApiError, ApiResult};
use crate::extract::{Json, Query};
use crate::places::{City, require_city};
use crate::state::AppState;

const MAX_ENTRY_COUNT: i64 = 4000;
/// Android's AsyncStorage holds 2 MB per row and 6 MB in all, and a device stores up to 5 cities.
const MAX_JSON_BYTES: usize = 750_000;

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
) -> ApiResult<Json<Directory>> {
    let city = require_city(&query.city, query.state.as_deref())?;
    let mut entries = load_ranked_entries(&state.pool, city).await?;
    entries.truncate(count_fitting_entries(&entries).map_err(ApiError::internal)?);
    Ok(Json(Directory { entries }))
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
