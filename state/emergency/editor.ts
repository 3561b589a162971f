import { useMutation, useQueryClient } from '@tanstack/react-query';

import type { OperationParameters } from '../../core/api/types';
import type { CityName, ServiceType } from '../../core/emergency/directory';
import { useDebouncedValue } from '../debouncedValue';
import { useApiQuery } from '../queries';
import { useApi } from '../session';

const SEARCH_DEBOUNCE_MS = 300;

type EditOperationId = 'save_directory_entry' | 'check_directory_entry' | 'delete_directory_entry';

export function useDirectorySearch({ city, state }: CityName, text: string, type?: ServiceType) {
  const q = useDebouncedValue(text.trim(), SEARCH_DEBOUNCE_MS);
  const cityKey = `${state}/${city}`;
  return useApiQuery(
    'search_directory',
    { query: { city, state, q, type } },
    {
      staleTime: 0,
      // Editing a row left over from another city would move its entry to this one.
      placeholderData: (data, query) => (query?.meta?.cityKey === cityKey ? data : undefined),
      meta: { cityKey },
    },
  );
}

/** One of the editor's writes. Afterwards the editor and the Emergency tab show its result. */
export function useDirectoryEdit<Id extends EditOperationId>(operationId: Id) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (parameters: OperationParameters<Id>) => api.call(operationId, parameters),
    onSettled() {
      void queryClient.invalidateQueries({ queryKey: ['search_directory'] });
      void queryClient.invalidateQueries({ queryKey: ['get_directory'] });
    },
  });
}
