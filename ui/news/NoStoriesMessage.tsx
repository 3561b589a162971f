import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { otherLanguageAreaIdsValue } from '../../core/news/preferences';
import { selectRecentHeadlines } from '../../core/news/stories';
import { useArea, useAreaNames } from '../../state/area';
import { useErrorMessage } from '../../state/errorMessage';
import type { Headlines } from '../../state/news/headlines';
import { useStoredList } from '../../state/news/storedList';
import type { IconName } from '../Icon';
import { PlaceholderRows } from '../Placeholder';
import { StateMessage } from '../StateCard';

type EmptyReason =
  'noFeed' | 'noStories' | 'allHidden' | 'neighbourhood' | 'city' | 'updates' | 'search';

const icons: Record<EmptyReason, IconName> = {
  noFeed: 'newspaper',
  noStories: 'newspaper',
  allHidden: 'eyeSlash',
  neighbourhood: 'mapPin',
  city: 'buildings',
  updates: 'checkCircle',
  search: 'magnifyingGlass',
};

interface EmptyMessageProps {
  reason: EmptyReason;
  onAction: () => void;
  loading?: boolean;
}

export function EmptyMessage({ reason, onAction, loading }: EmptyMessageProps) {
  const { t } = useTranslation('news');
  const { title: area, city } = useAreaNames();
  return (
    <StateMessage
      icon={icons[reason]}
      title={t(`empty.${reason}.title`, { area, city })}
      message={t(`empty.${reason}.message`, { area, city })}
      action={{ label: t(`empty.${reason}.action`), onPress: onAction, loading }}
    />
  );
}

interface NoStoriesMessageProps {
  headlines: Headlines;
  placeholderRowCount: number;
}

/** Says why an area has no story to show, and offers the next step. It goes inside a card. */
export function NoStoriesMessage({ headlines, placeholderRowCount }: NoStoriesMessageProps) {
  const { t } = useTranslation(['news', 'common']);
  const router = useRouter();
  const area = useArea();
  const { city } = useAreaNames();
  const getErrorMessage = useErrorMessage();
  const otherLanguageAreaIds = useStoredList(otherLanguageAreaIdsValue);
  const { query, language, now } = headlines;
  const { data, error, isFetching } = query;
  const refresh = () => void query.refetch();

  if (selectRecentHeadlines(data?.headlines ?? [], now).length > 0) {
    return <EmptyMessage reason="allHidden" onAction={() => router.push('/settings')} />;
  }
  if (error) {
    return (
      <StateMessage
        icon="cloudSlash"
        tone="notice"
        title={t('empty.loadFailed')}
        message={getErrorMessage(error)}
        action={{ label: t('common:retry'), onPress: refresh, loading: isFetching }}
      />
    );
  }
  // A saved list whose headlines have all expired says nothing about the news of today.
  if (!data || (isFetching && data.headlines.length > 0)) {
    return <PlaceholderRows rowCount={placeholderRowCount} />;
  }
  if (data.feedLanguages.includes(language)) {
    return <EmptyMessage reason="noStories" onAction={refresh} loading={isFetching} />;
  }
  const [otherLanguage] = data.feedLanguages;
  if (!otherLanguage) return <EmptyMessage reason="noFeed" onAction={() => router.push('/area')} />;
  return (
    <StateMessage
      icon="translate"
      title={t(`otherLanguage.${otherLanguage}.title`, { city })}
      message={t(`otherLanguage.${otherLanguage}.message`)}
      action={{
        label: t(`otherLanguage.${otherLanguage}.action`),
        onPress: () => otherLanguageAreaIds.add(area.id),
      }}
    />
  );
}
