//! Every name of every place, arranged for look-ups across India and within one city.

use std::collections::HashMap;
use std::ops::Range;
use std::sync::LazyLock;

use super::name::Name;
use crate::places::{City, Gazetteer, LocalityKind, Place};

/// One of the names of a city or a place.
pub(super) struct Entry<Item> {
    pub name: Name,
    pub item: Item,
}

pub(super) struct SearchIndex {
    pub cities: Vec<Entry<&'static City>>,
    /// Grouped by city.
    places: Vec<Entry<Place>>,
    ranges_by_city: HashMap<(&'static str, &'static str), Range<usize>>,
    /// The remaining fields hold indexes into `places`.
    sorted_by_key: Vec<usize>,
    sorted_by_phonetic_key: Vec<usize>,
    prominent: Vec<usize>,
}

impl SearchIndex {
    pub fn get() -> &'static SearchIndex {
        static INDEX: LazyLock<SearchIndex> = LazyLock::new(SearchIndex::build);
        &INDEX
    }

    fn build() -> Self {
        let mut cities = Vec::new();
        let name_count = Gazetteer::get()
            .places()
            .flat_map(|place| place.locality.names())
            .count();
        let mut places = Vec::with_capacity(name_count);
        let mut ranges_by_city = HashMap::new();
        for city in Gazetteer::get().cities() {
            cities.extend(build_entries(city.names(), city));
            let start = places.len();
            for place in city.places() {
                if place.locality.name != city.name {
                    places.extend(build_entries(place.locality.names(), place));
                }
            }
            ranges_by_city.insert((city.name, city.state), start..places.len());
        }

        let mut sorted_by_key: Vec<_> = (0..places.len()).collect();
        sorted_by_key.sort_unstable_by_key(|&index| (places[index].name.key(), index));
        let mut sorted_by_phonetic_key: Vec<_> = (0..places.len()).collect();
        sorted_by_phonetic_key.sort_by_cached_key(|&index| places[index].name.build_phonetic_key());
        let prominent = (0..places.len())
            .filter(|&index| places[index].item.locality.kind <= LocalityKind::Town)
            .collect();
        Self {
            cities,
            places,
            ranges_by_city,
            sorted_by_key,
            sorted_by_phonetic_key,
            prominent,
        }
    }

    /// The entries of `city`, most prominent kind first.
    pub fn get_city_entries(&self, city: &City) -> &[Entry<Place>] {
        &self.places[self.ranges_by_city[&(city.name, city.state)].clone()]
    }

    /// The entries anywhere in India that start with `query` or sound like it, and the
    /// neighbourhoods and towns that are one typo away. An entry may occur more than once.
    pub fn find_candidates(&self, query: &Name) -> impl Iterator<Item = &Entry<Place>> {
        let get_key = |index: usize| self.places[index].name.key();
        let start = self
            .sorted_by_key
            .partition_point(|&index| get_key(index) < query.key());
        let continuations = self.sorted_by_key[start..]
            .iter()
            .take_while(move |&&index| get_key(index).starts_with(query.key()));

        let build_key = |index: usize| self.places[index].name.build_phonetic_key();
        let phonetic_key = query.build_phonetic_key();
        let sorted = &self.sorted_by_phonetic_key;
        let start = sorted.partition_point(|&index| build_key(index) < phonetic_key);
        let end = sorted.partition_point(|&index| build_key(index) <= phonetic_key);
        let homophones = &sorted[start..end];

        let typos = self
            .prominent
            .iter()
            .filter(|&&index| query.is_typo_of(&self.places[index].name));

        continuations
            .chain(homophones)
            .chain(typos)
            .map(|&index| &self.places[index])
    }
}

fn build_entries<Item: Copy>(
    names: impl Iterator<Item = &'static str>,
    item: Item,
) -> impl Iterator<Item = Entry<Item>> {
    names.map(move |name| Entry {
        name: Name::parse(name),
        item,
    })
}
