import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { selectTopStories, TOP_STORY_COUNT } from '../../core/news/stories';
import { useHeadlines } from '../../state/news/headlines';
import { spacing } from '../../theme';
import { Card } from '../Card';
import { SectionHeader } from '../SectionHeader';
import { NoStoriesMessage } from './NoStoriesMessage';
import { StoryList } from './StoryList';

export function TopStoriesCard() {
  const { t } = useTranslation('news');
  const router = useRouter();
  const headlines = useHeadlines();
  const topStories = selectTopStories(headlines.stories, TOP_STORY_COUNT, headlines.now);
  const hasStories = topStories.length > 0;
  const allNewsAction = { label: t('allNews'), onPress: () => router.navigate('/news') };

  return (
    <Card testID="top-stories">
      <SectionHeader
        title={t('topStories')}
        icon="newspaper"
        action={hasStories ? allNewsAction : undefined}
        style={styles.header}
      />
      {hasStories ? (
        <StoryList stories={topStories} now={headlines.now} />
      ) : (
        <View style={styles.message}>
          <NoStoriesMessage headlines={headlines} placeholderRowCount={3} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The link's touch target overlaps the first row, and must receive the touch.
  header: { zIndex: 1 },
  message: { marginTop: spacing.md },
});
