import { string } from 'yup';

import type { Language } from './language';
import { defineStoredValue } from './storage';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

/** Null until the resident chooses; the phone's language applies until then. */
export const languageValue = defineStoredValue<Language | null>(
  'device/language',
  string<Language>().oneOf(['en', 'hi']).nullable().defined(),
  null,
);

export const appearanceValue = defineStoredValue<Appearance>(
  'device/appearance',
  string().oneOf(APPEARANCES).required(),
  'system',
);

/** The first of the phone's `languageCodes` that the app speaks, else English. */
export function selectDefaultLanguage(languageCodes: (string | null)[]): Language {
  return languageCodes.find((code) => code === 'en' || code === 'hi') ?? 'en';
}
