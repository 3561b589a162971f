import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import { radius, spacing, useAppTheme } from '../theme';
import { Card, type SurfacePressProps } from './Card';
import { GradientFill } from './GradientFill';

type HeroProps = SurfacePressProps & {
  children: ReactNode;
  gradient?: 'hero' | 'emergency';
  /** Square top corners and no padding, for a hero that extends under the status bar. */
  fullBleed?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

/** The gradient card that leads a screen. Its content uses the `onHero` colours. */
export function Hero({ children, gradient = 'hero', fullBleed, style, ...props }: HeroProps) {
  const { palette } = useAppTheme();
  return (
    <Card {...props} padded={false} style={[fullBleed ? styles.fullBleed : styles.inline, style]}>
      <GradientFill name={gradient} />
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
          <Polygon points="0,0 100,0 100,70 0,4" fill={palette.heroSheen} />
        </Svg>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  inline: { padding: spacing.xl },
  fullBleed: {
    borderRadius: 0,
    borderBottomLeftRadius: radius.fullBleedHero,
    borderBottomRightRadius: radius.fullBleedHero,
  },
});
