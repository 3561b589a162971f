import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from 'expo-router/testing-library';
import { openBrowserAsync } from 'expo-web-browser';

import { currentAreaValue, primaryAreaIdValue, savedAreasValue } from '../../core/area';
import { preferencesValue } from '../../core/notifications/preferences';
import { respondWithProblem } from '../support/fakeHttp';
import { FakeNotifier, FakePushGateway } from '../support/fakeNotifications';
import { gomtiNagar, kothrud } from '../support/fixtures';
import { allOff, allOn, buildBatch, buildNoticeNotification } from '../support/notifications';
import { renderApp } from '../support/renderApp';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => {}) }));

const primaryKothrud = [
  [savedAreasValue, [gomtiNagar, kothrud]],
  [primaryAreaIdValue, kothrud.id],
];

async function renderSettings({ preferences = allOff, notifierState = {}, ...options } = {}) {
  const notifier = Object.assign(new FakeNotifier(), notifierState);
  const gateway = new FakePushGateway();
  let serverPreferences = preferences;
  const app = await renderApp('/settings', {
    ...options,
    services: { notifier, createPushGateway: () => gateway },
    handlers: {
      get_notification_preferences: () => serverPreferences,
      set_notification_preferences: ({ body }) => (serverPreferences = body),
      list_notifications: buildBatch(),
      delete_session: '',
    },
  });
  await waitFor(() =>
    expect(app.services.storage.read(preferencesValue).preferences).toEqual(preferences),
  );
  return { ...app, notifier, gateway, getServerPreferences: () => serverPreferences };
}

const renderSubscriber = (options = {}) =>
  renderSettings({ preferences: allOn, notifierState: { isPermitted: true }, ...options });
const getSwitch = (label) => screen.getByRole('switch', { name: new RegExp(`^${label},`) });

async function returnToForeground() {
  await act(async () => focusManager.setFocused(false));
  await act(async () => focusManager.setFocused(true));
}

test('nothing is registered or scheduled before the resident opts in', async () => {
  const { notifier, gateway } = await renderSettings();

  expect(screen.queryAllByRole('switch', { checked: true })).toEqual([]);
  expect(gateway.registrations).toEqual([]);
  expect(notifier).toMatchObject({ reminder: null, isPollingInBackground: false });
});

test('turning on Breaking registers the city of the primary area and starts polling', async () => {
  const { user, notifier, gateway, getServerPreferences } = await renderSettings({
    storedValues: primaryKothrud,
  });

  await user.press(getSwitch('Breaking'));

  await waitFor(() => expect(gateway.registrations[0]).toMatchObject({ city: 'Pune' }));
  expect(getServerPreferences().breaking).toBe(true);
  expect(notifier.isPollingInBackground).toBe(true);
});

test('a denied permission leaves the switch off and links to the system settings', async () => {
  const { user, notifier } = await renderSettings({ notifierState: { grantsPermission: false } });

  await user.press(getSwitch('Breaking'));
  await user.press(await screen.findByRole('button', { name: 'Open settings' }));

  expect(getSwitch('Breaking')).not.toBeChecked();
  expect(notifier.openSystemSettings).toHaveBeenCalled();
});

test('preferences from another phone ask for permission on this one', async () => {
  const { user, notifier } = await renderSettings({ preferences: allOn });

  await user.press(await screen.findByRole('button', { name: 'Allow' }));

  await waitFor(() => expect(notifier.reminder).not.toBeNull());
});

test('the reminder moves to the chosen IST time', async () => {
  const { user, services, notifier } = await renderSubscriber();
  const expected = new Date('2027-01-10T18:15:00+05:30');

  await user.press(screen.getByRole('button', { name: /^Reminder time/ }));
  await act(async () =>
    services.DateTimePicker.mock.lastCall[0].onConfirm(new Date(2027, 0, 10, 18, 15)),
  );

  expect(notifier.reminder.time).toEqual({
    hour: expected.getHours(),
    minute: expected.getMinutes(),
  });
});

test('turning off the reminder works offline and is sent on reconnect', async () => {
  const { user, notifier, setOnline, getServerPreferences } = await renderSubscriber();
  await setOnline(false);

  await user.press(getSwitch('Daily brief'));
  expect(notifier.reminder).toBeNull();
  await setOnline(true);

  await waitFor(() => expect(getServerPreferences().dailyBrief).toBe(false));
});

test('a change waits for the response to the previous change', async () => {
  const { user, handlers, getRequests } = await renderSubscriber();
  const listSentBodies = () => getRequests('set_notification_preferences').map(({ body }) => body);
  let sendFirstResponse;
  const firstResponse = new Promise((resolve) => (sendFirstResponse = resolve));
  handlers.set_notification_preferences = ({ body }) => firstResponse.then(() => body);

  await user.press(getSwitch('Breaking'));
  await user.press(getSwitch('Events'));
  expect(listSentBodies()).toEqual([{ ...allOn, breaking: false }]);
  await act(async () => sendFirstResponse());

  await waitFor(() =>
    expect(listSentBodies()[1]).toEqual({ ...allOn, breaking: false, events: false }),
  );
});

test('a failed registration is shown and can be retried', async () => {
  const { user, gateway } = await renderSettings();
  gateway.failure = new Error('The gateway is down');
  await user.press(getSwitch('Events'));
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  gateway.failure = null;

  await user.press(retryButton);

  await waitFor(() => expect(gateway.registrations).toHaveLength(1));
});

test('returning to the foreground shows new notifications', async () => {
  const { handlers, notifier, getRequests } = await renderSubscriber();
  await waitFor(() => expect(getRequests('list_notifications')).not.toEqual([]));
  handlers.list_notifications = buildBatch({ cursor: 2, notices: [buildNoticeNotification()] });

  await returnToForeground();

  await waitFor(() =>
    expect(notifier.shownNotifications).toMatchObject([{ body: 'No water until 4 pm' }]),
  );
});

test('a tapped story opens News and its article', async () => {
  const article = { id: '00000000000000a1', link: 'https://herald.test/fire' };
  const { notifier } = await renderSubscriber();

  await act(async () => notifier.tapListener({ screen: 'news', article }));

  expect(screen).toHavePathname('/news');
  expect(openBrowserAsync).toHaveBeenCalledWith(article.link, expect.anything());
});

test('a tapped notice opens Home in the primary area', async () => {
  const { notifier, services } = await renderSubscriber({ storedValues: primaryKothrud });

  await act(async () => notifier.tapListener({ screen: 'home' }));

  expect(screen).toHavePathname('/');
  expect(services.storage.read(currentAreaValue)).toEqual(kothrud);
});

test.each([
  [{ screen: 'news' }, '/news'],
  [{ screen: 'brief' }, '/brief'],
])('the notification %j that launches the app opens %s', async (launchTarget, expectedPath) => {
  const notifier = Object.assign(new FakeNotifier(), { launchTarget });

  await renderApp('/', { services: { notifier } });

  await waitFor(() => expect(screen).toHavePathname(expectedPath));
});

test('taps return to the existing tabs from any screen', async () => {
  const { notifier } = await renderSubscriber();

  for (const [target, expectedPath] of [
    ['brief', '/brief'],
    ['news', '/news'],
    ['home', '/'],
  ]) {
    await act(async () => notifier.tapListener({ screen: target }));
    expect(screen).toHavePathname(expectedPath);
  }

  expect(screen.getAllByTestId('home-screen', { includeHiddenElements: true })).toHaveLength(1);
});

test('a tapped notification with unknown data opens nothing', async () => {
  const { notifier } = await renderSubscriber();

  await act(async () => notifier.tapListener({ screen: 'removed' }));

  expect(screen).toHavePathname('/settings');
});

test('the end of the session stops the reminder and the polling', async () => {
  const { handlers, notifier } = await renderSubscriber();
  await waitFor(() => expect(notifier.reminder).not.toBeNull());
  handlers.get_notification_preferences = respondWithProblem(401, 'unauthorized');

  await returnToForeground();

  await waitFor(() =>
    expect(notifier).toMatchObject({ reminder: null, isPollingInBackground: false }),
  );
});
