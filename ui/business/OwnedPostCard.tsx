import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isApproved, type ManagedPost } from '../../core/business/postForm';
import { formatDateRange } from '../../core/time';
import { usePostErrorMessage } from '../../state/business/errorMessages';
import { useChangePostStatus } from '../../state/business/myBusiness';
import { useIsSavingPost } from '../../state/business/savePost';
import { useLanguage } from '../../state/language';
import { useIsOffline } from '../../state/network';
import { useToast } from '../../state/toast';
import { spacing } from '../../theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { Notice } from '../Notice';
import { PostArtwork } from '../posts/PostArtwork';
import { RoundButton } from '../RoundButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { IconLabel } from './IconLabel';
import { StatusChip } from './StatusChip';

interface OwnedPostCardProps {
  post: ManagedPost;
  onDelete: () => void;
}

const THUMBNAIL_SIZE = 76;

function PauseButton({ post }: { post: ManagedPost }) {
  const { t } = useTranslation('business');
  const showToast = useToast();
  const getErrorMessage = usePostErrorMessage();
  const changeStatus = useChangePostStatus(post.id);
  const isPaused = post.status === 'paused';
  const label = t(isPaused ? 'list.resume' : 'list.pause');
  return (
    <Button
      compact
      variant="outlined"
      icon={isPaused ? 'play' : 'pause'}
      label={label}
      aria-label={t('list.actionLabel', { action: label, title: post.title })}
      loading={changeStatus.isPending}
      disabled={useIsOffline()}
      style={styles.action}
      onPress={() =>
        changeStatus.mutate(isPaused ? 'resume_post' : 'pause_post', {
          onSuccess: () => showToast(t(isPaused ? 'list.resumed' : 'list.paused')),
          onError: (error) => showToast(getErrorMessage(error)),
        })
      }
    />
  );
}

function ModerationNotice({ post }: { post: ManagedPost }) {
  const { t } = useTranslation('business');
  if (post.rejectReason) {
    return <Notice icon="shieldCheck" message={t('list.reason', { reason: post.rejectReason })} />;
  }
  if (post.status !== 'hidden') return null;
  return <Notice icon="flag" message={t(post.isAutoHidden ? 'list.autoHidden' : 'list.hidden')} />;
}

export function OwnedPostCard({ post, onDelete }: OwnedPostCardProps) {
  const { t } = useTranslation(['business', 'posts', 'common']);
  const router = useRouter();
  const isOffline = useIsOffline();
  const isSaving = useIsSavingPost(post.id);
  const dates = formatDateRange(post.startsAt, post.endsAt, useLanguage());
  const caption = `${t(`posts:kinds.${post.kind}`)} · ${dates}`;
  const views = t('list.views', { count: post.views });
  const labelAction = (action: string) => t('list.actionLabel', { action, title: post.title });

  return (
    <Card testID="owned-post" padded={false} style={styles.card}>
      <Touchable
        aria-label={[post.title, caption, t(`statuses.${post.status}`), views].join(', ')}
        onPress={() => router.push(`/posts/${post.id}`)}
        style={styles.summary}
      >
        <PostArtwork post={post} variant="thumbnail" height={THUMBNAIL_SIZE} />
        <View style={styles.text}>
          <Text variant="headline">{post.title}</Text>
          <Text variant="caption">{caption}</Text>
          <View style={styles.status}>
            <StatusChip status={post.status} />
            <IconLabel icon="eye" text={views} />
          </View>
        </View>
      </Touchable>
      <ModerationNotice post={post} />
      <View style={styles.actions}>
        {isApproved(post) && <PauseButton post={post} />}
        <Button
          compact
          variant="outlined"
          icon="pencilSimple"
          label={t('common:edit')}
          aria-label={labelAction(t('common:edit'))}
          loading={isSaving}
          disabled={isOffline}
          onPress={() => router.push(`/business/posts/${post.id}`)}
          style={styles.action}
        />
        <RoundButton
          icon="trash"
          label={labelAction(t('common:delete'))}
          disabled={isOffline}
          onPress={onDelete}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md },
  summary: { flexDirection: 'row', gap: spacing.cardGap },
  text: { flex: 1, justifyContent: 'center', gap: 2 },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    marginTop: spacing.xs,
  },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  action: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
});
