import type { Schemas } from '../api/types';
import { isSnapshotCurrent, type WeatherSnapshot } from '../weather/snapshot';

export const MAX_HEADLINE_COUNT = 10;
export const MAX_EVENT_COUNT = 5;
export const BRIEF_TIMEOUT_MS = 15_000;

export type BriefInputs = Omit<Schemas['BriefRequest'], 'regenerationIndex'>;

/**
 * The values that hold for the whole day, or null when `snapshot` is outdated. The current
 * temperature is left out, because the brief is read for hours.
 */
export function toBriefWeather(
  snapshot: WeatherSnapshot | null,
  now: number,
): Schemas['BriefWeather'] | null {
  if (snapshot === null || !isSnapshotCurrent(snapshot, now)) return null;
  const { lowC, highC, weatherCode, rainProbability, uvIndex, aqi } = snapshot;
  return { minTempC: lowC, maxTempC: highC, weatherCode, rainProbability, uvIndex, aqi };
}
