//! Reverse geocoding for a point that the app has rounded.

use super::{Gazetteer, LocalityKind, Place};
use crate::geo::{Point, ROUNDING_MARGIN_KM};

const MAX_CANDIDATE_COUNT: usize = 30;

/// Within this distance a well-known neighbourhood is a better label than a nearer post office,
/// which may be named after a building.
const NEIGHBOURHOOD_RADIUS_KM: f64 = 2.0;

/// Returns the places that can be nearest to the unrounded point, nearest to `rounded_point`
/// first. The list is empty outside India.
pub(super) fn find_candidates(rounded_point: Point) -> Vec<Place> {
    let gazetteer = Gazetteer::get();
    if gazetteer.find_nearest_place(rounded_point).is_none() {
        return Vec::new();
    }
    let spatial_index = gazetteer.get_spatial_index();
    let mut neighbours: Vec<_> = spatial_index.find_neighbours(rounded_point).collect();
    neighbours.sort_by(|a, b| a.0.total_cmp(&b.0));

    let is_neighbourhood = |place: &Place| place.locality.kind == LocalityKind::Neighbourhood;
    let is_in_neighbourhood = neighbours.iter().any(|(distance_km, place)| {
        *distance_km <= NEIGHBOURHOOD_RADIUS_KM && is_neighbourhood(place)
    });
    if is_in_neighbourhood {
        neighbours.retain(|(_, place)| is_neighbourhood(place));
    }

    // Rounding can move the point away from one place and towards another by the margin each.
    let nearest_km = neighbours.first().map_or(0.0, |neighbour| neighbour.0);
    neighbours
        .into_iter()
        .take_while(|&(distance_km, _)| distance_km <= nearest_km + 2.0 * ROUNDING_MARGIN_KM)
        .take(MAX_CANDIDATE_COUNT)
        .map(|(_, place)| place)
        .collect()
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;

    #[test]
    fn prefers_neighbourhoods_to_the_post_offices_among_them() {
        let candidates = find_candidates(Point {
            lat: 26.85,
            lon: 80.95,
        });

        assert_eq!(candidates[0].locality.name, "Hazratganj");
        assert!(
            candidates
                .iter()
                .all(|place| place.locality.kind == LocalityKind::Neighbourhood)
        );
    }

    proptest! {
        #![proptest_config(crate::text::build_seeded_config())]

        #[test]
        fn includes_the_village_nearest_to_the_unrounded_point(lat in 25.7..26.2_f64, lon in 81.0..82.5_f64) {
            let round = |degrees: f64| (degrees * 100.0).round() / 100.0;
            let nearest = Gazetteer::get().find_nearest_place(Point { lat, lon }).unwrap();

            let candidates = find_candidates(Point { lat: round(lat), lon: round(lon) });

            prop_assert!(candidates.iter().any(|place| place.locality.point == nearest.locality.point));
        }
    }
}
