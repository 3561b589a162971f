//! The values of a directory entry that an import file supplies.

use serde::{Deserialize, Serialize};
use unicode_normalization::UnicodeNormalization;

use super::rows::RowIssue;
use crate::directory::entry::{MAX_ADDRESS_LENGTH, MAX_NAME_LENGTH, ServiceType};
use crate::geo::Point;
use crate::places::City;

/// Field names equal the columns of `directory_entries`.
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize)]
pub struct Listing {
    pub service_type: ServiceType,
    pub name: String,
    pub name_hi: Option<String>,
    pub phone: Option<String>,
    pub address: Option<String>,
    pub city: String,
    pub state: String,
    #[serde(flatten)]
    pub point: Option<Point>,
}

/// The values that a reader found in one row, before their text is cleaned.
pub struct RawListing<'a> {
    pub service_type: ServiceType,
    pub name: &'a str,
    pub name_hi: &'a str,
    pub phone: Option<String>,
    pub address: &'a str,
    pub city: &'a City,
    pub point: Option<Point>,
}

impl RawListing<'_> {
    pub fn validate(self) -> Result<Listing, RowIssue> {
        let name = clean_text(self.name).ok_or(RowIssue::MissingName)?;
        if name.chars().count() > MAX_NAME_LENGTH {
            return Err(RowIssue::NameTooLong);
        }
        if self.phone.is_none() && self.point.is_none() {
            return Err(RowIssue::MissingPhoneAndPoint);
        }
        let truncate = |text: String, length| text.chars().take(length).collect();
        // 5 decimals are about 1 m.
        let round = |degrees: f64| (degrees * 1e5).round() / 1e5;
        Ok(Listing {
            service_type: self.service_type,
            name,
            name_hi: clean_text(self.name_hi).map(|text| truncate(text, MAX_NAME_LENGTH)),
            phone: self.phone,
            address: clean_text(self.address).map(|text| truncate(text, MAX_ADDRESS_LENGTH)),
            city: self.city.name.to_owned(),
            state: self.city.state.to_owned(),
            point: self.point.map(|point| Point {
                lat: round(point.lat),
                lon: round(point.lon),
            }),
        })
    }
}

/// Collapses whitespace and control characters. Returns `None` for text with no letter or digit.
fn clean_text(text: &str) -> Option<String> {
    let words = text.split(|character: char| character.is_whitespace() || character.is_control());
    let words: Vec<&str> = words.filter(|word| !word.is_empty()).collect();
    text.contains(char::is_alphanumeric)
        .then(|| words.join(" ").nfc().collect())
}

/// Parses decimal degrees inside India's bounding box, written with a decimal point or comma.
pub fn parse_point(lat: &str, lon: &str) -> Result<Point, RowIssue> {
    let parse_degrees = |text: &str| text.trim().replace(',', ".").parse().ok();
    parse_degrees(lat)
        .zip(parse_degrees(lon))
        .map(|(lat, lon)| Point { lat, lon })
        .filter(|point| point.is_in_india_bounds())
        .ok_or_else(|| RowIssue::InvalidPoint(format!("{lat}, {lon}")))
}
