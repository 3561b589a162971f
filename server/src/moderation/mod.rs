//! Residents' reports, the review queues and moderators' decisions.

mod decisions;
mod queues;
mod reports;

use utoipa_axum::router::OpenApiRouter;

use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .merge(decisions::build_router())
        .merge(queues::build_router())
        .merge(reports::build_router())
}
