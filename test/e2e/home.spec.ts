import { getAreaStorageKey, savedAreasValue } from '../../core/area';
import { KEY_PREFIX } from '../../core/storage';
import { DAY_MS } from '../../core/time';
import { areas, expect, test } from './support/fixtures';
import { overrideWeather } from './support/weather';

const REMOTE_PATHS = ['/api', '/open-meteo'];

const getBanner = (page) => page.getByTestId('offline-banner');
const getBriefCard = (page) => page.getByTestId('brief-card');
const getWeatherStrip = (page) => page.getByTestId('weather-strip');
const getStories = (page) => page.getByTestId('top-stories').getByTestId('story');

function overrideEveryRequest(overrides, response) {
  for (const path of REMOTE_PATHS) overrides.add({ path, response });
}

async function expectFilledHome(page) {
  await expect(getBriefCard(page)).toContainText('AI summary');
  await expect(getWeatherStrip(page)).toContainText(/\d+°.*AQI \d+/);
  await expect(getStories(page)).toHaveCount(5);
}

async function openFilledHome(app, page, options = {}) {
  await app.open('/', options);
  await expectFilledHome(page);
}

test('Home shows the brief, the weather and five headlines', async ({ app, page }) => {
  await openFilledHome(app, page);

  await expect(getBanner(page)).toBeHidden();
});

test('stalled weather does not hold back the headlines', async ({ app, page, overrides }) => {
  overrides.add({ path: '/open-meteo', response: 'stall' });
  await app.open('/');

  await expect(getStories(page)).toHaveCount(5);
  await expect(getWeatherStrip(page)).toBeHidden();
});

test('failed weather leaves the brief and the headlines', async ({ app, page, overrides }) => {
  overrides.add({ path: '/open-meteo', response: { status: 500 } });
  await app.open('/');

  await expect(getWeatherStrip(page)).toContainText('Weather unavailable');
  await expect(getBriefCard(page)).toContainText('AI summary');
  await expect(getStories(page)).toHaveCount(5);
});

test('an unreachable server leaves the weather', async ({ app, page, overrides }) => {
  overrides.add({ path: '/api', response: 'disconnect' });
  await app.open('/');

  await expect(getBriefCard(page)).toContainText('Summary unavailable');
  await expect(getWeatherStrip(page)).toContainText(/\d+°/);
  await expect(getBanner(page)).toBeHidden();
});

test('a cold start paints saved content before any request is answered', async ({
  app,
  page,
  overrides,
}) => {
  await openFilledHome(app, page);

  overrideEveryRequest(overrides, 'stall');
  await page.clock.setSystemTime(Date.now() + DAY_MS);
  await page.reload();

  await expect(getBriefCard(page)).toContainText(/Yesterday’s brief.*Gomti Nagar/);
  await expect(getWeatherStrip(page)).toContainText(/\d+°.*AQI \d+/);
  await expect(getStories(page)).toHaveCount(5);
});

test('offline, the banner gives the time of the saved content', async ({ app, page }) => {
  await openFilledHome(app, page);

  await app.goOffline();
  await page.reload();

  await expect(getBanner(page)).toHaveText(
    /^Offline — showing saved content from \d+:\d\d\s[ap]m$/,
  );
  await expectFilledHome(page);
});

test('a connection that carries no traffic also shows the banner', async ({
  app,
  page,
  overrides,
}) => {
  await openFilledHome(app, page);

  overrideEveryRequest(overrides, 'disconnect');
  await page.clock.setSystemTime(Date.now() + DAY_MS);
  await page.reload();

  await expect(getBanner(page)).toContainText('showing saved content');
});

test('after a week offline, saved content is dated and expired stories are gone', async ({
  app,
  page,
}) => {
  await openFilledHome(app, page);

  await app.goOffline();
  await page.clock.setSystemTime(Date.now() + 7 * DAY_MS);
  await page.reload();

  await expect(getBanner(page)).toContainText(/from \d+\s\w{3},/);
  await expect(getBriefCard(page)).toContainText(/Brief from \d+ \w{3}/);
  await expect(getWeatherStrip(page)).toContainText(/\d+°.*Saved \d+ \w{3}/);
  await expect(getStories(page)).toHaveCount(0);
});

test('reconnecting refreshes Home by itself', async ({ app, page, overrides }) => {
  overrideEveryRequest(overrides, 'disconnect');
  await app.open('/');
  await app.goOffline();
  await expect(getWeatherStrip(page)).toContainText('Weather unavailable');

  overrides.clear();
  await app.goOnline();

  await expectFilledHome(page);
  await expect(getBanner(page)).toBeHidden();
});

test('a corrupt stored value resets only itself', async ({ app, page }) => {
  await openFilledHome(app, page);
  const forecastKey = KEY_PREFIX + getAreaStorageKey(areas.gomtiNagar, 'forecast');
  await page.evaluate((key) => localStorage.setItem(key, '{"data":{"tempC":'), forecastKey);

  await app.goOffline();
  await page.reload();

  await expect(getWeatherStrip(page)).toContainText(/–.*AQI \d+/);
  await expect(getBriefCard(page)).toContainText('AI summary');
  await expect(getStories(page)).toHaveCount(5);
});

test('another area never shows the previous area’s content', async ({ app, page, overrides }) => {
  overrideWeather(overrides, { temperature_2m: 16 });
  const storedValues = { [savedAreasValue.key]: [areas.gomtiNagar, areas.kothrud] };
  await openFilledHome(app, page, { storedValues });

  overrideEveryRequest(overrides, 'stall');
  await page.getByRole('button', { name: 'Gomti Nagar, change area' }).click();
  await page.getByRole('radio', { name: /^Kothrud/ }).click();

  await expect(page.getByRole('button', { name: 'Kothrud, change area' })).toBeVisible();
  await expect(page.getByTestId('home-screen')).not.toContainText(/16°|Gomti Nagar/);
  await expect(getStories(page)).toHaveCount(0);
});

test('Hindi never shows the English brief or headlines', async ({ app, page, overrides }) => {
  await openFilledHome(app, page);

  overrideEveryRequest(overrides, 'stall');
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Language/ }).click();
  await page.getByRole('radio', { name: 'हिंदी' }).click();
  await page.getByRole('button', { name: 'वापस' }).click();

  await expect(getBriefCard(page)).toContainText('आज का सार');
  await expect(getBriefCard(page)).not.toContainText(/[a-z]{3}/);
  await expect(getStories(page)).toHaveCount(0);
});
