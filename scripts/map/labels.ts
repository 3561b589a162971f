import { parsePoint, type Point } from '../gazetteer/geometry';
import { createNearestFinder } from '../gazetteer/spatialIndex';
import { readRows } from '../gazetteer/tables';

export interface Label {
  name: string;
  /** When labels collide, the lower rank is drawn. */
  rank: number;
  point: Point;
}

const GAZETTEER_DIRECTORY = '../../server/data/gazetteer';
/** The upper-case kinds of localities.tsv, which are the precisely located ones, by rank. */
const KINDS = ['N', 'T', 'P', 'V'];
/** In a city, post offices are often misplaced or named after a building. */
const NEIGHBOURHOOD_RADIUS_KM = 3;

export function readLabels(): Label[] {
  const labels = readRows(`${GAZETTEER_DIRECTORY}/localities.tsv`)
    .filter(([, , , kind = '']) => KINDS.includes(kind))
    .map(([name = '', , point = '', kind = '']) => ({
      name,
      rank: KINDS.indexOf(kind),
      point: parsePoint(point),
    }));
  const findNeighbourhood = createNearestFinder(labels.filter((label) => label.rank === 0));
  return labels.filter(
    (label) => label.rank === 0 || !findNeighbourhood(label.point, NEIGHBOURHOOD_RADIUS_KM),
  );
}
