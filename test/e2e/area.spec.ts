import { currentAreaValue } from '../../core/area';
import { expect, test } from './support/fixtures';
import { pickPlace } from './support/onboarding';

const getButton = (page, name) => page.getByRole('button', { name });

test(
  'denied location shows a note, and manual search still works',
  { tag: '@acceptance-02' },
  async ({ app, page, t }) => {
    await app.open('/', { area: null });

    await getButton(page, 'Use GPS').click();
    await expect(page.getByText(t('area:locationFailures.permissionDenied'))).toBeVisible();
    await pickPlace({ page }, 'Gomti Nagar Lucknow');
    await getButton(page, 'Save area').click();

    await expect(getButton(page, 'Gomti Nagar, change area')).toBeVisible();
  },
);

test('settings that cannot be opened show a toast', async ({ app, page, t }) => {
  await app.open('/', { area: null });
  await getButton(page, 'Use GPS').click();

  await getButton(page, t('area:openSettings')).click();

  await expect(page.getByText(t('area:openSettingsFailed'))).toBeVisible();
});

test.describe('with location permission', () => {
  test.use({ permissions: ['geolocation'] });

  test('GPS confirms the place and keeps the exact position', async ({ app, page, context }) => {
    await context.setGeolocation({ latitude: 26.85312, longitude: 81.00347 });
    await app.open('/', { area: null });

    await getButton(page, 'Use GPS').click();
    await expect(page.getByTestId('area-confirmation')).toContainText('Lucknow, Uttar Pradesh');
    await getButton(page, 'Save area').click();

    await expect(page.getByTestId('home-screen')).toBeVisible();
    expect(await app.readStoredValue(currentAreaValue.key)).toMatchObject({
      lat: 26.85312,
      lon: 81.00347,
      source: 'gps',
    });
  });

  test('a position in Kathmandu is reported as outside India', async ({ app, page, context }) => {
    await context.setGeolocation({ latitude: 27.7172, longitude: 85.324 });
    await app.open('/', { area: null });

    await getButton(page, 'Use GPS').click();

    await expect(page.getByTestId('location-notice')).toContainText('outside India');
  });
});

test('a neighbourhood that the gazetteer lacks becomes the label', async ({ app, page }) => {
  await app.open('/', { area: null });

  await pickPlace({ page }, 'Zephyr Heights Lucknow');
  await getButton(page, 'Save area').click();

  await expect(getButton(page, 'Zephyr Heights, change area')).toBeVisible();
});

test('a second area is added from Home, and the first stays one tap away', async ({
  app,
  page,
}) => {
  await app.open('/');
  await getButton(page, 'Gomti Nagar, change area').click();
  await pickPlace({ page }, 'Kothrud Pune');
  await getButton(page, 'Save area').click();

  await getButton(page, 'Kothrud, change area').click();
  await page.getByRole('radio', { name: /^Gomti Nagar/ }).click();

  await expect(getButton(page, 'Gomti Nagar, change area')).toBeVisible();
});

for (const [name, response] of Object.entries({
  fails: { status: 503 },
  'returns garbage': { body: '<html>Sign in to Wi-Fi</html>' },
})) {
  test(`a search that ${name} can be retried`, async ({ app, page, overrides }) => {
    overrides.add({ path: '/api/places', response });
    await app.open('/', { area: null });
    await page.getByRole('searchbox').fill('Aliganj');
    await expect(page.getByText('Couldn’t search')).toBeVisible();

    overrides.clear();
    await getButton(page, 'Try again').click();

    await expect(page.getByTestId('place-results')).toContainText('Aliganj');
  });
}
