//! Reads an operator's own sheet. The operator can correct it, so a bad value skips its row.

use indicatif::ProgressBar;

use super::listing::{Listing, RawListing, parse_point};
use super::phone::extract_phone;
use super::rows::{ImportFile, RowIssue, parse_sheet_rows};
use crate::directory::entry::{EntrySource, ServiceType, is_near_city};
use crate::geo::Point;
use crate::places::{City, Gazetteer};
use crate::spreadsheet::{Row, Sheet, SheetError};
use crate::text;

const REQUIRED_COLUMNS: [&str; 6] = ["type", "name", "phone", "city", "lat", "lon"];

pub fn parse_sheet(text: &str, progress: &ProgressBar) -> Result<ImportFile, SheetError> {
    let sheet = Sheet::parse(text, &REQUIRED_COLUMNS)?;
    Ok(ImportFile {
        source: EntrySource::Sheet,
        rows: parse_sheet_rows(&sheet, progress, |row, _| parse_listing(row)),
    })
}

fn parse_listing(row: &Row) -> Result<Listing, RowIssue> {
    let service_type = parse_service_type(row.get("type"))?;
    let phone = match row.get("phone") {
        "" => None,
        cell => Some(extract_phone(cell).ok_or_else(|| RowIssue::IncompletePhone(cell.into()))?),
    };
    let point = match (row.get("lat"), row.get("lon")) {
        ("", "") => None,
        (lat, lon) => Some(parse_point(lat, lon)?),
    };
    let city =
        find_city(row, point).ok_or_else(|| RowIssue::UnknownCity(row.get("city").into()))?;
    if point.is_some_and(|point| !is_near_city(point, city)) {
        return Err(RowIssue::DistantPoint(format!("{city:?}")));
    }
    RawListing {
        service_type,
        name: row.get("name"),
        name_hi: row.get("name_hi"),
        phone,
        address: row.get("address"),
        city,
        point,
    }
    .validate()
}

fn parse_service_type(cell: &str) -> Result<ServiceType, RowIssue> {
    match text::normalize(cell).as_str() {
        "police" | "police station" => Ok(ServiceType::Police),
        "hospital" => Ok(ServiceType::Hospital),
        "fire" | "fire station" | "fire brigade" => Ok(ServiceType::Fire),
        "ambulance" => Ok(ServiceType::Ambulance),
        _ => Err(RowIssue::UnknownType(cell.into())),
    }
}

/// The coordinates choose between namesakes, and locate a town that belongs to its district's city.
fn find_city(row: &Row, point: Option<Point>) -> Option<&'static City> {
    let gazetteer = Gazetteer::get();
    let name = row.get("city");
    let named_city = gazetteer.resolve_city(name, Some(row.get("state")));
    let Some(point) = point else {
        return named_city;
    };
    let nearest_city = || gazetteer.find_nearest_place(point).map(|place| place.city);
    match named_city {
        Some(city) if is_near_city(point, city) => Some(city),
        Some(city) => nearest_city()
            .and_then(|nearest| gazetteer.resolve_city(name, Some(nearest.state)))
            .or(Some(city)),
        None => nearest_city(),
    }
}
