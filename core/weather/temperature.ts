import { string } from 'yup';

import { defineStoredValue } from '../storage';

export const TEMPERATURE_UNITS = ['celsius', 'fahrenheit'] as const;
export type TemperatureUnit = (typeof TEMPERATURE_UNITS)[number];

/** Displayed in place of an unavailable reading. */
export const MISSING_READING = '–';

export const temperatureUnitValue = defineStoredValue<TemperatureUnit>(
  'device/temperatureUnit',
  string().oneOf(TEMPERATURE_UNITS).required(),
  'celsius',
);

/** Whole degrees in `unit`, such as "16°". */
export function formatTemperature(tempC: number | null, unit: TemperatureUnit): string {
  if (tempC === null) return MISSING_READING;
  return `${Math.round(unit === 'celsius' ? tempC : tempC * 1.8 + 32)}°`;
}
