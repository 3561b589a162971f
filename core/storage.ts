import type { Schema } from 'yup';

/** Every key starts with this; the version changes only together with a migration. */
export const KEY_PREFIX = 'aaspaas/v1/';

/** The part of AsyncStorage that `DeviceStorage` needs. */
export interface StorageBackend {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/**
 * A `device/` value survives sign-out. An `account/` value survives a 401, and is removed at
 * sign-out and when another account signs in. Deleting the account removes both.
 */
export type StorageKey = `device/${string}` | `account/${string}`;

export interface StoredValue<Value> {
  key: StorageKey;
  /** Used when nothing is stored or the stored value is invalid. Must be referentially stable. */
  defaultValue: Value;
  isValid: (value: unknown) => value is Value;
}

/** Declares a stored value that a yup `schema` validates. */
export function defineStoredValue<Value>(
  key: StorageKey,
  schema: Schema<Value>,
  defaultValue: NoInfer<Value>,
): StoredValue<Value> {
  const isValid = (value: unknown): value is Value => schema.isValidSync(value, { strict: true });
  return { key, defaultValue, isValid };
}

function parseStoredJson<Value>(json: string | undefined, definition: StoredValue<Value>): Value {
  if (json === undefined) return definition.defaultValue;
  try {
    const value: unknown = JSON.parse(json);
    if (definition.isValid(value)) return value;
    console.warn(`Stored value ${definition.key} is invalid; using its default`);
  } catch (error) {
    console.warn(`Stored value ${definition.key} is unreadable; using its default`, error);
  }
  return definition.defaultValue;
}

/**
 * Device storage with synchronous reads. It is loaded once before the first screen, so saved
 * content paints in the first frame; each value is parsed and validated when first read.
 */
export class DeviceStorage {
  private readonly jsonByKey = new Map<string, string>();
  private readonly valueByKey = new Map<string, unknown>();
  private readonly listeners = new Set<() => void>();
  private loading: Promise<void> | undefined;

  constructor(private readonly backend: StorageBackend) {}

  /** Reads the backend into memory. Later calls return the same promise. */
  load(): Promise<void> {
    this.loading ??= this.loadAllKeys();
    return this.loading;
  }

  read<Value>(definition: StoredValue<Value>): Value {
    const { key } = definition;
    if (!this.valueByKey.has(key)) {
      this.valueByKey.set(key, parseStoredJson(this.jsonByKey.get(key), definition));
    }
    // Only values that passed this key's `isValid` enter the map.
    return this.valueByKey.get(key) as Value;
  }

  /** Updates readers at once; the promise settles when the backend has stored the value. */
  async write<Value>(definition: StoredValue<Value>, value: Value): Promise<void> {
    const { key } = definition;
    if (!definition.isValid(value)) throw new TypeError(`Invalid value for stored key ${key}`);
    const json = JSON.stringify(value);
    this.jsonByKey.set(key, json);
    this.valueByKey.set(key, value);
    this.notifyListeners();
    await this.backend.setItem(KEY_PREFIX + key, json);
  }

  /** Removes the values whose key starts with `prefix` (empty for all), except `keptKeys`. */
  async removeByPrefix(prefix: StorageKey | '', keptKeys: readonly string[] = []): Promise<void> {
    const keys = [...this.jsonByKey.keys()].filter(
      (key) => key.startsWith(prefix) && !keptKeys.includes(key),
    );
    if (keys.length === 0) return;
    for (const key of keys) {
      this.jsonByKey.delete(key);
      this.valueByKey.delete(key);
    }
    this.notifyListeners();
    await this.backend.multiRemove(keys.map((key) => KEY_PREFIX + key));
  }

  /** Calls `listener` after every change, until the returned function is called. */
  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  private notifyListeners(): void {
    for (const listener of this.listeners) listener();
  }

  private async loadAllKeys(): Promise<void> {
    const backendKeys = await this.backend.getAllKeys();
    const ownKeys = backendKeys.filter((key) => key.startsWith(KEY_PREFIX));
    await Promise.all(ownKeys.map((key) => this.loadKey(key.slice(KEY_PREFIX.length))));
  }

  /** Keys load separately, so that one unreadable row does not take the others with it. */
  private async loadKey(key: string): Promise<void> {
    const json = await this.backend.getItem(KEY_PREFIX + key).catch((error: unknown) => {
      console.warn(`Stored value ${key} could not be loaded`, error);
      return null;
    });
    this.jsonByKey.set(key, json ?? '');
  }
}
