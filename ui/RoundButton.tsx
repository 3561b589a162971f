import { View } from 'react-native';

import { createThemedStyles, radius, size, type ForegroundColor } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type RoundButtonVariant = 'plain' | 'accent' | 'onHero';

interface RoundButtonProps extends Omit<TouchableProps, 'aria-label' | 'children' | 'style'> {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  /** `accent` is a filled icon on the accent tint: a call button, or a toggle that is on. */
  variant?: RoundButtonVariant;
}

const iconColors: Record<RoundButtonVariant, ForegroundColor> = {
  plain: 'heading',
  accent: 'accent',
  onHero: 'onHero',
};

export function RoundButton({ icon, label, variant = 'plain', ...props }: RoundButtonProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} {...props} style={styles.target}>
      <View style={[styles.circle, styles[variant]]}>
        <Icon
          name={icon}
          size={21}
          color={iconColors[variant]}
          weight={variant === 'accent' ? 'fill' : 'regular'}
        />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  target: { width: size.touchTarget, height: size.touchTarget, padding: 2 },
  circle: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  plain: { backgroundColor: palette.control, borderWidth: 1, borderColor: palette.divider },
  accent: { backgroundColor: palette.tones.accent.tint },
  onHero: { backgroundColor: palette.heroControl },
}));
