import { expect, test } from './support/fixtures';

const POSITION = { latitude: 26.853127, longitude: 80.993471 };

// Any number near POSITION with three or more decimals, however it was truncated or rounded.
const PRECISE_COORDINATE_PATTERN = /\b(26\.8|80\.9)\d{2,}/;

const LOCATION_PATHS = [
  '/api/places/nearby',
  '/api/posts',
  '/open-meteo/v1/air-quality',
  '/open-meteo/v1/forecast',
];

test.use({ permissions: ['geolocation'], geolocation: POSITION });

function serializeRequest(request) {
  return JSON.stringify([decodeURIComponent(request.url()), request.headers(), request.postData()]);
}

test('no request carries a resident’s coordinate with more than 2 decimals', async ({
  app,
  page,
}) => {
  const requests = [];
  page.on('request', (request) => requests.push(request));

  await app.open('/', { area: null });
  await page.getByRole('button', { name: 'Use GPS' }).click();
  await page.getByRole('button', { name: 'Save area' }).click();
  await expect(page.getByTestId('brief-card')).toContainText('AI summary');
  for (const name of ['News', 'Events & Deals', 'Emergency']) {
    await page.getByRole('tab', { name }).click();
    await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
    await expect(page.getByRole('progressbar')).toHaveCount(0);
  }
  await page.getByRole('button', { name: 'Settings' }).click();
  const preferencesRequest = page.waitForRequest((request) => request.method() === 'PUT');
  await page.getByRole('switch', { name: /^Events/ }).click();
  await preferencesRequest;

  const pathsWithRoundedPoint = requests
    .filter((request) => /=26\.85&\w+=80\.99(&|$)/.test(request.url()))
    .map((request) => new URL(request.url()).pathname);
  expect([...new Set(pathsWithRoundedPoint)].sort()).toEqual(LOCATION_PATHS);
  expect(
    requests.map(serializeRequest).filter((text) => PRECISE_COORDINATE_PATTERN.test(text)),
  ).toEqual([]);
});
