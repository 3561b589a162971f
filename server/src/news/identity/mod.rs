//! Decides when two feed items are the same article.

#[cfg(test)]
mod tests;

use std::collections::{HashMap, HashSet};
use std::sync::LazyLock;

use chrono::NaiveDate;
use regex::Regex;
use sha2::{Digest, Sha256};
use url::Url;

use super::parser::FeedItem;

const CLICK_ID_PARAMETERS: [&str; 3] = ["fbclid", "gclid", "igshid"];
/// These name the referrer, unless their value has a digit and may therefore identify the article.
const REFERRER_PARAMETERS: [&str; 5] = ["from", "pfrom", "ref", "source", "src"];
const AMP_PARAMETERS: [&str; 2] = ["amp", "outputType"];
/// A shorter guid may be the item's position in the feed, which the next article takes over.
const MIN_RELIABLE_GUID_LENGTH: usize = 4;

/// Matches the publisher's article id at the end of a link path. The general form leaves out the
/// lengths of Unix timestamps, which different articles can share.
static ARTICLE_ID: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(
        r"(?x)
          (?: articleshow/[0-9]+\.cms
            | /article[0-9]+\.ece
            | -(?:[0-9]{7,9}|[0-9]{15}) (?:\.html)? )$",
    )
    .expect("the article id pattern is valid")
});

/// Matches a guid that is unique across a publisher's feeds: a URL or a long number.
static GLOBAL_GUID: LazyLock<Regex> =
    LazyLock::new(|| Regex::new(r"://|[0-9]{6}").expect("the guid pattern is valid"));

/// Returns the first 64 bits of the SHA-256 digest of `parts`. The value is stored, so it must
/// not change between releases.
pub fn hash_parts<Part: AsRef<[u8]>>(parts: &[Part]) -> i64 {
    let mut hasher = Sha256::new();
    for part in parts {
        hasher.update(part);
        hasher.update([0]);
    }
    let mut prefix = [0; 8];
    prefix.copy_from_slice(&hasher.finalize()[..8]);
    i64::from_be_bytes(prefix)
}

/// Returns `link` without its analytics parameters. The other parameters keep their encoding.
pub fn remove_tracking_parameters(link: &Url) -> Url {
    let query = filter_query(link, |name, value| !is_tracking_parameter(name, value));
    let mut link = link.clone();
    link.set_query(Some(query.as_str()).filter(|query| !query.is_empty()));
    link
}

/// Returns a key that is equal for all links to one article: it ignores the scheme, the mobile
/// and AMP variants, tracking parameters and, when the path ends in an article id, the slug.
pub fn build_link_key(link: &Url) -> String {
    let host = get_site_host(link);
    let segments: Vec<&str> = link
        .path()
        .split('/')
        .filter(|segment| !["", "amp", "lite"].contains(segment))
        .collect();
    let path = format!("/{}", segments.join("/")).replace("-amp.html", ".html");
    match ARTICLE_ID.find(&path).map(|id| id.as_str()) {
        Some(article_id) if !is_date_suffix(article_id) => format!("{host} {article_id}"),
        _ => {
            let link = remove_tracking_parameters(link);
            let query = filter_query(&link, |name, _| !AMP_PARAMETERS.contains(&name));
            format!("{host}{path}?{query}")
        }
    }
}

/// Returns, for each of `items`, a key that identifies the article by its guid when its link
/// changes. A guid that is very short, or that differently titled items share, identifies an
/// article only together with its title.
pub fn build_guid_keys(items: &[FeedItem], feed_url: &Url) -> Vec<Option<String>> {
    let mut titles_by_guid: HashMap<Option<&str>, HashSet<&str>> = HashMap::new();
    for item in items {
        let titles = titles_by_guid.entry(item.guid.as_deref()).or_default();
        titles.insert(&item.title);
    }
    let build_key = |item: &FeedItem| {
        let guid = item.guid.as_deref()?;
        let scope = if GLOBAL_GUID.is_match(guid) {
            get_site_host(&item.link)
        } else {
            feed_url.as_str()
        };
        let is_reliable =
            guid.len() >= MIN_RELIABLE_GUID_LENGTH && titles_by_guid[&Some(guid)].len() == 1;
        let title = if is_reliable { "" } else { &item.title };
        Some(format!("{scope} {guid} {title}"))
    };
    items.iter().map(build_key).collect()
}

fn get_site_host(link: &Url) -> &str {
    let host = link.host_str().unwrap_or_default();
    match host.split_once('.') {
        Some(("www" | "m" | "amp", site_host)) => site_host,
        _ => host,
    }
}

fn is_tracking_parameter(name: &str, value: &str) -> bool {
    name.starts_with("utm_")
        || CLICK_ID_PARAMETERS.contains(&name)
        || REFERRER_PARAMETERS.contains(&name) && !value.bytes().any(|byte| byte.is_ascii_digit())
}

fn filter_query(link: &Url, is_kept: impl Fn(&str, &str) -> bool) -> String {
    let mut pairs: Vec<&str> = link.query().unwrap_or_default().split('&').collect();
    pairs.retain(|pair| {
        let (name, value) = pair.split_once('=').unwrap_or((pair, ""));
        is_kept(name, value)
    });
    pairs.join("&")
}

/// Reports whether `suffix` is a date such as `-20260907`, which different articles share.
fn is_date_suffix(suffix: &str) -> bool {
    let digits = suffix.trim_start_matches('-').trim_end_matches(".html");
    let is_date = |format| NaiveDate::parse_from_str(digits, format).is_ok();
    digits.len() == 8
        && (digits.starts_with("20") && is_date("%Y%m%d")
            || digits[4..].starts_with("20") && is_date("%d%m%Y"))
}
