import { Keyboard } from 'react-native';

import { createThemedStyles, radius, spacing } from '../theme';
import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectFieldProps extends Pick<FieldProps, 'label' | 'hint' | 'error'> {
  /** The chosen value, or a prompt while `isEmpty`. */
  text: string;
  isEmpty?: boolean;
  icon?: IconName;
  onPress: () => void;
}

/** Looks like a text field and opens a picker. */
export function SelectField({ text, isEmpty, icon, onPress, ...field }: SelectFieldProps) {
  const styles = useStyles();
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}, ${text}`}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[styles.box, Boolean(field.error) && styles.invalid]}
      >
        {icon && <Icon name={icon} color="accent" />}
        <Text color={isEmpty ? 'muted' : 'heading'} style={styles.text}>
          {text}
        </Text>
        <Icon name="caretDown" size={15} color="muted" weight="bold" />
      </Touchable>
    </Field>
  );
}

const useStyles = createThemedStyles((palette) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.field,
    borderColor: palette.fieldBorder,
  },
  invalid: { borderWidth: 2, borderColor: palette.danger, paddingHorizontal: spacing.lg - 1 },
  text: { flex: 1 },
}));
