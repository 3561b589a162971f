//! The operator's list of feeds.

#[cfg(test)]
mod tests;

use std::collections::HashSet;
use std::path::Path;

use anyhow::{Context, anyhow, bail, ensure};
use url::Url;

use super::identity::hash_parts;
use crate::config::parse_http_url;
use crate::language::Language;
use crate::places::{City, Gazetteer};
use crate::spreadsheet::{Row, Sheet, decode_text};

const REQUIRED_COLUMNS: [&str; 5] = ["publisher", "language", "city", "state", "url"];

#[derive(Debug, Clone)]
pub struct Feed {
    /// A hash of the other fields.
    pub id: i64,
    pub publisher: String,
    pub language: Language,
    /// `None` for a state or national feed.
    pub city: Option<&'static City>,
    pub state: Option<&'static str>,
    pub url: Url,
    /// The publisher prints times on a 12-hour clock without AM or PM.
    pub has_twelve_hour_clock: bool,
}

#[derive(Debug)]
pub struct Catalog {
    feeds: Vec<Feed>,
}

impl Catalog {
    pub fn load(path: &Path) -> anyhow::Result<Self> {
        let read_catalog = || Self::parse(&std::fs::read(path)?);
        read_catalog().with_context(|| format!("cannot load FEED_CATALOG_PATH={}", path.display()))
    }

    /// Fails with one line per invalid row. A repeated row is ignored.
    fn parse(bytes: &[u8]) -> anyhow::Result<Self> {
        let sheet = Sheet::parse(&decode_text(bytes)?, &REQUIRED_COLUMNS)?;
        let mut feeds = Vec::new();
        let mut errors = Vec::new();
        for row in sheet.rows() {
            match parse_feed_row(&row) {
                Ok(feed) => feeds.push(feed),
                Err(error) => errors.push(format!("line {}: {error}", row.line_number)),
            }
        }
        ensure!(errors.is_empty(), errors.join("\n"));
        let mut feed_ids = HashSet::new();
        feeds.retain(|feed| feed_ids.insert(feed.id));
        Ok(Self { feeds })
    }

    pub fn feeds(&self) -> &[Feed] {
        &self.feeds
    }

    /// Returns the languages in which `city` has a feed of its own.
    pub fn list_languages(&self, city: &City) -> Vec<Language> {
        let has_feed = |language: &Language| {
            self.feeds.iter().any(|feed| {
                feed.language == *language && feed.city.is_some_and(|own| std::ptr::eq(own, city))
            })
        };
        [Language::En, Language::Hi]
            .into_iter()
            .filter(has_feed)
            .collect()
    }
}

fn parse_feed_row(row: &Row) -> anyhow::Result<Feed> {
    row.check_cell_count()?;
    let publisher = row.get("publisher");
    ensure!(
        !publisher.is_empty() && !publisher.contains(char::is_control),
        "publisher must be one line of text, got {publisher:?}"
    );
    let language = parse_language(row.get("language"))?;
    let url = parse_http_url(row.get("url"))
        .map_err(|error| anyhow!("url {:?} is invalid: {error}", row.get("url")))?;
    let state = parse_state(row.get("state"))?;
    let city = parse_city(row.get("city"), state)?;
    let state = city.map(|city| city.state).or(state);
    let has_twelve_hour_clock = match row.get("clock") {
        "" | "24" => false,
        "12" => true,
        clock => bail!("clock must be 12, 24 or empty, got {clock:?}"),
    };
    let id = hash_parts(&[
        publisher,
        language.as_str(),
        city.map_or("", |city| city.name),
        state.unwrap_or_default(),
        url.as_str(),
        row.get("clock"),
    ]);
    Ok(Feed {
        id,
        publisher: publisher.to_owned(),
        language,
        city,
        state,
        url,
        has_twelve_hour_clock,
    })
}

fn parse_language(text: &str) -> anyhow::Result<Language> {
    match text.to_ascii_lowercase().as_str() {
        "en" => Ok(Language::En),
        "hi" => Ok(Language::Hi),
        _ => bail!("language must be en or hi, got {text:?}"),
    }
}

fn parse_state(name: &str) -> anyhow::Result<Option<&'static str>> {
    if name.is_empty() {
        return Ok(None);
    }
    let state = Gazetteer::get().resolve_state(name);
    Ok(Some(
        state
            .with_context(|| format!("state {name:?} is not in the gazetteer"))?
            .name,
    ))
}

fn parse_city(name: &str, state: Option<&str>) -> anyhow::Result<Option<&'static City>> {
    if name.is_empty() {
        return Ok(None);
    }
    let region = state.unwrap_or("India");
    let city = Gazetteer::get().resolve_city(name, state);
    Ok(Some(city.with_context(|| {
        format!("the gazetteer has no city {name:?} in {region}")
    })?))
}
