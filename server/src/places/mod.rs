//! The bundled gazetteer of India: cities, their localities, search and reverse geocoding.

mod gazetteer;
mod nearby;
mod records;
mod routes;
mod search;
mod spatial_index;

pub use gazetteer::Gazetteer;
pub use records::{City, Locality, LocalityKind, Place, State};
pub use routes::build_router;
pub use search::{SearchResult, search};

/// Builds the indexes that would otherwise delay the first search and reverse geocoding request.
pub fn warm_up() {
    Gazetteer::get().get_spatial_index();
    search::warm_up();
}
