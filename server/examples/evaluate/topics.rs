//! Topic accuracy. A headline with the wrong topic counts against both precision and recall.

use serde::Deserialize;
use url::Url;

use crate::figures::{Outcome, print_table};
use crate::pipeline::{Item, MAX_ITEM_COUNT, serve_items};

/// The feed of a row without a `city`.
const DEFAULT_CITY: &str = "Lucknow";

#[derive(Deserialize)]
pub struct Row {
    id: String,
    language: String,
    /// The city where the text is set, if it names one. The row is served only there.
    city: Option<String>,
    title: String,
    summary: String,
    expected: Option<String>,
}

/// Prints the figures and returns a description of each error.
pub async fn evaluate_rows(rows: &[Row], server_url: &Url) -> anyhow::Result<Vec<String>> {
    let items: Vec<_> = rows.iter().map(build_item).collect();
    let mut headlines = Vec::new();
    for batch in items.chunks(MAX_ITEM_COUNT) {
        headlines.extend(serve_items(batch, server_url).await?);
    }

    let mut outcomes = Vec::new();
    let mut errors = Vec::new();
    for (row, headline) in rows.iter().zip(headlines) {
        let topic = headline.and_then(|headline| headline.topic);
        let outcome = Outcome {
            is_correct: topic == row.expected,
            is_expected_positive: row.expected.is_some(),
            is_predicted_positive: topic.is_some(),
        };
        outcomes.push((row, outcome));
        if !outcome.is_correct {
            errors.push(format!(
                "{}: {topic:?}, expected {:?}: {}",
                row.id, row.expected, row.title
            ));
        }
    }
    let get_topic = |row: &Row| row.expected.as_deref().unwrap_or("none").to_owned();
    print_table(
        "language",
        outcomes
            .iter()
            .map(|&(row, outcome)| (row.language.clone(), outcome)),
    );
    print_table(
        "expected topic",
        outcomes
            .iter()
            .map(|&(row, outcome)| (get_topic(row), outcome)),
    );
    Ok(errors)
}

fn build_item(row: &Row) -> Item<'_> {
    let city = row.city.as_deref().unwrap_or(DEFAULT_CITY);
    Item {
        publisher: "Publisher",
        language: &row.language,
        feed_city: city,
        title: &row.title,
        summary: &row.summary,
        city,
        neighbourhood: "",
    }
}
