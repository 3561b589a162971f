import { useMutation, useQueryClient } from '@tanstack/react-query';

import type { OperationResult, Schemas } from '../../core/api/types';
import { defineDraftValues } from '../../core/business/postDraft';
import { hasStatus } from '../../core/http';
import { usePostListInvalidator } from '../posts/invalidation';
import { useApiQuery } from '../queries';
import { useServices } from '../services';
import { useApi } from '../session';
import { useWriteReporter } from '../storedValue';

export type MyBusiness = OperationResult<'get_my_business'>;

/** Statuses and view counts change without the owner, so every opening reloads them. */
export function useMyBusiness() {
  return useApiQuery('get_my_business', {}, { storageKey: 'account/business', staleTime: 0 });
}

/** Returns a function that shows a confirmed change at once, even if the next reload fails. */
export function useMyBusinessUpdater() {
  const queryClient = useQueryClient();
  return (update: (current: MyBusiness) => Partial<MyBusiness>) =>
    queryClient.setQueriesData<MyBusiness>(
      { queryKey: ['get_my_business'] },
      (current) => current && { ...current, ...update(current) },
    );
}

/** Replaces the post with the same id, or puts a new one first. */
export function upsertPost({ posts }: MyBusiness, post: Schemas['ManagedPost']) {
  if (!posts.some(({ id }) => id === post.id)) return { posts: [post, ...posts] };
  return { posts: posts.map((other) => (other.id === post.id ? post : other)) };
}

export function useSaveBusiness() {
  const api = useApi();
  const updateMyBusiness = useMyBusinessUpdater();
  return useMutation({
    mutationFn: (body: Schemas['BusinessInput']) => api.call('save_business', { body }),
    onSuccess: (business) => updateMyBusiness(() => ({ business })),
    onSettled: usePostListInvalidator(),
  });
}

export function useChangePostStatus(id: string) {
  const api = useApi();
  const updateMyBusiness = useMyBusinessUpdater();
  return useMutation({
    mutationFn: (operationId: 'pause_post' | 'resume_post') =>
      api.call(operationId, { path: { id } }),
    onSuccess: (post) => updateMyBusiness((current) => upsertPost(current, post)),
    onSettled: usePostListInvalidator(),
  });
}

export function useDeletePost() {
  const api = useApi();
  const { storage } = useServices();
  const updateMyBusiness = useMyBusinessUpdater();
  const reportWrite = useWriteReporter();
  return useMutation({
    async mutationFn(id: string) {
      try {
        await api.call('delete_post', { path: { id } });
      } catch (error) {
        // An earlier attempt, whose response was lost, has already deleted the post.
        if (!hasStatus(error, 404)) throw error;
      }
    },
    onSuccess(_, id) {
      updateMyBusiness(({ posts }) => ({ posts: posts.filter((post) => post.id !== id) }));
      reportWrite(storage.removeByPrefix(defineDraftValues(id).keyPrefix));
    },
    onSettled: usePostListInvalidator(),
  });
}
