import { testLogins } from '../../dev/testLogins';
import { getSubmitButton, getTitleInput, pickDate, pickPhoto } from '../e2e/support/business';
import { addReports, createLivePost, createOwner } from '../e2e/support/posts';
import { defineScenario, expect } from './support/scenario';

const LONG_NAME = 'Shri Radhe Krishna Pure Vegetarian Bhojanalaya and Caterers';
const LONG_TITLE =
  'Unlimited Rajasthani and Gujarati thali with two sweets, every weekday till 4 pm';

defineScenario('business-intro', async ({ app, page, t }) => {
  await app.open('/business');
  await expect(page.getByText(t('business:intro.title'))).toBeVisible();
});

defineScenario('business-posts', async ({ app, backend, page }) => {
  await app.open('/business', { account: await backend.signIn(testLogins.owner) });
  await expect(page.getByTestId('owned-post').first()).toBeVisible();
});

defineScenario('business-empty', async ({ app, createAccount, page, t }) => {
  await app.open('/business', { account: await createOwner(createAccount) });
  await expect(page.getByText(t('business:list.emptyTitle'))).toBeVisible();
});

defineScenario('business-offline-long-names', async ({ app, createAccount, page, t }) => {
  const { post, owner } = await createLivePost(createAccount, {
    business: { name: LONG_NAME },
    post: { title: LONG_TITLE },
  });
  await addReports(createAccount, post.id, 3);
  await app.open('/business', { account: owner });
  await expect(page.getByTestId('owned-post')).toBeVisible();
  await app.goOffline();
  await expect(page.getByText(t('business:offline'))).toBeVisible();
});

defineScenario('business-profile-errors', async ({ app, page, t }) => {
  await app.open('/business/profile');
  await page.getByRole('button', { name: t('save') }).click();
  await expect(page.getByText(t('business:fieldErrors.invalid_phone'))).toBeVisible();
});

defineScenario('business-profile-location', async ({ app, page, t }) => {
  await app.open('/business/profile');
  await page.getByRole('button', { name: t('business:profile.chooseLocation') }).click();
  await expect(page.getByRole('searchbox')).toBeVisible();
});

defineScenario('business-post-new', async ({ app, createAccount, page, t }) => {
  await app.open('/business/posts/new', { account: await createOwner(createAccount) });
  await expect(getTitleInput(page, t)).toBeVisible();
});

defineScenario('business-post-date-error', async ({ app, createAccount, page, t }) => {
  await app.open('/business/posts/new', { account: await createOwner(createAccount) });
  await pickDate(page, t, 'startDate', 10);
  await getSubmitButton(page, t).click();
  await page.getByRole('radio', { name: '10' }).click();
});

defineScenario('business-post-uploading', async ({ app, createAccount, overrides, page, t }) => {
  const { post, owner } = await createLivePost(createAccount);
  overrides.add({ path: '/api/images', response: 'stall' });
  await app.open(`/business/posts/${post.id}`, { account: owner });
  await pickPhoto(page, t);
  await getSubmitButton(page, t).click();
  await expect(page.getByRole('progressbar')).toBeVisible();
});

defineScenario('business-post-rules', async ({ app, createAccount, page, sql, t }) => {
  const owner = await createOwner(createAccount);
  await sql('UPDATE businesses SET rules_accepted_at = NULL WHERE owner_id = $1', [owner.user.id]);
  await app.open('/business/posts/new', { account: owner });
  await getTitleInput(page, t).fill(LONG_TITLE);
  await getSubmitButton(page, t).click();
  await page.getByRole('button', { name: t('business:rules.accept') }).hover();
});
