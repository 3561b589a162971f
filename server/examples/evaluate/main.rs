//! Measures scope, topic and story accuracy through `poll-feeds` and `GET /headlines`.
//!
//! `docs/accuracy.md` describes the files and the figures.

mod figures;
mod pipeline;
mod scope;
mod stories;
mod topics;

use std::path::{Path, PathBuf};

use anyhow::Context;
use clap::{Parser, ValueEnum};
use serde::de::DeserializeOwned;
use url::Url;

#[derive(Parser)]
struct Args {
    /// What the file's rows are labelled with.
    measure: Measure,
    /// A JSON Lines file of labelled rows.
    file: PathBuf,
    /// Also print each row that the server gets wrong.
    #[arg(long)]
    show_errors: bool,
    /// A PostgreSQL server on which to create a temporary database.
    #[arg(
        long,
        env,
        hide_env_values = true,
        default_value = "postgres://postgres@127.0.0.1:5432/postgres"
    )]
    database_url: Url,
}

#[derive(Clone, Copy, ValueEnum)]
enum Measure {
    Scope,
    Topics,
    Stories,
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    let Args {
        measure,
        file,
        show_errors,
        database_url,
    } = Args::parse();
    let errors = match measure {
        Measure::Scope => scope::evaluate_rows(&read_rows(&file)?, &database_url).await?,
        Measure::Topics => topics::evaluate_rows(&read_rows(&file)?, &database_url).await?,
        Measure::Stories => stories::evaluate_rows(&read_rows(&file)?, &database_url).await?,
    };
    if show_errors {
        println!("\n{}", errors.join("\n"));
    }
    Ok(())
}

fn read_rows<Row: DeserializeOwned>(file: &Path) -> anyhow::Result<Vec<Row>> {
    let content =
        std::fs::read_to_string(file).with_context(|| format!("cannot read {}", file.display()))?;
    serde_json::Deserializer::from_str(&content)
        .into_iter()
        .collect::<Result<_, _>>()
        .with_context(|| format!("{} has an invalid row", file.display()))
}
