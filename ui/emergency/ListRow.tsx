import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDialler } from '../../state/externalApps';
import { size, spacing } from '../../theme';
import { RoundButton } from '../RoundButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface ListRowProps {
  title: string;
  caption?: string;
  /** Shown under the caption. */
  chip?: ReactNode;
  /** Makes the text a button of its own, beside those in `children`. */
  onPress?: () => void;
  /** The buttons at the right. */
  children: ReactNode;
}

/** Joins short parts so that a line breaks between them, never inside a phone number. */
export function joinCaption(...parts: (string | undefined)[]): string {
  return parts.flatMap((part) => part?.replaceAll(' ', '\u00a0') ?? []).join(' · ');
}

export function ListRow({ title, caption, chip, onPress, children }: ListRowProps) {
  const text = (
    <>
      <Text variant="headline">{title}</Text>
      {caption ? <Text variant="caption">{caption}</Text> : null}
      {chip && <View style={styles.chip}>{chip}</View>}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          aria-label={caption ? `${title}, ${caption}` : title}
          onPress={onPress}
          style={styles.text}
        >
          {text}
        </Touchable>
      ) : (
        <View style={styles.text}>{text}</View>
      )}
      {children}
    </View>
  );
}

export function CallButton({ phone, label }: { phone: string; label: string }) {
  const dial = useDialler();
  return <RoundButton icon="phone" variant="accent" label={label} onPress={() => dial(phone)} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: spacing.lg,
    paddingRight: spacing.lg - 2,
  },
  text: {
    flex: 1,
    justifyContent: 'center',
    gap: 2,
    minHeight: size.touchTarget + spacing.lg,
    paddingVertical: 10,
    paddingRight: spacing.sm,
  },
  chip: { flexDirection: 'row', marginTop: spacing.xs },
});
