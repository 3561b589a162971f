import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatClockTime, formatDate, isSameIstDay } from '../../core/time';
import { US_AQI_SCALE } from '../../core/weather/bands';
import { isSnapshotCurrent, type WeatherSnapshot } from '../../core/weather/snapshot';
import { MISSING_READING } from '../../core/weather/temperature';
import { useLanguage } from '../../state/language';
import { useNow } from '../../state/now';
import { useTemperatureFormatter, useWeather } from '../../state/weather';
import { spacing } from '../../theme';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { Icon } from '../Icon';
import { IconTile } from '../IconTile';
import { PlaceholderBar } from '../Placeholder';
import { Text } from '../Text';
import { useBandLabel } from './BandReading';
import { WeatherGlyph } from './WeatherGlyph';

interface SnapshotStripProps {
  snapshot: WeatherSnapshot;
  isAirQualityLoading: boolean;
  hasRefreshFailed: boolean;
}

function SnapshotStrip({ snapshot, isAirQualityLoading, hasRefreshFailed }: SnapshotStripProps) {
  const { t } = useTranslation('weather');
  const router = useRouter();
  const language = useLanguage();
  const now = useNow();
  const formatTemperature = useTemperatureFormatter();
  const band = useBandLabel({ scale: US_AQI_SCALE, value: snapshot.aqi });

  const temperature = formatTemperature(snapshot.tempC);
  const feelsLike = t('feelsLikeShort', { temperature: formatTemperature(snapshot.feelsC) });
  const range = { high: formatTemperature(snapshot.highC), low: formatTemperature(snapshot.lowC) };
  const formatSavedTime = isSameIstDay(snapshot.fetchedAt, now) ? formatClockTime : formatDate;
  const caption =
    hasRefreshFailed || !isSnapshotCurrent(snapshot, now)
      ? t('savedAt', { time: formatSavedTime(snapshot.fetchedAt, language) })
      : t('range', range);
  const aqi = t('aqi', { value: snapshot.aqi ?? MISSING_READING });

  return (
    <Card
      testID="weather-strip"
      aria-label={[t('title'), temperature, feelsLike, caption, aqi, band.label].join(', ')}
      onPress={() => router.push('/weather')}
      style={styles.strip}
    >
      <WeatherGlyph snapshot={snapshot} size={44} />
      <View style={styles.temperatures}>
        <Text variant="readingCompact">{temperature}</Text>
        <View style={styles.details}>
          <Text variant="control">{feelsLike}</Text>
          <Text variant="caption">{caption}</Text>
        </View>
      </View>
      <Divider vertical />
      <View style={styles.airQuality}>
        <Text variant="headline" weight="bold" style={{ color: band.color }}>
          {aqi}
        </Text>
        {isAirQualityLoading ? (
          <PlaceholderBar width={56} height={12} />
        ) : (
          <Text variant="caption" weight="semibold" style={{ color: band.color }}>
            {band.label}
          </Text>
        )}
      </View>
      <Icon name="caretRight" size={14} color="muted" weight="bold" />
    </Card>
  );
}

function LoadingStrip() {
  const { t } = useTranslation();
  return (
    <Card style={styles.strip}>
      <PlaceholderBar width={44} height={44} />
      <View accessible role="progressbar" aria-label={t('loading')} style={styles.placeholder}>
        <PlaceholderBar width="70%" />
        <PlaceholderBar width="40%" height={10} />
      </View>
    </Card>
  );
}

function UnavailableStrip({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation('weather');
  return (
    <Card
      testID="weather-strip"
      aria-label={`${t('unavailable')}, ${t('tapToRetry')}`}
      onPress={onRetry}
      style={styles.strip}
    >
      <IconTile icon="cloudSlash" tone="notice" />
      <View style={styles.details}>
        <Text variant="headline">{t('unavailable')}</Text>
        <Text variant="caption">{t('tapToRetry')}</Text>
      </View>
      <Icon name="arrowsClockwise" color="accent" weight="bold" />
    </Card>
  );
}

/** Home's one-row weather card. */
export function WeatherStrip() {
  const { snapshot, forecastQuery, airQualityQuery, refresh } = useWeather();
  if (forecastQuery.isPending) return <LoadingStrip />;
  if (!snapshot) return <UnavailableStrip onRetry={() => void refresh()} />;
  return (
    <SnapshotStrip
      snapshot={snapshot}
      isAirQualityLoading={airQualityQuery.isPending}
      hasRefreshFailed={forecastQuery.isRefetchError}
    />
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 70,
    paddingHorizontal: spacing.cardGap,
    paddingVertical: spacing.md,
  },
  // On a narrow screen or with large text, the details move under the temperature.
  temperatures: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
  },
  details: { flexGrow: 1, flexShrink: 1, flexBasis: 76 },
  airQuality: { maxWidth: '32%' },
  placeholder: { flex: 1, gap: 10 },
});
