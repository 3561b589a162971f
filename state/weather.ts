import type { UseQueryResult } from '@tanstack/react-query';
import type { Schema } from 'yup';

import { getAreaStorageKey } from '../core/area';
import { roundPoint, type Point } from '../core/geo';
import type { Services } from '../core/services';
import { MINUTE_MS } from '../core/time';
import { fetchAirQuality, fetchForecast } from '../core/weather/openMeteo';
import {
  airQualitySchema,
  buildSnapshot,
  forecastSchema,
  type AirQuality,
  type Forecast,
  type WeatherSnapshot,
} from '../core/weather/snapshot';
import {
  formatTemperature,
  temperatureUnitValue,
  type TemperatureUnit,
} from '../core/weather/temperature';
import { useArea } from './area';
import { usePersistedQuery } from './queries';
import { useServices } from './services';
import { useStoredValue } from './storedValue';

/** Open-Meteo updates its current conditions at this interval. */
const STALE_TIME_MS = 15 * MINUTE_MS;

export interface Weather {
  /** The last result, however old; null until either endpoint has answered for this area. */
  snapshot: WeatherSnapshot | null;
  forecastQuery: UseQueryResult<Forecast>;
  airQualityQuery: UseQueryResult<AirQuality>;
  isFetching: boolean;
  refresh: () => Promise<unknown>;
}

function useWeatherQuery<Data>(
  name: string,
  schema: Schema<Data>,
  fetchData: (services: Services, point: Point, signal: AbortSignal) => Promise<Data>,
): UseQueryResult<Data> {
  const services = useServices();
  const area = useArea();
  return usePersistedQuery({
    queryKey: ['weather', name, roundPoint(area)],
    storageKey: getAreaStorageKey(area, name),
    staleTime: STALE_TIME_MS,
    isValid: (value): value is Data => schema.isValidSync(value, { strict: true }),
    load: async (signal) => ({ data: await fetchData(services, area, signal) }),
  });
}

/** The weather of the area on screen. */
export function useWeather(): Weather {
  const forecastQuery = useWeatherQuery('forecast', forecastSchema, fetchForecast);
  const airQualityQuery = useWeatherQuery('airQuality', airQualitySchema, fetchAirQuality);
  return {
    snapshot: buildSnapshot(forecastQuery, airQualityQuery),
    forecastQuery,
    airQualityQuery,
    isFetching: forecastQuery.isFetching || airQualityQuery.isFetching,
    refresh: () => Promise.all([forecastQuery.refetch(), airQualityQuery.refetch()]),
  };
}

export function useTemperatureUnit(): TemperatureUnit {
  return useStoredValue(temperatureUnitValue);
}

/** Returns a function that formats degrees Celsius in the chosen unit. */
export function useTemperatureFormatter(): (tempC: number | null) => string {
  const unit = useTemperatureUnit();
  return (tempC) => formatTemperature(tempC, unit);
}
