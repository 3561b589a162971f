//! Separates the PIN and the state of a typed address from its place names.

use crate::places::{Gazetteer, State};
use crate::text;

const PIN_LENGTH: usize = 6;
const MAX_STATE_WORD_COUNT: usize = 4;
const COUNTRY_NAMES: [&str; 2] = ["india", "भारत"];

pub(super) struct Query {
    pub words: Vec<String>,
    pub pin: Option<u32>,
    pub state: Option<&'static State>,
}

impl Query {
    pub fn parse(typed_text: &str) -> Self {
        let normalized = text::normalize(typed_text);
        let mut words = normalized.split_whitespace().map(str::to_owned).collect();
        let pin = take_pin(&mut words);
        if words.len() > 1 {
            words.pop_if(|word| COUNTRY_NAMES.contains(&word.as_str()));
        }
        let state = take_state(&mut words);
        Self { words, pin, state }
    }
}

/// Removes a PIN, written as one word or as two halves ("226 010").
fn take_pin(words: &mut Vec<String>) -> Option<u32> {
    let mut spans = (0..words.len()).flat_map(|start| [start..start + 1, start..start + 2]);
    let (span, pin) = spans.find_map(|span| {
        let digits = words.get(span.clone())?.concat();
        let pin = digits.parse().ok().filter(|_| digits.len() == PIN_LENGTH)?;
        Some((span, pin))
    })?;
    words.drain(span);
    Some(pin)
}

/// Removes a final state name that follows other words, unless it is also a city (Delhi).
fn take_state(words: &mut Vec<String>) -> Option<&'static State> {
    let gazetteer = Gazetteer::get();
    let first_start = words.len().saturating_sub(MAX_STATE_WORD_COUNT).max(1);
    let (start, state) = (first_start..words.len())
        .find_map(|start| Some((start, gazetteer.resolve_state(&words[start..].join(" "))?)))?;
    if gazetteer.resolve_city(state.name, None).is_some() {
        return None;
    }
    words.truncate(start);
    Some(state)
}
