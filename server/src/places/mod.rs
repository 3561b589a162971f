//! The bundled gazetteer of India: cities, their localities, search and reverse geocoding.

mod gazetteer;
mod records;
mod spatial_index;

pub use gazetteer::Gazetteer;
pub use records::{City, Locality, LocalityKind, Place, State};
