import express, { Router, type RequestHandler, type Response } from 'express';

export interface ChosenResponse {
  /** Defaults to 200. */
  status?: number;
  headers?: Record<string, string>;
  /** A string is sent as is, so it can be invalid JSON; any other value is serialized. */
  body?: unknown;
}

export interface Override {
  /** Matches this path and every path below it, such as `/gemini` or `/api/headlines`. */
  path: string;
  /** Matches every method when absent. */
  method?: string;
  /** How many requests to affect; unlimited when absent. */
  count?: number;
  /** `stall` holds the request until the overrides are cleared; `disconnect` drops the socket. */
  response: ChosenResponse | 'stall' | 'disconnect';
}

const isUnderPath = (path: string, prefix: string) =>
  path === prefix || path.startsWith(`${prefix}/`);

function sendChosenResponse(response: Response, { status = 200, headers, body }: ChosenResponse) {
  response
    .status(status)
    .type('json')
    .set(headers ?? {});
  response.end(typeof body === 'string' ? body : JSON.stringify(body));
}

/** Makes any route of the stand-in service fail, stall or return a chosen value. */
export class Overrides {
  private overrides: Override[] = [];
  private stalledRequests: (() => void)[] = [];

  /** Adds an override. The newest matching override takes precedence. */
  add(override: Override): void {
    this.overrides.unshift({ ...override });
  }

  /** Removes every override and lets stalled requests continue to their real handler. */
  clear(): void {
    this.overrides = [];
    for (const resume of this.stalledRequests.splice(0)) resume();
  }

  readonly intercept: RequestHandler = (request, response, next) => {
    const override = this.overrides.find(
      ({ path, method = request.method, count }) =>
        count !== 0 && method === request.method && isUnderPath(request.path, path),
    );
    if (!override) return next();
    if (override.count !== undefined) override.count -= 1;

    if (override.response === 'stall') {
      this.stalledRequests.push(() => {
        if (!request.socket.destroyed) next();
      });
    } else if (override.response === 'disconnect') {
      request.socket.destroy();
    } else {
      sendChosenResponse(response, override.response);
    }
  };
}

/** `POST /` adds the override in its body and `DELETE /` clears all of them. */
export function createOverridesRouter(overrides: Overrides): Router {
  return Router()
    .post('/', express.json(), (request, response) => {
      const { path, response: chosenResponse }: Partial<Override> = request.body ?? {};
      if (typeof path !== 'string' || !chosenResponse) {
        response.status(400).json({ error: 'The JSON body requires `path` and `response`.' });
        return;
      }
      overrides.add(request.body);
      response.sendStatus(204);
    })
    .delete('/', (_request, response) => {
      overrides.clear();
      response.sendStatus(204);
    });
}
