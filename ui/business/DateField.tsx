import dayjs from 'dayjs';
import { useField } from 'formik';
import { useState } from 'react';

import { formatLongDate, getIstDate, parseIstDate } from '../../core/time';
import { useLanguage } from '../../state/language';
import { useNow } from '../../state/now';
import { useServices } from '../../state/services';
import { SelectField } from '../SelectField';

/** The picker works in the phone's zone, so an IST date is passed as the same calendar date there. */
const toPickerDate = (date: string) => dayjs(date).toDate();

/** Bound to a YYYY-MM-DD date in the enclosing Formik form. Its error shows at once, since the other date can cause it. */
export function DateField({ name, label }: { name: string; label: string }) {
  const { DateTimePicker } = useServices();
  const language = useLanguage();
  const today = getIstDate(useNow());
  const [{ value }, meta, helpers] = useField<string>(name);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        label={label}
        text={formatLongDate(parseIstDate(value), language)}
        icon="calendarBlank"
        error={meta.error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          mode="date"
          title={label}
          value={toPickerDate(value < today ? today : value)}
          minimumDate={toPickerDate(today)}
          onConfirm={(date) => {
            setIsOpen(false);
            void helpers.setValue(dayjs(date).format('YYYY-MM-DD'));
          }}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
