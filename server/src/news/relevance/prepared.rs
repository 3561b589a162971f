//! A compact, script-independent form of a headline, built once and matched against many labels.

use std::borrow::Cow;
use std::ops::Range;

use super::lexicon::{Lexicon, Marker, Meaning};
use super::mentions::{find_mentions, has_other_sense, has_place_role};
use crate::text::{
    AnalyzedText, LetterCase, Separator, TokenizedText, build_consonant_skeleton, is_devanagari,
    parse_initials, romanize,
};

/// The words of a headline's title and summary, ready for [`super::NeighbourhoodMatcher`].
#[derive(Debug, Default, Clone)]
pub struct PreparedHeadline {
    spellings: String,
    skeletons: String,
    words: Vec<Word>,
}

#[derive(Debug, Clone)]
pub(super) struct Word {
    spelling_end: u16,
    skeleton_end: u16,
    pub separator: Separator,
    pub script: Script,
    pub usage: Usage,
    pub has_place_role: bool,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub(super) enum Script {
    LowerCaseLatin,
    Devanagari,
    /// Capitalized words and numbers.
    Other,
}

/// What the lexicon knows about a word in its context.
#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub(super) enum Usage {
    Free,
    /// A postposition or particle, as in "साल *की*".
    FunctionWord,
    /// The one-word name of a city.
    City,
    /// After the first word of a place name, as in "Chandni *Chowk*".
    InsideName,
    /// The first word of a phrase that is not a place, as in "*Vasundhara* Raje".
    StartsOtherPhrase,
    /// A later word of such a phrase, as in "नगर *निगम*".
    InsideOtherPhrase,
}

impl PreparedHeadline {
    pub fn new(text: &AnalyzedText) -> Self {
        let mut headline = Self::default();
        for part in [&text.title, &text.summary] {
            headline.append(part, &find_usages(part, text));
        }
        // A clone has no spare capacity, whereas `shrink_to_fit` may leave the allocation as it is.
        headline.clone()
    }

    pub fn count_heap_bytes(&self) -> usize {
        self.spellings.len() + self.skeletons.len() + size_of_val(self.words.as_slice())
    }

    /// Appends the words of `text` until the 16-bit offsets are exhausted.
    fn append(&mut self, text: &TokenizedText, usages: &[Usage]) {
        for (index, (token, &usage)) in text.tokens().iter().zip(usages).enumerate() {
            let word = standardize_word(text.get_word(index));
            let spelling = romanize(&word);
            self.skeletons
                .push_str(&build_consonant_skeleton(&spelling));
            self.spellings.push_str(&spelling);
            let ends = (
                self.spellings.len().try_into(),
                self.skeletons.len().try_into(),
            );
            let (Ok(spelling_end), Ok(skeleton_end)) = ends else {
                return;
            };
            self.words.push(Word {
                spelling_end,
                skeleton_end,
                separator: token.separator,
                script: match token.case {
                    LetterCase::Lower => Script::LowerCaseLatin,
                    _ if is_devanagari(&word) => Script::Devanagari,
                    _ => Script::Other,
                },
                usage,
                has_place_role: has_place_role(text, &(index..index + 1)),
            });
        }
    }

    pub(super) fn words(&self) -> &[Word] {
        &self.words
    }

    /// Returns the concatenated spellings of the words in the non-empty `span`.
    pub(super) fn get_spelling(&self, span: Range<usize>) -> &str {
        let start = span
            .start
            .checked_sub(1)
            .map_or(0, |index| self.words[index].spelling_end);
        &self.spellings[usize::from(start)..usize::from(self.words[span.end - 1].spelling_end)]
    }

    pub(super) fn get_skeleton(&self, index: usize) -> &[u8] {
        let start = index
            .checked_sub(1)
            .map_or(0, |index| self.words[index].skeleton_end);
        &self.skeletons.as_bytes()[usize::from(start)..usize::from(self.words[index].skeleton_end)]
    }
}

/// Returns the English form of the normalized `word` if it is a known variant ("Rd", रोड) or Hindi
/// initials (एमजी), and otherwise the word itself.
pub(super) fn standardize_word(word: &str) -> Cow<'_, str> {
    if let Some(&english) = Lexicon::get().place_words.get(word).first() {
        return english.into();
    }
    parse_initials(word).map_or(word.into(), Cow::Owned)
}

fn find_usages(text: &TokenizedText, context: &AnalyzedText) -> Vec<Usage> {
    let mut usages = vec![Usage::Free; text.len()];
    for mention in find_mentions(text) {
        let is_place = |meaning| !matches!(meaning, Meaning::Cue(_) | Meaning::Foreign);
        let (first, rest) = match (mention.span.len(), mention.meanings().any(is_place)) {
            (1, _) if mention.is_city() => (Usage::City, Usage::Free),
            (1, _) | (_, true) => (Usage::Free, Usage::InsideName),
            (_, false) => (Usage::StartsOtherPhrase, Usage::InsideOtherPhrase),
        };
        usages[mention.span.clone()].fill(rest);
        usages[mention.span.start] = first;
    }
    for (index, usage) in usages.iter_mut().enumerate() {
        if !matches!(usage, Usage::Free | Usage::City) {
            continue;
        }
        if Lexicon::get().has_marker(text, index, Marker::FunctionWord) {
            *usage = Usage::FunctionWord;
        } else if has_other_sense(text, &(index..index + 1), context) {
            *usage = Usage::StartsOtherPhrase;
        }
    }
    usages
}
