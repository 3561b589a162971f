use indicatif::ProgressBar;
use proptest::prelude::*;
use uuid::Uuid;

use super::listing::Listing;
use super::merge::{Action, ImportPlan, StoredEntry, plan_import};
use super::parse_file;
use super::rows::{ImportFile, ImportRow, RowIssue};
use crate::geo::Point;

pub const SHEET: &str = include_str!("../../../tests/fixtures/directory/sheet.csv");
pub const HOSPITALS: &str = include_str!("../../../tests/fixtures/directory/hospitals.csv");
pub const OVERPASS: &str = include_str!("../../../tests/fixtures/directory/overpass.geojson");

fn parse_text(text: &str) -> ImportFile {
    parse_file(text.as_bytes(), &ProgressBar::hidden()).unwrap()
}

fn parse_sheet_lines(lines: &str) -> ImportFile {
    parse_text(&format!("type,name,phone,city,lat,lon\n{lines}"))
}

fn parse_row(text: &str, index: usize) -> ImportRow {
    parse_text(text).rows.remove(index)
}

fn parse_sheet_line(line: &str) -> Result<Listing, RowIssue> {
    parse_sheet_lines(line).rows.remove(0).listing
}

fn collect_listings(file: ImportFile) -> Vec<Listing> {
    let listings = file.rows.into_iter().map(|row| row.listing.unwrap());
    listings.collect()
}

/// Returns the entries that importing `file` into an empty directory stores.
fn store_file(file: ImportFile) -> Vec<StoredEntry> {
    let ImportPlan { source, rows } = plan_import(file, &[]);
    let entries = rows.into_iter().filter_map(|row| match row.action {
        Action::Add(listing) => Some(StoredEntry {
            id: Uuid::new_v4(),
            source,
            source_id: row.source_id,
            is_moderated: false,
            listing,
            original_listing: None,
        }),
        _ => None,
    });
    entries.collect()
}

fn plan_actions(file: ImportFile, stored_entries: &[StoredEntry]) -> Vec<Action> {
    let rows = plan_import(file, stored_entries).rows;
    rows.into_iter().map(|row| row.action).collect()
}

#[test]
fn sheet_saved_by_a_spreadsheet_equals_the_clean_one() {
    let saved = "\u{feff}Emergency list;;;;;\r\nType;NAME;Phone;City;Lat;Lon\r\n;;;;;\r\n\
                 Police Station;Vikalp Chowk  Police Station;5220000101;lucknow;26,8571;81,0012\r\n";
    assert_eq!(
        collect_listings(parse_text(saved)),
        collect_listings(parse_text(SHEET))[..1]
    );
}

#[test]
fn sheet_cities_are_stored_under_their_current_english_name() {
    let listings = collect_listings(parse_text(SHEET));
    assert_eq!(
        [&listings[2].city, &listings[3].city],
        ["Lucknow", "Bengaluru"]
    );
}

#[test]
fn coordinates_choose_between_cities_of_one_name() {
    let listing = parse_sheet_line("police,Town Post,100,Aurangabad,24.75,84.37").unwrap();
    assert_eq!(listing.state, "Bihar");
}

#[test]
fn invalid_sheet_rows_have_a_reason() {
    for (line, expected) in [
        (
            "school,A,100,Pune,,",
            RowIssue::UnknownType("school".into()),
        ),
        ("police,,100,Pune,,", RowIssue::MissingName),
        (
            "police,A,2000123,Pune,,",
            RowIssue::IncompletePhone("2000123".into()),
        ),
        (
            "police,A,100,Atlantis,,",
            RowIssue::UnknownCity("Atlantis".into()),
        ),
        (
            "police,A,100,Pune,73.8,18.5",
            RowIssue::InvalidPoint("73.8, 18.5".into()),
        ),
        (
            "police,A,100,Pune,26.8,80.9",
            RowIssue::DistantPoint("Pune, Maharashtra".into()),
        ),
        ("police,A,,Pune,,", RowIssue::MissingPhoneAndPoint),
    ] {
        assert_eq!(parse_sheet_line(line), Err(expected), "{line}");
    }
}

#[test]
fn hospital_emergency_number_is_preferred() {
    let listing = parse_row(HOSPITALS, 0).listing.unwrap();
    assert_eq!(listing.phone.as_deref(), Some("+915220000203"));
}

#[test]
fn hospital_point_shared_with_another_is_left_out() {
    let row = parse_row(HOSPITALS, 1);
    assert_eq!(row.warnings, [RowIssue::SharedPoint]);
    assert_eq!(row.listing.unwrap().point, None);
}

#[test]
fn nodal_person_number_is_never_used() {
    assert_eq!(
        parse_row(HOSPITALS, 2).listing,
        Err(RowIssue::MissingPhoneAndPoint)
    );
}

#[test]
fn hospital_point_far_from_its_pin_is_left_out() {
    let row = parse_row(HOSPITALS, 3);
    assert_eq!(row.warnings, [RowIssue::DistantPoint("PIN 411038".into())]);
    assert_eq!(row.listing.unwrap().point, None);
}

#[test]
fn pin_formatted_as_a_number_is_read() {
    let row = parse_row(&HOSPITALS.replace("411038", "\"4,11,038.00\""), 3);
    assert_eq!(row.warnings, parse_row(HOSPITALS, 3).warnings);
}

#[test]
fn hospital_without_a_pin_belongs_to_its_district() {
    assert_eq!(parse_row(HOSPITALS, 4).listing.unwrap().city, "Bengaluru");
}

#[test]
fn overpass_node_gets_its_city_from_the_gazetteer() {
    assert_eq!(parse_row(OVERPASS, 0).listing.unwrap().city, "Lucknow");
}

#[test]
fn overpass_polygon_is_located_at_its_centre() {
    let point = parse_row(OVERPASS, 1).listing.unwrap().point;
    assert_eq!(
        point,
        Some(Point {
            lat: 18.507,
            lon: 73.807
        })
    );
}

#[test]
fn overpass_feature_with_an_incomplete_number_has_no_phone() {
    let row = parse_row(OVERPASS, 1);
    assert_eq!(row.warnings, [RowIssue::IncompletePhone("0000302".into())]);
    assert_eq!(row.listing.unwrap().phone, None);
}

#[test]
fn duplicate_without_a_phone_is_the_one_skipped() {
    let file = parse_sheet_lines(
        "police,Town Post,,Pune,18.5,73.8\npolice,TOWN POST,100,Pune,18.501,73.8",
    );
    let actions = plan_actions(file, &[]);
    assert_eq!(
        actions[0],
        Action::Skip(RowIssue::Duplicate("line 3".into()))
    );
}

#[test]
fn namesakes_in_different_locations_are_separate_entries() {
    let file =
        parse_sheet_lines("police,Chowki,100,Pune,18.5,73.8\npolice,Chowki,100,Pune,18.55,73.8");
    assert_eq!(store_file(file).len(), 2);
}

#[test]
fn namesakes_beyond_the_limit_are_skipped() {
    let lines = (0..=200).map(|index| format!("police,Chowki,020 00000{index:03},Pune,,\n"));
    let actions = plan_actions(parse_sheet_lines(&lines.collect::<String>()), &[]);
    assert!(matches!(actions[199], Action::Add(_)));
    assert_eq!(actions[200], Action::Skip(RowIssue::TooManyNamesakes));
}

#[test]
fn corrected_coordinates_update_the_entry() {
    let stored_entries = store_file(parse_text(SHEET));
    let actions = plan_actions(
        parse_text(&SHEET.replace("26.8571", "26.9")),
        &stored_entries,
    );
    assert!(matches!(actions[0], Action::Update(id, _) if id == stored_entries[0].id));
}

#[test]
fn renamed_overpass_element_updates_the_entry() {
    let stored_entries = store_file(parse_text(OVERPASS));
    let actions = plan_actions(
        parse_text(&OVERPASS.replace("Riverside", "Ghat")),
        &stored_entries,
    );
    assert!(matches!(actions[0], Action::Update(id, _) if id == stored_entries[0].id));
}

#[test]
fn less_trusted_source_does_not_replace_a_number() {
    let sheet = parse_sheet_lines("police,Riverside Police Outpost,0522 0000999,Lucknow,,");
    let actions = plan_actions(parse_text(OVERPASS), &store_file(sheet));
    assert_eq!(actions[0], Action::KeepUnchanged);
}

proptest! {
    #![proptest_config(crate::text::build_seeded_config())]

    #[test]
    fn repeated_import_changes_nothing(
        lines in prop::collection::vec(
            "police,[AB],(100|020 0000000[12]|),Pune,(18\\.50[0-9],73\\.8|,)\n",
            0..10,
        ),
    ) {
        let stored_entries = store_file(parse_sheet_lines(&lines.concat()));
        for action in plan_actions(parse_sheet_lines(&lines.concat()), &stored_entries) {
            prop_assert!(matches!(action, Action::KeepUnchanged | Action::Skip(_)), "{action:?}");
        }
    }

    #[test]
    fn damaged_file_yields_only_usable_listings(
        text in prop::sample::select(vec![SHEET, HOSPITALS, OVERPASS]),
        edits in prop::collection::vec((any::<prop::sample::Index>(), 0..128_u8), 1..6),
    ) {
        let mut bytes = text.as_bytes().to_vec();
        for (index, byte) in edits {
            *index.get_mut(&mut bytes) = byte;
        }
        let rows = parse_file(&bytes, &ProgressBar::hidden()).into_iter().flat_map(|file| file.rows);
        for listing in rows.filter_map(|row| row.listing.ok()) {
            prop_assert!(!listing.name.contains(char::is_control));
            prop_assert!(listing.phone.is_some() || listing.point.is_some());
        }
    }
}
