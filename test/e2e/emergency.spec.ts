import { getDirectoryKey } from '../../core/emergency/directory';
import { importSheet, seedDirectory } from '../../dev/sample-data/directory';
import { recordExternalUrls } from './support/externalUrls';
import { areas, expect, test } from './support/fixtures';

const NEAREST_POLICE = 'Vikalp Chowk Police Station';
const PAPA = { type: 'family', name: 'Papa', phone: '0000000123' } as const;

const FAILURES = {
  'a 500': { status: 500 },
  garbage: { body: { entries: [{ name: 7 }] } },
  'a dropped connection': 'disconnect',
};

const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });

const waitUntilDownloaded = (app) =>
  expect.poll(() => app.readStoredValue(getDirectoryKey(areas.gomtiNagar))).not.toBeNull();

async function fillForm(page, valuesByLabel) {
  const form = page.getByRole('dialog');
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await form.getByLabel(label, { exact: true }).fill(value);
  }
  await getButton(form, 'Save').click();
}

test.beforeEach(({ backend }) => seedDirectory({ backend }));
test.afterEach(({ sql }) => sql('DELETE FROM directory_entries'));

test(
  'in airplane mode the lists show and 112 opens the dialler',
  { tag: '@acceptance-08' },
  async ({ app, page }) => {
    await app.open('/');
    await waitUntilDownloaded(app);
    await app.goOffline();
    await page.reload();
    const externalUrls = await recordExternalUrls(page);

    await page.getByRole('tab', { name: 'Emergency' }).click();
    await expect(page.getByText(NEAREST_POLICE)).toBeVisible();
    await expect(page.getByText('0.8 km away')).toBeVisible();
    await getButton(page, 'Call 112, Any emergency').click();

    await expect.poll(() => externalUrls).toEqual(['tel:112']);
  },
);

test('on a first launch without a connection, Welcome leads to the numbers', async ({
  app,
  page,
}) => {
  await app.open('/', { account: null });
  await app.goOffline();
  await page.reload();
  const externalUrls = await recordExternalUrls(page);

  await getButton(page, 'Emergency numbers').click();
  await getButton(page, 'Call 108, Ambulance').click();

  await expect.poll(() => externalUrls).toEqual(['tel:108']);
});

test('the directory and the contacts outlive an expired session', async ({
  app,
  page,
  account,
}) => {
  await account.api.call('save_contact', { path: { id: crypto.randomUUID() }, body: PAPA });
  await app.open('/emergency');
  await expect(getButton(page, 'Call Papa')).toBeVisible();
  await waitUntilDownloaded(app);

  await account.api.call('delete_session', {});
  await page.reload();
  await getButton(page, 'Emergency numbers').click();

  await expect(getButton(page, 'Call Papa')).toBeVisible();
  await expect(getButton(page, `Call ${NEAREST_POLICE}`)).toBeVisible();
});

for (const [name, response] of Object.entries(FAILURES)) {
  test(`after ${name} the numbers show and the list can be retried`, async ({
    app,
    page,
    overrides,
  }) => {
    overrides.add({ path: '/api/directory', response });
    await app.open('/emergency');
    await expect(page.getByText('The list for Lucknow isn’t on this phone yet')).toBeVisible();
    await expect(getButton(page, 'Call 112, Any emergency')).toBeVisible();

    overrides.clear();
    await getButton(page, 'Try again').click();

    await expect(page.getByText(NEAREST_POLICE)).toBeVisible();
  });
}

test('a stalled download does not hold up the numbers', async ({ app, page, overrides }) => {
  overrides.add({ path: '/api/directory', response: 'stall' });
  await app.open('/emergency');
  const externalUrls = await recordExternalUrls(page);

  await getButton(page, 'Call 101, Fire').click();

  await expect.poll(() => externalUrls).toEqual(['tel:101']);
});

test('the current position reorders the full list and is not sent anywhere', async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 26.9031, longitude: 81.0271 });
  const requestUrls: string[] = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  await app.open('/emergency');

  await getButton(page, 'Use my location').click();
  await getButton(page, 'All 5').click();

  await expect(page.getByRole('button', { name: /km away/ }).first()).toContainText(
    'Hridaya Jyoti',
  );
  expect(requestUrls.join()).not.toContain('26.9');
});

test('a list of 3,000 hospitals draws few rows and can be searched', async ({
  app,
  page,
  backend,
}) => {
  const lines = Array.from(
    { length: 3000 },
    (_, index) => `hospital,Ward ${index},102,Shillong,${25.57 + index / 20_000},91.9`,
  );
  await importSheet(backend, ['type,name,phone,city,lat,lon', ...lines]);
  await app.open('/emergency', { area: areas.laitumkhrah });

  await getButton(page, 'All 3000').click();
  await expect(getButton(page, 'Call Ward 7')).toBeVisible();
  expect(await page.getByRole('button', { name: /^Call Ward/ }).count()).toBeLessThan(50);
  await page.getByRole('searchbox').fill('2999');

  await expect(getButton(page, 'Call Ward 2999')).toBeVisible();
});

test('contacts changed offline survive a restart and sync on reconnect', async ({
  app,
  page,
  account,
}) => {
  for (const name of ['Papa', 'Old guard']) {
    await account.api.call('save_contact', {
      path: { id: crypto.randomUUID() },
      body: { ...PAPA, name },
    });
  }
  await app.open('/emergency');
  await expect(getButton(page, 'Call Papa')).toBeVisible();
  await app.goOffline();

  await getButton(page, 'Add a contact').click();
  await fillForm(page, { Name: 'डॉ. शर्मा', 'Phone number': '००००० ००४५६' });
  await page.getByText('Papa', { exact: true }).click();
  await fillForm(page, { 'Phone number': '00000-00999' });
  await page.getByText('Old guard').click();
  await getButton(page, 'Delete contact').click();
  await getButton(page, 'Delete').click();
  await page.reload();
  await expect(page.getByText('Only on this phone for now')).toHaveCount(2);
  await app.goOnline();

  await expect
    .poll(() => account.api.call('list_contacts', {}))
    .toMatchObject([
      { name: 'Papa', phone: '0000000999' },
      { name: 'डॉ. शर्मा', phone: '0000000456' },
    ]);
  await expect(page.getByText('Only on this phone for now')).toHaveCount(0);
});

test.describe('directory editor', () => {
  test.beforeEach(async ({ app, createAccount }) => {
    await app.open('/moderation/directory', {
      account: await createAccount({ role: 'moderator' }),
    });
  });

  test('an added entry appears on the Emergency tab', async ({ app, page }) => {
    await getButton(page, 'Add an entry').click();
    await fillForm(page, {
      Name: 'Corner Post',
      'Phone number': '0522 0000777',
      Location: '26.854, 80.999',
    });
    await expect(page.getByText('Entry saved')).toBeVisible();
    await expect
      .poll(async () =>
        JSON.stringify(await app.readStoredValue(getDirectoryKey(areas.gomtiNagar))),
      )
      .toContain('Corner Post');

    await page.goto('/emergency');

    await expect(getButton(page, 'Call Corner Post')).toBeVisible();
  });

  test('a location in another city is refused and the form keeps its input', async ({ page }) => {
    await page.getByText('Arogya Tara Hospital').click();

    await fillForm(page, { Location: '18.5, 73.8' });

    await expect(page.getByText('This location is not in or near Lucknow.')).toBeVisible();
    await expect(page.getByLabel('Location', { exact: true })).toHaveValue('18.5, 73.8');
  });

  test('an entry is found and marked as checked', async ({ page }) => {
    await page.getByRole('searchbox').fill('vikalp');
    await expect(page.getByText('Not checked yet')).toHaveCount(1);

    await getButton(page, `Mark ${NEAREST_POLICE} as checked`).click();

    await expect(page.getByText(/^Checked on /)).toBeVisible();
  });

  test('a deleted entry leaves the list', async ({ page }) => {
    await page.getByText('Arogya Tara Hospital').click();

    await getButton(page, 'Delete entry').click();
    await getButton(page, 'Delete').click();

    await expect(page.getByText('Entry deleted')).toBeVisible();
    await expect(page.getByText('Arogya Tara Hospital')).toHaveCount(0);
  });

  test('another city can be chosen', async ({ page }) => {
    await getButton(page, 'Lucknow').click();
    await page.getByRole('dialog').getByRole('searchbox').fill('Shillong');

    await getButton(page, 'Shillong, Meghalaya').click();

    await expect(page.getByText('No entries in Shillong yet')).toBeVisible();
  });

  test('a failed search can be retried', async ({ page, overrides }) => {
    overrides.add({ path: '/api/moderation/directory', response: { status: 500 } });
    await page.getByRole('searchbox').fill('vikalp');
    await expect(getButton(page, 'Try again')).toBeVisible();

    overrides.clear();
    await getButton(page, 'Try again').click();

    await expect(page.getByText(NEAREST_POLICE)).toBeVisible();
  });
});
