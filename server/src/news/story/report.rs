//! Compares two reports.

use chrono::{DateTime, Utc};

use super::STORY_WINDOW;
use super::terms::{Term, TermId, TermKind, extract_terms, extract_topic_term};
use crate::places::City;
use crate::text::AnalyzedText;

/// The least share of their titles' weight that two reports of one event have in common.
const MIN_OVERLAP: f32 = 0.4;
/// The same, when both name one kind of event, or one location and its details.
const MIN_OVERLAP_OF_SAME_EVENT: f32 = 0.3;
/// Titles with one kind of event and this overlap are rewordings, which need fewer details.
const MIN_REWORDING_OVERLAP: f32 = 0.5;
/// At one location, an incident's numbers may differ from this overlap on, because a toll rises.
const MIN_RISING_TOLL_OVERLAP: f32 = 0.6;
/// The weight of a location and one more term. Two incidents in one neighbourhood can share it.
const BASE_SHARED_WEIGHT: f32 = 3.0;
/// Without a shared location, this many shared details (rare words and numbers) are required.
const MIN_DETAIL_COUNT: usize = 2;
/// The least weight that such titles share: two details alone can be one person's name.
const MIN_DETAILED_WEIGHT: f32 = 2.5;
/// This many shared details outweigh a different site or kind of incident, and more of them a
/// different number.
const CONCLUSIVE_DETAIL_COUNT: usize = 3;
/// A publisher rarely reports one event twice, but often runs similar titles on different events.
const MIN_SAME_PUBLISHER_OVERLAP: f32 = 0.9;
/// A summary has many words, so sharing one of them means less.
const SUMMARY_WEIGHT: f32 = 0.5;
const DETAIL_KINDS: [TermKind; 3] = [TermKind::Rare, TermKind::Number, TermKind::SmallNumber];
const NUMBER_KINDS: [TermKind; 2] = [TermKind::Number, TermKind::SmallNumber];
const EVENT_KINDS: [TermKind; 2] = [TermKind::Incident, TermKind::Event];
const SITE_KINDS: [TermKind; 2] = [TermKind::Site, TermKind::Premises];
const SCENE_KINDS: [TermKind; 3] = [TermKind::Site, TermKind::Premises, TermKind::Vehicle];
const PARTICIPANT_KINDS: [TermKind; 4] = [
    TermKind::Person,
    TermKind::Occupation,
    TermKind::Vehicle,
    TermKind::Thing,
];

/// One publisher's report, reduced to what identifies its event.
#[derive(Debug)]
pub struct Report {
    title: Vec<Term>,
    summary: Vec<Term>,
    publisher: String,
    published_at: DateTime<Utc>,
}

impl Report {
    pub fn new(
        text: &AnalyzedText,
        city: &City,
        publisher: &str,
        published_at: DateTime<Utc>,
    ) -> Self {
        let mut title = extract_terms(&text.title, text, city);
        title.extend(extract_topic_term(text));
        Self {
            title,
            summary: extract_terms(&text.summary, text, city),
            publisher: publisher.to_owned(),
            published_at,
        }
    }

    /// The terms by which a later report finds this one.
    pub(super) fn search_terms(&self) -> impl Iterator<Item = TermId> {
        let terms = self
            .title
            .iter()
            .filter(|term| term.kind != TermKind::Common);
        terms.map(|term| term.id)
    }

    /// Returns the overlap of the reports, from 0 to 1, if they describe the same event.
    pub(super) fn score_match(&self, other: &Self) -> Option<f32> {
        if (self.published_at - other.published_at).abs() > STORY_WINDOW {
            return None;
        }
        let overlap = (self.measure_coverage(other) + other.measure_coverage(self)) / 2.0;
        let is_match = overlap >= MIN_OVERLAP_OF_SAME_EVENT
            && (self.publisher != other.publisher || self.is_repeated_by(other, overlap))
            && self.has_enough_in_common(other, overlap)
            && !self.is_contradicted_by(other, overlap);
        is_match.then_some(overlap)
    }

    /// Whether both reports have a location, and none in common.
    pub(super) fn has_other_location(&self, other: &Self) -> bool {
        self.locations().next().is_some()
            && other.locations().next().is_some()
            && !self.has_same_location(other)
    }

    /// Whether the titles are almost the same. The titles of a daily column differ only in a number.
    fn is_repeated_by(&self, other: &Self, overlap: f32) -> bool {
        overlap >= MIN_SAME_PUBLISHER_OVERLAP && !self.is_disjoint(other, &NUMBER_KINDS)
    }

    fn has_enough_in_common(&self, other: &Self, overlap: f32) -> bool {
        let has_same_event = self.has_shared(other, &EVENT_KINDS);
        let is_rewording = has_same_event && overlap >= MIN_REWORDING_OVERLAP;
        let detail_count = self.count_shared(other, &DETAIL_KINDS);
        let is_detailed = detail_count >= MIN_DETAIL_COUNT;
        let shared_weight = self
            .measure_shared_weight(other)
            .max(other.measure_shared_weight(self));
        if self.has_same_location(other) {
            let is_distinctive = is_rewording
                || self.has_shared(other, &[TermKind::Event])
                || (self.has_shared(other, &[TermKind::Rare])
                    && !self.is_disjoint(other, &EVENT_KINDS));
            (overlap >= MIN_OVERLAP || has_same_event || is_detailed)
                && (shared_weight > BASE_SHARED_WEIGHT
                    || (is_distinctive && shared_weight >= BASE_SHARED_WEIGHT))
        } else {
            (overlap >= MIN_OVERLAP || has_same_event)
                && ((is_detailed && shared_weight >= MIN_DETAILED_WEIGHT)
                    || (is_rewording && detail_count > 0 && shared_weight >= BASE_SHARED_WEIGHT))
        }
    }

    fn is_contradicted_by(&self, other: &Self, overlap: f32) -> bool {
        if self.has_other_location(other)
            || PARTICIPANT_KINDS
                .into_iter()
                .any(|kind| self.has_conflict(other, &[kind]))
        {
            return true;
        }
        let detail_count = self.count_shared(other, &DETAIL_KINDS);
        let has_same_location = self.has_same_location(other);
        let has_other_number = self.is_disjoint(other, &NUMBER_KINDS);
        if has_other_number && !has_same_location {
            return detail_count <= CONCLUSIVE_DETAIL_COUNT;
        }
        if detail_count >= CONCLUSIVE_DETAIL_COUNT {
            return false;
        }
        let has_same_incident = self.has_shared(other, &[TermKind::Incident]);
        let has_other_incident = self.is_disjoint(other, &[TermKind::Incident]);
        // A fire in a car is not the fire in a shop.
        let site_kinds: &[TermKind] = if has_same_incident {
            &SCENE_KINDS
        } else {
            &SITE_KINDS
        };
        let has_other_site = self.is_disjoint(other, site_kinds);
        if has_same_location {
            let has_other_toll =
                has_same_incident && has_other_number && overlap < MIN_RISING_TOLL_OVERLAP;
            self.has_conflict(other, &[TermKind::KnownPlace])
                || (has_other_incident && detail_count < MIN_DETAIL_COUNT)
                || ((has_other_site || has_other_toll) && detail_count == 0)
        } else {
            has_other_incident || has_other_site
        }
    }

    fn has_shared(&self, other: &Self, kinds: &[TermKind]) -> bool {
        self.count_shared(other, kinds) > 0
    }

    /// Counts the terms of `kinds` that both titles have.
    fn count_shared(&self, other: &Self, kinds: &[TermKind]) -> usize {
        self.list_terms(kinds)
            .filter(|term| contains_term(&other.title, term.id))
            .count()
    }

    fn list_terms(&self, kinds: &[TermKind]) -> impl Iterator<Item = &Term> {
        self.title.iter().filter(|term| kinds.contains(&term.kind))
    }

    /// The locations in the title or, if it has none, in the summary.
    fn locations(&self) -> impl Iterator<Item = &Term> {
        let is_location =
            |term: &&Term| matches!(term.kind, TermKind::KnownPlace | TermKind::Location);
        let has_title_location = self.title.iter().any(|term| is_location(&term));
        let terms = if has_title_location {
            &self.title
        } else {
            &self.summary
        };
        terms.iter().filter(is_location)
    }

    fn has_same_location(&self, other: &Self) -> bool {
        self.locations().any(|location| other.contains(location.id))
            || other.locations().any(|location| self.contains(location.id))
    }

    fn contains(&self, id: TermId) -> bool {
        contains_term(&self.title, id) || contains_term(&self.summary, id)
    }

    /// Returns the share of this title's weight that `other` contains.
    fn measure_coverage(&self, other: &Self) -> f32 {
        self.measure_shared_weight(other) / self.title.iter().map(get_weight).sum::<f32>()
    }

    fn measure_shared_weight(&self, other: &Self) -> f32 {
        let get_shared_weight = |term: &Term| {
            if contains_term(&other.title, term.id) {
                get_weight(term)
            } else if contains_term(&other.summary, term.id) {
                get_weight(term) * SUMMARY_WEIGHT
            } else {
                0.0
            }
        };
        self.title.iter().map(get_shared_weight).sum()
    }

    /// Whether each title has a term of `kinds` that the other report lacks.
    fn has_conflict(&self, other: &Self, kinds: &[TermKind]) -> bool {
        self.list_terms(kinds).any(|term| !other.contains(term.id))
            && other.list_terms(kinds).any(|term| !self.contains(term.id))
    }

    /// Whether both titles have terms of `kinds`, and none in common.
    fn is_disjoint(&self, other: &Self, kinds: &[TermKind]) -> bool {
        self.has_conflict(other, kinds) && !self.has_shared(other, kinds)
    }
}

fn contains_term(terms: &[Term], id: TermId) -> bool {
    terms.iter().any(|term| term.id == id)
}

fn get_weight(term: &Term) -> f32 {
    match term.kind {
        TermKind::Common | TermKind::Unit => 0.25,
        TermKind::Generic | TermKind::SmallNumber => 0.5,
        TermKind::Site
        | TermKind::Premises
        | TermKind::Person
        | TermKind::Occupation
        | TermKind::Vehicle => 0.75,
        TermKind::Incident
        | TermKind::Event
        | TermKind::Thing
        | TermKind::Number
        | TermKind::Rare => 1.0,
        TermKind::KnownPlace | TermKind::Location => 2.0,
    }
}
