import type { Schemas } from '../api/types';
import type { Language } from '../language';
import { findLengthError, type FieldErrorCode, type LengthLimit } from '../validation';

export type CityNotice = Schemas['Notice'];

export const NOTICE_LENGTH: LengthLimit = { min: 10, max: 240 };
export const NOTICE_DURATIONS_HOURS = [2, 6, 12, 24, 72] as const;

export interface NoticeTexts {
  textEn: string;
  textHi: string;
}

/** Either text may be blank, but not both. */
export function validateNoticeTexts({
  textEn,
  textHi,
}: NoticeTexts): Record<keyof NoticeTexts, FieldErrorCode | undefined> {
  const hasHindi = textHi.trim() !== '';
  const needsEnglish = !hasHindi || textEn.trim() !== '';
  return {
    textEn: needsEnglish ? findLengthError(textEn, NOTICE_LENGTH) : undefined,
    textHi: hasHindi ? findLengthError(textHi, NOTICE_LENGTH) : undefined,
  };
}

/** The text in `language`, or the only one that the moderator wrote. */
export function getNoticeText({ textEn, textHi }: CityNotice, language: Language): string {
  return (language === 'hi' ? (textHi ?? textEn) : (textEn ?? textHi)) ?? '';
}
