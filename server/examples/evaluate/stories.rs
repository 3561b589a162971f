//! Story grouping, measured on every pair of reports in one city and language.

use serde::Deserialize;
use url::Url;

use crate::figures::{Outcome, print_table};
use crate::pipeline::{Item, serve_items};

#[derive(Deserialize)]
pub struct Row {
    language: String,
    city: String,
    publisher: String,
    title: String,
    summary: String,
    /// Equal for reports of one event.
    story: String,
}

/// Prints the figures and returns a description of each error.
pub async fn evaluate_rows(rows: &[Row], server_url: &Url) -> anyhow::Result<Vec<String>> {
    let mut outcomes = Vec::new();
    let mut errors = Vec::new();
    let items: Vec<_> = rows.iter().map(build_item).collect();
    let headlines = serve_items(&items, server_url).await?.into_iter();
    let story_ids = headlines.map(|headline| headline?.story_id);
    let reports: Vec<_> = rows.iter().zip(story_ids).collect();

    for (index, (row, story_id)) in reports.iter().enumerate() {
        for (other, other_story_id) in &reports[..index] {
            if (&row.city, &row.language) != (&other.city, &other.language) {
                continue;
            }
            let is_same_event = row.story == other.story;
            let is_merged = story_id.is_some() && story_id == other_story_id;
            let outcome = Outcome {
                is_correct: is_merged == is_same_event,
                is_expected_positive: is_same_event,
                is_predicted_positive: is_merged,
            };
            outcomes.push((row.language.clone(), outcome));
            if !outcome.is_correct {
                let error = if is_merged {
                    "wrong merge"
                } else {
                    "missed merge"
                };
                errors.push(format!("{error}: {} | {}", other.title, row.title));
            }
        }
    }
    print_table("language", outcomes.into_iter());
    Ok(errors)
}

fn build_item(row: &Row) -> Item<'_> {
    Item {
        publisher: &row.publisher,
        language: &row.language,
        feed_city: &row.city,
        title: &row.title,
        summary: &row.summary,
        city: &row.city,
        neighbourhood: "",
    }
}
