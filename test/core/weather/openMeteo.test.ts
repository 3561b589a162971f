import * as fc from 'fast-check';

import { RequestError } from '../../../core/http';
import { DAY_MS, getIstDate, HOUR_MS, MINUTE_MS } from '../../../core/time';
import { parseAirQuality, parseForecast } from '../../../core/weather/openMeteo';
import {
  buildSnapshot,
  buildTodaySnapshot,
  forecastSchema,
  getUpcomingHours,
} from '../../../core/weather/snapshot';
import {
  buildAirQualityBody,
  buildForecastBody,
} from '../../../dev/stand-ins/open-meteo/responses';

const parseIstTime = (time, date = '2027-01-12') => Date.parse(`${date}T${time}:00+05:30`);

const NOW = parseIstTime('14:10');
const NO_RESULT = { data: undefined, dataUpdatedAt: 0 };

function buildForecastResult(options = {}) {
  const { now = NOW } = options;
  return { data: parseForecast(buildForecastBody({ now, ...options })), dataUpdatedAt: now };
}

describe('parseForecast', () => {
  test('a fractional UV index is rounded', () => {
    expect(buildForecastResult({ values: { uv_index: 7.5 } }).data.uvIndex).toBe(8);
  });

  test('a null reading stays null', () => {
    const values = { temperature_2m: null, uv_index: null, precipitation_probability: null };

    expect(buildForecastResult({ values }).data).toMatchObject({
      tempC: null,
      uvIndex: null,
      rainProbability: null,
    });
  });

  test('absent sections give null readings', () => {
    const forecast = parseForecast({ current: { time: NOW / 1000, temperature_2m: 16 } });

    expect(forecast).toMatchObject({ tempC: 16, highC: null, sunrise: null, hourly: [] });
  });

  test('just after midnight it skips the first daily row, which is yesterday', () => {
    const body = buildForecastBody({ now: parseIstTime('00:10') });

    expect(getIstDate(body.daily.time[0] * 1000)).toBe('2027-01-11');
    expect(getIstDate(parseForecast(body).sunrise)).toBe('2027-01-12');
  });

  test.each([
    ['an hour that has passed', parseIstTime('13:00'), 10],
    ['the current hour', parseIstTime('14:00'), 90],
    ['the last hour of the day', parseIstTime('00:00', '2027-01-13'), 90],
    ['tomorrow', parseIstTime('01:00', '2027-01-13'), 10],
  ])('90%% rain in %s (label %d) gives a chance of %d', (_, labelTime, expected) => {
    const body = buildForecastBody({ now: NOW, values: { precipitation_probability: 10 } });
    body.hourly.precipitation_probability[body.hourly.time.indexOf(labelTime / 1000)] = 90;

    expect(parseForecast(body).rainProbability).toBe(expected);
  });

  test.each([
    ['truncated JSON', JSON.stringify(buildForecastBody()).slice(0, 200)],
    ['an empty object', {}],
    ['a reading as text', { current: { time: 1, temperature_2m: 'hot' } }],
    ['a negative UV index', { current: { time: 1, uv_index: -1 } }],
  ])('%s is an invalid response', (_, body) => {
    expect(() => parseForecast(body)).toThrow(RequestError);
  });

  test('any JSON in a section is either rejected or parsed to a storable forecast', () => {
    const validBody = buildForecastBody({ now: NOW });
    const sectionName = fc.constantFrom('current', 'hourly', 'daily');
    fc.assert(
      fc.property(sectionName, fc.nat(), fc.jsonValue(), (name, keyIndex, value) => {
        const keys = Object.keys(validBody[name]);
        const section = { ...validBody[name], [keys[keyIndex % keys.length]]: value };
        try {
          const forecast = parseForecast({ ...validBody, [name]: section });
          return forecastSchema.isValidSync(forecast, { strict: true });
        } catch (error) {
          return error instanceof RequestError;
        }
      }),
      { seed: 1 },
    );
  });
});

describe('parseAirQuality', () => {
  const parseValues = (values) => parseAirQuality(buildAirQualityBody({ now: NOW, values }));

  test.each([
    [150.4, 150],
    [150.5, 151],
    [null, null],
  ])('a US AQI of %p becomes %p', (value, expected) => {
    expect(parseValues({ us_aqi: value }).aqi).toBe(expected);
  });

  test('the CPCB index comes from the hourly concentrations', () => {
    expect(parseValues({ pm2_5: 60, pm10: 20 }).cpcbAqi).toBe(100);
  });

  test('forecast hours do not count towards the CPCB index', () => {
    const body = buildAirQualityBody({ now: NOW, values: { pm2_5: 60, pm10: 20 } });
    body.hourly.pm2_5[body.hourly.time.length - 1] = 5000;

    expect(parseAirQuality(body).cpcbAqi).toBe(100);
  });
});

describe('buildSnapshot', () => {
  const buildAirQualityResult = (ageMs) => ({
    data: { aqi: 180, cpcbAqi: 210 },
    dataUpdatedAt: NOW - ageMs,
  });

  test('no result gives no snapshot', () => {
    expect(buildSnapshot(NO_RESULT, NO_RESULT)).toBeNull();
  });

  test('air quality alone is a snapshot', () => {
    const snapshot = buildSnapshot(NO_RESULT, buildAirQualityResult(0));

    expect(snapshot).toMatchObject({ aqi: 180, tempC: null, fetchedAt: NOW });
  });

  test.each([
    [3 * HOUR_MS, 180],
    [3 * HOUR_MS + 1, null],
  ])('air quality %d ms older than the forecast gives an AQI of %p', (ageMs, expected) => {
    expect(buildSnapshot(buildForecastResult(), buildAirQualityResult(ageMs)).aqi).toBe(expected);
  });
});

describe('buildTodaySnapshot', () => {
  const yesterdayForecast = buildForecastResult({ now: parseIstTime('23:50', '2027-01-11') });

  test('yesterday’s forecast gives no snapshot', () => {
    expect(buildTodaySnapshot(yesterdayForecast, NO_RESULT, parseIstTime('00:10'))).toBeNull();
  });

  test('today’s air quality is kept when the forecast is from yesterday', () => {
    const airQuality = { data: { aqi: 180, cpcbAqi: 210 }, dataUpdatedAt: NOW };

    const snapshot = buildTodaySnapshot(yesterdayForecast, airQuality, NOW);

    expect(snapshot).toMatchObject({ aqi: 180, tempC: null, fetchedAt: NOW });
  });
});

describe('getUpcomingHours', () => {
  const snapshot = buildSnapshot(buildForecastResult(), NO_RESULT);

  test.each(['14:10', '14:40'])('at %s it has 24 hours from 14:00', (time) => {
    const now = parseIstTime(time);
    const hours = getUpcomingHours(buildSnapshot(buildForecastResult({ now }), NO_RESULT), now);

    expect([hours.length, hours[0].time]).toEqual([24, parseIstTime('14:00')]);
  });

  test('the current hour shows a recent current reading', () => {
    expect(getUpcomingHours({ ...snapshot, tempC: 99 }, NOW + MINUTE_MS)[0].tempC).toBe(99);
  });

  test('the current hour of an older snapshot shows its forecast', () => {
    const expected = snapshot.hourly.find(({ time }) => time === parseIstTime('19:00'));

    expect(getUpcomingHours(snapshot, NOW + 5 * HOUR_MS)[0]).toEqual(expected);
  });

  test('a week-old snapshot has none', () => {
    expect(getUpcomingHours(snapshot, NOW + 7 * DAY_MS)).toEqual([]);
  });
});
