import { getIstDate, HOUR_MS, MINUTE_MS, toEpochMs, type Instant } from '../time';

const DAY_START_MS = 5 * HOUR_MS;

/** The IST date (YYYY-MM-DD) on which the brief day of `instant` began; it runs 05:00 to 05:00. */
export function getBriefDay(instant: Instant): string {
  return getIstDate(toEpochMs(instant) - DAY_START_MS);
}

/**
 * True when `instant` is in the brief day of `now`. Each screen renews its own `now` once a minute,
 * so at 05:00 one screen can save a brief of a day that another screen has not reached yet.
 */
export function isInCurrentBriefDay(instant: Instant, now: number): boolean {
  return [now, now + MINUTE_MS].map(getBriefDay).includes(getBriefDay(instant));
}
