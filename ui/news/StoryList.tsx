import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Story } from '../../core/news/stories';
import { spacing } from '../../theme';
import { Divider } from '../Divider';
import { useStoryRows } from './useStoryRows';

/** A few stories with dividers between them, for the end of a padded card. */
export function StoryList({ stories, now }: { stories: Story[]; now: number }) {
  const { renderStory, sheet } = useStoryRows(now);
  return (
    <View style={styles.list}>
      {stories.map((story, index) => (
        <Fragment key={story.id}>
          {index > 0 && <Divider />}
          {renderStory(story, 'summary')}
        </Fragment>
      ))}
      {sheet}
    </View>
  );
}

// Cancels the last row's own padding against the card's.
const styles = StyleSheet.create({ list: { marginBottom: -spacing.md } });
