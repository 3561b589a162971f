import * as fc from 'fast-check';

import { CPCB_AQI_SCALE, findBand, US_AQI_SCALE, UV_SCALE } from '../../../core/weather/bands';
import { getCondition } from '../../../core/weather/condition';
import { estimateCpcbAqi, getSubIndex, POLLUTANTS } from '../../../core/weather/cpcb';
import { buildCurvePaths } from '../../../core/weather/curve';
import { formatTemperature } from '../../../core/weather/temperature';
import { selectTips } from '../../../core/weather/tips';

describe('bands', () => {
  const expectBand = (scale) => (name, min, max) =>
    expect([findBand(scale, min).name, findBand(scale, max).name]).toEqual([name, name]);

  test.each([
    ['good', 0, 50],
    ['moderate', 51, 100],
    ['sensitive', 101, 150],
    ['unhealthy', 151, 200],
    ['veryUnhealthy', 201, 300],
    ['hazardous', 301, 900],
  ])('US AQI is %s from %d to %d', expectBand(US_AQI_SCALE));

  test.each([
    ['low', 0, 2],
    ['moderate', 3, 5],
    ['high', 6, 7],
    ['veryHigh', 8, 10],
    ['extreme', 11, 20],
  ])('UV is %s from %d to %d', expectBand(UV_SCALE));

  test.each([
    ['good', 0, 50],
    ['satisfactory', 51, 100],
    ['moderatelyPolluted', 101, 200],
    ['poor', 201, 300],
    ['veryPoor', 301, 400],
    ['severe', 401, 500],
  ])('CPCB AQI is %s from %d to %d', expectBand(CPCB_AQI_SCALE));

  test('a value past the drawn scale stays at its end', () => {
    expect(findBand(US_AQI_SCALE, 900)).toMatchObject({ index: 5, fraction: 1 });
  });
});

describe('tips', () => {
  const mildReadings = { aqi: 40, uvIndex: 3, rainProbability: 10, tempC: 25 };

  test.each([
    [{ aqi: 150 }, 'general'],
    [{ aqi: 151 }, 'mask'],
    [{ uvIndex: 7 }, 'general'],
    [{ uvIndex: 8 }, 'shade'],
    [{ rainProbability: 59 }, 'general'],
    [{ rainProbability: 60 }, 'umbrella'],
    [{ tempC: 39.4 }, 'general'],
    [{ tempC: 39.5 }, 'hydration'],
    [{ tempC: 40 }, 'hydration'],
  ])('%j selects %s', (readings, expected) => {
    expect(selectTips({ ...mildReadings, ...readings })).toEqual([expected]);
  });

  test('every match is listed in priority order', () => {
    const tips = selectTips({ aqi: 180, uvIndex: 9, rainProbability: 70, tempC: 45 });

    expect(tips).toEqual(['mask', 'shade', 'umbrella', 'hydration']);
  });

  test('unavailable readings match no rule', () => {
    const tips = selectTips({ aqi: null, uvIndex: null, rainProbability: null, tempC: null });

    expect(tips).toEqual(['general']);
  });
});

describe('CPCB sub-index', () => {
  test.each([
    [31, 51],
    [45, 75],
    [60, 100],
  ])('the published check value: PM2.5 of %d gives %d', (concentration, expected) => {
    expect(getSubIndex('pm2_5', concentration)).toBe(expected);
  });

  test.each([
    ['pm2_5', [30, 60, 90, 120, 250]],
    ['pm10', [50, 100, 250, 350, 430]],
    ['nitrogen_dioxide', [40, 80, 180, 280, 400]],
    ['sulphur_dioxide', [40, 80, 380, 800, 1600]],
    ['ozone', [50, 100, 168, 208, 748]],
    ['carbon_monoxide', [1000, 2000, 10_000, 17_000, 34_000]],
  ])('each breakpoint of %s in µg/m³ ends its band', (pollutant, breakpoints) => {
    const subIndices = breakpoints.map((breakpoint) => getSubIndex(pollutant, breakpoint));

    expect(subIndices).toEqual([50, 100, 200, 300, 400]);
  });

  test('it never decreases with the concentration and never exceeds 500', () => {
    const concentration = fc.double({ min: 0, max: 60_000, noNaN: true });
    const pollutant = fc.constantFrom(...POLLUTANTS);
    fc.assert(
      fc.property(pollutant, concentration, fc.nat(200), (name, value, increase) => {
        const higherIndex = getSubIndex(name, value + increase);
        return getSubIndex(name, value) <= higherIndex && higherIndex <= 500;
      }),
      { seed: 1 },
    );
  });
});

describe('CPCB index', () => {
  const repeat = (value, hourCount = 24) => Array(hourCount).fill(value);
  const estimate = (series) => estimateCpcbAqi((pollutant) => series[pollutant] ?? []);
  const cleanGases = { nitrogen_dioxide: repeat(10), sulphur_dioxide: repeat(10) };

  test('it is the highest sub-index', () => {
    expect(estimate({ ...cleanGases, pm2_5: repeat(45), pm10: repeat(250) })).toBe(200);
  });

  test('particulates are averaged over 24 hours', () => {
    expect(estimate({ ...cleanGases, pm2_5: [...repeat(30, 12), ...repeat(90, 12)] })).toBe(100);
  });

  test('ozone is averaged over the last 8 hours', () => {
    const ozone = [...repeat(0, 16), ...repeat(168, 8)];

    expect(estimate({ ...cleanGases, pm2_5: repeat(10), ozone })).toBe(200);
  });

  test('it needs three pollutants', () => {
    expect(estimate({ pm2_5: repeat(45), pm10: repeat(45) })).toBeNull();
  });

  test('it needs a particulate', () => {
    expect(estimate({ ...cleanGases, ozone: repeat(10) })).toBeNull();
  });

  test.each([
    [15, null],
    [16, 75],
  ])('%d hours of the only particulate give %p', (hourCount, expected) => {
    const series = [...repeat(null, 24 - hourCount), ...repeat(45, hourCount)];

    expect(estimate({ ...cleanGases, pm2_5: series })).toBe(expected);
  });
});

test.each([
  [16.4, 'celsius', '16°'],
  [16.4, 'fahrenheit', '62°'],
  [-0.3, 'celsius', '0°'],
  [null, 'celsius', '–'],
])('%p °C in %s reads "%s"', (tempC, unit, expected) => {
  expect(formatTemperature(tempC, unit)).toBe(expected);
});

test.each([
  [0, 'clear'],
  [97, 'thunderstorm'],
  [42, null],
  [null, null],
])('weather code %p is %p', (weatherCode, expected) => {
  expect(getCondition(weatherCode)).toBe(expected);
});

test('a missing point breaks the curve', () => {
  const points = [{ x: 0, y: 5 }, { x: 3, y: 5 }, null, { x: 9, y: 2 }, { x: 12, y: 2 }];

  expect(buildCurvePaths(points, 10).line).toBe('M0 5C1 5 2 5 3 5M9 2C10 2 11 2 12 2');
});
