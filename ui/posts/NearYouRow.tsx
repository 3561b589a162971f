import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useNearbyPosts } from '../../state/posts/nearbyPosts';
import { spacing } from '../../theme';
import { Card } from '../Card';
import { LoadingCard } from '../Placeholder';
import { Row } from '../Row';
import { SectionHeader } from '../SectionHeader';
import { PostCard } from './PostCard';

const POST_COUNT = 3;
/** Room inside the scroll view for the cards' shadow, which it would otherwise clip. */
const SHADOW_CLEARANCE = spacing.xxxl;

function NearYouContent() {
  const { t } = useTranslation(['posts', 'common']);
  const router = useRouter();
  const { posts, query, isLoading } = useNearbyPosts({});

  if (isLoading) return <LoadingCard />;
  if (posts.length === 0) {
    return (
      <Card padded={false}>
        {query.isError ? (
          <Row
            icon="cloudSlash"
            label={t('loadFailed')}
            hint={t('common:retry')}
            onPress={() => void query.refetch()}
          />
        ) : (
          <Row
            icon="storefront"
            label={t('empty.title')}
            hint={t('empty.action')}
            onPress={() => router.push('/business')}
          />
        )}
      </Card>
    );
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.tiles}
    >
      {posts.slice(0, POST_COUNT).map((post) => (
        <PostCard key={post.id} post={post} layout="tile" />
      ))}
    </ScrollView>
  );
}

/** Home's row of the nearest events and deals. */
export function NearYouRow() {
  const { t } = useTranslation('posts');
  const router = useRouter();
  return (
    <View testID="near-you" style={styles.section}>
      <SectionHeader
        icon="ticket"
        title={t('nearYou')}
        action={{ label: t('seeAll'), onPress: () => router.navigate('/events') }}
        style={styles.header}
      />
      <NearYouContent />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.cardGap },
  header: { marginTop: 6, paddingHorizontal: 6 },
  scrollView: { marginHorizontal: -spacing.lg, marginBottom: -SHADOW_CLEARANCE },
  tiles: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: SHADOW_CLEARANCE },
});
