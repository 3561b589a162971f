//! Routes for the businesses that an account has blocked from its lists.

use axum::extract::State;
use axum::http::StatusCode;
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::accounts::CurrentAccount;
use crate::error::{ApiError, ApiResult};
use crate::extract::{Json, Path};
use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_blocked_businesses))
        .routes(routes!(block_business, unblock_business))
}

#[derive(Serialize, ToSchema)]
struct BlockedBusiness {
    id: Uuid,
    name: String,
}

/// Lists the businesses that the caller has blocked.
#[utoipa::path(get, path = "/blocked-businesses", tag = "posts",
    responses((status = OK, description = "The businesses, by name", body = Vec<BlockedBusiness>)))]
async fn list_blocked_businesses(
    State(state): State<AppState>,
    account: CurrentAccount,
) -> ApiResult<Json<Vec<BlockedBusiness>>> {
    let businesses = sqlx::query_as!(
        BlockedBusiness,
        "SELECT id, name FROM businesses JOIN blocked_businesses ON business_id = id
        WHERE account_id = $1 ORDER BY name, id",
        account.id,
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(businesses))
}

/// Removes a business's posts from the caller's lists.
#[utoipa::path(put, path = "/blocked-businesses/{id}", tag = "posts", params(("id" = Uuid, Path)),
    responses((status = NO_CONTENT, description = "The business is blocked")))]
async fn block_business(
    State(state): State<AppState>,
    account: CurrentAccount,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    sqlx::query!(
        "WITH business AS (SELECT id FROM businesses WHERE id = $2 FOR KEY SHARE),
        block AS (
            INSERT INTO blocked_businesses (account_id, business_id) SELECT $1, id FROM business
            ON CONFLICT DO NOTHING
        )
        SELECT id FROM business",
        account.id,
        id,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(|| ApiError::not_found("business"))?;
    Ok(StatusCode::NO_CONTENT)
}

/// Returns a business's posts to the caller's lists.
#[utoipa::path(delete, path = "/blocked-businesses/{id}", tag = "posts", params(("id" = Uuid, Path)),
    responses((status = NO_CONTENT, description = "The business is not blocked")))]
async fn unblock_business(
    State(state): State<AppState>,
    account: CurrentAccount,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    sqlx::query!(
        "DELETE FROM blocked_businesses WHERE account_id = $1 AND business_id = $2",
        account.id,
        id
    )
    .execute(&state.pool)
    .await?;
    Ok(StatusCode::NO_CONTENT)
}
