//! Reads CSV files as spreadsheet programs save them.
//!
//! The reader accepts a byte-order mark, any common delimiter and line ending, title rows above the
//! header, header names in any case or order, empty rows and repeated headers.

use std::borrow::Cow;

use csv::StringRecord;

const DELIMITERS: [u8; 4] = [b',', b';', b'\t', b'|'];
/// Number of leading records in which the header is searched.
const HEADER_SEARCH_RECORD_COUNT: usize = 20;

/// A defect that makes a whole file unreadable.
#[derive(Debug, thiserror::Error)]
pub enum SheetError {
    #[error("line {line_number} is not valid UTF-8; save the file as \"CSV UTF-8\"")]
    InvalidEncoding { line_number: usize },
    #[error("no header row found; missing columns: {}", .0.join(", "))]
    MissingColumns(Vec<String>),
    #[error("the header has more than one column named {0:?}")]
    DuplicateColumn(String),
    #[error("line {line_number} opens a quoted cell that is never closed")]
    UnclosedQuote { line_number: usize },
    #[error(transparent)]
    Csv(#[from] csv::Error),
}

/// A row whose cells cannot be assigned to columns.
#[derive(Debug, PartialEq, thiserror::Error)]
#[error(
    "the row has {cell_count} cells but the header has {column_count}; quote cells that contain the delimiter"
)]
pub struct ExtraCellsError {
    cell_count: usize,
    column_count: usize,
}

/// Decodes UTF-8, or UTF-16 if a byte-order mark announces it.
pub fn decode_text(bytes: &[u8]) -> Result<Cow<'_, str>, SheetError> {
    let (text, _, has_errors) = encoding_rs::UTF_8.decode(bytes);
    if has_errors {
        let line_number = text
            .split('\n')
            .take_while(|line| !line.contains(char::REPLACEMENT_CHARACTER))
            .count()
            + 1;
        return Err(SheetError::InvalidEncoding { line_number });
    }
    Ok(text)
}

/// The data rows of a CSV file. Columns are addressed in snake case: `Sr. No` is `sr_no`.
#[derive(Debug)]
pub struct Sheet {
    columns: Vec<String>,
    records: Vec<(usize, StringRecord)>,
}

impl Sheet {
    /// Parses `text`, taking the first row that names all `required_columns` as the header.
    pub fn parse(text: &str, required_columns: &[&str]) -> Result<Self, SheetError> {
        let text = text.replace("\r\n", "\n").replace('\r', "\n");
        let header = find_header(&text, required_columns)?;
        let mut records = Vec::new();
        for record in read_records(&text, header.delimiter).skip(header.record_index + 1) {
            let record = record?;
            let line_number = get_line_number(&text, &record);
            if has_unclosed_quote(&record, &header) {
                return Err(SheetError::UnclosedQuote { line_number });
            }
            if count_cells(&record) > 0 && !repeats_header(&record, &header) {
                records.push((line_number, record));
            }
        }
        Ok(Self {
            columns: header.columns,
            records,
        })
    }

    /// Iterates over the non-empty rows below the header.
    pub fn rows(&self) -> impl ExactSizeIterator<Item = Row<'_>> {
        self.records.iter().map(|(line_number, record)| Row {
            line_number: *line_number,
            columns: &self.columns,
            record,
        })
    }
}

/// One data row of a [`Sheet`].
#[derive(Debug)]
pub struct Row<'a> {
    /// The 1-based line of the file on which the row starts.
    pub line_number: usize,
    columns: &'a [String],
    record: &'a StringRecord,
}

impl<'a> Row<'a> {
    /// Returns the trimmed cell, or an empty string if the sheet or the row lacks `column`.
    pub fn get(&self, column: &str) -> &'a str {
        self.columns
            .iter()
            .position(|name| name == column)
            .and_then(|index| self.record.get(index))
            .map_or("", str::trim)
    }

    /// Fails if an unquoted delimiter has shifted a value beyond the last column.
    pub fn check_cell_count(&self) -> Result<(), ExtraCellsError> {
        let (cell_count, column_count) = (count_cells(self.record), self.columns.len());
        if cell_count > column_count {
            return Err(ExtraCellsError {
                cell_count,
                column_count,
            });
        }
        Ok(())
    }
}

struct Header {
    delimiter: u8,
    record_index: usize,
    columns: Vec<String>,
}

fn find_header(text: &str, required_columns: &[&str]) -> Result<Header, SheetError> {
    let mut fewest_missing = required_columns.to_vec();
    for delimiter in DELIMITERS {
        let records = read_records(text, delimiter).take(HEADER_SEARCH_RECORD_COUNT);
        for (record_index, record) in records.enumerate() {
            let record = record?;
            let cells = record.iter().take(count_cells(&record));
            let columns: Vec<String> = cells.map(convert_to_snake_case).collect();
            let mut missing = required_columns.to_vec();
            missing.retain(|required| !columns.iter().any(|name| name == required));
            if missing.is_empty() {
                check_unique_columns(&columns, required_columns)?;
                return Ok(Header {
                    delimiter,
                    record_index,
                    columns,
                });
            }
            if missing.len() < fewest_missing.len() {
                fewest_missing = missing;
            }
        }
    }
    let missing = fewest_missing.into_iter().map(String::from).collect();
    Err(SheetError::MissingColumns(missing))
}

fn check_unique_columns(columns: &[String], required_columns: &[&str]) -> Result<(), SheetError> {
    for required in required_columns {
        if columns.iter().filter(|name| name == required).count() > 1 {
            return Err(SheetError::DuplicateColumn(required.to_string()));
        }
    }
    Ok(())
}

fn read_records(text: &str, delimiter: u8) -> impl Iterator<Item = csv::Result<StringRecord>> {
    csv::ReaderBuilder::new()
        .delimiter(delimiter)
        .has_headers(false)
        .flexible(true)
        .from_reader(text.as_bytes())
        .into_records()
}

fn get_line_number(text: &str, record: &StringRecord) -> usize {
    // A record's position lies before the blank lines that the parser skipped to reach it.
    record.position().map_or(1, |position| {
        let remaining_bytes = &text.as_bytes()[position.byte() as usize..];
        let blank_lines = remaining_bytes.iter().take_while(|byte| **byte == b'\n');
        position.line() as usize + blank_lines.count()
    })
}

/// Counts the cells up to the last non-blank one.
fn count_cells(record: &StringRecord) -> usize {
    let blank_cells = record
        .iter()
        .rev()
        .take_while(|cell| cell.trim().is_empty());
    record.len() - blank_cells.count()
}

/// The CSV parser reads everything after an unclosed quote as one cell, which would drop rows silently.
fn has_unclosed_quote(record: &StringRecord, header: &Header) -> bool {
    let resembles_row =
        |line: &str| line.split(char::from(header.delimiter)).count() >= header.columns.len();
    record
        .iter()
        .any(|cell| cell.split('\n').skip(1).any(resembles_row))
}

fn repeats_header(record: &StringRecord, header: &Header) -> bool {
    let cells = record.iter().take(count_cells(record));
    cells
        .map(convert_to_snake_case)
        .eq(header.columns.iter().map(String::as_str))
}

fn convert_to_snake_case(cell: &str) -> String {
    let words = cell.split(|character: char| !character.is_alphanumeric());
    let words: Vec<&str> = words.filter(|word| !word.is_empty()).collect();
    words.join("_").to_lowercase()
}

#[cfg(test)]
mod tests;
