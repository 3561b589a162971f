import { findMinimum, groupBy } from './collections';
import {
  findMedoid,
  formatPoint,
  getDistanceKm,
  getMedian,
  getMedianPoint,
  isInIndiaBounds,
  type Point,
} from './geometry';
import { getNameKey } from './names';
import type { PostalPoint, PostOffice } from './sources';

export interface LocatedOffice extends PostOffice {
  /** False when `point` is only the centre of the office's PIN or district. */
  isPrecise: boolean;
}

interface District {
  centre: Point;
  radiusKm: number;
}

const MIN_DISTRICT_RADIUS_KM = 40;
const MAX_DISTRICT_SPAN_KM = 200;
const URBAN_PIN_RADIUS_KM = 5;
const RURAL_PIN_RADIUS_KM = 20;
const AGREEMENT_RADIUS_KM = 2;
const MIN_POINTS_TO_REJECT_OUTLIER = 3;
const MAX_SHARES_OF_POINT = 2;

export function getDistrictKey({ state, district }: PostOffice): string {
  return `${state}/${district}`;
}

/** The first three digits of a PIN name its sorting district. */
function getSortingDistrictKey({ pin }: PostOffice): string {
  return pin.slice(0, 3);
}

/** Replaces each office's published point with the best one that the two sources support. */
export function locateOffices(
  rawOffices: PostOffice[],
  postalPoints: PostalPoint[],
): LocatedOffice[] {
  const offices = rawOffices.map(fixTransposedPoint);
  const defaultPoints = findDefaultPoints(offices);
  const referencesByPin = groupBy(removeSharedPoints(postalPoints), (row) => row.pin);
  // Either grouping has mislabelled offices, so a point needs to fit only one of the two.
  const districtFinders = [getSortingDistrictKey, getDistrictKey].map((getKey) =>
    createDistrictFinder(offices, referencesByPin, getKey),
  );

  return [...groupBy(offices, (office) => office.pin)].flatMap(([pin, pinOffices]) => {
    const districts = [
      ...new Set(
        districtFinders.flatMap((findDistrict) =>
          pinOffices.flatMap((office) => findDistrict(office) ?? []),
        ),
      ),
    ];
    const isInDistrict = ({ point }: { point: Point }) =>
      districts.some(({ centre, radiusKm }) => getDistanceKm(point, centre) <= radiusKm);
    const isPlausible = (office: PostOffice) =>
      isInDistrict(office) && !isRounded(office.point) && !defaultPoints.has(office);
    const references = (referencesByPin.get(pin) ?? []).filter(isInDistrict);
    const pinPoints = [...pinOffices.filter(isPlausible), ...references].map((row) => row.point);
    const pinCentre = findMedoid(pinPoints);

    return pinOffices.flatMap((office) => {
      const ownPoint = isPlausible(office) ? office.point : undefined;
      const precisePoint =
        pinCentre && selectPoint(office, ownPoint, references, pinPoints, pinCentre);
      const point =
        precisePoint ??
        pinCentre ??
        (isInDistrict(office) ? office.point : districts.at(-1)?.centre);
      return point ? { ...office, point, isPrecise: precisePoint !== undefined } : [];
    });
  });
}

function createDistrictFinder(
  offices: PostOffice[],
  referencesByPin: Map<string, PostalPoint[]>,
  getKey: (office: PostOffice) => string,
): (office: PostOffice) => District | undefined {
  const districts = new Map<string, District>();
  for (const [key, members] of groupBy(offices, getKey)) {
    const pins = [...new Set(members.map((office) => office.pin))];
    const references = pins.flatMap((pin) => referencesByPin.get(pin) ?? []);
    const district = measureDistrict([...members, ...references]);
    if (isInIndiaBounds(district.centre)) districts.set(key, district);
  }
  return (office) => districts.get(getKey(office));
}

/** The office's own point if its PIN or GeoNames confirms it, else the GeoNames point. */
function selectPoint(
  office: PostOffice,
  ownPoint: Point | undefined,
  references: PostalPoint[],
  pinPoints: Point[],
  pinCentre: Point,
): Point | undefined {
  const isUrban = !office.isBranch && office.pin[3] === '0';
  const radiusKm = isUrban ? URBAN_PIN_RADIUS_KM : RURAL_PIN_RADIUS_KM;
  const isInPin = (point: Point) => getDistanceKm(point, pinCentre) <= radiusKm;
  const nameKey = getNameKey(office.name);
  const reference = references.find((row) => getNameKey(row.name) === nameKey)?.point;

  if (ownPoint) {
    const isConfirmed = reference && getDistanceKm(ownPoint, reference) <= AGREEMENT_RADIUS_KM;
    const isUncontested = pinPoints.length < MIN_POINTS_TO_REJECT_OUTLIER;
    if (isInPin(ownPoint) || isConfirmed || isUncontested) return ownPoint;
  }
  return reference && isInPin(reference) ? reference : undefined;
}

function fixTransposedPoint(office: PostOffice): PostOffice {
  const transposed = { lat: office.point.lon, lon: office.point.lat };
  return isInIndiaBounds(transposed) ? { ...office, point: transposed } : office;
}

function isRounded({ lat, lon }: Point): boolean {
  return Number(lat.toFixed(1)) === lat && Number(lon.toFixed(1)) === lon;
}

/** Offices whose point is a data-entry default, recognised by its use under several PINs. */
function findDefaultPoints(offices: PostOffice[]): Set<PostOffice> {
  const groups = [...groupBy(offices, (office) => formatPoint(office.point)).values()];
  const countPins = (group: PostOffice[]) => new Set(group.map((office) => office.pin)).size;
  return new Set(groups.filter((group) => countPins(group) > MAX_SHARES_OF_POINT).flat());
}

function removeSharedPoints(rows: PostalPoint[]): PostalPoint[] {
  const groups = [...groupBy(rows, (row) => formatPoint(row.point)).values()];
  return groups.filter((group) => group.length <= MAX_SHARES_OF_POINT).flat();
}

/**
 * In some districts most published points are wrong, so the median alone is not robust. The
 * district is measured from the distinct points around its densest cluster.
 */
function measureDistrict(rows: { point: Point }[]): District {
  const pointsByLatitude = new Map(rows.map(({ point }) => [point.lat.toFixed(3), point]));
  const distinctPoints = [...pointsByLatitude.values()].filter(isInIndiaBounds);
  const selectAround = (centre: Point, radiusKm: number) =>
    distinctPoints.filter((point) => getDistanceKm(point, centre) <= radiusKm);
  const mode = findMinimum(
    distinctPoints,
    (point) => -selectAround(point, MIN_DISTRICT_RADIUS_KM).length,
  );
  const points = mode ? selectAround(mode, MAX_DISTRICT_SPAN_KM) : [];
  const centre = getMedianPoint(points);
  const medianDistanceKm = getMedian(points.map((point) => getDistanceKm(point, centre)));
  return { centre, radiusKm: Math.max(MIN_DISTRICT_RADIUS_KM, 3 * medianDistanceKm) };
}
