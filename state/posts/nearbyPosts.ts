import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { isOperationResult } from '../../core/api/client';
import { getAreaStorageKey } from '../../core/area';
import { roundPoint } from '../../core/geo';
import { selectNearbyPosts, type PostFilter } from '../../core/posts';
import { useArea } from '../area';
import { useNow } from '../now';
import { useResultCache } from '../queries';
import { useApi } from '../session';

const OPERATION_ID = 'list_nearby_posts';
/** Fills Home's row, the brief's events and the first screen of the list. */
const MIN_POST_COUNT = 5;

/** Pages of candidates. The first page is stored, unless a category narrows it. */
function useCandidatePages(filter: PostFilter) {
  const api = useApi();
  const area = useArea();
  const query = { ...roundPoint(area), ...filter };
  const cacheName = `posts/${filter.kind ?? 'all'}/${filter.period ?? 'any'}`;
  const cache = useResultCache(
    filter.category ? undefined : getAreaStorageKey(area, cacheName),
    (value) => isOperationResult(OPERATION_ID, value),
  );

  return useInfiniteQuery({
    queryKey: [OPERATION_ID, area.id, query],
    queryFn: async ({ pageParam: cursor, signal }) => {
      if (cursor) return api.call(OPERATION_ID, { query: { ...query, cursor } }, { signal });
      const firstPage = await api.revalidate(OPERATION_ID, { query }, cache.read(), { signal });
      cache.write(firstPage, signal);
      return firstPage.data;
    },
    initialPageParam: '',
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    initialData: () => {
      const entry = cache.read();
      return entry ? { pages: [entry.data], pageParams: [''] } : undefined;
    },
    initialDataUpdatedAt: () => cache.read()?.fetchedAt,
  });
}

/** The live posts that reach the area on screen, nearest first. */
export function useNearbyPosts(filter: PostFilter) {
  const area = useArea();
  const now = useNow();
  const query = useCandidatePages(filter);
  const posts = useMemo(
    () => selectNearbyPosts(query.data?.pages.flatMap((page) => page.posts) ?? [], area, now),
    [query.data, area, now],
  );

  // Most of a page can lie just outside the exact radius while later pages reach the area.
  const needsNextPage = posts.length < MIN_POST_COUNT && query.hasNextPage && !query.isError;
  const { fetchNextPage, isFetching } = query;
  useEffect(() => {
    if (needsNextPage && !isFetching) void fetchNextPage();
  }, [needsNextPage, isFetching, fetchNextPage]);

  return { posts, query, isLoading: query.isPending || (needsNextPage && posts.length === 0) };
}
