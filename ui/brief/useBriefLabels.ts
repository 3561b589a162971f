import { useTranslation } from 'react-i18next';

import { DAY_MS, formatClockTime, formatDate, getIstDate, parseIstDate } from '../../core/time';
import type { BriefState } from '../../state/brief/brief';
import { useLanguage } from '../../state/language';

/** The title, which dates an earlier brief, and the "AI summary" label with its time. */
export function useBriefLabels({ saved, day }: BriefState): { title: string; generated?: string } {
  const { t } = useTranslation('brief');
  const language = useLanguage();
  if (saved === null) return { title: t('title') };

  const generated = t('generated', { time: formatClockTime(saved.brief.generatedAt, language) });
  if (saved.day === day) return { title: t('title'), generated };
  const savedDayStart = parseIstDate(saved.day);
  const title =
    getIstDate(savedDayStart + DAY_MS) === day
      ? t('yesterdayTitle')
      : t('olderTitle', { date: formatDate(savedDayStart, language) });
  return { title, generated };
}
