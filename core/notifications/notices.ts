import type { Schemas } from '../api/types';
import type { Language } from '../language';

export type CityNotice = Schemas['Notice'];

export const MIN_NOTICE_LENGTH = 10;
export const MAX_NOTICE_LENGTH = 240;
export const NOTICE_DURATIONS_HOURS = [2, 6, 12, 24, 72] as const;

export interface NoticeTexts {
  textEn: string;
  textHi: string;
}

export type NoticeTextError = 'required' | 'tooShort' | 'tooLong';

/** Either text may be blank, but not both. */
export function findNoticeTextError(
  texts: NoticeTexts,
  field: keyof NoticeTexts,
): NoticeTextError | null {
  const length = [...texts[field].trim()].length;
  if (length === 0) return field === 'textEn' && texts.textHi.trim() === '' ? 'required' : null;
  if (length < MIN_NOTICE_LENGTH) return 'tooShort';
  return length > MAX_NOTICE_LENGTH ? 'tooLong' : null;
}

/** The text in `language`, or the only one that the moderator wrote. */
export function getNoticeText({ textEn, textHi }: CityNotice, language: Language): string {
  return (language === 'hi' ? (textHi ?? textEn) : (textEn ?? textHi)) ?? '';
}
