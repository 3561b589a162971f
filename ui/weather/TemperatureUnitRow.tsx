import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TEMPERATURE_UNITS, temperatureUnitValue } from '../../core/weather/temperature';
import { useStoredValueUpdater } from '../../state/storedValue';
import { useTemperatureUnit } from '../../state/weather';
import { Row } from '../Row';
import { SegmentedControl } from '../SegmentedControl';

export function TemperatureUnitRow() {
  const { t } = useTranslation('weather');
  const unit = useTemperatureUnit();
  const updateUnit = useStoredValueUpdater(temperatureUnitValue);
  return (
    <Row
      icon="thermometerSimple"
      label={t('unit.title')}
      trailing={
        <SegmentedControl
          label={t('unit.title')}
          options={TEMPERATURE_UNITS.map((value) => ({ value, label: t(`unit.${value}`) }))}
          value={unit}
          onChange={(value) => updateUnit(() => value)}
          style={styles.control}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ control: { width: 108, marginVertical: -4 } });
