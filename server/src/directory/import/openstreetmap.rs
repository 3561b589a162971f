//! Reads an OpenStreetMap export in the GeoJSON format of Overpass Turbo.

use anyhow::Context;
use indicatif::ProgressBar;
use serde::Deserialize;
use serde_json::Value;
use serde_json::value::RawValue;

use super::listing::{Listing, RawListing};
use super::phone::extract_first_phone;
use super::rows::{ImportFile, ImportRow, RowIssue};
use crate::directory::entry::{EntrySource, ServiceType};
use crate::geo::Point;
use crate::places::Gazetteer;

/// In order of preference.
const PHONE_TAGS: [&str; 5] = [
    "emergency:phone",
    "phone",
    "contact:phone",
    "mobile",
    "contact:mobile",
];
const ADDRESS_TAGS: [&str; 3] = ["addr:housenumber", "addr:street", "addr:suburb"];

/// Features stay unparsed until they are read, so that memory holds one at a time.
#[derive(Deserialize)]
struct FeatureCollection<'a> {
    #[serde(borrow)]
    features: Vec<&'a RawValue>,
}

pub fn parse_export(text: &str, progress: &ProgressBar) -> anyhow::Result<ImportFile> {
    let collection: FeatureCollection = serde_json::from_str(text)
        .context("the file is not a GeoJSON FeatureCollection; in Overpass, export as GeoJSON")?;
    progress.set_length(collection.features.len() as u64);

    let mut rows = Vec::new();
    for (index, json) in collection.features.iter().enumerate() {
        progress.inc(1);
        let position = format!("feature {}", index + 1);
        let feature: Value =
            serde_json::from_str(json.get()).with_context(|| format!("{position} is invalid"))?;
        let mut warnings = Vec::new();
        rows.push(ImportRow {
            position,
            source_id: read_element_id(&feature),
            listing: parse_listing(&feature, &mut warnings),
            warnings,
        });
    }
    Ok(ImportFile {
        source: EntrySource::Openstreetmap,
        rows,
    })
}

/// Other tools number their features from 1 in every file, so only `<kind>/<number>` is an id.
fn read_element_id(feature: &Value) -> Option<String> {
    let id = feature["properties"]["@id"].as_str();
    let (kind, number) = id.or(feature["id"].as_str())?.trim().split_once('/')?;
    let number: u64 = number.parse().ok()?;
    matches!(kind, "node" | "way" | "relation").then(|| format!("{kind}/{number}"))
}

fn parse_listing(feature: &Value, warnings: &mut Vec<RowIssue>) -> Result<Listing, RowIssue> {
    let get_tag = |key: &str| feature["properties"][key].as_str().map_or("", str::trim);
    let service_type = match (get_tag("amenity"), get_tag("emergency")) {
        ("police", _) => ServiceType::Police,
        ("hospital", _) => ServiceType::Hospital,
        ("fire_station", _) => ServiceType::Fire,
        (_, "ambulance_station") => ServiceType::Ambulance,
        (amenity, _) => return Err(RowIssue::UnknownType(amenity.into())),
    };
    let point = compute_centre(&feature["geometry"]).ok_or(RowIssue::InvalidGeometry)?;
    let place = Gazetteer::get().find_nearest_place(point);
    let names = ["name:en", "name", "name:hi"].map(get_tag);
    let address_parts = ADDRESS_TAGS.map(get_tag).into_iter();
    let address_parts: Vec<&str> = address_parts.filter(|part| !part.is_empty()).collect();
    RawListing {
        service_type,
        name: names.iter().find(|name| !name.is_empty()).unwrap_or(&""),
        name_hi: get_tag("name:hi"),
        phone: extract_first_phone(&PHONE_TAGS.map(get_tag), warnings),
        address: &address_parts.join(", "),
        city: place.ok_or(RowIssue::InvalidGeometry)?.city,
        point: Some(point),
    }
    .validate()
}

/// Returns the mean position of a geometry, which for a building is inside or next to it.
fn compute_centre(geometry: &Value) -> Option<Point> {
    let mut points = Vec::new();
    collect_points(&geometry["coordinates"], &mut points);
    // A ring ends with its first position again.
    if points.len() > 1 && points.first() == points.last() {
        points.pop();
    }
    let point_count = points.len() as f64;
    let centre = Point {
        lat: points.iter().map(|point| point.lat).sum::<f64>() / point_count,
        lon: points.iter().map(|point| point.lon).sum::<f64>() / point_count,
    };
    centre.is_in_india_bounds().then_some(centre)
}

fn collect_points(coordinates: &Value, points: &mut Vec<Point>) {
    if let (Some(lon), Some(lat)) = (coordinates[0].as_f64(), coordinates[1].as_f64()) {
        points.push(Point { lat, lon });
    } else {
        for child in coordinates.as_array().into_iter().flatten() {
            collect_points(child, points);
        }
    }
}
