use proptest::prelude::*;

use super::*;

const HEADER: &str = r#"<?xml version="1.0" encoding="UTF-8"?><rss version="2.0"><channel>"#;
const LINK: &str = "<link>https://news.example/a</link>";

fn parse_bytes(body: &[u8]) -> Result<Vec<FeedItem>, ParseError> {
    parse_feed(body, &"https://news.example/rss.xml".parse().unwrap())
}

fn build_document(items: &[&str]) -> String {
    let items: String = items
        .iter()
        .map(|item| format!("<item>{item}</item>"))
        .collect();
    format!("{HEADER}<title>News & views</title>{items}</channel></rss>")
}

fn parse_item(content: &str) -> FeedItem {
    parse_bytes(build_document(&[content]).as_bytes())
        .unwrap()
        .remove(0)
}

fn parse_title(title: &str) -> String {
    parse_item(&format!("<title>{title}</title>{LINK}")).title
}

fn parse_summary(description: &str) -> String {
    let content = format!("<title>Road shut</title>{LINK}<description>{description}</description>");
    parse_item(&content).summary
}

fn parse_link(link_element: &str) -> String {
    parse_item(&format!("<title>Road shut</title>{link_element}"))
        .link
        .into()
}

fn parse_titles(body: &[u8]) -> Vec<String> {
    parse_bytes(body)
        .unwrap()
        .into_iter()
        .map(|item| item.title)
        .collect()
}

/// Parses a feed in which `content` is the item between two valid ones.
fn parse_titles_around(content: &str) -> Vec<String> {
    let first = format!("<title>First</title>{LINK}");
    let last = format!("<title>Last</title>{LINK}");
    parse_titles(build_document(&[&first, content, &last]).as_bytes())
}

#[test]
fn reads_padded_cdata_fields() {
    let item = parse_item(
        "<title> <![CDATA[ R&D <centre> opens ]]> </title>
         <link> <![CDATA[ https://news.example/a ]]> </link>
         <guid isPermaLink=\"false\">article-1</guid>
         <description><![CDATA[It employs 40 people [report]]]></description>
         <pubDate><![CDATA[Sun, 31 May 2026 01:43:38 +0530]]> </pubDate>",
    );

    let expected = FeedItem {
        title: "R&D <centre> opens".into(),
        summary: "It employs 40 people [report]".into(),
        link: "https://news.example/a".parse().unwrap(),
        guid: Some("article-1".into()),
        stated_at: Some("2026-05-30T20:13:38Z".parse().unwrap()),
    };
    assert_eq!(item, expected);
}

#[test]
fn reads_atom_entries() {
    let body = r#"<feed xmlns="http://www.w3.org/2005/Atom"><entry>
        <title type="html">Road &lt;b&gt;shut&lt;/b&gt;</title>
        <link rel="enclosure" href="https://news.example/a.jpg"/>
        <link href="https://news.example/a?b=1&c=2"/>
        <updated>2026-09-07T10:00:00Z</updated></entry></feed>"#;

    let item = parse_bytes(body.as_bytes()).unwrap().remove(0);

    assert_eq!(item.title, "Road shut");
    assert_eq!(item.link.as_str(), "https://news.example/a?b=1&c=2");
    assert_eq!(
        item.stated_at,
        Some("2026-09-07T10:00:00Z".parse().unwrap())
    );
}

#[test]
fn keeps_a_bare_ampersand_in_a_title() {
    assert_eq!(parse_title("R&D centre opens"), "R&D centre opens");
}

#[test]
fn keeps_a_bare_ampersand_in_a_link() {
    let link = parse_link("<link>https://news.example/a?id=1&copy=2</link>");
    assert_eq!(link, "https://news.example/a?id=1&copy=2");
}

#[test]
fn decodes_html_entities() {
    assert_eq!(parse_title("Ward&nbsp;5&rsquo;s park"), "Ward 5’s park");
    assert_eq!(
        parse_title("<![CDATA[Ward&nbsp;5&#8217;s park]]>"),
        "Ward 5’s park"
    );
}

#[test]
fn decodes_double_escaped_entities() {
    assert_eq!(parse_title("&amp;#39;Smart&amp;#39; road"), "'Smart' road");
}

#[test]
fn keeps_angle_brackets_that_are_not_markup() {
    assert_eq!(
        parse_title("Why &lt;ward 5&gt; floods"),
        "Why <ward 5> floods"
    );
    assert_eq!(parse_title("Why <ward 5> floods"), "Why <ward 5> floods");
    assert_eq!(parse_title("AQI < 50 at last"), "AQI < 50 at last");
}

#[test]
fn keeps_the_text_of_markup_in_a_title() {
    assert_eq!(parse_title("a <b>bold</b> c"), "a bold c");
}

#[test]
fn removes_control_characters() {
    assert_eq!(
        parse_title("Road\u{8} shut&#0;&#xD800;&#99999999999;"),
        "Road shut"
    );
}

#[test]
fn keeps_joiners_and_nuktas_for_display() {
    let title = "\u{95b}िले में कर्\u{200d}फ्यू";
    assert_eq!(parse_title(title), title);
}

#[test]
fn truncates_a_long_title_at_a_word_boundary() {
    let title = parse_title(&"सड़क ".repeat(200));
    assert!(title.chars().count() <= MAX_TITLE_LENGTH);
    assert!(title.ends_with("सड़क…"));
}

#[test]
fn strips_markup_from_a_summary() {
    let description = r#"<![CDATA[<a href="/a"><img src="a.jpg" /></a><p>One.</p><p>Two.</p>
        <script>track()</script>]]>"#;
    assert_eq!(parse_summary(description), "One. Two.");
}

#[test]
fn drops_a_summary_that_repeats_the_title() {
    assert_eq!(parse_summary("&lt;p&gt;Road shut.&lt;/p&gt;"), "");
}

#[test]
fn keeps_an_item_with_an_empty_description() {
    assert_eq!(
        parse_item(&format!("<description/><title>Road shut</title>{LINK}")).summary,
        ""
    );
}

#[test]
fn resolves_a_relative_link() {
    assert_eq!(
        parse_link("<link>/city/a</link>"),
        "https://news.example/city/a"
    );
}

#[test]
fn uses_a_url_guid_when_the_link_is_missing() {
    assert_eq!(
        parse_link("<guid>https://news.example/b</guid>"),
        "https://news.example/b"
    );
}

#[test]
fn drops_an_item_whose_link_is_not_http() {
    for link in [
        "javascript:alert(1)",
        "ftp://news.example/a",
        "not a link",
        "",
    ] {
        let content = format!("<title>Dropped</title><link>{link}</link>");
        assert_eq!(parse_titles_around(&content), ["First", "Last"], "{link}");
    }
}

#[test]
fn drops_an_item_without_a_title() {
    assert_eq!(
        parse_titles_around(&format!("<title> </title>{LINK}")),
        ["First", "Last"]
    );
}

#[test]
fn drops_only_the_malformed_item() {
    for content in [
        "<title>Unclosed",
        "<title>A</title><author>B</writer>",
        "<item><link>",
    ] {
        assert_eq!(parse_titles_around(content), ["First", "Last"], "{content}");
    }
}

#[test]
fn keeps_the_complete_items_of_a_truncated_feed() {
    let body = format!("{HEADER}<item><title>First</title>{LINK}</item><item><title>Sec");
    assert_eq!(parse_titles(body.as_bytes()), ["First"]);
}

#[test]
fn accepts_a_byte_order_mark_or_whitespace_before_the_declaration() {
    let document = build_document(&[&format!("<title>Road shut</title>{LINK}")]);
    for prefix in ["\u{feff}", "\r\n  ", "\u{feff}\n"] {
        assert_eq!(
            parse_titles(format!("{prefix}{document}").as_bytes()),
            ["Road shut"]
        );
    }
}

#[test]
fn decodes_the_declared_encoding() {
    let document = build_document(&[&format!("<title>Café & bar</title>{LINK}")]);
    let document = document.replace("UTF-8", "ISO-8859-1");
    let latin1: Vec<u8> = document.chars().map(|character| character as u8).collect();
    assert_eq!(parse_titles(&latin1), ["Café & bar"]);
}

#[test]
fn decodes_utf_16() {
    let document = build_document(&[&format!("<title>दिन & रात</title>{LINK}")]);
    let units = std::iter::once(0xfeff).chain(document.encode_utf16());
    assert_eq!(
        parse_titles(&units.flat_map(u16::to_le_bytes).collect::<Vec<_>>()),
        ["दिन & रात"]
    );
}

#[test]
fn keeps_an_item_whose_summary_is_cut_inside_a_character() {
    let content = format!("<title>Road shut</title>{LINK}<description>सड़क~</description>");
    let mut body = build_document(&[&content]).into_bytes();
    *body.iter_mut().find(|byte| **byte == b'~').unwrap() = 0xe0;
    assert_eq!(parse_titles(&body), ["Road shut"]);
}

#[test]
fn ignores_a_second_xml_declaration() {
    let content = r#"<?xml version="1.0" encoding="utf-16"?>"#;
    assert_eq!(parse_titles_around(content), ["First", "Last"]);
}

#[test]
fn ignores_xml_base() {
    let link = parse_link(r#"<link xml:base="https://other.example/">/a</link>"#);
    assert_eq!(link, "https://news.example/a");
}

#[test]
fn rejects_a_document_with_too_many_elements() {
    let document = build_document(&vec![""; MAX_ELEMENT_COUNT]);
    assert!(matches!(
        parse_bytes(document.as_bytes()),
        Err(ParseError::TooManyElements)
    ));
}

#[test]
fn accepts_a_feed_without_items() {
    assert_eq!(parse_bytes(build_document(&[]).as_bytes()).unwrap(), []);
}

#[test]
fn ignores_items_past_the_limit() {
    let content = format!("<title>Road shut</title>{LINK}");
    let document = build_document(&vec![content.as_str(); MAX_ITEM_COUNT + 1]);
    assert_eq!(parse_titles(document.as_bytes()).len(), MAX_ITEM_COUNT);
}

#[test]
fn rejects_an_html_page() {
    assert!(parse_bytes(b"<!DOCTYPE html><html><title>Not found</title></html>").is_err());
}

#[test]
fn rejects_deeply_nested_elements() {
    let document = build_document(&[&"<a>".repeat(300_000)]);
    assert!(parse_bytes(document.as_bytes()).is_err());
}

#[test]
fn skips_deeply_nested_media_groups() {
    let groups = "<m:group>".repeat(20_000) + &"</m:group>".repeat(20_000);
    for namespace in [
        "http://search.yahoo.com/mrss/",
        "http://search.yahoo.com/mrss&#47;",
    ] {
        let media = format!(r#"<m:group xmlns:m="{namespace}">{groups}</m:group>"#);

        let item = parse_item(&format!("<title>Road shut</title>{media}{LINK}"));

        assert_eq!(item.title, "Road shut");
    }
}

#[test]
fn does_not_expand_declared_entities() {
    let document = build_document(&[&format!("<title>Road &name;</title>{LINK}")]);
    let document = document.replace("<rss", r#"<!DOCTYPE rss [<!ENTITY name "shut">]><rss"#);
    assert_eq!(parse_titles(document.as_bytes()), ["Road &name;"]);
}

proptest! {
    #![proptest_config(crate::text::build_seeded_config())]

    #[test]
    fn keeps_the_neighbours_of_an_arbitrary_item(
        content in "(</?(title|link|b|guid)>|&#?[a-z0-9]{0,3};?|[<>& =/]|[a-zक-ह]{1,4}){0,12}",
    ) {
        let titles = parse_titles_around(&content);
        prop_assert_eq!(titles.first().unwrap(), "First");
        prop_assert_eq!(titles.last().unwrap(), "Last");
    }

    #[test]
    fn returns_titles_without_control_characters(title in "a[^<]{0,40}") {
        prop_assert!(!parse_title(&title).chars().any(char::is_control));
    }
}
