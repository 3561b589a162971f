import { useTranslation } from 'react-i18next';
import { ActivityIndicator, TextInput, View, type TextInputProps } from 'react-native';

import { createThemedStyles, radius, size, spacing, useAppTheme } from '../theme';
import { Icon } from './Icon';
import { getInputFont } from './TextField';
import { Touchable } from './Touchable';

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  /** The accessibility label, and the default placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  loading?: boolean;
}

export function SearchField({ label, loading, placeholder = label, ...props }: SearchFieldProps) {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      {loading ? (
        <ActivityIndicator aria-label={t('loading')} size={20} color={palette.accent} />
      ) : (
        <Icon name="magnifyingGlass" color="muted" />
      )}
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={palette.muted}
        selectionColor={palette.accent}
        autoCorrect={false}
        enterKeyHint="search"
        {...props}
        style={[styles.input, getInputFont(props.value || placeholder)]}
      />
      {props.value !== '' && (
        <Touchable
          aria-label={t('clear')}
          onPress={() => props.onChangeText('')}
          style={styles.clearButton}
        >
          <Icon name="x" size={16} color="muted" weight="bold" />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.fieldBorder,
    backgroundColor: palette.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: 10,
    color: palette.heading,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  clearButton: {
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
