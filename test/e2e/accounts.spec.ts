import { currentAreaValue } from '../../core/area';
import { areas, expect, test } from './support/fixtures';
import { signInThroughWelcome } from './support/onboarding';

test(
  'the first sign-in opens Area Setup, and Home is not reachable',
  { tag: '@acceptance-01' },
  async ({ app, page, t }) => {
    await app.open('/', { account: null });

    await signInThroughWelcome({ page, t });

    await expect(page.getByRole('heading', { name: 'Set your area' })).toBeVisible();
    await page.goto('/');
    await expect(page.getByRole('heading', { name: 'Set your area' })).toBeVisible();
    await expect(page.getByTestId('home-screen')).toHaveCount(0);
    await expect(page.getByRole('tab')).toHaveCount(0);
  },
);

test('an unknown link opens Welcome while signed out', async ({ app, page }) => {
  await app.open('/no-such-screen', { account: null });

  await expect(page.getByTestId('welcome-screen')).toBeVisible();
});

test('Back from a linked public screen opens Area Setup without an area', async ({ app, page }) => {
  await app.open('/privacy', { area: null });

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByTestId('area-setup')).toBeVisible();
});

test('a failed sign-in shows a toast and stays on Welcome', async ({ app, page, overrides, t }) => {
  overrides.add({ path: '/api/sessions', response: { status: 503 } });
  await app.open('/', { account: null });

  await signInThroughWelcome({ page, t });

  await expect(page.getByText(t('welcome:signInFailed'))).toBeVisible();
  await expect(page.getByRole('button', { name: t('welcome:signIn') })).toBeEnabled();
});

test('a revoked session signs out with a toast, and signing in restores the area', async ({
  app,
  page,
  account,
  t,
}) => {
  await account.api.call('delete_session', {});
  await app.open('/');
  await expect(page.getByText(t('session:ended.expired'))).toBeVisible();

  await signInThroughWelcome({ page, t }, account.user.authId);

  await expect(page.getByRole('button', { name: 'Gomti Nagar, change area' })).toBeVisible();
});

test('signing out revokes the token and removes the area', async ({ app, page, account }) => {
  await app.open('/settings');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByTestId('welcome-screen')).toBeVisible();
  expect(await app.readStoredValue(currentAreaValue.key)).toBeNull();
  await expect(() =>
    expect(account.api.call('get_me', {})).rejects.toMatchObject({ status: 401 }),
  ).toPass();
});

test('the language chosen in Settings reaches the server', async ({ app, page, account }) => {
  await app.open('/settings');

  await page.getByRole('button', { name: /^Language/ }).click();
  await page.getByRole('radio', { name: 'हिंदी' }).click();

  await expect(
    page.getByRole('button', { name: `इलाक़ा, ${areas.gomtiNagar.labelHi}` }),
  ).toBeVisible();
  await expect.poll(async () => (await account.api.call('get_me', {})).language).toBe('hi');
});

test.describe('on a phone set to Hindi', () => {
  test.use({ locale: 'hi-IN' });

  test('the first launch is in Hindi', async ({ page }) => {
    await page.goto('/');

    await expect(page.getByRole('button', { name: 'Google से जारी रखें' })).toBeVisible();
  });
});
