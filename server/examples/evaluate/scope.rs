//! Scope accuracy. Precision and recall are those of the `neighbourhood` scope.

use serde::Deserialize;
use url::Url;

use crate::figures::{Outcome, print_table};
use crate::pipeline::{Item, MAX_ITEM_COUNT, serve_items};

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Row {
    id: String,
    language: String,
    feed_city: Option<String>,
    title: String,
    summary: Option<String>,
    area: Area,
    expected: String,
    kind: String,
}

#[derive(Deserialize)]
struct Area {
    label: String,
    city: String,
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
    for (row, headline) in rows.iter().zip(&headlines) {
        let scope = headline.as_ref().map_or("none", |headline| &headline.scope);
        let outcome = Outcome {
            is_correct: scope == row.expected,
            is_expected_positive: row.expected == "neighbourhood",
            is_predicted_positive: scope == "neighbourhood",
        };
        outcomes.push((row, outcome));
        if !outcome.is_correct {
            let Area { label, city } = &row.area;
            errors.push(format!(
                "{}: {scope}, expected {} for {label}, {city}: {}",
                row.id, row.expected, row.title
            ));
        }
    }
    print_table(
        "language",
        outcomes
            .iter()
            .map(|&(row, outcome)| (row.language.clone(), outcome)),
    );
    print_table(
        "kind",
        outcomes
            .iter()
            .map(|&(row, outcome)| (row.kind.clone(), outcome)),
    );
    Ok(errors)
}

fn build_item(row: &Row) -> Item<'_> {
    Item {
        publisher: "Publisher",
        language: &row.language,
        feed_city: row.feed_city.as_deref().unwrap_or_default(),
        title: &row.title,
        summary: row.summary.as_deref().unwrap_or_default(),
        city: &row.area.city,
        neighbourhood: &row.area.label,
    }
}
