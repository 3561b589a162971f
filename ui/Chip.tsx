import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, spacing, useAppTheme, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** A static tag, such as a scope or a status. Place it in a row so that it fits its label. */
export function Chip({ label, tone = 'neutral', icon, style, testID }: ChipProps) {
  const { text, tint } = useAppTheme().palette.tones[tone];
  return (
    <View testID={testID} style={[styles.chip, { backgroundColor: tint }, style]}>
      {icon && <Icon name={icon} size={12} tintColor={text} weight="fill" />}
      <Text variant="chip" numberOfLines={1} style={{ color: text }}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 22,
    paddingHorizontal: 9,
    borderRadius: radius.pill,
  },
});
