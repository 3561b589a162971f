//! Extractors that state in a handler's signature who may call it.

use axum::extract::FromRequestParts;
use axum::http::header;
use axum::http::request::Parts;
use uuid::Uuid;

use super::Role;
use super::sessions::TokenHash;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

/// The signed-in account. Extracting it also applies the account's rate limit.
#[derive(Debug, Clone, Copy)]
pub struct CurrentAccount {
    pub id: Uuid,
    pub role: Role,
}

impl FromRequestParts<AppState> for CurrentAccount {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let token_hash = TokenHash::from_request_parts(parts, state).await?;
        let account = state
            .sessions
            .find_account(token_hash, state.clock.now())
            .await?
            .ok_or_else(ApiError::unauthorized)?;
        state.rate_limits.check_account(account.id)?;
        Ok(account)
    }
}

/// A signed-in account with the moderator role. Any other account gets 403.
#[derive(Debug, Clone, Copy)]
pub struct Moderator {
    pub id: Uuid,
}

impl FromRequestParts<AppState> for Moderator {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let account = CurrentAccount::from_request_parts(parts, state).await?;
        match account.role {
            Role::Moderator => Ok(Self { id: account.id }),
            Role::Resident => Err(ApiError::forbidden("the route requires the moderator role")),
        }
    }
}

impl FromRequestParts<AppState> for TokenHash {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, _: &AppState) -> ApiResult<Self> {
        parts
            .headers
            .get(header::AUTHORIZATION)
            .and_then(|value| value.to_str().ok()?.split_once(' '))
            .filter(|(scheme, _)| scheme.eq_ignore_ascii_case("bearer"))
            .map(|(_, token)| Self::new(token))
            .ok_or_else(ApiError::unauthorized)
    }
}
