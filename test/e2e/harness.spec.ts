import { expect, test } from './support/fixtures';

test('the preview starts signed in without a network', async ({ app, page, t }) => {
  await app.open('/');
  await app.goOffline();

  await page.reload();

  await expect(page.getByRole('tab', { name: t('tabs.emergency') })).toBeVisible();
});

test('an override with a count affects that many requests', async ({ overrides, request }) => {
  overrides.add({ path: '/api/health', count: 1, response: { status: 503 } });

  expect((await request.get('/api/health')).status()).toBe(503);
  expect((await request.get('/api/health')).status()).toBe(200);
});

test('the token issuer is closed to pages on other hosts', async ({ request }) => {
  const response = await request.fetch('/google/id-tokens', {
    method: 'OPTIONS',
    headers: { Origin: 'https://example.com' },
  });

  expect(response.headers()).not.toHaveProperty('access-control-allow-origin');
});
