//! A directory entry and the limits on its values.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::geo::Point;
use crate::places::City;

pub const MAX_NAME_LENGTH: usize = 120;
pub const MAX_ADDRESS_LENGTH: usize = 200;
/// A city includes its district, and the largest districts extend this far from their seat.
const MAX_CITY_DISTANCE_KM: f64 = 200.0;

#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "text", rename_all = "lowercase")]
pub enum ServiceType {
    Police,
    Hospital,
    Fire,
    Ambulance,
}

/// Where an entry came from, least trusted first.
#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum EntrySource {
    HospitalDirectory,
    Openstreetmap,
    Sheet,
    Moderator,
}

/// A police station, hospital, fire station or ambulance service. Absent values are omitted,
/// because a device stores thousands of entries.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DirectoryEntry {
    pub id: Uuid,
    #[serde(rename = "type")]
    pub service_type: ServiceType,
    pub name: String,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub name_hi: Option<String>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub phone: Option<String>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub address: Option<String>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub lat: Option<f64>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub lon: Option<f64>,
    pub source: EntrySource,
    /// When a moderator last confirmed the entry.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub checked_at: Option<DateTime<Utc>>,
}

/// Whether `point` can be the location of an entry of `city`.
pub fn is_near_city(point: Point, city: &City) -> bool {
    point.is_in_india_bounds() && point.distance_km(city.point) <= MAX_CITY_DISTANCE_KM
}
