import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { decodeBase64, PHOTO_MEDIA_TYPE } from '../../core/business/photo';
import type { ManagedPost, PostValues } from '../../core/business/postForm';
import type { Business } from '../../core/business/profileForm';
import { hasStatus } from '../../core/http';
import { usePostListInvalidator } from '../posts/invalidation';
import { useApi } from '../session';
import { upsertPost, useMyBusinessUpdater } from './myBusiness';
import type { PostDraftHandle } from './postDraft';

/** The server ends a request after 30 s. */
const UPLOAD_TIMEOUT_MS = 35_000;

const getMutationKey = (postId = 'new') => ['savePost', postId];

/** Whether `postId`'s draft, or the new post's, is being sent. Sending outlives the form. */
export function useIsSavingPost(postId?: string): boolean {
  return useIsMutating({ mutationKey: getMutationKey(postId) }) > 0;
}

function usePhotoUpload() {
  const api = useApi();
  const [progress, setProgress] = useState<number | null>(null);
  const lastUpload = useRef<{ photo: string; imageId: string }>(null);

  /** Resolves to the image's id. A retry of the same photo does not send it again. */
  async function uploadPhoto(photo: string): Promise<string> {
    if (lastUpload.current?.photo === photo) return lastUpload.current.imageId;
    setProgress(0);
    const { id } = await api
      .call(
        'upload_image',
        { body: decodeBase64(photo) },
        {
          headers: { 'Content-Type': PHOTO_MEDIA_TYPE },
          timeout: UPLOAD_TIMEOUT_MS,
          onUploadProgress: (event) =>
            setProgress((current) => (current === null ? null : (event.progress ?? current))),
        },
      )
      .finally(() => setProgress(null));
    lastUpload.current = { photo, imageId: id };
    return id;
  }

  function forgetUpload() {
    lastUpload.current = null;
  }

  return { uploadPhoto, forgetUpload, progress };
}

/**
 * Submits the draft as an edit of `post`, or as a new post. The caller shows the posting rules
 * first if `business` has not accepted them. `uploadProgress` is 0 to 1, or null between uploads.
 */
export function useSavePost(
  business: Business,
  post: ManagedPost | undefined,
  draft: PostDraftHandle,
) {
  const api = useApi();
  const updateMyBusiness = useMyBusinessUpdater();
  const { uploadPhoto, forgetUpload, progress } = usePhotoUpload();

  const mutation = useMutation({
    mutationKey: getMutationKey(post?.id),
    async mutationFn({ keepsImage, ...content }: PostValues) {
      if (!business.hasAcceptedRules) await api.call('accept_posting_rules', {});
      const keptImageId = keepsImage ? post?.image?.id : undefined;
      const input = {
        ...content,
        imageId: draft.photo ? await uploadPhoto(draft.photo) : keptImageId,
      };
      return post
        ? api.call('update_post', { path: { id: post.id }, body: input })
        : api.call('create_post', { body: { idempotencyKey: draft.idempotencyKey, post: input } });
    },
    onSuccess(savedPost) {
      updateMyBusiness((current) => upsertPost(current, savedPost));
      draft.clear();
    },
    onError(error) {
      // The refusal may be of an upload that the server has removed as abandoned.
      if (hasStatus(error, 422)) forgetUpload();
    },
    onSettled: usePostListInvalidator(),
  });
  return { mutation, uploadProgress: progress };
}
