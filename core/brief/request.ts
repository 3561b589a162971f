import type { ApiClient } from '../api/client';
import type { Schemas } from '../api/types';
import { isSnapshotCurrent, type WeatherSnapshot } from '../weather/snapshot';
import type { SavedBrief } from './storage';

export const MAX_HEADLINE_COUNT = 10;
export const MAX_EVENT_COUNT = 5;
const BRIEF_TIMEOUT_MS = 15_000;

export type BriefInputs = Omit<Schemas['BriefRequest'], 'regenerationIndex'>;

/**
 * Null when `snapshot` is outdated. The brief is read for hours, so it gets the day's temperature
 * range and maximum UV index instead of the current readings.
 */
export function toBriefWeather(
  snapshot: WeatherSnapshot | null,
  now: number,
): Schemas['BriefWeather'] | null {
  if (snapshot === null || !isSnapshotCurrent(snapshot, now)) return null;
  const { lowC, highC, weatherCode, rainProbability, maxUvIndex: uvIndex, aqi } = snapshot;
  return { minTempC: lowC, maxTempC: highC, weatherCode, rainProbability, uvIndex, aqi };
}

export async function requestBrief(
  api: ApiClient,
  body: Schemas['BriefRequest'],
  signal: AbortSignal,
): Promise<SavedBrief> {
  const requestedAt = Date.now();
  const brief = await api.call('create_brief', { body }, { signal, timeout: BRIEF_TIMEOUT_MS });
  const { temperatureUnit, headlineIds } = body;
  return { brief, requestedAt, temperatureUnit, hasHeadlines: headlineIds.length > 0 };
}
