import { DAY_MS } from '../../core/time';
import { overrideWeather } from '../e2e/support/weather';
import { areas, defineScenario, expect } from './support/scenario';

async function openHome({ app, page, t }, options = {}) {
  await app.open('/', options);
  await expect(page.getByTestId('weather-strip')).toBeVisible();
  await expect(page.getByTestId('brief-card')).not.toContainText(t('brief:generating'));
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}

defineScenario('home', ({ app, page, t }) => openHome({ app, page, t }));

defineScenario('home-long-name', async ({ app, page, overrides, t }) => {
  overrideWeather(overrides, { us_aqi: 288, temperature_2m: 45, apparent_temperature: 49 });
  const label = 'Dr Ram Manohar Lohia Institute Residential Campus Phase Two';
  await openHome({ app, page, t }, { area: { ...areas.gomtiNagar, label, labelHi: undefined } });
});

defineScenario('home-offline', async ({ app, page, t }) => {
  await openHome({ app, page, t });
  await app.goOffline();
  await page.clock.setSystemTime(Date.now() + DAY_MS);
  await page.reload();
  await expect(page.getByTestId('offline-banner')).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
});

defineScenario('home-loading', async ({ app, page, overrides }) => {
  for (const path of ['/api', '/open-meteo']) overrides.add({ path, response: 'stall' });
  await app.open('/');
  await expect(page.getByRole('progressbar').first()).toBeVisible();
});

defineScenario('home-failed', async ({ app, page, overrides, t }) => {
  for (const path of ['/api', '/open-meteo']) overrides.add({ path, response: { status: 500 } });
  await openHome({ app, page, t });
});
