import { HOUR_MS } from '../../core/time';
import { buildForecastBody } from '../../dev/stand-ins/open-meteo/responses';
import { expect, test } from './support/fixtures';
import { FORECAST_PATH, overrideWeather } from './support/weather';

const MORNING = Date.parse('2027-01-12T09:35:00+05:30');

const FAILURES = {
  'a 500': { status: 500, body: { error: true, reason: 'Internal error' } },
  'a 429': { status: 429, body: { error: true, reason: 'Minutely API request limit exceeded' } },
  'truncated JSON': { body: JSON.stringify(buildForecastBody()).slice(0, 300) },
  'a stall': 'stall',
};

test(
  'AQI 180 shows Unhealthy and the mask tip',
  { tag: '@acceptance-07' },
  async ({ app, page, overrides }) => {
    overrideWeather(overrides, { us_aqi: 180 });
    await app.open('/');

    await page.getByTestId('weather-strip').click();

    await expect(page.getByTestId('weather-aqi').getByText('180')).toBeVisible();
    await expect(
      page.getByTestId('weather-aqi').getByText('Unhealthy', { exact: true }),
    ).toBeVisible();
    await expect(page.getByText('Wear an N95 mask outdoors')).toBeVisible();
  },
);

test('the stand-in’s own responses fill every card', async ({ app, page }) => {
  await app.open('/weather');

  await expect(page.getByTestId('weather-hero')).not.toContainText('–');
  await expect(page.getByTestId('weather-hours').getByRole('listitem')).toHaveCount(24);
  await expect(page.getByTestId('weather-cpcb')).toBeVisible();
  await expect(page.getByTestId('weather-sun')).toBeVisible();
});

for (const [name, response] of Object.entries(FAILURES)) {
  test(`after ${name} the last snapshot shows with its time`, async ({ app, page, overrides }) => {
    await page.clock.setSystemTime(MORNING);
    overrideWeather(overrides, { temperature_2m: 16 }, MORNING);
    await app.open('/weather');
    await expect(page.getByTestId('weather-hero')).toContainText('16°');

    overrides.add({ path: FORECAST_PATH, response });
    await page.clock.setSystemTime(MORNING + HOUR_MS);
    await page.reload();

    await expect(page.getByText('Showing the weather from 9:35 am')).toBeVisible({
      timeout: 20_000,
    });
    await expect(page.getByTestId('weather-hero')).toContainText('16°');
  });
}

test('with no snapshot a failure shows Weather unavailable, and a retry recovers', async ({
  app,
  page,
  overrides,
}) => {
  overrides.add({ path: '/open-meteo', response: FAILURES['a 500'] });
  await app.open('/weather');
  await expect(page.getByText('Weather unavailable').last()).toBeVisible();

  overrides.clear();
  await page.getByRole('button', { name: 'Try again', exact: true }).click();

  await expect(page.getByTestId('weather-hero')).toBeVisible();
});

test('°F chosen in Settings applies to Home and Weather', async ({ app, page, overrides }) => {
  overrideWeather(overrides, { temperature_2m: 20 });
  await app.open('/');

  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Temperature unit/ }).click();
  await page.getByRole('radio', { name: '°F' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByTestId('weather-strip')).toContainText('68°');
  await page.getByTestId('weather-strip').click();
  await expect(page.getByTestId('weather-hero')).toContainText('68°');
});

test.describe('with the phone outside India', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('times are shown in IST', async ({ app, page, overrides }) => {
    const sunrise = Date.parse('2027-01-12T06:57:00+05:30') / 1000;
    await page.clock.setSystemTime(MORNING);
    overrideWeather(overrides, { sunrise }, MORNING);
    await app.open('/weather');

    await expect(page.getByTestId('weather-sun')).toContainText('6:57 am');
    await expect(page.getByTestId('weather-hours').getByRole('listitem').nth(1)).toContainText(
      '10 am',
    );
  });
});
