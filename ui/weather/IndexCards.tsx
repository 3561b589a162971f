import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { CPCB_AQI_SCALE, US_AQI_SCALE, UV_SCALE } from '../../core/weather/bands';
import type { WeatherSnapshot } from '../../core/weather/snapshot';
import { spacing } from '../../theme';
import { Card } from '../Card';
import type { IconName } from '../Icon';
import { PlaceholderRows } from '../Placeholder';
import { SectionHeader } from '../SectionHeader';
import { Text } from '../Text';
import { BandReading } from './BandReading';

interface IndexCardProps extends ComponentProps<typeof BandReading> {
  icon: IconName;
  title: string;
  hint: string;
  loading?: boolean;
  style?: StyleProp<ViewStyle>;
  testID: string;
}

function IndexCard({ icon, title, hint, loading, style, testID, ...reading }: IndexCardProps) {
  return (
    <Card testID={testID} style={[styles.card, style]}>
      <SectionHeader icon={icon} title={title} />
      {loading ? <PlaceholderRows /> : <BandReading {...reading} />}
      <Text variant="caption">{hint}</Text>
    </Card>
  );
}

interface IndexCardsProps {
  snapshot: WeatherSnapshot;
  isForecastLoading: boolean;
  isAirQualityLoading: boolean;
}

/** The US AQI and UV tiles, and India's index under them when it can be estimated. */
export function IndexCards({ snapshot, isForecastLoading, isAirQualityLoading }: IndexCardsProps) {
  const { t } = useTranslation('weather');
  return (
    <>
      <View style={styles.tiles}>
        <IndexCard
          testID="weather-aqi"
          icon="leaf"
          title={t('airQuality')}
          hint={t('usScale')}
          scale={US_AQI_SCALE}
          value={snapshot.aqi}
          loading={isAirQualityLoading}
          style={styles.tile}
        />
        <IndexCard
          testID="weather-uv"
          icon="sun"
          title={t('uvIndex')}
          hint={t('uvHint')}
          scale={UV_SCALE}
          value={snapshot.uvIndex}
          loading={isForecastLoading}
          style={styles.tile}
        />
      </View>
      {snapshot.cpcbAqi !== null && (
        <IndexCard
          testID="weather-cpcb"
          icon="buildings"
          title={t('cpcbTitle')}
          hint={t('cpcbHint')}
          scale={CPCB_AQI_SCALE}
          value={snapshot.cpcbAqi}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The tiles stack on a screen too narrow for both.
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.cardGap },
  tile: { flexGrow: 1, flexBasis: 152 },
  card: { gap: 6, paddingVertical: spacing.md },
});
