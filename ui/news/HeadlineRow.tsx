import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Headline, Topic } from '../../core/news/stories';
import { formatRelativeTime } from '../../core/time';
import { useLanguage } from '../../state/language';
import { useOpenArticle } from '../../state/news/openArticle';
import { useIsRead } from '../../state/news/readState';
import { spacing, type TextVariant } from '../../theme';
import { Chip } from '../Chip';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { TopicLabel } from './TopicLabel';

/** A headline with the reports that share its read state. */
export interface HeadlineSelection {
  headline: Headline;
  reports: Headline[];
}

interface HeadlineRowProps extends HeadlineSelection {
  now: number;
  variant: Extract<TextVariant, 'lead' | 'headline' | 'control'>;
  topic?: Topic | null;
  /** Shown as "+2" after the source's name. */
  otherSourceCount?: number;
  onLongPress: (selection: HeadlineSelection) => void;
}

/** A title with its scope, source and time. Pressing it opens the article. */
export function HeadlineRow({
  headline,
  reports,
  now,
  variant,
  topic,
  otherSourceCount = 0,
  onLongPress,
}: HeadlineRowProps) {
  const { t } = useTranslation('news');
  const openArticle = useOpenArticle();
  const isRead = useIsRead(reports);
  const { title, scope, sourceName, publishedAt } = headline;
  const time = formatRelativeTime(publishedAt, now, useLanguage());
  const sources = otherSourceCount > 0 ? `${sourceName} +${otherSourceCount}` : sourceName;
  const scopeLabel = t(`filters.${scope}`);
  const details = [topic && t(`topics.${topic}`), scopeLabel, sources, time, isRead && t('read')];

  function showActions() {
    void impactAsync(ImpactFeedbackStyle.Light);
    onLongPress({ headline, reports });
  }

  return (
    <Touchable
      testID="headline"
      aria-label={[title, ...details].filter(Boolean).join(', ')}
      accessibilityActions={[{ name: 'longpress', label: t('moreActions') }]}
      onAccessibilityAction={showActions}
      onPress={() => openArticle(headline)}
      onLongPress={showActions}
      style={styles.row}
    >
      {topic && <TopicLabel topic={topic} />}
      <Text variant={variant} color={isRead ? 'muted' : 'heading'}>
        {title}
      </Text>
      <View style={styles.details}>
        <Chip
          testID="scope-chip"
          label={scopeLabel}
          tone={scope === 'city' ? 'neutral' : 'accent'}
          icon={scope === 'city' ? 'buildings' : 'mapPin'}
        />
        <View style={styles.byline}>
          <Text variant="caption" style={styles.bylineText}>{`${sources} · ${time}`}</Text>
          {/* Always laid out, so that reading a story cannot change the row's height. */}
          <View style={!isRead && styles.invisible}>
            <Icon name="check" size={13} color="muted" weight="bold" />
          </View>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, paddingVertical: spacing.md },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  byline: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: spacing.xs },
  bylineText: { flexShrink: 1 },
  invisible: { opacity: 0 },
});
