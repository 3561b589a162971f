//! The rules that turn a feed's items into headlines to store.

use std::collections::HashSet;

use chrono::{DateTime, TimeDelta, Timelike, Utc};

use super::catalog::Feed;
use super::identity::{build_guid_keys, build_link_key, hash_parts, remove_tracking_parameters};
use super::parser::FeedItem;
use super::relevance::{Origin, find_cities};
use super::topic::{Topic, classify_topic};
use super::{HeadlineId, MAX_HEADLINE_AGE};
use crate::places::City;
use crate::text::AnalyzedText;
use crate::time::to_ist;

const RETENTION: TimeDelta = TimeDelta::days(7);
/// An item without a usable date would return as new if its row were pruned while the feed still
/// lists it, so such a row is kept longer.
const UNDATED_RETENTION: TimeDelta = TimeDelta::days(90);

#[derive(Debug)]
pub struct NewHeadline {
    pub id: HeadlineId,
    pub guid_hash: Option<i64>,
    pub title: String,
    pub summary: String,
    pub link: String,
    pub topic: Option<Topic>,
    pub published_at: DateTime<Utc>,
    pub expires_at: DateTime<Utc>,
    pub cities: Vec<&'static City>,
}

/// What one version of a feed adds to the previous one.
#[derive(Debug)]
pub struct FeedChanges {
    pub headlines: Vec<NewHeadline>,
    /// The hashes of all items of this version.
    pub item_hashes: Vec<i64>,
}

/// Matches the `items` whose hash is not among `previous_item_hashes`. An item that is too old or
/// belongs to no city yields no headline.
pub fn collect_changes(
    feed: &Feed,
    items: Vec<FeedItem>,
    previous_item_hashes: &[i64],
    now: DateTime<Utc>,
) -> FeedChanges {
    let previous_item_hashes: HashSet<&i64> = previous_item_hashes.iter().collect();
    let item_hashes: Vec<i64> = items.iter().map(hash_item).collect();
    let guid_keys = build_guid_keys(&items, &feed.url);
    let headlines = items
        .into_iter()
        .zip(guid_keys)
        .zip(&item_hashes)
        .filter(|(_, item_hash)| !previous_item_hashes.contains(item_hash))
        .filter_map(|((item, guid_key), _)| build_headline(feed, item, guid_key, now))
        .collect();
    FeedChanges {
        headlines,
        item_hashes,
    }
}

fn hash_item(item: &FeedItem) -> i64 {
    let stated_at = item
        .stated_at
        .map_or(0, |time| time.timestamp())
        .to_string();
    hash_parts(&[item.link.as_str(), &item.title, &item.summary, &stated_at])
}

fn build_headline(
    feed: &Feed,
    item: FeedItem,
    guid_key: Option<String>,
    now: DateTime<Utc>,
) -> Option<NewHeadline> {
    let stated_at = item
        .stated_at
        .and_then(|time| resolve_stated_time(time, feed.has_twelve_hour_clock, now));
    if stated_at.is_some_and(|time| time <= now - MAX_HEADLINE_AGE) {
        return None;
    }
    let link = remove_tracking_parameters(&item.link);
    let text = AnalyzedText::new(&item.title, &item.summary);
    let origin = Origin {
        feed_city: feed.city,
        feed_state: feed.state,
        link: link.as_str(),
    };
    let cities = find_cities(&text, &origin);
    if cities.is_empty() {
        return None;
    }
    let language = feed.language.as_str();
    Some(NewHeadline {
        id: HeadlineId(hash_parts(&[language, &build_link_key(&link)])),
        guid_hash: guid_key.map(|key| hash_parts(&[language, &key])),
        topic: classify_topic(&text),
        title: item.title,
        summary: item.summary,
        link: link.into(),
        published_at: stated_at.unwrap_or(now),
        expires_at: stated_at.map_or(now + UNDATED_RETENTION, |time| time + RETENTION),
        cities,
    })
}

/// Returns the latest reading of `stated_at` that is not after `now`. A 12-hour clock without AM
/// or PM has two readings; any other clock has one.
fn resolve_stated_time(
    stated_at: DateTime<Utc>,
    has_twelve_hour_clock: bool,
    now: DateTime<Utc>,
) -> Option<DateTime<Utc>> {
    let half_day = TimeDelta::hours(12);
    let other_reading = match to_ist(stated_at).hour() {
        1..=11 if has_twelve_hour_clock => stated_at + half_day,
        12 if has_twelve_hour_clock => stated_at - half_day,
        _ => stated_at,
    };
    [stated_at, other_reading]
        .into_iter()
        .filter(|reading| *reading <= now)
        .max()
}

#[cfg(test)]
mod tests {
    use super::*;

    fn parse_ist(time: &str) -> DateTime<Utc> {
        format!("2026-09-07T{time}:00+05:30").parse().unwrap()
    }

    fn resolve_twelve_hour_time(stated: &str, now: &str) -> Option<DateTime<Utc>> {
        resolve_stated_time(parse_ist(stated), true, parse_ist(now))
    }

    #[test]
    fn twelve_o_clock_fetched_in_the_morning_is_after_midnight() {
        assert_eq!(
            resolve_twelve_hour_time("12:53", "06:07"),
            Some(parse_ist("00:53"))
        );
    }

    #[test]
    fn twelve_hour_time_is_pm_once_that_has_passed() {
        assert_eq!(
            resolve_twelve_hour_time("07:00", "18:59"),
            Some(parse_ist("07:00"))
        );
        assert_eq!(
            resolve_twelve_hour_time("07:00", "19:10"),
            Some(parse_ist("19:00"))
        );
    }

    #[test]
    fn hour_outside_the_twelve_hour_clock_is_taken_as_stated() {
        assert_eq!(
            resolve_twelve_hour_time("00:30", "20:00"),
            Some(parse_ist("00:30"))
        );
    }

    #[test]
    fn ordinary_clock_has_one_reading() {
        let stated_at = parse_ist("07:00");
        assert_eq!(
            resolve_stated_time(stated_at, false, parse_ist("19:10")),
            Some(stated_at)
        );
    }

    #[test]
    fn future_time_has_no_reading() {
        assert_eq!(resolve_twelve_hour_time("07:00", "06:00"), None);
    }
}
