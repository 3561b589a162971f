import { getIstDate, HOUR_MS, toEpochMs, type Instant } from '../time';

const DAY_START_MS = 5 * HOUR_MS;

/** The IST date (YYYY-MM-DD) on which the brief day of `instant` began; it runs 05:00 to 05:00. */
export function getBriefDay(instant: Instant): string {
  return getIstDate(toEpochMs(instant) - DAY_START_MS);
}
