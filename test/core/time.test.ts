import { formatDistance } from '../../core/formatDistance';
import {
  DAY_MS,
  formatClockTime,
  formatDateRange,
  formatLongDate,
  formatRelativeTime,
  formatTimestamp,
  getIstDate,
  getIstDayStart,
  HOUR_MS,
  MINUTE_MS,
  parseIstDate,
} from '../../core/time';

const NOW = Date.parse('2027-01-12T09:41:00+05:30');

describe('IST days', () => {
  test.each([
    ['2027-01-11T18:29:59Z', '2027-01-11'],
    ['2027-01-11T18:30:00Z', '2027-01-12'],
    ['2027-01-11T10:30:00-08:00', '2027-01-12'],
  ])('%s is on %s', (instant, expected) => {
    expect(getIstDate(instant)).toBe(expected);
  });

  test('a day starts at 18:30 UTC', () => {
    expect(getIstDayStart(NOW)).toBe(Date.parse('2027-01-11T18:30:00Z'));
  });

  test('a date parses to the start of its day', () => {
    expect(parseIstDate('2027-01-12')).toBe(getIstDayStart(NOW));
  });
});

test.each([
  ['00:05', '12:05 am', 'रात 12:05'],
  ['06:05', '6:05 am', 'सुबह 6:05'],
  ['12:00', '12:00 pm', 'दोपहर 12:00'],
  ['17:32', '5:32 pm', 'शाम 5:32'],
  ['20:00', '8:00 pm', 'रात 8:00'],
])('%s IST reads "%s" and "%s"', (time, english, hindi) => {
  const instant = `2027-01-12T${time}:00+05:30`;

  expect([formatClockTime(instant, 'en'), formatClockTime(instant, 'hi')]).toEqual([
    english,
    hindi,
  ]);
});

test.each([
  ['en', 'Tuesday, 12 January'],
  ['hi', 'मंगलवार, 12 जनवरी'],
])('the long date in %s is "%s"', (language, expected) => {
  expect(formatLongDate(NOW, language)).toBe(expected);
});

test('Thursday has its standard Hindi spelling', () => {
  expect(formatLongDate('2027-01-14T12:00:00+05:30', 'hi')).toBe('गुरुवार, 14 जनवरी');
});

test.each([
  [HOUR_MS, '8:41 am'],
  [DAY_MS, '11 Jan, 9:41 am'],
])('a timestamp %d ms old reads "%s"', (ageMs, expected) => {
  expect(formatTimestamp(NOW - ageMs, NOW, 'en')).toBe(expected);
});

test.each([
  ['2027-01-12', '2027-01-13', '12 Jan'],
  ['2027-01-12', '2027-01-16', '12–15 Jan'],
  ['2027-01-28', '2027-02-04', '28 Jan – 3 Feb'],
])('the range from %s until %s reads "%s"', (start, end, expected) => {
  expect(formatDateRange(parseIstDate(start), parseIstDate(end), 'en')).toBe(expected);
});

test.each([
  [-HOUR_MS, 'just now', 'अभी'],
  [MINUTE_MS - 1, 'just now', 'अभी'],
  [MINUTE_MS, '1 min ago', '1 मिनट पहले'],
  [HOUR_MS - 1, '59 min ago', '59 मिनट पहले'],
  [HOUR_MS, '1 h ago', '1 घंटा पहले'],
  [DAY_MS - 1, '23 h ago', '23 घंटे पहले'],
  [DAY_MS, '1 day ago', '1 दिन पहले'],
  [40 * DAY_MS, '40 days ago', '40 दिन पहले'],
])('an age of %d ms reads "%s" and "%s"', (ageMs, english, hindi) => {
  const formatAge = (language) => formatRelativeTime(NOW - ageMs, NOW, language);

  expect([formatAge('en'), formatAge('hi')]).toEqual([english, hindi]);
});

test.each([
  [0, 'en', '0.1 km'],
  [0.64, 'en', '0.6 km'],
  [9.96, 'en', '10 km'],
  [1.4, 'hi', '1.4 किमी'],
])('%d km in %s reads "%s"', (distanceKm, language, expected) => {
  expect(formatDistance(distanceKm, language)).toBe(expected);
});
