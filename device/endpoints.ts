import { requireHttpsUrl } from '../core/url';
import type { Endpoints } from '../core/services';

/** The addresses that were set when the app was built. Throws unless each one is HTTPS. */
export function readEndpoints(): Endpoints {
  return {
    apiUrl: requireHttpsUrl('EXPO_PUBLIC_API_URL', process.env.EXPO_PUBLIC_API_URL),
    forecastUrl: requireHttpsUrl(
      'EXPO_PUBLIC_FORECAST_URL',
      process.env.EXPO_PUBLIC_FORECAST_URL ?? 'https://api.open-meteo.com/v1/forecast',
    ),
    airQualityUrl: requireHttpsUrl(
      'EXPO_PUBLIC_AIR_QUALITY_URL',
      process.env.EXPO_PUBLIC_AIR_QUALITY_URL ??
        'https://air-quality-api.open-meteo.com/v1/air-quality',
    ),
  };
}
