import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { formatClockTime } from '../../core/time';
import { useLanguage } from '../../state/language';
import { spacing, useAppTheme } from '../../theme';
import { Card } from '../Card';
import { Text } from '../Text';

const ARC = { startX: 10, width: 140, baselineY: 52, height: 42 };

/** The point of the parabolic arc at `progress`, from 0 at sunrise to 1 at sunset. */
function getArcPoint(progress: number) {
  const y = ARC.baselineY - 4 * ARC.height * progress * (1 - progress);
  return { x: ARC.startX + ARC.width * progress, y };
}

/** The arc from sunrise up to `progress`, as a quadratic Bézier curve. */
function buildArcPath(progress: number): string {
  const controlX = ARC.startX + (ARC.width * progress) / 2;
  const controlY = ARC.baselineY - 2 * ARC.height * progress;
  const end = getArcPoint(progress);
  return `M${ARC.startX} ${ARC.baselineY}Q${controlX} ${controlY} ${end.x} ${end.y}`;
}

function SunArc({ progress }: { progress: number }) {
  const { chartLine, divider, fieldBorder } = useAppTheme().palette;
  const sun = getArcPoint(progress);
  return (
    <Svg width="100%" height={62} viewBox="0 0 160 62">
      <Line x1={0} x2={160} y1={ARC.baselineY} y2={ARC.baselineY} stroke={divider} />
      <Path
        d={buildArcPath(1)}
        fill="none"
        stroke={fieldBorder}
        strokeWidth={1.2}
        strokeDasharray="3 4"
      />
      {progress >= 0 && progress <= 1 && (
        <>
          <Path
            d={buildArcPath(progress)}
            fill="none"
            stroke={chartLine}
            strokeWidth={2.5}
            strokeLinecap="round"
          />
          <Circle cx={sun.x} cy={sun.y} r={10} fill={chartLine} opacity={0.2} />
          <Circle cx={sun.x} cy={sun.y} r={6} fill={chartLine} />
        </>
      )}
    </Svg>
  );
}

function SunTime({ label, time, align }: { label: string; time: number; align?: 'right' }) {
  const language = useLanguage();
  // The digits are set large, and the day period (am, सुबह) small on its own side of them.
  const [prefix, digits, suffix] = formatClockTime(time, language).split(/(\d+:\d+)/);
  return (
    <View accessible>
      <Text variant="caption" align={align}>
        {label}
      </Text>
      <View style={styles.time}>
        <Text variant="caption" weight="semibold">
          {prefix}
        </Text>
        <Text variant="statistic">{digits}</Text>
        <Text variant="caption" weight="semibold">
          {suffix}
        </Text>
      </View>
    </View>
  );
}

export function SunCard({
  sunrise,
  sunset,
  now,
}: {
  sunrise: number;
  sunset: number;
  now: number;
}) {
  const { t } = useTranslation('weather');
  return (
    <Card testID="weather-sun" style={styles.card}>
      <SunTime label={t('sunrise')} time={sunrise} />
      <View aria-hidden style={styles.arc}>
        <SunArc progress={(now - sunrise) / (sunset - sunrise)} />
      </View>
      <SunTime label={t('sunset')} time={sunset} align="right" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  arc: { flex: 1 },
  time: { flexDirection: 'row', alignItems: 'baseline' },
});
