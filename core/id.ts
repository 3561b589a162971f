import { randomUUID } from 'expo-crypto';

/** A random version 4 UUID. */
export function createId(): string {
  return randomUUID();
}
