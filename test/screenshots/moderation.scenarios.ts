import { decidePost, uploadSampleImage } from '../../dev/sample-data/postActions';
import { testLogins } from '../../dev/testLogins';
import { addReports, createLivePost, createOwner } from '../e2e/support/posts';
import { defineScenario, expect } from './support/scenario';

async function openQueue({ app, backend, page, t }, queue) {
  await app.open('/moderation', { account: await backend.signIn(testLogins.moderator) });
  await page.getByRole('radio', { name: t(`moderation:queues.${queue}`) }).click();
}

defineScenario('moderation-pending', async ({ app, backend, page, t }) => {
  await openQueue({ app, backend, page, t }, 'pending');
  await expect(page.getByTestId('review-card').first()).toBeVisible();
});

defineScenario('moderation-reported', async ({ app, backend, page, t }) => {
  await openQueue({ app, backend, page, t }, 'reported');
  await expect(page.getByText(t('moderation:history.title')).first()).toBeVisible();
});

defineScenario('moderation-photo', async ({ app, backend, createAccount, page, t }) => {
  const owner = await createOwner(createAccount);
  const imageId = await uploadSampleImage(owner);
  const { post, moderator } = await createLivePost(createAccount, { owner, post: { imageId } });
  await addReports(createAccount, post.id, 3);
  await decidePost(moderator, post, 'hide', 'The shop charges more than the advertised price.');
  await openQueue({ app, backend, page, t }, 'hidden');
  await expect(page.getByTestId('review-card').locator('img')).toBeVisible();
});

defineScenario('moderation-empty', async ({ app, backend, page, t }) => {
  await openQueue({ app, backend, page, t }, 'hidden');
  await expect(page.getByText(t('moderation:empty.hidden.title'))).toBeVisible();
});

defineScenario('moderation-reject', async ({ app, backend, page, t }) => {
  await openQueue({ app, backend, page, t }, 'pending');
  await page
    .getByRole('button', { name: t('moderation:actions.reject') })
    .first()
    .click();
  await page.getByRole('radio', { name: t('moderation:reason.presets.misleading') }).click();
});
