import { useQuery, useQueryClient } from '@tanstack/react-query';

import {
  contactBookValue,
  enqueueChange,
  syncContacts,
  type ContactChange,
} from '../../core/emergency/contacts';
import { useServices } from '../services';
import { useApi } from '../session';
import { useStoredValueUpdater } from '../storedValue';

const SYNC_QUERY_KEY = ['contactSync'];

/** Syncs the contacts at launch, and after a failure again on reconnect and on foreground. */
export function useContactSync(): void {
  const api = useApi();
  const { storage } = useServices();
  useQuery({
    queryKey: SYNC_QUERY_KEY,
    queryFn: async ({ signal }) => {
      await syncContacts(api, storage, signal);
      // react-query rejects an undefined result.
      return null;
    },
  });
}

/** Returns a function that syncs now. Its promise resolves even if the sync fails. */
export function useContactRefresh(): () => Promise<void> {
  const queryClient = useQueryClient();
  // A running sync picks up new changes, whereas cancelling it could reorder its requests.
  return () =>
    queryClient.invalidateQueries({ queryKey: SYNC_QUERY_KEY }, { cancelRefetch: false });
}

/** Returns a function that sends the pending changes and resolves to the number still unsent. */
export function useContactFlush(): () => Promise<number> {
  const { storage } = useServices();
  const refreshContacts = useContactRefresh();
  const countPending = () => storage.read(contactBookValue).pending.length;
  return async () => {
    if (countPending() > 0) await refreshContacts();
    return countPending();
  };
}

/** Returns a function that applies a change on the device at once and then sends it. */
export function useContactChanger(): (change: ContactChange) => void {
  const updateBook = useStoredValueUpdater(contactBookValue);
  const refreshContacts = useContactRefresh();
  return (change) => {
    updateBook((book) => enqueueChange(book, change));
    void refreshContacts();
  };
}
