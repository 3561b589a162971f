import type { Schemas } from './api/types';

export type FieldErrorCode = Schemas['FieldErrorCode'];

export interface LengthLimit {
  min: number;
  max: number;
}

/** Checks the trimmed `text` as the server does: lengths count Unicode code points. */
export function findLengthError(
  text: string,
  { min, max }: LengthLimit,
): FieldErrorCode | undefined {
  const { length } = [...text.trim()];
  if (length > max) return 'too_long';
  if (length >= min) return undefined;
  return length === 0 ? 'required' : 'too_short';
}
