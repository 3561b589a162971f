import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { size, spacing, type ForegroundColor } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionHeaderProps {
  title: string;
  icon?: IconName;
  color?: ForegroundColor;
  /** An accent link at the right. */
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

/** The eyebrow at the top of a card or hero, or above a card. */
export function SectionHeader({ title, icon, color = 'muted', action, style }: SectionHeaderProps) {
  return (
    <View style={[styles.header, style]}>
      {icon && (
        <Icon name={icon} size={16} color={color} weight={color === 'muted' ? 'regular' : 'fill'} />
      )}
      <Text role="heading" variant="eyebrow" color={color} style={styles.title}>
        {title}
      </Text>
      {action && (
        <Touchable aria-label={action.label} onPress={action.onPress} style={styles.action}>
          <Text variant="control" color="accent">
            {action.label}
          </Text>
          <Icon name="caretRight" size={14} color="accent" weight="bold" />
        </Touchable>
      )}
    </View>
  );
}

const HEADER_HEIGHT = 20;

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 7, minHeight: HEADER_HEIGHT },
  title: { flex: 1 },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: size.touchTarget,
    marginVertical: (HEADER_HEIGHT - size.touchTarget) / 2,
    paddingLeft: spacing.sm,
  },
});
