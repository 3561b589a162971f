import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Switch, TouchableRipple } from 'react-native-paper';

import { DISABLED_OPACITY, spacing, useAppTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface RowContentProps {
  label: string;
  hint?: string;
  icon?: IconName;
  danger?: boolean;
  disabled?: boolean;
  testID?: string;
}

interface RowProps extends RowContentProps, Pick<ViewProps, 'role' | 'aria-checked'> {
  /** Muted text at the right. */
  value?: string;
  /** Replaces the caret that a pressable row shows at the right; null shows nothing. */
  trailing?: ReactNode;
  onPress?: () => void;
}

/** A row of a RowGroup or a Sheet. */
export function Row({ label, hint, icon, danger, value, trailing, onPress, ...props }: RowProps) {
  const { palette } = useAppTheme();
  const caret = onPress && <Icon name="caretRight" size={15} color="muted" weight="bold" />;
  const content = (
    <View style={[styles.row, props.disabled && styles.disabled]}>
      {icon && <Icon name={icon} color={danger ? 'danger' : 'accent'} />}
      <View style={styles.texts}>
        <View style={styles.labels}>
          <Text variant="headline" color={danger ? 'danger' : 'heading'}>
            {label}
          </Text>
          {hint && <Text variant="caption">{hint}</Text>}
        </View>
        {value && (
          <Text variant="secondary" numberOfLines={2} style={styles.value}>
            {value}
          </Text>
        )}
      </View>
      {trailing === undefined ? caret : trailing}
    </View>
  );

  if (!onPress) return <View testID={props.testID}>{content}</View>;
  return (
    <TouchableRipple
      role="button"
      aria-label={[label, value, hint].filter(Boolean).join(', ')}
      rippleColor={palette.pressed}
      onPress={onPress}
      {...props}
    >
      {content}
    </TouchableRipple>
  );
}

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control; the switch only displays its state. */
export function SwitchRow({ value, onChange, ...props }: SwitchRowProps) {
  return (
    <Row
      {...props}
      role="switch"
      aria-checked={value}
      onPress={() => {
        void selectionAsync();
        onChange(!value);
      }}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch value={value} />
        </View>
      }
    />
  );
}

interface CheckRowProps extends RowContentProps {
  checked: boolean;
  onPress: () => void;
}

/** One choice of several; the chosen one shows a check mark. */
export function CheckRow({ checked, ...props }: CheckRowProps) {
  return (
    <Row
      {...props}
      role="radio"
      aria-checked={checked}
      trailing={checked ? <Icon name="check" color="accent" weight="bold" /> : null}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 54,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  disabled: { opacity: DISABLED_OPACITY },
  // A value that does not fit beside the label moves under it, so that no word breaks.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  labels: { flexGrow: 1, maxWidth: '100%' },
  value: { maxWidth: '100%' },
  indicator: { pointerEvents: 'none' },
});
