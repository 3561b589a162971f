//! The bundled gazetteer of India: cities, their localities, search and reverse geocoding.

mod gazetteer;
mod label;
mod nearby;
mod records;
mod routes;
mod search;
mod spatial_index;

pub use gazetteer::Gazetteer;
pub use records::{City, Locality, LocalityKind, Place, State};
pub use routes::build_router;
pub use search::{SearchResult, search};

use crate::error::{ApiError, ApiResult, FieldErrorCode};

/// Resolves the `city` and `state` fields of a request.
pub fn require_city(name: &str, state: Option<&str>) -> ApiResult<&'static City> {
    Gazetteer::get()
        .resolve_city(name, state)
        .ok_or_else(|| ApiError::invalid_field("city", FieldErrorCode::UnknownCity))
}

/// Builds the indexes that would otherwise delay the first search and reverse geocoding request.
pub fn warm_up() {
    Gazetteer::get().get_spatial_index();
    search::warm_up();
}
