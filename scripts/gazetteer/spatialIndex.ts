import { findMinimum, groupBy } from './collections';
import { getDistanceKm, type Point } from './geometry';

const CELLS_PER_DEGREE = 4;
const CELL_OFFSETS = [-1, 0, 1];

/** Returns a function that finds the item nearest to a point, within `radiusKm` (at most 22). */
export function createNearestFinder<Item extends { point: Point }>(items: Item[]) {
  const cells = groupBy(items, (item) => getCellKey(item.point, 0, 0));
  return (point: Point, radiusKm: number): Item | undefined => {
    const candidates = CELL_OFFSETS.flatMap((row) =>
      CELL_OFFSETS.flatMap((column) => cells.get(getCellKey(point, row, column)) ?? []),
    );
    const nearest = findMinimum(candidates, (item) => getDistanceKm(point, item.point));
    return nearest && getDistanceKm(point, nearest.point) <= radiusKm ? nearest : undefined;
  };
}

function getCellKey({ lat, lon }: Point, rowOffset: number, columnOffset: number): string {
  const row = Math.floor(lat * CELLS_PER_DEGREE) + rowOffset;
  return `${row},${Math.floor(lon * CELLS_PER_DEGREE) + columnOffset}`;
}
