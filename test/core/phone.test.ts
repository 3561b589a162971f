import fc from 'fast-check';

import { formatPhone, normalizePhone } from '../../core/phone';

test.each([
  ['112', '112'],
  ['+91 00000 43210', '+910000043210'],
  ['(022) 0000-0111', '02200000111'],
  ['(+91) ००००० ४३२१०', '+910000043210'],
  ['\u202a1800–00–4000\u202c', '1800004000'],
])('normalizes %s', (typed, expected) => {
  expect(normalizePhone(typed)).toBe(expected);
});

test.each(['', '12', '+12', '1234567890123456', '98+765', '100/112', 'call 112'])(
  'rejects "%s"',
  (typed) => {
    expect(normalizePhone(typed)).toBeNull();
  },
);

test.each([
  ['+910000043210', '+91 00000 43210'],
  ['00000043210', '000000 43210'],
  ['1800004000', '1800004000'],
  ['112', '112'],
])('formats %s', (phone, expected) => {
  expect(formatPhone(phone)).toBe(expected);
});

test('a formatted number normalizes to itself', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^(\+91|\+|0)?\d{3,12}$/), (phone) => {
      expect(normalizePhone(formatPhone(phone))).toBe(phone);
    }),
    { seed: 1 },
  );
});
