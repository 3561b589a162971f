//! The deletion request and its immediate effects.

use axum::extract::State;
use axum::http::StatusCode;
use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::accounts::CurrentAccount;
use crate::error::{ApiError, ApiResult};
use crate::extract::Json;
use crate::posts;
use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(delete_me))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct DeletionRequest {
    deletion_requested_at: DateTime<Utc>,
}

/// Deletes the signed-in account. Every session ends at once; a job then purges the data.
#[utoipa::path(delete, path = "/me", tag = "accounts",
    responses((status = ACCEPTED, description = "The deletion is recorded", body = DeletionRequest)))]
async fn delete_me(
    State(state): State<AppState>,
    account: CurrentAccount,
) -> ApiResult<(StatusCode, Json<DeletionRequest>)> {
    let deletion_requested_at = request_deletion(&state, account.id).await?;
    Ok((
        StatusCode::ACCEPTED,
        Json(DeletionRequest {
            deletion_requested_at,
        }),
    ))
}

/// Marks the account for the purge, ends its sessions and with them its notifications, and
/// unpublishes its content. Returns the time of the first such request.
pub async fn request_deletion(state: &AppState, account_id: Uuid) -> ApiResult<DateTime<Utc>> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let requested_at = sqlx::query_scalar!(
        r#"UPDATE accounts SET deletion_requested_at = coalesce(deletion_requested_at, $2) WHERE id = $1
        RETURNING deletion_requested_at AS "requested_at!""#,
        account_id,
        now,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(ApiError::unauthorized)?;

    sqlx::query!("DELETE FROM sessions WHERE account_id = $1", account_id)
        .execute(&mut *transaction)
        .await?;
    posts::unpublish_account_content(&mut transaction, account_id).await?;
    transaction.commit().await?;

    state.sessions.invalidate_cache();
    Ok(requested_at)
}
