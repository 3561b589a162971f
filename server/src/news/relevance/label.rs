//! Parses a free-text neighbourhood label into the names and numbers that a headline must contain.

use std::ops::Range;

use super::prepared::standardize_word;
use crate::places::City;
use crate::text::{
    Separator, TokenizedText, build_consonant_skeleton, count_required_letters, is_devanagari,
    measure_distance, normalize, romanize,
};

/// Words that are followed by a number or a letter, as in "Sector 62".
const UNITS: [&str; 7] = [
    "sector", "phase", "block", "pocket", "stage", "ward", "scheme",
];

/// Shorter names that differ at all are mostly different words: Vashi and Vasai, बर्रा and बड़ा.
const MIN_RESPELLED_LENGTH: usize = 7;
/// Shorter names sound like common words in the other script: Hatia and हत्या.
const MIN_DISTINCTIVE_LENGTH: usize = 6;
/// Just under the cost of one arbitrary edit.
const MAX_DISTANCE: usize = 9;
/// Under the cost of changing a vowel: अंधेरी is not अंधेरे.
const MAX_HINDI_DISTANCE: usize = 2;

/// Words that may be a name, with what their context says.
pub struct Candidate<'a> {
    pub spelling: &'a str,
    pub is_devanagari: bool,
    /// Whether the grammar allows a place here, as in "in Aliganj" or "अलीगंज के".
    pub has_place_role: bool,
    /// Whether the words are a city's name, which is then no misspelling: Kanpur, not Khanpur.
    pub is_city: bool,
}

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
    /// Whether the spelling in the other script is known, and so need not be guessed.
    has_known_transliteration: bool,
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
        let words: Vec<_> = span
            .map(|index| standardize_word(text.get_word(index)))
            .collect();
        let spelling: String = words.iter().map(|word| romanize(word)).collect();
        Self {
            skeleton: build_consonant_skeleton(&spelling),
            spelling,
            is_devanagari: words.iter().any(|word| is_devanagari(word)),
            has_known_transliteration: false,
            direction,
        }
    }

    /// Whether `candidate`, which has this name's skeleton, is a spelling of it. A longer name and
    /// a clearer context tolerate more differences.
    pub fn has_spelling(&self, candidate: &Candidate<'_>) -> bool {
        let length = count_required_letters(&self.spelling);
        let is_same_script = candidate.is_devanagari == self.is_devanagari;
        if length < MIN_RESPELLED_LENGTH && (is_same_script || self.has_known_transliteration) {
            return is_same_script
                && remove_repeats(candidate.spelling) == remove_repeats(&self.spelling);
        }
        if length < MIN_DISTINCTIVE_LENGTH && !candidate.has_place_role {
            return false;
        }
        // Devanagari writes every vowel, so a known Hindi spelling leaves little to guess.
        let is_hindi_known = self.is_devanagari || self.has_known_transliteration;
        let max_distance = if candidate.is_city {
            0
        } else if candidate.is_devanagari && is_hindi_known {
            MAX_HINDI_DISTANCE
        } else if candidate.has_place_role {
            length.saturating_sub(3) * 3 / 2
        } else {
            length - 4
        };
        measure_distance(&self.spelling, candidate.spelling) as usize
            <= max_distance.min(MAX_DISTANCE)
    }

    fn is_same_name(&self, other: &Self) -> bool {
        let candidate = Candidate {
            spelling: &self.spelling,
            is_devanagari: self.is_devanagari,
            has_place_role: true,
            is_city: false,
        };
        self.skeleton == other.skeleton
            && self.direction == other.direction
            && other.has_spelling(&candidate)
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
            &romanize(&standardize_word(text.get_word(stem.end))),
            text.get_separator(stem.end),
        );
        self.names.push(match direction {
            Some(_) if is_name(&stem) => Name::new(text, stem, direction),
            _ => Name::new(text, span, None),
        });
    }

    /// Records that the gazetteer has this label in both scripts.
    pub fn mark_transliterated(&mut self) {
        for name in &mut self.names {
            name.has_known_transliteration = true;
        }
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

    pub fn has_same_spelling(&self, other: &Self) -> bool {
        let list_spellings = |label: &Self| {
            label
                .names
                .iter()
                .map(|name| name.spelling.clone())
                .collect::<Vec<_>>()
        };
        self.units == other.units && list_spellings(self) == list_spellings(other)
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

/// Joined words can repeat a letter that one word would not: "K.K. Nagar", "KK Nagar".
fn remove_repeats(spelling: &str) -> Vec<u8> {
    let mut letters = spelling.as_bytes().to_vec();
    letters.dedup_by(|next, previous| next == previous && !next.is_ascii_digit());
    letters
}

fn is_city_name(joined_words: &str, city: &City) -> bool {
    [city.name, city.name_hi]
        .into_iter()
        .any(|name| normalize(name).replace(' ', "") == joined_words)
}

/// Parses "Sector 62", "Block C" or "5th Block" at `index`.
fn parse_unit(text: &TokenizedText, index: usize) -> Option<Unit> {
    let is_number =
        |word: &str| word.len() == 1 || word.starts_with(|first: char| first.is_ascii_digit());
    match &[index, index + 1].map(|index| standardize_word(text.get_word(index))) {
        [kind, number] | [number, kind] if UNITS.contains(&kind.as_ref()) && is_number(number) => {
            Some(Unit {
                kind: romanize(kind),
                number: romanize(number),
            })
        }
        _ => None,
    }
}
