//! Text processing for Latin and Devanagari: tokens, phrase lookup and cross-script comparison.
//!
//! The output is for matching only and is never displayed.

mod initials;
mod phrases;
mod romanization;
mod similarity;
#[cfg(test)]
mod tests;
mod tokens;
mod word_list;

pub use initials::{parse_initials, spell_initials};
pub use phrases::{PhraseIndex, PhraseMatch};
pub use romanization::{build_consonant_skeleton, build_phonetic_key, romanize};
pub use similarity::{count_required_letters, measure_distance, measure_similarity};
pub use tokens::{LetterCase, Separator, Token, TokenizedText, is_devanagari, normalize};
pub use word_list::{parse_word_list, split_phrases};

/// The title and summary of a news item, tokenized once for every rule that reads them.
#[derive(Debug, Clone)]
pub struct AnalyzedText {
    pub title: TokenizedText,
    pub summary: TokenizedText,
}

impl AnalyzedText {
    /// `summary` is empty for an item that has none.
    pub fn new(title: &str, summary: &str) -> Self {
        Self {
            title: TokenizedText::new(title),
            summary: TokenizedText::new(summary),
        }
    }
}

/// A proptest configuration with a fixed seed, so that a failure is reproducible.
#[cfg(test)]
pub(crate) fn build_seeded_config() -> proptest::test_runner::Config {
    proptest::test_runner::Config {
        rng_seed: proptest::test_runner::RngSeed::Fixed(1),
        failure_persistence: None,
        ..Default::default()
    }
}
