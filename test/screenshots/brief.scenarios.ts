import { DAY_MS } from '../../core/time';
import { areas, defineScenario, expect } from './support/scenario';

async function openBrief({ app, page }, options = {}) {
  await app.open('/brief', options);
  await expect(page.getByTestId('brief-text')).toBeVisible();
}

defineScenario('brief', ({ app, page }) => openBrief({ app, page }));

defineScenario('brief-without-news', ({ app, page }) =>
  openBrief({ app, page }, { area: areas.laitumkhrah }),
);

defineScenario('brief-feedback', async ({ app, page, t }) => {
  await openBrief({ app, page });
  await page.getByRole('radio', { name: t('brief:feedback.unhelpful') }).click();
  await expect(page.getByText(t('brief:feedback.reasons.other'))).toBeInViewport();
});

defineScenario('brief-limit', async ({ app, page, t }) => {
  await openBrief({ app, page });
  for (const total of [3, 2, 1]) {
    await page.getByRole('button', { name: t('brief:regenerationsLeft', { total }) }).click();
  }
  await page.getByText(t('brief:limitReached')).scrollIntoViewIfNeeded();
});

defineScenario('brief-yesterday-offline', async ({ app, page, t }) => {
  await openBrief({ app, page });
  await app.goOffline();
  await page.clock.setSystemTime(Date.now() + DAY_MS);
  await page.reload();
  await expect(page.getByRole('heading', { name: t('brief:yesterdayTitle') })).toBeVisible();
});

for (const [name, route] of [
  ['brief-screen', '/brief'],
  ['brief-card', '/'],
]) {
  defineScenario(`${name}-generating`, async ({ app, page, overrides, t }) => {
    overrides.add({ path: '/api/brief', response: 'stall' });
    const request = page.waitForRequest('**/api/brief');
    await app.open(route);
    await request;
    await expect(page.getByTestId(name).getByText(t('brief:generating'))).toBeVisible();
  });

  defineScenario(`${name}-unavailable`, async ({ app, page, overrides, t }) => {
    overrides.add({ path: '/api/brief', response: { status: 503 } });
    await app.open(route);
    await expect(page.getByTestId(name).getByText(t('brief:unavailable'))).toBeVisible();
  });
}
