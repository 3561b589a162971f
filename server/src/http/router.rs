//! Combines the routes of all features.

use axum::Router;
use axum::extract::DefaultBodyLimit;
use axum::http::StatusCode;
use axum::response::IntoResponse;
use tower::ServiceBuilder;
use tower_http::catch_panic::CatchPanicLayer;
use tower_http::compression::CompressionLayer;
use utoipa_axum::router::OpenApiRouter;

use super::middleware::handle_request;
use crate::error::{ApiError, ErrorCode};
use crate::state::AppState;

/// The default for every route. An upload route sets its own `DefaultBodyLimit`.
const MAX_BODY_BYTES: usize = 64 * 1024;

pub(super) fn collect_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .merge(super::health::build_router())
        .merge(crate::accounts::build_router())
        .merge(crate::deletion::build_router())
        .merge(crate::places::build_router())
        .merge(crate::posts::build_router())
        .merge(crate::moderation::build_router())
        .merge(crate::directory::build_router())
        .merge(crate::news::build_router())
        .merge(crate::brief::build_router())
        .merge(crate::legal::build_router())
        .merge(crate::notifications::build_router())
}

pub fn build_router(state: AppState) -> Router {
    // One `layer` call, because axum boxes the service once per call.
    let middleware = ServiceBuilder::new()
        .layer(CompressionLayer::new())
        .layer(axum::middleware::from_fn(handle_request))
        .layer(CatchPanicLayer::custom(|_| {
            ApiError::internal(anyhow::anyhow!("the handler panicked")).into_response()
        }))
        .layer(DefaultBodyLimit::max(MAX_BODY_BYTES));

    Router::from(collect_routes())
        .fallback(async || ApiError::not_found("route"))
        .method_not_allowed_fallback(async || {
            ApiError::new(
                StatusCode::METHOD_NOT_ALLOWED,
                ErrorCode::MethodNotAllowed,
                "the route does not support this method",
            )
        })
        .layer(middleware)
        .with_state(state)
}
