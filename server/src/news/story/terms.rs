//! Reduces a title or a summary to terms. The vocabulary is in `data/news/story-words.txt`.

use std::hash::{BuildHasher, BuildHasherDefault, DefaultHasher};
use std::sync::LazyLock;

use crate::news::relevance::{find_known_places, is_venue};
use crate::places::{City, Gazetteer};
use crate::text::{AnalyzedText, PhraseIndex, TokenizedText, normalize, parse_word_list};

const STORY_WORDS: &str = include_str!("../../../data/news/story-words.txt");

/// Inflections, longest first in each language.
const SUFFIXES: [&str; 13] = [
    "ing",
    "ed",
    "es",
    "s",
    "e",
    "ियों",
    "ियां",
    "ों",
    "ें",
    "ा",
    "े",
    "ी",
    "ि",
];
const MIN_STEM_LENGTH: usize = 3;

/// The hash of a stem or a concept.
pub type TermId = u64;

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum TermKind {
    Common,
    Event,
    Person,
    Occupation,
    Vehicle,
    Thing,
    Number,
    /// A word that the vocabulary lacks.
    Rare,
    /// A known place, or a rare word that names where the event happened.
    Location,
}

#[derive(Debug, Clone, Copy)]
pub struct Term {
    pub id: TermId,
    pub kind: TermKind,
}

/// Maps a phrase to its term, or to `None` for a stop word.
static VOCABULARY: LazyLock<PhraseIndex<Option<Term>>> = LazyLock::new(|| {
    let mut index = PhraseIndex::default();
    for (key, phrases) in parse_word_list(STORY_WORDS) {
        for &phrase in &phrases {
            let concept = |kind| Some(Term::new(phrases[0], kind));
            let term = match key {
                "stop" => None,
                "common" => Some(Term::new(
                    strip_suffix(&normalize(phrase)),
                    TermKind::Common,
                )),
                "event" => concept(TermKind::Event),
                "person" => concept(TermKind::Person),
                "occupation" => concept(TermKind::Occupation),
                "vehicle" => concept(TermKind::Vehicle),
                "thing" => concept(TermKind::Thing),
                "synonyms" => concept(TermKind::Rare),
                _ if key.parse::<u32>().is_ok() => Some(Term::new(key, TermKind::Number)),
                _ => panic!("unknown class in story-words.txt: {key}"),
            };
            index.insert(phrase, term);
        }
    }
    index
});

impl Term {
    fn new(stem: &str, kind: TermKind) -> Self {
        Self {
            id: BuildHasherDefault::<DefaultHasher>::default().hash_one(stem),
            kind,
        }
    }
}

/// Returns the distinct terms of `text`, without `city` and its state, which all reports share.
pub fn extract_terms(text: &TokenizedText, context: &AnalyzedText, city: &City) -> Vec<Term> {
    let mut places = find_known_places(text, context).peekable();
    let mut terms: Vec<Term> = Vec::new();
    let mut index = 0;
    while index < text.len() {
        let (term, end) = if let Some(span) = places.next_if(|span| span.start <= index) {
            (
                build_place_term(text.get_span(span.clone()), city),
                span.end.max(index),
            )
        } else if let Some(found) = VOCABULARY.find_at(text, index) {
            (found.values[0], found.span.end)
        } else {
            (Some(build_word_term(text, index)), index + 1)
        };
        terms.extend(term.filter(|term| terms.iter().all(|other| other.id != term.id)));
        index = end;
    }
    terms
}

fn build_place_term(name: &str, city: &City) -> Option<Term> {
    let gazetteer = Gazetteer::get();
    let is_shared = gazetteer.resolve_city(name, Some(city.state)) == Some(city)
        || gazetteer
            .resolve_state(name)
            .is_some_and(|state| state.name == city.state);
    (!is_shared).then(|| Term::new(strip_suffix(name), TermKind::Location))
}

fn build_word_term(text: &TokenizedText, index: usize) -> Term {
    let word = text.get_word(index);
    if text.is_number(index) {
        Term::new(word, TermKind::Number)
    } else if is_venue(text, &(index..index + 1)) {
        Term::new(strip_suffix(word), TermKind::Location)
    } else {
        Term::new(strip_suffix(word), TermKind::Rare)
    }
}

fn strip_suffix(word: &str) -> &str {
    SUFFIXES
        .iter()
        .filter_map(|suffix| word.strip_suffix(suffix))
        .find(|stem| stem.chars().count() >= MIN_STEM_LENGTH)
        .unwrap_or(word)
}
