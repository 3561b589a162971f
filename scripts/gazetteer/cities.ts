import { findMinimum, groupBy } from './collections';
import { getDistanceKm, getMedianPoint, parsePoint, type Point } from './geometry';
import { getNameKey } from './names';
import { getDistrictKey, type LocatedOffice } from './offices';
import type { Town } from './sources';
import { readCuratedRows, splitList } from './tables';

export interface State {
  name: string;
  nameHi: string;
  aliases: string[];
}

export interface City {
  state: string;
  name: string;
  nameHi: string;
  aliases: string[];
  population: number;
  point: Point;
  /** PIN prefixes ("110") and ranges ("400001-400104") that belong to the city outright. */
  pinRanges: string[];
  /** Postal districts whose remaining offices fall to this city. */
  seatOfDistricts: string[];
  /** The postal district that contains `point`. */
  district: string;
}

/** Stands in for the population of a district seat that GeoNames does not count. */
const DEFAULT_POPULATION = 20_000;
const MAX_TOWN_TO_OFFICE_KM = 12;
/** Beyond this distance an office's district is taken to be mislabelled. */
const MAX_OFFICE_TO_SEAT_KM = 120;
const OTHER_STATE_COST_FACTOR = 3;
const DISTRICT_VOTER_COUNT = 9;

export function readStates(): State[] {
  return readCuratedRows('states.tsv').map(([name = '', nameHi = '', aliases]) => ({
    name,
    nameHi,
    aliases: splitList(aliases),
  }));
}

/** Completes the rows of `cities.tsv` with points and populations, most populous first. */
export function buildCities(states: State[], offices: LocatedOffice[], towns: Town[]): City[] {
  const officesByState = groupBy(offices, (office) => getNameKey(office.state));
  const rowsByState = groupBy(readCuratedRows('cities.tsv'), ([state = '']) => state);
  const townsByName = indexTownsByName(towns);
  return states
    .flatMap((state) => {
      const stateOffices = getNameKeys([state.name, ...state.aliases]).flatMap(
        (key) => officesByState.get(key) ?? [],
      );
      const rows = rowsByState.get(state.name) ?? [];
      return rows.map((row) => buildCity(row, stateOffices, townsByName));
    })
    .sort((a, b) => b.population - a.population);
}

function buildCity(
  row: string[],
  stateOffices: LocatedOffice[],
  townsByName: Map<string, Town[]>,
): City {
  const [state = '', name = '', nameHi = '', aliases, districts, population, point, pins] = row;
  const nameKeys = getNameKeys([name, ...splitList(aliases)]);
  const districtNames = new Set([...nameKeys, ...getNameKeys(splitList(districts))]);
  const seatOffices = [...groupBy(stateOffices, (office) => office.district)]
    .filter(([district]) => districtNames.has(getNameKey(district)))
    .flatMap(([, districtOffices]) => districtOffices);
  const offices = seatOffices.length > 0 ? seatOffices : stateOffices;

  const namesakes = nameKeys
    .flatMap((key) => townsByName.get(key) ?? [])
    .filter((town) => isNearAnyOffice(town.point, offices));
  const town = findMinimum(namesakes, (namesake) => -namesake.population);
  const centre = point
    ? parsePoint(point)
    : (town?.point ?? findNamesakeOffice(nameKeys, offices) ?? getDistrictCentre(seatOffices));
  if (!centre) throw new Error(`cities.tsv: ${name}, ${state} has no known point; add one`);

  return {
    state,
    name,
    nameHi,
    aliases: splitList(aliases),
    population: Number(population) || town?.population || DEFAULT_POPULATION,
    point: centre,
    pinRanges: splitList(pins),
    seatOfDistricts: [...new Set(seatOffices.map(getDistrictKey))],
    district: findMajorityDistrict(centre, offices),
  };
}

function getNameKeys(names: string[]): string[] {
  return [...new Set(names.map(getNameKey))].filter((key) => key !== '');
}

function indexTownsByName(towns: Town[]): Map<string, Town[]> {
  const townsByName = new Map<string, Town[]>();
  for (const town of towns) {
    for (const key of getNameKeys([town.name, ...town.alternateNames])) {
      townsByName.set(key, [...(townsByName.get(key) ?? []), town]);
    }
  }
  return townsByName;
}

function isNearAnyOffice(point: Point, offices: LocatedOffice[]): boolean {
  return offices.some((office) => getDistanceKm(office.point, point) <= MAX_TOWN_TO_OFFICE_KM);
}

function findNamesakeOffice(nameKeys: string[], offices: LocatedOffice[]): Point | undefined {
  return offices.find((office) => !office.isBranch && nameKeys.includes(getNameKey(office.name)))
    ?.point;
}

function getDistrictCentre(offices: LocatedOffice[]): Point | undefined {
  return offices.length > 0 ? getMedianPoint(offices.map((office) => office.point)) : undefined;
}

function findMajorityDistrict(point: Point, offices: LocatedOffice[]): string {
  const voters = offices
    .map((office) => ({ office, distanceKm: getDistanceKm(office.point, point) }))
    .sort((a, b) => a.distanceKm - b.distanceKm)
    .slice(0, DISTRICT_VOTER_COUNT);
  const votes = [...groupBy(voters, (voter) => getDistrictKey(voter.office))];
  return findMinimum(votes, ([, group]) => -group.length)?.[0] ?? '';
}

/** Returns a function that gives an office's city: by PIN, else by distance, else by district. */
export function createCityAssigner(cities: City[]): (office: LocatedOffice) => City {
  // A satellite town's range overrides the prefix of the metro around it.
  const citiesWithRanges = cities.filter((city) => city.pinRanges.length > 0).reverse();
  const citiesByDistrict = groupBy(cities, (city) => city.district);
  const seats = new Map(cities.flatMap((city) => city.seatOfDistricts.map((key) => [key, city])));

  function findSeat(office: LocatedOffice): City {
    const district = getDistrictKey(office);
    const seat = seats.get(district);
    if (!seat) throw new Error(`cities.tsv: no city is the seat of postal district ${district}`);
    const getDistanceToCity = (city: City) => getDistanceKm(office.point, city.point);
    if (getDistanceToCity(seat) <= MAX_OFFICE_TO_SEAT_KM) return seat;
    const getCost = (city: City) =>
      getDistanceToCity(city) * (city.state === seat.state ? 1 : OTHER_STATE_COST_FACTOR);
    return findMinimum(cities, getCost) ?? seat;
  }

  return (office) => {
    const getRelativeDistance = (city: City) =>
      getDistanceKm(office.point, city.point) / getRadiusKm(city);
    const surroundingCities = (citiesByDistrict.get(getDistrictKey(office)) ?? []).filter(
      (city) => getRelativeDistance(city) <= 1,
    );
    return (
      citiesWithRanges.find(({ pinRanges }) => pinRanges.some(containsPin(office.pin))) ??
      findMinimum(surroundingCities, getRelativeDistance) ??
      findSeat(office)
    );
  };
}

function getRadiusKm(city: City): number {
  return Math.max(3, 0.02 * Math.sqrt(city.population));
}

function containsPin(pin: string): (range: string) => boolean {
  return (range) => {
    const [first = '', last] = range.split('-');
    return last ? pin >= first && pin <= last : pin.startsWith(first);
  };
}
