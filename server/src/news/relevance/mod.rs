//! Decides where a story happens: its cities at ingest, and a neighbourhood at query time.
//!
//! The rules are summarized in `docs/accuracy.md`; their vocabulary is in `data/news`.

mod cities;
mod desk;
mod evidence;
mod label;
mod lexicon;
mod localities;
mod mentions;
mod neighbourhood;
mod prepared;
mod towns;

pub use cities::{Origin, find_cities};
pub use mentions::{find_known_places, is_venue};
pub use neighbourhood::NeighbourhoodMatcher;
pub use prepared::PreparedHeadline;

/// Builds the lazy lookup tables, so that the first request does not wait for them.
pub fn warm_up() {
    lexicon::Lexicon::get();
}

#[cfg(test)]
mod tests;
