//! The `import-directory` command: reads a file, merges it with the stored entries and reports.

#[cfg(test)]
mod fuzz_targets;
mod hospitals;
mod listing;
mod merge;
mod openstreetmap;
mod phone;
mod report;
mod rows;
mod sheet;
mod store;
#[cfg(test)]
mod tests;

use std::fs::File;
use std::io::{BufWriter, Read, Write};
use std::path::{Path, PathBuf};

use anyhow::{Context, ensure};
use indicatif::{ProgressBar, ProgressFinish, ProgressStyle};

use self::rows::ImportFile;
use crate::database::{self, DatabaseConfig};
use crate::spreadsheet::{self, Sheet, SheetError};

const MAX_FILE_MIB: u64 = 100;

#[derive(clap::Args)]
pub struct ImportArgs {
    /// An Overpass GeoJSON export, the National Hospital Directory CSV, or a CSV with the columns
    /// type,name,phone,city,lat,lon. The format is recognized from the content.
    file: PathBuf,

    /// Report what would change, and store nothing.
    #[arg(long)]
    dry_run: bool,

    /// Also list every added and updated entry.
    #[arg(long)]
    verbose: bool,

    #[command(flatten)]
    database: DatabaseConfig,
}

pub async fn import_directory(args: ImportArgs) -> anyhow::Result<()> {
    let progress = ProgressBar::no_length()
        .with_style(ProgressStyle::with_template(
            "{msg} {wide_bar} {pos}/{len}",
        )?)
        .with_finish(ProgressFinish::AndClear);
    let file = read_limited_file(&args.file)
        .and_then(|bytes| parse_file(&bytes, &progress))
        .with_context(|| format!("cannot import {}", args.file.display()))?;

    let pool = database::connect_and_migrate(&args.database).await?;
    let mut transaction = pool.begin().await?;
    let stored_entries = store::lock_and_load_entries(&mut transaction).await?;
    let plan = merge::plan_import(file, &stored_entries);
    if !args.dry_run {
        store::write_changes(&mut transaction, &plan, &progress).await?;
    }
    transaction.commit().await?;
    progress.finish_and_clear();

    let mut output = BufWriter::new(std::io::stdout().lock());
    report::write_report(&mut output, &plan, args.verbose)?;
    if args.dry_run {
        writeln!(output, "Dry run: nothing was stored.")?;
    }
    output.flush()?;
    ensure!(plan.has_usable_row(), "the file has no usable row");
    Ok(())
}

fn read_limited_file(path: &Path) -> anyhow::Result<Vec<u8>> {
    let max_byte_count = MAX_FILE_MIB * 1024 * 1024;
    let mut bytes = Vec::new();
    let mut reader = File::open(path)?.take(max_byte_count + 1);
    reader.read_to_end(&mut bytes)?;
    ensure!(
        reader.limit() > 0,
        "the file is larger than {MAX_FILE_MIB} MiB; split it"
    );
    Ok(bytes)
}

fn parse_file(bytes: &[u8], progress: &ProgressBar) -> anyhow::Result<ImportFile> {
    progress.set_message("Reading");
    let text = spreadsheet::decode_text(bytes)?;
    if text.trim_start().starts_with('{') {
        return openstreetmap::parse_export(&text, progress);
    }
    match Sheet::parse(&text, &[hospitals::NAME_COLUMN]) {
        Err(SheetError::MissingColumns(_)) => Ok(sheet::parse_sheet(&text, progress)?),
        hospital_sheet => Ok(hospitals::parse_sheet(&hospital_sheet?, progress)),
    }
}
