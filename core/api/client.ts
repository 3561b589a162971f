import type { AxiosInstance, AxiosRequestConfig, AxiosResponse } from 'axios';

import { hasStatus, RequestError, sendRequest } from '../http';
import { routes } from './generated/routes';
import * as validators from './generated/validators';
import type { OperationId, OperationParameters, OperationResult } from './types';

const DEFAULT_TIMEOUT_MS = 15_000;
const NOT_MODIFIED = 304;

export interface ApiClientOptions {
  http: AxiosInstance;
  baseUrl: string;
  /** The session token, or null when signed out. */
  token: string | null;
  /** Called when the server answers 401 to a request that carried `token`. */
  onUnauthorized?: () => void;
}

export type CallOptions = Pick<
  AxiosRequestConfig,
  'signal' | 'timeout' | 'onUploadProgress' | 'headers'
>;

/** A response body with the ETag that the server gave it. */
export interface Tagged<Data> {
  data: Data;
  etag?: string;
}

interface UntypedParameters {
  path?: object;
  query?: object;
  header?: object;
  body?: unknown;
}

/** Checks `value` against the operation's response schema in the OpenAPI document. */
export function isOperationResult<Id extends OperationId>(
  operationId: Id,
  value: unknown,
): value is OperationResult<Id> {
  return validators[operationId](value);
}

export function expandPath(template: string, pathParameters: object = {}): string {
  return Object.entries(pathParameters).reduce(
    (path, [name, value]) => path.replace(`{${name}}`, encodeURIComponent(String(value))),
    template,
  );
}

function readResult<Id extends OperationId>(operationId: Id, { data }: AxiosResponse<unknown>) {
  if (isOperationResult(operationId, data)) return data;
  throw new RequestError('invalidResponse', `Response of ${operationId} violates its schema`);
}

/** Calls the server's operations by their OpenAPI ids and validates each response. */
export class ApiClient {
  constructor(private readonly options: ApiClientOptions) {}

  async call<Id extends OperationId>(
    operationId: Id,
    parameters: OperationParameters<Id>,
    options: CallOptions = {},
  ): Promise<OperationResult<Id>> {
    return readResult(operationId, await this.send(operationId, parameters, options));
  }

  /** Like `call`, but returns `cached` without a download when its ETag is still current. */
  async revalidate<Id extends OperationId>(
    operationId: Id,
    parameters: OperationParameters<Id>,
    cached: Tagged<OperationResult<Id>> | null,
    options: CallOptions = {},
  ): Promise<Tagged<OperationResult<Id>>> {
    const headers = cached?.etag ? { 'If-None-Match': cached.etag } : {};
    try {
      const response = await this.send(operationId, parameters, { ...options, headers });
      const { etag } = response.headers;
      return {
        data: readResult(operationId, response),
        etag: typeof etag === 'string' ? etag : undefined,
      };
    } catch (error) {
      if (cached && hasStatus(error, NOT_MODIFIED)) return cached;
      throw error;
    }
  }

  /** The image source for a server-relative `path` that needs the session token. */
  getImageSource(path: string): { uri: string; headers: Record<string, string> } {
    return { uri: this.options.baseUrl + path, headers: this.getAuthorizationHeader() };
  }

  private getAuthorizationHeader(): Record<string, string> {
    const { token } = this.options;
    return token === null ? {} : { Authorization: `Bearer ${token}` };
  }

  private async send(
    operationId: OperationId,
    { path, query, header, body }: UntypedParameters,
    { timeout = DEFAULT_TIMEOUT_MS, headers, ...options }: CallOptions,
  ): Promise<AxiosResponse<unknown>> {
    const { http, baseUrl, token, onUnauthorized } = this.options;
    const route = routes[operationId];
    try {
      return await sendRequest(http, {
        ...options,
        timeout,
        baseURL: baseUrl,
        method: route.method,
        url: expandPath(route.path, path),
        params: query,
        data: body,
        headers: { ...headers, ...header, ...this.getAuthorizationHeader() },
      });
    } catch (error) {
      if (token !== null && hasStatus(error, 401)) onUnauthorized?.();
      throw error;
    }
  }
}
