import { StyleSheet, View } from 'react-native';

import type { ForegroundColor } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

interface IconLabelProps {
  icon: IconName;
  text: string;
  color?: ForegroundColor;
}

/** A caption after a small icon. */
export function IconLabel({ icon, text, color = 'muted' }: IconLabelProps) {
  return (
    <View style={styles.label}>
      <Icon name={icon} size={14} color={color} />
      <Text variant="caption" color={color} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: 6, flexShrink: 1 },
  text: { flexShrink: 1 },
});
