//! Look-ups by name, PIN and point.

use std::collections::HashMap;
use std::sync::{LazyLock, OnceLock};

use super::records::{self, City, Place, State};
use super::spatial_index::SpatialIndex;
use crate::geo::Point;
use crate::text;

/// Cities load at once; localities and the indexes over them load on first use.
pub struct Gazetteer {
    states: Vec<State>,
    cities: Vec<City>,
    /// Indexes into `cities`, most populous first.
    city_indexes_by_name: HashMap<String, Vec<usize>>,
    state_indexes_by_name: HashMap<String, usize>,
    places_by_pin: OnceLock<HashMap<u32, Vec<Place>>>,
    places_by_point: OnceLock<SpatialIndex<Place>>,
    foreign_towns: SpatialIndex<()>,
}

impl Gazetteer {
    pub fn get() -> &'static Gazetteer {
        static GAZETTEER: LazyLock<Gazetteer> = LazyLock::new(Gazetteer::load);
        &GAZETTEER
    }

    fn load() -> Self {
        let states = records::parse_states();
        let cities = records::parse_cities(&states);
        let mut city_indexes_by_name: HashMap<_, Vec<_>> = HashMap::new();
        for (index, city) in cities.iter().enumerate() {
            for key in city.names().map(build_name_key) {
                city_indexes_by_name.entry(key).or_default().push(index);
            }
        }
        let state_indexes_by_name = states
            .iter()
            .enumerate()
            .flat_map(|(index, state)| state.names().map(move |name| (build_name_key(name), index)))
            .collect();
        Self {
            states,
            cities,
            city_indexes_by_name,
            state_indexes_by_name,
            places_by_pin: OnceLock::new(),
            places_by_point: OnceLock::new(),
            foreign_towns: SpatialIndex::new(records::parse_foreign_towns().map(|town| (town, ()))),
        }
    }

    pub fn states(&self) -> &[State] {
        &self.states
    }

    /// Every city, most populous first.
    pub fn cities(&self) -> &[City] {
        &self.cities
    }

    /// Every locality, grouped by city in the order of [`Self::cities`].
    pub fn places(&'static self) -> impl Iterator<Item = Place> {
        self.cities.iter().flat_map(City::places)
    }

    /// Finds a state by its name, Hindi name or abbreviation.
    pub fn resolve_state(&self, name: &str) -> Option<&State> {
        let index = self.state_indexes_by_name.get(&build_name_key(name))?;
        Some(&self.states[*index])
    }

    /// Finds a city by its current, old, Hindi or district name. When `state` is absent or blank,
    /// the most populous namesake is selected.
    pub fn resolve_city(&self, name: &str, state: Option<&str>) -> Option<&City> {
        let indexes = self.city_indexes_by_name.get(&build_name_key(name))?;
        let mut namesakes = indexes.iter().map(|&index| &self.cities[index]);
        match state.filter(|state| !state.trim().is_empty()) {
            Some(state) => {
                let state = self.resolve_state(state)?;
                namesakes.find(|city| city.state == state.name)
            }
            None => namesakes.next(),
        }
    }

    pub fn find_places_by_pin(&'static self, pin: u32) -> &'static [Place] {
        let places_by_pin = self.places_by_pin.get_or_init(|| {
            let mut groups: HashMap<_, Vec<_>> = HashMap::new();
            for place in self.places() {
                groups.entry(place.locality.pin).or_default().push(place);
            }
            groups
        });
        places_by_pin.get(&pin).map_or(&[], Vec::as_slice)
    }

    /// The precisely located place nearest to `point`, or `None` outside India.
    ///
    /// The gazetteer has no borders: a point counts as outside India when no place is within
    /// 22 km of it, or when a foreign town is nearer than any place.
    pub fn find_nearest_place(&'static self, point: Point) -> Option<Place> {
        let (distance_km, place) = self.get_spatial_index().find_nearest(point)?;
        let mut foreign_towns = self.foreign_towns.find_neighbours(point);
        let is_abroad = foreign_towns.any(|(town_distance_km, ())| town_distance_km < distance_km);
        (!is_abroad).then_some(place)
    }

    pub(super) fn get_spatial_index(&'static self) -> &'static SpatialIndex<Place> {
        self.places_by_point.get_or_init(|| {
            let places = self.places().filter(|place| place.locality.is_precise);
            SpatialIndex::new(places.map(|place| (place.locality.point, place)))
        })
    }
}

/// Identifies a name within one script, regardless of case, spacing and punctuation.
fn build_name_key(name: &str) -> String {
    text::normalize(name).replace(' ', "")
}

#[cfg(test)]
mod tests;
