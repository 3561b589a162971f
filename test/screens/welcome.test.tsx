import { screen } from 'expo-router/testing-library';

import { currentAreaValue } from '../../core/area';
import { respondWithProblem } from '../support/fakeHttp';
import { gomtiNagar, resident } from '../support/fixtures';
import { renderApp } from '../support/renderApp';

const signedOut = { user: null, area: null };
const findSignInButton = () => screen.findByRole('button', { name: 'Continue with Google' });

test('a signed-out user who opens a guarded route sees Welcome', async () => {
  await renderApp('/settings', signedOut);

  expect(await findSignInButton()).toBeOnTheScreen();
});

test('the language toggle translates Welcome', async () => {
  const { user } = await renderApp('/', signedOut);

  await user.press(screen.getByRole('radio', { name: 'हिं' }));

  expect(await screen.findByRole('button', { name: 'Google से जारी रखें' })).toBeOnTheScreen();
});

test('a refused sign-in shows a toast and stays on Welcome', async () => {
  const handlers = { create_session: respondWithProblem(401, 'invalid_id_token') };
  const { user } = await renderApp('/', { ...signedOut, handlers });

  await user.press(await findSignInButton());

  expect(await screen.findByText('Couldn’t sign in. Please try again.')).toBeOnTheScreen();
  expect(await findSignInButton()).toBeOnTheScreen();
});

test('the first sign-in leads to Area Setup', async () => {
  const handlers = { create_session: { token: 'new-token', user: resident } };
  const { user } = await renderApp('/', { ...signedOut, handlers });

  await user.press(await findSignInButton());

  expect(screen).toHavePathname('/setup');
});

test('a 401 returns to Welcome with a toast and keeps the area', async () => {
  const handlers = { get_me: respondWithProblem(401, 'unauthorized') };
  const { services } = await renderApp('/', { handlers });

  expect(await screen.findByText('You were signed out. Please sign in again.')).toBeOnTheScreen();
  expect(await findSignInButton()).toBeOnTheScreen();
  expect(services.storage.read(currentAreaValue)).toEqual(gomtiNagar);
});

test('signing out returns to Welcome', async () => {
  const { user } = await renderApp('/settings', { handlers: { delete_session: '' } });

  await user.press(screen.getByRole('button', { name: 'Sign out' }));
  await user.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));

  expect(await findSignInButton()).toBeOnTheScreen();
});
