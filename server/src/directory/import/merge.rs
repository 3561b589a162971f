//! Decides what each row of an import file does to the stored entries.

use std::collections::{HashMap, HashSet};

use uuid::Uuid;

use super::listing::Listing;
use super::rows::{ImportFile, ImportRow, MAX_NAMESAKE_COUNT, RowIssue};
use crate::directory::entry::{EntrySource, ServiceType};
use crate::text;

/// OpenStreetMap often has a point and an outline for one hospital, up to this far apart.
const SAME_FACILITY_DISTANCE_KM: f64 = 0.3;

pub struct StoredEntry {
    pub id: Uuid,
    pub source: EntrySource,
    pub source_id: Option<String>,
    /// Whether a moderator added, edited, checked or deleted the entry.
    pub is_moderated: bool,
    pub listing: Listing,
    /// The values before a moderator's first edit.
    pub original_listing: Option<Listing>,
}

pub struct ImportPlan {
    pub source: EntrySource,
    pub rows: Vec<PlannedRow>,
}

pub struct PlannedRow {
    pub position: String,
    pub source_id: Option<String>,
    pub action: Action,
    pub warnings: Vec<RowIssue>,
}

#[derive(Debug, PartialEq)]
pub enum Action {
    Add(Listing),
    Update(Uuid, Listing),
    KeepUnchanged,
    KeepModerated,
    Skip(RowIssue),
}

impl ImportPlan {
    pub fn has_usable_row(&self) -> bool {
        let mut actions = self.rows.iter().map(|row| &row.action);
        actions.any(|action| !matches!(action, Action::Skip(_)))
    }
}

pub fn plan_import(file: ImportFile, stored_entries: &[StoredEntry]) -> ImportPlan {
    let ImportFile { source, mut rows } = file;
    skip_duplicates(&mut rows);
    let matches = match_stored_entries(&rows, stored_entries);
    let plan_row = |(row, entry): (ImportRow, Option<&StoredEntry>)| PlannedRow {
        position: row.position,
        source_id: row.source_id,
        warnings: row.warnings,
        action: match (row.listing, entry) {
            (Err(issue), _) => Action::Skip(issue),
            (Ok(listing), None) => Action::Add(listing),
            (Ok(listing), Some(entry)) => merge_listing(listing, source, entry),
        },
    };
    let rows = rows.into_iter().zip(matches).map(plan_row).collect();
    ImportPlan { source, rows }
}

/// Skips each row that repeats an earlier one and adds no phone number, or has too many namesakes.
/// Rows with a phone number count as earlier.
fn skip_duplicates(rows: &mut [ImportRow]) {
    let mut accepted_positions = ListingIndex::default();
    let mut issues = Vec::new();
    let mut usable_rows: Vec<_> = iterate_usable_rows(rows).collect();
    usable_rows.sort_by_key(|(_, _, listing)| listing.phone.is_none());
    for (index, row, listing) in usable_rows {
        let covers_phone =
            |other: &Listing, _: &String| listing.phone.is_none() || listing.phone == other.phone;
        if let Some(position) = accepted_positions.find_best_match(listing, covers_phone) {
            issues.push((index, RowIssue::Duplicate(position.clone())));
        } else if accepted_positions.get_namesakes(listing).len() < MAX_NAMESAKE_COUNT {
            accepted_positions.insert(listing, &row.position);
        } else {
            issues.push((index, RowIssue::TooManyNamesakes));
        }
    }
    for (index, issue) in issues {
        rows[index].listing = Err(issue);
    }
}

/// Pairs each row with a stored entry, by source id first. No entry is paired twice.
fn match_stored_entries<'a>(
    rows: &[ImportRow],
    stored_entries: &'a [StoredEntry],
) -> Vec<Option<&'a StoredEntry>> {
    let mut entries_by_source_id = HashMap::new();
    let mut entries_by_listing = ListingIndex::default();
    for entry in stored_entries {
        entries_by_source_id.extend(entry.source_id.as_ref().map(|id| (id, entry)));
        for listing in entry.original_listing.iter().chain([&entry.listing]) {
            entries_by_listing.insert(listing, entry);
        }
    }

    let mut matches = vec![None; rows.len()];
    for (index, row, _) in iterate_usable_rows(rows) {
        let source_id = row.source_id.as_ref();
        matches[index] = source_id.and_then(|id| entries_by_source_id.remove(id));
    }
    let mut paired_ids: HashSet<Uuid> = matches.iter().flatten().map(|entry| entry.id).collect();
    for (index, _, listing) in iterate_usable_rows(rows) {
        if matches[index].is_none() {
            // Several rows can describe one moderated entry; none of them may add it again.
            let is_available = |_: &Listing, entry: &StoredEntry| {
                entry.is_moderated || !paired_ids.contains(&entry.id)
            };
            matches[index] = entries_by_listing.find_best_match(listing, is_available);
            paired_ids.extend(matches[index].map(|entry| entry.id));
        }
    }
    matches
}

fn iterate_usable_rows(rows: &[ImportRow]) -> impl Iterator<Item = (usize, &ImportRow, &Listing)> {
    let rows = rows.iter().enumerate();
    rows.filter_map(|(index, row)| Some((index, row, row.listing.as_ref().ok()?)))
}

/// A source updates its own entries. It replaces another source's entry if it adds the phone
/// number or is more trusted.
fn merge_listing(mut listing: Listing, source: EntrySource, entry: &StoredEntry) -> Action {
    if entry.is_moderated {
        return Action::KeepModerated;
    }
    listing.point = listing.point.or(entry.listing.point);
    let is_preferred = source == entry.source
        || (listing.phone.is_some(), source) > (entry.listing.phone.is_some(), entry.source);
    if is_preferred && listing != entry.listing {
        Action::Update(entry.id, listing)
    } else {
        Action::KeepUnchanged
    }
}

/// The type, state, city and normalized name.
type ListingKey = (ServiceType, String, String, String);

/// Finds the value stored for another listing of the same facility.
struct ListingIndex<'a, T>(HashMap<ListingKey, Vec<(&'a Listing, &'a T)>>);

impl<T> Default for ListingIndex<'_, T> {
    fn default() -> Self {
        Self(HashMap::new())
    }
}

impl<'a, T> ListingIndex<'a, T> {
    fn insert(&mut self, listing: &'a Listing, value: &'a T) {
        let namesakes = self.0.entry(build_key(listing)).or_default();
        namesakes.push((listing, value));
    }

    fn get_namesakes(&self, listing: &Listing) -> &[(&'a Listing, &'a T)] {
        self.0.get(&build_key(listing)).map_or(&[], Vec::as_slice)
    }

    /// Prefers a listing with the same phone number, then the nearest one.
    fn find_best_match(
        &self,
        listing: &Listing,
        filter: impl Fn(&Listing, &T) -> bool,
    ) -> Option<&'a T> {
        self.get_namesakes(listing)
            .iter()
            .filter(|(other, value)| filter(other, value))
            .filter_map(|(other, value)| {
                let distance_km = measure_match_distance(listing, other)?;
                Some((other.phone != listing.phone, distance_km, *value))
            })
            .min_by(|left, right| left.0.cmp(&right.0).then(left.1.total_cmp(&right.1)))
            .map(|(_, _, value)| value)
    }
}

fn build_key(listing: &Listing) -> ListingKey {
    let name = text::normalize(&listing.name).replace(' ', "");
    (
        listing.service_type,
        listing.state.clone(),
        listing.city.clone(),
        name,
    )
}

/// Returns the distance in km between two namesakes, or `None` if they are different facilities:
/// apart, and without a common subscriber number. Branches do share short and toll-free numbers.
fn measure_match_distance(left: &Listing, right: &Listing) -> Option<f64> {
    let Some((left_point, right_point)) = left.point.zip(right.point) else {
        return Some(f64::INFINITY);
    };
    let distance_km = left_point.distance_km(right_point);
    let is_subscriber_number = |phone: &String| phone.starts_with('+');
    let has_common_number =
        left.phone == right.phone && left.phone.as_ref().is_some_and(is_subscriber_number);
    (distance_km <= SAME_FACILITY_DISTANCE_KM || has_common_number).then_some(distance_km)
}
