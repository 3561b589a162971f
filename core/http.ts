import {
  isAxiosError,
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';

export type RequestFailure = 'network' | 'timeout' | 'status' | 'invalidResponse';

/** A request that produced no usable result. `status` and `body` are set for kind `status`. */
export class RequestError extends Error {
  constructor(
    readonly kind: RequestFailure,
    message: string,
    readonly status?: number,
    readonly body?: unknown,
  ) {
    super(message);
    this.name = 'RequestError';
  }
}

/** True when `error` means that no response arrived. */
export function isConnectionError(error: unknown): boolean {
  return error instanceof RequestError && (error.kind === 'network' || error.kind === 'timeout');
}

export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof RequestError && error.status === status;
}

/** Sends one request and reports every failure except cancellation as a `RequestError`. */
export async function sendRequest(
  http: AxiosInstance,
  config: AxiosRequestConfig & { timeout: number },
): Promise<AxiosResponse<unknown>> {
  const startedAt = Date.now();
  try {
    return await http.request({ ...config, transitional: { clarifyTimeoutError: true } });
  } catch (error) {
    if (!isAxiosError(error) || error.code === 'ERR_CANCELED') throw error;
    const message = `Request to ${config.url} failed: ${error.message}`;
    if (error.response) {
      throw new RequestError('status', message, error.response.status, error.response.data);
    }
    // React Native on Android reports an elapsed `timeout` as a network error.
    const isTimeout = error.code === 'ETIMEDOUT' || Date.now() - startedAt >= config.timeout;
    throw new RequestError(isTimeout ? 'timeout' : 'network', message);
  }
}
