//! A grid of points for nearest-neighbour queries over short distances.

use std::collections::HashMap;

use crate::geo::Point;

const CELLS_PER_DEGREE: f64 = 4.0;

/// The width of a cell in the far north, and so the radius that 3 × 3 cells always cover.
const SEARCH_RADIUS_KM: f64 = 22.0;

pub(super) struct SpatialIndex<Item> {
    cells: HashMap<(i16, i16), Vec<(Point, Item)>>,
}

impl<Item: Copy> SpatialIndex<Item> {
    pub fn new(entries: impl Iterator<Item = (Point, Item)>) -> Self {
        let mut cells: HashMap<_, Vec<_>> = HashMap::new();
        for entry in entries {
            cells.entry(get_cell(entry.0)).or_default().push(entry);
        }
        cells.values_mut().for_each(Vec::shrink_to_fit);
        Self { cells }
    }

    /// The items within `SEARCH_RADIUS_KM` of `point` with their distances, in no order.
    pub fn find_neighbours(&self, point: Point) -> impl Iterator<Item = (f64, Item)> {
        let (row, column) = get_cell(point);
        (-1..=1)
            .flat_map(|row_offset| (-1..=1).map(move |column_offset| (row_offset, column_offset)))
            .filter_map(move |(row_offset, column_offset)| {
                let row = row.checked_add(row_offset)?;
                self.cells.get(&(row, column.checked_add(column_offset)?))
            })
            .flatten()
            .map(move |&(location, item)| (point.distance_km(location), item))
            .filter(|&(distance_km, _)| distance_km <= SEARCH_RADIUS_KM)
    }

    pub fn find_nearest(&self, point: Point) -> Option<(f64, Item)> {
        self.find_neighbours(point)
            .min_by(|a, b| a.0.total_cmp(&b.0))
    }
}

fn get_cell(point: Point) -> (i16, i16) {
    let get_index = |degrees: f64| (degrees * CELLS_PER_DEGREE).floor() as i16;
    (get_index(point.lat), get_index(point.lon))
}
