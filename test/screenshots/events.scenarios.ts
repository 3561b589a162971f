import { decidePost, uploadSampleImage } from '../../dev/sample-data/postActions';
import { createLivePost, createOwner } from '../e2e/support/posts';
import { areas, defineScenario, expect } from './support/scenario';

const getListedPosts = (page) => page.getByTestId('post-list').getByTestId('post-card');

async function openList({ app, page, t }, kind) {
  await app.open('/events');
  await page.getByRole('radio', { name: t(`posts:lists.${kind}`) }).click();
  await expect(getListedPosts(page).first()).toBeVisible();
}

async function openFirstPost({ app, page, t }, kind) {
  await openList({ app, page, t }, kind);
  await getListedPosts(page).first().click();
  await expect(page.getByTestId('post-screen')).toBeVisible();
  await expect(page.getByTestId('rendered-map')).toBeAttached();
}

defineScenario('events', ({ app, page, t }) => openList({ app, page, t }, 'event'));

defineScenario('events-deals', ({ app, page, t }) => openList({ app, page, t }, 'offer'));

defineScenario('events-long-names', async ({ app, page, t, createAccount }) => {
  await createLivePost(createAccount, {
    post: { title: 'Flat 35% off on all winter jackets, shawls, blankets and thermals for a week' },
    business: { name: 'Shri Radhe Krishna Readymade Garments and General Store' },
  });
  await openList({ app, page, t }, 'offer');
});

defineScenario('events-categories', async ({ app, page, t }) => {
  await openList({ app, page, t }, 'offer');
  await page.getByRole('button', { name: t('posts:category') }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
});

defineScenario('events-offline', async ({ app, page, t }) => {
  await openList({ app, page, t }, 'event');
  await app.goOffline();
  await expect(page.getByTestId('offline-banner')).toBeVisible();
});

defineScenario('events-empty', async ({ app, page, t }) => {
  await app.open('/events', { area: areas.laitumkhrah });
  await expect(page.getByText(t('posts:empty.title'))).toBeVisible();
});

defineScenario('events-loading', async ({ app, page, overrides }) => {
  overrides.add({ path: '/api/posts', response: 'stall' });
  await app.open('/events');
  await expect(page.getByRole('progressbar')).toBeVisible();
});

defineScenario('events-error', async ({ app, page, overrides, t }) => {
  overrides.add({ path: '/api/posts', response: { status: 503 } });
  await app.open('/events');
  await expect(page.getByText(t('posts:loadFailed'))).toBeVisible();
});

defineScenario('post-event', ({ app, page, t }) => openFirstPost({ app, page, t }, 'event'));

defineScenario('post-offer', ({ app, page, t }) => openFirstPost({ app, page, t }, 'offer'));

defineScenario('post-photo', async ({ app, page, createAccount }) => {
  const owner = await createOwner(createAccount);
  const imageId = await uploadSampleImage(owner);
  const { post } = await createLivePost(createAccount, { owner, post: { imageId } });
  await app.open(`/posts/${post.id}`);
  await expect(page.getByTestId('rendered-map')).toBeAttached();
});

defineScenario('post-report', async ({ app, page, t }) => {
  await openFirstPost({ app, page, t }, 'offer');
  await page.getByRole('button', { name: t('posts:report.open') }).click();
  await page.getByRole('radio', { name: t('posts:reportReasons.misleading') }).click();
});

defineScenario('post-hidden', async ({ app, page, t, createAccount }) => {
  const { post, moderator } = await createLivePost(createAccount);
  await decidePost(moderator, post, 'hide');
  await app.open(`/posts/${post.id}`);
  await expect(page.getByText(t('posts:unavailable.post_hidden.title'))).toBeVisible();
});

defineScenario('blocked-businesses', async ({ app, page, account, createAccount }) => {
  const { post } = await createLivePost(createAccount);
  await account.api.call('block_business', { path: { id: post.businessId } });
  await app.open('/blocked-businesses');
  await expect(page.getByText(post.businessName)).toBeVisible();
});

defineScenario('blocked-businesses-empty', async ({ app, page, t }) => {
  await app.open('/blocked-businesses');
  await expect(page.getByText(t('posts:block.emptyTitle'))).toBeVisible();
});
