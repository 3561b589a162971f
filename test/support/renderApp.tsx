import { act, renderRouter, screen, userEvent, waitFor } from 'expo-router/testing-library';

import { userValue } from '../../core/account';
import { currentAreaValue } from '../../core/area';
import { languageValue } from '../../core/preferences';
import { ServicesContext } from '../../state/services';
import { createFakeHttp } from './fakeHttp';
import { setFakeNetworkConnected } from './fakeNetwork';
import { createFakeServices, createMemoryTokenStore } from './fakeServices';
import { gomtiNagar, resident } from './fixtures';

/**
 * Renders the whole app at `path` on fake services and fake timers. `user: null` is signed out,
 * `area: null` has no area, and `storedValues` holds `[definition, value]` pairs.
 */
export async function renderApp(
  path,
  {
    user = resident,
    area = gomtiNagar,
    language = 'en',
    isOnline = true,
    handlers = {},
    storedValues = [],
    services: serviceOverrides = {},
  } = {},
) {
  const allHandlers = { get_me: user && { ...user, language }, ...handlers };
  const { http, getRequests } = createFakeHttp(allHandlers);
  const tokenStore = createMemoryTokenStore(user && 'session-token');
  const services = createFakeServices({ http, tokenStore, ...serviceOverrides });

  const values = [
    [languageValue, language],
    [userValue, user],
    [currentAreaValue, area],
    ...storedValues,
  ];
  for (const [definition, value] of values) {
    if (value !== null) await services.storage.write(definition, value);
  }
  setFakeNetworkConnected(isOnline);

  renderRouter('./app', {
    initialUrl: path,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await waitFor(() => expect(screen.getAllByRole('button')).not.toHaveLength(0));

  return {
    services,
    getRequests,
    /** Assign to this to change a response during the test. */
    handlers: allHandlers,
    user: userEvent.setup({ advanceTimers: jest.advanceTimersByTime }),
    setOnline: (value) => act(async () => setFakeNetworkConnected(value)),
  };
}
