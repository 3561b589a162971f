import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getCondition } from '../../core/weather/condition';
import type { WeatherSnapshot } from '../../core/weather/snapshot';
import { MISSING_READING } from '../../core/weather/temperature';
import { useTemperatureFormatter } from '../../state/weather';
import { createThemedStyles, spacing } from '../../theme';
import { Hero } from '../Hero';
import { Icon, type IconName } from '../Icon';
import { PlaceholderBar } from '../Placeholder';
import { Text } from '../Text';
import { WeatherGlyph } from './WeatherGlyph';

interface StatisticProps {
  icon: IconName;
  label: string;
  /** Defaults to `label`. */
  spokenLabel?: string;
  value: number | null;
  unit: string;
}

function Statistic({ icon, label, spokenLabel = label, value, unit }: StatisticProps) {
  const { t } = useTranslation('weather');
  const styles = useStyles();
  const spokenValue = value === null ? t('readingUnavailable') : `${value}${unit}`;
  return (
    <View accessible aria-label={`${spokenLabel}, ${spokenValue}`} style={styles.statistic}>
      <View style={styles.statisticLabel}>
        <Icon name={icon} size={14} color="onHeroMuted" />
        <Text variant="caption" color="onHeroMuted" numberOfLines={1} style={styles.shrink}>
          {label}
        </Text>
      </View>
      <View style={styles.statisticValue}>
        <Text variant="statistic" color="onHero">
          {value ?? MISSING_READING}
        </Text>
        {value !== null && (
          <Text variant="caption" color="onHeroMuted" weight="semibold">
            {unit}
          </Text>
        )}
      </View>
    </View>
  );
}

export function WeatherHero({ snapshot }: { snapshot: WeatherSnapshot }) {
  const { t } = useTranslation('weather');
  const styles = useStyles();
  const formatTemperature = useTemperatureFormatter();
  const condition = getCondition(snapshot.weatherCode);
  const range = { high: formatTemperature(snapshot.highC), low: formatTemperature(snapshot.lowC) };

  return (
    <Hero testID="weather-hero">
      <View style={styles.summary}>
        <View style={styles.shrink}>
          <Text variant="reading" color="onHero">
            {formatTemperature(snapshot.tempC)}
          </Text>
          <View style={styles.conditions}>
            {condition && (
              <Text variant="secondary" color="onHero" weight="semibold">
                {t(`conditions.${condition}`)}
              </Text>
            )}
            <Text variant="secondary" color="onHeroMuted">
              {t('feelsLike', { temperature: formatTemperature(snapshot.feelsC) })}
            </Text>
          </View>
          <Text variant="caption" color="onHeroMuted">
            {t('rangeLong', range)}
          </Text>
        </View>
        <WeatherGlyph snapshot={snapshot} size={96} onHero />
      </View>
      <View style={styles.statistics}>
        <Statistic icon="drop" label={t('humidity')} value={snapshot.humidity} unit="%" />
        <View style={styles.divider} />
        <Statistic
          icon="wind"
          label={t('wind')}
          value={snapshot.windKmh}
          unit={` ${t('windUnit')}`}
        />
        <View style={styles.divider} />
        <Statistic
          icon="umbrella"
          label={t('rain')}
          spokenLabel={t('rainChance')}
          value={snapshot.rainProbability}
          unit="%"
        />
      </View>
    </Hero>
  );
}

export function WeatherHeroPlaceholder() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Hero>
      <View accessible role="progressbar" aria-label={t('loading')} style={styles.placeholder}>
        <PlaceholderBar onHero width={96} height={54} />
        <PlaceholderBar onHero width="62%" />
        <PlaceholderBar onHero width="38%" height={10} />
      </View>
      <View style={styles.statistics}>
        <PlaceholderBar onHero height={44} />
      </View>
    </Hero>
  );
}

const useStyles = createThemedStyles((palette) => ({
  conditions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  summary: { flexDirection: 'row', justifyContent: 'space-between' },
  shrink: { flexShrink: 1 },
  placeholder: { gap: 10 },
  statistics: {
    flexDirection: 'row',
    gap: spacing.md,
    marginTop: spacing.cardGap,
    paddingTop: spacing.cardGap,
    borderTopWidth: 1,
    borderTopColor: palette.heroDivider,
  },
  divider: { width: 1, backgroundColor: palette.heroDivider },
  statistic: { flexGrow: 1, flexShrink: 1 },
  statisticLabel: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  statisticValue: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline' },
}));
