//! Finds the lexicon's phrases in a text, and the grammatical role of each place name.

use std::ops::Range;

use super::lexicon::{Ambiguity, Cased, Lexicon, Marker, Meaning};
use crate::places::City;
use crate::text::{AnalyzedText, LetterCase, Separator, TokenizedText};

/// "आगरा के बाजार में" is a venue when the postposition follows within this many words.
const MAX_POSSESSED_WORD_COUNT: usize = 4;

/// How a place name relates to the story, weakest first.
#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord)]
pub enum Role {
    /// Part of another name or of a route: "Agra Road", "Delhi-Agra".
    Incidental,
    /// Where someone comes from or goes: "from Agra", "आगरा से".
    Origin,
    /// "आगरा का युवक": his home town, which may or may not be the venue.
    Possessive,
    Plain,
    /// Where the story happens: "in Agra", "आगरा में".
    Venue,
}

/// An occurrence of a lexicon phrase.
#[derive(Debug)]
pub struct Mention {
    pub span: Range<usize>,
    pub role: Role,
    case: LetterCase,
    entries: &'static [Cased<Meaning>],
}

impl Mention {
    pub fn meanings(&self) -> impl Iterator<Item = Meaning> {
        self.entries
            .iter()
            .filter_map(|entry| entry.get_for_case(self.case))
    }

    /// The cities that have this name, most populous first.
    pub fn namesakes(&self) -> impl Iterator<Item = &'static City> {
        self.meanings().filter_map(|meaning| match meaning {
            Meaning::City(city) => Some(city),
            _ => None,
        })
    }

    pub fn is_city(&self) -> bool {
        self.namesakes().next().is_some()
    }

    pub fn is_cue(&self) -> bool {
        self.meanings()
            .all(|meaning| matches!(meaning, Meaning::Cue(_)))
    }
}

/// Returns the leftmost-longest lexicon phrases of `text`.
pub fn find_mentions(text: &TokenizedText) -> Vec<Mention> {
    let mut mentions: Vec<Mention> = Vec::new();
    let mut start = 0;
    while start < text.len() {
        let mention = find_mention_at(text, start);
        start = mention.as_ref().map_or(start + 1, |found| found.span.end);
        mentions.extend(mention);
    }
    for index in (1..mentions.len()).rev() {
        if let [first, second] = &mut mentions[index - 1..=index] {
            join_neighbouring_cities(text, first, second);
        }
    }
    mentions
}

fn find_mention_at(text: &TokenizedText, start: usize) -> Option<Mention> {
    let found = Lexicon::get().meanings.find_at(text, start)?;
    let mut mention = Mention {
        span: found.span,
        role: Role::Plain,
        case: text.tokens()[start].case,
        entries: found.values,
    };
    mention.meanings().next()?;
    if !mention.is_cue() {
        mention.role = find_role(text, &mention.span);
    }
    Some(mention)
}

/// Two hyphenated cities are a route, two listed cities share a venue marker, and in "Bhopal's
/// Gandhinagar" the second name is a locality.
fn join_neighbouring_cities(text: &TokenizedText, first: &mut Mention, second: &mut Mention) {
    if !first.is_city() || !second.is_city() {
        return;
    }
    let gap = second.span.start - first.span.end;
    let separator = text.get_separator(first.span.end);
    let is_listed = (gap == 0 && separator == Separator::Comma)
        || (gap == 1 && Lexicon::get().has_marker(text, first.span.end, Marker::Conjunction));
    let is_possessed = gap == 1
        && (text.get_word(first.span.end) == "s"
            || Lexicon::get().has_marker(text, first.span.end, Marker::PossessiveAfter));
    if is_possessed && first.role == Role::Venue {
        second.role = Role::Incidental;
        return;
    }
    let is_joined = gap == 0 && separator <= Separator::Hyphen;
    let shared_role = match (first.role, second.role) {
        (_, Role::Incidental) if is_joined => Role::Incidental,
        (_, Role::Venue) if is_joined => Role::Venue,
        _ if is_joined && separator == Separator::Hyphen => Role::Origin,
        (Role::Venue, Role::Plain) | (Role::Plain, Role::Venue) if is_listed => Role::Venue,
        _ => return,
    };
    first.role = shared_role;
    second.role = shared_role;
}

/// Returns the spans of the states, cities and well-known neighbourhoods that `text` names.
pub fn find_known_places(
    text: &TokenizedText,
    context: &AnalyzedText,
) -> impl Iterator<Item = Range<usize>> {
    let is_place = |meaning| {
        matches!(
            meaning,
            Meaning::City(_) | Meaning::Neighbourhood(_) | Meaning::State(_)
        )
    };
    find_mentions(text)
        .into_iter()
        .filter(move |mention| {
            mention.meanings().any(is_place) && !has_other_sense(text, &mention.span, context)
        })
        .map(|mention| mention.span)
}

/// Whether the grammar around `span` marks it as the name of where something happens.
pub fn is_venue(text: &TokenizedText, span: &Range<usize>) -> bool {
    text.tokens()[span.start].case != LetterCase::Lower
        && (is_label(text, span) || matches!(find_role(text, span), Role::Venue | Role::Incidental))
}

/// Whether the grammar around `span` allows it to be a place of any kind.
pub fn has_place_role(text: &TokenizedText, span: &Range<usize>) -> bool {
    text.get_separator(span.end) == Separator::Hyphen
        || Lexicon::get().has_marker(text, span.end, Marker::Direction)
        || is_label(text, span)
        || find_role(text, span) != Role::Plain
}

/// Returns the role of the place name at `span`.
fn find_role(text: &TokenizedText, span: &Range<usize>) -> Role {
    let is_followed_by = |marker| {
        text.get_separator(span.end) <= Separator::Hyphen
            && Lexicon::get().has_marker(text, span.end, marker)
    };
    let previous = find_governing_word(text, span.start);
    let is_preceded_by =
        |marker| previous.is_some_and(|index| Lexicon::get().has_marker(text, index, marker));

    if is_followed_by(Marker::NameAfter) {
        Role::Incidental
    } else if is_followed_by(Marker::OriginAfter) || is_preceded_by(Marker::OriginBefore) {
        Role::Origin
    } else if is_followed_by(Marker::VenueAfter)
        || is_preceded_by(Marker::VenueBefore)
        || is_part_of_possessive_name(text, span)
    {
        Role::Venue
    } else if is_followed_by(Marker::PossessiveAfter) {
        find_possessive_role(text, span.end + 1)
    } else {
        Role::Plain
    }
}

/// Returns the index of the word before `start` in the same clause, skipping a direction.
fn find_governing_word(text: &TokenizedText, start: usize) -> Option<usize> {
    (0..start)
        .rev()
        .take_while(|&index| text.get_separator(index + 1) <= Separator::Hyphen)
        .find(|&index| !Lexicon::get().has_marker(text, index, Marker::Direction))
}

/// Whether `span` is either name in "Chennai's Adyar".
fn is_part_of_possessive_name(text: &TokenizedText, span: &Range<usize>) -> bool {
    let is_owner = text.get_word(span.end) == "s" && text.is_capitalized(span.end + 1);
    let is_owned = span.start >= 2 && text.get_word(span.start - 1) == "s";
    is_owner || is_owned
}

/// "आगरा के ताजगंज थाने" is a venue; "आगरा के युवक की मौत" is not.
fn find_possessive_role(text: &TokenizedText, possessed_start: usize) -> Role {
    let has_marker = |index, marker| Lexicon::get().has_marker(text, index, marker);
    let is_venue = (possessed_start..=possessed_start + MAX_POSSESSED_WORD_COUNT)
        .take_while(|&index| {
            text.get_separator(index) <= Separator::Hyphen
                && !has_marker(index, Marker::OriginAfter)
                && !has_marker(index, Marker::PossessiveAfter)
        })
        .any(|index| has_marker(index, Marker::Postposition));
    if is_venue {
        Role::Venue
    } else {
        Role::Possessive
    }
}

/// Whether the name at `span` of `text` is used in another sense, judging by its grammar and by
/// the words of `context`.
pub fn has_other_sense(text: &TokenizedText, span: &Range<usize>, context: &AnalyzedText) -> bool {
    if find_governing_word(text, span.start)
        .is_some_and(|index| Lexicon::get().has_marker(text, index, Marker::TitleBefore))
    {
        return true;
    }
    let ambiguities = Lexicon::get()
        .ambiguous_names
        .get(text.get_span(span.clone()));
    ambiguities.iter().any(|ambiguity| match ambiguity {
        Ambiguity::CommonWord => !is_marked_as_place(text, span),
        Ambiguity::TrailingWord => {
            let stands_alone = text.get_separator(span.start) == Separator::Stop
                || (text.is_capitalized(span.start) && starts_phrase(text, span.start));
            let starts_longer_name =
                text.get_separator(span.end) == Separator::Space && text.is_capitalized(span.end);
            (!stands_alone || starts_longer_name) && !is_marked_as_place(text, span)
        }
        Ambiguity::OtherSense(phrases) => [&context.title, &context.summary]
            .into_iter()
            .any(|part| phrases.find_all(part).next().is_some()),
    })
}

fn is_marked_as_place(text: &TokenizedText, span: &Range<usize>) -> bool {
    is_label(text, span) || (starts_phrase(text, span.start) && has_place_role(text, span))
}

/// Whether the name at `span` is also a common word.
pub fn is_common_word(text: &TokenizedText, span: &Range<usize>) -> bool {
    let ambiguities = Lexicon::get()
        .ambiguous_names
        .get(text.get_span(span.clone()));
    ambiguities
        .iter()
        .any(|ambiguity| matches!(ambiguity, Ambiguity::CommonWord))
}

/// Whether `span` is all of a leading label, as in "Sagar: ..." or "Sagar News: ...".
fn is_label(text: &TokenizedText, span: &Range<usize>) -> bool {
    span.start == 0
        && (text.get_separator(span.end) == Separator::Stop
            || Lexicon::get().has_marker(text, span.end, Marker::Desk))
}

/// Whether no word modifies the one at `start`, as in "Nagarjuna Sagar" or "मलिन बस्ती".
fn starts_phrase(text: &TokenizedText, start: usize) -> bool {
    if text.get_separator(start) > Separator::Space {
        return true;
    }
    match text.tokens()[start].case {
        LetterCase::Lower => false,
        LetterCase::Caseless => Lexicon::get().has_marker(text, start - 1, Marker::PhraseBoundary),
        LetterCase::Capitalized | LetterCase::Upper => {
            !text.is_capitalized(start - 1)
                || Lexicon::get().has_marker(text, start - 1, Marker::VenueBefore)
        }
    }
}
