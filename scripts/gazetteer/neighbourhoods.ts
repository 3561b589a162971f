import type { City } from './cities';
import { findMinimum, groupBy } from './collections';
import { findMedoid, getDistanceKm, parsePoint } from './geometry';
import type { Locality } from './localities';
import { readCuratedRows, splitList } from './tables';

const MAX_DISTANCE_TO_CITY_KM = 35;
const MAX_OFFICE_TO_NEIGHBOURHOOD_KM = 6;

/** Reads the model-labelled supplement. A row lies at the centre of its PIN unless it gives a point. */
export function buildNeighbourhoods(cities: City[], offices: Locality[]): Locality[] {
  const officesByPin = groupBy(offices, (office) => office.pin);
  return readCuratedRows('neighbourhoods.tsv').map((row) => {
    const [cityName, name = '', nameHi, pin = '', pointCell, aliases] = row;
    const pinPoints = (officesByPin.get(pin) ?? []).map((office) => office.point);
    const point = pointCell ? parsePoint(pointCell) : findMedoid(pinPoints);
    if (!point) throw new Error(`neighbourhoods.tsv: ${name} needs a point: PIN ${pin} is unknown`);
    const city = cities.find(
      (candidate) =>
        candidate.name === cityName &&
        getDistanceKm(candidate.point, point) <= MAX_DISTANCE_TO_CITY_KM,
    );
    if (!city) throw new Error(`neighbourhoods.tsv: no city named ${cityName} is near ${name}`);
    const isPrecise = Boolean(pointCell);
    return { city, name, nameHi, aliases: splitList(aliases), kind: 'N', pin, point, isPrecise };
  });
}

/** Moves an urban post office that is far from every neighbourhood of its PIN to the nearest one. */
export function correctUrbanOffices(offices: Locality[], neighbourhoods: Locality[]): Locality[] {
  const neighbourhoodsByPin = groupBy(neighbourhoods, (neighbourhood) => neighbourhood.pin);
  return offices.map((office) => {
    const getDistance = (other: Locality) => getDistanceKm(office.point, other.point);
    const nearest = findMinimum(neighbourhoodsByPin.get(office.pin) ?? [], getDistance);
    return office.kind === 'P' && nearest && getDistance(nearest) > MAX_OFFICE_TO_NEIGHBOURHOOD_KM
      ? { ...office, city: nearest.city, point: nearest.point, isPrecise: false }
      : office;
  });
}
