import { defineScenario, expect } from './support/scenario';

defineScenario('privacy', async ({ app, page }) => {
  await app.open('/privacy', { account: null });
  await expect(page.getByText('privacy@example.test')).toBeVisible();
});

defineScenario('privacy-web-page', async ({ page, language }) => {
  await page.goto(`/api/privacy?language=${language}`);
});

defineScenario('about', async ({ app, page }) => {
  await app.open('/about');
  await expect(page.getByText('privacy@example.test')).toBeVisible();
});

defineScenario('delete-account', async ({ app, page }) => {
  await app.open('/delete-account');
  await page.getByRole('textbox').fill('DELETE');
});

defineScenario('delete-account-failed', async ({ app, page, t, overrides }) => {
  overrides.add({ path: '/api/me', method: 'DELETE', response: { status: 503 } });
  await app.open('/delete-account');
  await page.getByRole('textbox').fill('DELETE');
  await page.getByRole('button', { name: t('legal:deletion.submit') }).click();
  await expect(page.getByText(t('legal:deletion.failed'))).toBeVisible();
});
