import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { buildHistory, type HistoryEntry, type ReviewItem } from '../../core/moderation';
import { formatTimestamp } from '../../core/time';
import { useLanguage } from '../../state/language';
import { useNow } from '../../state/now';
import { createThemedStyles, radius, spacing } from '../../theme';
import { SectionHeader } from '../SectionHeader';
import { Text } from '../Text';

const COLLAPSED_ENTRY_COUNT = 3;

function HistoryRow({ entry, currentTitle }: { entry: HistoryEntry; currentTitle: string }) {
  const { t } = useTranslation(['moderation', 'posts']);
  const time = formatTimestamp(entry.time, useNow(), useLanguage());

  const isDecision = 'action' in entry;
  const summary = isDecision
    ? t(`history.decisions.${entry.action}`)
    : t('history.reports', {
        count: entry.count,
        reason: t(`posts:reportReasons.${entry.reason}`),
      });
  const earlierTitle = isDecision && entry.postTitle !== currentTitle && entry.postTitle;
  return (
    <View>
      <Text variant="control">
        {summary}
        <Text variant="caption">{`  ${t('history.caption', { time, revision: entry.revision })}`}</Text>
      </Text>
      {isDecision && entry.reason && (
        <Text variant="caption" color="body">
          {entry.reason}
        </Text>
      )}
      {earlierTitle && (
        <Text variant="caption">{t('history.earlierTitle', { title: earlierTitle })}</Text>
      )}
    </View>
  );
}

/** Renders nothing for a post that no moderator has seen. */
export function ReviewHistory({ item }: { item: ReviewItem }) {
  const { t } = useTranslation('moderation');
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const entries = buildHistory(item);
  if (entries.length === 0) return null;

  const visibleEntries = isExpanded ? entries : entries.slice(0, COLLAPSED_ENTRY_COUNT);
  const showAll = { label: t('history.showAll'), onPress: () => setIsExpanded(true) };
  return (
    <View style={styles.history}>
      <SectionHeader
        title={t('history.title')}
        icon="clock"
        action={visibleEntries.length < entries.length ? showAll : undefined}
      />
      {visibleEntries.map((entry, index) => (
        <HistoryRow key={index} entry={entry} currentTitle={item.post.title} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  history: {
    gap: 6,
    padding: spacing.md,
    borderRadius: radius.tile,
    backgroundColor: palette.control,
  },
}));
