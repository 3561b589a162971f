//! Groups publishers' reports of one event, within one city and language.
//!
//! Merging two events is worse than missing a merge, so any conflicting detail keeps reports apart.

mod report;
mod terms;

use std::collections::HashMap;

use chrono::TimeDelta;

pub use report::Report;
use terms::TermId;

/// Reports published further apart than this are different stories.
pub const STORY_WINDOW: TimeDelta = TimeDelta::hours(24);

/// Only this many of the latest reports with a term are candidates, which bounds the search.
const MAX_CANDIDATES_PER_TERM: usize = 24;

/// The reports seen so far, each with the `Id` of its story. Insert them oldest first.
#[derive(Debug)]
pub struct StoryIndex<Id> {
    reports: Vec<(Report, Id)>,
    report_indexes_by_term: HashMap<TermId, Vec<usize>>,
}

impl<Id> Default for StoryIndex<Id> {
    fn default() -> Self {
        Self {
            reports: Vec::new(),
            report_indexes_by_term: HashMap::new(),
        }
    }
}

impl<Id: PartialEq> StoryIndex<Id> {
    /// Returns the story of the most similar report of the same event, if there is one and no
    /// other report of that story sets it elsewhere.
    pub fn find_story(&self, report: &Report) -> Option<&Id> {
        let mut candidates: Vec<usize> = report
            .search_terms()
            .filter_map(|term| self.report_indexes_by_term.get(&term))
            .flat_map(|indexes| indexes.iter().rev().take(MAX_CANDIDATES_PER_TERM))
            .copied()
            .collect();
        candidates.sort_unstable();
        let mut similar_reports = candidates
            .chunk_by(|left, right| left == right)
            .filter(|shared_terms| shared_terms.len() > 1)
            .map(|shared_terms| &self.reports[shared_terms[0]]);
        let (_, story_id) = similar_reports
            .clone()
            .filter_map(|(candidate, id)| Some((report.score_match(candidate)?, id)))
            .max_by(|(left, _), (right, _)| left.total_cmp(right))?;
        // A report without a location must not link events in two locations.
        let is_elsewhere = similar_reports
            .any(|(candidate, id)| id == story_id && report.has_other_location(candidate));
        (!is_elsewhere).then_some(story_id)
    }

    pub fn insert(&mut self, report: Report, story_id: Id) {
        for term in report.search_terms() {
            let indexes = self.report_indexes_by_term.entry(term).or_default();
            indexes.push(self.reports.len());
        }
        self.reports.push((report, story_id));
    }
}

#[cfg(test)]
mod tests;
