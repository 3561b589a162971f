import { areas, expect, test } from './support/fixtures';
import { NOTICE_TEXTS, sendNotice } from './support/notices';
import { createLivePost } from './support/posts';

const getBanners = (page) => page.getByTestId('system-notification');
const waitForPoll = (page) =>
  page.waitForResponse((response) => response.url().includes('/api/notifications?'));

async function enableChannel(page, label) {
  await Promise.all([waitForPoll(page), page.getByRole('switch', { name: label }).click()]);
}

async function restartAndPoll(page) {
  await Promise.all([waitForPoll(page), page.reload()]);
}

async function publishNearbyEvent(createAccount, title, radiusKm) {
  const business = { lat: areas.gomtiNagar.lat + 0.02 };
  const { post } = await createLivePost(createAccount, {
    business,
    post: { kind: 'event', title, radiusKm },
  });
  return post.id;
}

test('a notice arrives in the language of the resident and opens Home', async ({
  app,
  page,
  createAccount,
}) => {
  await app.open('/settings', { language: 'hi' });
  await enableChannel(page, /^ब्रेकिंग/);
  await sendNotice(await createAccount({ role: 'moderator' }));

  await restartAndPoll(page);
  await expect(getBanners(page)).toContainText([NOTICE_TEXTS.textHi]);
  await getBanners(page).click();

  await expect(page.getByTestId('city-notice')).toContainText(NOTICE_TEXTS.textHi);
});

test('a notification is not repeated after a restart', async ({ app, page, createAccount }) => {
  const moderator = await createAccount({ role: 'moderator' });
  await app.open('/settings');
  await enableChannel(page, /^Breaking/);
  await sendNotice(moderator);
  await restartAndPoll(page);
  await expect(getBanners(page)).toHaveCount(1);
  await sendNotice(moderator);

  await restartAndPoll(page);

  await expect(getBanners(page)).toHaveCount(1);
});

test('only an event whose radius covers the area notifies, and it opens the event', async ({
  app,
  page,
  createAccount,
}) => {
  await app.open('/settings');
  await enableChannel(page, /^Events/);
  await publishNearbyEvent(createAccount, 'Lane cleanup', 2);
  const id = await publishNearbyEvent(createAccount, 'Kite festival', 3);

  await restartAndPoll(page);
  await expect(getBanners(page)).toHaveText([/New event 2\.2 km away\s+Kite festival/]);
  await getBanners(page).click();

  await expect(page).toHaveURL(`/posts/${id}`);
});

test('the chosen reminder time is stored on the server', async ({ app, page, account }) => {
  await app.open('/settings');
  await page.getByRole('switch', { name: /^Daily brief/ }).click();

  await page.getByRole('button', { name: /^Reminder time/ }).click();
  await page.getByTestId('date-time-input').fill('06:45');
  await page.getByRole('button', { name: 'Done' }).click();

  await expect
    .poll(() => account.api.call('get_notification_preferences', {}))
    .toMatchObject({ dailyBrief: true, briefTime: '06:45' });
});

test('a moderator sends a notice to another city and withdraws it', async ({
  app,
  page,
  createAccount,
}) => {
  await app.open('/moderation', { account: await createAccount({ role: 'moderator' }) });
  await page.getByRole('button', { name: /notices/i }).click();
  await page.getByRole('button', { name: 'New notice' }).click();
  await page.getByRole('button', { name: /^Lucknow/ }).click();
  await page.getByRole('searchbox').fill('Pune');
  await page
    .getByRole('button', { name: 'Pune, Maharashtra', exact: true })
    .click({ timeout: 30_000 });
  await page.getByLabel('Message in English').fill('The bridge is closed until noon');
  await page.getByRole('button', { name: 'Send notice' }).click();
  await page
    .getByRole('dialog', { name: 'Send to everyone in Pune?' })
    .getByRole('button', { name: 'Send' })
    .click();
  await expect(page.getByTestId('city-notice')).toContainText('Pune, Maharashtra');

  await page.getByRole('button', { name: 'Withdraw' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Withdraw' }).click();

  await expect(page.getByText('No active notices')).toBeVisible();
});

for (const [name, response] of [
  ['failing', { status: 503 }],
  ['garbage', { body: '<html>' }],
] as const) {
  test(`a ${name} server keeps the choice on the phone and offers a retry`, async ({
    app,
    page,
    overrides,
    account,
  }) => {
    await app.open('/settings');
    overrides.add({ path: '/api/me/notification-preferences', response });
    await page.getByRole('switch', { name: /^Breaking/ }).click();
    await expect(page.getByText(/saved on this phone/)).toBeVisible();

    overrides.clear();
    await Promise.all([waitForPoll(page), page.getByRole('button', { name: 'Try again' }).click()]);

    expect(await account.api.call('get_notification_preferences', {})).toMatchObject({
      breaking: true,
    });
  });
}

test('a stalling server does not block the switches', async ({ app, page, overrides }) => {
  overrides.add({ path: '/api/me/notification-preferences', response: 'stall' });
  await app.open('/settings');

  await page.getByRole('switch', { name: /^Events/ }).click();

  await expect(page.getByRole('switch', { name: /^Events/ })).toBeChecked();
});
