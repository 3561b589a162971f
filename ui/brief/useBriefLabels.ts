import { useTranslation } from 'react-i18next';

import { DAY_MS, formatClockTime, formatDate, getIstDayStart } from '../../core/time';
import type { BriefState } from '../../state/brief/brief';
import { useLanguage } from '../../state/language';
import { useNow } from '../../state/now';

/** The title, which dates a brief from before midnight, and the "AI summary" label with its time. */
export function useBriefLabels({ saved }: BriefState): { title: string; generated?: string } {
  const { t } = useTranslation('brief');
  const language = useLanguage();
  const now = useNow();
  if (saved === null) return { title: t('title') };

  const generated = t('generated', { time: formatClockTime(saved.brief.generatedAt, language) });
  const todayStart = getIstDayStart(now);
  if (saved.requestedAt >= todayStart) return { title: t('title'), generated };
  if (saved.requestedAt >= todayStart - DAY_MS) return { title: t('yesterdayTitle'), generated };
  return { title: t('olderTitle', { date: formatDate(saved.requestedAt, language) }), generated };
}
