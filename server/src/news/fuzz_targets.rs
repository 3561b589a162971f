//! Fuzz targets for everything that reads a publisher's document.

use super::catalog::Feed;
use super::ingest::collect_changes;
use super::parser::{parse_feed, parse_timestamp};
use crate::fuzzer::run_fuzzer;
use crate::language::Language;
use crate::places::Gazetteer;

const FEEDS: [&str; 3] = [
    r#"<?xml version="1.0" encoding="UTF-8"?><rss version="2.0" xmlns:itunes="http://www.itunes.com/dtds/podcast-1.0.dtd"><channel><ttl>5</ttl>
    <item><title>No water in Gomti Nagar, Sector 4 &amp; KGMU</title><link>https://news.example/lucknow/a-1.cms?utm_source=rss</link>
    <description><![CDATA[<p>LUCKNOW: Supply stops at <b>6 am</b>.</p>]]></description><guid>1</guid>
    <pubDate>Mon, 07 Sep 2026 10:00:00 +0530</pubDate><itunes:duration>1:02:03</itunes:duration></item>
    <item><title>लखनऊ: हज़रतगंज में आग, 3 घायल</title><link>/b</link><enclosure url="/c" length="1" type="image/png"/></item></channel></rss>"#,
    r#"<feed xmlns="http://www.w3.org/2005/Atom"><entry><id>https://news.example/a</id><title type="html">Kanpur road shut</title>
    <link rel="alternate" href="https://news.example/a"/><updated>2026-09-07T10:00:00Z</updated>
    <summary type="xhtml"><div>अलीगंज में <i>जाम</i></div></summary></entry></feed>"#,
    r#"<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#" xmlns="http://purl.org/rss/1.0/" xmlns:dc="http://purl.org/dc/elements/1.1/">
    <channel/><item><title>Lucknow's zoo reopens</title><link>https://news.example/a</link><dc:date>2026-09-07</dc:date></item></rdf:RDF>"#,
];
const FEED_TOKENS: [&str; 24] = [
    "<",
    ">",
    "/>",
    "\"",
    "&",
    "&#0;",
    "&#xD800;",
    "&amp;lt;",
    "<![CDATA[",
    "]]>",
    "<!--",
    "-->",
    "<item>",
    "</item>",
    "<entry>",
    "</title>",
    "<script>",
    "<?xml encoding='utf-16'?>",
    "<!DOCTYPE a [",
    " xml:base=\"a\"",
    " Delhi ",
    " नगर ",
    ":",
    "%",
];
const TIMESTAMPS: [&str; 4] = [
    "Mon, 07 Sep 2026 10:00:00 +0530",
    "2026-09-07T10:00:00.123Z",
    "September 7, 2026 12:05 PM GMT+5:30 (IST)",
    "31/12/99",
];
const TIMESTAMP_TOKENS: [&str; 10] = [
    ":", "/", "60", "24", "9999", "feb", "am", "pst", "-23:59", "T",
];

#[test]
#[ignore = "time-boxed; see docs/reliability.md"]
fn fuzz_feed_parser() {
    let feed = Feed {
        id: 1,
        publisher: "Daily".to_owned(),
        language: Language::En,
        city: Gazetteer::get().resolve_city("Lucknow", None),
        state: Some("Uttar Pradesh"),
        url: "https://news.example/rss.xml".parse().unwrap(),
        has_twelve_hour_clock: true,
    };
    let now = "2026-09-07T12:00:00Z".parse().unwrap();
    run_fuzzer("feed", &FEEDS, &FEED_TOKENS, |body| {
        let Ok(items) = parse_feed(body, &feed.url) else {
            return false;
        };
        for headline in collect_changes(&feed, items, &[], now).headlines {
            let text = [headline.title, headline.summary, headline.link].concat();
            assert!(
                !text.contains(char::is_control),
                "control character in {text:?}"
            );
        }
        true
    });
}

#[test]
#[ignore = "time-boxed; see docs/reliability.md"]
fn fuzz_timestamp_parser() {
    run_fuzzer("timestamp", &TIMESTAMPS, &TIMESTAMP_TOKENS, |bytes| {
        parse_timestamp(&String::from_utf8_lossy(bytes)).is_some()
    });
}
