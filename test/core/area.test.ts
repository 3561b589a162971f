import fc from 'fast-check';

import { addArea, buildAreaList, getDisplayNames, removeArea } from '../../core/area';
import { getDistanceKm, roundPoint } from '../../core/geo';
import {
  applyAreaInput,
  createGpsDraft,
  createManualDraft,
  findNearestPlace,
  isLabelTooLong,
} from '../../core/places';
import { selectDefaultLanguage } from '../../core/preferences';
import { gomtiNagar, gomtiNagarPlace, lucknowPlace } from '../support/fixtures';

const hazratganj = { ...gomtiNagar, id: 'hazratganj', label: 'Hazratganj', labelHi: undefined };
const twoAreas = { areas: [gomtiNagar, hazratganj], current: gomtiNagar, primary: gomtiNagar };

describe('saved areas', () => {
  test('a device with a single stored area has it as its current and primary area', () => {
    expect(buildAreaList(gomtiNagar, [], null)).toEqual({
      areas: [gomtiNagar],
      current: gomtiNagar,
      primary: gomtiNagar,
    });
  });

  test('a new area is shown, and notifications stay with the primary one', () => {
    expect(addArea(buildAreaList(gomtiNagar, [], null), hazratganj)).toEqual({
      ...twoAreas,
      current: hazratganj,
    });
  });

  test('saving the same neighbourhood again replaces it in its position', () => {
    const again = { ...gomtiNagar, id: 'again', label: 'GOMTI NAGAR' };

    expect(addArea(twoAreas, again)).toEqual({
      areas: [again, hazratganj],
      current: again,
      primary: again,
    });
  });

  test('removing the current primary area hands both roles to the next', () => {
    expect(removeArea(twoAreas, gomtiNagar)).toEqual({
      areas: [hazratganj],
      current: hazratganj,
      primary: hazratganj,
    });
  });

  test('the current and primary areas are always among the saved ones', () => {
    const step = fc.record({ isAdded: fc.boolean(), label: fc.constantFrom('A', 'B', 'C') });
    const property = fc.property(fc.array(step), (steps) => {
      let list = buildAreaList(null, [], null);
      for (const { isAdded, label } of steps) {
        const area = { ...gomtiNagar, id: label, label };
        list = isAdded ? addArea(list, area) : removeArea(list, area);
      }
      const expectedMembers = list.areas.length > 0 ? list.areas : [null];
      expect(expectedMembers).toContainEqual(list.current);
      expect(expectedMembers).toContainEqual(list.primary);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('display names', () => {
  test('Hindi names are used where they exist', () => {
    expect(getDisplayNames(hazratganj, 'hi').full).toBe('Hazratganj, लखनऊ');
  });

  test('an area without a neighbourhood is named after its city', () => {
    expect(getDisplayNames({ ...gomtiNagar, label: '' }, 'en')).toMatchObject({
      title: 'Lucknow',
      parent: 'Uttar Pradesh',
    });
  });
});

describe('drafts', () => {
  test('a city takes the label that the search suggests', () => {
    const place = { ...lucknowPlace, suggestedLabel: 'Shanti Enclave' };

    expect(createManualDraft(place).label).toBe('Shanti Enclave');
  });

  test('a city without a suggestion has no label', () => {
    expect(createManualDraft(lucknowPlace).label).toBe('');
  });

  test('a GPS draft keeps the exact position', () => {
    const position = { lat: 26.85123, lon: 81.00456 };

    expect(createGpsDraft(gomtiNagarPlace, position)).toMatchObject({ ...position, source: 'gps' });
  });

  test('confirming the Hindi name keeps both names', () => {
    expect(applyAreaInput(gomtiNagar, { label: 'गोमती नगर' })).toEqual(gomtiNagar);
  });

  test('an edited label drops the gazetteer’s Hindi name', () => {
    expect(applyAreaInput(gomtiNagar, { label: ' Vipul   Khand ' })).toMatchObject({
      label: 'Vipul Khand',
      labelHi: undefined,
    });
  });

  test('the label limit counts code points', () => {
    expect([isLabelTooLong('🏠'.repeat(60)), isLabelTooLong('क'.repeat(61))]).toEqual([
      false,
      true,
    ]);
  });

  test('the nearest candidate is chosen by the exact position', () => {
    expect(findNearestPlace([lucknowPlace, gomtiNagarPlace], gomtiNagar)).toBe(gomtiNagarPlace);
  });
});

describe('points', () => {
  test('one degree of latitude is about 111.2 km', () => {
    expect(getDistanceKm({ lat: 26, lon: 81 }, { lat: 27, lon: 81 })).toBeCloseTo(111.2, 1);
  });

  test('a rounded point in India has 2 decimals and moves at most 0.8 km', () => {
    const pointInIndia = fc.record({
      lat: fc.double({ min: 6, max: 37.5, noNaN: true }),
      lon: fc.double({ min: 68, max: 97.5, noNaN: true }),
    });
    const property = fc.property(pointInIndia, (point) => {
      const rounded = roundPoint(point);
      expect(`${rounded.lat} ${rounded.lon}`).toMatch(/^\d+(\.\d\d?)? \d+(\.\d\d?)?$/);
      expect(getDistanceKm(point, rounded)).toBeLessThanOrEqual(0.8);
    });
    fc.assert(property, { seed: 1 });
  });
});

test.each([
  [['hi', 'en'], 'hi'],
  [['mr', 'hi', 'en'], 'hi'],
  [['ta', null], 'en'],
])('a phone with the languages %j starts the app in %s', (languageCodes, expected) => {
  expect(selectDefaultLanguage(languageCodes)).toBe(expected);
});
