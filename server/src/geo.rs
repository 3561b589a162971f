//! Coordinates and distances.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// The furthest that a point in India moves when the app rounds it to 2 decimals.
pub const ROUNDING_MARGIN_KM: f64 = 0.8;

const EARTH_RADIUS_KM: f64 = 6371.0;

/// WGS 84 coordinates in degrees.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct Point {
    pub lat: f64,
    pub lon: f64,
}

impl Point {
    /// The great-circle (haversine) distance to `other`.
    pub fn distance_km(self, other: Point) -> f64 {
        let haversine = |degrees: f64| (degrees.to_radians() / 2.0).sin().powi(2);
        let longitude_scale = self.lat.to_radians().cos() * other.lat.to_radians().cos();
        let central_haversine =
            haversine(other.lat - self.lat) + longitude_scale * haversine(other.lon - self.lon);
        2.0 * EARTH_RADIUS_KM * central_haversine.sqrt().min(1.0).asin()
    }

    /// Whether the point is in India's bounding box, which also covers parts of its neighbours.
    pub fn is_in_india_bounds(self) -> bool {
        (6.0..=37.5).contains(&self.lat) && (68.0..=97.5).contains(&self.lon)
    }
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;

    fn create_point(lat: f64, lon: f64) -> Point {
        Point { lat, lon }
    }

    #[test]
    fn measures_delhi_to_mumbai() {
        let distance_km = create_point(28.6139, 77.209).distance_km(create_point(19.076, 72.8777));
        assert!((distance_km - 1148.0).abs() < 1.0, "{distance_km}");
    }

    #[test]
    fn nan_is_outside_india_bounds() {
        assert!(!create_point(f64::NAN, 77.0).is_in_india_bounds());
    }

    proptest! {
        #![proptest_config(crate::text::build_seeded_config())]

        #[test]
        fn rounding_stays_within_the_margin(lat in 6.0..37.5_f64, lon in 68.0..97.5_f64) {
            let round = |degrees: f64| (degrees * 100.0).round() / 100.0;
            let rounded = create_point(round(lat), round(lon));
            prop_assert!(create_point(lat, lon).distance_km(rounded) <= ROUNDING_MARGIN_KM);
        }
    }
}
