//! Compares two reports.

use chrono::{DateTime, Utc};

use super::STORY_WINDOW;
use super::terms::{Term, TermId, TermKind, extract_terms};
use crate::places::City;
use crate::text::AnalyzedText;

/// The least share of their titles' weight that two reports of one event have in common.
const MIN_OVERLAP: f32 = 0.55;
/// The same, when both name one location and one kind of event.
const MIN_OVERLAP_AT_ONE_LOCATION: f32 = 0.42;
/// Without a shared location, this many shared details (rare words and numbers) are required.
const MIN_DETAIL_COUNT: usize = 2;
/// A publisher rarely reports one event twice, but often runs similar titles on different events.
const MIN_SAME_PUBLISHER_OVERLAP: f32 = 0.9;
/// A summary has many words, so sharing one of them means less.
const SUMMARY_WEIGHT: f32 = 0.5;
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
        Self {
            title: extract_terms(&text.title, text, city),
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
        let min_overlap = if self.publisher == other.publisher {
            MIN_SAME_PUBLISHER_OVERLAP
        } else {
            MIN_OVERLAP_AT_ONE_LOCATION
        };
        (overlap >= min_overlap && self.has_same_details(other, overlap)).then_some(overlap)
    }

    fn has_same_details(&self, other: &Self, overlap: f32) -> bool {
        if PARTICIPANT_KINDS
            .into_iter()
            .any(|kind| self.has_conflict(other, kind))
        {
            return false;
        }
        if self.has_location_of(other) || other.has_location_of(self) {
            // Numbers may differ here, because a toll rises between reports.
            return overlap >= MIN_OVERLAP || self.count_shared(other, &[TermKind::Event]) > 0;
        }
        let has_two_locations =
            self.locations().next().is_some() && other.locations().next().is_some();
        overlap >= MIN_OVERLAP
            && !has_two_locations
            && !self.has_conflict(other, TermKind::Number)
            && self.count_shared(other, &[TermKind::Rare, TermKind::Number]) >= MIN_DETAIL_COUNT
    }

    /// Counts the terms of `kinds` that both titles have.
    fn count_shared(&self, other: &Self, kinds: &[TermKind]) -> usize {
        let terms = self.title.iter().filter(|term| kinds.contains(&term.kind));
        terms
            .filter(|term| contains_term(&other.title, term.id))
            .count()
    }

    /// The locations in the title or, if it has none, in the summary.
    fn locations(&self) -> impl Iterator<Item = &Term> {
        let is_location = |term: &&Term| term.kind == TermKind::Location;
        let has_title_location = self.title.iter().any(|term| is_location(&term));
        let terms = if has_title_location {
            &self.title
        } else {
            &self.summary
        };
        terms.iter().filter(is_location)
    }

    fn has_location_of(&self, other: &Self) -> bool {
        other.locations().any(|location| self.contains(location.id))
    }

    fn contains(&self, id: TermId) -> bool {
        contains_term(&self.title, id) || contains_term(&self.summary, id)
    }

    /// Returns the share of this title's weight that `other` contains.
    fn measure_coverage(&self, other: &Self) -> f32 {
        let get_shared_weight = |term: &Term| {
            if contains_term(&other.title, term.id) {
                get_weight(term)
            } else if contains_term(&other.summary, term.id) {
                get_weight(term) * SUMMARY_WEIGHT
            } else {
                0.0
            }
        };
        self.title.iter().map(get_shared_weight).sum::<f32>()
            / self.title.iter().map(get_weight).sum::<f32>()
    }

    /// Whether each title has a term of `kind` that the other report lacks.
    fn has_conflict(&self, other: &Self, kind: TermKind) -> bool {
        let has_own_term = |report: &Self, other: &Self| {
            report
                .title
                .iter()
                .any(|term| term.kind == kind && !other.contains(term.id))
        };
        has_own_term(self, other) && has_own_term(other, self)
    }
}

fn contains_term(terms: &[Term], id: TermId) -> bool {
    terms.iter().any(|term| term.id == id)
}

fn get_weight(term: &Term) -> f32 {
    match term.kind {
        TermKind::Common => 0.3,
        TermKind::Location => 1.5,
        _ => 1.0,
    }
}
