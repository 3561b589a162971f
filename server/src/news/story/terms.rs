//! Reduces a title or a summary to terms. The vocabulary is in `data/news/story-words.txt`.

use std::collections::HashMap;
use std::hash::{BuildHasher, BuildHasherDefault, DefaultHasher};
use std::ops::Range;
use std::sync::LazyLock;

use crate::news::relevance::{find_known_places, is_venue};
use crate::news::topic::{Topic, classify_topic};
use crate::places::{City, Gazetteer};
use crate::text::{
    AnalyzedText, LetterCase, PhraseIndex, Separator, TokenizedText, is_devanagari, normalize,
    parse_initials, parse_word_list,
};

const STORY_WORDS: &str = include_str!("../../../data/news/story-words.txt");

/// Inflections, longest first in each language.
const SUFFIXES: [&str; 16] = [
    "ing",
    "ed",
    "es",
    "s",
    "e",
    "ियों",
    "ियां",
    "िया",
    "िए",
    "ों",
    "ें",
    "ीं",
    "ा",
    "े",
    "ी",
    "ि",
];
/// Further inflections of Hindi verbs, longest first. Nouns end in them too, so only events lose them.
const VERB_SUFFIXES: [&str; 11] = [
    "ेंगे",
    "ेंगी",
    "ाकर",
    "ेगा",
    "ेगी",
    "ाया",
    "ाने",
    "ाई",
    "ाए",
    "ने",
    "कर",
];
/// A Hindi word before one of these is a participant, although the grammar also allows a place.
const PARTICIPANT_MARKERS: [&str; 3] = ["ने", "समेत", "सहित"];
const SECTOR_WORDS: [&str; 2] = ["sector", "सेक्टर"];
const MIN_STEM_LENGTH: usize = 3;
/// A shorter English stem is shared by unrelated words: "fire", "FIR".
const MIN_ENGLISH_EVENT_STEM_LENGTH: usize = 4;
/// Counts that many unrelated reports share.
const SMALL_NUMBERS: [&str; 3] = ["1", "2", "3"];

/// The hash of a stem or a concept.
pub type TermId = u64;

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum TermKind {
    Common,
    /// A word that many events share, such as an outcome: killed, arrested.
    Generic,
    /// A kind of place: bridge, hospital.
    Site,
    /// A kind of building that reports describe rather than name: godown, shop.
    Premises,
    /// A unit of duration, age or size: hours, storey.
    Unit,
    /// An accident or a crime, which can happen twice in one place on one day.
    Incident,
    /// Anything else that happens: a protest, a closure.
    Event,
    Person,
    Occupation,
    Vehicle,
    Thing,
    Number,
    /// One of `SMALL_NUMBERS`.
    SmallNumber,
    /// A word that the vocabulary lacks.
    Rare,
    /// A city, state, well-known neighbourhood or numbered sector.
    KnownPlace,
    /// A rare word that seems to name where the event happened.
    Location,
}

#[derive(Debug, Clone, Copy)]
pub struct Term {
    pub id: TermId,
    pub kind: TermKind,
}

/// Maps a phrase to each of its terms, or to `None` for a stop word.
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
                "generic" => concept(TermKind::Generic),
                "site" => concept(TermKind::Site),
                "premises" => concept(TermKind::Premises),
                "unit" => concept(TermKind::Unit),
                "incident" => concept(TermKind::Incident),
                "event" => concept(TermKind::Event),
                "person" => concept(TermKind::Person),
                "occupation" => concept(TermKind::Occupation),
                "vehicle" => concept(TermKind::Vehicle),
                "thing" => concept(TermKind::Thing),
                "synonyms" => concept(TermKind::Rare),
                _ if key.parse::<u32>().is_ok() => Some(build_number_term(key)),
                _ => panic!("unknown class in story-words.txt: {key}"),
            };
            index.insert(phrase, term);
        }
    }
    index
});

/// The events and incidents by the stems of their words, so that the vocabulary need not list every
/// verb form.
static EVENTS_BY_STEM: LazyLock<HashMap<String, Term>> = LazyLock::new(|| {
    let mut events = HashMap::new();
    for (key, phrases) in parse_word_list(STORY_WORDS) {
        let kind = match key {
            "incident" => TermKind::Incident,
            "event" => TermKind::Event,
            _ => continue,
        };
        for phrase in &phrases {
            let stem = strip_verb_suffix(&normalize(phrase)).to_owned();
            if is_devanagari(&stem) || stem.len() >= MIN_ENGLISH_EVENT_STEM_LENGTH {
                events.entry(stem).or_insert(Term::new(phrases[0], kind));
            }
        }
    }
    events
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
        let (found_terms, end) = if let Some(span) = places.next_if(|span| span.start <= index) {
            let term = build_place_term(text.get_span(span.clone()), city);
            (vec![term], span.end.max(index))
        } else if is_thousands_group(text, index) {
            (Vec::new(), index + 1)
        } else if let Some(found) = VOCABULARY.find_at(text, index) {
            (found.values.to_vec(), found.span.end)
        } else {
            (vec![Some(build_word_term(text, index))], index + 1)
        };
        for term in found_terms.into_iter().flatten() {
            if terms.iter().all(|other| other.id != term.id) {
                terms.push(refine_term(term, text, index..end));
            }
        }
        index = end;
    }
    terms
}

/// Whether the word at `index` is the "000" of "20,000", which unrelated amounts share.
fn is_thousands_group(text: &TokenizedText, index: usize) -> bool {
    text.get_separator(index) == Separator::Comma
        && text.is_number(index - 1)
        && text.is_number(index)
        && text.get_word(index).len() == 3
}

/// Reclassifies the term at `span` by the next word: "Paras hospital" is a location, and the number
/// in "two days" is no count of victims or money.
fn refine_term(term: Term, text: &TokenizedText, span: Range<usize>) -> Term {
    let next_term = VOCABULARY
        .find_at(text, span.end)
        .filter(|_| text.get_separator(span.end) <= Separator::Hyphen)
        .and_then(|found| found.values[0]);
    let can_be_name = text.tokens()[span.start].case != LetterCase::Lower;
    let kind = match (term.kind, next_term.map(|next| next.kind)) {
        (TermKind::Rare, Some(TermKind::Site)) if can_be_name => TermKind::Location,
        (TermKind::Number | TermKind::SmallNumber, Some(TermKind::Unit)) => TermKind::Generic,
        (kind, _) => kind,
    };
    Term { kind, ..term }
}

/// Returns a detail for a disruption that affects a whole area, and so is rarely two events at once.
pub fn extract_topic_term(text: &AnalyzedText) -> Option<Term> {
    let name = match classify_topic(text)? {
        Topic::Water => "topic:water",
        Topic::Power => "topic:power",
        Topic::Weather => "topic:weather",
        Topic::Traffic | Topic::Safety => return None,
    };
    Some(Term::new(name, TermKind::Rare))
}

fn build_place_term(name: &str, city: &City) -> Option<Term> {
    let gazetteer = Gazetteer::get();
    let is_shared = gazetteer.resolve_city(name, Some(city.state)) == Some(city)
        || gazetteer
            .resolve_state(name)
            .is_some_and(|state| state.name == city.state);
    (!is_shared).then(|| Term::new(strip_suffix(name), TermKind::KnownPlace))
}

fn build_word_term(text: &TokenizedText, index: usize) -> Term {
    // Hindi titles write an abbreviation in either script: एसएमएस, SMS.
    let initials = parse_initials(text.get_word(index));
    let word = initials.as_deref().unwrap_or(text.get_word(index));
    if text.is_number(index) && index > 0 && SECTOR_WORDS.contains(&text.get_word(index - 1)) {
        Term::new(text.get_span(index - 1..index + 1), TermKind::KnownPlace)
    } else if text.is_number(index) {
        build_number_term(word)
    } else if let Some(&event) = EVENTS_BY_STEM.get(strip_verb_suffix(word)) {
        event
    } else if is_venue(text, &(index..index + 1))
        && !PARTICIPANT_MARKERS.contains(&text.get_word(index + 1))
    {
        Term::new(strip_suffix(word), TermKind::Location)
    } else {
        Term::new(strip_suffix(word), TermKind::Rare)
    }
}

fn build_number_term(digits: &str) -> Term {
    if SMALL_NUMBERS.contains(&digits) {
        Term::new(digits, TermKind::SmallNumber)
    } else {
        Term::new(digits, TermKind::Number)
    }
}

fn strip_suffix(word: &str) -> &str {
    find_stem(word, &SUFFIXES).unwrap_or(word)
}

fn strip_verb_suffix(word: &str) -> &str {
    find_stem(word, &VERB_SUFFIXES).unwrap_or_else(|| strip_suffix(word))
}

fn find_stem<'a>(word: &'a str, suffixes: &[&str]) -> Option<&'a str> {
    suffixes
        .iter()
        .filter_map(|suffix| word.strip_suffix(suffix))
        .find(|stem| stem.chars().count() >= MIN_STEM_LENGTH)
}
