import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { RequestError } from '../../core/http';
import { FakePushGateway } from '../support/fakeNotifications';
import { moderator } from '../support/fixtures';
import { buildCityNotice } from '../support/notifications';
import { renderApp } from '../support/renderApp';

const TEXT = 'The bridge is closed until noon';

async function renderComposer(options = {}) {
  const gateway = new FakePushGateway();
  const app = await renderApp('/moderation/new-notice', {
    ...options,
    user: moderator,
    services: { createPushGateway: () => gateway },
  });
  const pressButton = async (name) => app.user.press(await screen.findByRole('button', { name }));
  return { ...app, gateway, pressButton };
}

test('Home shows an active notice in the language of the app', async () => {
  await renderApp('/', { language: 'hi', handlers: { list_city_notices: [buildCityNotice()] } });

  expect(await screen.findByText('शाम 4 बजे तक पानी नहीं आएगा')).toBeOnTheScreen();
});

test('Home leaves out a notice that has expired', async () => {
  const expired = buildCityNotice({
    id: '5f0c1d52-0000-4000-8000-000000000003',
    expiresAt: '2020-01-01T00:00:00Z',
  });

  await renderApp('/', { handlers: { list_city_notices: [buildCityNotice(), expired] } });

  expect(await screen.findAllByTestId('city-notice')).toHaveLength(1);
});

test('a resident cannot open the composer', async () => {
  await renderApp('/moderation/new-notice');

  expect(screen.queryByRole('button', { name: 'Send notice' })).toBeNull();
});

test('leaving a started notice asks first', async () => {
  const { pressButton } = await renderComposer();
  fireEvent.changeText(screen.getByLabelText('Message in English'), TEXT);

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
});

test('a confirmed notice goes to the gateway for the city on screen', async () => {
  const { gateway, pressButton } = await renderComposer();
  fireEvent.changeText(screen.getByLabelText('Message in English'), TEXT);

  await pressButton('Send notice');
  await pressButton('Send');

  await waitFor(() =>
    expect(gateway.sends).toMatchObject([
      {
        topic: { city: 'Lucknow', state: 'Uttar Pradesh' },
        payload: { textEn: TEXT, durationHours: 6 },
      },
    ]),
  );
});

test('an empty notice is blocked with an error', async () => {
  const { pressButton } = await renderComposer();

  await pressButton('Send notice');

  expect(await screen.findByText('Write the message in at least one language.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send' })).toBeNull();
});

test('a notice that failed is sent again under the same id', async () => {
  const { gateway, pressButton } = await renderComposer();
  const send = jest.spyOn(gateway, 'send');
  gateway.failure = new RequestError('timeout', 'No response');
  fireEvent.changeText(screen.getByLabelText('Message in English'), TEXT);
  await pressButton('Send notice');
  await pressButton('Send');
  await screen.findByText(/^No connection/);

  await pressButton('Cancel');
  await pressButton('Send notice');
  await pressButton('Send');

  await waitFor(() => expect(send).toHaveBeenCalledTimes(2));
  expect(send.mock.calls[1]).toEqual(send.mock.calls[0]);
});

test('sending is disabled offline', async () => {
  await renderComposer({ isOnline: false });

  await waitFor(() => expect(screen.getByRole('button', { name: 'Send notice' })).toBeDisabled());
});
