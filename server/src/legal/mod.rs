//! What the app stores require in public: the privacy policy, a deletion page and the operator's contact.

mod deletion_page;
mod operator;
mod page;
mod privacy_page;

use axum::routing::get;
use utoipa_axum::router::OpenApiRouter;

pub use self::operator::Operator;
use crate::state::AppState;

/// The HTML pages are for browsers, so they are not part of the OpenAPI document.
pub fn build_router() -> OpenApiRouter<AppState> {
    operator::build_router()
        .route("/privacy", get(privacy_page::show_policy))
        .route(
            "/delete-account",
            get(deletion_page::show_form).post(deletion_page::submit_form),
        )
}
