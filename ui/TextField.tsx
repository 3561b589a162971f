import { useField } from 'formik';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { countCodePoints } from '../core/validation';
import { detectScript, getFontStyle, radius, useAppTheme } from '../theme';
import { Field, type FieldProps } from './Field';
import { Text } from './Text';

interface TextFieldProps
  extends
    Pick<FieldProps, 'label' | 'hint' | 'error'>,
    Omit<TextInputProps, 'label' | 'error' | 'mode' | 'theme'> {
  value: string;
  /** Shows a counter of code points. Longer input is kept, so that validation can explain it. */
  characterLimit?: number;
}

/** Omits the line height, which would push single-line input off centre on iOS. */
export function getInputFont(text: string) {
  const { fontFamily } = getFontStyle('body', detectScript(text));
  return { fontFamily, fontSize: 16 };
}

function CharacterCounter({ text, limit }: { text: string; limit: number }) {
  const { t } = useTranslation();
  const length = countCodePoints(text);
  return (
    <Text
      variant="caption"
      color={length > limit ? 'danger' : 'muted'}
      aria-label={t('characterCount', { length, limit })}
    >
      {`${length}/${limit}`}
    </Text>
  );
}

export function TextField({ label, hint, error, characterLimit, ...props }: TextFieldProps) {
  const { palette } = useAppTheme();
  const counter = characterLimit && <CharacterCounter text={props.value} limit={characterLimit} />;
  return (
    <Field label={label} hint={hint} error={error} accessory={counter}>
      <TextInput
        mode="outlined"
        aria-label={label}
        error={Boolean(error)}
        placeholderTextColor={palette.muted}
        outlineStyle={styles.outline}
        contentStyle={[
          getInputFont(props.value || (props.placeholder ?? '')),
          props.multiline && styles.multiline,
        ]}
        {...props}
        style={[{ backgroundColor: palette.card }, !props.multiline && styles.singleLine]}
      />
    </Field>
  );
}

interface FormTextFieldProps extends Omit<TextFieldProps, 'value' | 'error'> {
  name: string;
}

/** A TextField bound to a string in the enclosing Formik form, whose errors are translated text. */
export function FormTextField({ name, ...props }: FormTextFieldProps) {
  const [field, meta, helpers] = useField<string>(name);
  return (
    <TextField
      {...props}
      value={field.value}
      error={meta.touched ? meta.error : undefined}
      onChangeText={(text) => void helpers.setValue(text)}
      onBlur={() => void helpers.setTouched(true)}
    />
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radius.field },
  singleLine: { height: 52 },
  multiline: {
    minHeight: 112,
    lineHeight: 25,
    paddingTop: 14,
    paddingBottom: 14,
    textAlignVertical: 'top',
  },
});
