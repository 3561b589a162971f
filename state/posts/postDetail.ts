import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getProblem } from '../../core/api/problem';
import type { ReportReason } from '../../core/posts';
import { useApiQuery } from '../queries';
import { useApi } from '../session';

const UNAVAILABLE_CODES = ['post_expired', 'post_hidden', 'post_paused', 'not_found'] as const;

export type UnavailableReason = (typeof UNAVAILABLE_CODES)[number];

/** Why the server no longer shows the post, or undefined when `error` is any other failure. */
function getUnavailableReason(error: unknown): UnavailableReason | undefined {
  const code = getProblem(error)?.code;
  return UNAVAILABLE_CODES.find((unavailableCode) => unavailableCode === code);
}

/** Loads a post and counts the opening as a view. */
export function usePostDetail(id: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const query = useApiQuery('get_post', { path: { id } }, { staleTime: 0 });
  const unavailableReason = getUnavailableReason(query.error);
  const isLive = query.isSuccess && query.isFetchedAfterMount && query.data.status === 'live';

  useEffect(() => {
    if (!isLive) return;
    api
      .call('record_post_view', { path: { id } })
      .catch((error: unknown) => console.warn(`View of post ${id} was not recorded`, error));
  }, [api, id, isLive]);

  useEffect(() => {
    if (unavailableReason) void queryClient.invalidateQueries({ queryKey: ['list_nearby_posts'] });
  }, [queryClient, unavailableReason]);

  return { query, unavailableReason };
}

/** The third report hides the post, so the post and the lists are reloaded after each attempt. */
export function useReportPost(id: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (reason: ReportReason) =>
      api.call('report_post', { path: { id }, body: { reason } }),
    onSettled() {
      void queryClient.invalidateQueries({ queryKey: ['get_post'] });
      void queryClient.invalidateQueries({ queryKey: ['list_nearby_posts'] });
    },
  });
}
