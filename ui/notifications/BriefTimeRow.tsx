import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getBriefInstant,
  getLocalTimeOfDay,
  parseBriefTime,
  toBriefTime,
} from '../../core/notifications/preferences';
import { formatClockTime } from '../../core/time';
import { useLanguage } from '../../state/language';
import { useNow } from '../../state/now';
import { useServices } from '../../state/services';
import { Row } from '../Row';

interface BriefTimeRowProps {
  /** HH:mm in IST. */
  briefTime: string;
  onChange: (briefTime: string) => void;
}

export function BriefTimeRow({ briefTime, onChange }: BriefTimeRowProps) {
  const { t } = useTranslation('notifications');
  const { DateTimePicker } = useServices();
  const language = useLanguage();
  const now = useNow();
  const [isPicking, setIsPicking] = useState(false);

  const instant = getBriefInstant(briefTime, now);
  const isPhoneInIst = toBriefTime(getLocalTimeOfDay(instant)) === briefTime;
  // The picker works in the phone's zone, so it is given the IST digits as a local time.
  const { hour, minute } = parseBriefTime(briefTime);
  const pickerValue = new Date(new Date(now).setHours(hour, minute, 0, 0));

  return (
    <>
      <Row
        icon="clock"
        label={t('briefTime')}
        hint={isPhoneInIst ? undefined : t('indiaTime')}
        value={formatClockTime(instant, language)}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <DateTimePicker
          mode="time"
          title={t('briefTime')}
          value={pickerValue}
          onDismiss={() => setIsPicking(false)}
          onConfirm={(date) => {
            setIsPicking(false);
            onChange(toBriefTime(getLocalTimeOfDay(date)));
          }}
        />
      )}
    </>
  );
}
