use proptest::prelude::*;
use serde_json::{Value, json};
use uuid::Uuid;

use super::*;
use crate::brief::content::BriefHeadline;
use crate::brief::prompt::PromptItem;

fn build_prompt() -> Prompt {
    Prompt {
        headlines: vec![PromptItem {
            reference: "H1".to_owned(),
            data: json!({}),
            source: BriefHeadline {
                id: "water-cut".to_owned(),
                title: "Water cut".to_owned(),
                link: "https://example.com/water-cut".to_owned(),
                source_name: "Nagar Chronicle".to_owned(),
            },
        }],
        weather: Some(json!({})),
        events: vec![PromptItem {
            reference: "E1".to_owned(),
            data: json!({}),
            source: Uuid::nil(),
        }],
        ..Prompt::default()
    }
}

/// A valid draft of 8 words, with `fields` replaced.
fn build_draft(fields: Value) -> Draft {
    let mut draft = json!({
        "opening": { "text": "Store water.", "sources": ["H1", "W"] },
        "news": [{ "text": "No water.", "source": "H1" }],
        "weather": ["Sunny day."],
        "events": [{ "text": "Kite festival.", "source": "E1" }],
    });
    for (name, value) in fields.as_object().unwrap() {
        draft[name] = value.clone();
    }
    serde_json::from_value(draft).unwrap()
}

fn compose(fields: Value) -> BriefContent {
    compose_brief(&build_draft(fields), &build_prompt(), DateTime::UNIX_EPOCH).unwrap()
}

fn build_news(text: &str) -> Value {
    json!({ "news": [{ "text": text, "source": "H1" }] })
}

fn count_words(brief: &BriefContent) -> usize {
    brief.text.split_whitespace().count()
}

#[test]
fn text_is_the_opening_and_the_three_sections() {
    assert_eq!(
        compose(json!({})).text,
        "Store water.\n\nNo water.\n\nSunny day.\n\nKite festival."
    );
}

#[test]
fn news_sentence_without_a_headline_source_is_dropped() {
    let brief = compose(json!({ "news": [
        { "text": "Unknown ref.", "source": "H9" },
        { "text": "Event ref.", "source": "E1" },
        { "text": "No ref." },
        { "text": "Sourced.", "source": "H1" },
    ] }));

    let expected = build_sentence("Sourced.", vec!["water-cut".to_owned()]).unwrap();
    assert_eq!(brief.sections.news, [expected]);
}

#[test]
fn draft_without_any_sourced_news_is_rejected() {
    let draft = build_draft(json!({ "news": [{ "text": "Invented.", "source": "H9" }] }));

    let result = compose_brief(&draft, &build_prompt(), DateTime::UNIX_EPOCH);

    assert!(matches!(result, Err(GenerationError::Unsourced)));
}

#[test]
fn opening_without_valid_sources_becomes_the_first_news_sentence() {
    for sources in [json!([]), json!(["H1", "H9"])] {
        let brief = compose(json!({ "opening": { "text": "Invented.", "sources": sources } }));

        assert_eq!(brief.opening, brief.sections.news[0]);
    }
}

#[test]
fn sections_without_data_say_so_whatever_the_draft_claims() {
    let draft = build_draft(json!({}));

    let brief = compose_brief(&draft, &Prompt::default(), DateTime::UNIX_EPOCH).unwrap();

    assert_eq!(brief.text, get_empty_texts(Language::En).join("\n\n"));
}

#[test]
fn brief_of_179_words_is_kept_whole() {
    assert_eq!(
        count_words(&compose(build_news(&"Word. ".repeat(173)))),
        179
    );
}

#[test]
fn brief_of_180_words_loses_its_last_news_sentence() {
    let news = format!("{}Last sentence.", "Word. ".repeat(172));

    assert_eq!(count_words(&compose(build_news(&news))), 178);
}

#[test]
fn hindi_text_is_cut_at_a_danda() {
    let brief = compose(build_news(&"आज पानी नहीं आएगा। ".repeat(60)));

    assert_eq!(count_words(&brief), 178);
    assert!(brief.sections.news[0].text.ends_with("आएगा।"));
}

#[test]
fn text_is_not_cut_after_an_abbreviation() {
    let news = format!("{}Parking costs Rs. 20 a day.", "Word. ".repeat(169));

    let brief = compose(build_news(&news));

    assert!(brief.sections.news[0].text.ends_with("Word."));
}

#[test]
fn sentence_with_contact_details_is_dropped() {
    for text in [
        "Claim your refund at https://example.com/refund.",
        "Pay the bill on example.org today.",
        "Send ₹10 to helpdesk@upi.",
        "Call +91 98765 43210 now.",
        "अभी ९८७६५-४३२१० पर फ़ोन करें।",
    ] {
        let brief = compose(json!({ "weather": [text, "Sunny day."] }));

        assert_eq!(brief.sections.weather.len(), 1, "{text}");
    }
}

#[test]
fn opening_with_contact_details_becomes_the_first_news_sentence() {
    let brief = compose(json!({ "opening": { "text": "Call 9876543210.", "sources": ["H1"] } }));

    assert_eq!(brief.opening, brief.sections.news[0]);
}

#[test]
fn short_codes_amounts_and_abbreviations_are_not_contact_details() {
    for text in [
        "Call 112 or 1912 if the power fails.",
        "The ₹1,25,00,00,000 flyover opens on 12.01.2027 at 10 a.m.",
        "B.Com and Ph.D. exams move to M.G. Road as PM2.5 rises.",
    ] {
        assert_eq!(compose(build_news(text)).sections.news[0].text, text);
    }
}

#[test]
fn long_news_does_not_displace_weather_and_events() {
    let news = vec![json!({ "text": "One two three four five.", "source": "H1" }); 100];

    let brief = compose(json!({ "news": news }));

    assert!(
        brief
            .text
            .ends_with("five.\n\nSunny day.\n\nKite festival.")
    );
}

#[test]
fn control_characters_become_spaces() {
    let brief = compose(build_news("No\0water\n today."));

    assert_eq!(brief.sections.news[0].text, "No water today.");
}

proptest! {
    #![proptest_config(crate::text::build_seeded_config())]

    #[test]
    fn any_draft_gives_fewer_than_180_words(
        opening in "([a-cक]{1,3}[.।]? ){0,250}",
        weather in prop::collection::vec("([a-cक]{1,3}[.।]?[ \n]){0,120}", 0..4),
    ) {
        let opening = json!({ "text": opening, "sources": ["W"] });

        let brief = compose(json!({ "opening": opening, "weather": weather }));

        prop_assert!(count_words(&brief) < WORD_LIMIT);
    }
}
