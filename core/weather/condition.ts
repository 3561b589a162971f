// WMO weather interpretation codes, as documented by Open-Meteo.
const CONDITIONS = [
  { name: 'clear', codes: [0] },
  { name: 'mainlyClear', codes: [1] },
  { name: 'partlyCloudy', codes: [2] },
  { name: 'overcast', codes: [3] },
  { name: 'fog', codes: [45, 48] },
  { name: 'drizzle', codes: [51, 53, 55, 56, 57] },
  { name: 'rain', codes: [61, 63, 66, 80, 81] },
  { name: 'heavyRain', codes: [65, 67, 82] },
  { name: 'snow', codes: [71, 73, 75, 77, 85, 86] },
  { name: 'thunderstorm', codes: [95, 97] },
  { name: 'hail', codes: [96, 99] },
] as const;

export type Condition = (typeof CONDITIONS)[number]['name'];

/** Returns null for a missing or unknown `weatherCode`. */
export function getCondition(weatherCode: number | null): Condition | null {
  return CONDITIONS.find(({ codes }) => codes.some((code) => code === weatherCode))?.name ?? null;
}
