export interface Point {
  lat: number;
  lon: number;
}

const EARTH_RADIUS_KM = 6371.0088;

const toRadians = (degrees: number) => (degrees * Math.PI) / 180;

/** The haversine distance between two points. */
export function getDistanceKm(from: Point, to: Point): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Rounds to 2 decimals (up to 0.8 km). A resident's point leaves the phone only through this. */
export function roundPoint({ lat, lon }: Point): Point {
  return { lat: Number(lat.toFixed(2)), lon: Number(lon.toFixed(2)) };
}
