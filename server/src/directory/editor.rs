//! The moderators' routes for maintaining the directory.

use axum::extract::State;
use axum::http::StatusCode;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::entry::{
    DirectoryEntry, MAX_ADDRESS_LENGTH, MAX_NAME_LENGTH, ServiceType, is_near_city,
};
use crate::accounts::Moderator;
use crate::error::{ApiError, ApiResult, FieldErrorCode};
use crate::extract::{Json, Path, Query};
use crate::geo::Point;
use crate::places::City;
use crate::places::require_city;
use crate::state::AppState;
use crate::validation::{Validator, normalize_phone};

const MAX_RESULT_COUNT: usize = 100;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(search_directory))
        .routes(routes!(save_directory_entry, delete_directory_entry))
        .routes(routes!(check_directory_entry))
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct SearchQuery {
    city: String,
    state: Option<String>,
    /// Part of a name, address or phone number.
    q: Option<String>,
    #[serde(rename = "type")]
    service_type: Option<ServiceType>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct DirectorySearchResult {
    entries: Vec<DirectoryEntry>,
    /// Whether more entries match than were returned.
    has_more: bool,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct DirectoryEntryInput {
    #[serde(rename = "type")]
    service_type: ServiceType,
    name: String,
    name_hi: Option<String>,
    /// Required unless the entry has a `point`.
    phone: Option<String>,
    address: Option<String>,
    city: String,
    state: String,
    point: Option<Point>,
}

/// Returns up to 100 entries of a city: unchecked ones first, then those checked longest ago.
#[utoipa::path(get, path = "/moderation/directory", tag = "directory", params(SearchQuery),
    responses(
        (status = OK, description = "The matching entries", body = DirectorySearchResult),
        (status = FORBIDDEN, description = "The account is not a moderator"),
    ))]
async fn search_directory(
    State(state): State<AppState>,
    _: Moderator,
    Query(query): Query<SearchQuery>,
) -> ApiResult<Json<DirectorySearchResult>> {
    let city = require_city(&query.city, query.state.as_deref())?;
    let mut validator = Validator::default();
    let text = validator.check_text("q", &query.q.unwrap_or_default(), 0..=MAX_NAME_LENGTH);
    validator.finish()?;
    let phone = normalize_phone(&text);

    let mut entries = sqlx::query_as!(
        DirectoryEntry,
        r#"SELECT id, service_type AS "service_type: _", name, name_hi, phone, address, lat, lon,
                  source AS "source: _", checked_at
           FROM directory_entries
           WHERE city = $1 AND state = $2 AND deleted_at IS NULL
             AND ($3::text IS NULL OR service_type = $3)
             AND (strpos(lower(concat_ws(' ', name, name_hi, address)), lower($4)) > 0
                  OR strpos(phone, $5) > 0)
           ORDER BY checked_at NULLS FIRST, name, id
           LIMIT $6"#,
        city.name,
        city.state,
        query.service_type as Option<ServiceType>,
        text,
        phone.as_deref().map(remove_phone_prefix),
        MAX_RESULT_COUNT as i64 + 1,
    )
    .fetch_all(&state.pool)
    .await?;
    let has_more = entries.len() > MAX_RESULT_COUNT;
    entries.truncate(MAX_RESULT_COUNT);
    Ok(Json(DirectorySearchResult { entries, has_more }))
}

/// Creates or replaces an entry and marks it as checked. The caller chooses the id of a new entry.
#[utoipa::path(put, path = "/moderation/directory/{id}", tag = "directory",
    params(("id" = Uuid, Path)), request_body = DirectoryEntryInput,
    responses(
        (status = NO_CONTENT, description = "The entry is stored"),
        (status = FORBIDDEN, description = "The account is not a moderator"),
        (status = NOT_FOUND, description = "The entry was deleted"),
    ))]
async fn save_directory_entry(
    State(state): State<AppState>,
    _: Moderator,
    Path(id): Path<Uuid>,
    Json(input): Json<DirectoryEntryInput>,
) -> ApiResult<StatusCode> {
    let city = require_city(&input.city, Some(&input.state))?;
    let entry = validate_entry(input, city)?;
    let result = sqlx::query!(
        "INSERT INTO directory_entries AS entry
             (id, service_type, name, name_hi, phone, address, city, state, lat, lon, checked_at, source)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, 'moderator')
         ON CONFLICT (id) DO UPDATE
         SET service_type = $2, name = $3, name_hi = $4, phone = $5, address = $6, city = $7,
             state = $8, lat = $9, lon = $10, checked_at = $11,
             original_listing = coalesce(entry.original_listing, to_jsonb(entry))
         WHERE entry.deleted_at IS NULL",
        id,
        entry.service_type as ServiceType,
        entry.name,
        entry.name_hi,
        entry.phone,
        entry.address,
        city.name,
        city.state,
        entry.point.map(|point| point.lat),
        entry.point.map(|point| point.lon),
        state.clock.now(),
    )
    .execute(&state.pool)
    .await?;
    require_changed_entry(result.rows_affected())
}

/// Marks an entry as checked now.
#[utoipa::path(post, path = "/moderation/directory/{id}/check", tag = "directory",
    params(("id" = Uuid, Path)),
    responses(
        (status = NO_CONTENT, description = "The entry is marked"),
        (status = FORBIDDEN, description = "The account is not a moderator"),
    ))]
async fn check_directory_entry(
    State(state): State<AppState>,
    _: Moderator,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let result = sqlx::query!(
        "UPDATE directory_entries SET checked_at = $2 WHERE id = $1 AND deleted_at IS NULL",
        id,
        state.clock.now(),
    )
    .execute(&state.pool)
    .await?;
    require_changed_entry(result.rows_affected())
}

/// Deletes an entry. No later import adds it again.
#[utoipa::path(delete, path = "/moderation/directory/{id}", tag = "directory",
    params(("id" = Uuid, Path)),
    responses(
        (status = NO_CONTENT, description = "The entry is deleted"),
        (status = FORBIDDEN, description = "The account is not a moderator"),
    ))]
async fn delete_directory_entry(
    State(state): State<AppState>,
    _: Moderator,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let result = sqlx::query!(
        "UPDATE directory_entries SET deleted_at = coalesce(deleted_at, $2) WHERE id = $1",
        id,
        state.clock.now(),
    )
    .execute(&state.pool)
    .await?;
    require_changed_entry(result.rows_affected())
}

/// Stored numbers start with `+91`, `0` or neither, whichever their source used.
fn remove_phone_prefix(phone: &str) -> &str {
    let subscriber_number = phone.strip_prefix("+91").or(phone.strip_prefix('0'));
    subscriber_number.unwrap_or(phone)
}

fn require_changed_entry(row_count: u64) -> ApiResult<StatusCode> {
    if row_count == 0 {
        return Err(ApiError::not_found("directory entry"));
    }
    Ok(StatusCode::NO_CONTENT)
}

/// Returns `input` with its text trimmed, its phone normalized and blank values absent.
fn validate_entry(input: DirectoryEntryInput, city: &City) -> ApiResult<DirectoryEntryInput> {
    let omit_blank = |value: Option<String>| value.filter(|text| !text.trim().is_empty());
    let mut validator = Validator::default();
    let entry = DirectoryEntryInput {
        name: validator.check_text("name", &input.name, 1..=MAX_NAME_LENGTH),
        name_hi: omit_blank(input.name_hi)
            .map(|name| validator.check_text("nameHi", &name, 1..=MAX_NAME_LENGTH)),
        phone: omit_blank(input.phone).map(|phone| validator.check_phone("phone", &phone)),
        address: omit_blank(input.address)
            .map(|address| validator.check_text("address", &address, 1..=MAX_ADDRESS_LENGTH)),
        ..input
    };
    match entry.point {
        Some(point) if !is_near_city(point, city) => {
            validator.add_error("point", FieldErrorCode::OutOfRange);
        }
        None if entry.phone.is_none() => validator.add_error("phone", FieldErrorCode::Required),
        _ => {}
    }
    validator.finish()?;
    Ok(entry)
}
