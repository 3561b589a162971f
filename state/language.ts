import { getLocales } from 'expo-localization';

import type { Language } from '../core/language';
import { languageValue, selectDefaultLanguage } from '../core/preferences';
import { useStoredValue, useStoredValueUpdater } from './storedValue';

export const phoneLanguage = selectDefaultLanguage(
  getLocales().map((locale) => locale.languageCode),
);

export function useLanguage(): Language {
  return useStoredValue(languageValue) ?? phoneLanguage;
}

export function useSetLanguage(): (language: Language) => void {
  const updateLanguage = useStoredValueUpdater(languageValue);
  return (language) => updateLanguage(() => language);
}
