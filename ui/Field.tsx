import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  /** A translated message, shown in place of the hint. */
  error?: string;
  /** Shown at the right of the label. */
  accessory?: ReactNode;
  children: ReactNode;
}

/** The label, hint and error around any form control. */
export function Field({ label, hint, error, accessory, children }: FieldProps) {
  return (
    <View style={styles.field}>
      <View style={styles.header}>
        <Text variant="control" style={styles.label}>
          {label}
        </Text>
        {accessory}
      </View>
      {children}
      {error ? (
        <Text role="alert" variant="caption" color="danger" weight="semibold">
          {error}
        </Text>
      ) : (
        hint && <Text variant="caption">{hint}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
