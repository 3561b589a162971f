import { openBrowserAsync } from 'expo-web-browser';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { size } from '../../theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const PROVIDER_URL = 'https://open-meteo.com/';

/** The attribution that Open-Meteo's CC BY 4.0 licence requires wherever its data is shown. */
export function WeatherCredit() {
  const { t } = useTranslation('weather');
  return (
    <Touchable
      role="link"
      aria-label={`${t('credit')}, ${t('airQualityCredit')}`}
      onPress={() => void openBrowserAsync(PROVIDER_URL)}
      style={styles.credit}
    >
      <Text variant="caption" align="center" color="accent" weight="semibold">
        {t('credit')}
      </Text>
      <Text variant="caption" align="center">
        {t('airQualityCredit')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  credit: { alignSelf: 'center', justifyContent: 'center', minHeight: size.touchTarget },
});
