import dayjs, { type Dayjs } from 'dayjs';
import 'dayjs/locale/hi';
import relativeTime from 'dayjs/plugin/relativeTime';
import updateLocale from 'dayjs/plugin/updateLocale';
import utc from 'dayjs/plugin/utc';

import type { Language } from './language';

/** Epoch milliseconds, an RFC 3339 string with an offset, or a Date. */
export type Instant = number | string | Date;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// India has no daylight saving, and Hermes does not support named time zones reliably.
export const IST_OFFSET_MS = 5 * HOUR_MS + 30 * MINUTE_MS;

function getHindiDayPeriod(hour: number): string {
  if (hour < 4 || hour >= 20) return 'रात';
  if (hour < 12) return 'सुबह';
  return hour < 16 ? 'दोपहर' : 'शाम';
}

dayjs.extend(utc);
dayjs.extend(updateLocale);
dayjs.extend(relativeTime, {
  rounding: Math.floor,
  thresholds: [
    { l: 's', r: 59, d: 'second' },
    { l: 'm', r: 1 },
    { l: 'mm', r: 59, d: 'minute' },
    { l: 'h', r: 1 },
    { l: 'hh', r: 23, d: 'hour' },
    { l: 'd', r: 1 },
    { l: 'dd', d: 'day' },
  ],
});
dayjs.updateLocale('en', {
  relativeTime: {
    s: 'just now',
    m: '1 min ago',
    mm: '%d min ago',
    h: '1 h ago',
    hh: '%d h ago',
    d: '1 day ago',
    dd: '%d days ago',
  },
});
dayjs.updateLocale('hi', {
  meridiem: getHindiDayPeriod,
  // The bundled locale misspells Thursday.
  weekdays: ['रविवार', 'सोमवार', 'मंगलवार', 'बुधवार', 'गुरुवार', 'शुक्रवार', 'शनिवार'],
  relativeTime: {
    s: 'अभी',
    m: '1 मिनट पहले',
    mm: '%d मिनट पहले',
    h: '1 घंटा पहले',
    hh: '%d घंटे पहले',
    d: '1 दिन पहले',
    dd: '%d दिन पहले',
  },
});

const patterns = {
  en: { clock: 'h:mm a', hour: 'h a', date: 'D MMM' },
  hi: { clock: 'a h:mm', hour: 'a h', date: 'D MMMM' },
} satisfies Record<Language, Record<string, string>>;

export function toEpochMs(instant: Instant): number {
  return new Date(instant).getTime();
}

/** Returns a UTC value whose fields read as the IST wall clock. */
function toIstWallClock(instant: Instant): Dayjs {
  return dayjs.utc(toEpochMs(instant) + IST_OFFSET_MS);
}

function formatIst(instant: Instant, language: Language, pattern: string): string {
  return toIstWallClock(instant).locale(language).format(pattern);
}

/** Returns the IST calendar date as YYYY-MM-DD. */
export function getIstDate(instant: Instant): string {
  return formatIst(instant, 'en', 'YYYY-MM-DD');
}

/** Returns the epoch milliseconds of 00:00 IST on the day of `instant`. */
export function getIstDayStart(instant: Instant): number {
  return toIstWallClock(instant).startOf('day').valueOf() - IST_OFFSET_MS;
}

/** Returns the epoch milliseconds of 00:00 IST on a YYYY-MM-DD date. */
export function parseIstDate(date: string): number {
  return dayjs.utc(date).valueOf() - IST_OFFSET_MS;
}

export function isSameIstDay(first: Instant, second: Instant): boolean {
  return getIstDayStart(first) === getIstDayStart(second);
}

/** "6:05 am", "सुबह 6:05" */
export function formatClockTime(instant: Instant, language: Language): string {
  return formatIst(instant, language, patterns[language].clock);
}

/** "6 am", "सुबह 6" */
export function formatHour(instant: Instant, language: Language): string {
  return formatIst(instant, language, patterns[language].hour);
}

/** "12 Jan", "12 जनवरी" */
export function formatDate(instant: Instant, language: Language): string {
  return formatIst(instant, language, patterns[language].date);
}

/** "12 Jan 2027", "12 जनवरी 2027" */
export function formatDateWithYear(instant: Instant, language: Language): string {
  return formatIst(instant, language, `${patterns[language].date} YYYY`);
}

/** "Tuesday, 12 January", "मंगलवार, 12 जनवरी" */
export function formatLongDate(instant: Instant, language: Language): string {
  return formatIst(instant, language, 'dddd, D MMMM');
}

/** "9:10 am" on the IST day of `now`, otherwise "11 Jan, 9:10 am". */
export function formatTimestamp(instant: Instant, now: Instant, language: Language): string {
  const clockTime = formatClockTime(instant, language);
  return isSameIstDay(instant, now) ? clockTime : `${formatDate(instant, language)}, ${clockTime}`;
}

/** "12 Jan", "12–15 Jan" or "28 Jan – 3 Feb". `end` is exclusive: 00:00 ends the previous day. */
export function formatDateRange(start: Instant, end: Instant, language: Language): string {
  const lastInstant = toEpochMs(end) - 1;
  const lastDate = formatDate(lastInstant, language);
  if (isSameIstDay(start, lastInstant)) return lastDate;
  const firstDay = toIstWallClock(start);
  return firstDay.isSame(toIstWallClock(lastInstant), 'month')
    ? `${firstDay.date()}–${lastDate}`
    : `${formatDate(start, language)} – ${lastDate}`;
}

/** "25 min ago", "25 मिनट पहले". An `instant` after `now` (clock skew) reads "just now". */
export function formatRelativeTime(instant: Instant, now: Instant, language: Language): string {
  const nowMs = toEpochMs(now);
  return dayjs
    .utc(Math.min(toEpochMs(instant), nowMs))
    .locale(language)
    .from(dayjs.utc(nowMs), true);
}
