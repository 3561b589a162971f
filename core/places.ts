import type { Schemas } from './api/types';
import { getDisplayNames, MAX_LABEL_LENGTH, type Area, type AreaTag } from './area';
import { getDistanceKm, type Point } from './geo';
import type { Language } from './language';
import { countCodePoints } from './validation';

export type Place = Schemas['Place'];

export const MIN_SEARCH_LENGTH = 2;
export const MAX_SEARCH_LENGTH = 100;

/** The candidate closest to the exact `point`, which the server never saw. */
export function findNearestPlace(candidates: Place[], point: Point): Place | undefined {
  return [...candidates].sort((a, b) => getDistanceKm(point, a) - getDistanceKm(point, b))[0];
}

/** An area that is not confirmed yet. */
export type AreaDraft = Omit<Area, 'id' | 'updatedAt'>;

export function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

export function isLabelTooLong(label: string): boolean {
  return countCodePoints(collapseWhitespace(label)) > MAX_LABEL_LENGTH;
}

function createDraft(place: Place, source: Area['source']): AreaDraft {
  const { city, state, cityHi, stateHi, lat, lon } = place;
  const label = place.kind === 'city' ? '' : place.label;
  const labelHi = (label && place.labelHi) || undefined;
  return { label, labelHi, city, state, cityHi, stateHi, lat, lon, source };
}

/** For a city, the label is what the resident typed before its name. */
export function createManualDraft(place: Place): AreaDraft {
  const draft = createDraft(place, 'manual');
  return { ...draft, label: place.suggestedLabel ?? draft.label };
}

export function createGpsDraft(nearestPlace: Place, position: Point): AreaDraft {
  return { ...createDraft(nearestPlace, 'gps'), ...position };
}

/** The neighbourhood as the confirmation card first shows it. */
export function getEditableLabel(draft: AreaDraft, language: Language): string {
  return draft.label === '' ? '' : getDisplayNames(draft, language).title;
}

/** Applies the resident's input. An edited label no longer has the gazetteer's Hindi name. */
export function applyAreaInput(
  draft: AreaDraft,
  input: { label: string; tag?: AreaTag },
): AreaDraft {
  const label = collapseWhitespace(input.label);
  const isUnchanged = label === draft.label || label === draft.labelHi;
  return { ...draft, tag: input.tag, ...(!isUnchanged && { label, labelHi: undefined }) };
}
