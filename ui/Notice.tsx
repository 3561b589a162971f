import { StyleSheet, View } from 'react-native';

import { radius, size, spacing, useAppTheme, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  testID?: string;
}

// A light tint alone barely separates from the cream page.
const BORDER_ALPHA_HEX = '24';

/** An inline message on a tint. The `danger` tone is announced as an alert. */
export function Notice({ message, tone = 'notice', icon, action, testID }: NoticeProps) {
  const { text, tint } = useAppTheme().palette.tones[tone];
  const isError = tone === 'danger';
  return (
    <View
      testID={testID}
      style={[styles.notice, { backgroundColor: tint, borderColor: `${text}${BORDER_ALPHA_HEX}` }]}
    >
      <Icon
        name={icon ?? (isError ? 'warningCircle' : 'info')}
        size={17}
        tintColor={text}
        weight="bold"
      />
      <Text
        role={isError ? 'alert' : 'status'}
        aria-live="polite"
        variant="caption"
        weight="semibold"
        style={[styles.message, { color: text }]}
      >
        {message}
      </Text>
      {action && (
        <Touchable aria-label={action.label} onPress={action.onPress} style={styles.action}>
          <Text variant="chip" align="right" style={[styles.actionLabel, { color: text }]}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radius.tile,
    borderWidth: 1,
  },
  message: { flex: 1, paddingVertical: 9 },
  action: {
    justifyContent: 'center',
    minWidth: size.touchTarget,
    minHeight: size.touchTarget,
    maxWidth: '36%',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
