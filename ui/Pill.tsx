import { selectionAsync } from 'expo-haptics';
import { View } from 'react-native';

import { createThemedStyles, radius, size } from '../theme';
import { GradientFill } from './GradientFill';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PillProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: IconName;
  /** `button` opens a list of choices and shows a caret. */
  role?: 'radio' | 'checkbox' | 'button';
}

/** A filter or choice. The visible pill is 38 high inside a full-size touch target. */
export function Pill({ label, onPress, selected = false, icon, role = 'checkbox' }: PillProps) {
  const styles = useStyles();
  const color = selected ? 'onAccent' : 'heading';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={() => {
        void selectionAsync();
        onPress();
      }}
      style={styles.target}
    >
      <View style={[styles.pill, selected ? styles.selected : styles.idle]}>
        {selected && <GradientFill name="primary" />}
        {icon && (
          <Icon name={icon} size={15} color={color} weight={selected ? 'bold' : 'regular'} />
        )}
        <Text variant="control" color={color} numberOfLines={1}>
          {label}
        </Text>
        {role === 'button' && <Icon name="caretDown" size={13} color={color} weight="bold" />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  target: { minHeight: size.touchTarget, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 7,
    minHeight: 38,
    minWidth: size.touchTarget,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  idle: {
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.control,
  },
  selected: { paddingHorizontal: 15, backgroundColor: palette.accent },
}));
