import { Image, type ImageProps } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import type { PostSummary } from '../../core/posts';
import { useApi } from '../../state/session';
import { motion, radius, useAppTheme } from '../../theme';
import { Icon } from '../Icon';
import { categoryStyles } from './categoryStyles';

interface PostArtworkProps {
  post: Pick<PostSummary, 'kind' | 'category' | 'image'>;
  /** A `thumbnail` is square and loads the small image; a `cover` fills its parent's width. */
  variant: 'thumbnail' | 'cover';
  height: number;
  /** `contain` shows the whole photo. Defaults to cropping. */
  contentFit?: 'cover' | 'contain';
  onLoad?: ImageProps['onLoad'];
}

const RING_DIAMETERS = [400, 280, 160];

function CoverOrnaments({ kind, color }: { kind: PostSummary['kind']; color: string }) {
  return (
    <>
      {RING_DIAMETERS.map((diameter) => (
        <View
          key={diameter}
          style={[styles.ring, { width: diameter, height: diameter, backgroundColor: color }]}
        />
      ))}
      <View style={styles.leftOrnament}>
        <Icon name="sparkle" size={28} tintColor={color} weight="duotone" />
      </View>
      <View style={styles.rightOrnament}>
        <Icon
          name={kind === 'offer' ? 'gift' : 'ticket'}
          size={32}
          tintColor={color}
          weight="duotone"
        />
      </View>
    </>
  );
}

/** The post's photo over its category's drawing, which shows while no photo is available. */
export function PostArtwork({
  post,
  variant,
  height,
  contentFit = 'cover',
  onLoad,
}: PostArtworkProps) {
  const api = useApi();
  const { icon, tone } = categoryStyles[post.category];
  const { text, tint } = useAppTheme().palette.tones[tone];
  const isCover = variant === 'cover';
  const imagePath = isCover ? post.image?.url : post.image?.thumbnailUrl;
  const shape = isCover ? { height } : { height, width: height, borderRadius: radius.image };
  return (
    <View aria-hidden style={[styles.artwork, shape, { backgroundColor: tint }]}>
      {isCover && <CoverOrnaments kind={post.kind} color={text} />}
      <Icon name={icon} size={Math.min(height * 0.56, 84)} tintColor={text} weight="duotone" />
      {imagePath && (
        <Image
          source={api.getImageSource(imagePath)}
          recyclingKey={imagePath}
          contentFit={contentFit}
          onLoad={onLoad}
          transition={motion.fadeDurationMs}
          style={[StyleSheet.absoluteFill, contentFit === 'contain' && { backgroundColor: tint }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  ring: { position: 'absolute', borderRadius: radius.pill, opacity: 0.035 },
  leftOrnament: { position: 'absolute', left: '17%', top: '54%', opacity: 0.7 },
  rightOrnament: {
    position: 'absolute',
    right: '16%',
    top: '28%',
    opacity: 0.7,
    transform: [{ rotate: '12deg' }],
  },
});
