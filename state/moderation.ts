import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';

import type { Schemas } from '../core/api/types';
import type { ModeratorAction, ReviewItem, ReviewQueue } from '../core/moderation';
import { usePostListInvalidator } from './posts/invalidation';
import { useApi } from './session';

const OPERATION_ID = 'list_review_queue';

/** Other moderators work on the same queues, so every opening reloads them. */
export function useReviewQueue(queue: ReviewQueue) {
  const api = useApi();
  const query = useInfiniteQuery({
    queryKey: [OPERATION_ID, queue],
    queryFn: ({ pageParam: offset, signal }) =>
      api.call(OPERATION_ID, { query: { queue, offset } }, { signal }),
    initialPageParam: 0,
    getNextPageParam: (lastPage) => lastPage.nextOffset,
    staleTime: 0,
    // Keeps the counts on the pills while another queue loads.
    placeholderData: (previous) => previous,
  });
  const pages = query.data?.pages ?? [];
  const items = query.isPlaceholderData ? [] : pages.flatMap((page) => page.items);
  return {
    query,
    // Offsets shift when the queue changes between two pages.
    items: [...new Map(items.map((item) => [item.post.id, item])).values()],
    counts: pages[0]?.counts,
    isLoading: query.isPending || query.isPlaceholderData,
  };
}

export interface Decision {
  post: ReviewItem['post'];
  action: ModeratorAction;
  reason?: string;
}

export function useDecidePost() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ post: { id, revision }, action, reason }: Decision) =>
      api.call('decide_post', { path: { id }, body: { action, revision, reason } }),
    // Every decision takes the post out of the queue that it was in.
    onSuccess: (_, { post }) =>
      queryClient.setQueriesData<InfiniteData<Schemas['ReviewPage']>>(
        { queryKey: [OPERATION_ID] },
        (data) =>
          data && {
            ...data,
            pages: data.pages.map((page) => ({
              ...page,
              items: page.items.filter((item) => item.post.id !== post.id),
            })),
          },
      ),
    onSettled: usePostListInvalidator(),
  });
}
