//! Businesses, and the offers and events that they publish.

mod blocks;
mod businesses;
mod content;
mod detail;
mod editing;
mod images;
mod maintenance;
mod nearby;
mod records;
mod responses;
mod status;

use utoipa_axum::router::OpenApiRouter;

pub use self::content::PostKind;
pub use self::images::{ImageConfig, ImageStore, remove_abandoned_images};
pub use self::maintenance::{
    expire_posts, fold_views, purge_account_content, unpublish_account_content,
};
pub use self::records::{LiveEvent, PostRecord, load_live_events, load_posts, lock_post};
pub use self::responses::ManagedPost;
pub use self::status::{PostAction, PostStatus};
use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .merge(blocks::build_router())
        .merge(businesses::build_router())
        .merge(detail::build_router())
        .merge(editing::build_router())
        .merge(images::build_router())
        .merge(nearby::build_router())
}
