import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { formatHour } from '../../core/time';
import { buildCurvePaths, type CurvePoint } from '../../core/weather/curve';
import type { HourlyPoint } from '../../core/weather/snapshot';
import { useLanguage } from '../../state/language';
import { useTemperatureFormatter } from '../../state/weather';
import { createThemedStyles, radius, spacing, useAppTheme } from '../../theme';
import { Card } from '../Card';
import { SectionHeader } from '../SectionHeader';
import { Text } from '../Text';

const CELL_WIDTH = 54;
const CELL_HEIGHT = 108;
const WARMEST_Y = 54;
const COLDEST_Y = 94;
/** A smaller range is not stretched to the full height, so a flat day looks flat. */
const MIN_RANGE_C = 6;

function plotTemperatures(hours: HourlyPoint[]): (CurvePoint | null)[] {
  const temperatures = hours.map(({ tempC }) => tempC).filter((tempC) => tempC !== null);
  const minTempC = Math.min(...temperatures);
  const rangeC = Math.max(MIN_RANGE_C, Math.max(...temperatures) - minTempC);
  return hours.map(({ tempC }, index) => {
    if (tempC === null) return null;
    const y = COLDEST_Y - ((tempC - minTempC) / rangeC) * (COLDEST_Y - WARMEST_Y);
    return { x: (index + 0.5) * CELL_WIDTH, y };
  });
}

function TemperatureCurve({ points }: { points: (CurvePoint | null)[] }) {
  const { chartLine, card } = useAppTheme().palette;
  const { line, area } = buildCurvePaths(points, CELL_HEIGHT);
  return (
    <Svg width={points.length * CELL_WIDTH} height={CELL_HEIGHT}>
      <Defs>
        <LinearGradient id="temperatureFill" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={chartLine} stopOpacity={0.28} />
          <Stop offset="1" stopColor={chartLine} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={area} fill="url(#temperatureFill)" />
      <Path d={line} fill="none" stroke={chartLine} strokeWidth={2.5} strokeLinecap="round" />
      {points.map(
        (point, index) =>
          point && (
            <Circle
              key={point.x}
              cx={point.x}
              cy={point.y}
              r={index === 0 ? 4.5 : 2.5}
              fill={index === 0 ? chartLine : card}
              stroke={chartLine}
              strokeWidth={1.5}
            />
          ),
      )}
    </Svg>
  );
}

/** `hours` starts at the hour that contains `now`. */
export function HourlyCard({ hours, now }: { hours: HourlyPoint[]; now: number }) {
  const { t } = useTranslation('weather');
  const language = useLanguage();
  const styles = useStyles();
  const formatTemperature = useTemperatureFormatter();
  const points = plotTemperatures(hours);

  return (
    <Card padded={false} testID="weather-hours">
      <SectionHeader icon="clock" title={t('nextHours')} style={styles.header} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.strip}
      >
        <View role="list" style={styles.cells}>
          {hours.map(({ time, tempC }, index) => {
            const isNow = time <= now;
            const bottom = CELL_HEIGHT - (points[index]?.y ?? COLDEST_Y) + 5;
            return (
              <View
                key={time}
                accessible
                role="listitem"
                style={[styles.cell, isNow && styles.currentCell]}
              >
                <Text
                  variant="tab"
                  color={isNow ? 'accent' : 'muted'}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                >
                  {isNow ? t('now') : formatHour(time, language)}
                </Text>
                <Text
                  variant="headline"
                  weight="bold"
                  maxFontSizeMultiplier={1.15}
                  style={[styles.temperature, { bottom }]}
                >
                  {formatTemperature(tempC)}
                </Text>
              </View>
            );
          })}
          <View aria-hidden style={styles.curve}>
            <TemperatureCurve points={points} />
          </View>
        </View>
      </ScrollView>
    </Card>
  );
}

const useStyles = createThemedStyles((palette) => ({
  header: { marginHorizontal: spacing.lg, marginTop: spacing.md },
  strip: { paddingHorizontal: spacing.sm, paddingTop: spacing.sm, paddingBottom: 10 },
  cells: { flexDirection: 'row' },
  cell: { alignItems: 'center', width: CELL_WIDTH, height: CELL_HEIGHT, paddingTop: 6 },
  currentCell: { borderRadius: radius.image, backgroundColor: palette.tones.accent.tint },
  temperature: { position: 'absolute' },
  curve: { position: 'absolute', pointerEvents: 'none' },
}));
