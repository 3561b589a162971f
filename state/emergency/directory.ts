import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Area } from '../../core/area';
import {
  defineDirectoryValue,
  getDirectoryKey,
  type CityName,
} from '../../core/emergency/directory';
import { HOUR_MS, MINUTE_MS } from '../../core/time';
import { useNow } from '../now';
import { useApiQuery } from '../queries';
import { useServices } from '../services';
import { useStoredValue } from '../storedValue';

const DIRECTORY_STALE_TIME_MS = 6 * HOUR_MS;
const POSITION_LIFETIME_MS = 10 * MINUTE_MS;

/** Downloads a city's directory into device storage and keeps it current. Needs a session. */
export function useDirectoryDownload({ city, state }: CityName) {
  return useApiQuery(
    'get_directory',
    { query: { city, state } },
    {
      storageKey: getDirectoryKey({ city, state }),
      staleTime: DIRECTORY_STALE_TIME_MS,
      // The stored copy is removed with the city's last area; the query must not outlive it.
      gcTime: 0,
    },
  );
}

/** A city's stored directory, or null before its first download. Works without a session. */
export function useStoredDirectory({ city, state }: CityName) {
  return useStoredValue(useMemo(() => defineDirectoryValue({ city, state }), [city, state]));
}

/**
 * The point that distances are measured from: `area`, or for ten minutes after `locate` the
 * phone's position. All screens share that position, which stays in memory.
 */
export function useDistanceOrigin(area: Area) {
  const { location } = useServices();
  const now = useNow();
  const queryClient = useQueryClient();
  const queryKey = ['currentPosition', area.id];
  const { data, dataUpdatedAt, isFetching, refetch } = useQuery({
    queryKey,
    queryFn: () => location.getCurrentPosition(),
    enabled: false,
  });
  const result = now - dataUpdatedAt < POSITION_LIFETIME_MS ? data : undefined;
  const position = result?.status === 'found' ? result.point : null;
  return {
    point: position ?? area,
    isCurrentPosition: position !== null,
    isLocating: isFetching,
    failure: result && result.status !== 'found' ? result.status : null,
    locate: () => void refetch(),
    resetToArea: () => void queryClient.resetQueries({ queryKey }),
  };
}
