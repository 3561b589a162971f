//! Parses a free-text neighbourhood label into the names and numbers that a headline must contain.

use std::ops::Range;

use super::lexicon::Lexicon;
use super::prepared::spell_word;
use crate::places::City;
use crate::text::{
    Separator, TokenizedText, build_consonant_skeleton, is_devanagari, measure_similarity,
    normalize,
};

/// Words that are followed by a number or a letter, as in "Sector 62".
const UNITS: [&str; 6] = ["sector", "phase", "block", "pocket", "stage", "ward"];

/// The least similarity of two spellings of one name.
const MIN_SIMILARITY: f64 = 0.9;
/// In one script, shorter names that differ at all are different names (Vashi, Vasai).
const MIN_RESPELLED_LENGTH: usize = 7;

/// One way to write a neighbourhood. A headline must contain every part.
#[derive(Debug, Clone, Default, PartialEq)]
pub struct Label {
    pub names: Vec<Name>,
    pub units: Vec<Unit>,
}

/// A name such as "Andheri", without the direction that may qualify it.
#[derive(Debug, Clone, PartialEq)]
pub struct Name {
    spelling: String,
    pub skeleton: String,
    is_devanagari: bool,
    pub direction: Option<Direction>,
}

/// The qualifier in "Andheri East".
#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum Direction {
    East,
    West,
    North,
    South,
}

impl Direction {
    /// Parses a romanized `spelling`; after a bracket, "E" and "W" count too.
    pub fn parse(spelling: &str, separator: Separator) -> Option<Self> {
        match (spelling, separator) {
            ("east", _) | ("e", Separator::Bracket) => Some(Self::East),
            ("vest", _) | ("v", Separator::Bracket) => Some(Self::West),
            ("north", _) => Some(Self::North),
            ("sOth", _) => Some(Self::South),
            _ => None,
        }
    }
}

/// The spellings of the two words of a numbered subdivision such as "Sector 62".
#[derive(Debug, Clone, PartialEq)]
pub struct Unit {
    pub kind: String,
    pub number: String,
}

impl Name {
    fn new(text: &TokenizedText, span: Range<usize>, direction: Option<Direction>) -> Self {
        let is_devanagari = is_devanagari(text.get_span(span.clone()));
        let spelling: String = span.map(|index| spell_word(text.get_word(index))).collect();
        Self {
            skeleton: build_consonant_skeleton(&spelling),
            spelling,
            is_devanagari,
            direction,
        }
    }

    /// Whether `spelling`, which has this name's skeleton, is the same name.
    pub fn has_spelling(&self, spelling: &str, is_devanagari: bool) -> bool {
        if is_devanagari == self.is_devanagari && self.spelling.len() < MIN_RESPELLED_LENGTH {
            return spelling == self.spelling;
        }
        measure_similarity(&self.spelling, spelling) > MIN_SIMILARITY
    }

    fn is_same_name(&self, other: &Self) -> bool {
        self.skeleton == other.skeleton
            && self.direction == other.direction
            && self.has_spelling(&other.spelling, other.is_devanagari)
    }
}

impl Label {
    /// Parses `label`. A part that only repeats `city`, as in "Aliganj, Lucknow", is dropped.
    pub fn parse(label: &str, city: &City) -> Self {
        let text = TokenizedText::new(label);
        let mut parsed = Self::default();
        let mut name_start = 0;
        let mut index = 0;
        while index < text.len() {
            let unit = parse_unit(&text, index);
            if unit.is_some() || text.get_separator(index) >= Separator::Comma {
                parsed.add_name(&text, name_start..index, city);
                name_start = index;
            }
            index += 1;
            if let Some(unit) = unit {
                parsed.units.push(unit);
                index += 1;
                name_start = index;
            }
        }
        parsed.add_name(&text, name_start..text.len(), city);
        parsed
    }

    /// Returns the label that is exactly the words in `span`.
    pub fn from_name(text: &TokenizedText, span: Range<usize>) -> Self {
        Self {
            names: vec![Name::new(text, span, None)],
            units: Vec::new(),
        }
    }

    fn add_name(&mut self, text: &TokenizedText, span: Range<usize>, city: &City) {
        let is_name = |span: &Range<usize>| {
            !span.is_empty() && !is_city_name(text.get_span(span.clone()), city)
        };
        if !is_name(&span) {
            return;
        }
        let stem = span.start..span.end - 1;
        let direction = Direction::parse(
            &spell_word(text.get_word(stem.end)),
            text.get_separator(stem.end),
        );
        self.names.push(match direction {
            Some(_) if is_name(&stem) => Name::new(text, stem, direction),
            _ => Name::new(text, span, None),
        });
    }

    /// Returns a key that is equal for all spellings of this label.
    pub fn build_skeleton(&self) -> String {
        let names = self.names.iter().map(|name| name.skeleton.as_str());
        names
            .chain(self.units.iter().map(|unit| unit.number.as_str()))
            .collect()
    }

    pub fn is_empty(&self) -> bool {
        self.names.is_empty() && self.units.is_empty()
    }

    /// Whether both labels are spellings of the same neighbourhood.
    pub fn is_same_label(&self, other: &Self) -> bool {
        self.units == other.units
            && self.names.len() == other.names.len()
            && self
                .names
                .iter()
                .zip(&other.names)
                .all(|(left, right)| left.is_same_name(right))
    }
}

fn is_city_name(joined_words: &str, city: &City) -> bool {
    [city.name, city.name_hi]
        .into_iter()
        .any(|name| normalize(name).replace(' ', "") == joined_words)
}

/// Returns the word at `index`, or its English form if it is a known variant.
fn get_english_word(text: &TokenizedText, index: usize) -> &str {
    let word = text.get_word(index);
    Lexicon::get()
        .place_words
        .get(word)
        .first()
        .unwrap_or(&word)
}

/// Parses "Sector 62", "Block C" or "5th Block" at `index`.
fn parse_unit(text: &TokenizedText, index: usize) -> Option<Unit> {
    let words = [index, index + 1].map(|index| get_english_word(text, index));
    let is_number = |word: &str| {
        let spelling = spell_word(word);
        spelling.len() == 1 || spelling.starts_with(|first: char| first.is_ascii_digit())
    };
    match words {
        [kind, number] | [number, kind] if UNITS.contains(&kind) && is_number(number) => {
            Some(Unit {
                kind: spell_word(kind),
                number: spell_word(number),
            })
        }
        _ => None,
    }
}
