import { mixed, number, object, string } from 'yup';

import type { Tagged } from './api/client';
import type { StorageKey, StoredValue } from './storage';

export interface CacheEntry<Data> extends Tagged<Data> {
  /** Epoch milliseconds. */
  fetchedAt: number;
}

const entrySchema = object({
  data: mixed().nullable().defined(),
  etag: string(),
  fetchedAt: number().positive().required(),
}).required();

/** Declares the stored copy of a remote result whose body `isValidData` accepts. */
export function defineCacheEntry<Data>(
  key: StorageKey,
  isValidData: (value: unknown) => value is Data,
): StoredValue<CacheEntry<Data> | null> {
  return {
    key,
    defaultValue: null,
    isValid: (value): value is CacheEntry<Data> =>
      entrySchema.isValidSync(value, { strict: true }) && isValidData(value.data),
  };
}
