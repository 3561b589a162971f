import { DAY_MS, getIstDayStart, HOUR_MS } from '../../core/time';
import { AIR_QUALITY_PATH, overrideWeather } from '../e2e/support/weather';
import { defineScenario, expect } from './support/scenario';

const MORNING = getIstDayStart(Date.now()) + 9.6 * HOUR_MS;

async function openWeather({ app, page, overrides }, values) {
  await page.clock.setSystemTime(MORNING);
  overrideWeather(overrides, values, MORNING);
  await app.open('/weather');
  await expect(page.getByTestId('weather-hero')).toBeVisible();
  await expect(page.getByTestId('weather-cpcb')).toBeVisible();
}

defineScenario('weather', ({ app, page, overrides }) =>
  openWeather({ app, page, overrides }, { us_aqi: 168 }),
);

defineScenario('weather-extreme', ({ app, page, overrides }) =>
  openWeather(
    { app, page, overrides },
    {
      us_aqi: 288,
      uv_index: 11,
      weather_code: 95,
      temperature_2m: 45,
      apparent_temperature: 49,
      wind_speed_10m: 102,
      relative_humidity_2m: 100,
      precipitation_probability: 100,
    },
  ),
);

defineScenario('weather-offline', async ({ app, page, overrides }) => {
  await openWeather({ app, page, overrides }, { weather_code: 0 });
  await app.goOffline();
  await page.clock.setSystemTime(MORNING + 7 * DAY_MS);
  await page.reload();
  await expect(page.getByTestId('offline-banner').last()).toBeVisible();
});

defineScenario('weather-no-air-quality', async ({ app, page, overrides, t }) => {
  overrideWeather(overrides, { weather_code: 63, wind_speed_10m: null });
  overrides.add({ path: AIR_QUALITY_PATH, response: { status: 429 } });
  await app.open('/weather');
  await expect(page.getByText(t('weather:airQualityFailed'))).toBeVisible();
});

defineScenario('weather-loading', async ({ app, page, overrides }) => {
  overrides.add({ path: '/open-meteo', response: 'stall' });
  await app.open('/weather');
  await expect(page.getByRole('progressbar').last()).toBeVisible();
});

defineScenario('weather-unavailable', async ({ app, page, overrides, t }) => {
  overrides.add({ path: '/open-meteo', response: { status: 429 } });
  await app.open('/weather');
  await expect(page.getByText(t('weather:unavailableHint'))).toBeVisible();
});
