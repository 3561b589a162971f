import { keepPreviousData, useMutation } from '@tanstack/react-query';

import { roundPoint, type Point } from '../core/geo';
import {
  collapseWhitespace,
  findNearestPlace,
  MIN_SEARCH_LENGTH,
  type Place,
} from '../core/places';
import type { LocationFailure } from '../core/services';
import { countCodePoints } from '../core/validation';
import { useDebouncedValue } from './debouncedValue';
import { useApiQuery } from './queries';
import { useServices } from './services';
import { useApi } from './session';

const SEARCH_DEBOUNCE_MS = 400;

const isSearchable = (text: string) => countCodePoints(text) >= MIN_SEARCH_LENGTH;

export function usePlaceSearch(searchText: string) {
  const text = collapseWhitespace(searchText);
  const debouncedText = useDebouncedValue(text, SEARCH_DEBOUNCE_MS);
  const query = useApiQuery(
    'search_places',
    { query: { q: debouncedText } },
    {
      enabled: isSearchable(debouncedText),
      placeholderData: isSearchable(debouncedText) ? keepPreviousData : undefined,
    },
  );
  const isActive = isSearchable(text);
  return { query, isActive, isSearching: isActive && (text !== debouncedText || query.isFetching) };
}

export type PlaceLookupFailure = LocationFailure | 'outsideIndia' | 'lookupFailed';

/** Takes the phone's position and names it. `onFound` receives the exact position. */
export function useCurrentPlaceLookup(onFound: (place: Place, position: Point) => void) {
  const { location } = useServices();
  const api = useApi();
  const lookup = useMutation({
    async mutationFn(): Promise<PlaceLookupFailure | null> {
      const result = await location.getCurrentPosition();
      if (result.status !== 'found') return result.status;
      const candidates = await api.call('list_nearby_places', { query: roundPoint(result.point) });
      const place = findNearestPlace(candidates, result.point);
      if (!place) return 'outsideIndia';
      onFound(place, result.point);
      return null;
    },
  });
  const failure: PlaceLookupFailure | null = lookup.isError
    ? 'lookupFailed'
    : (lookup.data ?? null);
  return { startLookup: () => lookup.mutate(), isPending: lookup.isPending, failure };
}
