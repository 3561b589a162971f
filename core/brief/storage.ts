import { boolean, mixed, number, object, string } from 'yup';

import { isOperationResult } from '../api/client';
import type { Schemas } from '../api/types';
import { getAreaStorageKey, type Area } from '../area';
import type { Language } from '../language';
import { defineStoredValue, type StoredValue } from '../storage';
import type { TemperatureUnit } from '../weather/temperature';

export const MAX_REGENERATION_COUNT = 3;

export type Brief = Schemas['Brief'];

export interface SavedBrief {
  brief: Brief;
  /** By the phone's clock, so that a wrong clock cannot make every brief look outdated. */
  requestedAt: number;
  temperatureUnit: TemperatureUnit;
  /** False when the request had no headline ids. */
  hasHeadlines: boolean;
  /** The resident's rating, once the server has stored it. */
  isHelpful?: boolean;
}

const savedBriefSchema = object({
  brief: mixed((value): value is Brief => isOperationResult('create_brief', value)).required(),
  requestedAt: number().required(),
  temperatureUnit: string().oneOf(['celsius', 'fahrenheit']).required(),
  hasHeadlines: boolean().required(),
  isHelpful: boolean(),
});

/** The latest brief for `area` in `language`. */
export function defineSavedBrief(area: Area, language: Language): StoredValue<SavedBrief | null> {
  const key = getAreaStorageKey(area, `brief/${language}`);
  return defineStoredValue<SavedBrief | null>(key, savedBriefSchema.nullable().defined(), null);
}

/** The last count that the server reported. It covers all areas and languages. */
export const regenerationQuotaValue = defineStoredValue(
  'account/regenerationQuota',
  object({
    day: string().defined(),
    regenerationsLeft: number().integer().min(0).max(MAX_REGENERATION_COUNT).required(),
  }),
  { day: '', regenerationsLeft: MAX_REGENERATION_COUNT },
);
