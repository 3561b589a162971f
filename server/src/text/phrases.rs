//! Whole-word, longest-match lookup of phrases in tokenized text.

use std::collections::{HashMap, HashSet};
use std::hash::BuildHasher;
use std::ops::Range;

use foldhash::fast::RandomState;

use super::{Separator, TokenizedText};

/// A phrase of fewer characters matches only with its own word count, so that "go a" is not "Goa".
const MIN_RESPACED_LENGTH: usize = 7;

/// Maps phrases to values, ignoring case, spelling marks and (in long phrases) spacing.
#[derive(Debug)]
pub struct PhraseIndex<T> {
    entries: HashMap<Box<str>, Entry<T>, RandomState>,
    /// The hash of every prefix of a key. It ends the search at most words after one lookup.
    prefix_hashes: HashSet<u64, RandomState>,
}

#[derive(Debug)]
struct Entry<T> {
    /// The most words that an occurrence may have.
    max_word_count: usize,
    values: Vec<T>,
}

/// An occurrence of a phrase, with every value inserted for it.
#[derive(Debug)]
pub struct PhraseMatch<'a, T> {
    pub span: Range<usize>,
    pub values: &'a [T],
}

impl<T> Default for PhraseIndex<T> {
    fn default() -> Self {
        Self {
            entries: HashMap::default(),
            prefix_hashes: HashSet::default(),
        }
    }
}

impl<T> PhraseIndex<T> {
    /// Adds `value` to the values of `phrase`. A phrase without words is ignored.
    pub fn insert(&mut self, phrase: &str, value: T) {
        let text = TokenizedText::new(phrase);
        if text.is_empty() {
            return;
        }
        let key = text.get_span(0..text.len());
        let word_count = text.len() + usize::from(key.chars().count() >= MIN_RESPACED_LENGTH);
        let entry = self.entries.entry(key.into()).or_insert(Entry {
            max_word_count: 0,
            values: Vec::new(),
        });
        entry.max_word_count = entry.max_word_count.max(word_count);
        entry.values.push(value);
        for (offset, character) in key.char_indices() {
            let prefix = &key[..offset + character.len_utf8()];
            self.prefix_hashes
                .insert(self.entries.hasher().hash_one(prefix));
        }
    }

    /// Returns the values of the phrase that is exactly the normalized `word`.
    pub fn get(&self, word: &str) -> &[T] {
        self.entries.get(word).map_or(&[], |entry| &entry.values)
    }

    /// Returns the longest phrase that starts at token `start` and crosses no comma or stop.
    pub fn find_at(&self, text: &TokenizedText, start: usize) -> Option<PhraseMatch<'_, T>> {
        let continues_phrase = |&end: &usize| {
            (end == start + 1 || text.get_separator(end - 1) < Separator::Comma)
                && self
                    .prefix_hashes
                    .contains(&self.entries.hasher().hash_one(text.get_span(start..end)))
        };
        (start + 1..=text.len())
            .take_while(continues_phrase)
            .filter_map(|end| {
                let entry = self.entries.get(text.get_span(start..end))?;
                (end - start <= entry.max_word_count).then_some(PhraseMatch {
                    span: start..end,
                    values: &entry.values,
                })
            })
            .last()
    }

    /// Returns the leftmost-longest, non-overlapping phrases of `text`.
    pub fn find_all<'a>(
        &'a self,
        text: &'a TokenizedText,
    ) -> impl Iterator<Item = PhraseMatch<'a, T>> {
        let mut position = 0;
        std::iter::from_fn(move || {
            let found = (position..text.len()).find_map(|start| self.find_at(text, start))?;
            position = found.span.end;
            Some(found)
        })
    }
}
