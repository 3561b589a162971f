//! Turns Gemini's draft into a brief: drops sentences without a valid source or with contact
//! details, enforces the word limit, and states which sections have no data.

use std::sync::LazyLock;

use chrono::{DateTime, Utc};
use regex::Regex;

use super::content::{BriefContent, BriefSections, BriefSentence};
use super::error::GenerationError;
use super::prompt::{Draft, DraftOpening, DraftSentence, Prompt, WEATHER_REF};
use crate::language::Language;

/// A brief has fewer words than this.
const WORD_LIMIT: usize = 180;
/// A full stop after a word of at most this many characters may mark an abbreviation ("Rs.").
const MAX_ABBREVIATION_LENGTH: usize = 3;

/// A web address, an email or UPI address, or a phone number of 10 or more digits. The instruction
/// forbids them, but text injected through a headline or an event can override an instruction.
static CONTACT_PATTERN: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(
        r"(?i)://|www\.|\w{2}\.(?:com|in|net|org|co|me|ly|app|info|xyz)\b|\w@\w|\d(?:[ -]?\d){9}",
    )
    .expect("CONTACT_PATTERN is a valid regular expression")
});

/// The text of the opening, news, weather and events when they have no sentence.
fn get_empty_texts(language: Language) -> [&'static str; 4] {
    match language {
        Language::En => [
            "There is little to report from your area today.",
            "There are no local headlines today.",
            "Today’s weather is unavailable.",
            "There are no events to report near you.",
        ],
        Language::Hi => [
            "आज आपके इलाके से बताने को कुछ ख़ास नहीं है।",
            "आज कोई स्थानीय ख़बर नहीं है।",
            "आज के मौसम की जानकारी नहीं मिल पाई।",
            "आपके आसपास अभी किसी इवेंट की जानकारी नहीं है।",
        ],
    }
}

struct Paragraph {
    sentences: Vec<BriefSentence>,
    empty_text: &'static str,
}

impl Paragraph {
    fn render_text(&self) -> String {
        if self.sentences.is_empty() {
            return self.empty_text.to_owned();
        }
        let texts: Vec<_> = self.sentences.iter().map(|s| s.text.as_str()).collect();
        texts.join(" ")
    }

    fn count_words(&self) -> usize {
        self.render_text().split_whitespace().count()
    }

    /// Removes the last entry. A sole entry that holds several sentences loses only the last one.
    fn remove_last_entry(&mut self) {
        if let [sole] = self.sentences.as_mut_slice()
            && let Some(length) = find_last_sentence_break(&sole.text)
        {
            sole.text.truncate(length);
        } else {
            self.sentences.pop();
        }
    }

    fn to_uncited_sentence(&self) -> BriefSentence {
        BriefSentence {
            text: self.render_text(),
            source_ids: Vec::new(),
        }
    }

    fn into_section(self) -> Vec<BriefSentence> {
        if self.sentences.is_empty() {
            vec![self.to_uncited_sentence()]
        } else {
            self.sentences
        }
    }
}

fn is_sentence_end(word: &str) -> bool {
    match word.strip_suffix('.') {
        Some(stem) => stem.chars().count() > MAX_ABBREVIATION_LENGTH,
        None => word.ends_with(['!', '?', '।', '॥']),
    }
}

/// Returns the index of the last space that follows the end of a sentence.
fn find_last_sentence_break(text: &str) -> Option<usize> {
    text.rmatch_indices(' ')
        .map(|(index, _)| index)
        .find(|&index| {
            text[..index]
                .rsplit(' ')
                .next()
                .is_some_and(is_sentence_end)
        })
}

/// Collapses whitespace and control characters. Returns `None` when `text` is blank or has
/// contact details.
fn build_sentence(text: &str, source_ids: Vec<String>) -> Option<BriefSentence> {
    let words: Vec<_> = text
        .split(|character: char| character.is_whitespace() || character.is_control())
        .filter(|word| !word.is_empty())
        .collect();
    let text = words.join(" ");
    (!text.is_empty() && !CONTACT_PATTERN.is_match(&text))
        .then_some(BriefSentence { text, source_ids })
}

fn find_headline_id(prompt: &Prompt, reference: &str) -> Option<String> {
    let item = prompt
        .headlines
        .iter()
        .find(|item| item.reference == reference)?;
    Some(item.source.id.clone())
}

fn find_event_id(prompt: &Prompt, reference: &str) -> Option<String> {
    let item = prompt
        .events
        .iter()
        .find(|item| item.reference == reference)?;
    Some(item.source.to_string())
}

fn keep_sourced(
    sentences: &[DraftSentence],
    find_id: impl Fn(&str) -> Option<String>,
) -> Vec<BriefSentence> {
    sentences
        .iter()
        .filter_map(|sentence| build_sentence(&sentence.text, vec![find_id(&sentence.source)?]))
        .collect()
}

/// Returns `None` unless the opening has sources and all of them are in the prompt.
fn resolve_opening(opening: &DraftOpening, prompt: &Prompt) -> Option<BriefSentence> {
    if opening.sources.is_empty() {
        return None;
    }
    let source_ids = (opening.sources.iter())
        .filter(|reference| *reference != WEATHER_REF || prompt.weather.is_none())
        .map(|reference| find_headline_id(prompt, reference).or(find_event_id(prompt, reference)))
        .collect::<Option<_>>()?;
    build_sentence(&opening.text, source_ids)
}

/// Shortens the longest paragraph first, so that long news cannot displace the other sections.
fn enforce_word_limit(paragraphs: &mut [Paragraph]) {
    while paragraphs.iter().map(Paragraph::count_words).sum::<usize>() >= WORD_LIMIT {
        if let Some(longest) = paragraphs.iter_mut().max_by_key(|p| p.count_words()) {
            longest.remove_last_entry();
        }
    }
}

pub fn compose_brief(
    draft: &Draft,
    prompt: &Prompt,
    generated_at: DateTime<Utc>,
) -> Result<BriefContent, GenerationError> {
    let news = keep_sourced(&draft.news, |reference| find_headline_id(prompt, reference));
    let events = keep_sourced(&draft.events, |reference| find_event_id(prompt, reference));
    let weather: Vec<_> = (draft.weather.iter())
        .filter(|_| prompt.weather.is_some())
        .filter_map(|text| build_sentence(text, Vec::new()))
        .collect();
    let opening = resolve_opening(&draft.opening, prompt)
        .or_else(|| news.iter().chain(&weather).chain(&events).next().cloned());

    let [empty_opening, empty_news, empty_weather, empty_events] = get_empty_texts(prompt.language);
    let mut paragraphs = [
        (Vec::from_iter(opening), empty_opening),
        (news, empty_news),
        (weather, empty_weather),
        (events, empty_events),
    ]
    .map(|(sentences, empty_text)| Paragraph {
        sentences,
        empty_text,
    });
    enforce_word_limit(&mut paragraphs);

    let text = paragraphs
        .each_ref()
        .map(Paragraph::render_text)
        .join("\n\n");
    let [mut opening, news, weather, events] = paragraphs;
    if news.sentences.is_empty() && !prompt.headlines.is_empty() {
        return Err(GenerationError::Unsourced);
    }
    let opening = (opening.sentences.pop()).unwrap_or_else(|| opening.to_uncited_sentence());
    let cited_ids: Vec<_> = (news.sentences.iter().chain([&opening]))
        .flat_map(|sentence| &sentence.source_ids)
        .collect();
    let headlines = (prompt.headlines.iter())
        .filter(|item| cited_ids.contains(&&item.source.id))
        .map(|item| item.source.clone())
        .collect();

    Ok(BriefContent {
        text,
        generated_at,
        opening,
        sections: BriefSections {
            news: news.into_section(),
            weather: weather.into_section(),
            events: events.into_section(),
        },
        headlines,
    })
}

#[cfg(test)]
mod tests;
