//! The phrases that say something about location, from the gazetteer and `data/news`.

use std::sync::LazyLock;

use crate::places::{City, Gazetteer, LocalityKind};
use crate::text::{
    LetterCase, PhraseIndex, TokenizedText, normalize, parse_word_list, spell_initials,
    split_phrases,
};

const AMBIGUOUS_NAMES: &str = include_str!("../../../data/news/ambiguous-names.txt");
const CUES: &str = include_str!("../../../data/news/cues.txt");
const GRAMMAR: &str = include_str!("../../../data/news/grammar.txt");
const LANDMARKS: &str = include_str!("../../../data/news/landmarks.txt");
const PLACE_WORDS: &str = include_str!("../../../data/news/place-words.txt");

/// Smaller cities have no curated neighbourhoods, so their localities need not be parsed.
const MIN_CURATED_POPULATION: u32 = 150_000;
/// Some publishers write longer abbreviations as names ("Bescom", "Cidco").
const MAX_UPPER_CASE_LENGTH: usize = 4;

/// A shorter Hindi name with another vowel is likely to be another word: पुरी, पूरी.
const MIN_RESPELLED_LENGTH: usize = 6;

/// What a phrase refers to.
#[derive(Debug, Clone, Copy, PartialEq)]
pub enum Meaning {
    City(&'static City),
    /// A civic body, institution or landmark of the city.
    Landmark(&'static City),
    /// A well-known neighbourhood of the city.
    Neighbourhood(&'static City),
    State(&'static str),
    Foreign,
    /// Evidence for a local story when positive, and against one when negative.
    Cue(i32),
}

/// The function of a word next to a place name; `data/news/grammar.txt` has examples.
#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum Marker {
    VenueBefore,
    VenueAfter,
    PossessiveAfter,
    Postposition,
    OriginBefore,
    OriginAfter,
    NameAfter,
    TitleBefore,
    Direction,
    Conjunction,
    PhraseBoundary,
    FunctionWord,
    Desk,
}

/// A value that applies only when the text has at least the capitals of its phrase.
#[derive(Debug)]
pub struct Cased<T> {
    value: T,
    required_case: LetterCase,
}

impl<T: Copy> Cased<T> {
    fn new(phrase: &str, value: T) -> Self {
        let required_case = if is_abbreviation(phrase) && phrase.len() <= MAX_UPPER_CASE_LENGTH {
            LetterCase::Upper
        } else if phrase.starts_with(char::is_uppercase) {
            LetterCase::Capitalized
        } else {
            LetterCase::Caseless
        };
        Self {
            value,
            required_case,
        }
    }

    /// Returns the value if a phrase whose first word has `case` qualifies for it.
    pub fn get_for_case(&self, case: LetterCase) -> Option<T> {
        let is_allowed = match self.required_case {
            LetterCase::Upper => case == LetterCase::Upper,
            LetterCase::Capitalized => case != LetterCase::Lower,
            LetterCase::Lower | LetterCase::Caseless => true,
        };
        is_allowed.then_some(self.value)
    }
}

/// A reason to doubt that a name is used as a place.
pub enum Ambiguity {
    /// The name is a common word or a personal name, unless the grammar makes it a place.
    CommonWord,
    /// The same, except that its other sense needs a modifier before it.
    TrailingWord,
    /// The name has another sense when one of these phrases occurs with it.
    OtherSense(PhraseIndex<()>),
}

pub struct Lexicon {
    pub meanings: PhraseIndex<Cased<Meaning>>,
    markers: PhraseIndex<Cased<Marker>>,
    pub ambiguous_names: PhraseIndex<Ambiguity>,
    /// The spelling to compare for each variant of a word in neighbourhood names.
    pub place_words: PhraseIndex<&'static str>,
}

impl Lexicon {
    pub fn get() -> &'static Self {
        static LEXICON: LazyLock<Lexicon> = LazyLock::new(|| Lexicon {
            meanings: build_meanings(),
            markers: build_markers(),
            ambiguous_names: build_ambiguous_names(),
            place_words: build_place_words(),
        });
        &LEXICON
    }

    /// Returns the end of the longest marker phrase at token `start`, if it is a `marker`.
    pub fn find_marker_end(
        &self,
        text: &TokenizedText,
        start: usize,
        marker: Marker,
    ) -> Option<usize> {
        let found = self.markers.find_at(text, start)?;
        let case = text.tokens()[start].case;
        let mut markers = found.values.iter();
        markers
            .any(|entry| entry.get_for_case(case) == Some(marker))
            .then_some(found.span.end)
    }

    pub fn has_marker(&self, text: &TokenizedText, start: usize, marker: Marker) -> bool {
        self.find_marker_end(text, start, marker).is_some()
    }
}

fn is_abbreviation(phrase: &str) -> bool {
    phrase.bytes().all(|letter| letter.is_ascii_uppercase())
}

/// Adds `phrase` and, if it is an abbreviation, its dotted and Hindi forms: UP, U.P., यूपी.
fn add_meaning(index: &mut PhraseIndex<Cased<Meaning>>, phrase: &str, meaning: Meaning) {
    if !is_abbreviation(phrase) {
        index.insert(phrase, Cased::new(phrase, meaning));
        return;
    }
    // The dotted form has the same key as the plain one, and allows a word per letter.
    let dotted: String = phrase.chars().flat_map(|letter| [letter, '.']).collect();
    index.insert(&dotted, Cased::new(phrase, meaning));
    if let Some(spelling) = spell_initials(&normalize(phrase)) {
        index.insert(&spelling, Cased::new(&spelling, meaning));
    }
}

fn build_meanings() -> PhraseIndex<Cased<Meaning>> {
    let gazetteer = Gazetteer::get();
    let mut index = PhraseIndex::default();
    for city in gazetteer.cities() {
        for name in city.names() {
            add_meaning(&mut index, name, Meaning::City(city));
        }
        for name in list_vowel_variants(city.name_hi) {
            add_meaning(&mut index, &name, Meaning::City(city));
        }
        if city.population >= MIN_CURATED_POPULATION {
            for name in list_neighbourhood_names(city) {
                add_meaning(&mut index, name, Meaning::Neighbourhood(city));
            }
        }
    }
    for state in gazetteer.states() {
        for name in state.names() {
            add_meaning(&mut index, name, Meaning::State(state.name));
        }
    }
    for (key, phrases) in parse_word_list(LANDMARKS).chain(parse_word_list(CUES)) {
        let meaning = parse_meaning(key);
        for phrase in phrases {
            add_meaning(&mut index, phrase, meaning);
        }
    }
    index
}

/// Lists `name` with one long vowel sign shortened, or one short one lengthened: बेंगलुरू.
fn list_vowel_variants(name: &str) -> impl Iterator<Item = String> {
    let is_distinctive = name.chars().count() >= MIN_RESPELLED_LENGTH;
    let signs = name.char_indices().filter(move |_| is_distinctive);
    signs.filter_map(|(offset, sign)| {
        let swaps = [('ि', 'ी'), ('ी', 'ि'), ('ु', 'ू'), ('ू', 'ु')];
        let (_, other) = swaps.into_iter().find(|&(original, _)| original == sign)?;
        Some(format!(
            "{}{other}{}",
            &name[..offset],
            &name[offset + sign.len_utf8()..]
        ))
    })
}

fn list_neighbourhood_names(city: &City) -> impl Iterator<Item = &'static str> {
    city.localities()
        .iter()
        .filter(|locality| locality.kind == LocalityKind::Neighbourhood)
        .flat_map(|locality| locality.names())
}

fn parse_meaning(key: &str) -> Meaning {
    match key {
        "local" => Meaning::Cue(2),
        "local-hint" => Meaning::Cue(1),
        "neutral" => Meaning::Cue(0),
        "wide-hint" => Meaning::Cue(-1),
        "wide" => Meaning::Cue(-2),
        "foreign" => Meaning::Foreign,
        _ => {
            let (name, state) = key.split_once(',').unwrap_or((key, ""));
            let city = Gazetteer::get().resolve_city(name, Some(state));
            Meaning::Landmark(city.unwrap_or_else(|| panic!("unknown cue class or city: {key}")))
        }
    }
}

fn build_markers() -> PhraseIndex<Cased<Marker>> {
    let mut index = PhraseIndex::default();
    for (key, phrases) in parse_word_list(GRAMMAR) {
        let marker = match key {
            "venue-before" => Marker::VenueBefore,
            "venue-after" => Marker::VenueAfter,
            "possessive-after" => Marker::PossessiveAfter,
            "postposition" => Marker::Postposition,
            "origin-before" => Marker::OriginBefore,
            "origin-after" => Marker::OriginAfter,
            "name-after" => Marker::NameAfter,
            "title-before" => Marker::TitleBefore,
            "direction" => Marker::Direction,
            "conjunction" => Marker::Conjunction,
            "phrase-boundary" => Marker::PhraseBoundary,
            "function-word" => Marker::FunctionWord,
            "desk" => Marker::Desk,
            _ => panic!("unknown class in grammar.txt: {key}"),
        };
        for phrase in phrases {
            index.insert(phrase, Cased::new(phrase, marker));
        }
    }
    index
}

fn build_ambiguous_names() -> PhraseIndex<Ambiguity> {
    let mut index = PhraseIndex::default();
    for (key, phrases) in parse_word_list(AMBIGUOUS_NAMES) {
        match key {
            "common-word" => phrases
                .iter()
                .for_each(|name| index.insert(name, Ambiguity::CommonWord)),
            "trailing-word" => phrases
                .iter()
                .for_each(|name| index.insert(name, Ambiguity::TrailingWord)),
            _ => {
                for name in split_phrases(key) {
                    let mut other_sense = PhraseIndex::default();
                    phrases
                        .iter()
                        .for_each(|phrase| other_sense.insert(phrase, ()));
                    index.insert(name, Ambiguity::OtherSense(other_sense));
                }
            }
        }
    }
    index
}

fn build_place_words() -> PhraseIndex<&'static str> {
    let mut index = PhraseIndex::default();
    for (spelling, variants) in parse_word_list(PLACE_WORDS) {
        for variant in variants.into_iter().chain([spelling]) {
            index.insert(variant, spelling);
        }
    }
    index
}
