import type { Point } from '../../../core/geo';
import { DAY_MS, getIstDayStart, HOUR_MS, IST_OFFSET_MS, MINUTE_MS } from '../../../core/time';
import { AIR_QUALITY_VARIABLES, DAILY_VARIABLES, FORECAST_VARIABLES, type Variable } from './model';

/** Open-Meteo selects IST data at +05:00 and labels it at +05:30. */
const LABEL_SHIFT_MS = 30 * MINUTE_MS;

export interface ResponseOptions {
  point?: Point;
  /** Epoch milliseconds; defaults to the current time. */
  now?: number;
  /** Replaces a variable, by its Open-Meteo name, at every time. */
  values?: Record<string, number | null>;
  pastHours?: number;
  forecastHours?: number;
  forecastDays?: number;
}

const LUCKNOW: Point = { lat: 26.85, lon: 81 };

const floorTo = (time: number, intervalMs: number) => time - (time % intervalMs);

function listTimes(first: number, intervalMs: number, count: number): number[] {
  return Array.from({ length: count }, (_, index) => first + index * intervalMs);
}

function mapVariables<Result>(
  variables: Record<string, Variable>,
  { point = LUCKNOW, values = {} }: ResponseOptions,
  collect: (getValue: (time: number) => number | null) => Result,
): Record<string, Result> {
  return Object.fromEntries(
    Object.entries(variables).map(([name, variable]) => {
      const chosenValue = values[name];
      return [
        name,
        collect((time) => (chosenValue === undefined ? variable(point, time) : chosenValue)),
      ];
    }),
  );
}

function buildBody(
  variables: Record<string, Variable>,
  intervalMs: number,
  options: ResponseOptions,
) {
  const { point = LUCKNOW, now = Date.now(), pastHours = 0, forecastHours = 26 } = options;
  const currentTime = floorTo(now, intervalMs);
  const firstHour = floorTo(now, HOUR_MS) - pastHours * HOUR_MS;
  const hours = listTimes(firstHour, HOUR_MS, pastHours + forecastHours);
  return {
    latitude: point.lat,
    longitude: point.lon,
    generationtime_ms: 0.1,
    utc_offset_seconds: IST_OFFSET_MS / 1000,
    timezone: 'Asia/Kolkata',
    timezone_abbreviation: 'GMT+5:30',
    current: {
      time: currentTime / 1000,
      interval: intervalMs / 1000,
      ...mapVariables(variables, options, (getValue) => getValue(currentTime)),
    },
    hourly: {
      time: hours.map((time) => (time - LABEL_SHIFT_MS) / 1000),
      ...mapVariables(variables, options, (getValue) => hours.map(getValue)),
    },
  };
}

/** A forecast response with every variable. From 00:00 to 00:29 IST its first day is yesterday. */
export function buildForecastBody(options: ResponseOptions = {}) {
  const { now = Date.now(), forecastDays = 2 } = options;
  const days = listTimes(getIstDayStart(now - LABEL_SHIFT_MS), DAY_MS, forecastDays);
  return {
    ...buildBody(FORECAST_VARIABLES, 15 * MINUTE_MS, options),
    daily: {
      time: days.map((time) => time / 1000),
      ...mapVariables(DAILY_VARIABLES, options, (getValue) => days.map(getValue)),
    },
  };
}

/** An air-quality response with every variable. */
export function buildAirQualityBody(options: ResponseOptions = {}) {
  return buildBody(AIR_QUALITY_VARIABLES, HOUR_MS, { pastHours: 24, forecastHours: 2, ...options });
}
