import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatPhone } from '../../core/phone';
import type { Post } from '../../core/posts';
import { formatDateRange } from '../../core/time';
import { useErrorMessage } from '../../state/errorMessage';
import { useDialler, useMapsApp } from '../../state/externalApps';
import { useLanguage } from '../../state/language';
import { usePostDetail, type UnavailableReason } from '../../state/posts/postDetail';
import { useOfflineStatus } from '../../state/queries';
import { useShareText } from '../../state/share';
import { spacing } from '../../theme';
import { Button } from '../Button';
import type { IconName } from '../Icon';
import { Notice } from '../Notice';
import { OfflineBanner } from '../OfflineBanner';
import { LoadingCard } from '../Placeholder';
import { RoundButton } from '../RoundButton';
import { Screen } from '../Screen';
import { EmptyCard, ErrorCard } from '../StateCard';
import { BackTopBar } from '../TopBar';
import { PostDetails } from './PostDetails';
import { ReportButton } from './ReportButton';

const unavailableIcons: Record<UnavailableReason, IconName> = {
  post_expired: 'clock',
  post_hidden: 'eyeSlash',
  post_paused: 'pause',
  not_found: 'magnifyingGlass',
};

function UnavailableCard({ reason }: { reason: UnavailableReason }) {
  const { t } = useTranslation('posts');
  const router = useRouter();
  return (
    <EmptyCard
      icon={unavailableIcons[reason]}
      title={t(`unavailable.${reason}.title`)}
      message={t(`unavailable.${reason}.message`)}
      action={{ label: t('unavailable.action'), onPress: () => router.dismissTo('/events') }}
    />
  );
}

function ShareButton({ post }: { post: Post }) {
  const { t } = useTranslation(['posts', 'common']);
  const shareText = useShareText();
  const message = t('detail.shareMessage', {
    title: post.title,
    business: post.businessName,
    dates: formatDateRange(post.startsAt, post.endsAt, useLanguage()),
    address: post.address,
    phone: formatPhone(post.phone),
  });
  return (
    <RoundButton
      icon="shareNetwork"
      label={t('common:share')}
      onPress={() => void shareText(post.title, message)}
    />
  );
}

function ContactButtons({ post }: { post: Post }) {
  const { t } = useTranslation('posts');
  const dial = useDialler();
  const mapsApp = useMapsApp();
  return (
    <View style={styles.buttons}>
      <Button
        variant="outlined"
        icon="navigationArrow"
        label={t('detail.directions')}
        onPress={() => mapsApp.showPlace(post, post.businessName)}
        style={styles.button}
      />
      <Button
        icon="phone"
        label={t('detail.call')}
        aria-label={t('detail.callBusiness', { business: post.businessName })}
        onPress={() => dial(post.phone)}
        style={styles.button}
      />
    </View>
  );
}

function LoadedPostScreen({ post, banner }: { post: Post; banner: ReactNode }) {
  const { t } = useTranslation('posts');
  const isLive = post.status === 'live';
  const actions = isLive && (
    <>
      <ShareButton post={post} />
      {!post.isOwn && <ReportButton post={post} />}
    </>
  );
  return (
    <Screen
      testID="post-screen"
      header={<BackTopBar title={t(`kinds.${post.kind}`)} actions={actions} />}
      footer={<ContactButtons post={post} />}
    >
      {banner}
      {!isLive && <Notice icon="eyeSlash" message={t('detail.notLive')} />}
      <PostDetails post={post} />
    </Screen>
  );
}

export function PostScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const getErrorMessage = useErrorMessage();
  const { query, unavailableReason } = usePostDetail(id);
  const offlineStatus = useOfflineStatus([query]);

  if (query.data && !unavailableReason) {
    return <LoadedPostScreen post={query.data} banner={<OfflineBanner {...offlineStatus} />} />;
  }

  function renderState() {
    if (unavailableReason) return <UnavailableCard reason={unavailableReason} />;
    if (query.isPending) return <LoadingCard rowCount={3} />;
    return (
      <ErrorCard message={getErrorMessage(query.error)} onRetry={() => void query.refetch()} />
    );
  }
  return <Screen header={<BackTopBar title={t('tabs.events')} />}>{renderState()}</Screen>;
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});
