import { array, number, object, string, type InferType } from 'yup';

import type { Language } from './language';
import { defineStoredValue, type StorageKey } from './storage';

export const MAX_AREA_COUNT = 5;
export const MAX_LABEL_LENGTH = 60;
export const AREA_TAGS = ['home', 'work', 'parents', 'other'] as const;

const areaSchema = object({
  id: string().required(),
  /** The neighbourhood as the resident chose or typed it; empty for a whole city. */
  label: string().defined(),
  city: string().required(),
  state: string().required(),
  lat: number().min(-90).max(90).required(),
  lon: number().min(-180).max(180).required(),
  source: string().oneOf(['gps', 'manual']).required(),
  updatedAt: string().required(),
  labelHi: string(),
  cityHi: string(),
  stateHi: string(),
  tag: string().oneOf(AREA_TAGS),
});

export type Area = InferType<typeof areaSchema>;
export type AreaTag = (typeof AREA_TAGS)[number];

/** The area on screen. A device that holds only this value has one saved area. */
export const currentAreaValue = defineStoredValue<Area | null>(
  'account/currentArea',
  areaSchema.nullable().defined(),
  null,
);

export const savedAreasValue = defineStoredValue<Area[]>(
  'account/savedAreas',
  array(areaSchema).required(),
  [],
);

export const primaryAreaIdValue = defineStoredValue(
  'account/primaryAreaId',
  string().nullable().defined(),
  null,
);

export interface AreaList {
  areas: Area[];
  /** The area on screen. */
  current: Area | null;
  /** The area that notifications are about. */
  primary: Area | null;
}

/** Combines the three stored values, any of which may be at its default. */
export function buildAreaList(
  current: Area | null,
  saved: Area[],
  primaryId: string | null,
): AreaList {
  const isCurrentMissing = current !== null && !saved.some(({ id }) => id === current.id);
  const areas = isCurrentMissing ? [current, ...saved] : saved;
  const first = areas[0] ?? null;
  return {
    areas,
    current: current ?? first,
    primary: areas.find(({ id }) => id === primaryId) ?? first,
  };
}

/** The saved area with the same neighbourhood and city as `area`, if any. */
function findDuplicateArea(areas: Area[], area: Area): Area | undefined {
  return areas.find(
    ({ label, city, state }) =>
      label.toLowerCase() === area.label.toLowerCase() &&
      city === area.city &&
      state === area.state,
  );
}

/** Makes `area` the current one. It replaces `replaced` and its own duplicate, or is appended. */
export function addArea({ areas, primary }: AreaList, area: Area, replaced?: Area): AreaList {
  const obsoleteIds = [replaced?.id, findDuplicateArea(areas, area)?.id];
  const isObsolete = ({ id }: Area) => obsoleteIds.includes(id);
  const firstObsoleteIndex = areas.findIndex(isObsolete);
  const nextAreas = areas.filter((saved) => !isObsolete(saved));
  nextAreas.splice(firstObsoleteIndex === -1 ? areas.length : firstObsoleteIndex, 0, area);
  return {
    areas: nextAreas,
    current: area,
    primary: primary === null || isObsolete(primary) ? area : primary,
  };
}

/** Removes `area`; the first remaining area takes over as current or primary where needed. */
export function removeArea({ areas, current, primary }: AreaList, area: Area): AreaList {
  const remaining = areas.filter(({ id }) => id !== area.id);
  return buildAreaList(current?.id === area.id ? null : current, remaining, primary?.id ?? null);
}

/** The key of a value that belongs to one area and is removed with it. */
export function getAreaStorageKey(area: Pick<Area, 'id'>, name: string): StorageKey {
  return `account/areas/${area.id}/${name}`;
}

/** The names of an area or of a gazetteer place. */
export interface PlaceNames {
  label: string;
  city: string;
  state: string;
  labelHi?: string | null;
  cityHi?: string | null;
  stateHi?: string | null;
}

export interface DisplayNames {
  /** The neighbourhood, or the city when there is none. */
  title: string;
  city: string;
  state: string;
  /** What contains `title`: the city for a neighbourhood, the state for a city. */
  parent: string;
  /** "Gomti Nagar, Lucknow", or the city alone. */
  full: string;
}

export function getDisplayNames(names: PlaceNames, language: Language): DisplayNames {
  const selectName = (english: string, hindi?: string | null) =>
    language === 'hi' && hindi ? hindi : english;
  const city = selectName(names.city, names.cityHi);
  const state = selectName(names.state, names.stateHi);
  if (names.label === '' || names.label === names.city) {
    return { title: city, city, state, parent: state, full: city };
  }
  const title = selectName(names.label, names.labelHi);
  return { title, city, state, parent: city, full: `${title}, ${city}` };
}
