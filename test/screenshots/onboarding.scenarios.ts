import { savedAreasValue } from '../../core/area';
import { pickPlace } from '../e2e/support/onboarding';
import { areas, defineScenario, expect } from './support/scenario';

const savedAreas = [
  { ...areas.gomtiNagar, tag: 'home' },
  { ...areas.kothrud, tag: 'work' },
  { ...areas.peelamedu, tag: 'parents' },
];

async function openSavedAreas({ app, page }) {
  await app.open('/area', { storedValues: { [savedAreasValue.key]: savedAreas } });
  await expect(page.getByTestId('saved-areas')).toBeVisible();
}

async function searchPlaces({ app, page }, searchText) {
  await app.open('/', { area: null });
  await page.getByRole('searchbox').fill(searchText);
}

defineScenario('welcome', async ({ app, page }) => {
  await app.open('/', { account: null });
  await expect(page.getByTestId('welcome-screen')).toBeVisible();
});

defineScenario('welcome-signed-out', async ({ app, page, account, t }) => {
  await account.api.call('delete_session', {});
  await app.open('/');
  await expect(page.getByText(t('session:ended.expired'))).toBeVisible();
});

defineScenario('area-first', async ({ app, page }) => {
  await app.open('/', { area: null });
  await expect(page.getByTestId('area-setup')).toBeVisible();
});

defineScenario('area-denied', async ({ app, page, t }) => {
  await app.open('/', { area: null });
  await page.getByRole('button', { name: t('area:useGps') }).click();
  await expect(page.getByTestId('location-notice')).toBeVisible();
});

defineScenario('area-results', async ({ app, page }) => {
  await searchPlaces({ app, page }, 'Gomti');
  await expect(page.getByTestId('place-results')).toBeVisible();
});

defineScenario('area-no-results', async ({ app, page, t }) => {
  await searchPlaces({ app, page }, 'Zzqqxx');
  await expect(page.getByText(t('area:search.empty'))).toBeVisible();
});

defineScenario('area-search-error', async ({ app, page, overrides, t }) => {
  overrides.add({ path: '/api/places', response: 'disconnect' });
  await searchPlaces({ app, page }, 'Gomti');
  await expect(page.getByText(t('area:search.failed'))).toBeVisible();
});

defineScenario('area-confirm', async ({ app, page }) => {
  await app.open('/', { area: null });
  await pickPlace({ page }, 'Gomti Nagar Lucknow');
  await expect(page.getByTestId('area-confirmation')).toBeVisible();
});

defineScenario('area-saved', openSavedAreas);

defineScenario('area-options', async ({ app, page }) => {
  await openSavedAreas({ app, page });
  await page.getByTestId('saved-areas').getByRole('button').last().click();
  await expect(page.getByRole('dialog')).toBeVisible();
});

defineScenario('settings', async ({ app, page, t }) => {
  await app.open('/settings');
  await expect(page.getByText(t('settings:appearance'))).toBeVisible();
});

defineScenario('settings-language', async ({ app, page, t }) => {
  await app.open('/settings');
  await page.getByText(t('settings:language')).click();
  await expect(page.getByRole('dialog')).toBeVisible();
});
