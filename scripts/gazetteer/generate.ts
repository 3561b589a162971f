import { buildCities, readStates, type City } from './cities';
import { groupBy } from './collections';
import { formatPoint, isInIndiaBounds } from './geometry';
import {
  buildOfficeLocalities,
  buildTownLocalities,
  removeDuplicates,
  type Locality,
} from './localities';
import { buildNeighbourhoods, correctUrbanOffices } from './neighbourhoods';
import { locateOffices } from './offices';
import {
  readCurrentTowns,
  readPopulatedTowns,
  readPostalPoints,
  readPostOffices,
  type Town,
} from './sources';
import { writeRows } from './tables';

const isIndian = (town: Town) => town.countryCode === 'IN';
const getCityKey = (city: City) => `${city.name}, ${city.state}`;

function formatLocality(locality: Locality): string[] {
  const { name, pin, point, kind, isPrecise, nameHi = '', aliases = [] } = locality;
  const kindCode = isPrecise ? kind : kind.toLowerCase();
  return [name, pin, formatPoint(point), kindCode, nameHi, aliases.join(';')];
}

const states = readStates();
const currentTowns = readCurrentTowns();
const offices = locateOffices(readPostOffices(), readPostalPoints());
const indianTowns = [...readPopulatedTowns(), ...currentTowns].filter(isIndian);
const cities = buildCities(states, offices, indianTowns);
const uncorrectedOffices = buildOfficeLocalities(offices, cities);
const neighbourhoods = buildNeighbourhoods(cities, uncorrectedOffices);
const officeLocalities = correctUrbanOffices(uncorrectedOffices, neighbourhoods);
const townLocalities = buildTownLocalities(currentTowns.filter(isIndian), officeLocalities);
const localitiesByCity = groupBy(
  [...neighbourhoods, ...townLocalities, ...officeLocalities],
  (locality) => getCityKey(locality.city),
);

writeRows(
  'states.tsv',
  states.map((state) => [state.name, state.nameHi, state.aliases.join(';')]),
);
writeRows(
  'cities.tsv',
  cities.map(({ name, state, nameHi, population, point, aliases }) => [
    name,
    state,
    nameHi,
    population,
    formatPoint(point),
    aliases.join(';'),
  ]),
);
writeRows(
  'localities.tsv',
  cities.flatMap((city) => [
    [`#${getCityKey(city)}`],
    ...removeDuplicates(localitiesByCity.get(getCityKey(city)) ?? []).map(formatLocality),
  ]),
);
writeRows(
  'foreign-towns.tsv',
  currentTowns
    .filter((town) => !isIndian(town) && isInIndiaBounds(town.point))
    .map((town) => [formatPoint(town.point)]),
);
