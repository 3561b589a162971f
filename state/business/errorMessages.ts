import { useTranslation } from 'react-i18next';

import { getProblem } from '../../core/api/problem';
import type { FieldErrorCode, LengthLimit } from '../../core/validation';
import { useErrorMessage } from '../errorMessage';

const REQUEST_ERROR_CODES = [
  'image_limit_reached',
  'image_too_large',
  'invalid_image',
  'invalid_transition',
  'not_found',
  'post_limit_reached',
  'stale_revision',
] as const;

const FIELD_ERROR_CODES = [
  'date_in_past',
  'date_range_too_long',
  'end_before_start',
  'invalid_phone',
  'out_of_range',
  'required',
  'too_long',
  'too_short',
] as const;

/** Returns a function that words a failed change to a business or a post. */
export function usePostErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('business');
  const getErrorMessage = useErrorMessage();
  return (error) => {
    const problemCode = getProblem(error)?.code;
    const code = REQUEST_ERROR_CODES.find((knownCode) => knownCode === problemCode);
    return code ? t(`requestErrors.${code}`) : getErrorMessage(error);
  };
}

type FieldErrorCodes = Record<string, FieldErrorCode | undefined>;

/** Returns functions that turn error codes, the form's own or the server's, into Formik errors. */
export function useFieldErrorMessages(limits: Record<string, LengthLimit>) {
  const { t } = useTranslation('business');

  function translateErrors(codes: FieldErrorCodes): Record<string, string> {
    const entries = Object.entries(codes)
      .filter(([, code]) => code !== undefined)
      .map(([field, code]) => {
        const key = FIELD_ERROR_CODES.find((knownCode) => knownCode === code) ?? 'invalid';
        return [field, t(`fieldErrors.${key}`, { min: 0, max: 0, ...limits[field] })];
      });
    return Object.fromEntries(entries);
  }

  function translateRefusal(error: unknown): Record<string, string> {
    const fieldErrors = getProblem(error)?.errors ?? [];
    return translateErrors(Object.fromEntries(fieldErrors.map(({ field, code }) => [field, code])));
  }

  return { translateErrors, translateRefusal };
}
