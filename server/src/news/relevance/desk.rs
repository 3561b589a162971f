//! Finds the city that filed a story: in a desk prefix, a dateline or the link's section.

use url::Url;

use super::lexicon::{Lexicon, Marker};
use super::mentions::Mention;
use crate::places::{City, Gazetteer};
use crate::text::{Separator, TokenizedText};

const MAX_LABEL_WORD_COUNT: usize = 6;

/// Returns the index in `mentions` of the place that a leading label names, as in "Agra News:",
/// "UP:", "आगरा, संवाददाता।" or "Agra, Jan 9 (PTI)".
pub fn find_label(text: &TokenizedText, mentions: &[Mention]) -> Option<usize> {
    let follows_agency = |index: usize| {
        text.get_separator(index - 1) == Separator::Bracket
            && text.get_separator(index) == Separator::Bracket
    };
    let end = (1..=MAX_LABEL_WORD_COUNT.min(text.len().saturating_sub(1)))
        .find(|&index| text.get_separator(index) == Separator::Stop || follows_agency(index))?;
    let place_index = mentions.iter().position(|mention| !mention.is_cue())?;
    let place = &mentions[place_index];
    let mut index = 0;
    while index < end {
        index = if index == place.span.start {
            place.span.end
        } else if text.is_number(index) {
            index + 1
        } else {
            Lexicon::get().find_marker_end(text, index, Marker::Desk)?
        };
    }
    (place.span.end <= end).then_some(place_index)
}

/// Returns the city that a directory of `link` names, such as `/agra/` or `/agra-news/`.
pub fn find_section_city(link: &str, state: Option<&str>) -> Option<&'static City> {
    let gazetteer = Gazetteer::get();
    let url = Url::parse(link).ok()?;
    let mut directories = url.path().trim_end_matches('/').rsplit('/').skip(1);
    directories.find_map(|directory| {
        let name = directory.trim_end_matches("-news");
        let city = gazetteer.resolve_city(name, None)?;
        Some(gazetteer.resolve_city(name, state).unwrap_or(city))
    })
}
