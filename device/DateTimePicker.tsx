import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import type { DateTimePickerProps } from '../core/services';
import { useAppTheme } from '../theme';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';

/** Android's picker is a system dialog. It opens once, so a new render cannot reset it. */
function AndroidPicker({ onConfirm, title: _title, ...props }: DateTimePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({ ...props, onValueChange: (_, value) => onConfirm(value) }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(props.mode);
  }, [props.mode]);
  return null;
}

/** iOS's picker is an inline view, so it needs a sheet and a button around it. */
function IosPicker({ title, value, onConfirm, onDismiss, ...props }: DateTimePickerProps) {
  const { t, i18n } = useTranslation();
  const { dark, palette } = useAppTheme();
  const [draftValue, setDraftValue] = useState(value);
  const doneButton = <Button label={t('done')} onPress={() => onConfirm(draftValue)} />;
  return (
    <Sheet visible title={title} onDismiss={onDismiss} footer={doneButton}>
      <DateTimePicker
        {...props}
        value={draftValue}
        display={props.mode === 'date' ? 'inline' : 'spinner'}
        locale={`${i18n.language}-IN`}
        themeVariant={dark ? 'dark' : 'light'}
        accentColor={palette.accent}
        onValueChange={(_, nextValue) => setDraftValue(nextValue)}
      />
    </Sheet>
  );
}

export const NativeDateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;
