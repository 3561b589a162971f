import { buildAirQualityBody, buildForecastBody } from '../../dev/stand-ins/open-meteo/responses';
import { createFakeServices } from './fakeServices';

export const { forecastUrl: FORECAST_URL, airQualityUrl: AIR_QUALITY_URL } =
  createFakeServices().endpoints;

/** Handlers for both Open-Meteo endpoints; `values` replaces variables by name. */
export const buildWeatherHandlers = (values = {}) => ({
  [FORECAST_URL]: () => buildForecastBody({ values }),
  [AIR_QUALITY_URL]: () => buildAirQualityBody({ values }),
});
