import { useMemo } from 'react';

import {
  addArea,
  buildAreaList,
  currentAreaValue,
  getAreaStorageKey,
  getDisplayNames,
  primaryAreaIdValue,
  removeArea,
  savedAreasValue,
  type Area,
  type AreaList,
  type DisplayNames,
} from '../core/area';
import { createId } from '../core/id';
import type { AreaDraft } from '../core/places';
import { useLanguage } from './language';
import { useServices } from './services';
import { useStoredValue, useWriteReporter } from './storedValue';

export function useAreaList(): AreaList {
  const current = useStoredValue(currentAreaValue);
  const saved = useStoredValue(savedAreasValue);
  const primaryId = useStoredValue(primaryAreaIdValue);
  return useMemo(() => buildAreaList(current, saved, primaryId), [current, saved, primaryId]);
}

/** The area on screen. Only for screens that the root navigator guards with an area. */
export function useArea(): Area {
  const { current } = useAreaList();
  if (current === null) throw new Error('useArea is called before an area is saved');
  return current;
}

/** The names of the area on screen, in the app's language. */
export function useAreaNames(): DisplayNames {
  return getDisplayNames(useArea(), useLanguage());
}

export interface AreaActions {
  /** Saves `draft` in place of `replaced` or of its duplicate, else as a new one, and shows it. */
  saveArea(draft: AreaDraft, replaced?: Area): void;
  selectArea(area: Area): void;
  setPrimaryArea(area: Area): void;
  removeArea(area: Area): void;
}

export function useAreaActions(): AreaActions {
  const { storage } = useServices();
  const reportWrite = useWriteReporter();
  const { areas, current, primary } = useAreaList();

  function storeAreaList(next: AreaList) {
    const removedAreas = areas.filter((area) => !next.areas.some(({ id }) => id === area.id));
    reportWrite(
      Promise.all([
        storage.write(savedAreasValue, next.areas),
        storage.write(currentAreaValue, next.current),
        storage.write(primaryAreaIdValue, next.primary?.id ?? null),
        ...removedAreas.map((area) => storage.removeByPrefix(getAreaStorageKey(area, ''))),
      ]),
    );
  }

  return {
    saveArea(draft, replaced) {
      // Caches are keyed by the area's id, and a new tag alone leaves them valid.
      const id = replaced?.label === draft.label ? replaced.id : createId();
      const area = { ...draft, id, updatedAt: new Date().toISOString() };
      storeAreaList(addArea({ areas, current, primary }, area, replaced));
    },
    selectArea: (area) => storeAreaList({ areas, current: area, primary }),
    setPrimaryArea: (area) => storeAreaList({ areas, current, primary: area }),
    removeArea: (area) => storeAreaList(removeArea({ areas, current, primary }, area)),
  };
}
