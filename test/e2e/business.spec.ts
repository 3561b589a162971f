import { decidePost } from '../../dev/sample-data/postActions';
import { getSubmitButton, getTitleInput, pickDate, pickPhoto } from './support/business';
import { areas, expect, test } from './support/fixtures';
import { createLivePost, createOwner, createPendingPost } from './support/posts';

const TITLE = 'Two kachoris for the price of one';

const listPosts = async (owner) => (await owner.api.call('get_my_business', {})).posts;

test('an offer goes from a new profile to a counted view', async ({
  account,
  app,
  createAccount,
  page,
  t,
}) => {
  await test.step('the owner creates a profile', async () => {
    await app.open('/settings');
    await page.getByRole('button', { name: 'My Business' }).click();
    await page.getByRole('button', { name: 'Set up my business' }).click();
    await page.getByRole('textbox', { name: 'Business name' }).fill('Gupta Chaat Corner');
    await page.getByRole('button', { name: 'Choose a category' }).click();
    await page.getByRole('radio', { name: 'Food & drink' }).click();
    await page.getByRole('textbox', { name: 'Phone number' }).fill('(०००००) 123-45');
    await page.getByRole('button', { name: 'Choose a location' }).click();
    await page.getByRole('searchbox').fill('Gomti Nagar Lucknow');
    await page.getByTestId('place-results').getByRole('button').first().click();
    await page.getByRole('button', { name: 'Save' }).click();
  });

  await test.step('the owner submits an offer with a photo', async () => {
    await page.getByRole('button', { name: 'New post' }).click();
    await getTitleInput(page, t).fill(TITLE);
    await pickPhoto(page, t);
    await getSubmitButton(page, t).click();
    await page.getByRole('button', { name: 'Accept and send' }).click();
    await expect(page.getByTestId('post-status')).toHaveText('Pending review');
  });

  await test.step('a moderator approves it', async () => {
    await app.open('/settings', { account: await createAccount({ role: 'moderator' }) });
    await page.getByRole('button', { name: 'Moderation' }).click();
    await page.getByRole('button', { name: `Approve: ${TITLE}` }).click();
    await expect(page.getByText('All caught up')).toBeVisible();
  });

  await test.step('a neighbour opens it', async () => {
    await app.open('/events', { account: await createAccount() });
    await page.getByRole('radio', { name: 'Deals' }).click();
    await expect(page.getByTestId('post-card').locator('img')).toBeVisible();
    const viewResponse = page.waitForResponse('**/views');
    await page.getByTestId('post-card').click();
    await viewResponse;
  });

  await app.open('/business', { account });
  await expect(page.getByTestId('post-status')).toHaveText('Live');
  await expect(page.getByText('1 view', { exact: true })).toBeVisible();
});

test(
  'an offer that ends before it starts is not saved',
  { tag: '@acceptance-09' },
  async ({ app, createAccount, page, t }) => {
    const owner = await createOwner(createAccount);
    await app.open('/business/posts/new', { account: owner });
    await getTitleInput(page, t).fill(TITLE);
    await pickDate(page, t, 'startDate', 5);
    await pickDate(page, t, 'endDate', 4);

    await getSubmitButton(page, t).click();

    await expect(page.getByText('Please check: End date')).toBeVisible();
    await expect(page.getByText('The end date can’t be before the start date.')).toBeVisible();
    expect(await listPosts(owner)).toEqual([]);
  },
);

test.describe('on a phone set to another time zone', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a picked date is that day in IST', async ({ app, createAccount, page, t }) => {
    const owner = await createOwner(createAccount);
    const { endsAt } = await createPendingPost(await createOwner(createAccount));
    await app.open('/business/posts/new', { account: owner });
    await getTitleInput(page, t).fill(TITLE);
    await pickDate(page, t, 'endDate', 2);

    await getSubmitButton(page, t).click();

    await expect.poll(() => listPosts(owner)).toMatchObject([{ endsAt }]);
  });
});

test('the current location is saved exactly, after a warning that it is public', async ({
  app,
  context,
  createAccount,
  page,
}) => {
  const owner = await createOwner(createAccount);
  const { lat, lon } = areas.kothrud;
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: lat, longitude: lon });
  await app.open('/business/profile', { account: owner });
  await page.getByRole('button', { name: /^Location/ }).click();
  await expect(page.getByRole('dialog').getByText('This location is public')).toBeVisible();

  await page.getByRole('button', { name: 'Use my current location' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect
    .poll(() => owner.api.call('get_my_business', {}))
    .toMatchObject({ business: { lat, lon, locationLabel: expect.stringContaining('Pune') } });
});

test('leaving a changed profile asks first', async ({ app, createAccount, page }) => {
  await app.open('/business', { account: await createOwner(createAccount) });
  await page.getByRole('button', { name: 'Edit business' }).click();
  await page.getByRole('textbox', { name: 'Business name' }).fill('Unsaved name');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Discard', exact: true }).click();

  await expect(page.getByText('No posts yet')).toBeVisible();
});

test('a draft and its photo survive a failed upload and a restart', async ({
  app,
  createAccount,
  overrides,
  page,
  t,
}) => {
  const owner = await createOwner(createAccount);
  overrides.add({ path: '/api/images', count: 1, response: { status: 503 } });
  await app.open('/business/posts/new', { account: owner });
  await getTitleInput(page, t).fill(TITLE);
  await pickPhoto(page, t);
  await getSubmitButton(page, t).click();
  await expect(page.getByText('Your draft is saved.')).toBeVisible();

  await page.reload();
  await getSubmitButton(page, t).click();

  await expect
    .poll(() => listPosts(owner))
    .toMatchObject([{ title: TITLE, image: { id: expect.any(String) } }]);
});

test('a retry after a lost response and a restart makes no duplicate', async ({
  app,
  createAccount,
  page,
  t,
}) => {
  const owner = await createOwner(createAccount);
  await app.open('/business/posts/new', { account: owner });
  await page.route('**/api/posts', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await getTitleInput(page, t).fill(TITLE);
  await getSubmitButton(page, t).click();
  await expect(page.getByText('Your draft is saved.')).toBeVisible();
  expect(await listPosts(owner)).toHaveLength(1);

  await page.reload();
  await getSubmitButton(page, t).click();

  await expect(page.getByRole('button', { name: 'New post' })).toBeVisible();
  expect(await listPosts(owner)).toHaveLength(1);
});

test('a stalled upload can be left, and its draft stays locked until it completes', async ({
  app,
  createAccount,
  overrides,
  page,
  t,
}) => {
  overrides.add({ path: '/api/images', response: 'stall' });
  await app.open('/business/posts/new', { account: await createOwner(createAccount) });
  await getTitleInput(page, t).fill(TITLE);
  await pickPhoto(page, t);
  await getSubmitButton(page, t).click();
  await expect(page.getByRole('progressbar', { name: 'Uploading photo' })).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: 'Continue your draft' })).toBeDisabled();
  overrides.clear();
  await expect(page.getByText('Sent for review')).toBeVisible();
});

test('a save that fails after the owner has left the form is reported', async ({
  app,
  createAccount,
  page,
  t,
}) => {
  await app.open('/business/posts/new', { account: await createOwner(createAccount) });
  const heldRoute = new Promise((resolve) => void page.route('**/api/posts', resolve));
  await getTitleInput(page, t).fill(TITLE);
  await getSubmitButton(page, t).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('No posts yet')).toBeVisible();

  await (await heldRoute).abort();

  await expect(page.getByText('Your draft is saved.')).toBeVisible();
});

test('a garbage response leaves a way to retry', async ({ app, overrides, page }) => {
  overrides.add({ path: '/api/business', response: { body: '<html>' } });
  await app.open('/business');
  await expect(page.getByText('Couldn’t load your business')).toBeVisible();
  overrides.clear();

  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByRole('button', { name: 'Set up my business' })).toBeVisible();
});

test('offline, the saved posts show and posting is disabled', async ({
  app,
  createAccount,
  page,
}) => {
  const { owner } = await createLivePost(createAccount);
  await app.open('/business', { account: owner });
  await expect(page.getByTestId('owned-post')).toBeVisible();

  await app.goOffline();
  await page.reload();

  await expect(page.getByTestId('post-status')).toHaveText('Live');
  await expect(page.getByText('Connect to post')).toBeVisible();
  await expect(page.getByRole('button', { name: 'New post' })).toBeDisabled();
});

test('a live post can be paused and resumed', async ({ app, createAccount, page }) => {
  const { owner } = await createLivePost(createAccount);
  await app.open('/business', { account: owner });

  await page.getByRole('button', { name: 'Pause:' }).click();
  await expect(page.getByTestId('post-status')).toHaveText('Paused');

  await page.getByRole('button', { name: 'Resume:' }).click();
  await expect(page.getByTestId('post-status')).toHaveText('Live');
});

test('a rejected post can be corrected and sent again', async ({ app, createAccount, page, t }) => {
  const owner = await createOwner(createAccount);
  const moderator = await createAccount({ role: 'moderator' });
  await decidePost(moderator, await createPendingPost(owner), 'reject', 'Name the brand');
  await app.open('/business', { account: owner });
  await expect(page.getByText('Moderator: Name the brand')).toBeVisible();

  await page.getByRole('button', { name: 'Edit:' }).click();
  await getTitleInput(page, t).fill(TITLE);
  await getSubmitButton(page, t).click();

  await expect(
    page.getByRole('button', { name: new RegExp(`^${TITLE}.*Pending review`) }),
  ).toBeVisible();
});

test('a post is deleted after confirmation', async ({ app, createAccount, page }) => {
  const { owner } = await createLivePost(createAccount);
  await app.open('/business', { account: owner });

  await page.getByRole('button', { name: 'Delete:' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText('No posts yet')).toBeVisible();
  expect(await listPosts(owner)).toEqual([]);
});
