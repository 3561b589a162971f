/** A band covers the integers above the previous band's `max`, up to and including its own. */
export interface Band<Name extends string = string> {
  name: Name;
  max: number;
}

/** Bands in ascending order. The last one is open-ended; its `max` only ends the drawn scale. */
export type Scale<Name extends string = string> = readonly [Band<Name>, ...Band<Name>[]];

export const US_AQI_SCALE = [
  { name: 'good', max: 50 },
  { name: 'moderate', max: 100 },
  { name: 'sensitive', max: 150 },
  { name: 'unhealthy', max: 200 },
  { name: 'veryUnhealthy', max: 300 },
  { name: 'hazardous', max: 500 },
] as const;

export const CPCB_AQI_SCALE = [
  { name: 'good', max: 50 },
  { name: 'satisfactory', max: 100 },
  { name: 'moderatelyPolluted', max: 200 },
  { name: 'poor', max: 300 },
  { name: 'veryPoor', max: 400 },
  { name: 'severe', max: 500 },
] as const;

export const UV_SCALE = [
  { name: 'low', max: 2 },
  { name: 'moderate', max: 5 },
  { name: 'high', max: 7 },
  { name: 'veryHigh', max: 10 },
  { name: 'extreme', max: 14 },
] as const;

export type BandName = (
  typeof US_AQI_SCALE | typeof CPCB_AQI_SCALE | typeof UV_SCALE
)[number]['name'];

export interface BandPosition<Name extends string> {
  name: Name;
  index: number;
  /** How far into the band the value lies, from 0 to 1. */
  fraction: number;
}

/** Finds the band of an integer `value`. */
export function findBand<Name extends string>(
  scale: Scale<Name>,
  value: number,
): BandPosition<Name> {
  const exceededBands = scale.slice(0, -1).filter(({ max }) => value > max);
  const index = exceededBands.length;
  const { name, max } = scale[index] ?? scale[0];
  const previousMax = exceededBands.at(-1)?.max ?? 0;
  return { name, index, fraction: Math.min(1, (value - previousMax) / (max - previousMax)) };
}
