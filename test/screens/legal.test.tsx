import { Image } from 'expo-image';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { currentAreaValue } from '../../core/area';
import policy from '../../server/data/privacy-policy.json';
import { respondWithProblem } from '../support/fakeHttp';
import { gomtiNagar } from '../support/fixtures';
import { renderApp } from '../support/renderApp';

const getDeleteButton = () => screen.getByRole('button', { name: 'Delete my account' });
const typeConfirmation = (text) =>
  fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), text);

test('both languages of the policy have the same structure', () => {
  const countParagraphs = ({ sections }) => sections.map(({ paragraphs }) => paragraphs.length);

  expect(countParagraphs(policy.hi)).toEqual(countParagraphs(policy.en));
});

test('the policy is readable signed out and offline', async () => {
  await renderApp('/privacy', { user: null, area: null, language: 'hi', isOnline: false });

  expect(screen.getByText(policy.hi.summary)).toBeOnTheScreen();
});

test('About shows the contact that the server is configured with', async () => {
  await renderApp('/about', {
    handlers: { get_operator: { name: 'Operator', email: 'help@example.test' } },
  });

  expect(await screen.findByText('help@example.test')).toBeOnTheScreen();
});

test('deletion is disabled until the exact word is typed', async () => {
  await renderApp('/delete-account');

  typeConfirmation('delete');
  expect(getDeleteButton()).toBeDisabled();

  typeConfirmation('DELETE ');
  expect(getDeleteButton()).toBeEnabled();
});

test('deletion is disabled offline', async () => {
  await renderApp('/delete-account', { isOnline: false });

  typeConfirmation('DELETE');

  await waitFor(() => expect(getDeleteButton()).toBeDisabled());
});

test('deletion clears the cached images', async () => {
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache');
  const handlers = { delete_me: { deletionRequestedAt: new Date().toISOString() } };
  const { user } = await renderApp('/delete-account', { handlers });
  typeConfirmation('DELETE');

  await user.press(getDeleteButton());

  await waitFor(() => expect(clearDiskCache).toHaveBeenCalled());
});

test('a failed deletion is shown and keeps the area', async () => {
  const handlers = { delete_me: respondWithProblem(503, 'service_unavailable') };
  const { user, services } = await renderApp('/delete-account', { handlers });
  typeConfirmation('DELETE');

  await user.press(getDeleteButton());

  expect(await screen.findByText(/couldn’t confirm/)).toBeOnTheScreen();
  expect(services.storage.read(currentAreaValue)).toEqual(gomtiNagar);
});
