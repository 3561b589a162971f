import { useSyncExternalStore } from 'react';

import { addReadId, readHeadlineIdsValue, removeItems } from '../../core/news/preferences';
import type { Headline } from '../../core/news/stories';
import { useServices } from '../services';
import { useStoredValueUpdater } from '../storedValue';

/** True when one of `reports` was read. The component renders again only when that changes. */
export function useIsRead(reports: Headline[]): boolean {
  const { storage } = useServices();
  return useSyncExternalStore(storage.subscribe, () => {
    const readIds = storage.read(readHeadlineIdsValue);
    return reports.some(({ id }) => readIds.includes(id));
  });
}

export function useReadActions() {
  const updateReadIds = useStoredValueUpdater(readHeadlineIdsValue);
  return {
    markRead: ({ id }: Pick<Headline, 'id'>) => updateReadIds((readIds) => addReadId(readIds, id)),
    markUnread: (reports: Headline[]) => {
      const reportIds = reports.map(({ id }) => id);
      updateReadIds((readIds) => removeItems(readIds, reportIds));
    },
  };
}
