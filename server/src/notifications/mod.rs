//! Notifications without a push vendor: writers append to an outbox, and the app reads it by cursor.

mod breaking;
mod delivery;
mod events;
mod notices;
mod outbox;
mod subscriptions;

use utoipa_axum::router::OpenApiRouter;

pub use self::breaking::queue_breaking_stories;
pub use self::events::queue_event;
pub use self::outbox::delete_old_notifications;
use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .merge(subscriptions::build_router())
        .merge(delivery::build_router())
        .merge(notices::build_router())
}
