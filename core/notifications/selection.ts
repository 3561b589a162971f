import type { TFunction } from 'i18next';

import type { Schemas } from '../api/types';
import { getDisplayNames, type Area } from '../area';
import { formatDistance } from '../formatDistance';
import { getDistanceKm } from '../geo';
import type { Language } from '../language';
import { createHiddenHeadlineMatcher, type ReaderPreferences } from '../news/stories';
import { toEpochMs } from '../time';
import type { LocalNotification } from './notifier';
import type { NotificationPreferences } from './preferences';

/** One poll shows at most this many events, the newest ones. */
export const MAX_EVENT_COUNT = 3;

type Batch = Schemas['NotificationBatch'];

export interface Recipient {
  area: Area;
  preferences: NotificationPreferences;
  readerPreferences: ReaderPreferences;
  language: Language;
  t: TFunction<'notifications'>;
}

export function selectUnexpired<Item extends { expiresAt: string }>(
  items: Item[],
  now: number,
): Item[] {
  return items.filter(({ expiresAt }) => toEpochMs(expiresAt) > now);
}

function buildBreakingNotifications(
  { notices, stories }: Batch,
  { area, readerPreferences, language, t }: Recipient,
  now: number,
): LocalNotification[] {
  const { city } = getDisplayNames(area, language);
  const isHidden = createHiddenHeadlineMatcher(readerPreferences);
  const visibleStories = stories.filter((story) => !isHidden(story));
  return [
    ...selectUnexpired(notices, now).map<LocalNotification>(({ text }) => ({
      channel: 'breaking',
      title: t('titles.notice', { city }),
      body: text,
      target: { screen: 'home' },
    })),
    ...selectUnexpired(visibleStories, now).map<LocalNotification>(
      ({ title, sourceName, headlineId, link }) => ({
        channel: 'breaking',
        title: t('titles.story', { city }),
        body: `${title} · ${sourceName}`,
        target: { screen: 'news', article: { id: headlineId, link } },
      }),
    ),
  ];
}

function buildEventNotifications(
  { events }: Batch,
  { area, language, t }: Recipient,
  now: number,
): LocalNotification[] {
  return selectUnexpired(events, now)
    .map((event) => ({ ...event, distanceKm: getDistanceKm(area, event) }))
    .filter(({ distanceKm, radiusKm }) => distanceKm <= radiusKm)
    .slice(0, MAX_EVENT_COUNT)
    .map(({ title, businessName, distanceKm, postId }) => ({
      channel: 'events',
      title: t('titles.event', { distance: formatDistance(distanceKm, language) }),
      body: `${title} · ${businessName}`,
      target: { screen: 'post', postId },
    }));
}

/** The notifications of `batch` to show, most important first. */
export function selectNotifications(
  batch: Batch,
  recipient: Recipient,
  now: number,
): LocalNotification[] {
  const { breaking, events } = recipient.preferences;
  return [
    ...(breaking ? buildBreakingNotifications(batch, recipient, now) : []),
    ...(events ? buildEventNotifications(batch, recipient, now) : []),
  ];
}
