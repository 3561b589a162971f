import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { StoryFilter } from '../../core/news/stories';
import { useArea } from '../../state/area';
import { useHeadlines, type Headlines } from '../../state/news/headlines';
import { useSteadyStories } from '../../state/news/steadyStories';
import { useOfflineStatus } from '../../state/queries';
import { createThemedStyles, radius, spacing } from '../../theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { Screen } from '../Screen';
import { DayList } from './DayList';
import { FloatingOfflineBanner } from './FloatingOfflineBanner';
import { NewsHeader } from './NewsHeader';
import { EmptyMessage, NoStoriesMessage } from './NoStoriesMessage';

function AreaNews({ headlines }: { headlines: Headlines }) {
  const { t } = useTranslation('news');
  const styles = useStyles();
  const [filter, setFilter] = useState<StoryFilter>('all');
  const [searchText, setSearchText] = useState<string | null>(null);
  const { stories, shownList, newStoryCount, showLatest, refresh, recordScrollOffset } =
    useSteadyStories(headlines, filter, searchText ?? '');
  const scrollResetKey = useMemo(
    () => [shownList, filter, searchText],
    [shownList, filter, searchText],
  );
  const { query, now } = headlines;
  const offlineStatus = useOfflineStatus([query]);

  function changeFilter(nextFilter: StoryFilter) {
    setFilter(nextFilter);
    showLatest();
  }

  function renderEmptyMessage() {
    if (headlines.stories.length === 0) {
      return <NoStoriesMessage headlines={headlines} placeholderRowCount={5} />;
    }
    if (searchText?.trim() || filter === 'all') {
      return <EmptyMessage reason="search" onAction={() => setSearchText(null)} />;
    }
    const widerFilter = filter === 'neighbourhood' ? 'city' : 'all';
    return <EmptyMessage reason={filter} onAction={() => changeFilter(widerFilter)} />;
  }

  function getFloatingAction() {
    if (newStoryCount > 0) {
      return { label: t('newStories', { count: newStoryCount }), onPress: showLatest };
    }
    const hasFailed = query.isError && !offlineStatus.isOffline && stories.length > 0;
    const onPress = () => void refresh();
    return hasFailed && { label: t('refreshFailed'), loading: query.isFetching, onPress };
  }

  const floatingAction = getFloatingAction();
  return (
    <Screen
      testID="news-screen"
      scrollable={false}
      header={
        <NewsHeader
          headlines={headlines}
          filter={filter}
          onFilterChange={changeFilter}
          searchText={searchText}
          onSearchTextChange={setSearchText}
        />
      }
    >
      {floatingAction && (
        <View aria-live="polite" style={styles.floating}>
          <Button compact icon="arrowsClockwise" {...floatingAction} />
        </View>
      )}
      <DayList
        stories={stories}
        now={now}
        scrollResetKey={scrollResetKey}
        emptyState={<Card>{renderEmptyMessage()}</Card>}
        onRefresh={refresh}
        onScroll={recordScrollOffset}
      />
      {query.data && <FloatingOfflineBanner {...offlineStatus} />}
    </Screen>
  );
}

export function NewsScreen() {
  const area = useArea();
  const headlines = useHeadlines();
  // Another area or language is another list, with its own filter and scroll position.
  return <AreaNews key={`${area.id} ${headlines.language}`} headlines={headlines} />;
}

const useStyles = createThemedStyles((palette) => ({
  floating: {
    position: 'absolute',
    zIndex: 1,
    top: spacing.xs,
    alignSelf: 'center',
    maxWidth: '90%',
    borderRadius: radius.pill,
    backgroundColor: palette.accent,
    boxShadow: palette.shadows.floating,
  },
}));
