// Invented, deterministic weather that follows latitude, season and time of day.
import type { Point } from '../../../core/geo';
import { DAY_MS, getIstDayStart, HOUR_MS } from '../../../core/time';

export type Variable = (point: Point, time: number) => number;

const IST_MERIDIAN = 82.5;
const YEAR_MS = 365.25 * DAY_MS;

const roundToTenth = (value: number) => Math.round(value * 10) / 10;
const getIstHour = (time: number) => (time - getIstDayStart(time)) / HOUR_MS;

/** 1 on `peakDay` of the year and -1 half a year later. */
function getAnnualCycle(time: number, peakDay: number): number {
  return Math.cos((2 * Math.PI * (time - peakDay * DAY_MS)) / YEAR_MS);
}

/** 1 at 14:30 IST and -1 at 02:30. */
function getDailyCycle(time: number): number {
  return Math.cos((2 * Math.PI * (getIstHour(time) - 14.5)) / 24);
}

/** 0 at the southern tip of India and 1 on the northern plains. */
const getNorthernness = ({ lat }: Point) => Math.min(1, Math.max(0, (lat - 8) / 19));
const getMonsoonStrength = (time: number) => Math.max(0, getAnnualCycle(time, 210)) ** 3;

function getDaylight(point: Point, time: number) {
  const noon = getIstDayStart(time) + (12 + (IST_MERIDIAN - point.lon) / 15) * HOUR_MS;
  const halfDayMs = (6.05 + point.lat * 0.031 * getAnnualCycle(time, 172)) * HOUR_MS;
  return { sunrise: noon - halfDayMs, sunset: noon + halfDayMs };
}

function getSunElevation(point: Point, time: number): number {
  const { sunrise, sunset } = getDaylight(point, time);
  if (time < sunrise || time > sunset) return 0;
  return Math.sin((Math.PI * (time - sunrise)) / (sunset - sunrise));
}

const getTemperature: Variable = (point, time) => {
  const seasonalMean = 27 + getNorthernness(point) * (9 * getAnnualCycle(time, 170) - 3);
  return roundToTenth(seasonalMean + 6 * getDailyCycle(time));
};

const getFineParticulates: Variable = (point, time) =>
  roundToTenth(18 + 32 * getNorthernness(point) * (1 + getAnnualCycle(time, 0)));

export const FORECAST_VARIABLES = {
  temperature_2m: getTemperature,
  apparent_temperature: (point, time) => roundToTenth(getTemperature(point, time) - 1.1),
  relative_humidity_2m: (_, time) =>
    Math.round(60 + 20 * getMonsoonStrength(time) - 16 * getDailyCycle(time)),
  wind_speed_10m: (_, time) => roundToTenth(8 + 3 * getDailyCycle(time)),
  uv_index: (point, time) =>
    roundToTenth(getSunElevation(point, time) ** 2 * (8 + 3 * getAnnualCycle(time, 172))),
  weather_code: (_, time) => (getMonsoonStrength(time) > 0.6 ? 63 : 2),
  is_day: (point, time) => Number(getSunElevation(point, time) > 0),
  precipitation_probability: (_, time) => Math.round(5 + 80 * getMonsoonStrength(time)),
} satisfies Record<string, Variable>;

/** Each takes the start of an IST day. */
export const DAILY_VARIABLES = {
  temperature_2m_max: (point, dayStart) => getTemperature(point, dayStart + 14.5 * HOUR_MS),
  temperature_2m_min: (point, dayStart) => getTemperature(point, dayStart + 2.5 * HOUR_MS),
  sunrise: (point, dayStart) => Math.round(getDaylight(point, dayStart).sunrise / 1000),
  sunset: (point, dayStart) => Math.round(getDaylight(point, dayStart).sunset / 1000),
} satisfies Record<string, Variable>;

export const AIR_QUALITY_VARIABLES = {
  us_aqi: (point, time) => Math.round(42 + 1.55 * getFineParticulates(point, time)),
  pm2_5: getFineParticulates,
  pm10: (point, time) => roundToTenth(1.7 * getFineParticulates(point, time)),
  nitrogen_dioxide: (_, time) => roundToTenth(28 - 10 * getDailyCycle(time)),
  sulphur_dioxide: () => 12,
  ozone: (_, time) => roundToTenth(45 + 25 * getDailyCycle(time)),
  carbon_monoxide: () => 850,
} satisfies Record<string, Variable>;
