import type { StorageKey, StoredValue } from '../storage';
import { countCodePoints } from '../validation';
import { normalizeText } from './textMatching';

export const MAX_MUTED_WORD_LENGTH = 40;
export const MAX_MUTED_WORD_COUNT = 50;
const MAX_READ_ID_COUNT = 500;

function isStringList(value: unknown): value is string[] {
  return Array.isArray(value) && value.every((item) => typeof item === 'string');
}

function defineStringList(key: StorageKey): StoredValue<string[]> {
  return { key, defaultValue: [], isValid: isStringList };
}

export const hiddenSourcesValue = defineStringList('account/hiddenSources');
export const mutedWordsValue = defineStringList('account/mutedWords');
/** Most recently read first. */
export const readHeadlineIdsValue = defineStringList('account/readHeadlineIds');
/** The areas that show the other language's news while the app's language has no feed there. */
export const otherLanguageAreaIdsValue = defineStringList('account/otherLanguageAreaIds');

/** Returns `list` with `item` first, once. */
export function addItem(list: string[], item: string): string[] {
  return [item, ...removeItems(list, [item])];
}

export function removeItems(list: string[], items: string[]): string[] {
  return list.filter((item) => !items.includes(item));
}

export function addReadId(readIds: string[], id: string): string[] {
  return addItem(readIds, id).slice(0, MAX_READ_ID_COUNT);
}

export type MutedWordError = 'empty' | 'tooLong' | 'duplicate' | 'listFull';

export function findMutedWordError(word: string, mutedWords: string[]): MutedWordError | null {
  const normalized = normalizeText(word);
  if (normalized === '') return 'empty';
  if (countCodePoints(word.trim()) > MAX_MUTED_WORD_LENGTH) return 'tooLong';
  if (mutedWords.map(normalizeText).includes(normalized)) return 'duplicate';
  return mutedWords.length >= MAX_MUTED_WORD_COUNT ? 'listFull' : null;
}
