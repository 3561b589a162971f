import type { UseQueryResult } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import type { ManagedPost } from '../../core/business/postForm';
import type { Business } from '../../core/business/profileForm';
import { useDeliveredDraftCleanup, usePostDraft } from '../../state/business/postDraft';
import { useIsSavingPost } from '../../state/business/savePost';
import { useErrorMessage } from '../../state/errorMessage';
import { useIsOffline } from '../../state/network';
import { useOfflineStatus } from '../../state/queries';
import { spacing } from '../../theme';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { OfflineBanner } from '../OfflineBanner';
import { Screen } from '../Screen';
import { SectionHeader } from '../SectionHeader';
import { EmptyCard } from '../StateCard';
import { BackTopBar } from '../TopBar';
import { usePullToRefresh } from '../usePullToRefresh';
import { BusinessIntro } from './BusinessIntro';
import { BusinessLoader } from './BusinessLoader';
import { DeletePostDialog } from './DeletePostDialog';
import { OfflineNotice } from './OfflineNotice';
import { OwnedPostCard } from './OwnedPostCard';
import { ProfileCard } from './ProfileCard';

interface BusinessPostsProps {
  business: Business;
  posts: ManagedPost[];
  query: UseQueryResult;
}

function NewPostButton() {
  const { t } = useTranslation('business');
  const router = useRouter();
  const hasDraft = usePostDraft().exists;
  return (
    <>
      <OfflineNotice />
      <Button
        icon={hasDraft ? 'pencilSimple' : 'plus'}
        label={t(hasDraft ? 'list.continueDraft' : 'list.newPost')}
        loading={useIsSavingPost()}
        disabled={useIsOffline()}
        onPress={() => router.push('/business/posts/new')}
      />
    </>
  );
}

function BusinessPosts({ business, posts, query }: BusinessPostsProps) {
  const { t } = useTranslation('business');
  const getErrorMessage = useErrorMessage();
  const offlineStatus = useOfflineStatus([query]);
  const refreshControl = usePullToRefresh(query.refetch);
  const [postToDelete, setPostToDelete] = useState<ManagedPost | null>(null);
  useDeliveredDraftCleanup(posts);

  const header = (
    <View style={styles.header}>
      <OfflineBanner {...offlineStatus} />
      {query.isError && !offlineStatus.isOffline && (
        <Notice message={getErrorMessage(query.error)} />
      )}
      <ProfileCard business={business} />
      <SectionHeader title={t('list.title')} icon="megaphone" style={styles.sectionHeader} />
    </View>
  );
  return (
    <Screen
      scrollable={false}
      header={<BackTopBar title={t('title')} />}
      footer={<NewPostButton />}
    >
      <FlatList
        data={posts}
        keyExtractor={(post) => post.id}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <OwnedPostCard post={item} onDelete={() => setPostToDelete(item)} />
          </View>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyCard icon="tag" title={t('list.emptyTitle')} message={t('list.emptyMessage')} />
        }
        refreshControl={refreshControl}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
      {postToDelete && (
        <DeletePostDialog post={postToDelete} onClose={() => setPostToDelete(null)} />
      )}
    </Screen>
  );
}

export function MyBusinessScreen() {
  return (
    <BusinessLoader>
      {({ business, posts }, query) =>
        business ? (
          <BusinessPosts business={business} posts={posts} query={query} />
        ) : (
          <BusinessIntro />
        )
      }
    </BusinessLoader>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  header: { gap: spacing.cardGap, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  sectionHeader: { marginTop: spacing.xs, paddingHorizontal: 6 },
  item: { paddingBottom: spacing.md },
});
