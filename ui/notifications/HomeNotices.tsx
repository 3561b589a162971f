import { useTranslation } from 'react-i18next';

import { getNoticeText } from '../../core/notifications/notices';
import { useAreaNames } from '../../state/area';
import { useLanguage } from '../../state/language';
import { useCityNotices } from '../../state/notifications/notices';
import { NoticeCard } from './NoticeCard';

/** The moderators' active notices for the city on screen. Usually there are none. */
export function HomeNotices() {
  const { t } = useTranslation('notifications');
  const language = useLanguage();
  const title = t('titles.notice', { city: useAreaNames().city });
  return useCityNotices().map((notice) => (
    <NoticeCard
      key={notice.id}
      notice={notice}
      title={title}
      texts={[getNoticeText(notice, language)]}
    />
  ));
}
