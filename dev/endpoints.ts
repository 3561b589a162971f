import type { Endpoints } from '../core/services';

/** The stand-in service's addresses, except where the environment names a real one. */
export function getDevEndpoints(standInUrl: string): Endpoints {
  return {
    apiUrl: process.env.EXPO_PUBLIC_API_URL ?? `${standInUrl}/api`,
    forecastUrl: process.env.EXPO_PUBLIC_FORECAST_URL ?? `${standInUrl}/open-meteo/v1/forecast`,
    airQualityUrl:
      process.env.EXPO_PUBLIC_AIR_QUALITY_URL ?? `${standInUrl}/open-meteo/v1/air-quality`,
  };
}
