//! Routes for signing in and out, and for the signed-in user.

use axum::extract::State;
use axum::http::StatusCode;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::CurrentAccount;
use super::sessions::TokenHash;
use super::users::{self, User};
use crate::error::{ApiError, ApiResult};
use crate::extract::Json;
use crate::language::Language;
use crate::rate_limit::AnonymousClient;
use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(create_session))
        .routes(routes!(delete_session))
        .routes(routes!(get_me, update_me))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SessionRequest {
    /// A Google ID token.
    id_token: String,
}

#[derive(Serialize, ToSchema)]
struct Session {
    /// The bearer token for all other routes.
    token: String,
    user: User,
}

#[derive(Deserialize, ToSchema)]
struct UserUpdate {
    language: Language,
}

/// Signs in with a Google ID token. The first sign-in creates the account.
#[utoipa::path(post, path = "/sessions", tag = "accounts", security(()), request_body = SessionRequest,
    responses(
        (status = OK, description = "The new session", body = Session),
        (status = UNAUTHORIZED, description = "The ID token is invalid"),
    ))]
async fn create_session(
    State(state): State<AppState>,
    _: AnonymousClient,
    Json(request): Json<SessionRequest>,
) -> ApiResult<Json<Session>> {
    let now = state.clock.now();
    let identity = state
        .google_verifier
        .verify_id_token(&request.id_token, now)
        .await?;
    let account_id = users::upsert_account(&state.pool, &identity, now).await?;
    Ok(Json(Session {
        token: state.sessions.create_session(account_id, now).await?,
        user: load_user(&state, account_id).await?,
    }))
}

/// Signs out: revokes the bearer token of this request.
#[utoipa::path(delete, path = "/sessions/current", tag = "accounts",
    responses((status = NO_CONTENT, description = "The token is revoked")))]
async fn delete_session(
    State(state): State<AppState>,
    _: CurrentAccount,
    token_hash: TokenHash,
) -> ApiResult<StatusCode> {
    state.sessions.revoke_session(token_hash).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Returns the signed-in user.
#[utoipa::path(get, path = "/me", tag = "accounts",
    responses((status = OK, description = "The user", body = User)))]
async fn get_me(State(state): State<AppState>, account: CurrentAccount) -> ApiResult<Json<User>> {
    load_user(&state, account.id).await.map(Json)
}

/// Changes the signed-in user's language.
#[utoipa::path(patch, path = "/me", tag = "accounts", request_body = UserUpdate,
    responses((status = OK, description = "The updated user", body = User)))]
async fn update_me(
    State(state): State<AppState>,
    account: CurrentAccount,
    Json(update): Json<UserUpdate>,
) -> ApiResult<Json<User>> {
    users::set_language(&state.pool, account.id, update.language).await?;
    load_user(&state, account.id).await.map(Json)
}

/// Fails with 401 when another replica deleted the account while its session was still cached here.
async fn load_user(state: &AppState, account_id: Uuid) -> ApiResult<User> {
    users::find_user(&state.pool, account_id)
        .await?
        .ok_or_else(ApiError::unauthorized)
}
