import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import {
  createThemedStyles,
  radius,
  size,
  spacing,
  useAppTheme,
  type ForegroundColor,
} from '../theme';
import { GradientFill } from './GradientFill';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'outlined' | 'text' | 'danger';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Muted text after the label, such as a remaining count. */
  detail?: string;
  /** 48 high instead of 56, for buttons inside cards. */
  compact?: boolean;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
  /** Defaults to `label`. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

const labelColors: Record<ButtonVariant, ForegroundColor> = {
  primary: 'onAccent',
  outlined: 'accent',
  text: 'accent',
  danger: 'onAccent',
};

export function Button({
  label,
  variant = 'primary',
  icon,
  detail,
  compact,
  loading,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const styles = useStyles();
  const { palette } = useAppTheme();
  const color = labelColors[variant];
  return (
    <Touchable
      aria-label={detail ? `${label}, ${detail}` : label}
      aria-busy={loading}
      disabled={disabled || loading}
      {...props}
      style={[styles.button, styles[variant], compact && styles.compact, style]}
    >
      {variant === 'primary' && <GradientFill name="primary" />}
      {loading && <ActivityIndicator aria-hidden size={20} color={palette[color]} />}
      {!loading && icon && (
        <Icon name={icon} size={compact ? 17 : 19} color={color} weight="bold" />
      )}
      <Text
        variant={compact ? 'control' : 'headline'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
        {detail && <Text variant="caption">{`  ·  ${detail}`}</Text>}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 56,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  primary: { backgroundColor: palette.accent },
  outlined: { borderWidth: 1, borderColor: palette.buttonBorder },
  text: { minHeight: size.touchTarget },
  danger: { backgroundColor: palette.danger },
  compact: { minHeight: size.touchTarget, paddingHorizontal: spacing.lg },
  label: { flexShrink: 1 },
}));
