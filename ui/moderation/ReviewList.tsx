import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import type { ActionWithReason, ReviewItem, ReviewQueue } from '../../core/moderation';
import { useErrorMessage } from '../../state/errorMessage';
import type { useReviewQueue } from '../../state/moderation';
import { useIsOffline } from '../../state/network';
import { spacing } from '../../theme';
import { Notice } from '../Notice';
import { LoadingCard } from '../Placeholder';
import { useContentPadding } from '../Screen';
import { EmptyCard, ErrorCard } from '../StateCard';
import { usePullToRefresh } from '../usePullToRefresh';
import { ReasonSheet } from './ReasonSheet';
import { ReviewCard } from './ReviewCard';

interface ReviewListProps extends Omit<ReturnType<typeof useReviewQueue>, 'counts'> {
  queue: ReviewQueue;
}

export function ReviewList({ queue, query, items, isLoading }: ReviewListProps) {
  const { t } = useTranslation(['moderation', 'common']);
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const contentPadding = useContentPadding();
  const refreshControl = usePullToRefresh(query.refetch);
  // Holds the post as it was reviewed, so that a reload cannot change the decision's revision.
  const [prompt, setPrompt] = useState<{ post: ReviewItem['post']; action: ActionWithReason }>();
  const retry = () => void query.refetch();

  function renderEmptyState() {
    if (isLoading) return <LoadingCard rowCount={3} />;
    if (query.isError) {
      return (
        <ErrorCard title={t('loadFailed')} message={getErrorMessage(query.error)} onRetry={retry} />
      );
    }
    return (
      <EmptyCard
        icon="checkCircle"
        tone="success"
        title={t(`empty.${queue}.title`)}
        message={t(`empty.${queue}.message`)}
      />
    );
  }

  function renderNotice() {
    if (items.length === 0) return null;
    if (isOffline) return <Notice icon="cloudSlash" message={t('offline')} />;
    if (!query.isError) return null;
    return (
      <Notice
        message={getErrorMessage(query.error)}
        action={{ label: t('common:retry'), onPress: retry }}
      />
    );
  }

  const notice = renderNotice();
  return (
    <>
      {notice && <View style={styles.notice}>{notice}</View>}
      <FlatList
        data={items}
        keyExtractor={(item) => item.post.id}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <ReviewCard
              item={item}
              onAskReason={(action) => setPrompt({ post: item.post, action })}
            />
          </View>
        )}
        ListEmptyComponent={renderEmptyState()}
        ListFooterComponent={query.isFetchingNextPage ? <LoadingCard /> : null}
        onEndReached={() => {
          if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
        }}
        refreshControl={refreshControl}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={contentPadding}
      />
      {prompt && <ReasonSheet {...prompt} onClose={() => setPrompt(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  item: { paddingBottom: spacing.cardGap },
});
