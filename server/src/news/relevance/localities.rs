//! Looks up a city's urban localities by sound, since post offices have no Hindi names.

use std::collections::HashMap;
use std::ops::Range;
use std::sync::{LazyLock, OnceLock};

use super::label::Label;
use crate::places::{City, Gazetteer, Locality, LocalityKind};
use crate::text::TokenizedText;

/// The localities of a district lie within this distance of its city only if they are urban.
const URBAN_RADIUS_KM: f64 = 25.0;

/// The urban localities of one city.
#[derive(Default)]
pub struct LocalityIndex {
    /// The names of each locality.
    localities: Vec<Vec<Label>>,
    indexes_by_skeleton: HashMap<String, Vec<usize>>,
}

impl LocalityIndex {
    /// Returns the index of `city`, which is built on first use.
    pub fn get(city: &City) -> &'static Self {
        type CityKey = (&'static str, &'static str);
        static INDEXES: LazyLock<HashMap<CityKey, OnceLock<LocalityIndex>>> = LazyLock::new(|| {
            let cities = Gazetteer::get().cities().iter();
            cities
                .map(|city| ((city.name, city.state), OnceLock::new()))
                .collect()
        });
        INDEXES[&(city.name, city.state)].get_or_init(|| Self::build(city))
    }

    fn build(city: &City) -> Self {
        let mut index = Self::default();
        for locality in city
            .localities()
            .iter()
            .filter(|locality| is_urban(locality, city))
        {
            let mut labels: Vec<Label> = list_names(locality)
                .map(|name| Label::parse(&name, city))
                .collect();
            for label in &mut labels {
                if locality.name_hi.is_some() {
                    label.mark_transliterated();
                }
                let indexes = index
                    .indexes_by_skeleton
                    .entry(label.build_skeleton())
                    .or_default();
                indexes.push(index.localities.len());
            }
            index.localities.push(labels);
        }
        index
    }

    /// Returns every name of the most prominent locality that `label` names.
    pub fn find_names(&self, label: &Label) -> Option<&[Label]> {
        let indexes = self.indexes_by_skeleton.get(&label.build_skeleton())?;
        indexes
            .iter()
            .map(|&index| self.localities[index].as_slice())
            .find(|names| names.iter().any(|name| name.is_same_label(label)))
    }

    /// Whether the words in `span` name a locality.
    pub fn contains(&self, text: &TokenizedText, span: Range<usize>) -> bool {
        self.find_names(&Label::from_name(text, span)).is_some()
    }
}

fn is_urban(locality: &Locality, city: &City) -> bool {
    match locality.kind {
        LocalityKind::Neighbourhood => true,
        LocalityKind::Town | LocalityKind::PostOffice => {
            locality.point.distance_km(city.point) <= URBAN_RADIUS_KM
        }
        LocalityKind::Village => false,
    }
}

/// Only a curated neighbourhood's aliases are synonyms; a post office's are mere search terms.
fn list_names(locality: &Locality) -> impl Iterator<Item = String> {
    let is_curated = locality.kind == LocalityKind::Neighbourhood;
    let names = locality
        .names()
        .take(if is_curated { usize::MAX } else { 1 });
    // Hindi often joins a name into one word, which hides a loanword: जॉर्जटाउन.
    let joined_name = locality.name_hi.map(|name| name.replace(' ', ""));
    names.map(str::to_owned).chain(joined_name)
}
