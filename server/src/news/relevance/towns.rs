//! Recognizes the small towns of other districts, whose stories a large city's feed also carries.

use std::collections::HashMap;
use std::sync::LazyLock;

use super::localities::LocalityIndex;
use super::mentions::is_venue;
use crate::places::{City, Gazetteer, LocalityKind, Place};
use crate::text::{TokenizedText, normalize};

/// A nearer town may be a suburb, whatever its district.
const MIN_DISTANCE_KM: f64 = 50.0;
/// A shorter name is often also a word, a person or an unlisted neighbourhood.
const MIN_NAME_LENGTH: usize = 7;

static TOWNS_BY_NAME: LazyLock<HashMap<String, Vec<Place>>> = LazyLock::new(|| {
    let mut towns: HashMap<_, Vec<_>> = HashMap::new();
    for place in Gazetteer::get().places() {
        let name = place.locality.name;
        // Every city has unlisted neighbourhoods that end in "nagar".
        if place.locality.kind == LocalityKind::Town
            && name.len() >= MIN_NAME_LENGTH
            && !name.ends_with("nagar")
        {
            towns.entry(normalize(name)).or_default().push(place);
        }
    }
    towns
});

/// Returns the district seat of a distant town in the state of `home` where `text` is set.
pub fn find_distant_town_seat(text: &TokenizedText, home: &City) -> Option<&'static City> {
    (0..text.len()).find_map(|index| {
        let span = index..index + 1;
        let starts_longer_name = text.is_capitalized(index + 1);
        if !text.is_capitalized(index) || starts_longer_name || !is_venue(text, &span) {
            return None;
        }
        let [town] = TOWNS_BY_NAME.get(text.get_word(index))?.as_slice() else {
            return None;
        };
        let is_distant = town.city != home
            && town.city.state == home.state
            && town.locality.point.distance_km(home.point) >= MIN_DISTANCE_KM;
        (is_distant && !LocalityIndex::get(home).contains(text, span)).then_some(town.city)
    })
}
