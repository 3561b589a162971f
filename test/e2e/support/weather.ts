import {
  buildAirQualityBody,
  buildForecastBody,
} from '../../../dev/stand-ins/open-meteo/responses';

export const FORECAST_PATH = '/open-meteo/v1/forecast';
export const AIR_QUALITY_PATH = '/open-meteo/v1/air-quality';

/** Makes both Open-Meteo endpoints return `values`, keyed by variable name, as of `now`. */
export function overrideWeather(overrides, values, now = Date.now()) {
  overrides.add({ path: FORECAST_PATH, response: { body: buildForecastBody({ values, now }) } });
  overrides.add({
    path: AIR_QUALITY_PATH,
    response: { body: buildAirQualityBody({ values, now }) },
  });
}
