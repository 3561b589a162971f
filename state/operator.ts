import { ApiClient, isOperationResult } from '../core/api/client';
import { usePersistedQuery } from './queries';
import { useServices } from './services';

/** The operator's public contact details. Works signed out. */
export function useOperator() {
  const { endpoints, http } = useServices();
  const api = new ApiClient({ http, baseUrl: endpoints.apiUrl, token: null });
  return usePersistedQuery({
    queryKey: ['get_operator'],
    storageKey: 'device/operator',
    isValid: (value) => isOperationResult('get_operator', value),
    load: (signal, cached) => api.revalidate('get_operator', {}, cached, { signal }),
  });
}
