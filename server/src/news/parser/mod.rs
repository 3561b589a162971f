//! Parsing of RSS and Atom documents into plain-text items.

mod dates;
mod decoding;
mod markup;
mod repair;
#[cfg(test)]
mod tests;

use std::sync::LazyLock;

use chrono::{DateTime, Utc};
use feed_rs::model::Entry;
use feed_rs::parser::{Builder, ParseFeedError};
use regex::bytes::Regex;
use url::Url;

pub use dates::parse_timestamp;

/// Items after this many are ignored.
const MAX_ITEM_COUNT: usize = 1000;
/// Bounds the memory of the parsed document. An item has about 15 elements.
const MAX_ELEMENT_COUNT: usize = 50_000;
const MAX_TITLE_LENGTH: usize = 300;
const MAX_SUMMARY_LENGTH: usize = 600;
const MAX_LINK_LENGTH: usize = 2000;
/// Bounds the cost of recovery, which parses the document's header once per item.
const MAX_RECOVERY_HEADER_BYTES: usize = 16 * 1024;

static ITEM_TAG: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"(?-u)<(?:item|entry)[\s>]|</(?:item|entry)>").expect("the item pattern is valid")
});

static ROOT_TAG: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"(?-u)<(?:rss|feed|rdf:RDF)[\s>]").expect("the root pattern is valid")
});

/// One article of a feed, as the publisher states it.
#[derive(Debug, Clone, PartialEq)]
pub struct FeedItem {
    pub title: String,
    /// Empty when the feed has no description or only repeats the title.
    pub summary: String,
    pub link: Url,
    pub guid: Option<String>,
    pub stated_at: Option<DateTime<Utc>>,
}

#[derive(Debug, thiserror::Error)]
pub enum ParseError {
    #[error("response is not a valid RSS or Atom feed")]
    Invalid(#[from] ParseFeedError),
    #[error("feed has more than {MAX_ELEMENT_COUNT} elements")]
    TooManyElements,
}

/// Parses `body`, resolving relative links against `feed_url`. An item that is malformed, has no
/// title or has no HTTP(S) link is dropped, and the other items are kept.
pub fn parse_feed(body: &[u8], feed_url: &Url) -> Result<Vec<FeedItem>, ParseError> {
    let xml = repair::repair_xml(decoding::decode_document(body).as_bytes())?;
    let entries = parse_entries(&xml).or_else(|error| recover_entries(&xml).ok_or(error))?;
    Ok(entries
        .into_iter()
        .take(MAX_ITEM_COUNT)
        .filter_map(|entry| convert_entry(entry, feed_url))
        .collect())
}

fn parse_entries(xml: &[u8]) -> Result<Vec<Entry>, ParseFeedError> {
    let parser = Builder::new()
        .timestamp_parser(parse_timestamp)
        .id_generator(|_, _, _| String::new())
        .sanitize_content(false)
        .build();
    Ok(parser.parse(xml)?.entries)
}

/// Parses each item of a malformed or truncated document as a document of its own. Returns
/// `None` when no item is well-formed.
fn recover_entries(xml: &[u8]) -> Option<Vec<Entry>> {
    let tags: Vec<_> = ITEM_TAG.find_iter(xml).take(2 * MAX_ITEM_COUNT).collect();
    let header = &xml[..tags.first()?.start()];
    if header.len() > MAX_RECOVERY_HEADER_BYTES {
        return None;
    }
    let footer: &[u8] = match ROOT_TAG.find(header)?.as_bytes() {
        [b'<', b'r', b's', b's', _] => b"</channel></rss>",
        [b'<', b'f', ..] => b"</feed>",
        _ => b"</rdf:RDF>",
    };
    let entries: Vec<Entry> = tags
        .array_windows()
        .filter(|[start, _]| !start.as_bytes().starts_with(b"</"))
        .map(|[start, end]| [header, &xml[start.start()..end.end()], footer].concat())
        .filter_map(|document| parse_entries(&document).ok())
        .flatten()
        .collect();
    (!entries.is_empty()).then_some(entries)
}

fn convert_entry(entry: Entry, feed_url: &Url) -> Option<FeedItem> {
    let link = find_article_link(&entry, feed_url)?;
    let title = markup::extract_text(&entry.title?.content, MAX_TITLE_LENGTH);
    if !title.chars().any(char::is_alphanumeric) {
        return None;
    }
    let summary = entry
        .summary
        .map(|summary| markup::extract_text(&summary.content, MAX_SUMMARY_LENGTH))
        .filter(|summary| !title.starts_with(summary.trim_end_matches(['.', '।', '…'])))
        .unwrap_or_default();
    Some(FeedItem {
        title,
        summary,
        link,
        guid: Some(entry.id).filter(|guid| !guid.is_empty()),
        stated_at: entry.published.or(entry.updated),
    })
}

/// Returns the entry's own link, or its guid when that is a URL and the entry has no link.
fn find_article_link(entry: &Entry, feed_url: &Url) -> Option<Url> {
    let href = entry
        .links
        .iter()
        .filter(|link| link.target.is_none())
        .filter(|link| link.rel.as_deref().is_none_or(|rel| rel == "alternate"))
        .map(|link| link.href.trim())
        .find(|href| !href.is_empty());
    let link = match href {
        Some(href) if href.starts_with('/') => feed_url.join(href),
        Some(href) => Url::parse(&href.replace("&amp;", "&")),
        None => Url::parse(&entry.id),
    };
    link.ok().filter(|link| {
        matches!(link.scheme(), "http" | "https") && link.as_str().len() <= MAX_LINK_LENGTH
    })
}
