import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import { isOperationResult, type Tagged } from '../core/api/client';
import type { OperationId, OperationParameters, OperationResult } from '../core/api/types';
import { defineCacheEntry } from '../core/cacheEntry';
import { isConnectionError } from '../core/http';
import type { StorageKey } from '../core/storage';
import { useIsOffline } from './network';
import { useServices } from './services';
import { useApi } from './session';

type QueryOptions<Data> = Omit<
  UseQueryOptions<Data>,
  'queryKey' | 'queryFn' | 'initialData' | 'initialDataUpdatedAt'
>;

interface PersistedQueryOptions<Data> extends QueryOptions<Data> {
  queryKey: readonly unknown[];
  /** Where the last result is kept across launches. Without it the result stays in memory. */
  storageKey?: StorageKey;
  isValid: (value: unknown) => value is Data;
  load: (signal: AbortSignal, cached: Tagged<Data> | null) => Promise<Tagged<Data>>;
}

/** The stored copy of a query's last result. Without `storageKey` nothing is stored. */
export function useResultCache<Data>(
  storageKey: StorageKey | undefined,
  isValid: (value: unknown) => value is Data,
) {
  const { storage } = useServices();
  const definition = storageKey && defineCacheEntry(storageKey, isValid);
  return {
    read: () => (definition ? storage.read(definition) : null),
    write({ data, etag }: Tagged<Data>, signal: AbortSignal) {
      // Signing out aborts every query; a late response must not refill the cleared storage.
      if (!definition || signal.aborted) return;
      storage
        .write(definition, { data, etag, fetchedAt: Date.now() })
        .catch((error: unknown) => console.warn(`Could not cache ${storageKey}`, error));
    },
  };
}

/** A query that starts from its last stored result, however old, and stores each new one. */
export function usePersistedQuery<Data>({
  queryKey,
  storageKey,
  isValid,
  load,
  ...options
}: PersistedQueryOptions<Data>): UseQueryResult<Data> {
  const cache = useResultCache(storageKey, isValid);
  return useQuery({
    ...options,
    queryKey: [...queryKey, storageKey],
    initialData: () => cache.read()?.data,
    initialDataUpdatedAt: () => cache.read()?.fetchedAt,
    queryFn: async ({ signal }) => {
      const result = await load(signal, cache.read());
      cache.write(result, signal);
      return result.data;
    },
  });
}

/** Reads one API operation. Its query key starts with `operationId`, for invalidation. */
export function useApiQuery<Id extends OperationId>(
  operationId: Id,
  parameters: OperationParameters<Id>,
  options: QueryOptions<OperationResult<Id>> & { storageKey?: StorageKey } = {},
): UseQueryResult<OperationResult<Id>> {
  const api = useApi();
  return usePersistedQuery({
    ...options,
    queryKey: [operationId, parameters],
    isValid: (value) => isOperationResult(operationId, value),
    load: (signal, cached) => api.revalidate(operationId, parameters, cached, { signal }),
  });
}

type QueryStatus = Pick<UseQueryResult, 'error' | 'dataUpdatedAt'>;

export interface OfflineStatus {
  /** The phone has no connection, or every one of the queries last failed to get a response. */
  isOffline: boolean;
  /** When the oldest of the shown results was fetched; null when nothing is saved. */
  savedAt: number | null;
}

export function useOfflineStatus(queries: [QueryStatus, ...QueryStatus[]]): OfflineStatus {
  const isDisconnected = useIsOffline();
  const fetchTimes = queries.map((query) => query.dataUpdatedAt).filter((time) => time > 0);
  return {
    isOffline: isDisconnected || queries.every((query) => isConnectionError(query.error)),
    savedAt: fetchTimes.length > 0 ? Math.min(...fetchTimes) : null,
  };
}
