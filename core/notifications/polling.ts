import { number, object, string } from 'yup';

import { ApiClient } from '../api/client';
import { buildAreaList, currentAreaValue, primaryAreaIdValue, savedAreasValue } from '../area';
import { createId } from '../id';
import type { Language } from '../language';
import { hiddenSourcesValue, mutedWordsValue } from '../news/preferences';
import { languageValue } from '../preferences';
import type { Services } from '../services';
import { defineStoredValue, type DeviceStorage } from '../storage';
import { createI18n } from '../translations';
import { needsPolling, preferencesValue } from './preferences';
import type { CityTopic, PushGateway } from './pushGateway';
import { selectNotifications } from './selection';

interface Installation {
  pushToken: string;
  /** The outbox position up to which notifications have been handled. */
  cursor: number;
}

export const installationValue = defineStoredValue<Installation | null>(
  'account/notifications/installation',
  object({ pushToken: string().required(), cursor: number().required() }).nullable().defined(),
  null,
);

async function registerInstallation(
  storage: DeviceStorage,
  gateway: PushGateway,
  { city, state }: CityTopic,
): Promise<void> {
  const stored = storage.read(installationValue);
  const installation = stored ?? { pushToken: createId(), cursor: 0 };
  if (stored === null) await storage.write(installationValue, installation);
  await gateway.register(installation.pushToken, { city, state });
}

/**
 * Shows the notifications that were queued since the last poll, each at most once. It registers
 * first, because the primary area's city may have changed while the phone was offline.
 */
export async function pollNotifications(
  { storage, notifier, createPushGateway }: Services,
  api: ApiClient,
  language: Language,
): Promise<void> {
  const { preferences } = storage.read(preferencesValue);
  const { primary: area } = buildAreaList(
    storage.read(currentAreaValue),
    storage.read(savedAreasValue),
    storage.read(primaryAreaIdValue),
  );
  if (area === null || !needsPolling(preferences)) return;
  await registerInstallation(storage, createPushGateway(api), area);
  if (!(await notifier.hasPermission())) return;

  const installation = storage.read(installationValue);
  if (installation === null) return;
  const batch = await api.call('list_notifications', {
    query: { cursor: installation.cursor, language },
  });
  // A concurrent poll has handled this cursor, or the user has signed out.
  if (storage.read(installationValue) !== installation) return;
  if (batch.cursor === installation.cursor) return;
  await storage.write(installationValue, { ...installation, cursor: batch.cursor });

  const t = createI18n(language).getFixedT(language, 'notifications');
  const readerPreferences = {
    hiddenSources: storage.read(hiddenSourcesValue),
    mutedWords: storage.read(mutedWordsValue),
  };
  const recipient = { area, preferences, readerPreferences, language, t };
  const notifications = selectNotifications(batch, recipient, Date.now());
  // The tray puts the last one on top.
  for (const notification of notifications.reverse()) await notifier.show(notification);
}

/** A poll without the app's UI. It never ends the session, even on a 401. */
export async function pollInBackground(services: Services, phoneLanguage: Language): Promise<void> {
  const { endpoints, http, storage, tokenStore } = services;
  const [token] = await Promise.all([tokenStore.read(), storage.load()]);
  if (token === null) return;
  const api = new ApiClient({ http, baseUrl: endpoints.apiUrl, token });
  await pollNotifications(services, api, storage.read(languageValue) ?? phoneLanguage);
}
