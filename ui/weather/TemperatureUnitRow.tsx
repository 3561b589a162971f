import { useTranslation } from 'react-i18next';

import { TEMPERATURE_UNITS, temperatureUnitValue } from '../../core/weather/temperature';
import { useStoredValueUpdater } from '../../state/storedValue';
import { useTemperatureUnit } from '../../state/weather';
import { ChoiceRow } from '../settings/ChoiceRow';

export function TemperatureUnitRow() {
  const { t } = useTranslation('weather');
  const updateUnit = useStoredValueUpdater(temperatureUnitValue);
  return (
    <ChoiceRow
      icon="thermometerSimple"
      label={t('unit.title')}
      options={TEMPERATURE_UNITS.map((value) => ({ value, label: t(`unit.${value}`) }))}
      value={useTemperatureUnit()}
      onChange={(unit) => updateUnit(() => unit)}
    />
  );
}
