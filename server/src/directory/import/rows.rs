//! The result of reading an import file, whatever its format.

use indicatif::ProgressBar;

use super::listing::Listing;
use crate::directory::entry::{EntrySource, MAX_NAME_LENGTH};
use crate::spreadsheet::{ExtraCellsError, Row, Sheet};

/// Matching compares a row with every namesake in its city, so this bounds the time of an import.
pub const MAX_NAMESAKE_COUNT: usize = 200;

pub struct ImportFile {
    pub source: EntrySource,
    pub rows: Vec<ImportRow>,
}

pub struct ImportRow {
    /// Where the row is in the file, such as `line 12`.
    pub position: String,
    /// The OpenStreetMap element, such as `node/123`.
    pub source_id: Option<String>,
    pub listing: Result<Listing, RowIssue>,
    /// Why values were left out of `listing`.
    pub warnings: Vec<RowIssue>,
}

/// Why a row, or one of its values, is not imported.
#[derive(Debug, PartialEq, thiserror::Error)]
pub enum RowIssue {
    #[error(transparent)]
    ExtraCells(#[from] ExtraCellsError),
    #[error("type {0:?} is not police, hospital, fire or ambulance")]
    UnknownType(String),
    #[error("the name is missing")]
    MissingName,
    #[error("the name is longer than {MAX_NAME_LENGTH} characters")]
    NameTooLong,
    #[error("phone {0:?} is not a complete number with its area code")]
    IncompletePhone(String),
    #[error("city {0:?} is not in the gazetteer")]
    UnknownCity(String),
    #[error("coordinates {0:?} are not a latitude and longitude in India, in decimal degrees")]
    InvalidPoint(String),
    #[error("the geometry is missing or outside India")]
    InvalidGeometry,
    #[error("the coordinates are far from {0}")]
    DistantPoint(String),
    #[error("the coordinates are shared with another hospital, so they are not its own")]
    SharedPoint,
    #[error("the row has neither a usable phone number nor usable coordinates")]
    MissingPhoneAndPoint,
    #[error("duplicate of {0}")]
    Duplicate(String),
    #[error("the file has more than {MAX_NAMESAKE_COUNT} entries of this name in this city")]
    TooManyNamesakes,
}

/// Converts every row of `sheet` with `parse_listing`, which appends to the row's warnings.
pub fn parse_sheet_rows(
    sheet: &Sheet,
    progress: &ProgressBar,
    parse_listing: impl Fn(&Row, &mut Vec<RowIssue>) -> Result<Listing, RowIssue>,
) -> Vec<ImportRow> {
    progress.set_length(sheet.rows().len() as u64);
    let parse_row = |row: Row| {
        progress.inc(1);
        let mut warnings = Vec::new();
        let cell_count_result = row.check_cell_count().map_err(RowIssue::from);
        ImportRow {
            position: format!("line {}", row.line_number),
            source_id: None,
            listing: cell_count_result.and_then(|()| parse_listing(&row, &mut warnings)),
            warnings,
        }
    };
    sheet.rows().map(parse_row).collect()
}
