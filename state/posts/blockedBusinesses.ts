import {
  useMutation,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';

import type { Schemas } from '../../core/api/types';
import { useApiQuery } from '../queries';
import { useApi } from '../session';

export function useBlockedBusinesses() {
  return useApiQuery('list_blocked_businesses', {});
}

/** Takes effect at once, even if the reload fails. */
function removeListedPosts(queryClient: QueryClient, businessId: string) {
  queryClient.setQueriesData<InfiniteData<Schemas['NearbyPosts']>>(
    { queryKey: ['list_nearby_posts'] },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({
          ...page,
          posts: page.posts.filter((post) => post.businessId !== businessId),
        })),
      },
  );
}

/** Blocks or unblocks the business whose id is passed to `mutate`. */
export function useBusinessBlock(operationId: 'block_business' | 'unblock_business') {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) => api.call(operationId, { path: { id } }),
    onSuccess(_, id) {
      if (operationId === 'block_business') removeListedPosts(queryClient, id);
      void queryClient.invalidateQueries({ queryKey: ['list_nearby_posts'] });
      void queryClient.invalidateQueries({ queryKey: ['list_blocked_businesses'] });
    },
  });
}
