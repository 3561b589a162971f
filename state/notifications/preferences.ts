import { useQuery, useQueryClient } from '@tanstack/react-query';

import { pollNotifications } from '../../core/notifications/polling';
import {
  needsPolling,
  preferencesValue,
  syncPreferences,
  type NotificationPreferences,
} from '../../core/notifications/preferences';
import { MINUTE_MS } from '../../core/time';
import { useArea, useAreaList } from '../area';
import { useLanguage } from '../language';
import { useServices } from '../services';
import { useApi } from '../session';
import { useStoredValue, useStoredValueUpdater } from '../storedValue';

const SYNC_QUERY_KEY = ['notificationSync'];
const FOREGROUND_POLL_INTERVAL_MS = 2 * MINUTE_MS;

/** The area that notifications are about. */
export function usePrimaryArea() {
  const currentArea = useArea();
  return useAreaList().primary ?? currentArea;
}

/** Syncs the preferences, registers the city and polls: on launch, foreground and reconnect. */
export function useNotificationSync() {
  const services = useServices();
  const api = useApi();
  const language = useLanguage();
  const { city, state } = usePrimaryArea();
  const { preferences, isUnsent } = useStoredValue(preferencesValue);

  return useQuery({
    queryKey: [...SYNC_QUERY_KEY, city, state, language],
    staleTime: 0,
    gcTime: 0,
    refetchInterval: (query) =>
      (query.state.error !== null || isUnsent || needsPolling(preferences)) &&
      FOREGROUND_POLL_INTERVAL_MS,
    queryFn: async ({ signal }) => {
      const { storage } = services;
      do {
        await syncPreferences(storage, api, signal);
        if (!signal.aborted) await pollNotifications(services, api, language);
      } while (!signal.aborted && storage.read(preferencesValue).isUnsent);
      return null;
    },
  });
}

/** Returns a function that applies a change on this device at once, and then sends it. */
export function useUpdateNotificationPreferences(): (
  change: Partial<NotificationPreferences>,
) => void {
  const queryClient = useQueryClient();
  const updateStored = useStoredValueUpdater(preferencesValue);
  return (change) => {
    updateStored(({ preferences }) => ({
      preferences: { ...preferences, ...change },
      isUnsent: true,
    }));
    // A running sync picks up this change. A cancelled request could still reach the server last.
    void queryClient.invalidateQueries({ queryKey: SYNC_QUERY_KEY }, { cancelRefetch: false });
  };
}
