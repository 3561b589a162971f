import { isOperationResult } from '../api/client';
import type { OperationResult, Schemas } from '../api/types';
import type { Area } from '../area';
import { defineCacheEntry } from '../cacheEntry';
import { getDistanceKm, type Point } from '../geo';
import type { Language } from '../language';
import type { DeviceStorage, StorageKey } from '../storage';

export type DirectoryEntry = Schemas['DirectoryEntry'];
export type ServiceType = Schemas['ServiceType'];
export type CityName = Pick<Area, 'city' | 'state'>;

export const SERVICE_TYPES = [
  'police',
  'hospital',
  'fire',
  'ambulance',
] as const satisfies ServiceType[];

const DIRECTORY_KEY_PREFIX = 'account/directories/';

/** Areas in one city share its directory. */
export function getDirectoryKey({ city, state }: CityName): StorageKey {
  return `${DIRECTORY_KEY_PREFIX}${state}/${city}`;
}

export function defineDirectoryValue(city: CityName) {
  return defineCacheEntry(
    getDirectoryKey(city),
    (value): value is OperationResult<'get_directory'> => isOperationResult('get_directory', value),
  );
}

export function getUniqueCities(areas: CityName[]): CityName[] {
  const citiesByKey = new Map(
    areas.map(({ city, state }) => [getDirectoryKey({ city, state }), { city, state }]),
  );
  return [...citiesByKey.values()];
}

/** Removes every stored directory except those of `cities`. */
export function removeOtherDirectories(storage: DeviceStorage, cities: CityName[]): Promise<void> {
  return storage.removeByPrefix(DIRECTORY_KEY_PREFIX, cities.map(getDirectoryKey));
}

export function getEntryPoint({ lat, lon }: DirectoryEntry): Point | null {
  return lat === undefined || lon === undefined ? null : { lat, lon };
}

export function getEntryName({ name, nameHi }: DirectoryEntry, language: Language): string {
  return language === 'hi' && nameHi ? nameHi : name;
}

export interface RankedEntry {
  entry: DirectoryEntry;
  /** Null for an entry without a location. */
  distanceKm: number | null;
}

/** The entries of one `type`, nearest to `origin` first; those without a location come last. */
export function rankEntries(
  entries: DirectoryEntry[],
  type: ServiceType,
  origin: Point,
): RankedEntry[] {
  const getSortKey = ({ distanceKm }: RankedEntry) => distanceKm ?? Number.MAX_VALUE;
  return entries
    .filter((entry) => entry.type === type)
    .map((entry) => {
      const point = getEntryPoint(entry);
      return { entry, distanceKm: point && getDistanceKm(origin, point) };
    })
    .sort((first, second) => getSortKey(first) - getSortKey(second));
}

/** Keeps the entries whose names and address together contain every word of `searchText`. */
export function filterEntries(rankedEntries: RankedEntry[], searchText: string): RankedEntry[] {
  const words = searchText.toLowerCase().split(/\s+/);
  return rankedEntries.filter(({ entry: { name, nameHi = '', address = '' } }) => {
    const text = `${name} ${nameHi} ${address}`.toLowerCase();
    return words.every((word) => text.includes(word));
  });
}
