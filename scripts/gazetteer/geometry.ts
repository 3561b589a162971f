import { findMinimum } from './collections';

export interface Point {
  lat: number;
  lon: number;
}

const KM_PER_DEGREE = 111.195;

/** Equirectangular distance, accurate enough at the scale of a district. */
export function getDistanceKm(from: Point, to: Point): number {
  const longitudeScale = Math.cos((from.lat * Math.PI) / 180);
  return KM_PER_DEGREE * Math.hypot(to.lat - from.lat, (to.lon - from.lon) * longitudeScale);
}

export function isInIndiaBounds({ lat, lon }: Point): boolean {
  return lat >= 6 && lat <= 37.5 && lon >= 68 && lon <= 97.5;
}

export function getMedian(values: number[]): number {
  return [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)] ?? NaN;
}

export function getMedianPoint(points: Point[]): Point {
  return {
    lat: getMedian(points.map((point) => point.lat)),
    lon: getMedian(points.map((point) => point.lon)),
  };
}

/** The member of `points` with the smallest total distance to the others. */
export function findMedoid(points: Point[]): Point | undefined {
  return findMinimum(points, (candidate) =>
    points.reduce((total, point) => total + getDistanceKm(candidate, point), 0),
  );
}

export function formatPoint({ lat, lon }: Point): string {
  return `${lat.toFixed(4)},${lon.toFixed(4)}`;
}

export function parsePoint(text: string): Point {
  const [lat = NaN, lon = NaN] = text.split(',').map(Number);
  if (!isInIndiaBounds({ lat, lon })) throw new Error(`point "${text}" is not "lat,lon" in India`);
  return { lat, lon };
}
