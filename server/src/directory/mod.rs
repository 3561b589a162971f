//! The emergency directory: each city's entries, their import and editing, and personal contacts.

mod city;
mod contacts;
mod editor;
mod entry;
mod import;

use utoipa_axum::router::OpenApiRouter;

pub use self::city::DirectoryCache;
pub use self::import::{ImportArgs, import_directory};
use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .merge(city::build_router())
        .merge(contacts::build_router())
        .merge(editor::build_router())
}
