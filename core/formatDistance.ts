import type { Language } from './language';

const kilometreUnits: Record<Language, string> = { en: 'km', hi: 'किमी' };

/** "0.6 km" below 10 km and "12 km" from there on; never less than "0.1 km". */
export function formatDistance(distanceKm: number, language: Language): string {
  const roundedKm = Math.max(0.1, Math.round(distanceKm * 10) / 10);
  return `${roundedKm.toFixed(roundedKm < 10 ? 1 : 0)} ${kilometreUnits[language]}`;
}
