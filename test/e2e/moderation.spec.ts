import { getDateFromToday } from '../../dev/sample-data/postActions';
import { expect, test } from './support/fixtures';
import { addReports, createLivePost, createOwner, createPendingPost } from './support/posts';

const getOwnedPost = async (owner) => (await owner.api.call('get_my_business', {})).posts[0];

async function openPendingPost(app, createAccount) {
  const owner = await createOwner(createAccount);
  const post = await createPendingPost(owner);
  await app.open('/moderation', { account: await createAccount({ role: 'moderator' }) });
  return { owner, post };
}

test(
  'the third report removes a post from the list and shows it as Hidden to its owner',
  { tag: '@acceptance-10' },
  async ({ app, createAccount, page }) => {
    const { post, owner } = await createLivePost(createAccount);
    await addReports(createAccount, post.id, 2);
    await app.open('/events');
    await page.getByRole('radio', { name: 'Deals' }).click();
    await page.getByTestId('post-card').click();

    await page.getByRole('button', { name: 'Report or block' }).click();
    await page.getByRole('radio', { name: 'Misleading' }).click();
    await page.getByRole('button', { name: 'Send report' }).click();

    await expect(page.getByText('This post was taken down')).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();
    await expect(page.getByText('Nothing listed near you yet')).toBeVisible();
    await app.open('/business', { account: owner });
    await expect(page.getByTestId('post-status')).toHaveText('Hidden');
  },
);

test('a post that reports hid shows their reasons and can be restored', async ({
  app,
  createAccount,
  page,
}) => {
  const { post, owner, moderator } = await createLivePost(createAccount);
  await addReports(createAccount, post.id, 3);
  await app.open('/moderation', { account: moderator });
  await page.getByRole('radio', { name: 'Reported · 1' }).click();
  await expect(page.getByText('Spam · 3')).toBeVisible();

  await page.getByRole('button', { name: 'Restore:' }).click();

  await expect(page.getByText('No open reports')).toBeVisible();
  expect(await getOwnedPost(owner)).toMatchObject({ status: 'live' });
});

test('a hidden post moves to the Hidden queue', async ({ app, createAccount, page }) => {
  const { post, moderator } = await createLivePost(createAccount);
  await addReports(createAccount, post.id, 1);
  await app.open('/moderation', { account: moderator });
  await page.getByRole('radio', { name: 'Reported' }).click();

  await page.getByRole('button', { name: 'Hide:' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Hide' }).click();

  await page.getByRole('radio', { name: 'Hidden · 1' }).click();
  await expect(page.getByRole('button', { name: `Restore: ${post.title}` })).toBeVisible();
});

test('a rejection stores its reason', async ({ app, createAccount, page }) => {
  const { owner } = await openPendingPost(app, createAccount);

  await page.getByRole('button', { name: 'Reject:' }).click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Name the brand');
  await page.getByRole('dialog').getByRole('button', { name: 'Reject' }).click();

  await expect(page.getByText('Post rejected')).toBeVisible();
  expect(await getOwnedPost(owner)).toMatchObject({
    status: 'rejected',
    rejectReason: 'Name the brand',
  });
});

test('approving a post that was just edited shows the new revision instead', async ({
  app,
  createAccount,
  page,
}) => {
  const { owner, post } = await openPendingPost(app, createAccount);
  await expect(page.getByText(post.title)).toBeVisible();
  const today = getDateFromToday(0);
  const body = { ...post, title: 'An unreviewed title', startDate: today, endDate: today };
  await owner.api.call('update_post', { path: { id: post.id }, body });

  await page.getByRole('button', { name: 'Approve:' }).click();

  await expect(page.getByText('The owner has just changed this post')).toBeVisible();
  await expect(page.getByText('An unreviewed title')).toBeVisible();
  expect(await getOwnedPost(owner)).toMatchObject({ status: 'pending' });
});

test('a garbage response leaves a way to retry', async ({
  app,
  createAccount,
  overrides,
  page,
}) => {
  overrides.add({ path: '/api/moderation/posts', response: { body: { items: 7 } } });
  await openPendingPost(app, createAccount);
  await expect(page.getByText('Couldn’t load the queue')).toBeVisible();
  overrides.clear();

  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByTestId('review-card')).toBeVisible();
});

test('a stalled decision cannot be sent twice and completes later', async ({
  app,
  createAccount,
  overrides,
  page,
}) => {
  const { post } = await openPendingPost(app, createAccount);
  overrides.add({ path: `/api/moderation/posts/${post.id}/decisions`, response: 'stall' });

  await page.getByRole('button', { name: 'Approve:' }).click();

  await expect(page.getByRole('button', { name: 'Approve:' })).toBeDisabled();
  await expect(page.getByRole('button', { name: 'Reject:' })).toBeDisabled();
  overrides.clear();
  await expect(page.getByText('Post approved')).toBeVisible();
});
