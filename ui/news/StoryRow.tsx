import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listSourceNames, type Story } from '../../core/news/stories';
import { createThemedStyles, size, spacing } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { HeadlineRow, type HeadlineSelection } from './HeadlineRow';

/** `lead` has a larger title. `summary` only counts the other sources, to stay short. */
export type StoryLayout = 'lead' | 'standard' | 'summary';

interface StoryRowProps {
  story: Story;
  now: number;
  layout: StoryLayout;
  isExpanded: boolean;
  onToggle: (storyId: string) => void;
  onLongPress: (selection: HeadlineSelection) => void;
}

function SourcesToggle({
  story,
  isExpanded,
  onToggle,
}: Pick<StoryRowProps, 'story' | 'isExpanded' | 'onToggle'>) {
  const { t } = useTranslation('news');
  const styles = useStyles();
  const sourceCount = listSourceNames(story.reports).length;
  const label =
    sourceCount > 1
      ? t('sourceCount', { total: sourceCount })
      : t('reportCount', { total: story.reports.length });
  return (
    <Touchable
      aria-label={label}
      aria-expanded={isExpanded}
      onPress={() => onToggle(story.id)}
      style={styles.toggle}
    >
      <Icon name="newspaper" size={15} color="accent" />
      <Text variant="control" color="accent">
        {label}
      </Text>
      <View style={isExpanded && styles.flipped}>
        <Icon name="caretDown" size={13} color="accent" weight="bold" />
      </View>
    </Touchable>
  );
}

/** A story's lead headline, with its other reports behind a toggle. */
export const StoryRow = memo(function StoryRow({
  story,
  now,
  layout,
  isExpanded,
  onToggle,
  onLongPress,
}: StoryRowProps) {
  const styles = useStyles();
  const isSummary = layout === 'summary';
  const otherReports = isSummary ? [] : story.reports.slice(1);
  return (
    <View testID="story">
      <HeadlineRow
        headline={story.lead}
        reports={story.reports}
        topic={story.topic}
        variant={layout === 'lead' ? 'lead' : 'headline'}
        otherSourceCount={isSummary ? listSourceNames(story.reports).length - 1 : 0}
        now={now}
        onLongPress={onLongPress}
      />
      {otherReports.length > 0 && (
        <SourcesToggle story={story} isExpanded={isExpanded} onToggle={onToggle} />
      )}
      {isExpanded && otherReports.length > 0 && (
        <View style={styles.reports}>
          {otherReports.map((report) => (
            <HeadlineRow
              key={report.id}
              headline={report}
              reports={[report]}
              variant="control"
              now={now}
              onLongPress={onLongPress}
            />
          ))}
        </View>
      )}
    </View>
  );
});

const useStyles = createThemedStyles((palette) => ({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 6,
    minHeight: size.touchTarget,
    marginTop: -spacing.md,
    paddingRight: spacing.lg,
  },
  flipped: { transform: [{ rotate: '180deg' }] },
  reports: {
    marginBottom: spacing.md,
    marginLeft: 6,
    paddingLeft: spacing.md,
    borderLeftWidth: 2,
    borderLeftColor: palette.divider,
  },
}));
