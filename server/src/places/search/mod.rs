//! Place search. A query is read as one name and also as a neighbourhood beside a city name; the
//! matches of every reading are ranked together.

mod index;
mod name;
mod query;
#[cfg(test)]
mod tests;

use std::collections::HashSet;

use index::SearchIndex;
use name::{EXACT_SCORE, Name};
use query::Query;

use super::{City, Gazetteer, Locality, LocalityKind, Place};

const MAX_RESULT_COUNT: usize = 10;
const MAX_NAME_WORD_COUNT: usize = 3;
const MAX_CITIES_PER_READING: usize = 3;

/// Matches that trail the best one by more than this are left out as noise.
const MAX_SCORE_GAP: f64 = 0.18;
/// A match that the query's city, state or PIN confirms outranks one on the name alone.
const CONFIRMATION_BONUS: f64 = 0.15;
const PIN_ONLY_SCORE: f64 = 0.8;
/// Ranks a city after the good matches in it and before the doubtful ones.
const FALLBACK_CITY_SCORE: f64 = 0.82;
/// A lower score means that the city's name is unfinished or doubtful.
const MIN_RECOGNIZED_CITY_SCORE: f64 = 0.865;
/// Many neighbourhoods start like a city, so a city in front must be spelled in full.
const MIN_LEADING_CITY_SCORE: f64 = 0.95;
/// People name the metro for a place in its satellite towns: "Vashi Mumbai".
const SATELLITE_RADIUS_KM: f64 = 40.0;
const SATELLITE_FACTOR: f64 = 0.9;

/// A locality, or a whole city when `locality` is `None`.
#[derive(Clone, Copy, Debug)]
pub struct SearchResult {
    pub city: &'static City,
    pub locality: Option<&'static Locality>,
}

impl From<Place> for SearchResult {
    fn from(place: Place) -> Self {
        Self {
            city: place.city,
            locality: Some(place.locality),
        }
    }
}

impl From<&'static City> for SearchResult {
    fn from(city: &'static City) -> Self {
        Self {
            city,
            locality: None,
        }
    }
}

impl SearchResult {
    fn get_kind(&self) -> Option<LocalityKind> {
        self.locality.map(|locality| locality.kind)
    }
}

type Match = (f64, SearchResult);

/// Builds the search index, which otherwise delays the first search.
pub(super) fn warm_up() {
    SearchIndex::get();
}

/// Returns at most ten results, best first.
pub fn search(text: &str) -> Vec<SearchResult> {
    let query = Query::parse(text);
    let mut matches = match_words(&query.words);
    matches.extend(query.pin.into_iter().flat_map(match_pin));
    for (score, result) in &mut matches {
        *score += score_context(*result, &query);
    }
    matches.sort_by(|a, b| b.0.total_cmp(&a.0));
    let best_score = matches.first().map_or(0.0, |best| best.0);
    matches.retain(|(score, _)| best_score - score <= MAX_SCORE_GAP);
    take_distinct_results(matches)
}

fn take_distinct_results(sorted_matches: Vec<Match>) -> Vec<SearchResult> {
    let mut seen_names = HashSet::new();
    sorted_matches
        .into_iter()
        .map(|(_, result)| result)
        // A PIN in the query selects among the namesakes in one city, which look the same.
        .filter(|SearchResult { city, locality }| {
            seen_names.insert((
                locality.map(|locality| locality.name),
                city.name,
                city.state,
            ))
        })
        .take(MAX_RESULT_COUNT)
        .collect()
}

/// The part of a result's score that does not depend on its name.
fn score_context(result: SearchResult, query: &Query) -> f64 {
    let kind_bonus = match result.get_kind() {
        None => 0.16,
        Some(LocalityKind::Neighbourhood) => 0.09,
        Some(LocalityKind::Town) => 0.05,
        Some(LocalityKind::PostOffice) => 0.03,
        Some(LocalityKind::Village) => 0.0,
    };
    let population_bonus = 0.015 * (f64::from(result.city.population) / 10_000.0).log10();
    let is_in_state = query
        .state
        .is_some_and(|state| state.name == result.city.state);
    let is_in_pin = result
        .locality
        .is_some_and(|locality| Some(locality.pin) == query.pin);
    let confirmation_count = u8::from(is_in_state) + u8::from(is_in_pin);
    kind_bonus + population_bonus + CONFIRMATION_BONUS * f64::from(confirmation_count)
}

fn match_words(words: &[String]) -> Vec<Match> {
    if words.is_empty() {
        return Vec::new();
    }
    let mut matches: Vec<_> = match_whole_name(&Name::from_words(words)).collect();
    // "Greater Noida" and "Ajmer Road" are names of their own, not a name beside a city.
    if !matches.iter().any(is_exact_and_well_known) {
        matches.extend(match_state(words));
        matches.extend(match_neighbourhood_and_city(words));
    }
    if matches.is_empty() {
        matches.extend(match_leading_words(words));
    }
    matches
}

fn is_exact_and_well_known(&(score, result): &Match) -> bool {
    score >= EXACT_SCORE && matches!(result.get_kind(), None | Some(LocalityKind::Neighbourhood))
}

/// A state's name alone lists its cities.
fn match_state(words: &[String]) -> impl Iterator<Item = Match> {
    let gazetteer = Gazetteer::get();
    let state = gazetteer.resolve_state(&words.join(" "));
    let cities = gazetteer.cities().iter();
    cities
        .filter(move |city| state.is_some_and(|state| state.name == city.state))
        .map(|city| (EXACT_SCORE, city.into()))
}

/// Finds a well-known name that is followed by words the gazetteer lacks: "Saket Block J".
fn match_leading_words(words: &[String]) -> Vec<Match> {
    (1..words.len().min(MAX_NAME_WORD_COUNT + 1))
        .rev()
        .flat_map(|word_count| {
            match_whole_name(&Name::from_words(&words[..word_count]))
                .filter(is_exact_and_well_known)
                .collect::<Vec<_>>()
        })
        .collect()
}

fn match_pin(pin: u32) -> impl Iterator<Item = Match> {
    let places = Gazetteer::get().find_places_by_pin(pin);
    places.iter().map(|&place| (PIN_ONLY_SCORE, place.into()))
}

fn match_whole_name(name: &Name) -> impl Iterator<Item = Match> {
    let cities = match_cities(name).map(|(score, city)| (score, city.into()));
    let places = SearchIndex::get()
        .find_candidates(name)
        .filter_map(|entry| Some((name.score_match(&entry.name)?, entry.item.into())));
    cities.chain(places)
}

fn match_cities(name: &Name) -> impl Iterator<Item = (f64, &'static City)> {
    SearchIndex::get().cities.iter().filter_map(|entry| {
        let score = name.score_prefix(&entry.name);
        Some((
            score.or_else(|| name.score_respelling(&entry.name))?,
            entry.item,
        ))
    })
}

/// Tries the last words and the first words as the city.
fn match_neighbourhood_and_city(words: &[String]) -> Vec<Match> {
    let mut matches = Vec::new();
    for city_word_count in 1..words.len().min(MAX_NAME_WORD_COUNT + 1) {
        let (leading_words, trailing_city) = words.split_at(words.len() - city_word_count);
        let (leading_city, trailing_words) = words.split_at(city_word_count);
        let readings = [
            (leading_words, select_cities(trailing_city, 0.0)),
            (
                trailing_words,
                select_cities(leading_city, MIN_LEADING_CITY_SCORE),
            ),
        ];
        for (neighbourhood_words, cities) in readings {
            let neighbourhood = Name::from_words(neighbourhood_words);
            for (city_score, city) in cities {
                matches.extend(match_in_city(&neighbourhood, city, city_score));
            }
        }
    }
    matches
}

fn select_cities(words: &[String], min_score: f64) -> Vec<(f64, &'static City)> {
    let mut cities: Vec<_> = match_cities(&Name::from_words(words)).collect();
    cities.sort_by(|a, b| b.0.total_cmp(&a.0));
    // Once a city matches exactly, its look-alikes are noise.
    let is_exact = cities
        .first()
        .is_some_and(|&(score, _)| score >= EXACT_SCORE);
    cities.retain(|&(score, _)| score >= if is_exact { EXACT_SCORE } else { min_score });
    cities.dedup_by_key(|&mut (_, city)| city);
    cities.truncate(MAX_CITIES_PER_READING);
    cities
}

/// Matches `name` in `city`. A recognized city adds itself, for a name that the gazetteer lacks,
/// and the matches in its satellite towns.
fn match_in_city(name: &Name, city: &'static City, city_score: f64) -> Vec<Match> {
    let match_entries = |city, least_kind: LocalityKind, factor: f64| {
        let entries = SearchIndex::get().get_city_entries(city).iter();
        entries
            .take_while(move |entry| entry.item.locality.kind <= least_kind)
            .filter_map(move |entry| {
                let score = name.score_match(&entry.name)? * city_score * factor;
                Some((score + CONFIRMATION_BONUS, entry.item.into()))
            })
    };
    let mut matches: Vec<_> = match_entries(city, LocalityKind::Village, 1.0).collect();
    if city_score >= MIN_RECOGNIZED_CITY_SCORE {
        matches.push((FALLBACK_CITY_SCORE * city_score, city.into()));
        for satellite in find_satellites(city) {
            matches.extend(match_entries(
                satellite,
                LocalityKind::PostOffice,
                SATELLITE_FACTOR,
            ));
        }
    }
    matches
}

fn find_satellites(city: &City) -> impl Iterator<Item = &'static City> {
    Gazetteer::get().cities().iter().filter(move |other| {
        other.population < city.population
            && other.point.distance_km(city.point) <= SATELLITE_RADIUS_KM
    })
}
