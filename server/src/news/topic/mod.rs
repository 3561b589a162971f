//! Marks the disruptions that residents need to know about. The words are in `data/news/topics.txt`.

use std::sync::LazyLock;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::text::{AnalyzedText, PhraseIndex, TokenizedText, parse_word_list};

const TOPIC_WORDS: &str = include_str!("../../../data/news/topics.txt");

/// The most words between a subject ("water supply") and its problem ("hit").
const MAX_PAIR_DISTANCE: usize = 9;

/// The kind of disruption that a headline reports.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "text", rename_all = "lowercase")]
pub enum Topic {
    Water,
    Power,
    Traffic,
    Weather,
    Safety,
}

/// When a headline has several topics, the first of these wins.
const PRECEDENCE: [Topic; 5] = [
    Topic::Water,
    Topic::Power,
    Topic::Safety,
    Topic::Weather,
    Topic::Traffic,
];
/// The topics whose subject can be cut, closed or disrupted.
const SERVICES: [Topic; 3] = [Topic::Water, Topic::Power, Topic::Traffic];
/// A notice of these often has a title that does not name the service, so the summary counts too.
const UTILITIES: [Topic; 2] = [Topic::Water, Topic::Power];

#[derive(Debug, Clone, Copy, PartialEq)]
enum Cue {
    Disruption(Topic),
    Subject(Topic),
    Problem(Topic),
    ServiceProblem,
    Resolved,
    Other,
}

static CUES: LazyLock<PhraseIndex<Cue>> = LazyLock::new(|| {
    let mut index = PhraseIndex::default();
    for (key, phrases) in parse_word_list(TOPIC_WORDS) {
        let cue = parse_cue(key).unwrap_or_else(|| panic!("unknown class in topics.txt: {key}"));
        for phrase in phrases {
            index.insert(phrase, cue);
            if phrase.is_ascii() && matches!(cue, Cue::Disruption(_) | Cue::Subject(_)) {
                index.insert(&format!("{phrase}s"), cue);
            }
        }
    }
    index
});

/// Returns the disruption that the headline reports, if any.
pub fn classify_topic(text: &AnalyzedText) -> Option<Topic> {
    let title = find_cues(&text.title);
    if contains_cue(&title, Cue::Resolved) {
        return None;
    }
    PRECEDENCE
        .into_iter()
        .find(|&topic| reports_topic(&title, topic))
        .or_else(|| {
            let summary = find_cues(&text.summary);
            let topic = UTILITIES
                .into_iter()
                .find(|&topic| reports_topic(&summary, topic));
            topic.filter(|_| !contains_cue(&summary, Cue::Resolved))
        })
}

/// Returns each cue of `text` with the index of its first word.
fn find_cues(text: &TokenizedText) -> Vec<(usize, Cue)> {
    CUES.find_all(text)
        .flat_map(|found| found.values.iter().map(move |&cue| (found.span.start, cue)))
        .collect()
}

fn contains_cue(cues: &[(usize, Cue)], expected: Cue) -> bool {
    cues.iter().any(|&(_, cue)| cue == expected)
}

fn reports_topic(cues: &[(usize, Cue)], topic: Topic) -> bool {
    let is_problem = |cue| {
        cue == Cue::Problem(topic) || (cue == Cue::ServiceProblem && SERVICES.contains(&topic))
    };
    let has_problem_near = |subject_index: usize| {
        cues.iter().any(|&(index, cue)| {
            is_problem(cue) && index.abs_diff(subject_index) <= MAX_PAIR_DISTANCE
        })
    };
    cues.iter().any(|&(index, cue)| {
        cue == Cue::Disruption(topic) || (cue == Cue::Subject(topic) && has_problem_near(index))
    })
}

fn parse_cue(key: &str) -> Option<Cue> {
    let (name, part) = key.split_once(' ').unwrap_or((key, ""));
    let topic = match name {
        "water" => Topic::Water,
        "power" => Topic::Power,
        "traffic" => Topic::Traffic,
        "weather" => Topic::Weather,
        "safety" => Topic::Safety,
        "service" => return Some(Cue::ServiceProblem),
        "resolved" => return Some(Cue::Resolved),
        "other" => return Some(Cue::Other),
        _ => return None,
    };
    match part {
        "" => Some(Cue::Disruption(topic)),
        "subject" => Some(Cue::Subject(topic)),
        "problem" => Some(Cue::Problem(topic)),
        _ => None,
    }
}

#[cfg(test)]
mod tests;
