import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';

import { defineDraftValues } from '../../core/business/postDraft';
import { matchesPost, type ManagedPost, type PostValues } from '../../core/business/postForm';
import { createId } from '../../core/id';
import { useServices } from '../services';
import { useStoredValue, useStoredValueUpdater, useWriteReporter } from '../storedValue';

/** The stored draft that edits `postId`, or the new post's draft. */
export function usePostDraft(postId?: string) {
  const { storage } = useServices();
  const reportWrite = useWriteReporter();
  const { keyPrefix, draftValue, photoValue } = useMemo(() => defineDraftValues(postId), [postId]);
  const draft = useStoredValue(draftValue);
  const photo = useStoredValue(photoValue);
  const updateDraft = useStoredValueUpdater(draftValue);
  const updatePhoto = useStoredValueUpdater(photoValue);
  const [idempotencyKey] = useState(() => draft?.idempotencyKey ?? createId());

  return {
    idempotencyKey,
    values: draft?.values,
    /** A WebP image in base64. */
    photo,
    exists: draft !== null || photo !== null,
    /** Null means that the form holds no change. */
    saveValues(values: PostValues | null) {
      if (values || draft) updateDraft(() => values && { idempotencyKey, values });
    },
    savePhoto: (base64: string | null) => updatePhoto(() => base64),
    clear: () => reportWrite(storage.removeByPrefix(keyPrefix)),
  };
}

export type PostDraftHandle = ReturnType<typeof usePostDraft>;

/**
 * Removes the new post's draft when `posts` shows that it arrived although its response was lost.
 * Otherwise the owner would type the next post over it, and its key would overwrite the first.
 * It runs only on the focused screen, so it never changes the draft of an open form.
 */
export function useDeliveredDraftCleanup(posts: ManagedPost[]) {
  const { storage } = useServices();
  const reportWrite = useWriteReporter();
  useFocusEffect(
    useCallback(() => {
      const { keyPrefix, draftValue } = defineDraftValues();
      const draft = storage.read(draftValue);
      if (draft && posts.some((post) => matchesPost(draft.values, post))) {
        reportWrite(storage.removeByPrefix(keyPrefix));
      }
    }, [posts, reportWrite, storage]),
  );
}
