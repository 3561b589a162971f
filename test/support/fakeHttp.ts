import { AxiosError, create as createAxios } from 'axios';

import { routes } from '../../core/api/generated/routes';
import { isFakeNetworkConnected } from './fakeNetwork';

class FakeResponse {
  constructor(
    readonly status,
    readonly data,
    readonly headers = {},
  ) {}
}

export const respondWith = (status, data: unknown = '', headers?) =>
  new FakeResponse(status, data, headers);

export const respondWithProblem = (status, code, errors = []) =>
  respondWith(status, { title: code, status, code, detail: code, errors });

/** A handler that never responds, so that the request ends only by its own timeout. */
export const stallRequest = ({ timeout }) =>
  new Promise((_resolve, reject) => {
    if (timeout) setTimeout(reject, timeout, new AxiosError('Timeout', AxiosError.ETIMEDOUT));
  });

/** The id of the API operation that `config` calls, or its URL for any other service. */
function getRequestName({ method, url }) {
  const matchingRoutes = Object.entries(routes).filter(
    ([, route]) =>
      route.method === method &&
      new RegExp(`^${route.path.replace(/\{\w+\}/g, '[^/]+')}$`).test(url),
  );
  const route = matchingRoutes.find(([, { path }]) => path === url) ?? matchingRoutes[0];
  return route?.[0] ?? url;
}

/**
 * An axios instance that answers from `handlers`, keyed by operation id or URL. A handler is a
 * body, a `respondWith` value, or a function of the request that returns one. A request without
 * a handler fails as if there were no connection.
 */
export function createFakeHttp(handlers) {
  const requests = [];

  async function handleRequest(config) {
    const name = getRequestName(config);
    const isJson = typeof config.data === 'string';
    const body = isJson ? JSON.parse(config.data) : config.data;
    const { url, params: query, headers, timeout } = config;
    const request = { name, url, query, headers, body, timeout };
    requests.push(request);
    if (!(name in handlers) || !isFakeNetworkConnected()) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }

    const handler = handlers[name];
    const result = typeof handler === 'function' ? await handler(request) : handler;
    const response = {
      ...(result instanceof FakeResponse ? result : respondWith(200, result)),
      config,
    };
    if (config.validateStatus(response.status)) return response;
    throw new AxiosError(`Status ${response.status}`, undefined, config, undefined, response);
  }

  const getRequests = (name?) => requests.filter((request) => !name || request.name === name);
  return { http: createAxios({ adapter: handleRequest }), getRequests };
}
