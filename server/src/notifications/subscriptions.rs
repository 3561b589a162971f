//! What an account wants to be notified of, and the city of each of its installations.

use axum::extract::State;
use axum::http::StatusCode;
use chrono::NaiveTime;
use serde::{Deserialize, Serialize};
use sqlx::PgExecutor;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::outbox::get_latest_cursor;
use crate::accounts::{CurrentAccount, TokenHash};
use crate::error::{ApiError, ApiResult, FieldErrorCode};
use crate::extract::Json;
use crate::places::require_city;
use crate::state::AppState;

const BRIEF_TIME_FORMAT: &str = "%H:%M";

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(
            get_notification_preferences,
            set_notification_preferences
        ))
        .routes(routes!(register_installation))
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NotificationPreferences {
    /// Moderators' notices and breaking stories.
    pub breaking: bool,
    /// The daily reminder, which the app schedules itself.
    daily_brief: bool,
    /// The reminder's time of day in IST.
    #[schema(pattern = "^([01][0-9]|2[0-3]):[0-5][0-9]$")]
    brief_time: String,
    /// Newly approved events.
    pub events: bool,
}

impl Default for NotificationPreferences {
    fn default() -> Self {
        Self {
            breaking: false,
            daily_brief: false,
            brief_time: "07:30".to_owned(),
            events: false,
        }
    }
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Installation {
    /// A random id that the app generates.
    push_token: Uuid,
    city: String,
    state: String,
}

pub async fn load_preferences(
    executor: impl PgExecutor<'_>,
    account_id: Uuid,
) -> sqlx::Result<NotificationPreferences> {
    sqlx::query_as!(
        NotificationPreferences,
        "SELECT breaking, daily_brief, brief_time, events FROM notification_preferences WHERE account_id = $1",
        account_id,
    )
    .fetch_optional(executor)
    .await
    .map(Option::unwrap_or_default)
}

/// Returns the account's notification preferences. Everything is off until the user opts in.
#[utoipa::path(get, path = "/me/notification-preferences", tag = "notifications",
    responses((status = OK, description = "The preferences", body = NotificationPreferences)))]
async fn get_notification_preferences(
    State(state): State<AppState>,
    account: CurrentAccount,
) -> ApiResult<Json<NotificationPreferences>> {
    Ok(Json(load_preferences(&state.pool, account.id).await?))
}

/// Replaces the account's notification preferences.
#[utoipa::path(put, path = "/me/notification-preferences", tag = "notifications", request_body = NotificationPreferences,
    responses((status = OK, description = "The stored preferences", body = NotificationPreferences)))]
async fn set_notification_preferences(
    State(state): State<AppState>,
    account: CurrentAccount,
    Json(mut preferences): Json<NotificationPreferences>,
) -> ApiResult<Json<NotificationPreferences>> {
    preferences.brief_time = NaiveTime::parse_from_str(&preferences.brief_time, BRIEF_TIME_FORMAT)
        .map_err(|_| ApiError::invalid_field("briefTime", FieldErrorCode::Invalid))?
        .format(BRIEF_TIME_FORMAT)
        .to_string();

    let mut transaction = state.pool.begin().await?;
    let previous = load_preferences(&mut *transaction, account.id).await?;
    if !previous.breaking && !previous.events {
        // The app did not poll while both were off. Opting in must not deliver that backlog.
        let cursor = get_latest_cursor(&mut *transaction).await?;
        sqlx::query!(
            "UPDATE installations SET start_cursor = $2
            WHERE session_token_hash IN (SELECT token_hash FROM sessions WHERE account_id = $1)",
            account.id,
            cursor,
        )
        .execute(&mut *transaction)
        .await?;
    }
    sqlx::query!(
        "INSERT INTO notification_preferences (account_id, breaking, daily_brief, brief_time, events)
        VALUES ($1, $2, $3, $4, $5)
        ON CONFLICT (account_id) DO UPDATE SET breaking = $2, daily_brief = $3, brief_time = $4, events = $5",
        account.id,
        preferences.breaking,
        preferences.daily_brief,
        preferences.brief_time,
        preferences.events,
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;
    Ok(Json(preferences))
}

/// Subscribes this session to a city's notifications from now on. Repeating it loses nothing.
#[utoipa::path(put, path = "/sessions/current/installation", tag = "notifications", request_body = Installation,
    responses((status = NO_CONTENT, description = "The installation is registered")))]
async fn register_installation(
    State(state): State<AppState>,
    _: CurrentAccount,
    token_hash: TokenHash,
    Json(installation): Json<Installation>,
) -> ApiResult<StatusCode> {
    let city = require_city(&installation.city, Some(&installation.state))?;
    let cursor = get_latest_cursor(&state.pool).await?;
    sqlx::query!(
        "INSERT INTO installations AS stored (session_token_hash, push_token, city, state, start_cursor)
        SELECT token_hash, $2, $3, $4, $5 FROM sessions WHERE token_hash = $1 FOR KEY SHARE
        ON CONFLICT (session_token_hash) DO UPDATE SET push_token = $2, city = $3, state = $4, start_cursor = $5
        WHERE (stored.push_token, stored.city, stored.state) <> ($2, $3, $4)",
        token_hash.as_bytes(),
        installation.push_token,
        city.name,
        city.state,
        cursor,
    )
    .execute(&state.pool)
    .await?;
    Ok(StatusCode::NO_CONTENT)
}
