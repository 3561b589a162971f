import { array, number, object, ValidationError, type Schema } from 'yup';

import { roundPoint, type Point } from '../geo';
import { RequestError, sendRequest } from '../http';
import type { Services } from '../services';
import { DAY_MS, getIstDayStart, MINUTE_MS } from '../time';
import { estimateCpcbAqi, POLLUTANTS } from './cpcb';
import type { AirQuality, Forecast } from './snapshot';

type Transport = Pick<Services, 'http' | 'endpoints'>;

const REQUEST_TIMEOUT_MS = 8000;

/**
 * For IST, Open-Meteo selects data at +05:00 and labels it at +05:30. An hourly value therefore
 * belongs 30 minutes after its label, and index 0 can be a past hour or yesterday.
 */
const LABEL_SHIFT_MS = 30 * MINUTE_MS;

const signedValue = number().nullable();
const unsignedValue = signedValue.min(0);
const signedSeries = array(signedValue);
const unsignedSeries = array(unsignedValue);
const timeSeries = array(number().required()).required();

const forecastResponseSchema = object({
  current: object({
    time: number().required(),
    temperature_2m: signedValue,
    apparent_temperature: signedValue,
    relative_humidity_2m: unsignedValue,
    wind_speed_10m: unsignedValue,
    uv_index: unsignedValue,
    weather_code: unsignedValue,
    is_day: unsignedValue,
  }).required(),
  hourly: object({
    time: timeSeries,
    temperature_2m: signedSeries,
    precipitation_probability: unsignedSeries,
    uv_index: unsignedSeries,
  }).optional(),
  daily: object({
    time: timeSeries,
    temperature_2m_max: signedSeries,
    temperature_2m_min: signedSeries,
    sunrise: unsignedSeries,
    sunset: unsignedSeries,
  }).optional(),
}).required();

const airQualityResponseSchema = object({
  current: object({ time: number().required(), us_aqi: unsignedValue }).required(),
  hourly: object({
    time: timeSeries,
    pm2_5: unsignedSeries,
    pm10: unsignedSeries,
    nitrogen_dioxide: unsignedSeries,
    sulphur_dioxide: unsignedSeries,
    ozone: unsignedSeries,
    carbon_monoxide: unsignedSeries,
  }).optional(),
}).required();

const FORECAST_PARAMETERS = {
  forecast_days: 2,
  forecast_hours: 26,
  current:
    'temperature_2m,apparent_temperature,relative_humidity_2m,wind_speed_10m,uv_index,weather_code,is_day',
  hourly: 'temperature_2m,precipitation_probability,uv_index',
  daily: 'temperature_2m_max,temperature_2m_min,sunrise,sunset',
};

const AIR_QUALITY_PARAMETERS = {
  past_hours: 24,
  forecast_hours: 2,
  current: 'us_aqi',
  hourly: POLLUTANTS.join(','),
};

type Value = number | null | undefined;

const roundValue = (value: Value) => (typeof value === 'number' ? Math.round(value) : null);
const toMilliseconds = (seconds: Value) => (typeof seconds === 'number' ? seconds * 1000 : null);

function zipSeries(labelSeconds: number[] = [], values: Value[] = []) {
  return labelSeconds.map((seconds, index) => ({
    time: seconds * 1000,
    value: values[index] ?? null,
  }));
}

function validateResponse<Body>(schema: Schema<Body>, body: unknown): Body {
  try {
    return schema.validateSync(body, { strict: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    throw new RequestError('invalidResponse', `Invalid Open-Meteo response at "${error.path}"`);
  }
}

function findMaxUntilMidnight(series: ReturnType<typeof zipSeries>, now: number): number | null {
  const midnight = getIstDayStart(now) + DAY_MS;
  const values = series
    .filter(({ time }) => time + LABEL_SHIFT_MS > now && time <= midnight)
    .map(({ value }) => value)
    .filter((value) => value !== null);
  return values.length > 0 ? Math.round(Math.max(...values)) : null;
}

/** "Today" is the day of the response's own time, so a wrong phone clock cannot shift it. */
export function parseForecast(body: unknown): Forecast {
  const { current, hourly, daily } = validateResponse(forecastResponseSchema, body);
  const now = current.time * 1000;
  const getTodayValue = (values: Value[] | undefined) =>
    zipSeries(daily?.time, values).find(({ time }) => time === getIstDayStart(now))?.value ?? null;
  const rainSeries = zipSeries(hourly?.time, hourly?.precipitation_probability);
  const temperatureSeries = zipSeries(hourly?.time, hourly?.temperature_2m);

  return {
    tempC: current.temperature_2m ?? null,
    feelsC: current.apparent_temperature ?? null,
    highC: getTodayValue(daily?.temperature_2m_max),
    lowC: getTodayValue(daily?.temperature_2m_min),
    humidity: roundValue(current.relative_humidity_2m),
    windKmh: roundValue(current.wind_speed_10m),
    uvIndex: roundValue(current.uv_index),
    maxUvIndex: findMaxUntilMidnight(zipSeries(hourly?.time, hourly?.uv_index), now),
    rainProbability: findMaxUntilMidnight(rainSeries, now),
    weatherCode: current.weather_code ?? null,
    isDay: current.is_day !== 0,
    sunrise: toMilliseconds(getTodayValue(daily?.sunrise)),
    sunset: toMilliseconds(getTodayValue(daily?.sunset)),
    hourly: temperatureSeries.map(({ time, value }) => ({ time, tempC: value })),
  };
}

export function parseAirQuality(body: unknown): AirQuality {
  const { current, hourly } = validateResponse(airQualityResponseSchema, body);
  const now = current.time * 1000;
  return {
    aqi: roundValue(current.us_aqi),
    cpcbAqi: estimateCpcbAqi((pollutant) =>
      zipSeries(hourly?.time, hourly?.[pollutant])
        .filter(({ time }) => time <= now && time > now - DAY_MS)
        .map(({ value }) => value),
    ),
  };
}

function buildRequest(url: string, point: Point, parameters: object, signal: AbortSignal) {
  const { lat, lon } = roundPoint(point);
  // The default ISO format has no offset, and would be parsed in the phone's time zone.
  const timeParameters = { timezone: 'Asia/Kolkata', timeformat: 'unixtime' };
  const params = { latitude: lat, longitude: lon, ...timeParameters, ...parameters };
  return { url, params, signal, timeout: REQUEST_TIMEOUT_MS };
}

export async function fetchForecast(transport: Transport, point: Point, signal: AbortSignal) {
  const request = buildRequest(transport.endpoints.forecastUrl, point, FORECAST_PARAMETERS, signal);
  return parseForecast((await sendRequest(transport.http, request)).data);
}

export async function fetchAirQuality(transport: Transport, point: Point, signal: AbortSignal) {
  const { airQualityUrl } = transport.endpoints;
  const request = buildRequest(airQualityUrl, point, AIR_QUALITY_PARAMETERS, signal);
  return parseAirQuality((await sendRequest(transport.http, request)).data);
}
