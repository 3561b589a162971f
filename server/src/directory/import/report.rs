//! The text that an import prints.

use std::io::{self, Write};

use super::merge::{Action, ImportPlan};

pub fn write_report(
    output: &mut impl Write,
    plan: &ImportPlan,
    is_verbose: bool,
) -> io::Result<()> {
    for row in &plan.rows {
        let position = &row.position;
        for warning in &row.warnings {
            writeln!(output, "{position}: value left out: {warning}")?;
        }
        match &row.action {
            Action::Skip(issue) => writeln!(output, "{position}: skipped: {issue}")?,
            Action::KeepModerated => writeln!(output, "{position}: kept as a moderator left it")?,
            Action::Add(listing) if is_verbose => {
                writeln!(
                    output,
                    "{position}: added: {}",
                    serde_json::to_string(listing)?
                )?;
            }
            Action::Update(_, listing) if is_verbose => {
                writeln!(
                    output,
                    "{position}: updated: {}",
                    serde_json::to_string(listing)?
                )?;
            }
            _ => {}
        }
    }
    let count_rows = |predicate: fn(&Action) -> bool| {
        plan.rows
            .iter()
            .filter(|row| predicate(&row.action))
            .count()
    };
    writeln!(
        output,
        "{} added, {} updated, {} unchanged, {} kept for moderators, {} skipped",
        count_rows(|action| matches!(action, Action::Add(_))),
        count_rows(|action| matches!(action, Action::Update(..))),
        count_rows(|action| matches!(action, Action::KeepUnchanged)),
        count_rows(|action| matches!(action, Action::KeepModerated)),
        count_rows(|action| matches!(action, Action::Skip(_))),
    )
}
