//! Reads the National Hospital Directory (data.gov.in). Its copies differ in their columns, and
//! many of its values are wrong, so a bad value is left out with a warning.

use std::collections::{HashMap, HashSet};

use indicatif::ProgressBar;

use super::listing::{Listing, RawListing, parse_point};
use super::phone::extract_first_phone;
use super::rows::{ImportFile, RowIssue, parse_sheet_rows};
use crate::directory::entry::{EntrySource, ServiceType, is_near_city};
use crate::geo::Point;
use crate::places::{City, Gazetteer, Place};
use crate::spreadsheet::{Row, Sheet};

pub const NAME_COLUMN: &str = "hospital_name";
const POINT_COLUMN: &str = "location_coordinates";
/// In order of preference. The `Nodal_Person_*` columns are personal data and are never read.
const PHONE_COLUMNS: [&str; 6] = [
    "emergency_num",
    "telephone",
    "mobile_number",
    "helpline",
    "tollfree",
    "ambulance_phone_no",
];
const PIN_DIGIT_COUNT: usize = 6;
const MAX_PIN_DISTANCE_KM: f64 = 15.0;

pub fn parse_sheet(sheet: &Sheet, progress: &ProgressBar) -> ImportFile {
    let shared_points = find_shared_points(sheet);
    ImportFile {
        source: EntrySource::HospitalDirectory,
        rows: parse_sheet_rows(sheet, progress, |row, warnings| {
            parse_listing(row, &shared_points, warnings)
        }),
    }
}

/// The directory was geocoded in bulk: a point that two hospitals share is the centre of a town.
fn find_shared_points(sheet: &Sheet) -> HashSet<&str> {
    let mut first_names = HashMap::new();
    let mut shared_points = HashSet::new();
    for row in sheet.rows() {
        let (point, name) = (row.get(POINT_COLUMN), row.get(NAME_COLUMN));
        let first_name: &str = first_names.entry(point).or_insert(name);
        if !first_name.eq_ignore_ascii_case(name) {
            shared_points.insert(point);
        }
    }
    shared_points
}

fn parse_listing(
    row: &Row,
    shared_points: &HashSet<&str>,
    warnings: &mut Vec<RowIssue>,
) -> Result<Listing, RowIssue> {
    let pin_places = find_pin_places(row);
    let point = read_point(row, shared_points, &pin_places).unwrap_or_else(|issue| {
        warnings.push(issue);
        None
    });
    let city = find_city(row, &pin_places, point)
        .ok_or_else(|| RowIssue::UnknownCity(row.get("district").into()))?;
    let nearby_point = point.filter(|point| is_near_city(*point, city));
    if nearby_point != point {
        warnings.push(RowIssue::DistantPoint(format!("{city:?}")));
    }
    RawListing {
        service_type: ServiceType::Hospital,
        name: get_value(row, NAME_COLUMN),
        name_hi: "",
        phone: extract_first_phone(
            &PHONE_COLUMNS.map(|column| get_value(row, column)),
            warnings,
        ),
        address: get_value(row, "address_original_first_line"),
        city,
        point: nearby_point,
    }
    .validate()
}

/// The directory writes a missing value as `0` or `NA`.
fn get_value<'a>(row: &Row<'a>, column: &str) -> &'a str {
    match row.get(column) {
        "0" | "0.0" | "NA" => "",
        value => value,
    }
}

/// Returns the places of the row's PIN, unless they are in another state and the PIN is mistyped.
fn find_pin_places(row: &Row) -> Vec<Place> {
    let gazetteer = Gazetteer::get();
    let state = gazetteer.resolve_state(row.get("state"));
    let places = parse_pin(row.get("pincode"))
        .map_or([].as_slice(), |pin| gazetteer.find_places_by_pin(pin));
    let is_in_state = |place: &&Place| state.is_none_or(|state| state.name == place.city.state);
    places.iter().filter(is_in_state).copied().collect()
}

/// A spreadsheet may format a PIN as a number, such as `4,11,038` or `411038.00`.
fn parse_pin(cell: &str) -> Option<u32> {
    let digits = cell
        .chars()
        .filter(char::is_ascii_digit)
        .take(PIN_DIGIT_COUNT);
    digits.collect::<String>().parse().ok()
}

fn read_point(
    row: &Row,
    shared_points: &HashSet<&str>,
    pin_places: &[Place],
) -> Result<Option<Point>, RowIssue> {
    let cell = get_value(row, POINT_COLUMN);
    if cell.is_empty() {
        return Ok(None);
    }
    let (lat, lon) = cell.split_once(',').unwrap_or((cell, ""));
    let point = parse_point(lat, lon)?;
    if shared_points.contains(cell) {
        return Err(RowIssue::SharedPoint);
    }
    let is_distant = |place: &Place| place.locality.point.distance_km(point) > MAX_PIN_DISTANCE_KM;
    match pin_places.first() {
        Some(place) if pin_places.iter().all(is_distant) => Err(RowIssue::DistantPoint(format!(
            "PIN {}",
            place.locality.pin
        ))),
        _ => Ok(Some(point)),
    }
}

fn find_city(row: &Row, pin_places: &[Place], point: Option<Point>) -> Option<&'static City> {
    let gazetteer = Gazetteer::get();
    let district_city = gazetteer.resolve_city(row.get("district"), Some(row.get("state")));
    // A PIN can span two districts.
    let pin_place = pin_places
        .iter()
        .find(|place| Some(place.city) == district_city)
        .or(pin_places.first());
    pin_place
        .map(|place| place.city)
        .or(district_city)
        .or_else(|| Some(gazetteer.find_nearest_place(point?)?.city))
}
