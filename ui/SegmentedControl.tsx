import { selectionAsync } from 'expo-haptics';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { createThemedStyles, motion, radius, size, spacing } from '../theme';
import { Icon } from './Icon';
import type { SwitcherProps } from './PillSwitcher';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> extends SwitcherProps<Value> {
  value: Value;
  onHero?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Equal-width segments with a sliding thumb. Inside a row, give it a width through `style`. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  onHero,
  style,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const segmentPercent = 100 / options.length;
  const offsetPercent = options.findIndex((option) => option.value === value) * segmentPercent;
  const thumbPosition = useAnimatedStyle(
    () => ({ left: withSpring(`${offsetPercent}%` as const, motion.controlSpring) }),
    [offsetPercent],
  );
  const idleColor = onHero ? 'onHero' : 'heading';

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, onHero && styles.heroTrack, style]}
    >
      <Animated.View style={[styles.thumbFrame, { width: `${segmentPercent}%` }, thumbPosition]}>
        <View style={[styles.thumb, onHero && styles.heroThumb]} />
      </Animated.View>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'accent' : idleColor;
        const weight = isSelected ? 'fill' : 'regular';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => {
              void selectionAsync();
              onChange(option.value);
            }}
            style={styles.segment}
          >
            {option.icon && <Icon name={option.icon} size={17} color={color} weight={weight} />}
            <Text variant="control" color={color} align="center" style={styles.label}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  track: { flexDirection: 'row', borderRadius: radius.pill, backgroundColor: palette.track },
  heroTrack: { backgroundColor: palette.heroControl },
  thumbFrame: { position: 'absolute', top: 0, bottom: 0, padding: 3 },
  thumb: {
    flex: 1,
    borderRadius: radius.pill,
    backgroundColor: palette.thumb,
    boxShadow: palette.shadows.floating,
  },
  heroThumb: { backgroundColor: palette.card },
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: size.touchTarget,
    paddingHorizontal: spacing.sm,
  },
  label: { flexShrink: 1 },
}));
