import { decidePost } from '../../dev/sample-data/postActions';
import { KM_PER_LATITUDE_DEGREE } from '../support/nearbyPosts';
import { areas, expect, test } from './support/fixtures';
import { createLivePost, createOwner, createPendingPost } from './support/posts';

const getButton = (page, name) => page.getByRole('button', { name });
const getListedPosts = (page) => page.getByTestId('post-list').getByTestId('post-card');

const createEventAt = (createAccount, title, distanceKm) =>
  createLivePost(createAccount, {
    post: { kind: 'event', title, radiusKm: 2 },
    business: { lat: areas.gomtiNagar.lat + distanceKm / KM_PER_LATITUDE_DEGREE },
  });

test('only a post whose radius reaches the exact area is listed', async ({
  app,
  page,
  createAccount,
}) => {
  await createEventAt(createAccount, 'Just inside', 1.9);
  await createEventAt(createAccount, 'Just outside', 2.1);

  await app.open('/events');

  await expect(getListedPosts(page)).toHaveText([/Just inside/]);
});

test('scrolling loads the next page', async ({ app, page, createAccount }) => {
  const moderator = await createAccount({ role: 'moderator' });
  for (let ownerIndex = 0; ownerIndex < 3; ownerIndex += 1) {
    const owner = await createOwner(createAccount);
    for (let postIndex = 0; postIndex < 7; postIndex += 1) {
      await decidePost(moderator, await createPendingPost(owner, { kind: 'event' }), 'approve');
    }
  }
  await createEventAt(createAccount, 'The farthest event', 1.5);
  await app.open('/events');
  await getListedPosts(page).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('The farthest event')).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('saved posts are listed after an offline restart', async ({ app, page, createAccount }) => {
  await createEventAt(createAccount, 'Saved event', 1);
  await app.open('/events');
  await expect(getListedPosts(page)).toHaveCount(1);

  await app.goOffline();
  await page.reload();

  await expect(getListedPosts(page)).toHaveText([/Saved event/]);
  await expect(page.getByText(/Offline — showing saved content/)).toBeVisible();
});

test('a report is stored and cannot be repeated', async ({ app, page, createAccount }) => {
  const { post, owner } = await createLivePost(createAccount);
  await app.open(`/posts/${post.id}`);

  await getButton(page, 'Report or block').click();
  await page.getByRole('radio', { name: 'Misleading' }).click();
  await getButton(page, 'Send report').click();
  await expect(page.getByText(/A moderator will look at it/)).toBeVisible();
  await getButton(page, 'Report or block').click();

  await expect(page.getByText('You’ve already reported this post.')).toBeVisible();
  expect((await owner.api.call('get_my_business', {})).posts[0].reportCount).toBe(1);
});

test('a blocked business disappears until it is unblocked in Settings', async ({
  app,
  page,
  createAccount,
}) => {
  await createEventAt(createAccount, 'Unwelcome event', 1);
  await app.open('/events');
  await getListedPosts(page).click();
  await getButton(page, 'Report or block').click();
  await getButton(page, 'Block this business').click();
  await expect(page.getByText('Nothing listed near you yet')).toBeVisible();

  await getButton(page, 'Settings').click();
  await getButton(page, 'Blocked businesses').click();
  await getButton(page, /^Unblock/).click();
  await expect(page.getByText('No blocked businesses')).toBeVisible();
  await page.goBack();
  await page.goBack();

  await expect(getListedPosts(page)).toHaveCount(1);
});

test('a post hidden after the list loaded explains itself and leaves the list', async ({
  app,
  page,
  createAccount,
}) => {
  const { post, moderator } = await createEventAt(createAccount, 'Soon hidden', 1);
  await app.open('/events');
  await expect(getListedPosts(page)).toHaveCount(1);
  await decidePost(moderator, post, 'hide');

  await getListedPosts(page).click();
  await expect(page.getByText('This post was taken down')).toBeVisible();
  await getButton(page, 'See what else is near you').click();

  await expect(page.getByText('Nothing listed near you yet')).toBeVisible();
});

test('a garbage response leaves a way to retry', async ({ app, page, overrides }) => {
  overrides.add({ path: '/api/posts', response: { body: { posts: 5 } } });
  await app.open('/events');
  await expect(page.getByText('Couldn’t load events and deals')).toBeVisible();

  overrides.clear();
  await getButton(page, 'Try again').click();

  await expect(page.getByText('Nothing listed near you yet')).toBeVisible();
});

test('the detail draws its pin on the bundled map', async ({ app, page, createAccount }) => {
  const { post } = await createLivePost(createAccount);

  await app.open(`/posts/${post.id}`);

  await expect(page.getByTestId('rendered-map')).toBeVisible();
});
