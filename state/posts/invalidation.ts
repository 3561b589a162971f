import { useQueryClient } from '@tanstack/react-query';

import type { OperationId } from '../../core/api/types';

const OPERATION_IDS: OperationId[] = [
  'get_my_business',
  'get_post',
  'list_nearby_posts',
  'list_review_queue',
];

/** Returns a function that starts reloading everything that shows a post. It does not wait. */
export function usePostListInvalidator(): () => void {
  const queryClient = useQueryClient();
  return () => {
    for (const id of OPERATION_IDS) void queryClient.invalidateQueries({ queryKey: [id] });
  };
}
