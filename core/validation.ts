import type { Schemas } from './api/types';

export type FieldErrorCode = Schemas['FieldErrorCode'];

export interface LengthLimit {
  min: number;
  max: number;
}

/** The length of `text` as the server counts it, for every limit and counter. */
export function countCodePoints(text: string): number {
  return [...text].length;
}

/** Checks the trimmed `text` as the server does. */
export function findLengthError(
  text: string,
  { min, max }: LengthLimit,
): FieldErrorCode | undefined {
  const length = countCodePoints(text.trim());
  if (length > max) return 'too_long';
  if (length >= min) return undefined;
  return length === 0 ? 'required' : 'too_short';
}
