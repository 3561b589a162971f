import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getAvailableActions, type ActionWithReason, type ReviewItem } from '../../core/moderation';
import { formatPhone } from '../../core/phone';
import { formatDateRange } from '../../core/time';
import { usePostErrorMessage } from '../../state/business/errorMessages';
import { useLanguage } from '../../state/language';
import { useDecidePost } from '../../state/moderation';
import { useIsOffline } from '../../state/network';
import { useToast } from '../../state/toast';
import { spacing } from '../../theme';
import { IconLabel } from '../business/IconLabel';
import { StatusChip } from '../business/StatusChip';
import { Button } from '../Button';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { PostPhoto } from '../posts/PostPhoto';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { ReviewHistory } from './ReviewHistory';

interface ReviewCardProps {
  item: ReviewItem;
  onAskReason: (action: ActionWithReason) => void;
}

function PostContent({ post }: Pick<ReviewItem, 'post'>) {
  const { t } = useTranslation(['moderation', 'posts']);
  const router = useRouter();
  const dates = formatDateRange(post.startsAt, post.endsAt, useLanguage());
  return (
    <View style={styles.content}>
      <View style={styles.chips}>
        {post.isAutoHidden ? (
          <Chip tone="danger" icon="eyeSlash" label={t('autoHidden')} />
        ) : (
          <StatusChip status={post.status} />
        )}
        <Chip
          label={`${t(`posts:kinds.${post.kind}`)} · ${t(`posts:categories.${post.category}`)}`}
        />
      </View>
      <Text role="heading" variant="headline" weight="bold">
        {post.title}
      </Text>
      {post.description !== '' && (
        <Text variant="secondary" color="body">
          {post.description}
        </Text>
      )}
      <IconLabel icon="storefront" text={`${post.businessName} · ${formatPhone(post.phone)}`} />
      <IconLabel
        icon="calendarBlank"
        text={`${dates} · ${t('radius', { radiusKm: post.radiusKm })}`}
      />
      <Touchable
        aria-label={t('openPost', { address: post.address })}
        style={styles.addressLink}
        onPress={() => router.push(`/posts/${post.id}`)}
      >
        <IconLabel icon="mapPin" text={post.address} color="accent" />
      </Touchable>
    </View>
  );
}

function DecisionButtons({ item: { post }, onAskReason }: ReviewCardProps) {
  const { t } = useTranslation(['moderation', 'business']);
  const isOffline = useIsOffline();
  const showToast = useToast();
  const getErrorMessage = usePostErrorMessage();
  const decision = useDecidePost();
  const { publish, withhold } = getAvailableActions(post);
  const getLabels = (action: string) => ({
    label: action,
    'aria-label': t('business:list.actionLabel', { action, title: post.title }),
  });
  return (
    <View style={styles.actions}>
      {withhold && (
        <Button
          compact
          variant="outlined"
          {...getLabels(t(`actions.${post.isAutoHidden ? 'keepHidden' : withhold}`))}
          disabled={isOffline || decision.isPending}
          onPress={() => onAskReason(withhold)}
          style={styles.action}
        />
      )}
      {publish && (
        <Button
          compact
          {...getLabels(t(`actions.${publish}`))}
          loading={decision.isPending}
          disabled={isOffline}
          // The card unmounts on success, which would drop the callbacks of `mutate`.
          onPress={() =>
            decision.mutateAsync({ post, action: publish }).then(
              () => showToast(t(`results.${publish}`)),
              (error: unknown) => showToast(getErrorMessage(error)),
            )
          }
          style={styles.action}
        />
      )}
    </View>
  );
}

export function ReviewCard(props: ReviewCardProps) {
  const { t } = useTranslation(['moderation', 'posts']);
  const { post, reports } = props.item;
  const openReports = reports.filter((group) => group.isOpen);
  return (
    <Card testID="review-card" padded={false}>
      {post.image && <PostPhoto post={post} />}
      <View style={styles.body}>
        <PostContent post={post} />
        {openReports.length > 0 && (
          <View style={styles.chips}>
            {openReports.map(({ revision, reason, count }) => (
              <Chip
                key={`${revision}/${reason}`}
                tone="danger"
                icon="flag"
                label={t('countedLabel', {
                  label: t(`posts:reportReasons.${reason}`),
                  total: count,
                })}
              />
            ))}
          </View>
        )}
        <ReviewHistory item={props.item} />
        <DecisionButtons {...props} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.cardGap, padding: spacing.lg },
  content: { gap: 6 },
  // The padding makes a full touch target without moving the text.
  addressLink: { paddingVertical: spacing.lg, marginVertical: -spacing.lg },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginBottom: 2 },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1, paddingHorizontal: spacing.sm },
});
