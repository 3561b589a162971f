use proptest::prelude::*;

use super::*;

const COLUMNS: [&str; 2] = ["name", "city_name"];

fn read_cells(bytes: &[u8]) -> Result<Vec<[String; 2]>, SheetError> {
    let sheet = Sheet::parse(&decode_text(bytes)?, &COLUMNS)?;
    let cells = sheet
        .rows()
        .map(|row| COLUMNS.map(|column| row.get(column).to_owned()));
    Ok(cells.collect())
}

fn read_error(bytes: &[u8]) -> String {
    read_cells(bytes).unwrap_err().to_string()
}

#[test]
fn spreadsheet_dialects_give_the_same_cells() {
    for text in [
        "name,city_name\nथाना,Pune\n",
        "\u{feff}name,city_name\r\nथाना,Pune",
        "name;city_name\rथाना;Pune\r",
        "name\tcity_name\nथाना\tPune\n",
        "\"City Name\", NAME ,\n Pune ,थाना,\n",
        "sep=;\nStations, 2027;\n;\nname;city_name\n\n;\nथाना;Pune\n  \n",
        "name,city_name\nथाना,Pune\nName,City name\n",
    ] {
        let cells = read_cells(text.as_bytes()).unwrap();
        assert_eq!(cells, [["थाना", "Pune"]], "{text:?}");
    }
}

#[test]
fn utf16_with_a_byte_order_mark_is_decoded() {
    let code_units = "\u{feff}name\tcity_name\nथाना\tPune".encode_utf16();
    let bytes: Vec<u8> = code_units.flat_map(u16::to_le_bytes).collect();
    assert_eq!(read_cells(&bytes).unwrap(), [["थाना", "Pune"]]);
}

#[test]
fn line_numbers_count_title_rows_and_blank_lines() {
    let text = "Title\r\nname,city_name\r\nA,Pune\r\n\r\n\r\nB,Agra\r\n";
    let sheet = Sheet::parse(text, &COLUMNS).unwrap();
    let line_numbers: Vec<_> = sheet.rows().map(|row| row.line_number).collect();
    assert_eq!(line_numbers, [3, 6]);
}

#[test]
fn invalid_encoding_names_the_line() {
    assert!(read_error(b"name,city_name\nCaf\xe9,Pune").starts_with("line 2 is not valid UTF-8"));
}

#[test]
fn missing_column_is_named() {
    assert!(read_error(b"name;town\nA;Pune").ends_with("missing columns: city_name"));
}

#[test]
fn duplicate_required_column_is_rejected() {
    assert!(read_error(b"name,city_name,Name\nA,Pune,B").contains("more than one column"));
}

#[test]
fn unclosed_quote_is_rejected() {
    let error = read_error(b"name,city_name\n\"A,Pune\nB,Agra\n");
    assert_eq!(error, "line 2 opens a quoted cell that is never closed");
}

#[test]
fn unquoted_delimiter_fails_the_cell_count_check() {
    let sheet = Sheet::parse("name,city_name\nA, B,Pune", &COLUMNS).unwrap();
    assert!(sheet.rows().next().unwrap().check_cell_count().is_err());
}

proptest! {
    #![proptest_config(crate::text::build_seeded_config())]

    #[test]
    fn written_cells_are_read_back(
        rows in prop::collection::vec(["[0-9क][a-z,;\"| ]{0,8}[0-9]", "[0-9]{1,3}"], 0..5),
        delimiter in prop::sample::select(DELIMITERS.to_vec()),
    ) {
        let mut writer = csv::WriterBuilder::new().delimiter(delimiter).from_writer(Vec::new());
        writer.write_record(COLUMNS).unwrap();
        for row in &rows {
            writer.write_record(row).unwrap();
        }
        prop_assert_eq!(read_cells(&writer.into_inner().unwrap()).unwrap(), rows);
    }
}
