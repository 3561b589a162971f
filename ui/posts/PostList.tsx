import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import type { PostFilter } from '../../core/posts';
import { useErrorMessage } from '../../state/errorMessage';
import { useNearbyPosts } from '../../state/posts/nearbyPosts';
import { useOfflineStatus } from '../../state/queries';
import { spacing } from '../../theme';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { OfflineBanner } from '../OfflineBanner';
import { LoadingCard } from '../Placeholder';
import { useContentPadding } from '../Screen';
import { EmptyCard, ErrorCard } from '../StateCard';
import { usePullToRefresh } from '../usePullToRefresh';
import { PostCard } from './PostCard';

interface PostListProps {
  filter: PostFilter;
  onClearFilters: () => void;
}

function NoPostsCard({ filter, onClearFilters }: PostListProps) {
  const { t } = useTranslation('posts');
  const router = useRouter();
  const isFiltered = Boolean(filter.category ?? filter.period);
  return (
    <EmptyCard
      icon={filter.kind === 'offer' ? 'tag' : 'calendarStar'}
      title={t('empty.title')}
      message={t(isFiltered ? 'empty.filteredMessage' : 'empty.message')}
      action={
        isFiltered
          ? { label: t('empty.clearFilters'), onPress: onClearFilters }
          : { label: t('empty.action'), onPress: () => router.push('/business') }
      }
    />
  );
}

function NewPostLink() {
  const { t } = useTranslation('posts');
  const router = useRouter();
  return (
    <Button
      variant="text"
      icon="storefront"
      label={t('empty.action')}
      onPress={() => router.push('/business')}
    />
  );
}

export function PostList(props: PostListProps) {
  const { t } = useTranslation(['posts', 'common']);
  const getErrorMessage = useErrorMessage();
  const { posts, query, isLoading } = useNearbyPosts(props.filter);
  const offlineStatus = useOfflineStatus([query]);
  const contentPadding = useContentPadding();
  const refreshControl = usePullToRefresh(query.refetch);

  function renderEmptyState() {
    if (isLoading) return <LoadingCard rowCount={3} />;
    if (!query.isError) return <NoPostsCard {...props} />;
    return (
      <ErrorCard
        title={t('loadFailed')}
        message={getErrorMessage(query.error)}
        retrying={query.isFetching}
        onRetry={() => void query.refetch()}
      />
    );
  }

  function renderHeader() {
    const hasRefreshFailed = query.isRefetchError && posts.length > 0;
    if (!offlineStatus.isOffline && !hasRefreshFailed) return null;
    return (
      <View style={styles.item}>
        {offlineStatus.isOffline ? (
          <OfflineBanner {...offlineStatus} />
        ) : (
          <Notice message={getErrorMessage(query.error)} />
        )}
      </View>
    );
  }

  function renderFooter() {
    if (posts.length === 0) return null;
    if (query.isFetchingNextPage) return <LoadingCard />;
    if (!query.isFetchNextPageError) return query.hasNextPage ? null : <NewPostLink />;
    const retry = { label: t('common:retry'), onPress: () => void query.fetchNextPage() };
    return <Notice message={t('moreFailed')} action={retry} />;
  }

  return (
    <FlatList
      testID="post-list"
      data={posts}
      keyExtractor={(post) => post.id}
      renderItem={({ item, index }) => (
        <View style={styles.item}>
          <PostCard post={item} layout={index === 0 ? 'lead' : 'row'} />
        </View>
      )}
      ListHeaderComponent={renderHeader()}
      ListEmptyComponent={renderEmptyState()}
      ListFooterComponent={renderFooter()}
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
      }}
      refreshControl={refreshControl}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={contentPadding}
    />
  );
}

const styles = StyleSheet.create({ item: { paddingBottom: spacing.md } });
