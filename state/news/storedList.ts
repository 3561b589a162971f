import { addItem, removeItems } from '../../core/news/preferences';
import type { StoredValue } from '../../core/storage';
import { useStoredValue, useStoredValueUpdater } from '../storedValue';

/** A stored list of distinct strings, most recently added first. */
export function useStoredList(definition: StoredValue<string[]>) {
  const updateList = useStoredValueUpdater(definition);
  return {
    items: useStoredValue(definition),
    add: (item: string) => updateList((list) => addItem(list, item)),
    remove: (item: string) => updateList((list) => removeItems(list, [item])),
  };
}
