import { execFileSync } from 'node:child_process';

import { getBriefDay } from '../../../core/brief/day';

test.each([
  ['2027-01-11T00:00:00+05:30', '2027-01-10'],
  ['2027-01-11T04:59:59.999+05:30', '2027-01-10'],
  ['2027-01-11T05:00:00+05:30', '2027-01-11'],
  ['2027-01-11T23:59:59+05:30', '2027-01-11'],
])('%s is in the brief day %s', (instant, expectedDay) => {
  expect(getBriefDay(instant)).toBe(expectedDay);
});

// Jest fixes the zone at start-up, so another zone needs another process.
test.each(['America/Los_Angeles', 'Pacific/Auckland'])(
  'the brief day changes at 05:00 IST on a phone in %s',
  (zone) => {
    const script = `
      const { getBriefDay } = require('./core/brief/day');
      console.log(getBriefDay('2027-01-10T23:29:59Z'), getBriefDay('2027-01-10T23:30:00Z'));`;

    const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
      env: { ...process.env, TZ: zone },
    });

    expect(String(output)).toBe('2027-01-10 2027-01-11\n');
  },
);
