import { boolean, number, object, string } from 'yup';

import { CATEGORIES } from '../posts';
import { defineStoredValue, type StoredValue } from '../storage';
import type { PostValues } from './postForm';

export interface PostDraft {
  /** Stays the same across retries and restarts, so that the server creates one post. */
  idempotencyKey: string;
  values: PostValues;
}

const dateSchema = string()
  .required()
  .matches(/^\d{4}-\d{2}-\d{2}$/);

const draftSchema = object({
  idempotencyKey: string().required(),
  values: object({
    kind: string()
      .oneOf(['offer', 'event'] as const)
      .required(),
    category: string().oneOf(CATEGORIES).required(),
    title: string().defined(),
    description: string().defined(),
    address: string().defined(),
    startDate: dateSchema,
    endDate: dateSchema,
    radiusKm: number().required(),
    keepsImage: boolean().required(),
  }).required(),
});

/** The stored values of the draft that edits `postId`, or of the new post's draft. */
export function defineDraftValues(postId = 'new') {
  const keyPrefix = `account/postDrafts/${postId}/` as const;
  const draftValue: StoredValue<PostDraft | null> = defineStoredValue(
    `${keyPrefix}form`,
    draftSchema.nullable(),
    null,
  );
  // Separate from the form, which is written on every keystroke.
  const photoValue = defineStoredValue(`${keyPrefix}photo`, string().defined().nullable(), null);
  return { keyPrefix, draftValue, photoValue };
}
