import { expect, test } from './support/fixtures';

async function confirmDeletion(page) {
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await page.getByRole('button', { name: 'Delete my account' }).click();
}

async function expectClearedDevice(page) {
  await expect(page.getByRole('button', { name: 'Continue with Google' })).toBeVisible();
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual([]);
}

test(
  'deleting the account returns to Welcome and leaves no area',
  { tag: '@acceptance-12' },
  async ({ app, page, account }) => {
    await app.open('/');
    await page.getByRole('button', { name: 'Settings' }).click();
    await page.getByRole('button', { name: 'Delete account' }).click();

    await confirmDeletion(page);

    await expectClearedDevice(page);
    await expect(account.api.call('get_me', {})).rejects.toMatchObject({ status: 401 });
  },
);

test('a lost response still ends in a cleared device', async ({
  app,
  page,
  account,
  overrides,
}) => {
  await app.open('/delete-account');
  overrides.add({ path: '/api/me', method: 'DELETE', response: 'disconnect' });
  await confirmDeletion(page);
  await expect(page.getByText(/couldn’t confirm/)).toBeVisible();
  await account.api.call('delete_me', {});

  await page.reload();

  await expectClearedDevice(page);
});

test('a garbage response is not taken as a confirmation', async ({ app, page, overrides }) => {
  await app.open('/delete-account');
  overrides.add({ path: '/api/me', method: 'DELETE', response: { body: '<html>' } });

  await confirmDeletion(page);

  await expect(page.getByText(/couldn’t confirm/)).toBeVisible();
  expect(await app.readStoredValue('account/currentArea')).not.toBeNull();
});

test('a stalled deletion completes when the server answers', async ({ app, page, overrides }) => {
  await app.open('/delete-account');
  overrides.add({ path: '/api/me', method: 'DELETE', response: 'stall' });
  await confirmDeletion(page);
  await expect(page.getByRole('button', { name: 'Delete my account' })).toBeDisabled();

  overrides.clear();

  await expectClearedDevice(page);
});

test('the public page deletes an account without the app', async ({ page, account, request }) => {
  const { idToken } = await (
    await request.post('/google/id-tokens', {
      data: { subject: account.subject, name: account.name },
    })
  ).json();
  // Stands in for Google's library, which passes the ID token to the callback that the page names.
  await page.route('https://accounts.google.com/gsi/client', (route) =>
    route.fulfill({
      contentType: 'text/javascript',
      body: `window[g_id_onload.dataset.callback]({ credential: '${idToken}' })`,
    }),
  );
  await page.goto('/api/privacy');
  await page.getByRole('link', { name: 'Delete your account' }).click();

  await confirmDeletion(page);

  await expect(page.getByText('Your account is deleted.')).toBeVisible();
  await expect(account.api.call('get_me', {})).rejects.toMatchObject({ status: 401 });
});

test('the privacy policy opens from Welcome with the contact of the operator', async ({
  app,
  page,
}) => {
  await app.open('/', { account: null });

  await page.getByText('Privacy policy').click();

  await expect(page.getByRole('heading', { name: 'What stays on your phone' })).toBeVisible();
  await expect(page.getByText('privacy@example.test')).toBeVisible();
});
