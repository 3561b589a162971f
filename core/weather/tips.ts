import type { WeatherSnapshot } from './snapshot';

export type Tip = 'mask' | 'shade' | 'umbrella' | 'hydration' | 'general';

type TipReadings = Pick<WeatherSnapshot, 'aqi' | 'uvIndex' | 'rainProbability' | 'tempC'>;

/** Every matching tip in priority order. The first is the daily tip. */
export function selectTips({ aqi, uvIndex, rainProbability, tempC }: TipReadings): [Tip, ...Tip[]] {
  const matches: Tip[] = [];
  if (aqi !== null && aqi > 150) matches.push('mask');
  if (uvIndex !== null && uvIndex >= 8) matches.push('shade');
  if (rainProbability !== null && rainProbability >= 60) matches.push('umbrella');
  // Compared as displayed, so that a screen which shows 40° also shows the tip.
  if (tempC !== null && Math.round(tempC) >= 40) matches.push('hydration');
  const [dailyTip = 'general', ...furtherTips] = matches;
  return [dailyTip, ...furtherTips];
}
