import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useApiQuery } from '../queries';
import { useApi } from '../session';

export function useBlockedBusinesses() {
  return useApiQuery('list_blocked_businesses', {});
}

/** Blocks or unblocks the business whose id is passed to `mutate`. */
export function useBusinessBlock(operationId: 'block_business' | 'unblock_business') {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) => api.call(operationId, { path: { id } }),
    onSuccess() {
      void queryClient.invalidateQueries({ queryKey: ['list_nearby_posts'] });
      void queryClient.invalidateQueries({ queryKey: ['list_blocked_businesses'] });
    },
  });
}
