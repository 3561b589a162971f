import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '../theme';
import type { IconName } from './Icon';
import { Pill } from './Pill';

export interface SwitcherProps<Value> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

interface PillRowProps extends Pick<ViewProps, 'role' | 'aria-label'> {
  children: ReactNode;
  /** Wraps onto further lines, for forms. By default the row scrolls across the page gutter. */
  wrap?: boolean;
}

export function PillRow({ wrap, ...props }: PillRowProps) {
  if (wrap) return <View {...props} style={styles.wrapping} />;
  return (
    <ScrollView
      {...props}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrolling}
      contentContainerStyle={styles.scrollingContent}
    />
  );
}

/** A row of pills of which one is selected. */
export function PillSwitcher<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  wrap,
}: SwitcherProps<Value> & Pick<PillRowProps, 'wrap'>) {
  return (
    <PillRow role="radiogroup" aria-label={label} wrap={wrap}>
      {options.map((option) => (
        <Pill
          key={option.value}
          role="radio"
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </PillRow>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  scrolling: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  scrollingContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
