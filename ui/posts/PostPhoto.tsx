import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import type { PostSummary } from '../../core/posts';
import { spacing } from '../../theme';
import { PostArtwork } from './PostArtwork';

/** Width over height. `initial` applies until the photo has loaded. */
const ASPECT_RATIOS = { min: 0.7, initial: 4 / 3, max: 2.5 };

/** The uncropped photo across a card, since it is often a poster whose text must be readable. */
export function PostPhoto({ post }: { post: PostSummary }) {
  const cardWidth = useWindowDimensions().width - 2 * spacing.lg;
  const [aspectRatio, setAspectRatio] = useState(ASPECT_RATIOS.initial);
  return (
    <PostArtwork
      post={post}
      variant="cover"
      height={cardWidth / Math.min(Math.max(aspectRatio, ASPECT_RATIOS.min), ASPECT_RATIOS.max)}
      contentFit="contain"
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
    />
  );
}
