import { CPCB_AQI_SCALE } from './bands';

export const POLLUTANTS = [
  'pm2_5',
  'pm10',
  'nitrogen_dioxide',
  'sulphur_dioxide',
  'ozone',
  'carbon_monoxide',
] as const;

export type Pollutant = (typeof POLLUTANTS)[number];

interface Standard {
  averagingHours: number;
  /** The precision of the breakpoint table in µg/m³; a band starts one step above the previous. */
  step: number;
  /** The inclusive upper bound of each band in µg/m³. */
  upperBounds: readonly number[];
}

// Breakpoints of the National Air Quality Index (Central Pollution Control Board, 2014). CPCB gives
// "Severe" no upper bound; here it is as wide as the band before it.
const STANDARDS: Record<Pollutant, Standard> = {
  pm2_5: { averagingHours: 24, step: 1, upperBounds: [30, 60, 90, 120, 250, 380] },
  pm10: { averagingHours: 24, step: 1, upperBounds: [50, 100, 250, 350, 430, 510] },
  nitrogen_dioxide: { averagingHours: 24, step: 1, upperBounds: [40, 80, 180, 280, 400, 520] },
  sulphur_dioxide: { averagingHours: 24, step: 1, upperBounds: [40, 80, 380, 800, 1600, 2400] },
  ozone: { averagingHours: 8, step: 1, upperBounds: [50, 100, 168, 208, 748, 1288] },
  carbon_monoxide: {
    averagingHours: 8,
    step: 100,
    upperBounds: [1000, 2000, 10_000, 17_000, 34_000, 51_000],
  },
};

const MAX_INDEX = 500;
const MIN_HOUR_COUNT = 16;
const MIN_POLLUTANT_COUNT = 3;

/** Interpolates the sub-index of a mean `concentration` in µg/m³. */
export function getSubIndex(pollutant: Pollutant, concentration: number): number {
  const { step, upperBounds } = STANDARDS[pollutant];
  const rounded = Math.round(concentration / step) * step;
  let minConcentration = 0;
  let minIndex = 0;
  for (const [bandIndex, maxConcentration] of upperBounds.entries()) {
    const maxIndex = CPCB_AQI_SCALE[bandIndex]?.max ?? MAX_INDEX;
    if (rounded <= maxConcentration) {
      const fraction = (rounded - minConcentration) / (maxConcentration - minConcentration);
      return Math.round(minIndex + fraction * (maxIndex - minIndex));
    }
    minConcentration = maxConcentration + step;
    minIndex = maxIndex + 1;
  }
  return MAX_INDEX;
}

function getMeanConcentration(pollutant: Pollutant, hourlyValues: (number | null)[]) {
  if (hourlyValues.filter((value) => value !== null).length < MIN_HOUR_COUNT) return null;
  const values = hourlyValues
    .slice(-STANDARDS[pollutant].averagingHours)
    .filter((value) => value !== null);
  return values.length > 0 ? values.reduce((sum, value) => sum + value) / values.length : null;
}

/**
 * Returns the highest sub-index, or null without three pollutants of which one is particulate.
 * `getLastDay` returns the last 24 hourly concentrations in µg/m³, oldest first.
 */
export function estimateCpcbAqi(
  getLastDay: (pollutant: Pollutant) => (number | null)[],
): number | null {
  const subIndices = new Map<Pollutant, number>();
  for (const pollutant of POLLUTANTS) {
    const mean = getMeanConcentration(pollutant, getLastDay(pollutant));
    if (mean !== null) subIndices.set(pollutant, getSubIndex(pollutant, mean));
  }
  const hasParticulate = subIndices.has('pm2_5') || subIndices.has('pm10');
  if (!hasParticulate || subIndices.size < MIN_POLLUTANT_COUNT) return null;
  return Math.max(...subIndices.values());
}
