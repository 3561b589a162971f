import { useCallback, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import type { StoredValue } from '../core/storage';
import { useServices } from './services';
import { useToast } from './toast';

/** The current stored value; the component renders again when it changes. */
export function useStoredValue<Value>(definition: StoredValue<Value>): Value {
  const { storage } = useServices();
  return useSyncExternalStore(storage.subscribe, () => storage.read(definition));
}

/** Returns a function that awaits a storage write and tells the user if it failed. */
export function useWriteReporter(): (write: Promise<unknown>) => void {
  const { t } = useTranslation('session');
  const showToast = useToast();
  return useCallback(
    (write) => {
      write.catch((error: unknown) => {
        console.warn('Device storage write failed', error);
        showToast(t('storageFailed'));
      });
    },
    [showToast, t],
  );
}

/** Returns a function that stores `update(currentValue)`. It does not subscribe to the value. */
export function useStoredValueUpdater<Value>(
  definition: StoredValue<Value>,
): (update: (current: Value) => Value) => void {
  const { storage } = useServices();
  const reportWrite = useWriteReporter();
  return useCallback(
    (update) => reportWrite(storage.write(definition, update(storage.read(definition)))),
    [definition, reportWrite, storage],
  );
}
