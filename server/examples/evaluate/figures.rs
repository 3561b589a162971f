//! Counts outcomes by group and prints them as a table.

use std::collections::BTreeMap;

/// The comparison of one prediction with its label.
#[derive(Clone, Copy)]
pub struct Outcome {
    pub is_correct: bool,
    pub is_expected_positive: bool,
    pub is_predicted_positive: bool,
}

/// Prints the accuracy, precision and recall of each group of `outcomes`.
pub fn print_table(heading: &str, outcomes: impl Iterator<Item = (String, Outcome)>) {
    let mut groups: BTreeMap<String, Vec<Outcome>> = BTreeMap::new();
    for (group, outcome) in outcomes {
        groups.entry(group).or_default().push(outcome);
    }
    println!("\n{heading:<30}{:<22}{:<22}recall", "accuracy", "precision");
    for (group, outcomes) in groups {
        let format_share = |is_counted: fn(&Outcome) -> bool| {
            let counted = || outcomes.iter().filter(|outcome| is_counted(outcome));
            format_ratio(
                counted().filter(|outcome| outcome.is_correct).count(),
                counted().count(),
            )
        };
        println!(
            "{group:<30}{:<22}{:<22}{}",
            format_share(|_| true),
            format_share(|outcome| outcome.is_predicted_positive),
            format_share(|outcome| outcome.is_expected_positive),
        );
    }
}

fn format_ratio(count: usize, total: usize) -> String {
    if total == 0 {
        return "-".to_owned();
    }
    format!("{:.3} ({count}/{total})", count as f64 / total as f64)
}
