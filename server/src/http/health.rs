//! The readiness check for load balancers.

use axum::extract::State;
use serde::Serialize;
use sqlx::Connection;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::error::ApiResult;
use crate::extract::Json;
use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_health))
}

#[derive(Serialize, ToSchema)]
struct Health {
    status: &'static str,
}

/// Succeeds when the database answers. Not rate limited, so that a probe is never refused.
#[utoipa::path(get, path = "/health", tag = "operations", security(()),
    responses((status = OK, description = "The server is ready", body = Health)))]
async fn get_health(State(state): State<AppState>) -> ApiResult<Json<Health>> {
    state.pool.acquire().await?.ping().await?;
    Ok(Json(Health { status: "ok" }))
}
