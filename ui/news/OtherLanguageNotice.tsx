import { useTranslation } from 'react-i18next';

import { otherLanguageAreaIdsValue } from '../../core/news/preferences';
import { useArea, useAreaNames } from '../../state/area';
import { useLanguage } from '../../state/language';
import type { Headlines } from '../../state/news/headlines';
import { useStoredList } from '../../state/news/storedList';
import { Notice } from '../Notice';

/**
 * Shown above the stories of a city that has no feed in the app's language. It offers the other
 * language while only state feeds supply stories, and explains that language once it is accepted.
 */
export function OtherLanguageNotice({ headlines }: { headlines: Headlines }) {
  const { t } = useTranslation('news');
  const area = useArea();
  const { city } = useAreaNames();
  const appLanguage = useLanguage();
  const areaIds = useStoredList(otherLanguageAreaIdsValue);
  const feedLanguages = headlines.query.data?.feedLanguages ?? [];
  const [feedLanguage] = feedLanguages;
  if (!feedLanguage || feedLanguages.includes(appLanguage) || headlines.stories.length === 0) {
    return null;
  }

  const isAccepted = headlines.language === feedLanguage;
  return (
    <Notice
      tone="accent"
      icon="translate"
      message={t(`otherLanguage.${feedLanguage}.${isAccepted ? 'notice' : 'title'}`, { city })}
      action={
        isAccepted
          ? { label: t('undo'), onPress: () => areaIds.remove(area.id) }
          : {
              label: t(`otherLanguage.${feedLanguage}.action`),
              onPress: () => areaIds.add(area.id),
            }
      }
    />
  );
}
