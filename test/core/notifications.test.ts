import fc from 'fast-check';

import { ApiClient } from '../../core/api/client';
import { currentAreaValue } from '../../core/area';
import { validateNoticeTexts } from '../../core/notifications/notices';
import { installationValue, pollInBackground } from '../../core/notifications/polling';
import {
  getBriefInstant,
  parseBriefTime,
  preferencesValue,
  syncPreferences,
  toBriefTime,
} from '../../core/notifications/preferences';
import { createOutboxGateway } from '../../core/notifications/pushGateway';
import { MAX_EVENT_COUNT, selectNotifications } from '../../core/notifications/selection';
import { createI18n } from '../../core/translations';
import { createFakeHttp, respondWithProblem } from '../support/fakeHttp';
import { FakePushGateway } from '../support/fakeNotifications';
import { createFakeServices, createMemoryTokenStore } from '../support/fakeServices';
import { gomtiNagar } from '../support/fixtures';
import {
  allOff,
  allOn,
  buildBatch,
  buildEventNotification,
  buildNoticeNotification,
} from '../support/notifications';

async function createSubscriber(handlers) {
  const { http, getRequests } = createFakeHttp(handlers);
  const services = createFakeServices({ http, tokenStore: createMemoryTokenStore('token') });
  services.notifier.isPermitted = true;
  await services.storage.load();
  await services.storage.write(currentAreaValue, gomtiNagar);
  await services.storage.write(preferencesValue, { preferences: allOn, isUnsent: false });
  await services.storage.write(installationValue, { pushToken: 'push-token', cursor: 0 });
  const api = new ApiClient({ http, baseUrl: services.endpoints.apiUrl, token: 'token' });
  return { ...services, services, api, getRequests };
}

describe('selectNotifications', () => {
  const story = {
    ...buildNoticeNotification(),
    headlineId: '00000000000000a1',
    title: 'Fire',
    sourceName: 'Herald',
    link: 'https://herald.test/fire',
  };

  function select(
    fields,
    { language = 'en', preferences = allOn, hiddenSources = [], mutedWords = [] } = {},
  ) {
    const t = createI18n(language).getFixedT(language, 'notifications');
    return selectNotifications(
      buildBatch(fields),
      {
        area: gomtiNagar,
        preferences,
        readerPreferences: { hiddenSources, mutedWords },
        language,
        t,
      },
      Date.now(),
    );
  }

  test('words a notice in the language of the resident', () => {
    const [notification] = select({ notices: [buildNoticeNotification()] }, { language: 'hi' });

    expect(notification.title).toBe('लखनऊ के लिए सूचना');
  });

  test('a story opens its article', () => {
    expect(select({ stories: [story] })).toEqual([
      {
        channel: 'breaking',
        title: 'Breaking in Lucknow',
        body: 'Fire · Herald',
        target: { screen: 'news', article: { id: story.headlineId, link: story.link } },
      },
    ]);
  });

  test('drops a story from a hidden source', () => {
    expect(select({ stories: [story] }, { hiddenSources: ['Herald'] })).toEqual([]);
  });

  test('drops a story with a muted word', () => {
    expect(select({ stories: [story] }, { mutedWords: ['fire'] })).toEqual([]);
  });

  test('keeps a notice with a muted word', () => {
    expect(
      select({ notices: [buildNoticeNotification()] }, { mutedWords: ['water'] }),
    ).toHaveLength(1);
  });

  test('drops what has expired', () => {
    const expiresAt = new Date().toISOString();

    expect(
      select({
        notices: [buildNoticeNotification({ expiresAt })],
        events: [buildEventNotification({ expiresAt })],
      }),
    ).toEqual([]);
  });

  test('keeps an event only when the area is inside its radius', () => {
    const events = [
      buildEventNotification({ title: 'Far', radiusKm: 2 }),
      buildEventNotification({ title: 'Near', radiusKm: 3 }),
    ];

    expect(select({ events }).map(({ body }) => body)).toEqual(['Near · Riverside Club']);
  });

  test('limits a burst of events', () => {
    const events = Array.from({ length: 20 }, () => buildEventNotification());

    expect(select({ events })).toHaveLength(MAX_EVENT_COUNT);
  });

  test('drops a kind that was turned off before the server knew', () => {
    const fields = { notices: [buildNoticeNotification()], events: [buildEventNotification()] };

    expect(select(fields, { preferences: allOff })).toEqual([]);
  });
});

describe('pollInBackground', () => {
  const handlers = {
    list_notifications: () => buildBatch({ cursor: 7, notices: [buildNoticeNotification()] }),
  };

  test('continues from the cursor of the previous poll', async () => {
    const { services, getRequests } = await createSubscriber(handlers);

    await pollInBackground(services, 'en');
    await pollInBackground(services, 'en');

    expect(getRequests().map(({ query }) => query.cursor)).toEqual([0, 7]);
  });

  test('registers a city that changed since the previous poll', async () => {
    const { services, storage } = await createSubscriber(handlers);
    const gateway = new FakePushGateway();
    await storage.write(currentAreaValue, { ...gomtiNagar, city: 'Kanpur' });

    await pollInBackground({ ...services, createPushGateway: () => gateway }, 'en');

    expect(gateway.registrations).toMatchObject([{ token: 'push-token', city: 'Kanpur' }]);
  });

  test('concurrent polls show a notification once', async () => {
    const { services, notifier } = await createSubscriber(handlers);

    await Promise.all([pollInBackground(services, 'en'), pollInBackground(services, 'en')]);

    expect(notifier.shownNotifications).toHaveLength(1);
  });

  test('a response that arrives after sign-out is neither shown nor stored', async () => {
    const { services, storage, notifier } = await createSubscriber({
      list_notifications: () =>
        storage.removeByPrefix('account/').then(handlers.list_notifications),
    });

    await pollInBackground(services, 'en');

    expect(notifier.shownNotifications).toEqual([]);
    expect(storage.read(installationValue)).toBeNull();
  });

  test('leaves the outbox unread without permission', async () => {
    const { services, notifier, getRequests } = await createSubscriber(handlers);
    notifier.isPermitted = false;

    await pollInBackground(services, 'en');

    expect(getRequests()).toEqual([]);
  });

  test('a 401 fails the task and keeps the token', async () => {
    const { services, tokenStore } = await createSubscriber({
      list_notifications: respondWithProblem(401, 'unauthorized'),
    });

    await expect(pollInBackground(services, 'en')).rejects.toMatchObject({ status: 401 });
    expect(await tokenStore.read()).toBe('token');
  });
});

describe('syncPreferences', () => {
  const { signal } = new AbortController();

  test('adopts the preferences of the server', async () => {
    const { storage, api } = await createSubscriber({ get_notification_preferences: allOff });

    await syncPreferences(storage, api, signal);

    expect(storage.read(preferencesValue).preferences).toEqual(allOff);
  });

  test('keeps a change that was made during the request', async () => {
    const change = { preferences: allOff, isUnsent: true };
    const { storage, api } = await createSubscriber({
      get_notification_preferences: () => storage.write(preferencesValue, change).then(() => allOn),
    });

    await syncPreferences(storage, api, signal);

    expect(storage.read(preferencesValue)).toEqual(change);
  });
});

test('the gateway sends the city of an area and nothing finer', async () => {
  const { api, getRequests } = await createSubscriber({ register_installation: '' });

  await createOutboxGateway(api).register('push-token', gomtiNagar);

  expect(getRequests()[0].body).toEqual({
    pushToken: 'push-token',
    city: 'Lucknow',
    state: 'Uttar Pradesh',
  });
});

test('the brief time is an IST time', () => {
  const now = Date.parse('2027-01-10T20:00:00Z');

  expect(getBriefInstant('07:30', now).toISOString()).toBe('2027-01-11T02:00:00.000Z');
});

test('every time of day survives formatting and parsing', () => {
  const times = fc.record({ hour: fc.nat(23), minute: fc.nat(59) });

  fc.assert(
    fc.property(times, (time) => {
      expect(parseBriefTime(toBriefTime(time))).toEqual(time);
    }),
    { seed: 1 },
  );
});

test.each([
  [' ', '', 'required'],
  ['', 'शाम तक पानी नहीं आएगा', undefined],
  ['Too short', '', 'too_short'],
  ['🚱'.repeat(240), '', undefined],
  ['a'.repeat(241), '', 'too_long'],
])('the English notice text of case %# gets its error', (textEn, textHi, expected) => {
  expect(validateNoticeTexts({ textEn, textHi }).textEn).toBe(expected);
});
