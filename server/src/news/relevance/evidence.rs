//! Collects what a title or a summary says about the story's location.

use std::ops::Range;

use super::desk::find_label;
use super::lexicon::{Lexicon, Meaning};
use super::localities::LocalityIndex;
use super::mentions::{Mention, Role, find_mentions, has_other_sense, is_venue};
use crate::places::City;
use crate::text::{AnalyzedText, Separator, TokenizedText};

/// The score of naming the city, or one of its landmarks or neighbourhoods.
const PLACE_SCORE: i32 = 3;
/// The score of setting the story in another state or country.
const OTHER_REGION_SCORE: i32 = -3;
/// Local cues are common in every kind of story, so their total is capped.
const MAX_LOCAL_CUE_SCORE: i32 = 3;

/// Post office names have at most this many words that a headline repeats.
const MAX_LOCALITY_WORD_COUNT: usize = 3;
/// A neighbourhood's name of this many characters is unlikely to be anything else.
const MIN_DISTINCTIVE_LENGTH: usize = 7;

/// The mentions of a title or a summary, with its desk prefix or dateline set apart.
pub struct Evidence<'a> {
    pub text: &'a TokenizedText,
    pub label: Option<Mention>,
    pub mentions: Vec<Mention>,
}

impl<'a> Evidence<'a> {
    /// `text` is the title or the summary of `context`.
    pub fn collect(text: &'a TokenizedText, context: &AnalyzedText) -> Self {
        let mut mentions = find_mentions(text);
        let label = find_label(text, &mentions).map(|index| mentions.remove(index));
        mentions
            .retain(|mention| mention.is_cue() || !has_other_sense(text, &mention.span, context));
        Self {
            text,
            label,
            mentions,
        }
    }

    /// Whether any mention, the label included, has `meaning`.
    pub fn has_meaning(&self, meaning: Meaning) -> bool {
        let mut mentions = self.label.iter().chain(&self.mentions);
        mentions.any(|mention| mention.meanings().any(|other| other == meaning))
    }

    /// Returns the strongest role in which `city` or one of its landmarks is named.
    pub fn get_role(&self, city: &'static City) -> Option<Role> {
        let roles = self.mentions.iter().flat_map(|mention| {
            mention.meanings().filter_map(|meaning| match meaning {
                Meaning::City(named) if named == city => Some(mention.role),
                Meaning::Landmark(owner) if owner == city => Some(mention.role.max(Role::Plain)),
                _ => None,
            })
        });
        roles.max()
    }

    /// Whether the text names a well-known neighbourhood of `city`, or sets the story in any of its
    /// urban localities, and does not set it in another state or country.
    pub fn names_locality(&self, city: &'static City) -> bool {
        let is_locality = |span: Range<usize>| {
            self.mentions
                .iter()
                .all(|mention| !mention.span.contains(&span.start))
                && is_venue(self.text, &span)
                && LocalityIndex::get(city).contains(self.text, span)
        };
        !self.is_in_other_region(city)
            && (self.has_meaning(Meaning::Neighbourhood(city))
                || list_short_spans(self.text).any(is_locality))
    }

    /// Returns how local to `city` the text is; state, national and world news is negative.
    pub fn measure_locality(&self, city: &'static City) -> i32 {
        let (mut local_score, mut wide_score) = (0, 0);
        for mention in &self.mentions {
            let score = score_mention(mention, city);
            local_score += score.max(0);
            wide_score += score.min(0);
        }
        let label_score = match &self.label {
            Some(label) if label.is_city() => 0,
            // "UP:" also heads local incidents, so the city's own state counts little.
            Some(label)
                if label
                    .meanings()
                    .any(|meaning| meaning == Meaning::State(city.state)) =>
            {
                -1
            }
            Some(label) => score_mention(label, city),
            None => 0,
        };
        let names_place = self.get_role(city) >= Some(Role::Possessive)
            || (self.has_meaning(Meaning::Neighbourhood(city)) && !self.is_in_other_region(city));
        local_score.min(MAX_LOCAL_CUE_SCORE)
            + wide_score
            + label_score
            + PLACE_SCORE * i32::from(names_place)
    }

    fn is_in_other_region(&self, city: &City) -> bool {
        self.mentions
            .iter()
            .any(|mention| score_mention(mention, city) == OTHER_REGION_SCORE)
    }

    /// Whether the label is a locality of `city`, even if another city has the same name.
    pub fn has_locality_label(&self, city: &City) -> bool {
        self.label
            .as_ref()
            .is_some_and(|label| LocalityIndex::get(city).contains(self.text, label.span.clone()))
    }

    /// Returns the city of the neighbourhood that `mention` names, if it can be nothing else. A short
    /// name may be a person's, and a generic one ("New Town") may be abroad, so these must be venues.
    pub fn find_sole_owner(&self, mention: &Mention) -> Option<&'static City> {
        let Some(meaning @ Meaning::Neighbourhood(city)) = mention.meanings().next() else {
            return None;
        };
        let is_generic = |index| {
            !Lexicon::get()
                .place_words
                .get(self.text.get_word(index))
                .is_empty()
        };
        let is_distinctive = self.text.get_span(mention.span.clone()).chars().count()
            >= MIN_DISTINCTIVE_LENGTH
            && !mention.span.clone().all(is_generic);
        let weakest_role = if is_distinctive {
            Role::Incidental
        } else {
            Role::Venue
        };
        (mention.role >= weakest_role && mention.meanings().all(|other| other == meaning))
            .then_some(city)
    }

    /// Lists the states that the text names.
    pub fn states(&self) -> impl Iterator<Item = &'static str> {
        let meanings = self
            .label
            .iter()
            .chain(&self.mentions)
            .flat_map(Mention::meanings);
        meanings.filter_map(|meaning| match meaning {
            Meaning::State(state) => Some(state),
            _ => None,
        })
    }
}

fn list_short_spans(text: &TokenizedText) -> impl Iterator<Item = Range<usize>> {
    (0..text.len()).flat_map(move |start| {
        (start + 1..=start + MAX_LOCALITY_WORD_COUNT)
            .take_while(move |&end| {
                end == start + 1 || text.get_separator(end - 1) == Separator::Space
            })
            .map(move |end| start..end)
    })
}

fn score_mention(mention: &Mention, city: &City) -> i32 {
    if mention.is_city() {
        return 0;
    }
    let scores = mention
        .meanings()
        .map(|meaning| match (meaning, mention.role) {
            (Meaning::Cue(score), _) => score,
            (Meaning::State(_) | Meaning::Foreign, Role::Incidental) => 0,
            (Meaning::State(state), _) if state == city.state => -2,
            (Meaning::State(_) | Meaning::Foreign, Role::Venue) => OTHER_REGION_SCORE,
            (Meaning::State(_) | Meaning::Foreign, Role::Plain) => -2,
            (Meaning::State(_) | Meaning::Foreign, _) => -1,
            _ => 0,
        });
    scores.max().unwrap_or(0)
}
