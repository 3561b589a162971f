import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { getCondition, type Condition } from '../../core/weather/condition';
import type { WeatherSnapshot } from '../../core/weather/snapshot';
import { useAppTheme } from '../../theme';

// All shapes are drawn in a 64 × 64 view box.
const SUN_RAYS =
  'M32 6v5M32 53v5M6 32h5M53 32h5M13.6 13.6l3.6 3.6M46.8 46.8l3.6 3.6M13.6 50.4l3.6-3.6M46.8 17.2l3.6-3.6';
const MOON = 'M27 11a21.5 21.5 0 1 0 26 26A19 19 0 0 1 27 11z';
const CLOUD = 'M18 48a12 12 0 0 1-1.3-23.9A17 17 0 0 1 49.5 27.1 10.5 10.5 0 0 1 48 48z';
const BOLT = 'M33 35l-9 15h7l-2 12 12-17h-7l4-10z';

const PRECIPITATION: Partial<Record<Condition, string>> = {
  fog: 'M12 49h34M20 57h32',
  drizzle: 'M22 49l-1 3M33 53l-1 3M44 49l-1 3',
  rain: 'M22 48l-3 8M34 48l-3 8M46 48l-3 8',
  heavyRain: 'M18 47l-5 13M28 47l-5 13M38 47l-5 13M48 47l-5 13',
  snow: 'M19 49h.1M32 49h.1M45 49h.1M25.5 57h.1M38.5 57h.1',
  thunderstorm: 'M17 48l-3 8M49 48l-3 8',
  hail: 'M17 49h.1M14 57h.1M49 49h.1M46 57h.1',
};

function Stroke({ path, color }: { path: string; color: string }) {
  return <Path d={path} stroke={color} strokeWidth={4} strokeLinecap="round" fill="none" />;
}

function SunOrMoon({ isDay, color }: { isDay: boolean; color: string }) {
  if (!isDay) return <Path d={MOON} fill={color} />;
  return (
    <>
      <Circle cx={32} cy={32} r={14} fill={color} />
      <Stroke path={SUN_RAYS} color={color} />
    </>
  );
}

interface WeatherGlyphProps {
  snapshot: Pick<WeatherSnapshot, 'weatherCode' | 'isDay'>;
  size: number;
  onHero?: boolean;
}

/** A drawing of the current condition; nothing when the condition is unknown. */
export function WeatherGlyph({ snapshot, size, onHero }: WeatherGlyphProps) {
  const { sky } = useAppTheme().palette;
  const condition = getCondition(snapshot.weatherCode);
  if (!condition) return null;

  const cloudColor = onHero ? sky.cloudOnHero : sky.cloud;
  const sunOrMoon = <SunOrMoon isDay={snapshot.isDay} color={sky.sun} />;
  const cloud = <Path d={CLOUD} fill={cloudColor} />;
  const precipitation = PRECIPITATION[condition];

  const dryDrawings: Partial<Record<Condition, ReactNode>> = {
    clear: sunOrMoon,
    mainlyClear: (
      <>
        <G transform="translate(-1 -1) scale(0.92)">{sunOrMoon}</G>
        <G transform="translate(26 30) scale(0.6)">{cloud}</G>
      </>
    ),
    partlyCloudy: (
      <>
        <G transform="translate(-2 0) scale(0.74)">{sunOrMoon}</G>
        <G transform="translate(9 12) scale(0.92)">{cloud}</G>
      </>
    ),
    overcast: (
      <>
        <G transform="translate(19 2) scale(0.74)" opacity={0.5}>
          {cloud}
        </G>
        <G transform="translate(-3 7)">{cloud}</G>
      </>
    ),
  };

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        {precipitation ? (
          <>
            <G transform="translate(0 -7)">{cloud}</G>
            <Stroke path={precipitation} color={condition === 'fog' ? cloudColor : sky.rain} />
            {(condition === 'thunderstorm' || condition === 'hail') && (
              <Path d={BOLT} fill={sky.sun} />
            )}
          </>
        ) : (
          dryDrawings[condition]
        )}
      </Svg>
    </View>
  );
}
