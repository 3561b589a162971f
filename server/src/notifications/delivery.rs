//! Reading the outbox by cursor.

use std::ops::RangeInclusive;

use axum::extract::State;
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::outbox::get_latest_cursor;
use super::subscriptions::load_preferences;
use crate::accounts::{CurrentAccount, TokenHash};
use crate::error::{ApiError, ApiResult};
use crate::extract::{Json, Query};
use crate::language::Language;
use crate::news::HeadlineId;
use crate::state::AppState;

/// Per kind and response. Beyond it, the oldest are skipped.
const MAX_NOTIFICATION_COUNT: i64 = 200;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(list_notifications))
}

#[derive(Deserialize, IntoParams)]
struct NotificationQuery {
    /// The `cursor` of the previous response.
    #[param(minimum = 0)]
    cursor: Option<i64>,
    language: Language,
}

/// Each list is newest first.
#[derive(Default, Serialize, ToSchema)]
struct NotificationBatch {
    cursor: i64,
    notices: Vec<NoticeNotification>,
    stories: Vec<StoryNotification>,
    events: Vec<EventNotification>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct NoticeNotification {
    id: i64,
    expires_at: DateTime<Utc>,
    /// In the requested language, or in the only one that the moderator wrote.
    text: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct StoryNotification {
    id: i64,
    expires_at: DateTime<Utc>,
    headline_id: HeadlineId,
    title: String,
    link: String,
    source_name: String,
}

/// The app shows it only when the user's area is within `radiusKm` of the event.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct EventNotification {
    id: i64,
    expires_at: DateTime<Utc>,
    post_id: Uuid,
    title: String,
    business_name: String,
    lat: f64,
    lon: f64,
    radius_km: i32,
}

/// The part of the outbox that one request reads.
struct Selection {
    city: String,
    state: String,
    ids: RangeInclusive<i64>,
    language: Language,
    now: DateTime<Utc>,
}

/// Returns the unexpired notifications after `cursor` for this session's city, of the kinds that the account opted in to.
#[utoipa::path(get, path = "/notifications", tag = "notifications", params(NotificationQuery),
    responses(
        (status = OK, description = "The notifications and the next cursor", body = NotificationBatch),
        (status = NOT_FOUND, description = "The session has no registered installation"),
    ))]
async fn list_notifications(
    State(state): State<AppState>,
    account: CurrentAccount,
    token_hash: TokenHash,
    Query(query): Query<NotificationQuery>,
) -> ApiResult<Json<NotificationBatch>> {
    let installation = sqlx::query!(
        "SELECT city, state, start_cursor FROM installations WHERE session_token_hash = $1",
        token_hash.as_bytes()
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(|| ApiError::not_found("installation"))?;
    let preferences = load_preferences(&state.pool, account.id).await?;

    let previous_cursor = installation
        .start_cursor
        .max(query.cursor.unwrap_or_default());
    let mut batch = NotificationBatch {
        cursor: get_latest_cursor(&state.pool).await?,
        ..Default::default()
    };
    let selection = Selection {
        city: installation.city,
        state: installation.state,
        ids: previous_cursor.saturating_add(1)..=batch.cursor,
        language: query.language,
        now: state.clock.now(),
    };
    if preferences.breaking {
        batch.notices = load_notices(&state, &selection).await?;
        batch.stories = load_stories(&state, &selection).await?;
    }
    if preferences.events {
        batch.events = load_events(&state, &selection, account.id).await?;
    }
    Ok(Json(batch))
}

async fn load_notices(
    state: &AppState,
    selection: &Selection,
) -> sqlx::Result<Vec<NoticeNotification>> {
    sqlx::query_as!(
        NoticeNotification,
        r#"SELECT outbox.id, outbox.expires_at,
            coalesce(CASE WHEN $7 = 'hi' THEN text_hi END, text_en, text_hi) AS "text!"
        FROM notifications outbox JOIN notices ON notices.id = outbox.notice_id
        WHERE outbox.city = $1 AND outbox.state = $2 AND outbox.id BETWEEN $3 AND $4 AND outbox.expires_at > $5
            AND notices.withdrawn_at IS NULL
        ORDER BY outbox.id DESC LIMIT $6"#,
        selection.city,
        selection.state,
        selection.ids.start(),
        selection.ids.end(),
        selection.now,
        MAX_NOTIFICATION_COUNT,
        selection.language.as_str(),
    )
    .fetch_all(&state.pool)
    .await
}

async fn load_stories(
    state: &AppState,
    selection: &Selection,
) -> sqlx::Result<Vec<StoryNotification>> {
    sqlx::query_as!(
        StoryNotification,
        r#"SELECT id, expires_at, story_headline_id AS "headline_id!", story_title AS "title!",
            story_link AS "link!", story_source_name AS "source_name!"
        FROM notifications
        WHERE city = $1 AND state = $2 AND id BETWEEN $3 AND $4 AND expires_at > $5 AND story_language = $7
        ORDER BY id DESC LIMIT $6"#,
        selection.city,
        selection.state,
        selection.ids.start(),
        selection.ids.end(),
        selection.now,
        MAX_NOTIFICATION_COUNT,
        selection.language.as_str(),
    )
    .fetch_all(&state.pool)
    .await
}

async fn load_events(
    state: &AppState,
    selection: &Selection,
    account_id: Uuid,
) -> sqlx::Result<Vec<EventNotification>> {
    sqlx::query_as!(
        EventNotification,
        r#"SELECT outbox.id, least(outbox.expires_at, posts.ends_at) AS "expires_at!", posts.id AS post_id, posts.title,
            businesses.name AS business_name, posts.lat, posts.lon, posts.radius_km
        FROM notifications outbox
        JOIN posts ON posts.id = outbox.post_id
        JOIN businesses ON businesses.id = posts.business_id
        WHERE outbox.city = $1 AND outbox.state = $2 AND outbox.id BETWEEN $3 AND $4 AND outbox.expires_at > $5
            AND posts.status = 'live' AND posts.kind = 'event' AND posts.ends_at > $5
            AND NOT EXISTS (SELECT FROM blocked_businesses WHERE account_id = $7 AND business_id = businesses.id)
        ORDER BY outbox.id DESC LIMIT $6"#,
        selection.city,
        selection.state,
        selection.ids.start(),
        selection.ids.end(),
        selection.now,
        MAX_NOTIFICATION_COUNT,
        account_id,
    )
    .fetch_all(&state.pool)
    .await
}
