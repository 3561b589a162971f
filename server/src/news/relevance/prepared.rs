//! A compact, script-independent form of a headline, built once and matched against many labels.

use std::ops::Range;

use super::lexicon::{Lexicon, Meaning};
use super::mentions::{find_mentions, has_other_sense};
use crate::text::{
    AnalyzedText, LetterCase, Separator, TokenizedText, build_consonant_skeleton, is_devanagari,
    parse_initials, romanize,
};

/// The words of a headline's title and summary, ready for [`super::NeighbourhoodMatcher`].
#[derive(Debug, Default)]
pub struct PreparedHeadline {
    spellings: String,
    skeletons: String,
    words: Vec<Word>,
}

#[derive(Debug)]
pub(super) struct Word {
    spelling_end: u16,
    skeleton_end: u16,
    pub separator: Separator,
    pub case: LetterCase,
    pub usage: Usage,
}

/// What the lexicon knows about a word in its context.
#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub(super) enum Usage {
    Free,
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
        headline.spellings.shrink_to_fit();
        headline.skeletons.shrink_to_fit();
        headline.words.shrink_to_fit();
        headline
    }

    /// Appends the words of `text` until the 16-bit offsets are exhausted.
    fn append(&mut self, text: &TokenizedText, usages: &[Usage]) {
        for ((word, token), &usage) in text.words().zip(text.tokens()).zip(usages) {
            let spelling = spell_word(word);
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
                case: token.case,
                usage,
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

/// Returns the romanized spelling of the normalized `word`, after replacing a known variant
/// ("Rd", रोड) or Hindi initials (एमजी) with the English form.
pub(super) fn spell_word(word: &str) -> String {
    if let Some(spelling) = Lexicon::get().place_words.get(word).first() {
        return romanize(spelling);
    }
    let initials = is_devanagari(word).then(|| parse_initials(word)).flatten();
    romanize(initials.as_deref().unwrap_or(word))
}

fn find_usages(text: &TokenizedText, context: &AnalyzedText) -> Vec<Usage> {
    let mut usages: Vec<Usage> = (0..text.len())
        .map(
            |index| match has_other_sense(text, &(index..index + 1), context) {
                true => Usage::StartsOtherPhrase,
                false => Usage::Free,
            },
        )
        .collect();
    for mention in find_mentions(text) {
        let (first, rest) = (mention.span.start, mention.span.start + 1..mention.span.end);
        if rest.is_empty() {
            continue;
        }
        if mention
            .meanings()
            .all(|meaning| matches!(meaning, Meaning::Cue(_) | Meaning::Foreign))
        {
            usages[first] = Usage::StartsOtherPhrase;
            usages[rest].fill(Usage::InsideOtherPhrase);
        } else {
            usages[rest].fill(Usage::InsideName);
        }
    }
    usages
}
