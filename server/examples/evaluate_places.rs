//! Measures place search on a labelled file; `docs/places.md` describes the format and the method.

use std::path::PathBuf;

use aaspaas_server::geo::Point;
use aaspaas_server::places::{self, SearchResult};
use anyhow::Context;
use clap::Parser;
use serde::Deserialize;

const TOP_RESULT_COUNT: usize = 5;
const MAX_ERROR_KM: f64 = 3.0;

#[derive(Parser)]
struct Arguments {
    /// A JSON array of {query, queryHi, city, cityHi, lat, lon}.
    path: PathBuf,
    /// Print the queries that miss.
    #[arg(long)]
    verbose: bool,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct Row {
    query: String,
    query_hi: String,
    city: String,
    city_hi: String,
    #[serde(flatten)]
    point: Point,
}

type QueryBuilder = fn(&Row) -> String;

const QUERY_STYLES: [(&str, QueryBuilder); 6] = [
    ("English", |row| format!("{} {}", row.query, row.city)),
    ("Hindi", |row| format!("{} {}", row.query_hi, row.city_hi)),
    ("English with a typo", |row| {
        format!("{} {}", transpose_middle(&row.query), row.city)
    }),
    ("Hindi with a typo", |row| {
        format!("{} {}", transpose_middle(&row.query_hi), row.city_hi)
    }),
    ("English without the city", |row| row.query.clone()),
    ("Hindi without the city", |row| row.query_hi.clone()),
];

fn main() -> anyhow::Result<()> {
    let Arguments { path, verbose } = Arguments::parse();
    let json = std::fs::read(&path).with_context(|| format!("cannot read {}", path.display()))?;
    let rows: Vec<Row> = serde_json::from_slice(&json).context("the file has the wrong format")?;

    for (style, build_query) in QUERY_STYLES {
        let (mut first_count, mut top_count) = (0, 0);
        for row in &rows {
            let query = build_query(row);
            let results = places::search(&query);
            match results.iter().position(|result| is_hit(result, row.point)) {
                Some(rank) if rank < TOP_RESULT_COUNT => {
                    top_count += 1;
                    first_count += usize::from(rank == 0);
                }
                _ if verbose => println!("  miss: {query}"),
                _ => {}
            }
        }
        let row_count = rows.len();
        println!(
            "{style}: {top_count} of {row_count} in the top {TOP_RESULT_COUNT}, {first_count} first"
        );
    }
    Ok(())
}

/// The city itself is never a hit, even when its centre is close enough.
fn is_hit(result: &SearchResult, expected: Point) -> bool {
    result
        .locality
        .is_some_and(|locality| locality.point.distance_km(expected) <= MAX_ERROR_KM)
}

fn transpose_middle(name: &str) -> String {
    let mut characters: Vec<char> = name.chars().collect();
    let middle = characters.len() / 2;
    if middle > 0 {
        characters.swap(middle - 1, middle);
    }
    characters.into_iter().collect()
}
