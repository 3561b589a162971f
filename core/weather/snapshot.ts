import { array, boolean, number, object, type InferType } from 'yup';

import { getIstDayStart, HOUR_MS, MINUTE_MS } from '../time';

const HOURLY_POINT_COUNT = 24;

/** How long readings may be presented as the current weather. */
const MAX_CURRENT_AGE_MS = 3 * HOUR_MS;

const readingSchema = number().nullable().defined();

// Times are epoch milliseconds. A null reading is unavailable, and never stands for 0.
export const forecastSchema = object({
  tempC: readingSchema,
  feelsC: readingSchema,
  highC: readingSchema,
  lowC: readingSchema,
  humidity: readingSchema,
  windKmh: readingSchema,
  /** Rounded to an integer. */
  uvIndex: readingSchema,
  /** The maximum over the rest of the IST day, rounded to an integer. */
  maxUvIndex: readingSchema,
  /** The maximum over the rest of the IST day, in percent. */
  rainProbability: readingSchema,
  /** A WMO weather interpretation code. */
  weatherCode: readingSchema,
  isDay: boolean().required(),
  sunrise: readingSchema,
  sunset: readingSchema,
  hourly: array(object({ time: number().required(), tempC: readingSchema })).required(),
}).required();

export const airQualitySchema = object({
  /** The US AQI, rounded to an integer. */
  aqi: readingSchema,
  /** India's National AQI, estimated from the pollutant concentrations. */
  cpcbAqi: readingSchema,
}).required();

export type Forecast = InferType<typeof forecastSchema>;
export type AirQuality = InferType<typeof airQualitySchema>;
export type HourlyPoint = Forecast['hourly'][number];
export type WeatherSnapshot = Forecast & AirQuality & { fetchedAt: number };

interface FetchResult<Data> {
  data: Data | undefined;
  dataUpdatedAt: number;
}

const UNAVAILABLE_FORECAST: Forecast = {
  tempC: null,
  feelsC: null,
  highC: null,
  lowC: null,
  humidity: null,
  windKmh: null,
  uvIndex: null,
  maxUvIndex: null,
  rainProbability: null,
  weatherCode: null,
  isDay: true,
  sunrise: null,
  sunset: null,
  hourly: [],
};

const UNAVAILABLE_AIR_QUALITY: AirQuality = { aqi: null, cpcbAqi: null };

/**
 * Merges two results that can fail independently. The snapshot carries the forecast's time, so an
 * air-quality result that is much older than the forecast is dropped.
 */
export function buildSnapshot(
  forecast: FetchResult<Forecast>,
  airQuality: FetchResult<AirQuality>,
): WeatherSnapshot | null {
  if (!forecast.data && !airQuality.data) return null;
  const fetchedAt = forecast.data ? forecast.dataUpdatedAt : airQuality.dataUpdatedAt;
  const isAirQualityOutdated = fetchedAt - airQuality.dataUpdatedAt > MAX_CURRENT_AGE_MS;
  return {
    ...(forecast.data ?? UNAVAILABLE_FORECAST),
    ...(airQuality.data && !isAirQualityOutdated ? airQuality.data : UNAVAILABLE_AIR_QUALITY),
    fetchedAt,
  };
}

/** Like `buildSnapshot`, without results from before the IST day of `now`. */
export function buildTodaySnapshot(
  forecast: FetchResult<Forecast>,
  airQuality: FetchResult<AirQuality>,
  now: number,
): WeatherSnapshot | null {
  const selectToday = <Data>({ data, dataUpdatedAt }: FetchResult<Data>) => ({
    data: dataUpdatedAt >= getIstDayStart(now) ? data : undefined,
    dataUpdatedAt,
  });
  return buildSnapshot(selectToday(forecast), selectToday(airQuality));
}

export function isSnapshotCurrent(snapshot: WeatherSnapshot, now: number): boolean {
  return now - snapshot.fetchedAt <= MAX_CURRENT_AGE_MS;
}

/** Up to 24 points from the hour that contains `now`, which takes a recent current reading. */
export function getUpcomingHours(snapshot: WeatherSnapshot, now: number): HourlyPoint[] {
  const recentTempC = now - snapshot.fetchedAt < 30 * MINUTE_MS ? snapshot.tempC : null;
  return snapshot.hourly
    .filter(({ time }) => time + HOUR_MS > now)
    .slice(0, HOURLY_POINT_COUNT)
    .map(({ time, tempC }) => ({ time, tempC: time <= now ? (recentTempC ?? tempC) : tempC }));
}
