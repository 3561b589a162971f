import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DateTimePickerProps } from '../../core/services';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';

const INPUT_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

/** Stands in for the native picker with the browser's own date and time input. */
export function BrowserDateTimePicker(props: DateTimePickerProps) {
  const { mode, title, value, minimumDate, maximumDate, onConfirm, onDismiss } = props;
  const { t } = useTranslation();
  const formatValue = (date: Date) => dayjs(date).format(INPUT_FORMATS[mode]);
  const [text, setText] = useState(formatValue(value));
  const dateText = mode === 'date' ? text : dayjs(value).format(INPUT_FORMATS.date);
  const timeText = mode === 'time' ? text : dayjs(value).format(INPUT_FORMATS.time);

  const doneButton = (
    <Button
      label={t('done')}
      disabled={text === ''}
      onPress={() => onConfirm(new Date(`${dateText}T${timeText}`))}
    />
  );
  return (
    <Sheet visible title={title} onDismiss={onDismiss} footer={doneButton}>
      <input
        type={mode}
        data-testid="date-time-input"
        aria-label={title}
        value={text}
        min={minimumDate && formatValue(minimumDate)}
        max={maximumDate && formatValue(maximumDate)}
        onChange={(event) => setText(event.target.value)}
        style={{ padding: 14, fontSize: 18, borderRadius: 12, borderWidth: 1 }}
      />
    </Sheet>
  );
}
