import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDistance } from '../../core/formatDistance';
import { getDistanceKm } from '../../core/geo';
import type { Post } from '../../core/posts';
import { formatDateRange } from '../../core/time';
import { useArea } from '../../state/area';
import { useLanguage } from '../../state/language';
import { useServices } from '../../state/services';
import { radius, spacing } from '../../theme';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { SectionHeader } from '../SectionHeader';
import { Text } from '../Text';
import { categoryStyles } from './categoryStyles';
import { PostArtwork } from './PostArtwork';
import { PromotedChip } from './PostCard';
import { PostPhoto } from './PostPhoto';

const DRAWING_HEIGHT = 150;
const MAP_HEIGHT = 190;

function SummaryCard({ post }: { post: Post }) {
  const { t } = useTranslation('posts');
  const language = useLanguage();
  const distance = formatDistance(getDistanceKm(useArea(), post), language);
  return (
    <Card padded={false}>
      {post.image ? (
        <PostPhoto post={post} />
      ) : (
        <PostArtwork post={post} variant="cover" height={DRAWING_HEIGHT} />
      )}
      <View style={styles.section}>
        <Text role="heading" variant="statistic">
          {post.title}
        </Text>
        <Text variant="secondary">{`${post.businessName} · ${t('detail.distance', { distance })}`}</Text>
        <View style={styles.chips}>
          <Chip
            tone="accent"
            icon="calendarBlank"
            label={formatDateRange(post.startsAt, post.endsAt, language)}
          />
          <Chip
            icon={categoryStyles[post.category].icon}
            label={t(`categories.${post.category}`)}
          />
          {post.kind === 'offer' && <PromotedChip />}
        </View>
      </View>
    </Card>
  );
}

function LocationCard({ post }: { post: Post }) {
  const { t } = useTranslation('posts');
  const { PinMap } = useServices();
  return (
    <Card style={styles.section}>
      <SectionHeader icon="mapPin" title={t('detail.where')} />
      <Text selectable>{post.address}</Text>
      <View style={styles.map}>
        <PinMap point={post} accessibilityLabel={t('detail.map', { address: post.address })} />
      </View>
    </Card>
  );
}

export function PostDetails({ post }: { post: Post }) {
  const { t } = useTranslation('posts');
  return (
    <>
      <SummaryCard post={post} />
      {post.description !== '' && (
        <Card style={styles.section}>
          <SectionHeader icon="info" title={t('detail.about')} />
          <Text selectable>{post.description}</Text>
        </Card>
      )}
      <LocationCard post={post} />
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6, padding: spacing.lg },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
  map: { height: MAP_HEIGHT, marginTop: 6, borderRadius: radius.image, overflow: 'hidden' },
});
