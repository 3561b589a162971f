import fc from 'fast-check';

import { decodeBase64, getResizeTarget } from '../../core/business/photo';
import { createNewPostValues, toPostValues, validatePost } from '../../core/business/postForm';
import { createProfileValues, validateProfile } from '../../core/business/profileForm';
import { DAY_MS, getIstDate } from '../../core/time';
import { buildManagedPost, business } from '../support/business';

/** 00:30 IST on 11 January, while the UTC date is still the 10th. */
const NOW = Date.parse('2027-01-10T19:00:00Z');

const validValues = { ...createNewPostValues(business, undefined, NOW), title: '20% off sweets' };
const validatePostWith = (overrides) => validatePost({ ...validValues, ...overrides }, NOW);
const getDate = (dayCount) => getIstDate(NOW + dayCount * DAY_MS);

describe('post form', () => {
  test('a new post runs for a week from the IST date', () => {
    expect(validValues).toMatchObject({ startDate: '2027-01-11', endDate: '2027-01-17' });
  });

  test('a new post reuses the address and radius of the latest one', () => {
    const values = createNewPostValues(business, buildManagedPost(), NOW);

    expect(values).toMatchObject({ address: '12 Vipul Khand', radiusKm: 5 });
  });

  test('a saved post is edited with its own IST days', () => {
    const post = buildManagedPost({
      startsAt: '2027-01-10T18:30:00Z',
      endsAt: '2027-01-11T18:29:59Z',
    });

    expect(toPostValues(post)).toMatchObject({ startDate: '2027-01-11', endDate: '2027-01-11' });
  });

  test.each([
    ['title', '   ', 'required'],
    ['title', ' Sale ', 'too_short'],
    ['title', '🪁'.repeat(80), undefined],
    ['title', 'x'.repeat(81), 'too_long'],
    ['description', '', undefined],
    ['description', 'x'.repeat(501), 'too_long'],
    ['address', '', 'required'],
  ])('text case %# checks the length of %s', (field, text, expected) => {
    expect(validatePostWith({ [field]: text })[field]).toBe(expected);
  });

  test.each([
    [0, 0, {}],
    [-5, 0, {}],
    [0, 89, {}],
    [365, 365, {}],
    [1, 0, { endDate: 'end_before_start' }],
    [-5, -1, { endDate: 'date_in_past' }],
    [0, 90, { endDate: 'date_range_too_long' }],
    [366, 366, { startDate: 'out_of_range' }],
  ])('days %i to %i from today give %j', (startOffset, endOffset, expected) => {
    expect(
      validatePostWith({ startDate: getDate(startOffset), endDate: getDate(endOffset) }),
    ).toEqual(expected);
  });
});

describe('profile form', () => {
  test('a saved profile is valid as it is shown', () => {
    expect(validateProfile(createProfileValues(business))).toEqual({});
  });

  test('an empty profile has an error in every field', () => {
    expect(validateProfile(createProfileValues(null))).toEqual({
      name: 'required',
      category: 'required',
      phone: 'invalid_phone',
      location: 'required',
    });
  });
});

describe('photo', () => {
  test.each([
    [4000, 3000, { width: 1280 }],
    [3000, 4000, { height: 1280 }],
    [1280, 720, null],
  ])('%i x %i is resized to %j', (width, height, expected) => {
    expect(getResizeTarget({ width, height })).toEqual(expected);
  });

  test('decoding base64 restores any bytes', () => {
    const property = fc.property(fc.uint8Array(), (bytes) => {
      const decoded = new Uint8Array(decodeBase64(Buffer.from(bytes).toString('base64')));
      expect([...decoded]).toEqual([...bytes]);
    });

    fc.assert(property, { seed: 1 });
  });
});
