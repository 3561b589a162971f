//! Finds a free-text neighbourhood in the headlines of its city, in either script.

use std::ops::Range;

use super::label::{Candidate, Direction, Label, Name, Unit};
use super::localities::LocalityIndex;
use super::prepared::{PreparedHeadline, Script, Usage};
use crate::places::City;
use crate::text::Separator;

/// The most words that one name can be split into.
const MAX_NAME_WORD_COUNT: usize = 6;

/// Tests headlines for one neighbourhood of one city.
#[derive(Debug)]
pub struct NeighbourhoodMatcher {
    /// The label itself, and the other names that the gazetteer has for it.
    labels: Vec<Label>,
}

impl NeighbourhoodMatcher {
    pub fn new(label: &str, city: &City) -> Self {
        let typed = Label::parse(label, city);
        let mut labels = LocalityIndex::get(city)
            .find_names(&typed)
            .unwrap_or_default()
            .to_vec();
        let abbreviated = abbreviate_name(label).map(|name| Label::parse(&name, city));
        for label in std::iter::once(typed).chain(abbreviated) {
            if !labels.iter().any(|known| known.has_same_spelling(&label)) {
                labels.push(label);
            }
        }
        labels.retain(|label| !label.is_empty());
        Self { labels }
    }

    /// Whether `headline`, which belongs to the city, names the neighbourhood.
    pub fn is_match(&self, headline: &PreparedHeadline) -> bool {
        self.labels.iter().any(|label| {
            label.units.iter().all(|unit| contains_unit(headline, unit))
                && label.names.iter().all(|name| contains_name(headline, name))
        })
    }
}

/// Returns "MG Road" for "Mahatma Gandhi Road", as headlines shorten a road named after a person.
fn abbreviate_name(label: &str) -> Option<String> {
    let words: Vec<&str> = label.split_whitespace().collect();
    let (kind, person) = words.split_last()?;
    let initials: String = person
        .iter()
        .filter_map(|word| word.chars().next())
        .collect();
    let is_named_after_person = person.len() >= 2
        && person
            .iter()
            .all(|word| word.len() > 2 && word.bytes().all(|letter| letter.is_ascii_alphabetic()))
        && ["road", "marg", "nagar", "puram"]
            .iter()
            .any(|other| kind.eq_ignore_ascii_case(other));
    is_named_after_person.then(|| format!("{initials} {kind}"))
}

fn contains_name(headline: &PreparedHeadline, name: &Name) -> bool {
    (0..headline.words().len()).any(|start| {
        list_skeleton_matches(headline, start, name.skeleton.as_bytes()).any(|span| {
            is_whole_name(headline, &span)
                && name.has_spelling(&build_candidate(headline, &span))
                && !has_other_direction(headline, &span, name)
        })
    })
}

fn build_candidate<'a>(headline: &'a PreparedHeadline, span: &Range<usize>) -> Candidate<'a> {
    let (first, last) = (
        &headline.words()[span.start],
        &headline.words()[span.end - 1],
    );
    Candidate {
        spelling: headline.get_spelling(span.clone()),
        is_devanagari: headline.words()[span.clone()]
            .iter()
            .any(|word| word.script == Script::Devanagari),
        has_place_role: first.has_place_role || last.has_place_role,
        is_city: span.len() == 1 && first.usage == Usage::City,
    }
}

/// Lists the spans from `start`, within one clause, whose joined skeletons equal `skeleton`.
fn list_skeleton_matches<'a>(
    headline: &'a PreparedHeadline,
    start: usize,
    skeleton: &'a [u8],
) -> impl Iterator<Item = Range<usize>> {
    let limit = headline.words().len().min(start + MAX_NAME_WORD_COUNT);
    (start..limit)
        .scan(0, move |matched_length: &mut usize, index| {
            if index > start && headline.words()[index].separator > Separator::Hyphen {
                return None;
            }
            let part = headline.get_skeleton(index);
            // A consonant that ends one word and starts the next occurs once in a skeleton.
            let is_repeated = part
                .first()
                .is_some_and(|first| skeleton[..*matched_length].last() == Some(first));
            let part = &part[usize::from(is_repeated)..];
            skeleton[*matched_length..].starts_with(part).then(|| {
                *matched_length += part.len();
                (*matched_length == skeleton.len()).then_some(start..index + 1)
            })
        })
        .flatten()
}

/// Whether the words in `span` are a proper name, and not a piece of another name or phrase.
fn is_whole_name(headline: &PreparedHeadline, span: &Range<usize>) -> bool {
    let words = headline.words();
    let first = &words[span.start];
    let is_start = match first.usage {
        Usage::Free | Usage::City => true,
        Usage::InsideName => get_direction(headline, span.start - 1).is_some(),
        Usage::StartsOtherPhrase => span.len() > 1,
        Usage::InsideOtherPhrase | Usage::FunctionWord => false,
    };
    let is_end = words[span.end - 1].usage != Usage::FunctionWord
        && words
            .get(span.end)
            .is_none_or(|next| next.usage != Usage::InsideOtherPhrase);
    is_start && is_end && first.script != Script::LowerCaseLatin
}

/// Whether `span` is "Andheri East" although `name` is "Andheri West".
fn has_other_direction(headline: &PreparedHeadline, span: &Range<usize>, name: &Name) -> bool {
    let Some(expected) = name.direction else {
        return false;
    };
    let words = headline.words();
    let is_attached = |index: usize| {
        words
            .get(index)
            .is_some_and(|word| word.separator <= Separator::Bracket)
    };
    let after = is_attached(span.end).then(|| get_direction(headline, span.end));
    let before = is_attached(span.start).then(|| get_direction(headline, span.start - 1));
    after
        .flatten()
        .or(before.flatten())
        .is_some_and(|direction| direction != expected)
}

fn get_direction(headline: &PreparedHeadline, index: usize) -> Option<Direction> {
    Direction::parse(
        headline.get_spelling(index..index + 1),
        headline.words()[index].separator,
    )
}

/// Whether `headline` has "Sector 62", "62 Sector" or a list such as "Sectors 61, 62 and 63".
fn contains_unit(headline: &PreparedHeadline, unit: &Unit) -> bool {
    let words = headline.words();
    let get_spelling = |index: usize| headline.get_spelling(index..index + 1);
    (0..words.len())
        .filter(|&index| get_spelling(index) == unit.number)
        .any(|index| {
            let is_before_kind = words
                .get(index + 1)
                .is_some_and(|next| next.separator <= Separator::Hyphen)
                && get_spelling(index + 1) == unit.kind
                && !(index + 2 < words.len() && is_number(get_spelling(index + 2)));
            is_before_kind || is_after_kind(headline, index, &unit.kind)
        })
}

/// Whether the number at `index` directly follows `kind`, or is in a list of numbers that does.
fn is_after_kind(headline: &PreparedHeadline, index: usize, kind: &str) -> bool {
    let get_spelling = |index: usize| headline.get_spelling(index..index + 1);
    let is_list_word = |index: usize| {
        is_number(get_spelling(index)) || ["and", "number"].contains(&get_spelling(index))
    };
    let Some(head) = (0..index).rev().find(|&index| !is_list_word(index)) else {
        return false;
    };
    let list = (head + 1..headline.words().len()).take_while(|&index| {
        is_list_word(index) && headline.words()[index].separator < Separator::Stop
    });
    let (number_count, has_conjunction) =
        list.fold((0, false), |(count, has_conjunction), index| {
            (
                count + usize::from(is_number(get_spelling(index))),
                has_conjunction || get_spelling(index) == "and",
            )
        });
    let is_first = !(head + 1..index).any(|index| is_number(get_spelling(index)));
    // In "fire in Sector 5, 20 injured" the second number is a count.
    let is_list = has_conjunction || number_count > 2;
    match get_spelling(head).strip_prefix(kind) {
        Some("") => is_first || is_list,
        Some("s") => true,
        _ => false,
    }
}

fn is_number(spelling: &str) -> bool {
    spelling.starts_with(|first: char| first.is_ascii_digit())
}
