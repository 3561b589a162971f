import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { formatDistance } from '../../core/formatDistance';
import type { NearbyPost } from '../../core/posts';
import { formatDateRange } from '../../core/time';
import { useLanguage } from '../../state/language';
import { spacing, useAppTheme } from '../../theme';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { PostArtwork } from './PostArtwork';

interface PostCardProps {
  post: NearbyPost;
  /** `lead` is the first card of the list, `row` any other, and `tile` is for Home's row. */
  layout: 'lead' | 'row' | 'tile';
}

const THUMBNAIL_SIZE = 88;
const COVER_HEIGHTS = { lead: 124, tile: 96 };

export function PromotedChip({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation('posts');
  return <Chip tone="notice" label={t('promoted')} style={style} />;
}

/** The Promoted tag in the corner of a cover, on the card colour to stand out from any photo. */
function CoverPromotedChip() {
  const { palette } = useAppTheme();
  return <PromotedChip style={[styles.coverChip, { backgroundColor: palette.card }]} />;
}

function DateLabel({ dates }: { dates: string }) {
  return (
    <View style={styles.dates}>
      <Icon name="calendarBlank" size={14} color="muted" />
      <Text variant="caption" weight="semibold" style={styles.shrink}>
        {dates}
      </Text>
    </View>
  );
}

/** The business name gives way before the distance does. */
function BusinessLabel({ name, distance }: { name: string; distance: string }) {
  return (
    <View style={styles.business}>
      <Text variant="secondary" numberOfLines={1} style={styles.shrink}>
        {name}
      </Text>
      <Text variant="secondary" numberOfLines={1} style={styles.distance}>{`· ${distance}`}</Text>
    </View>
  );
}

export function PostCard({ post, layout }: PostCardProps) {
  const { t } = useTranslation('posts');
  const router = useRouter();
  const language = useLanguage();
  const isPromoted = post.kind === 'offer';
  const isRow = layout === 'row';
  const distance = formatDistance(post.distanceKm, language);
  const dates = formatDateRange(post.startsAt, post.endsAt, language);
  const label = [post.title, post.businessName, distance, dates, isPromoted && t('promoted')];

  return (
    <Card
      testID="post-card"
      padded={false}
      aria-label={label.filter(Boolean).join(', ')}
      onPress={() => router.push(`/posts/${post.id}`)}
      style={styles[layout]}
    >
      {isRow ? (
        <PostArtwork post={post} variant="thumbnail" height={THUMBNAIL_SIZE} />
      ) : (
        <PostArtwork post={post} variant="cover" height={COVER_HEIGHTS[layout]} />
      )}
      {isPromoted && !isRow && <CoverPromotedChip />}
      <View style={isRow ? styles.rowText : styles.coverText}>
        <Text
          variant={layout === 'lead' ? 'statistic' : 'headline'}
          numberOfLines={layout === 'tile' ? 2 : 3}
        >
          {post.title}
        </Text>
        <BusinessLabel name={post.businessName} distance={distance} />
        <View style={styles.footer}>
          <DateLabel dates={dates} />
          {isPromoted && isRow && <PromotedChip />}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  lead: {},
  tile: { width: 240 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.cardGap, padding: spacing.md },
  rowText: { flex: 1, gap: 2 },
  coverText: { flexGrow: 1, gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  coverChip: { position: 'absolute', top: spacing.md, left: spacing.md },
  business: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  distance: { flexShrink: 0 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    marginTop: 'auto',
    paddingTop: spacing.xs,
  },
  dates: { flexDirection: 'row', alignItems: 'center', gap: 6, flexShrink: 1 },
  shrink: { flexShrink: 1 },
});
