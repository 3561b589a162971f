import { onlineManager, QueryClient } from '@tanstack/react-query';

import { RequestError } from '../core/http';

const DEFAULT_STALE_TIME_MS = 5 * 60_000;
const RECOVERY_INTERVAL_MS = 30_000;

/** False for a refusal (4xx), which repeating the request would not change. */
function isTransientError(error: unknown): boolean {
  return error instanceof RequestError && (error.status === undefined || error.status >= 500);
}

/** One immediate retry, except after a timeout, when the user has already waited long enough. */
function shouldRetry(failureCount: number, error: Error): boolean {
  const isTimeout = error instanceof RequestError && error.kind === 'timeout';
  return failureCount < 1 && isTransientError(error) && !isTimeout && onlineManager.isOnline();
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // An offline request fails at once instead of pausing, so no screen loads forever.
        networkMode: 'always',
        staleTime: DEFAULT_STALE_TIME_MS,
        retry: shouldRetry,
        refetchOnReconnect: ({ state }) => (state.error ? 'always' : true),
        // A weak signal can recover without any network event.
        refetchInterval: ({ state }) =>
          isTransientError(state.error) && onlineManager.isOnline() && RECOVERY_INTERVAL_MS,
      },
      mutations: { networkMode: 'always' },
    },
  });
}
