import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { buildDayList, type DayListItem } from '../../core/news/dayList';
import type { Story } from '../../core/news/stories';
import { DAY_MS, formatLongDate, isSameIstDay } from '../../core/time';
import { useLanguage } from '../../state/language';
import { createThemedStyles, radius, spacing } from '../../theme';
import { Divider } from '../Divider';
import { useContentPadding } from '../Screen';
import { SectionHeader } from '../SectionHeader';
import { usePullToRefresh } from '../usePullToRefresh';
import { FLOATING_BANNER_CLEARANCE } from './FloatingOfflineBanner';
import { useStoryRows } from './useStoryRows';

interface DayListProps {
  stories: Story[];
  now: number;
  /** The list scrolls to its top whenever this value changes. */
  scrollResetKey: unknown;
  emptyState: ReactElement;
  onRefresh: () => Promise<void>;
  onScroll: (offset: number) => void;
}

function DayHeading({ dayStart, now }: { dayStart: number; now: number }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();

  function getTitle() {
    if (isSameIstDay(dayStart, now)) return t('today');
    if (isSameIstDay(dayStart, now - DAY_MS)) return t('yesterday');
    return formatLongDate(dayStart, language);
  }

  return <SectionHeader title={getTitle()} style={styles.heading} />;
}

/** A virtualized list in which the rows of one day together draw one card. */
export function DayList({
  stories,
  now,
  scrollResetKey,
  emptyState,
  onRefresh,
  onScroll,
}: DayListProps) {
  const styles = useStyles();
  const listRef = useRef<FlashListRef<DayListItem>>(null);
  const { paddingBottom } = useContentPadding();
  const refreshControl = usePullToRefresh(onRefresh);
  const { renderStory, sheet } = useStoryRows(now);
  const items = useMemo(() => buildDayList(stories, now), [stories, now]);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  const renderItem = useCallback(
    ({ item }: ListRenderItemInfo<DayListItem>) => {
      if (item.kind === 'day') return <DayHeading dayStart={item.dayStart} now={now} />;
      return (
        <View
          style={[styles.row, item.isFirstOfDay && styles.first, item.isLastOfDay && styles.last]}
        >
          {!item.isFirstOfDay && <Divider />}
          {renderStory(item.story, item.isNewest ? 'lead' : 'standard')}
        </View>
      );
    },
    [now, renderStory, styles],
  );

  return (
    <>
      <FlashList
        ref={listRef}
        testID="news-list"
        data={items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemKind}
        ListEmptyComponent={<View style={styles.empty}>{emptyState}</View>}
        refreshControl={refreshControl}
        onScroll={({ nativeEvent }) => onScroll(nativeEvent.contentOffset.y)}
        // Rows arrive only together with a scroll to the top, which anchoring would undo.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ paddingBottom: paddingBottom + FLOATING_BANNER_CLEARANCE }}
      />
      {sheet}
    </>
  );
}

const getItemKey = ({ key }: DayListItem) => key;
const getItemKind = ({ kind }: DayListItem) => kind;

const useStyles = createThemedStyles((palette) => ({
  heading: { paddingHorizontal: spacing.lg + 6, paddingVertical: spacing.sm },
  row: {
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    backgroundColor: palette.card,
  },
  first: {
    paddingTop: spacing.xs,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    marginBottom: spacing.sm,
    paddingBottom: spacing.xs,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    boxShadow: palette.shadows.card,
  },
  empty: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
}));
