//! The fuzz target for everything that reads an import file.

use indicatif::ProgressBar;

use super::merge::plan_import;
use super::parse_file;
use super::report::write_report;
use super::tests::{HOSPITALS, OVERPASS, SHEET};
use crate::fuzzer::run_fuzzer;

const TOKENS: [&str; 16] = [
    ",", ";", "\t", "\"", "/", "(", "[", "]", "{}", "null", "NaN", "inf", "1e999", "+91",
    "\\u0000", "°",
];

#[test]
#[ignore = "time-boxed; see docs/reliability.md"]
fn fuzz_import_parser() {
    run_fuzzer("import", &[SHEET, HOSPITALS, OVERPASS], &TOKENS, |bytes| {
        let Ok(file) = parse_file(bytes, &ProgressBar::hidden()) else {
            return false;
        };
        // PostgreSQL refuses a NUL character, which would fail the whole import.
        for listing in file.rows.iter().flat_map(|row| &row.listing) {
            assert!(
                !format!("{listing:?}").replace(r"\\", "").contains(r"\0"),
                "NUL in {listing:?}"
            );
        }
        write_report(&mut std::io::sink(), &plan_import(file, &[]), true).unwrap();
        true
    });
}
