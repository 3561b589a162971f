import { hiddenSourcesValue } from '../../core/news/preferences';
import { HOUR_MS, MINUTE_MS } from '../../core/time';
import { buildHeadline, buildHeadlines } from '../support/news';
import { areas, expect, test } from './support/fixtures';
import { getNewsRows, HEADLINES_PATH, longPress, overrideHeadlines } from './support/news';

const DEVANAGARI_TITLE = /^[^,]*[\u0900-\u097f]/;

const FAILURES = {
  'a 500': { status: 500, body: {} },
  'an HTML page': { body: '<html>Please sign in to the Wi-Fi</html>' },
  'a body of the wrong shape': { body: { headlines: [{ title: 7 }] } },
  'a stall': 'stall',
};

const listLabels = (rows) =>
  rows.evaluateAll((elements) => elements.map((element) => element.ariaLabel));

test.describe('with every row on screen', () => {
  test.use({ viewport: { width: 390, height: 12_000 } });

  test(
    'every item has a scope chip, and none is older than 72 hours',
    { tag: '@acceptance-03' },
    async ({ app, page, account }) => {
      const query = { city: 'Lucknow', neighbourhood: 'Gomti Nagar', language: 'en' };
      const { headlines } = await account.api.call('list_headlines', { query });
      await app.open('/');

      await page.getByRole('tab', { name: 'News' }).click();

      const rows = getNewsRows(page);
      await expect(rows).toHaveCount(new Set(headlines.map(({ storyId }) => storyId)).size);
      const chips = await rows.getByTestId('scope-chip').allTextContents();
      expect(chips).toHaveLength(await rows.count());
      expect(new Set(chips)).toEqual(new Set(['Neighbourhood', 'City']));
      for (const label of await listLabels(rows)) {
        expect(label).toMatch(/, (just now|\d+ (min|h) ago|1 day ago|2 days ago)$/);
      }
      for (const { publishedAt } of headlines) {
        expect(Date.now() - Date.parse(publishedAt)).toBeLessThan(72 * HOUR_MS);
      }
    },
  );
});

test(
  'switching to Hindi reloads News in Hindi',
  { tag: '@acceptance-11' },
  async ({ app, page }) => {
    await app.open('/news');
    await expect(getNewsRows(page).first()).toHaveAccessibleName(/^[^\u0900-\u097f]+$/);

    await page.getByTestId('news-screen').getByRole('button', { name: 'Settings' }).click();
    await page.getByRole('button', { name: /^Language/ }).click();
    await page.getByRole('radio', { name: /हिंदी/ }).click();
    await page.getByRole('button', { name: 'वापस', exact: true }).click();

    await page.getByRole('radio', { name: 'मोहल्ला' }).click();
    await expect(getNewsRows(page).first()).toHaveAccessibleName(DEVANAGARI_TITLE);
    await expect(getNewsRows(page).first().getByTestId('scope-chip')).toHaveText('मोहल्ला');
  },
);

test('the Area updates filter leaves only disruptions', async ({ app, page }) => {
  await app.open('/news');
  await expect(getNewsRows(page).first()).toBeVisible();

  await page.getByRole('radio', { name: 'Area updates' }).click();

  const disruptionRows = page.getByTestId('news-screen').getByLabel(/ (update|alert), /);
  await expect(disruptionRows.first()).toBeVisible();
  await expect(getNewsRows(page)).toHaveCount(await disruptionRows.count());
});

test('a headline opens its article and stays read after a restart', async ({ app, page }) => {
  await app.open('/news');
  const articleOpened = page.context().waitForEvent('page');

  await getNewsRows(page).first().click();

  expect((await articleOpened).url()).toContain('/publishers/');
  await page.reload();
  await expect(getNewsRows(page).first()).toHaveAccessibleName(/, Read$/);
});

test('a hidden source stays hidden after a restart', async ({ app, page, overrides }) => {
  const other = buildHeadline('Road shut', { sourceName: 'Gomti Post', ageHours: 2 });
  overrideHeadlines(overrides, [buildHeadline('Park opens'), other]);
  await app.open('/news');

  await longPress(getNewsRows(page).first());
  await page.getByRole('button', { name: 'Hide Awadh Bulletin' }).click();
  await page.reload();

  await expect(getNewsRows(page)).toHaveText([/^Road shut/]);
});

test('search and muted words work in Devanagari', async ({ app, page, overrides }) => {
  const titles = ['गोमतीनगर में आग', 'गोमतीनगर में आगरा का पेठा', 'अलीगंज में मेला'];
  overrideHeadlines(
    overrides,
    titles.map((title) => buildHeadline(title)),
  );
  await app.open('/muted-words');
  await page.getByRole('textbox').fill('आग');
  await page.getByRole('button', { name: 'Mute word' }).click();
  await expect(page.getByRole('button', { name: 'Unmute आग' })).toBeVisible();

  await page.goto('/news');
  await page.getByRole('button', { name: 'Search headlines' }).click();
  await page.getByRole('searchbox').fill('गोमती नगर');

  await expect(getNewsRows(page)).toHaveText([/आगरा का पेठा/]);
});

test('a word muted in Settings leaves the other rows on return', async ({
  app,
  page,
  overrides,
}) => {
  overrideHeadlines(overrides, [buildHeadline('Road shut'), ...buildHeadlines(30)]);
  await app.open('/news');
  await expect(getNewsRows(page).filter({ hasText: 'Road shut' })).toBeVisible();
  await page.getByTestId('news-screen').getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Muted words/ }).click();
  await page.getByRole('textbox').fill('road');
  await page.getByRole('button', { name: 'Mute word' }).click();

  await page.goBack();
  await page.goBack();

  await expect(getNewsRows(page).filter({ hasText: 'Ward 1 gets' })).toBeInViewport();
  await expect(getNewsRows(page).filter({ hasText: 'Ward 3 gets' })).toBeInViewport();
  await expect(getNewsRows(page).filter({ hasText: 'Road shut' })).toHaveCount(0);
});

test('a source shown again in Settings refills an empty list', async ({ app, page, overrides }) => {
  overrideHeadlines(overrides, buildHeadlines(30));
  await app.open('/news', { storedValues: { [hiddenSourcesValue.key]: ['Awadh Bulletin'] } });
  await page.getByTestId('news-screen').getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Hidden sources/ }).click();
  await page
    .getByLabel(/Awadh Bulletin/)
    .last()
    .click();

  await page.goBack();
  await page.goBack();

  await expect(getNewsRows(page).filter({ hasText: 'Ward 3 gets' })).toBeInViewport();
});

test('a list of 200 is virtualized', async ({ app, page, overrides }) => {
  overrideHeadlines(overrides, buildHeadlines(200));
  await app.open('/news');

  await expect(page.getByText('Ward 1 gets a new park').last()).toBeVisible();

  expect(await getNewsRows(page).count()).toBeLessThan(40);
});

test('a background refresh leaves a scrolled list in place', async ({ app, page, overrides }) => {
  const headlines = buildHeadlines(40);
  overrideHeadlines(overrides, headlines);
  await app.open('/news');
  const row = getNewsRows(page).filter({ hasText: 'Ward 9 gets' });
  await row.scrollIntoViewIfNeeded();
  const position = await row.boundingBox();

  overrideHeadlines(overrides, [buildHeadline('Road shut', { ageHours: 0 }), ...headlines]);
  await page.clock.setSystemTime(Date.now() + 16 * MINUTE_MS);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

  const offer = page.getByRole('button', { name: '1 new story' });
  await expect(offer).toBeVisible();
  expect(await row.boundingBox()).toEqual(position);
  await offer.click();
  await expect(getNewsRows(page).filter({ hasText: 'Road shut' })).toBeInViewport();
});

test('the offline banner leaves the list in place', async ({ app, page }) => {
  await app.open('/news');
  const row = getNewsRows(page).first();
  await expect(row).toBeVisible();
  const position = await row.boundingBox();

  await app.goOffline();

  await expect(page.getByTestId('news-screen').getByTestId('offline-banner')).toBeVisible();
  expect(await row.boundingBox()).toEqual(position);
});

test('offline, a restart shows the saved stories with their time', async ({ app, page }) => {
  await app.open('/news');
  await expect(getNewsRows(page).first()).toBeVisible();

  await app.goOffline();
  await page.reload();

  await expect(getNewsRows(page).first()).toBeVisible();
  await expect(page.getByTestId('news-screen').getByTestId('offline-banner')).toContainText(
    /Offline — showing saved content from \d/,
  );
});

test('a city without a Hindi feed offers its English news', async ({ app, page }) => {
  await app.open('/news', { area: areas.peelamedu, language: 'hi' });
  const newsScreen = page.getByTestId('news-screen');

  await newsScreen.getByRole('button', { name: 'अंग्रेज़ी ख़बरें दिखाएँ' }).click();

  await expect(getNewsRows(page).first()).toHaveAccessibleName(/^[A-Za-z0-9]/);
  await expect(newsScreen.getByRole('heading', { name: 'ख़बरें' })).toBeVisible();
});

test('a city without any feed says so', async ({ app, page }) => {
  await app.open('/news', { area: areas.laitumkhrah });

  await expect(page.getByTestId('news-screen')).toContainText('No news source for Shillong yet');
});

for (const [name, response] of Object.entries(FAILURES)) {
  test(`after ${name}, News offers a retry that recovers`, async ({ app, page, overrides }) => {
    overrides.add({ path: HEADLINES_PATH, response });
    await app.open('/news');
    const retry = page.getByTestId('news-screen').getByRole('button', { name: 'Try again' });
    await expect(retry).toBeVisible({ timeout: 20_000 });

    overrides.clear();
    await retry.click();

    await expect(getNewsRows(page).first()).toBeVisible();
  });
}
