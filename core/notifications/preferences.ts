import { boolean, object, string } from 'yup';

import type { ApiClient } from '../api/client';
import type { Schemas } from '../api/types';
import { defineStoredValue, type DeviceStorage } from '../storage';
import { getIstDayStart, HOUR_MS, MINUTE_MS } from '../time';
import type { TimeOfDay } from './notifier';

export type NotificationPreferences = Schemas['NotificationPreferences'];

interface StoredPreferences {
  preferences: NotificationPreferences;
  /** True from a change on this device until the server has it. */
  isUnsent: boolean;
}

export const preferencesValue = defineStoredValue<StoredPreferences>(
  'account/notifications/preferences',
  object({
    preferences: object({
      breaking: boolean().required(),
      dailyBrief: boolean().required(),
      briefTime: string()
        .matches(/^([01]\d|2[0-3]):[0-5]\d$/)
        .required(),
      events: boolean().required(),
    }).required(),
    isUnsent: boolean().required(),
  }),
  {
    preferences: { breaking: false, dailyBrief: false, briefTime: '07:30', events: false },
    isUnsent: false,
  },
);

/** True when a kind that comes from the server is on. */
export function needsPolling({ breaking, events }: NotificationPreferences): boolean {
  return breaking || events;
}

/** Sends this device's change, or else adopts the server's preferences. */
export async function syncPreferences(
  storage: DeviceStorage,
  api: ApiClient,
  signal: AbortSignal,
): Promise<void> {
  const stored = storage.read(preferencesValue);
  const preferences = stored.isUnsent
    ? await api.call('set_notification_preferences', { body: stored.preferences }, { signal })
    : await api.call('get_notification_preferences', {}, { signal });
  // A change made during the request is newer than the response.
  if (signal.aborted || storage.read(preferencesValue) !== stored) return;
  await storage.write(preferencesValue, { preferences, isUnsent: false });
}

export function parseBriefTime(briefTime: string): TimeOfDay {
  return { hour: Number(briefTime.slice(0, 2)), minute: Number(briefTime.slice(3)) };
}

export function toBriefTime({ hour, minute }: TimeOfDay): string {
  return [hour, minute].map((part) => String(part).padStart(2, '0')).join(':');
}

/** The instant of `briefTime`, which is an IST time, on the IST day of `now`. */
export function getBriefInstant(briefTime: string, now: number): Date {
  const { hour, minute } = parseBriefTime(briefTime);
  return new Date(getIstDayStart(now) + hour * HOUR_MS + minute * MINUTE_MS);
}

/** The wall-clock time of `date` in the phone's zone. */
export function getLocalTimeOfDay(date: Date): TimeOfDay {
  return { hour: date.getHours(), minute: date.getMinutes() };
}
