import { act, screen } from 'expo-router/testing-library';
import { RefreshControl } from 'react-native';

import { respondWith } from '../support/fakeHttp';
import { buildHeadline, buildHeadlineList } from '../support/news';
import { renderApp } from '../support/renderApp';
import { buildWeatherHandlers, FORECAST_URL } from '../support/weather';

const buildHandlers = (title, temperature) => ({
  list_headlines: buildHeadlineList([buildHeadline(title)]),
  ...buildWeatherHandlers({ temperature_2m: temperature }),
});

const pullToRefresh = () =>
  act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

async function renderFilledHome() {
  const app = await renderApp('/', { handlers: buildHandlers('Park reopens', 16) });
  await screen.findByText('Park reopens');
  await screen.findByText('16°');
  return app;
}

test('pulling down reloads headlines and weather that are still fresh', async () => {
  const { handlers } = await renderFilledHome();
  Object.assign(handlers, buildHandlers('Flyover closed', 21));

  await pullToRefresh();

  expect(await screen.findByText('Flyover closed')).toBeOnTheScreen();
  expect(await screen.findByText('21°')).toBeOnTheScreen();
});

test('a failed refresh keeps the weather and shows its time', async () => {
  const { handlers } = await renderFilledHome();
  handlers[FORECAST_URL] = respondWith(429);

  await pullToRefresh();

  expect(await screen.findByText(/^Saved \d+:\d\d/)).toBeOnTheScreen();
  expect(screen.getByText('16°')).toBeOnTheScreen();
});

test('offline with nothing saved, the banner names no time', async () => {
  await renderApp('/', { isOnline: false });

  expect(await screen.findByTestId('offline-banner')).toHaveTextContent('You’re offline');
});

test('the weather strip opens Weather', async () => {
  const { user } = await renderFilledHome();

  await user.press(screen.getByRole('button', { name: /^Weather, 16°/ }));

  expect(screen).toHavePathname('/weather');
});
