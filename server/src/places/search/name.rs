//! Compares typed text with a place name, in either script.

use crate::text;

pub(super) const EXACT_SCORE: f64 = 1.0;
/// The score of a perfect respelling or transliteration.
const RESPELLING_SCORE: f64 = 0.97;
const DISSIMILARITY_WEIGHT: f64 = 1.4;
const WORD_PREFIX_SCORE: f64 = 0.92;
const TYPO_SCORE: f64 = 0.87;
const PREFIX_SCORE: f64 = 0.86;
const SHARED_WORDS_SCORE: f64 = 0.76;
/// "Sector 6" may be the start of Sector 62, but is more likely a sector of its own.
const NUMBER_PREFIX_SCORE: f64 = 0.7;

const MIN_SIMILARITY: f64 = 0.78;
const MIN_TYPO_LETTER_COUNT: u32 = 5;
const MIN_SHARED_LETTER_COUNT: u32 = 4;

const DIRECTIONS: [&str; 4] = ["east", "west", "north", "south"];

/// A name or a query in the forms that the comparisons need.
#[derive(Debug)]
pub(super) struct Name {
    /// The key, the padded words and the romanized spelling. The index holds about 180,000 names,
    /// so they share one allocation.
    forms: Box<str>,
    key_end: u32,
    padded_words_end: u32,
    letter_count: u32,
    /// One bit per consonant class, to rule out unrelated names before an edit distance.
    consonant_set: u32,
}

impl Name {
    pub fn parse(name: &str) -> Self {
        Self::from_normalized(&text::normalize(name))
    }

    pub fn from_words(normalized_words: &[String]) -> Self {
        Self::from_normalized(&normalized_words.join(" "))
    }

    fn from_normalized(normalized: &str) -> Self {
        let words: Vec<_> = normalized.split(' ').map(get_canonical_word).collect();
        let spaced_words = words.join(" ");
        let key = words.concat();
        let padded_words = format!(" {spaced_words} ");
        let romanized = text::romanize(&spaced_words);
        Self {
            consonant_set: build_consonant_set(&romanized),
            key_end: key.len() as u32,
            padded_words_end: (key.len() + padded_words.len()) as u32,
            letter_count: key.chars().count() as u32,
            forms: [key, padded_words, romanized].concat().into(),
        }
    }

    /// The words without spaces, so that "Gomti Nagar" equals "Gomtinagar".
    pub fn key(&self) -> &str {
        &self.forms[..self.key_end as usize]
    }

    /// Canonical words, with a space before and after each.
    fn padded_words(&self) -> &str {
        &self.forms[self.key_end as usize..self.padded_words_end as usize]
    }

    fn romanized(&self) -> &str {
        &self.forms[self.padded_words_end as usize..]
    }

    pub fn build_phonetic_key(&self) -> String {
        text::build_phonetic_key(self.padded_words().trim())
    }

    /// How well this query matches `name`, from about 0.7 to 1, or `None` if it does not.
    pub fn score_match(&self, name: &Name) -> Option<f64> {
        self.score_prefix(name)
            .or_else(|| self.score_respelling(name))
            .or_else(|| self.shares_words_with(name).then_some(SHARED_WORDS_SCORE))
    }

    /// Matches when `name` equals this query or continues it.
    pub fn score_prefix(&self, name: &Name) -> Option<f64> {
        let remainder = name.key().strip_prefix(self.key())?;
        Some(if remainder.is_empty() {
            EXACT_SCORE
        } else if name.padded_words().starts_with(self.padded_words()) {
            WORD_PREFIX_SCORE
        } else if self.key().ends_with(|last: char| last.is_ascii_digit()) {
            NUMBER_PREFIX_SCORE
        } else {
            PREFIX_SCORE
        })
    }

    /// Matches another spelling of the whole name, its transliteration or one typo.
    pub fn score_respelling(&self, name: &Name) -> Option<f64> {
        let typo_score = self.is_typo_of(name).then_some(TYPO_SCORE);
        let scores = self.score_sound(name).into_iter().chain(typo_score);
        scores
            .reduce(f64::max)
            .filter(|_| self.has_qualifiers_of(name))
    }

    fn score_sound(&self, name: &Name) -> Option<f64> {
        let (length, name_length) = (self.romanized().len(), name.romanized().len());
        let has_similar_length = 3 * length.abs_diff(name_length) <= length.max(name_length) + 3;
        let differing_consonant_count = (self.consonant_set ^ name.consonant_set).count_ones();
        if !has_similar_length || differing_consonant_count > 1 {
            return None;
        }
        let similarity = text::measure_similarity(self.romanized(), name.romanized());
        (similarity >= MIN_SIMILARITY)
            .then_some(RESPELLING_SCORE - DISSIMILARITY_WEIGHT * (1.0 - similarity))
    }

    /// Whether one insertion, deletion, substitution or transposition turns this query into `name`.
    pub fn is_typo_of(&self, name: &Name) -> bool {
        if self.letter_count < MIN_TYPO_LETTER_COUNT
            || self.letter_count.abs_diff(name.letter_count) > 1
        {
            return false;
        }
        let is_equal = |(left, right): &(char, char)| left == right;
        let (letters, name_letters) = (|| self.key().chars(), || name.key().chars());
        let prefix = letters().zip(name_letters()).take_while(is_equal);
        let suffix = letters()
            .rev()
            .zip(name_letters().rev())
            .take_while(is_equal);
        // One edit leaves all but two letters at the ends, which rules out most names cheaply.
        prefix.count() + suffix.count() + 2 >= self.letter_count.max(name.letter_count) as usize
            && strsim::osa_distance(self.key(), name.key()) <= 1
    }

    /// Whether either contains all words of the other: "Saket Block J" finds Saket.
    fn shares_words_with(&self, name: &Name) -> bool {
        let contains = |outer: &Name, inner: &Name| {
            (MIN_SHARED_LETTER_COUNT..outer.letter_count).contains(&inner.letter_count)
                && outer.padded_words().contains(inner.padded_words())
        };
        contains(name, self) || contains(self, name)
    }

    /// Sector 6 is not a misspelling of Sector 62, nor Andheri East of Andheri West.
    fn has_qualifiers_of(&self, name: &Name) -> bool {
        let directions = self.find_direction().zip(name.find_direction());
        self.extract_digits().eq(name.extract_digits())
            && directions.is_none_or(|(direction, other)| direction == other)
    }

    fn find_direction(&self) -> Option<&str> {
        self.padded_words()
            .split(' ')
            .find(|word| DIRECTIONS.contains(word))
    }

    fn extract_digits(&self) -> impl Iterator<Item = u8> {
        self.key().bytes().filter(u8::is_ascii_digit)
    }
}

fn build_consonant_set(romanized: &str) -> u32 {
    text::build_consonant_skeleton(romanized)
        .bytes()
        .filter(u8::is_ascii_lowercase)
        .fold(0, |set, letter| set | 1 << (letter - b'a'))
}

/// Gives translated and abbreviated address terms one spelling.
fn get_canonical_word(word: &str) -> &str {
    match word {
        "ईस्ट" | "पूर्व" | "पूर्वी" => "east",
        "वेस्ट" | "पश्चिम" | "पश्चिमी" => "west",
        "नार्थ" | "नोर्थ" => "north",
        "साउथ" => "south",
        "sec" | "sect" | "सेक्टर" => "sector",
        "फेज" | "फेस" => "phase",
        "ext" | "extn" | "एक्सटेंशन" | "विस्तार" => "extension",
        "cantt" | "कैंट" | "छावनी" => "cantonment",
        "rd" | "रोड" => "road",
        "ngr" => "nagar",
        "ii" => "2",
        "iii" => "3",
        "iv" => "4",
        _ => word,
    }
}
