import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, radius, spacing } from '../theme';
import { Touchable } from './Touchable';

/** A surface is either static, or pressable and then labelled. */
export type SurfacePressProps =
  { onPress?: undefined; 'aria-label'?: string } | { onPress: () => void; 'aria-label': string };

type CardProps = SurfacePressProps & {
  children?: ReactNode;
  /** False for edge-to-edge content such as rows and images, which is then clipped. */
  padded?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

export function Card({ padded = true, style, ...props }: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, padded ? styles.padded : styles.clipped, style];
  return props.onPress ? (
    <Touchable {...props} style={cardStyle} />
  ) : (
    <View {...props} style={cardStyle} />
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: {
    backgroundColor: palette.card,
    borderRadius: radius.card,
    boxShadow: palette.shadows.card,
  },
  padded: { padding: spacing.lg },
  clipped: { overflow: 'hidden' },
}));
