import { groupBy } from './collections';
import { createCityAssigner, type City } from './cities';
import { getDistanceKm, type Point } from './geometry';
import { getNameKey, removeCityName } from './names';
import type { LocatedOffice } from './offices';
import type { Town } from './sources';
import { createNearestFinder } from './spatialIndex';

/** Neighbourhood (model-labelled), town, head or sub post office, village; most prominent first. */
const KINDS = ['N', 'T', 'P', 'V'] as const;

export interface Locality {
  city: City;
  name: string;
  nameHi?: string;
  aliases?: string[];
  kind: (typeof KINDS)[number];
  pin: string;
  point: Point;
  isPrecise: boolean;
}

const MAX_TOWN_TO_OFFICE_KM = 20;
/** Namesakes in one city that lie further apart than this are different places. */
const DUPLICATE_RADIUS_KM = 15;
/** Plain ASCII, and not the remains of a numbered sector. */
const TOWN_NAME = /^(?!Sector$)[A-Za-z0-9][A-Za-z0-9 .'-]+$/;

export function buildOfficeLocalities(offices: LocatedOffice[], cities: City[]): Locality[] {
  const assignCity = createCityAssigner(cities);
  return offices.map((office) => {
    const city = assignCity(office);
    const { pin, point, isPrecise } = office;
    const name = removeCityName(office.name, [city.name, ...city.aliases]);
    return { city, name, kind: office.isBranch ? 'V' : 'P', pin, point, isPrecise };
  });
}

/** Gives each GeoNames town the city and PIN of its own post office, or of the nearest one. */
export function buildTownLocalities(towns: Town[], offices: Locality[]): Locality[] {
  const findNearestOffice = createNearestFinder(offices.filter((office) => office.isPrecise));
  const officesByName = groupBy(offices, (office) => getNameKey(office.name));
  return towns.flatMap(({ name, point }) => {
    const office =
      officesByName
        .get(getNameKey(name))
        ?.find((namesake) => getDistanceKm(namesake.point, point) <= DUPLICATE_RADIUS_KM) ??
      findNearestOffice(point, MAX_TOWN_TO_OFFICE_KM);
    if (!office || !TOWN_NAME.test(name)) return [];
    return { city: office.city, name, kind: 'T', pin: office.pin, point, isPrecise: true };
  });
}

/** Keeps the most prominent of each city's namesakes, ordered by kind and then by name. */
export function removeDuplicates(localities: Locality[]): Locality[] {
  const getRank = (locality: Locality) => KINDS.indexOf(locality.kind);
  const keptByName = new Map<string, Locality[]>();
  return [...localities]
    .sort(
      (a, b) =>
        getRank(a) - getRank(b) ||
        a.name.localeCompare(b.name, 'en') ||
        Number(b.isPrecise) - Number(a.isPrecise),
    )
    .filter((locality) => {
      const namesakes = keptByName.get(getNameKey(locality.name)) ?? [];
      if (namesakes.some((kept) => isSamePlace(kept, locality))) return false;
      for (const key of [locality.name, ...(locality.aliases ?? [])].map(getNameKey)) {
        keptByName.set(key, [...(keptByName.get(key) ?? []), locality]);
      }
      return true;
    });
}

function isSamePlace(a: Locality, b: Locality): boolean {
  return a.pin === b.pin || getDistanceKm(a.point, b.point) <= DUPLICATE_RADIUS_KM;
}
