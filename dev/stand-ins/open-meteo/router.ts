import { Router, type RequestHandler } from 'express';
import { number, object, string, ValidationError } from 'yup';

import { buildAirQualityBody, buildForecastBody, type ResponseOptions } from './responses';

const SECTION_NAMES = ['current', 'hourly', 'daily'] as const;

type Section = Record<string, unknown>;
type ResponseBody = Partial<Record<(typeof SECTION_NAMES)[number], Section>>;

// Only the time zone and time format that the app uses are implemented.
const querySchema = object({
  latitude: number().min(-90).max(90).required(),
  longitude: number().min(-180).max(180).required(),
  timezone: string().oneOf(['Asia/Kolkata']).required(),
  timeformat: string().oneOf(['unixtime']).required(),
  past_hours: number().integer().min(0).max(168).default(0),
  forecast_hours: number().integer().min(0).max(384).default(168),
  forecast_days: number().integer().min(0).max(16).default(7),
  current: string(),
  hourly: string(),
  daily: string(),
});

/** Keeps the comma-separated `variableList` of a section; an unrequested section is absent. */
function selectVariables(section: Section = {}, variableList: string | undefined) {
  if (variableList === undefined) return undefined;
  const names = variableList.split(',');
  const unknownName = names.find((name) => !(name in section));
  if (unknownName !== undefined) throw new ValidationError(`Unknown variable "${unknownName}"`);
  return Object.fromEntries(['time', 'interval', ...names].map((name) => [name, section[name]]));
}

function createHandler(buildBody: (options: ResponseOptions) => ResponseBody): RequestHandler {
  return (request, response) => {
    try {
      const query = querySchema.validateSync({ ...request.query });
      const body = buildBody({
        point: { lat: query.latitude, lon: query.longitude },
        pastHours: query.past_hours,
        forecastHours: query.forecast_hours,
        forecastDays: query.forecast_days,
      });
      for (const name of SECTION_NAMES) body[name] = selectVariables(body[name], query[name]);
      response.json(body);
    } catch (error) {
      if (!ValidationError.isError(error)) throw error;
      response.status(400).json({ error: true, reason: error.message });
    }
  };
}

export function createOpenMeteoRouter(): Router {
  return Router()
    .get('/v1/forecast', createHandler(buildForecastBody))
    .get('/v1/air-quality', createHandler(buildAirQualityBody));
}
