import { PERMISSION_KEY } from '../../dev/preview/notifier';
import { NOTICE_TEXTS, sendNotice } from '../e2e/support/notices';
import { defineScenario, expect } from './support/scenario';

const getSwitch = (page, label) => page.getByRole('switch', { name: new RegExp(`^${label},`) });

defineScenario('notifications-on', async ({ app, page, t }) => {
  await app.open('/settings');
  await getSwitch(page, t('notifications:channels.breaking')).click();
  await getSwitch(page, t('notifications:channels.dailyBrief')).click();
  await expect(page.getByText(t('notifications:briefTime'))).toBeVisible();
  await page.getByText(t('notifications:delayNote')).scrollIntoViewIfNeeded();
});

defineScenario('notifications-denied', async ({ app, page, t }) => {
  await app.open('/settings');
  await page.evaluate((key) => localStorage.setItem(key, 'denied'), PERMISSION_KEY);
  await getSwitch(page, t('notifications:channels.breaking')).click();
  await expect(page.getByText(t('notifications:permission.denied'))).toBeInViewport();
});

defineScenario('notices-home', async ({ app, page, createAccount }) => {
  await sendNotice(await createAccount({ role: 'moderator' }));
  await app.open('/');
  await expect(page.getByTestId('city-notice')).toBeVisible();
  await page.waitForLoadState('networkidle');
});

defineScenario('notices-list', async ({ app, page, createAccount }) => {
  const account = await createAccount({ role: 'moderator' });
  await sendNotice(account);
  await app.open('/moderation/notices', { account });
  await expect(page.getByTestId('city-notice').last()).toBeVisible();
});

defineScenario('notices-empty', async ({ app, page, t, createAccount }) => {
  await app.open('/moderation/notices', { account: await createAccount({ role: 'moderator' }) });
  await expect(page.getByText(t('notices:empty.title'))).toBeVisible();
});

defineScenario('notices-error', async ({ app, page, t, createAccount, overrides }) => {
  overrides.add({ path: '/api/moderation/notices', response: { status: 503 } });
  await app.open('/moderation/notices', { account: await createAccount({ role: 'moderator' }) });
  await expect(page.getByText(t('common:loadFailed')).last()).toBeVisible();
});

defineScenario('notices-composer', async ({ app, page, t, createAccount }) => {
  await app.open('/moderation/new-notice', { account: await createAccount({ role: 'moderator' }) });
  await page.getByLabel(t('notices:textEn')).fill(NOTICE_TEXTS.textEn);
  await page.getByLabel(t('notices:textHi')).fill(NOTICE_TEXTS.textHi);
});
